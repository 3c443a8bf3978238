import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {LIMITS} from '../../models/catalog';
import {COMMON_REJECT_REASONS} from '../../models/reject-reasons';
import {createTextSchema} from '../../models/validation';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Sheet} from '../generic/Sheet';
import {TextField} from '../generic/TextField';
import {Touchable} from '../generic/Touchable';
import {useReasonText} from '../generic/use-reason-text';

const formSchema = z.object({
  reason: createTextSchema(1, LIMITS.reasonMaxLength),
});

interface RejectSheetProps {
  isVisible: boolean;
  onReject: (reason: string) => void;
  onClose: () => void;
}

export function RejectSheet({
  isVisible,
  onReject,
  onClose,
}: RejectSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const getReasonText = useReasonText();
  const {control, handleSubmit} = useForm({
    defaultValues: {reason: ''},
    resolver: zodResolver(formSchema),
  });
  const {field, fieldState} = useController({control, name: 'reason'});
  const errorMessage =
    fieldState.error?.message === 'too_long'
      ? t('verification.reject.tooLong', {limit: LIMITS.reasonMaxLength})
      : t('verification.reject.required');

  return (
    <Sheet
      title={t('verification.reject.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <AppText variant="small" color="muted">
        {t('verification.reject.hint')}
      </AppText>
      <Column gap="sm">
        {COMMON_REJECT_REASONS.map(reason => (
          <Touchable
            key={reason}
            onPress={() => onReject(reason)}
            style={styles.reason}>
            <AppText variant="value">{getReasonText(reason)}</AppText>
          </Touchable>
        ))}
      </Column>
      <TextField
        ref={field.ref}
        label={t('verification.reject.otherReason')}
        value={field.value}
        error={fieldState.error && errorMessage}
        multiline
        onChangeText={field.onChange}
      />
      <Button
        variant="danger"
        label={t('verification.reject.confirm')}
        onPress={handleSubmit(({reason}) => onReject(reason))}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  reason: {
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    justifyContent: 'center',
    padding: spacing.md,
  },
}));

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {Button} from '../generic/Button';
import {Row} from '../generic/Row';
import {useConfirmation} from '../generic/use-confirmation';
import type {RecordReview} from './use-record-review';

type RestrictionType = 'remove' | 'suspend';

interface RestrictionButtonsProps {
  review: RecordReview;
  variant: 'danger' | 'dangerText';
}

export function RestrictionButtons({
  review,
  variant,
}: RestrictionButtonsProps): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const {isRemovedFromPublic, recorder} = review.record;

  async function applyRestriction(type: RestrictionType): Promise<void> {
    if (
      await requestConfirmation(
        t(`verification.moderation.${type}`, {returnObjects: true}),
      )
    ) {
      review.performAction({type});
    }
  }

  const renderButton = (type: RestrictionType): ReactElement => (
    <Button
      variant={variant}
      label={t(`verification.actions.${type}`)}
      isBusy={review.pendingAction === type}
      isDisabled={review.isLocked}
      onPress={() => applyRestriction(type)}
      style={variant === 'danger' && styles.button}
    />
  );

  return (
    <Row isWrapping isJustified style={styles.row}>
      {!isRemovedFromPublic && renderButton('remove')}
      {recorder?.isSuspended === false && renderButton('suspend')}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: spacing.sm},
  button: {flexGrow: 1},
});

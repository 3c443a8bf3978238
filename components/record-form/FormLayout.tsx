import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {EntryForm} from '../../models/form-types';
import type {ValidationError} from '../../models/validation';
import {useAppSelector} from '../../store/hooks';
import {selectLogbookItem} from '../../store/logbook-selectors';
import {spacing} from '../../stylesheets';
import {Banner} from '../generic/Banner';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {FormControllerContext} from './form-context';
import type {FieldName, FormController} from './form-context';
import {FormNotice} from './FormNotice';
import {useEntryForm} from './use-entry-form';
import {useFormActions} from './use-form-actions';

interface FormLayoutProps {
  initialForm: EntryForm;
  title: string;
  /** The fields. They are created by the caller, so this component's state does not re-render them. */
  children: ReactNode;
}

/** Marks, once, the fields for which the server refused the draft. */
function useServerErrors(
  {methods, scroller}: FormController,
  fieldErrors: ValidationError[] = [],
): void {
  const [initialErrors] = useState(fieldErrors);
  useEffect(() => {
    for (const {field, code} of initialErrors) {
      methods.setError(field as FieldName, {type: 'server', message: code});
    }
    void scroller.scrollToFirstField(initialErrors.map(({field}) => field));
  }, [initialErrors, methods, scroller]);
}

export function FormLayout({
  initialForm,
  title,
  children,
}: FormLayoutProps): ReactElement {
  const {t} = useTranslation();
  const item = useAppSelector(state =>
    selectLogbookItem(state, initialForm.id),
  );
  const formState = useEntryForm(initialForm);
  const {controller, isBusy, hasStorageFailed} = formState;
  const {saveDraft, submitForm} = useFormActions(formState, item);
  const isRefused = Boolean(item?.fieldErrors.length);
  useServerErrors(controller, item?.fieldErrors);
  return (
    <Screen
      scrollViewRef={controller.scroller.scrollViewRef}
      banner={
        (hasStorageFailed || isRefused) && (
          <Banner
            isAnnounced
            isFullWidth
            tone="danger"
            icon={CircleAlert}
            message={t(
              hasStorageFailed
                ? 'common.saveFailed.message'
                : 'recordForm.notices.refused',
            )}
          />
        )
      }
      footer={
        <ButtonRow
          secondary={{
            label: t('recordForm.saveDraft'),
            isDisabled: isBusy,
            onPress: saveDraft,
          }}
          primary={{
            label: t('recordForm.submit'),
            isDisabled: isBusy,
            onPress: submitForm,
          }}
        />
      }>
      <View
        ref={controller.scroller.contentRef}
        collapsable={false}
        style={styles.content}>
        <ScreenTitle title={title} />
        <Column gap="lg">
          <FormNotice item={item} />
          <FormControllerContext value={controller}>
            {children}
          </FormControllerContext>
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});

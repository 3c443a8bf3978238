import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {UnfinishedForm} from '../../services/account-state';
import {ignoreError} from '../../services/async-tasks';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectUnfinishedForms} from '../../store/logbook-selectors';
import {Banner} from '../generic/Banner';
import {ButtonRow} from '../generic/ButtonRow';
import {projectIcons} from '../generic/project-icons';
import {useConfirmation} from '../generic/use-confirmation';

function UnfinishedFormBanner({form}: {form: UnfinishedForm}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {forms} = useServices();
  const requestConfirmation = useConfirmation();
  const projectId = form.kind === 'record' ? form.projectId : 'eggcase';
  const discardText = t('recordForm.unfinished.discardPrompt', {
    returnObjects: true,
  });

  async function discardForm(): Promise<void> {
    if (await requestConfirmation(discardText)) {
      await forms.discardRecoveryCopy(form.id).catch(ignoreError);
    }
  }

  function resumeForm(): void {
    navigation.navigate(form.kind === 'record' ? 'RecordForm' : 'SurveyForm', {
      entryId: form.id,
    });
  }

  return (
    <Banner
      tone={projectId}
      icon={projectIcons[projectId]}
      title={t(`recordForm.unfinished.${form.kind}`)}
      message={t('recordForm.unfinished.message')}>
      <ButtonRow
        secondary={{
          variant: 'dangerText',
          label: t('recordForm.unfinished.discard'),
          onPress: discardForm,
        }}
        primary={{
          variant: 'outline',
          label: t('recordForm.unfinished.resume'),
          onPress: resumeForm,
        }}
      />
    </Banner>
  );
}

/** Offers the forms that were open when the app last ended. */
export function UnfinishedForms(): ReactElement[] {
  const unfinishedForms = useAppSelector(selectUnfinishedForms);
  // A form that is open above this screen has a recovery copy too.
  const visibleForms = useIsFocused() ? unfinishedForms : [];
  return visibleForms.map(form => (
    <UnfinishedFormBanner key={form.id} form={form} />
  ));
}

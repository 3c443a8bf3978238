import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../models/catalog';
import type {EntryForm} from '../../models/form-types';
import type {FormService} from '../../services/form-service';
import {useServices} from '../../store/hooks';
import {AppText} from '../generic/AppText';
import {MissingEntry} from '../logbook/MissingEntry';
import type {ScreenProps} from '../navigation/routes';
import {CountAndTimeFields} from './fields/CountAndTimeFields';
import {DurationField} from './fields/DurationField';
import {LocationField} from './fields/LocationField';
import {NotesField} from './fields/NotesField';
import {FormLayout} from './FormLayout';
import type {RecordFormRoutes} from './routes';
import {useInitialForm} from './use-initial-form';

function openSurveyForm(
  forms: FormService,
  params: RecordFormRoutes['SurveyForm'],
): EntryForm | null {
  if ('entryId' in params) {
    return forms.openForm(params.entryId);
  }
  const {initialValues, surveyId} = params;
  const unfinishedForm = surveyId ? forms.openForm(surveyId) : null;
  return unfinishedForm ?? forms.createSurveyForm(initialValues, surveyId);
}

export function SurveyFormScreen({
  route,
}: ScreenProps<'SurveyForm'>): ReactElement {
  const {t} = useTranslation();
  const {forms} = useServices();
  const form = useInitialForm(() => openSurveyForm(forms, route.params));
  if (form?.kind !== 'survey') {
    return <MissingEntry />;
  }
  const {foundNothing} = form.values;
  return (
    <FormLayout
      initialForm={form}
      title={t(
        `recordForm.survey.${foundNothing ? 'foundNothingTitle' : 'title'}`,
      )}>
      <AppText color="muted">
        {t(
          `recordForm.survey.${foundNothing ? 'foundNothingIntroduction' : 'introduction'}`,
        )}
      </AppText>
      <DurationField />
      <CountAndTimeFields
        name="searcherCount"
        label={t('recordForm.survey.searcherCount')}
        min={1}
        max={LIMITS.maxSearcherCount}
      />
      <LocationField projectId="eggcase" />
      <NotesField />
    </FormLayout>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getProject} from '../../models/catalog';
import type {EntryForm} from '../../models/form-types';
import type {FormService} from '../../services/form-service';
import {useServices} from '../../store/hooks';
import {MissingEntry} from '../logbook/MissingEntry';
import type {ScreenProps} from '../navigation/routes';
import {CountAndTimeFields} from './fields/CountAndTimeFields';
import {DetailFields} from './fields/DetailFields';
import {LocationField} from './fields/LocationField';
import {NotesField} from './fields/NotesField';
import {PhotosField} from './fields/PhotosField';
import {SpeciesFields} from './fields/SpeciesFields';
import {FormLayout} from './FormLayout';
import type {RecordFormParams} from './routes';
import {useInitialForm} from './use-initial-form';

function openRecordForm(
  forms: FormService,
  {entryId, projectId, initialValues, identification}: RecordFormParams,
): EntryForm | null {
  if (entryId !== undefined) {
    return forms.openForm(entryId);
  }
  if (projectId === undefined) {
    throw new Error('RecordForm requires an entryId or a projectId parameter');
  }
  // Choosing a project that has one species also chooses the species.
  const {speciesIds} = getProject(projectId);
  const speciesId = speciesIds.length === 1 ? speciesIds[0] : null;
  return forms.createRecordForm(projectId, {
    speciesId,
    ...initialValues,
    ...identification,
  });
}

export function RecordFormScreen({
  route: {params},
}: ScreenProps<'RecordForm'>): ReactElement {
  const {t} = useTranslation();
  const {forms} = useServices();
  const form = useInitialForm(() => openRecordForm(forms, params));
  if (form?.kind !== 'record') {
    return <MissingEntry />;
  }
  const {projectId, units} = form.values;
  const {detailFields, maxCount} = getProject(projectId);
  const hasGroupSize = detailFields.some(({name}) => name === 'groupSize');
  return (
    <FormLayout
      initialForm={form}
      title={t(`recordForm.titles.${form.baseRecord ? 'edit' : projectId}`)}>
      <SpeciesFields
        projectId={projectId}
        identification={params.identification}
      />
      <CountAndTimeFields
        name="count"
        label={t('records.fields.count')}
        min={1}
        max={maxCount}
        dependentField={hasGroupSize ? 'details.groupSize' : undefined}
      />
      <LocationField projectId={projectId} />
      <PhotosField />
      <DetailFields fields={detailFields} units={units} />
      <NotesField />
    </FormLayout>
  );
}

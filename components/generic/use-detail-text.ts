import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';

import type {RecordDetails} from '../../models/api-types';
import {findSpecies, getProject} from '../../models/catalog';
import type {DetailField, ProjectId} from '../../models/catalog';
import {useFormatters} from './use-formatters';
import type {LabelledValue} from './ValueGrid';

interface DetailedRecord {
  projectId: ProjectId;
  speciesId: string | null;
  /** The species for which the form asked its questions, if a verifier changed it since. */
  originalSpeciesId?: string | null;
  details: RecordDetails;
}

interface DetailText {
  getDetailLabel(fieldName: string, speciesId: string | null): string;
  getChoiceLabel(fieldName: string, choice: string): string;
  /** The answered project fields, in the form's order. */
  formatDetails(record: DetailedRecord): LabelledValue[];
}

// Field names and choices come from the catalog; a test checks that each has a translation.
export function useDetailText(): DetailText {
  const {t} = useTranslation();
  const {formatMeasurement, formatNumber} = useFormatters();

  function getDetailLabel(fieldName: string, speciesId: string | null): string {
    const group = findSpecies(speciesId)?.group;
    const isWingspan =
      fieldName === 'lengthCm' && (group === 'ray' || group === 'skate');
    return t(
      `records.details.${isWingspan ? 'wingspan' : fieldName}` as ParseKeys,
    );
  }

  function getChoiceLabel(fieldName: string, choice: string): string {
    return t(`records.choices.${fieldName}.${choice}`, {defaultValue: choice});
  }

  function formatValue(
    field: DetailField,
    value: RecordDetails[string],
  ): string {
    switch (field.type) {
      case 'choice':
        return getChoiceLabel(field.name, String(value));
      case 'boolean':
        return t(value ? 'common.yes' : 'common.no');
      case 'number':
        return field.unit
          ? formatMeasurement(Number(value), field.unit)
          : formatNumber(Number(value));
    }
  }

  return {
    getDetailLabel,
    getChoiceLabel,
    formatDetails: ({
      projectId,
      speciesId,
      originalSpeciesId = speciesId,
      details,
    }) =>
      getProject(projectId).detailFields.flatMap(field => {
        const value = details[field.name];
        return value === undefined
          ? []
          : {
              label: getDetailLabel(field.name, originalSpeciesId),
              value: formatValue(field, value),
            };
      }),
  };
}

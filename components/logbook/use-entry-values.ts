import {useTranslation} from 'react-i18next';

import type {FindRecord} from '../../models/api-types';
import type {RecordContent, SurveyContent} from '../../models/form-types';
import {formatCoordinates} from '../../models/formatters';
import {hasPosition} from '../../models/logbook-status';
import {
  formatUtcOffset,
  getDeviceUtcOffset,
  getUtcOffset,
} from '../../models/observed-at';
import {useDetailText} from '../generic/use-detail-text';
import {useFormatters} from '../generic/use-formatters';
import {useRecordName} from '../generic/use-record-name';
import type {LabelledValue} from '../generic/ValueGrid';

type IdentifiedRecord = RecordContent &
  Partial<Pick<FindRecord, 'originalSpeciesId'>>;

interface EntryValues {
  getRecordValues(record: IdentifiedRecord): LabelledValue[];
  getSurveyValues(survey: SurveyContent): LabelledValue[];
  /** The values of `serverRecord` that read differently in `record`. */
  getDifferences(
    record: RecordContent,
    serverRecord: FindRecord,
  ): LabelledValue[];
}

function useTimeFormatter(): (observedAt: string) => LabelledValue {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return observedAt => {
    const time = formatDate(observedAt, 'time');
    const utcOffset = getUtcOffset(observedAt);
    const isDeviceZone =
      utcOffset === getDeviceUtcOffset(Date.parse(observedAt));
    return {
      label: t('records.fields.time'),
      value: isDeviceZone
        ? time
        : t('logbook.detail.timeWithOffset', {
            time,
            offset: formatUtcOffset(utcOffset),
          }),
    };
  };
}

export function useEntryValues(): EntryValues {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();
  const {formatDetails} = useDetailText();
  const formatTime = useTimeFormatter();
  const getRecordName = useRecordName();
  const formatCount = (count: number | null): string =>
    count === null ? t('logbook.notEntered') : formatNumber(count);

  function getRecordValues(record: IdentifiedRecord): LabelledValue[] {
    const {speciesId, originalSpeciesId = speciesId} = record;
    // The recorder's confidence does not describe a verifier's correction.
    const hasConfidence = speciesId !== null && speciesId === originalSpeciesId;
    const confidence = {
      label: t('records.fields.confidence'),
      value: t(`records.confidence.${record.speciesConfidence}`),
    };
    return [
      {
        label: t('records.fields.project'),
        value: t(`projects.${record.projectId}.name`),
      },
      {label: t('records.fields.count'), value: formatCount(record.count)},
      formatTime(record.observedAt),
      ...formatDetails(record),
      ...(hasConfidence ? [confidence] : []),
    ];
  }

  function getAllValues(record: RecordContent): LabelledValue[] {
    return [
      {label: t('records.fields.species'), value: getRecordName(record)},
      {
        label: t('records.fields.observedAt'),
        value: formatDate(record.observedAt, 'date'),
      },
      ...getRecordValues(record),
      {
        label: t('records.fields.location'),
        value: hasPosition(record) ? formatCoordinates(record) : '',
      },
      {
        label: t('records.fields.photos'),
        value: formatCount(record.photoIds.length),
      },
      {
        label: t('records.fields.notes'),
        value: record.notes || t('logbook.notEntered'),
      },
    ];
  }

  return {
    getRecordValues,
    getSurveyValues: ({
      observedAt,
      durationMinutes: minutes,
      searcherCount,
    }) => [
      formatTime(observedAt),
      {
        label: t('logbook.survey.duration'),
        value:
          minutes === null
            ? t('logbook.notEntered')
            : t('logbook.survey.minutes', {minutes}),
      },
      {label: t('logbook.survey.searchers'), value: formatCount(searcherCount)},
    ],
    getDifferences(record, serverRecord) {
      const ownValues = getAllValues(record);
      return getAllValues(serverRecord).filter(
        ({label, value}) =>
          !ownValues.some(own => own.label === label && own.value === value),
      );
    },
  };
}

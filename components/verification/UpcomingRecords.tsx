import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReviewRecord} from '../../models/verification';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {ListRow} from '../generic/ListRow';
import {ProjectLabel} from '../generic/ProjectLabel';
import {Section} from '../generic/Section';
import {
  useFormatters,
  useRelativeDateFormatter,
} from '../generic/use-formatters';
import {useRecordName} from '../generic/use-record-name';
import {ReviewThumbnail} from './ReviewThumbnail';
import {useRecorderName} from './use-recorder-name';

const MAX_ROW_COUNT = 5;

interface UpcomingRecordsProps {
  records: ReviewRecord[];
  onSelect: (record: ReviewRecord) => void;
}

export function UpcomingRecords({
  records,
  onSelect,
}: UpcomingRecordsProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const getRecordName = useRecordName();
  const getRecorderName = useRecorderName();
  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={t('verification.queue.upNext')}>
      <Column>
        {records.slice(0, MAX_ROW_COUNT).map((record, index) => (
          <Fragment key={record.id}>
            {index > 0 && <Divider />}
            <ListRow
              picture={<ReviewThumbnail record={record} />}
              title={getRecordName(record)}
              value={t('records.multiplier', {
                value: formatNumber(record.count),
              })}
              caption={formatRelativeDate(record.observedAt)}
              onPress={() => onSelect(record)}>
              <ProjectLabel
                projectId={record.projectId}
                label={getRecorderName(record.recorder)}
              />
            </ListRow>
          </Fragment>
        ))}
      </Column>
    </Section>
  );
}

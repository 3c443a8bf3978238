import type {ReactElement} from 'react';

import {findSpecies} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectLogbookItem} from '../../store/logbook-selectors';
import {useRecordName} from '../generic/use-record-name';
import type {ScreenProps} from '../navigation/routes';
import {EntryDetail} from './EntryDetail';
import {MissingEntry} from './MissingEntry';
import {RecordHistory} from './RecordHistory';
import {RecordPicture} from './RecordPicture';
import {RecordVisibility} from './RecordVisibility';
import {SurveySection} from './SurveySection';
import {useEntryValues} from './use-entry-values';

export function RecordDetailScreen({
  route,
}: ScreenProps<'RecordDetail'>): ReactElement {
  const item = useAppSelector(state =>
    selectLogbookItem(state, route.params.entryId),
  );
  const getRecordName = useRecordName();
  const {getRecordValues} = useEntryValues();
  if (item?.kind !== 'record') {
    return <MissingEntry />;
  }
  return (
    <EntryDetail
      item={item}
      picture={<RecordPicture item={item} />}
      title={getRecordName(item)}
      scientificName={findSpecies(item.speciesId)?.scientificName}
      values={getRecordValues(item)}>
      {item.serverRecord !== null && item.serverRecord.history.length > 0 && (
        <RecordHistory record={item.serverRecord} />
      )}
      <RecordVisibility item={item} />
      <SurveySection item={item} />
    </EntryDetail>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import type {FindRecord} from '../../models/api-types';
import {ListRow} from '../generic/ListRow';
import {useRecordName} from '../generic/use-record-name';
import {ReviewThumbnail} from './ReviewThumbnail';

interface RecordLinkRowProps {
  record: FindRecord;
  children: ReactNode;
}

export function RecordLinkRow({
  record,
  children,
}: RecordLinkRowProps): ReactElement {
  const navigation = useNavigation();
  const getRecordName = useRecordName();
  return (
    <ListRow
      picture={<ReviewThumbnail record={record} />}
      title={getRecordName(record)}
      onPress={() =>
        navigation.navigate('ReviewRecord', {recordId: record.id})
      }>
      {children}
    </ListRow>
  );
}

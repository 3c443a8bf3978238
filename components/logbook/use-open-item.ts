import {useNavigation} from '@react-navigation/native';

import type {LogbookItem} from '../../models/logbook-item';

export function useOpenItem(): (item: LogbookItem) => void {
  const navigation = useNavigation();
  return ({id, kind}) =>
    navigation.navigate(
      kind === 'record' ? 'RecordDetail' : 'SurveyDetail',
      {entryId: id},
      {pop: true},
    );
}

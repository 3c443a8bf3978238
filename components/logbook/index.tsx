import {RootStack} from '../navigation/root-stack';
import {LogbookMapScreen} from './LogbookMapScreen';
import {RecordDetailScreen} from './RecordDetailScreen';
import {SurveyDetailScreen} from './SurveyDetailScreen';

export const logbookScreens = (
  <>
    <RootStack.Screen
      name="RecordDetail"
      getId={({params}) => params.entryId}
      getComponent={() => RecordDetailScreen}
    />
    <RootStack.Screen
      name="SurveyDetail"
      getId={({params}) => params.entryId}
      getComponent={() => SurveyDetailScreen}
    />
    <RootStack.Screen name="LogbookMap" getComponent={() => LogbookMapScreen} />
  </>
);

import {RootStack} from '../navigation/root-stack';
import {RecordFormScreen} from './RecordFormScreen';
import {SubmissionResultScreen} from './result/SubmissionResultScreen';
import {SurveyFormScreen} from './SurveyFormScreen';

export const recordFormScreens = (
  <>
    {/* On iOS 26 a back swipe starts anywhere by default, which would compete with the sliders. */}
    <RootStack.Screen
      name="RecordForm"
      getComponent={() => RecordFormScreen}
      options={{fullScreenGestureEnabled: false}}
    />
    <RootStack.Screen name="SurveyForm" getComponent={() => SurveyFormScreen} />
    <RootStack.Screen
      name="SubmissionResult"
      getComponent={() => SubmissionResultScreen}
      options={{animation: 'fade'}}
    />
  </>
);

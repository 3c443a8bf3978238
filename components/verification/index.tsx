import {RootStack} from '../navigation/root-stack';
import {BatchScreen} from './BatchScreen';
import {QueueScreen} from './QueueScreen';
import {RecentDecisionsScreen} from './RecentDecisionsScreen';
import {RestrictionsScreen} from './RestrictionsScreen';
import {ReviewRecordScreen} from './ReviewRecordScreen';

export const verificationScreens = (
  <>
    <RootStack.Screen
      name="VerificationQueue"
      getComponent={() => QueueScreen}
    />
    <RootStack.Screen
      name="BatchVerification"
      getComponent={() => BatchScreen}
    />
    <RootStack.Screen
      name="RecentDecisions"
      getComponent={() => RecentDecisionsScreen}
    />
    <RootStack.Screen
      name="Restrictions"
      getComponent={() => RestrictionsScreen}
    />
    <RootStack.Screen
      name="ReviewRecord"
      getComponent={() => ReviewRecordScreen}
    />
  </>
);

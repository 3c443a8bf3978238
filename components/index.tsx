import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {RootState} from '../store';
import {useAppSelector} from '../store/hooks';
import {
  selectSessionStatus,
  selectSettings,
  selectUser,
} from '../store/selectors';
import {useTheme} from '../stylesheets';
import {cardScreens} from './cards';
import {CardsTab} from './cards/CardsTab';
import {PendingCardReveals} from './cards/PendingCardReveals';
import {communityScreens} from './community';
import {CommunityTab} from './community/CommunityTab';
import {useReducedMotion} from './generic/use-reduced-motion';
import {homeScreens} from './home';
import {HomeTab} from './home/HomeTab';
import {identifyScreens} from './identify';
import {IdentifyTab} from './identify/IdentifyTab';
import {logbookScreens} from './logbook';
import {LogbookTab} from './logbook/LogbookTab';
import {RootStack} from './navigation/root-stack';
import type {TabParamList} from './navigation/routes';
import {TabBar} from './navigation/TabBar';
import {onboardingScreens} from './onboarding';
import {profileScreens} from './profile';
import {recordFormScreens} from './record-form';
import {speciesGuideScreens} from './species-guide';
import {verificationScreens} from './verification';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function Tabs(): ReactElement {
  return (
    <PendingCardReveals>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Home" component={HomeTab} />
        <Tab.Screen name="Identify" getComponent={() => IdentifyTab} />
        <Tab.Screen name="Community" getComponent={() => CommunityTab} />
        <Tab.Screen name="Logbook" getComponent={() => LogbookTab} />
        <Tab.Screen name="Cards" getComponent={() => CardsTab} />
      </Tab.Navigator>
    </PendingCardReveals>
  );
}

function selectInitialRouteName(
  state: RootState,
): 'ProfileSetup' | 'SignIn' | 'Tabs' {
  const user = selectUser(state);
  if (user === null) {
    return selectSettings(state).hasSeenWelcome ? 'Tabs' : 'SignIn';
  }
  return user.alias === null ? 'ProfileSetup' : 'Tabs';
}

export function AppNavigation(): ReactElement | null {
  const {isDark} = useTheme();
  const isMotionReduced = useReducedMotion();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const initialRouteName = useAppSelector(selectInitialRouteName);
  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <RootStack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}>
        <RootStack.Screen name="Tabs" component={Tabs} />
        {onboardingScreens}
        {homeScreens}
        {recordFormScreens}
        {logbookScreens}
        {identifyScreens}
        {speciesGuideScreens}
        {cardScreens}
        {communityScreens}
        {profileScreens}
        {verificationScreens}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

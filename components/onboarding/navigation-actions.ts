import {CommonActions} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';

import type {TabParamList} from '../navigation/routes';
import type {SignInParams} from './routes';

/** Replaces every screen with fresh tabs, and continues to the report, form or picker if one is given. */
export function createResetAction(
  tabName: keyof TabParamList,
  {recordIntent, communityReport}: SignInParams = {},
): NavigationAction {
  const tabsRoute = {name: 'Tabs', params: {screen: tabName}};
  if (communityReport !== undefined) {
    const reportRoute = {name: 'CommunityReport', params: communityReport};
    return CommonActions.reset({index: 1, routes: [tabsRoute, reportRoute]});
  }
  if (recordIntent === undefined) {
    return CommonActions.reset({routes: [tabsRoute]});
  }
  const recordRoute = recordIntent.form
    ? {name: 'RecordForm', params: recordIntent.form}
    : {name: 'ProjectPicker'};
  return CommonActions.reset({index: 1, routes: [tabsRoute, recordRoute]});
}

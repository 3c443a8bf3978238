import {CommonActions} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';

import type {TabParamList} from '../navigation/routes';
import type {RecordIntent} from './routes';

/** Replaces every screen with fresh tabs, and continues to the form or picker if there is an intent. */
export function createResetAction(
  tabName: keyof TabParamList,
  recordIntent?: RecordIntent,
): NavigationAction {
  const tabsRoute = {name: 'Tabs', params: {screen: tabName}};
  if (recordIntent === undefined) {
    return CommonActions.reset({routes: [tabsRoute]});
  }
  const recordRoute = recordIntent.form
    ? {name: 'RecordForm', params: recordIntent.form}
    : {name: 'ProjectPicker'};
  return CommonActions.reset({index: 1, routes: [tabsRoute, recordRoute]});
}

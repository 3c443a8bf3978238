import {useNavigation} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';

import {createUserLocation} from '../../models/location';
import type {LogbookItem} from '../../models/logbook-item';
import {getSurveyId} from '../../models/logbook-status';
import {useServices} from '../../store/hooks';

export interface SearchActions {
  canAddSurvey: boolean;
  /** Opens an egg case form with the time, position and survey id of the item. */
  addSpecies(): void;
  addSurvey(): void;
}

/** Continues the beach search that `item` belongs to. Null if no species can be added to one. */
export function useSearchActions(item: LogbookItem): SearchActions | null {
  const navigation = useNavigation();
  const surveyId = getSurveyId(item);
  const {account, forms} = useServices();
  const canAddSurvey = useSyncExternalStore(
    account.subscribeToLogbook,
    () => surveyId !== null && forms.isSurveyIdUnused(surveyId),
  );
  const {observedAt, lat, lng, accuracyM} = item;
  const isEmptySurvey = item.kind === 'survey' && item.foundNothing;
  if (isEmptySurvey || surveyId === null || lat === null || lng === null) {
    return null;
  }
  const initialValues = {
    observedAt,
    location: createUserLocation({lat, lng}, accuracyM),
  };
  return {
    canAddSurvey,
    addSpecies: () =>
      navigation.navigate('RecordForm', {
        projectId: 'eggcase',
        initialValues: {...initialValues, surveyId},
      }),
    addSurvey: () =>
      navigation.navigate('SurveyForm', {initialValues, surveyId}),
  };
}

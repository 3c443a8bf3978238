import {useNavigation} from '@react-navigation/native';

import {createUserLocation} from '../../models/location';
import type {LogbookItem} from '../../models/logbook-item';
import {useAppSelector} from '../../store/hooks';
import {selectLogbookItem} from '../../store/logbook-selectors';

export interface SearchActions {
  hasSurvey: boolean;
  /** Opens an egg case form with the time, position and survey id of the item. */
  addSpecies(): void;
  /** Opens the survey, or a form for it if there is none yet. */
  openSurvey(): void;
}

function getSurveyId(item: LogbookItem): string | null {
  if (item.kind === 'record') {
    return item.surveyId;
  }
  return item.foundNothing ? null : item.id;
}

/** Continues the beach search that `item` belongs to. Null if no species can be added to one. */
export function useSearchActions(item: LogbookItem): SearchActions | null {
  const navigation = useNavigation();
  const surveyId = getSurveyId(item);
  const hasSurvey = useAppSelector(
    state =>
      surveyId !== null && selectLogbookItem(state, surveyId) !== undefined,
  );
  const {observedAt, lat, lng, accuracyM} = item;
  if (surveyId === null || lat === null || lng === null) {
    return null;
  }
  const initialValues = {
    observedAt,
    location: createUserLocation({lat, lng}, accuracyM),
  };
  return {
    hasSurvey,
    addSpecies: () =>
      navigation.navigate('RecordForm', {
        projectId: 'eggcase',
        initialValues: {...initialValues, surveyId},
      }),
    openSurvey: () =>
      hasSurvey
        ? navigation.navigate('SurveyDetail', {entryId: surveyId})
        : navigation.navigate('SurveyForm', {initialValues, surveyId}),
  };
}

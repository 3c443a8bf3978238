import {useState} from 'react';

import {NO_FILTERS, createCommunityQuery} from '../../models/community';
import type {CommunityFilters, CommunityQuery} from '../../models/community';
import {useCommunityPoints} from './use-community-data';
import type {PointsResult} from './use-community-data';
import {useSearchArea} from './use-search-area';
import type {SearchArea} from './use-search-area';

/** The state that the map and the list share. */
export interface CommunitySearch {
  area: SearchArea;
  filters: CommunityFilters;
  setFilters: (filters: CommunityFilters) => void;
  query: CommunityQuery;
  pointsResult: PointsResult;
}

export function useCommunitySearch(): CommunitySearch {
  const area = useSearchArea();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = createCommunityQuery(area.center, area.radiusKm, filters);
  const pointsResult = useCommunityPoints(query, area.isPending);
  return {area, filters, setFilters, query, pointsResult};
}

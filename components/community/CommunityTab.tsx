import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {sumRecordCounts} from '../../models/clustering';
import {Chip} from '../generic/Chip';
import type {IconSource} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {Screen} from '../generic/Screen';
import {useIsCompact} from '../generic/use-is-compact';
import {usePlatformComponents} from '../platform-components';
import {CommunityHeader} from './CommunityHeader';
import {CommunityMap} from './CommunityMap';
import {ReportList} from './ReportList';
import {useCommunitySearch} from './use-community-search';

function ViewButton(props: {
  icon: IconSource;
  label: string;
  onPress: () => void;
}): ReactElement {
  return useIsCompact() ? (
    <IconButton {...props} />
  ) : (
    <Chip {...props} labelColor="primary" />
  );
}

export function CommunityTab(): ReactElement {
  const {t} = useTranslation();
  const hasMap = usePlatformComponents().Map !== null;
  const [isMapShown, setIsMapShown] = useState(hasMap);
  const search = useCommunitySearch();
  const {points, status} = search.pointsResult;
  const hasData = status === 'loaded' || status === 'outdated';
  return (
    <Screen layout="fixed">
      <CommunityHeader
        filters={search.filters}
        onChange={search.setFilters}
        reportCount={hasData ? sumRecordCounts(points) : null}>
        {hasMap && (
          <ViewButton
            icon={isMapShown ? List : MapIcon}
            label={t(isMapShown ? 'community.list' : 'map.label')}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        )}
      </CommunityHeader>
      {isMapShown ? (
        <CommunityMap search={search} />
      ) : (
        <ReportList search={search} />
      )}
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Shell from 'lucide-react-native/icons/shell';
import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {LIMITS} from '../../models/catalog';
import {createCommunityQuery} from '../../models/community';
import type {Position} from '../../models/geometry';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {Icon} from '../generic/Icon';
import {IconText} from '../generic/IconText';
import {LoadingRows} from '../generic/LoadingRows';
import {Panel} from '../generic/Panel';
import {Section} from '../generic/Section';
import {Touchable} from '../generic/Touchable';
import {useFallbackPosition} from '../generic/use-fallback-position';
import {FallbackNote, OutdatedNote} from './Notes';
import {ReportRow} from './ReportRow';
import {useCommunityReports} from './use-community-data';
import type {ReportsResult} from './use-community-data';
import {useDistanceFormatter} from './use-distance-text';
import {useUserPosition} from './use-user-position';

const REPORT_COUNT = 3;
const RADIUS_KM = Math.max(...LIMITS.radiusChoicesKm);

interface NearbyRowsProps {
  result: ReportsResult;
  userPosition: Position | null;
}

function NearbyRows({
  result: {reports, status},
  userPosition,
}: NearbyRowsProps): ReactElement {
  const {t} = useTranslation();
  const distance = useDistanceFormatter()(RADIUS_KM);
  if (status === 'loading') {
    return <LoadingRows rowCount={REPORT_COUNT} />;
  }
  if (reports.length === 0) {
    return (
      <Panel>
        {status === 'loaded' ? (
          <IconText
            icon={Shell}
            text={t('community.nearby.empty', {distance})}
          />
        ) : (
          <IconText icon={CloudOff} text={t('community.nearby.unavailable')} />
        )}
      </Panel>
    );
  }
  return (
    <Column style={styles.rows}>
      {reports.map((report, index) => (
        <Fragment key={report.id}>
          {index > 0 && <Divider />}
          <ReportRow report={report} userPosition={userPosition} />
        </Fragment>
      ))}
      {status === 'outdated' && <OutdatedNote />}
    </Column>
  );
}

export function NearbyReports(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {position, isLocating} = useUserPosition();
  const fallbackPosition = useFallbackPosition();
  const query = createCommunityQuery(position ?? fallbackPosition, RADIUS_KM);
  const result = useCommunityReports(
    {...query, limit: REPORT_COUNT},
    isLocating,
  );
  const isFallback = position === null && !isLocating;
  return (
    <Section
      title={t(
        isFallback
          ? 'community.nearby.fallbackTitle'
          : 'community.nearby.title',
      )}
      accessory={
        <Touchable
          onPress={() => navigation.navigate('Tabs', {screen: 'Community'})}
          style={styles.link}>
          <AppText variant="label" color="primary">
            {t('community.nearby.seeMap')}
          </AppText>
          <Icon source={ChevronRight} size={16} />
        </Touchable>
      }>
      {isFallback && result.status !== 'failed' && <FallbackNote />}
      <NearbyRows result={result} userPosition={position} />
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: {marginTop: -spacing.sm},
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});

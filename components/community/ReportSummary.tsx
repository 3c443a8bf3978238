import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import {Row} from '../generic/Row';
import {Touchable} from '../generic/Touchable';
import {useFormatters} from '../generic/use-formatters';
import {useIsCompact} from '../generic/use-is-compact';
import {useSpeciesName} from '../species-guide/use-species-name';
import {ProjectBadge} from './ProjectBadge';
import {ReportThumbnail} from './ReportThumbnail';
import type {ReportProps} from './routes';
import {useDistanceText} from './use-distance-text';

/** The body of a pin's card. */
export function ReportSummary(props: ReportProps): ReactElement {
  const {alias, observedDate, projectId, speciesId} = props.report;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getSpeciesName = useSpeciesName();
  const isCompact = useIsCompact();
  const date = useFormatters().formatDate(observedDate, 'date');
  const distance = useDistanceText(props);
  return (
    <Touchable
      onPress={() => navigation.navigate('CommunityReport', props)}
      style={[styles.summary, !isCompact && styles.horizontal]}>
      <ReportThumbnail report={props.report} size={isCompact ? 56 : 92} />
      <Column isFlexible={!isCompact} style={styles.text}>
        <Row style={styles.badges}>
          <ProjectBadge projectId={projectId} />
        </Row>
        <AppText variant="section">
          {getSpeciesName(speciesId, projectId)}
        </AppText>
        <AppText variant="small" color="muted">
          {distance
            ? t('community.pinCard.dateAndDistance', {date, distance})
            : date}
        </AppText>
        <Row gap="xs">
          <Icon source={UserRound} size={14} color="muted" />
          <AppText variant="small" color="muted" style={styles.alias}>
            {alias ?? t('common.anonymous')}
          </AppText>
          <Icon source={ChevronRight} size={18} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  horizontal: {alignItems: 'center', flexDirection: 'row'},
  text: {gap: 2},
  badges: {paddingBottom: 2, paddingRight: spacing.xxxl},
  alias: {flexGrow: 1},
});

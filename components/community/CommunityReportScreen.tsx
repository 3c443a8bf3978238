import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {findSpecies} from '../../models/catalog';
import type {CommunityReport} from '../../models/community';
import {useAppSelector} from '../../store/hooks';
import {selectLogbookItem} from '../../store/logbook-selectors';
import {spacing} from '../../stylesheets';
import {Badge} from '../generic/Badge';
import {Column} from '../generic/Column';
import {LinkRow} from '../generic/LinkRow';
import {Panel} from '../generic/Panel';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {StateBadge} from '../generic/StateBadge';
import {useFormatters} from '../generic/use-formatters';
import {ValueGrid} from '../generic/ValueGrid';
import {RecordPicture} from '../logbook/RecordPicture';
import type {ScreenProps} from '../navigation/routes';
import {SpeciesTitle} from '../species-guide/SpeciesTitle';
import {useSpeciesName} from '../species-guide/use-species-name';
import {ModerationActions} from './ModerationActions';
import {RoundingNote} from './Notes';
import {ProjectBadge} from './ProjectBadge';
import type {ReportProps} from './routes';
import {useDistanceText} from './use-distance-text';

function ReportTitle({report}: {report: CommunityReport}): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const species = findSpecies(report.speciesId);
  return (
    <Column gap="sm">
      <Row isWrapping>
        <ProjectBadge projectId={report.projectId} />
        {report.state === 'verified' ? (
          <StateBadge state="verified" />
        ) : (
          <Badge tone="muted" label={t('community.report.unverified')} />
        )}
      </Row>
      {species ? (
        <SpeciesTitle species={species} />
      ) : (
        <ScreenTitle
          title={getSpeciesName(report.speciesId, report.projectId)}
        />
      )}
    </Column>
  );
}

function ReportValues(props: ReportProps): ReactElement {
  const {alias, observedDate} = props.report;
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const distance = useDistanceText(props);
  const values = [
    {
      label: t('community.report.date'),
      value: formatDate(observedDate, 'date'),
    },
    {
      label: t('community.report.author'),
      value: alias ?? t('common.anonymous'),
    },
  ];
  if (distance !== undefined) {
    values.push({
      label: t('community.report.distance'),
      value: t('community.report.approximateDistance', {distance}),
    });
  }
  return <ValueGrid values={values} />;
}

export function CommunityReportScreen({
  navigation,
  route,
}: ScreenProps<'CommunityReport'>): ReactElement {
  const {report} = route.params;
  const {t} = useTranslation();
  const species = findSpecies(report.speciesId);
  const isOwn = useAppSelector(state =>
    Boolean(selectLogbookItem(state, report.id)),
  );
  const photos = report.photoId ? [{id: report.photoId}] : [];
  return (
    <Screen layout="edgeToEdge">
      <RecordPicture item={{...report, photos}} />
      <Column gap="lg" style={styles.content}>
        <ReportTitle report={report} />
        <ReportValues {...route.params} />
        <RoundingNote />
        {(species || isOwn) && (
          <Panel style={styles.links}>
            {species && (
              <LinkRow
                icon={BookOpen}
                label={t('community.report.aboutSpecies')}
                onPress={() =>
                  navigation.navigate('SpeciesDetail', {speciesId: species.id})
                }
              />
            )}
            {isOwn && (
              <LinkRow
                icon={NotebookText}
                label={t('community.report.openInLogbook')}
                // This screen would be out of date after an edit or a deletion.
                onPress={() =>
                  navigation.replace('RecordDetail', {entryId: report.id})
                }
              />
            )}
          </Panel>
        )}
        {!isOwn && <ModerationActions {...route.params} />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter},
  links: {gap: 0, paddingVertical: spacing.xs},
});

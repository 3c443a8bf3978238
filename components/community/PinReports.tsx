import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Position} from '../../models/geometry';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {IconButton} from '../generic/IconButton';
import {LoadingRows} from '../generic/LoadingRows';
import {Row} from '../generic/Row';
import {LoadFailure} from './MapMessage';
import {RoundingNote} from './Notes';
import {ReportSummary} from './ReportSummary';
import {useCommunityReports} from './use-community-data';
import type {CommunitySearch} from './use-community-search';

/** The next page is fetched when this many loaded reports remain. */
const PREFETCH_THRESHOLD = 10;

interface PinReportsProps {
  search: CommunitySearch;
  position: Position;
}

/** The reports at one pin, one at a time. */
export function PinReports({search, position}: PinReportsProps): ReactElement {
  const {t} = useTranslation();
  const {reports, totalCount, status, refetch, fetchNextPage} =
    useCommunityReports({
      ...search.query,
      pinLat: position.lat,
      pinLng: position.lng,
    });
  // An id, unlike an index, keeps its report when a live update adds a newer one.
  const [reportId, setReportId] = useState<string>();
  const index = Math.max(
    0,
    reports.findIndex(({id}) => id === reportId),
  );
  const report = reports[index];

  if (report === undefined) {
    return status === 'failed' ? (
      <LoadFailure onRetry={refetch} />
    ) : (
      <LoadingRows rowCount={2} />
    );
  }
  if (report.id !== reportId) {
    setReportId(report.id);
  }

  function showReport(newIndex: number): void {
    setReportId(reports[newIndex]?.id ?? reportId);
    if (newIndex >= reports.length - PREFETCH_THRESHOLD) {
      fetchNextPage();
    }
  }

  return (
    <>
      <ReportSummary report={report} userPosition={search.area.userPosition} />
      <Divider />
      <Row isWrapping style={styles.footer}>
        <Column style={styles.note}>
          <RoundingNote />
        </Column>
        {totalCount > 1 && (
          <Row style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label={t('community.pinCard.previous')}
              isDisabled={index === 0}
              onPress={() => showReport(index - 1)}
            />
            <AppText variant="label" aria-live="polite">
              {t('community.pinCard.position', {
                number: index + 1,
                total: totalCount,
              })}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label={t('community.pinCard.next')}
              isDisabled={index >= totalCount - 1}
              onPress={() => showReport(index + 1)}
            />
          </Row>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {justifyContent: 'center'},
  note: {flexBasis: 140, flexGrow: 1},
  pager: {columnGap: 0, margin: -spacing.sm},
});

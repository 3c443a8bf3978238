import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {findSpecies} from '../../models/catalog';
import {isReported} from '../../models/verification';
import type {ReviewRecord} from '../../models/verification';
import {radii, spacing, useTheme} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {ProjectLabel} from '../generic/ProjectLabel';
import {Row} from '../generic/Row';
import {StateBadge} from '../generic/StateBadge';
import {useFormatters} from '../generic/use-formatters';
import {useRecordName} from '../generic/use-record-name';
import {AbuseReportBanner} from './AbuseReportBanner';
import {PhotoMosaic} from './PhotoMosaic';
import {QualityWarnings} from './QualityWarnings';
import {RestrictionBadge} from './RestrictionBadge';
import {ReviewDetails} from './ReviewDetails';
import {useRecorderName} from './use-recorder-name';

function ReviewHeading({record}: {record: ReviewRecord}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const getRecordName = useRecordName();
  const getRecorderName = useRecorderName();
  const subtitle =
    findSpecies(record.speciesId)?.scientificName ??
    (record.unlistedSpeciesName && t('verification.record.unlistedSpecies'));

  return (
    <Column gap="xs">
      <Row isWrapping style={styles.names}>
        <AppText role="heading" variant="headline">
          {getRecordName(record)}
        </AppText>
        {subtitle ? (
          <AppText font="italic" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Row>
      <Row isWrapping>
        <ProjectLabel
          projectId={record.projectId}
          label={t('verification.record.byline', {
            recorder: getRecorderName(record.recorder),
            date: formatDate(record.observedAt, 'date'),
          })}
        />
        {record.state !== 'submitted' && <StateBadge state={record.state} />}
        {record.isRemovedFromPublic && <RestrictionBadge type="removed" />}
        {record.recorder?.isSuspended && <RestrictionBadge type="suspended" />}
      </Row>
    </Column>
  );
}

interface ReviewCardProps {
  record: ReviewRecord;
  /** Actions, shown last. */
  children?: ReactNode;
}

export function ReviewCard({record, children}: ReviewCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Column gap="md" style={[styles.card, {borderColor: colors.divider}]}>
      {isReported(record) && (
        <AbuseReportBanner reasons={record.abuseReasons} />
      )}
      <PhotoMosaic record={record} />
      <ReviewHeading record={record} />
      <QualityWarnings record={record} />
      <ReviewDetails record={record} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.panel, borderWidth: 1, padding: spacing.md},
  names: {alignItems: 'baseline', rowGap: 0},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {LogbookItem} from '../../../models/logbook-item';
import {usePhotoSources} from '../../../store/hooks';
import {lightTheme, radii, spacing} from '../../../stylesheets';
import {RevealBackdrop} from '../../cards/RevealBackdrop';
import {AppText} from '../../generic/AppText';
import {Column} from '../../generic/Column';
import {Row} from '../../generic/Row';
import {StateBadge} from '../../generic/StateBadge';
import {useFormatters} from '../../generic/use-formatters';
import {usePlatformComponents} from '../../platform-components';
import {SpeciesThumbnail} from '../../species-guide/SpeciesThumbnail';
import {useSpeciesName} from '../../species-guide/use-species-name';
import {useObservedAtFormatter} from '../use-observed-at-formatter';

const PICTURE_SIZE = 168;
const BACKDROP_SIZE = 470;

function SummaryPicture({item}: {item: LogbookItem}): ReactElement {
  const {Image} = usePlatformComponents();
  const record = item.kind === 'record' ? item : null;
  const [photoSource] = usePhotoSources(
    record?.photos.slice(0, 1) ?? [],
    'thumbnail',
  );
  return (
    <View style={styles.picture}>
      <SpeciesThumbnail
        speciesId={record?.speciesId ?? null}
        projectId={record?.projectId ?? 'eggcase'}
        size={PICTURE_SIZE}
      />
      {photoSource && (
        <Image
          source={photoSource}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** What was just saved, shown when there is no card to reveal. */
export function SubmissionSummary({item}: {item: LogbookItem}): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const {formatNumber} = useFormatters();
  const formatObservedAt = useObservedAtFormatter();
  const title =
    item.kind === 'survey'
      ? t('recordForm.survey.foundNothingTitle')
      : `${item.unlistedSpeciesName ?? getSpeciesName(item.speciesId, item.projectId)} ${t('records.multiplier', {value: formatNumber(item.count ?? 0)})}`;
  return (
    <Column gap="lg" style={styles.container}>
      <View>
        <RevealBackdrop size={BACKDROP_SIZE} />
        <SummaryPicture item={item} />
      </View>
      <Column gap="sm">
        <AppText variant="headline" color="onNavigation" isCentered>
          {title}
        </AppText>
        <Row isWrapping style={styles.facts}>
          <StateBadge state={item.badge} />
          <AppText color="onNavigation">
            {formatObservedAt(item.observedAt)}
          </AppText>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', flexGrow: 1, justifyContent: 'center'},
  picture: {
    borderColor: lightTheme.colors.background,
    borderRadius: radii.round,
    borderWidth: 6,
    overflow: 'hidden',
  },
  facts: {justifyContent: 'center'},
});

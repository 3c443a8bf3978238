import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sceneImages} from '../../../assets/images/scenes.generated';
import type {LogbookItem} from '../../../models/logbook-item';
import {lightTheme, radii} from '../../../stylesheets';
import {RevealBackdrop} from '../../cards/RevealBackdrop';
import {AppText} from '../../generic/AppText';
import {Column} from '../../generic/Column';
import {RecordThumbnail} from '../../generic/RecordThumbnail';
import {Row} from '../../generic/Row';
import {StateBadge} from '../../generic/StateBadge';
import {useFormatters} from '../../generic/use-formatters';
import {useRecordName} from '../../generic/use-record-name';
import {usePlatformComponents} from '../../platform-components';
import {Illustration} from '../../species-guide/Illustration';
import {findAdultImage} from '../../species-guide/species-images';
import {useObservedAtFormatter} from '../use-observed-at-formatter';

const PICTURE_SIZE = 200;
const BACKDROP_SIZE = 430;

function SummaryPicture({item}: {item: LogbookItem}): ReactElement {
  const {Image} = usePlatformComponents();
  if (item.kind === 'survey') {
    return (
      <Image
        source={sceneImages['all-done'].full}
        contentFit="cover"
        style={styles.picture}
      />
    );
  }
  const {
    projectId,
    speciesId,
    photos: [photo],
  } = item;
  // A thumbnail would crop a shark to its front half.
  const adultImage =
    speciesId && projectId !== 'eggcase' && findAdultImage(speciesId);
  return adultImage && !photo ? (
    <Illustration
      source={adultImage.full}
      background="speciesImageBackground"
      height={PICTURE_SIZE}
      width={PICTURE_SIZE}
    />
  ) : (
    <RecordThumbnail
      speciesId={speciesId}
      projectId={projectId}
      photo={photo}
      size={PICTURE_SIZE}
    />
  );
}

/** What was just saved, shown when there is no card to reveal. */
export function SubmissionSummary({item}: {item: LogbookItem}): ReactElement {
  const {t} = useTranslation();
  const getRecordName = useRecordName();
  const {formatNumber} = useFormatters();
  const formatObservedAt = useObservedAtFormatter();
  const title =
    item.kind === 'survey'
      ? t('recordForm.survey.foundNothingTitle')
      : `${getRecordName(item)} ${t('records.multiplier', {value: formatNumber(item.count ?? 0)})}`;
  return (
    <Column gap="lg" style={styles.container}>
      <View>
        {!item.needsAttention && <RevealBackdrop size={BACKDROP_SIZE} />}
        <View style={styles.frame}>
          <SummaryPicture item={item} />
        </View>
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
  picture: {height: PICTURE_SIZE, width: PICTURE_SIZE},
  frame: {
    backgroundColor: lightTheme.colors.speciesImageBackground,
    borderColor: lightTheme.colors.background,
    borderRadius: radii.round,
    borderWidth: 6,
    overflow: 'hidden',
  },
  facts: {justifyContent: 'center'},
});

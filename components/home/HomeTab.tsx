import {useNavigation} from '@react-navigation/native';
import PlayingCardsFan from 'lucide-react-native/icons/playing-cards-fan';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {sceneImages} from '../../assets/images/scenes.generated';
import {CARDS} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectUnlockedCards} from '../../store/logbook-selectors';
import {spacing, useTheme} from '../../stylesheets';
import {NearbyReports} from '../community/NearbyReports';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {SyncBanner} from '../logbook/SyncBanner';
import {SessionExpiredBanner} from '../onboarding/SessionExpiredBanner';
import {useStartRecord} from '../onboarding/use-start-record';
import {usePlatformComponents} from '../platform-components';
import {UnfinishedForms} from '../record-form/UnfinishedForms';
import {VerificationQueueLink} from '../verification/VerificationQueueLink';
import {ProjectTiles} from './ProjectTiles';

const HERO_DESIGN_WIDTH = 390;

function Hero(): ReactElement {
  const {t} = useTranslation();
  const {Image} = usePlatformComponents();
  const {full, aspectRatio} =
    sceneImages[useTheme().isDark ? 'home-dark' : 'home-light'];
  // The title shrinks with the picture, so that it stays clear of the shark.
  const scale = Math.min(1, useWindowDimensions().width / HERO_DESIGN_WIDTH);
  return (
    <View style={{aspectRatio}}>
      <Image source={full} contentFit="cover" style={StyleSheet.absoluteFill} />
      <AppText
        role="heading"
        variant="title"
        color="primary"
        allowFontScaling={false}
        style={[styles.title, {transform: [{scale}]}]}>
        {t('home.title')}
      </AppText>
    </View>
  );
}

export function HomeTab(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startRecord = useStartRecord();
  const unlockedCardCount = useAppSelector(selectUnlockedCards).length;
  return (
    <Screen layout="edgeToEdge" banner={<SyncBanner />}>
      <Hero />
      <Column gap="lg" style={styles.content}>
        <SessionExpiredBanner />
        <UnfinishedForms />
        <Row isWrapping style={styles.actions}>
          <Button
            icon={Plus}
            label={t('home.recordFind')}
            onPress={startRecord}
            style={styles.recordButton}
          />
          <Button
            variant="tonal"
            icon={PlayingCardsFan}
            label={t('home.cardCount', {
              unlocked: unlockedCardCount,
              total: CARDS.length,
            })}
            onPress={() => navigation.navigate('Tabs', {screen: 'Cards'})}
            style={styles.cardsButton}
          />
        </Row>
        <ProjectTiles />
        <VerificationQueueLink />
        <NearbyReports />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {margin: spacing.gutter, maxWidth: 215, transformOrigin: 'left top'},
  content: {padding: spacing.gutter, paddingTop: spacing.sm},
  actions: {rowGap: spacing.sm},
  recordButton: {flexGrow: 20, paddingHorizontal: spacing.md},
  cardsButton: {flexGrow: 1, paddingHorizontal: spacing.md},
});

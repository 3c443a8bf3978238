import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {CARDS} from '../../models/catalog';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {useAnnouncement} from '../generic/use-announcement';
import {useSpeciesName} from '../species-guide/use-species-name';
import {RevealBackdrop} from './RevealBackdrop';
import {RevealedCard} from './RevealedCard';
import type {CardRevealState} from './use-card-reveal';

const MAX_CARD_WIDTH = 260;

/** For a dark blue background. The caller shows the button that calls `reveal.dismissCard`. */
export function CardReveal({
  reveal: {card, unlockedCount},
}: {
  reveal: CardRevealState;
}): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const {width, height} = useWindowDimensions();
  const cardWidth = Math.min(MAX_CARD_WIDTH, width * 0.67, height * 0.31);
  useAnnouncement(
    t('cards.reveal.announcement', {name: getSpeciesName(card.speciesId)}),
  );
  return (
    <Column gap="xxl" style={styles.container}>
      <View>
        <RevealBackdrop size={cardWidth * 1.92} />
        <RevealedCard key={card.id} card={card} width={cardWidth} />
      </View>
      <Column gap="xs">
        <AppText
          role="heading"
          variant="headline"
          color="onNavigation"
          isCentered>
          {t('cards.reveal.title')}
        </AppText>
        <AppText color="onNavigation" isCentered>
          {t('cards.reveal.total', {
            unlocked: unlockedCount,
            total: CARDS.length,
          })}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', flexGrow: 1, justifyContent: 'center'},
});

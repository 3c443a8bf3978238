import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {CARDS} from '../../models/catalog';
import type {Card} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectUnlockedCards} from '../../store/logbook-selectors';
import {spacing} from '../../stylesheets';
import {Screen} from '../generic/Screen';
import {useIsCompact} from '../generic/use-is-compact';
import {CardTile, TILE_MARGIN} from './CardTile';
import {CollectionHeader} from './CollectionHeader';

export function CardsTab(): ReactElement {
  const navigation = useNavigation();
  const unlockedCards = useAppSelector(selectUnlockedCards);
  const isCompact = useIsCompact();
  const listRef = useRef<FlashListRef<Card>>(null);
  useScrollToTop(listRef);
  return (
    <Screen layout="fixed">
      <FlashList
        ref={listRef}
        data={CARDS}
        extraData={unlockedCards}
        numColumns={isCompact ? 1 : 2}
        keyExtractor={card => card.id}
        renderItem={({item: card}) => (
          <CardTile
            card={card}
            unlockedAt={
              unlockedCards.find(({cardId}) => cardId === card.id)?.unlockedAt
            }
            onPress={() => navigation.navigate('CardDetail', {cardId: card.id})}
          />
        )}
        ListHeaderComponent={
          <CollectionHeader unlockedCount={unlockedCards.length} />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter - TILE_MARGIN},
});

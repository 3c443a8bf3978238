import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {findCard} from '../../models/catalog';
import type {Card} from '../../models/catalog';
import {useAppSelector, useServices} from '../../store/hooks';
import {
  selectPendingRevealCardIds,
  selectUnlockedCards,
} from '../../store/logbook-selectors';

export interface CardRevealState {
  card: Card;
  /** Excludes the cards that are still waiting for their reveal. */
  unlockedCount: number;
  hasNextCard: boolean;
  /** Shows the next pending card, or ends the reveal after the last. */
  dismissCard: () => void;
}

/**
 * Takes pending cards in turn while the calling screen is focused. A card is
 * marked as revealed when it appears, so the next screen cannot repeat it.
 */
export function useCardReveal(): CardRevealState | null {
  const {cards} = useServices();
  const isFocused = useIsFocused();
  const pendingIds = useAppSelector(selectPendingRevealCardIds);
  const unlockedCards = useAppSelector(selectUnlockedCards);
  const [card, setCard] = useState<Card>();
  const waitingCards = pendingIds
    .filter(id => id !== card?.id)
    .flatMap(id => findCard(id) ?? []);
  const [nextCard] = waitingCards;

  if (isFocused && !card && nextCard) {
    setCard(nextCard);
  }

  useEffect(() => {
    if (card) {
      void cards.markRevealed(card.id);
    }
  }, [card, cards]);

  if (!card) {
    return null;
  }
  return {
    card,
    unlockedCount: unlockedCards.length - waitingCards.length,
    hasNextCard: nextCard !== undefined,
    dismissCard: () => setCard(nextCard),
  };
}

import {z} from 'zod';

import type {CardCollection, UserCard} from '../../models/api-types';
import {INITIAL_ACCOUNT_STATE} from '../account-state';
import type {CardState, PublishState} from '../account-state';
import type {StorageAdapter} from '../adapters';
import {createKeyedMutex} from '../async-tasks';
import {decodeDocument, defineFormat, encodeDocument} from './stored-document';

export const CARDS_KEY = 'cards';

interface StoredCards extends CardState {
  /** A replayed response repeats its cards, which must not be revealed again. */
  revealedCardIds: string[];
}

const NO_CARDS: StoredCards = {
  ...INITIAL_ACCOUNT_STATE.cards,
  revealedCardIds: [],
};

const CARDS_FORMAT = defineFormat<StoredCards>(
  z.object({
    unlockedCards: z.array(z.object({})),
    progress: z.array(z.object({})),
    pendingRevealCardIds: z.array(z.string()),
    revealedCardIds: z.array(z.string()),
  }),
);

export interface CardRepository {
  loadCards(): Promise<void>;
  applyCollection(collection: CardCollection): Promise<void>;
  /** Adds the cards of a record's response, and queues their reveal. */
  addEarnedCards(earnedCards: UserCard[]): Promise<void>;
  markRevealed(cardId: string): Promise<void>;
}

// Cards never lock again, so a union is right whichever response arrives last.
function mergeCards(
  knownCards: UserCard[],
  reportedCards: UserCard[],
): UserCard[] {
  const cardsById = new Map(
    [...knownCards, ...reportedCards].map(card => [card.cardId, card]),
  );
  return [...cardsById.values()];
}

export function createCardRepository(
  storage: StorageAdapter,
  publishState: PublishState,
): CardRepository {
  const runExclusively = createKeyedMutex();
  let cachedCards: StoredCards | null = null;

  async function readCards(): Promise<StoredCards> {
    const text = await storage.getItem(CARDS_KEY);
    return (
      (text === null ? null : decodeDocument(CARDS_FORMAT, text)) ?? NO_CARDS
    );
  }

  // Publishes before it writes, so that a full disk cannot keep a reveal on screen.
  function updateCards(
    getChanges: (cards: StoredCards) => Partial<StoredCards> | null,
  ): Promise<void> {
    return runExclusively([CARDS_KEY], async () => {
      const cards = cachedCards ?? (await readCards());
      const changes = getChanges(cards);
      cachedCards = {...cards, ...changes};
      publishState({cards: cachedCards});
      if (changes !== null) {
        await storage.setItem(
          CARDS_KEY,
          encodeDocument(CARDS_FORMAT, cachedCards),
        );
      }
    });
  }

  return {
    loadCards: () => updateCards(() => null),
    applyCollection: ({unlockedCards, progress}) =>
      updateCards(cards => ({
        unlockedCards: mergeCards(cards.unlockedCards, unlockedCards),
        progress,
      })),
    addEarnedCards: earnedCards =>
      updateCards(({unlockedCards, pendingRevealCardIds, revealedCardIds}) => {
        const unseenIds = earnedCards
          .map(card => card.cardId)
          .filter(id => !revealedCardIds.includes(id));
        return {
          unlockedCards: mergeCards(unlockedCards, earnedCards),
          pendingRevealCardIds: [
            ...new Set([...pendingRevealCardIds, ...unseenIds]),
          ],
        };
      }),
    markRevealed: cardId =>
      updateCards(({pendingRevealCardIds, revealedCardIds}) => ({
        pendingRevealCardIds: pendingRevealCardIds.filter(id => id !== cardId),
        revealedCardIds: [...revealedCardIds, cardId],
      })),
  };
}

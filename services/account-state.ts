import type {CardCollection} from '../models/api-types';
import type {ProjectId} from '../models/catalog';

export interface CardState extends CardCollection {
  pendingRevealCardIds: string[];
}

/** A form that has a recovery copy: it is open now, or was open when the app last ended. */
export type UnfinishedForm =
  | {kind: 'record'; id: string; projectId: ProjectId}
  | {kind: 'survey'; id: string};

/** Everything that screens read about the current account, apart from its logbook items. */
export interface AccountState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  unreadableCount: number;
  unfinishedForms: UnfinishedForm[];
  sendingIds: string[];
  feedStatus: 'idle' | 'refreshing' | 'failed';
  cards: CardState;
}

export type PublishState = (changes: Partial<AccountState>) => void;

export const INITIAL_ACCOUNT_STATE: AccountState = {
  loadStatus: 'loading',
  unreadableCount: 0,
  unfinishedForms: [],
  sendingIds: [],
  feedStatus: 'idle',
  cards: {unlockedCards: [], progress: [], pendingRevealCardIds: []},
};

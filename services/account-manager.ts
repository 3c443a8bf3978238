import {createLogbookItem} from '../models/logbook-item';
import type {LogbookItem} from '../models/logbook-item';
import {openAccount} from './account';
import type {Account, AccountDependencies} from './account';
import {INITIAL_ACCOUNT_STATE} from './account-state';
import type {AccountState} from './account-state';
import type {SessionClient} from './api/session-client';
import {createEmitter, createObservable} from './observable';
import type {Emitter, Observable} from './observable';

export interface LogbookChange {
  id: string;
  /** Null if the item was removed. */
  item: LogbookItem | null;
}

export type LogbookEvent =
  {type: 'cleared'} | {type: 'changed'; changes: LogbookChange[]};

/** Keeps one account open, and publishes that account's data and no other's. */
export interface AccountManager {
  state: Observable<AccountState>;
  subscribeToLogbook: Emitter<LogbookEvent>['subscribe'];
  /** Throws if the services are not running. */
  getAccount(): Account;
  /** Does nothing if the account of `api` is already open. Null opens the Browser's. */
  switchAccount(api: SessionClient | null): void;
  closeAccount(): void;
  /** Resolves when every account closed so far has finished writing. */
  waitUntilClosed(): Promise<unknown>;
  /** Overrides the backoff and fetches changes. Never rejects. */
  synchronize(): Promise<void>;
}

export function createAccountManager(
  dependencies: AccountDependencies,
): AccountManager {
  const state = createObservable(INITIAL_ACCOUNT_STATE);
  const logbook = createEmitter<LogbookEvent>();
  let current: {account: Account; api: SessionClient | null} | null = null;
  let closing: Promise<unknown> = Promise.resolve();

  function closeAccount(): void {
    if (current !== null) {
      closing = Promise.all([closing, current.account.close()]);
      current = null;
    }
  }

  async function synchronize(): Promise<void> {
    await closing;
    const account = current?.account;
    account?.sync?.retryNow();
    await Promise.all([account?.loadData(), account?.sync?.refreshLogbook()]);
  }

  function switchAccount(api: SessionClient | null): void {
    if (current?.api === api) {
      return;
    }
    closeAccount();
    const account = openAccount(dependencies, api, changes => {
      if (current?.account === account) {
        state.setValue({...state.getValue(), ...changes});
      }
    });
    account.entries.subscribe(ids => {
      if (current?.account === account && ids.length > 0) {
        logbook.emit({
          type: 'changed',
          changes: ids.map(id => describeChange(account, id)),
        });
      }
    });
    current = {account, api};
    logbook.emit({type: 'cleared'});
    state.setValue(INITIAL_ACCOUNT_STATE);
    void synchronize();
  }

  return {
    state,
    closeAccount,
    switchAccount,
    synchronize,
    subscribeToLogbook: logbook.subscribe,
    waitUntilClosed: () => closing,
    getAccount() {
      if (current === null) {
        throw new Error('No account is open; call start() first');
      }
      return current.account;
    },
  };
}

function describeChange({entries}: Account, id: string): LogbookChange {
  const entry = entries.getEntry(id);
  return {id, item: entry && createLogbookItem(entry)};
}

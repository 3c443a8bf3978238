import type {ApiSchemas} from '../models/api-types';
import type {AppConfig, NetworkAdapter, Unsubscribe} from './adapters';
import type {ConnectivityService} from './connectivity-service';
import {openEventSocket} from './events/event-socket';
import {createThrottle} from './events/throttle';
import type {Throttle} from './events/throttle';
import {createEmitter, subscribeToSelection} from './observable';
import type {SessionManager} from './session-manager';

export type EventTopic = ApiSchemas['EventTopic'];

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const THROTTLE_INTERVALS_MS: [EventTopic, number][] = [
  ['community', 5000],
  ['profile', 2000],
  ['records', 2000],
  ['verification', 5000],
];

/**
 * Says which server data to fetch again. The server opens every connection with all topics, so a
 * message that was missed in between loses nothing.
 */
export interface EventService {
  subscribeToTopic(topic: EventTopic, listener: () => void): Unsubscribe;
  /** Keeps a socket open for the current user whenever the app is in the foreground. */
  startListening(): Unsubscribe[];
}

/** The jitter spreads out the reconnections that follow a server restart. */
function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

export function createEventService(
  network: NetworkAdapter,
  config: AppConfig,
  {isConnected, isForeground}: ConnectivityService,
  sessions: SessionManager,
): EventService {
  const topics = createEmitter<EventTopic>();
  const throttlesByTopic = new Map<string, Throttle>(
    THROTTLE_INTERVALS_MS.map(([topic, intervalMs]) => [
      topic,
      createThrottle(() => topics.emit(topic), intervalMs),
    ]),
  );
  let attemptNumber = 0;
  let failureCount = 0;
  let closeSocket: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleMessage(topicNames: string[]): void {
    // Only a heartbeat shows that the connection lasts; a refused one also sends topics.
    if (topicNames.length === 0) {
      failureCount = 0;
    }
    topicNames.forEach(name => throttlesByTopic.get(name)?.requestCall());
  }

  function scheduleRetry(): void {
    closeSocket = undefined;
    retryTimer = setTimeout(openConnection, computeRetryDelayMs(failureCount));
    failureCount += 1;
  }

  async function openConnection(): Promise<void> {
    const currentAttempt = ++attemptNumber;
    const [token] = await Promise.allSettled([
      sessions.getClient()?.getAccessToken() ?? null,
    ]);
    if (currentAttempt !== attemptNumber) {
      return;
    }
    if (token.status === 'rejected') {
      scheduleRetry();
      return;
    }
    closeSocket = openEventSocket(network, config, {
      accessToken: token.value,
      onMessage: handleMessage,
      onFailure: scheduleRetry,
    });
  }

  function closeConnection(): void {
    attemptNumber += 1;
    failureCount = 0;
    clearTimeout(retryTimer);
    closeSocket?.();
    closeSocket = undefined;
    throttlesByTopic.forEach(throttle => throttle.cancelPendingCall());
  }

  function restartConnection(): void {
    closeConnection();
    if (
      isForeground.getValue() &&
      isConnected.getValue() &&
      sessions.state.getValue().status !== 'restoring'
    ) {
      void openConnection();
    }
  }

  return {
    subscribeToTopic: (topic, listener) =>
      topics.subscribe(emittedTopic => emittedTopic === topic && listener()),
    startListening() {
      restartConnection();
      return [
        isConnected.subscribe(restartConnection),
        isForeground.subscribe(restartConnection),
        subscribeToSelection(
          sessions.state,
          ({status, user}) => user?.id ?? status,
          restartConnection,
        ),
        closeConnection,
      ];
    },
  };
}

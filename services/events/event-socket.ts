import {z} from 'zod';

import type {AppConfig, NetworkAdapter, Unsubscribe} from '../adapters';

// The server sends a heartbeat every 25 s. A mobile link can fail without closing the socket.
const INACTIVITY_TIMEOUT_MS = 60_000;

const messageSchema = z.object({topics: z.array(z.string())});

interface EventSocketOptions {
  accessToken: string | null;
  /** `topics` is empty for a heartbeat, and can hold names that only a newer app knows. */
  onMessage(topics: string[]): void;
  onFailure(): void;
}

function parseTopics(text: string): string[] | null {
  try {
    return messageSchema.parse(JSON.parse(text)).topics;
  } catch {
    return null;
  }
}

/** Opens one connection. No callback runs after `onFailure` or after the returned function. */
export function openEventSocket(
  network: NetworkAdapter,
  {apiBaseUrl}: AppConfig,
  {accessToken, onMessage, onFailure}: EventSocketOptions,
): Unsubscribe {
  let isClosed = false;
  let inactivityTimer = setTimeout(reportFailure, INACTIVITY_TIMEOUT_MS);
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/events`;
  const socket = network.openSocket(url, {
    onOpen() {
      if (!isClosed) {
        socket.send(JSON.stringify({accessToken}));
      }
    },
    onMessage(text) {
      const topics = parseTopics(text);
      if (!isClosed && topics !== null) {
        clearTimeout(inactivityTimer);
        inactivityTimer = setTimeout(reportFailure, INACTIVITY_TIMEOUT_MS);
        onMessage(topics);
      }
    },
    onClose: reportFailure,
  });

  function closeSocket(): void {
    isClosed = true;
    clearTimeout(inactivityTimer);
    socket.close();
  }

  function reportFailure(): void {
    if (!isClosed) {
      closeSocket();
      onFailure();
    }
  }

  return closeSocket;
}

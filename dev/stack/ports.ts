import {once} from 'node:events';
import type {Server} from 'node:http';

import getPort from 'get-port';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export function findFreePort(): Promise<number> {
  return getPort({host: LOOPBACK_ADDRESS});
}

export async function isPortFree(port: number): Promise<boolean> {
  return (await getPort({port, host: LOOPBACK_ADDRESS})) === port;
}

/** Resolves to a function that stops `server`. */
export async function startListening(
  server: Server,
  port: number,
  address = LOOPBACK_ADDRESS,
): Promise<() => Promise<void>> {
  await once(server.listen(port, address), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}

/** Servers stay on loopback unless other devices must reach them at `publicHost`. */
export function getBindAddress(publicHost: string | undefined): string {
  return publicHost === undefined ? LOOPBACK_ADDRESS : '0.0.0.0';
}

import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import type {AddressInfo, Socket} from 'node:net';

import {LOOPBACK_ADDRESS} from '../../stack/ports';

/**
 * `reset` closes every connection, as a stopped service does. `packet_loss` discards their bytes
 * and closes none, as a network partition does.
 */
export type NetworkFault = 'reset' | 'packet_loss';

export interface TcpProxy {
  /** `targetUrl` with the proxy's host and port. */
  url: string;
  getConnectionCount(): number;
  startFault(fault: NetworkFault): void;
  /** Only new connections work again, as after a failover to another machine. */
  endFault(): void;
  stop(): Promise<void>;
}

const DEFAULT_POSTGRES_PORT = 5432;

function applyFault(socket: Socket, fault: NetworkFault): void {
  if (fault === 'reset') {
    socket.destroy();
  } else {
    socket.unpipe().resume();
  }
}

export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || DEFAULT_POSTGRES_PORT),
    noDelay: true,
  };
  const sockets: Socket[] = [];
  let faultySockets: Socket[] = [];
  let connectionCount = 0;
  let currentFault: NetworkFault | null = null;

  function trackSocket(socket: Socket): Socket {
    sockets.push(socket);
    return socket.on('error', () => undefined);
  }

  function startFault(fault: NetworkFault): void {
    currentFault = fault;
    faultySockets = [...sockets];
    faultySockets.forEach(socket => applyFault(socket, fault));
  }

  // `pipe` does not forward the connection reset of a killed process.
  function forwardTraffic(source: Socket, destination: Socket): void {
    source.pipe(destination);
    source.on('close', () => {
      if (!faultySockets.includes(source)) {
        destination.end();
      }
    });
  }

  const server = createServer({noDelay: true}, clientSocket => {
    connectionCount += 1;
    trackSocket(clientSocket);
    if (currentFault === null) {
      const targetSocket = trackSocket(connect(target));
      forwardTraffic(clientSocket, targetSocket);
      forwardTraffic(targetSocket, clientSocket);
    } else {
      applyFault(clientSocket, currentFault);
    }
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  url.host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    getConnectionCount: () => connectionCount,
    startFault,
    endFault() {
      currentFault = null;
    },
    async stop() {
      startFault('reset');
      await once(server.close(), 'close');
    },
  };
}

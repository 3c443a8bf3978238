import {readdir} from 'node:fs/promises';

import {createAccount} from '../../account';
import type {Account} from '../../account';
import {startConnectedApp} from '../../benchmarks/connected-app';
import type {ConnectedApp} from '../../benchmarks/connected-app';
import {generatePhoto} from '../../sample-data/photos';
import {startStack} from '../../stack';
import type {Stack} from '../../stack';
import {startWithCleanup} from '../../stack/cleanup';
import type {Stoppable} from '../../stack/cleanup';
import {startTcpProxy} from './tcp-proxy';
import type {TcpProxy} from './tcp-proxy';

/** The server behind proxies to PostgreSQL and SMTP, and the app signed in as `recorder`. */
export interface TestSystem extends Stoppable {
  stack: Stack;
  databaseProxy: TcpProxy;
  smtpProxy: TcpProxy;
  recorder: Account;
  verifier: Account;
  app: ConnectedApp;
  photo: Buffer;
  restartServer(): Promise<void>;
}

/** Small enough for all tests together to fit PostgreSQL's default `max_connections`. */
export const DATABASE_POOL_SIZE = 5;

export function startTestSystem(): Promise<TestSystem> {
  return startWithCleanup(async addCleanup => {
    const stack = await startStack();
    addCleanup(stack.stop);
    const databaseProxy = await startTcpProxy(stack.databaseUrl);
    addCleanup(databaseProxy.stop);
    const smtpProxy = await startTcpProxy(stack.environment.SMTP_URL!);
    addCleanup(smtpProxy.stop);
    const restartServer = (): Promise<void> =>
      stack.server.restart({
        DATABASE_URL: databaseProxy.url,
        DATABASE_POOL_SIZE: String(DATABASE_POOL_SIZE),
        SMTP_URL: smtpProxy.url,
        SHUTDOWN_TIMEOUT_SECONDS: '0',
      });
    await restartServer();

    const recorder = await createAccount(stack);
    const verifier = await createAccount(stack, {role: 'verifier'});
    const photo = await generatePhoto();
    const app = await startConnectedApp(stack.apiUrl, recorder.login, photo);
    addCleanup(async () => app.services.stop());
    return {
      stack,
      databaseProxy,
      smtpProxy,
      recorder,
      verifier,
      app,
      photo,
      restartServer,
    };
  });
}

/** A photo has two files: the full image and the thumbnail. */
export async function countStoredFiles({stack}: TestSystem): Promise<number> {
  const paths = await readdir(stack.storageDirectory, {recursive: true});
  return paths.filter(path => path.endsWith('.jpg')).length;
}

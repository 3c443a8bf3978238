/** `npm run dev`: starts the server, its dependencies and both bundlers until Ctrl-C. */
import path from 'node:path';

import {TEST_LOGINS} from './oidc/login-page';
import {OUTPUT_DIRECTORY} from './paths';
import {requireFreePort} from './port-settings';
import {runScript, SetupError} from './run-script';
import {seedSampleData} from './sample-data';
import {runWithStack} from './stack';
import type {Stack} from './stack';
import {startMetro, startPreview} from './stack/bundlers';
import type {RunningProcess} from './stack/child-process';
import {createDatabaseIfMissing, readDatabaseUrl} from './stack/database';
import {getBindAddress} from './stack/ports';

const METRO_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'metro.log');
/** Long enough to undo a decision, and short enough to wait for its mail. */
const DECISION_MAIL_DELAY_SECONDS = '10';

const publicHost = process.env.DEV_HOST || undefined;

function printAddresses(
  stack: Stack,
  ports: Record<'api' | 'metro' | 'preview', number>,
): void {
  const host = publicHost ?? 'localhost';
  console.log(`
Strandline is running. Press Ctrl-C to stop.

  App preview   http://localhost:${ports.preview}
  API           http://${host}:${ports.api}
  Metro         http://${host}:${ports.metro} (log: ${path.relative('.', METRO_LOG_PATH)})
  OIDC issuer   ${stack.issuerUrl}
  Mail inbox    ${stack.inboxUrl}

  Test logins   ${Object.keys(TEST_LOGINS).join(', ')}; any other name is a new user
`);
}

/** Resolves on a termination signal. Rejects if one of `processes` exits before that. */
function waitForShutdown(
  processes: Record<string, RunningProcess>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
    for (const [name, {exited}] of Object.entries(processes)) {
      void exited.then(exitStatus =>
        reject(new SetupError(`${name} exited with ${exitStatus}.`)),
      );
    }
  });
}

runScript(async () => {
  if (publicHost !== undefined && !/^[\w.-]+$/.test(publicHost)) {
    throw new SetupError(
      `DEV_HOST is "${publicHost}". Set it to this computer's IPv4 address or host name, without a scheme or port.`,
    );
  }
  const ports = {
    api: await requireFreePort('api'),
    metro: await requireFreePort('metro'),
    preview: await requireFreePort('preview'),
    oidc: await requireFreePort('oidc'),
    inbox: await requireFreePort('inbox'),
  };
  const databaseUrl = readDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const stackOptions = {
    ports,
    publicHost,
    persistentData: {databaseUrl, dataDirectory: OUTPUT_DIRECTORY},
    environment: {DECISION_MAIL_DELAY_SECONDS},
    shouldLogToConsole: true,
  };
  await runWithStack(stackOptions, async stack => {
    const [preview, metro] = await Promise.all([
      startPreview({port: ports.preview, apiUrl: stack.apiUrl}),
      startMetro(ports.metro, getBindAddress(publicHost), METRO_LOG_PATH),
      seedSampleData(stack),
    ]);
    printAddresses(stack, ports);
    await waitForShutdown({
      'The server': stack.server.process,
      Vite: preview,
      Metro: metro,
    });
    await Promise.all([preview.stop(), metro.stop()]);
  });
});

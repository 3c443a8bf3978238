import {copyFile, mkdir} from 'node:fs/promises';
import path from 'node:path';

import {OUTPUT_DIRECTORY} from '../../dev/paths';
import {startStack} from '../../dev/stack';
import {buildPreview, startPreview} from '../../dev/stack/bundlers';
import {startWithCleanup} from '../../dev/stack/cleanup';
import {findFreePort} from '../../dev/stack/ports';

/** Starts one stack and one preview for the run. Workers find both in the environment. */
export default async function startTestEnvironment() {
  const environment = await startWithCleanup(async addCleanup => {
    const port = await findFreePort();
    const stack = await startStack({ports: {preview: port}});
    addCleanup(stack.stop);
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    addCleanup(() =>
      copyFile(
        path.join(stack.dataDirectory, 'server.log'),
        path.join(OUTPUT_DIRECTORY, 'e2e-server.log'),
      ),
    );

    const buildDirectory = path.join(stack.dataDirectory, 'preview');
    await buildPreview(buildDirectory);
    const preview = await startPreview({
      port,
      apiUrl: stack.apiUrl,
      buildDirectory,
      logPath: path.join(stack.dataDirectory, 'preview.log'),
    });
    addCleanup(preview.stop);

    process.env.E2E_STACK = JSON.stringify(stack);
    process.env.E2E_PREVIEW_URL = `http://localhost:${port}`;
    return {};
  });
  return environment.stop;
}

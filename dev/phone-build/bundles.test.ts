import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {before, describe, test} from 'node:test';

import {
  PLATFORMS,
  PROJECT_ROOT,
  createTemporaryDirectory,
  runTool,
} from './project-files';

const HERMES_COMPILER = `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// Reanimated imports its own .web files on every platform, so only ours count.
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|__tests__)\/|node_modules\/(react-native-web|react-dom|leaflet)\/|^(?!node_modules).*\.web\./;

function readModulePaths(sourceMapPath: string) {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    source.replace(PROJECT_ROOT, '').replace(/^\//, ''),
  );
}

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const outputDirectory = createTemporaryDirectory();
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    let modulePaths: string[];

    before(() => {
      runTool('.bin/react-native', [
        'bundle',
        '--entry-file=index.js',
        `--platform=${platform}`,
        '--dev=false',
        // As in the native builds, which leave optimisation to Hermes.
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`,
      ]);
      modulePaths = readModulePaths(`${bundlePath}.map`);
    });

    test('compiles to Hermes bytecode', context => {
      runTool(HERMES_COMPILER, [
        '-O',
        '-w',
        '-emit-binary',
        `-out=${bundlePath}.hbc`,
        bundlePath,
      ]);
      const bytecode = readFileSync(`${bundlePath}.hbc`);
      assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
      context.diagnostic(
        `${modulePaths.length} modules, ${bytecode.length} bytes of bytecode`,
      );
    });

    test('contains the app and its device implementations', () => {
      for (const modulePath of [
        'App.tsx',
        'services/device/index.ts',
        'components/device/index.ts',
      ]) {
        assert.ok(modulePaths.includes(modulePath), modulePath);
      }
    });

    test("contains the streams polyfill that Expo's fetch needs", () => {
      assert.ok(modulePaths.includes('node_modules/expo/virtual/streams.js'));
    });

    test('contains no development or web module', () => {
      assert.deepEqual(
        modulePaths.filter(modulePath =>
          FORBIDDEN_MODULE_PATTERN.test(modulePath),
        ),
        [],
      );
    });
  });
}

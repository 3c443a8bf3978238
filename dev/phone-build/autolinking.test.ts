import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {test} from 'node:test';

import {dependencies} from '../../package.json';
import {
  PLATFORMS,
  createTemporaryDirectory,
  readProjectFile,
  resolveProjectPath,
  runTool,
} from './project-files';

const codegenDirectory = createTemporaryDirectory();
const nativePackageNames = Object.keys(dependencies).filter(name =>
  existsSync(resolveProjectPath(`node_modules/${name}/android`)),
);

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runTool('.bin/expo-modules-autolinking', [
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );
}

for (const platform of PLATFORMS) {
  test(`autolinking finds every native dependency on ${platform}`, () => {
    const expoModules: {packageName: string}[] = runAutolinking(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ).modules;
    const linkedNames = [
      ...Object.keys(
        runAutolinking('react-native-config', platform).dependencies,
      ),
      ...expoModules.map(({packageName}) => packageName),
    ];
    assert.ok(nativePackageNames.includes('react-native-maps'));
    assert.deepEqual(
      nativePackageNames.filter(name => !linkedNames.includes(name)),
      [],
    );
  });
}

test('codegen generates the bindings of every library that declares some', () => {
  runTool('.bin/react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${codegenDirectory}`,
  ]);
  const generatedPaths = readdirSync(codegenDirectory, {recursive: true}).join(
    '\n',
  );
  const specNames: string[] = nativePackageNames.flatMap(name => {
    const {codegenConfig} = JSON.parse(
      readProjectFile(`node_modules/${name}/package.json`),
    );
    return codegenConfig && !codegenConfig.includesGeneratedCode
      ? [codegenConfig.name]
      : [];
  });
  assert.notEqual(specNames.length, 0);
  assert.deepEqual(
    specNames.filter(name => !generatedPaths.includes(name)),
    [],
  );
});

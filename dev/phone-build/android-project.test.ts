import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';

import {XMLParser} from 'fast-xml-parser';

import {name as appName} from '../../app.json';
import {
  APP_ID,
  LANGUAGES,
  readProjectFile,
  resolveProjectPath,
} from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';

interface NamedElement {
  name: string;
  node?: string;
}

function parseXmlFile(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(
    readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`),
    true,
  );
}

function readKotlinFile(className: string) {
  return readProjectFile(
    `${MAIN_DIRECTORY}/java/org/strandline/app/${className}.kt`,
  );
}

const {manifest} = parseXmlFile('AndroidManifest.xml');
const {application} = manifest;
const appBuildScript = readProjectFile('android/app/build.gradle');

test('the manifest requests only network and foreground location access', () => {
  const permissions: NamedElement[] = manifest['uses-permission'];
  assert.deepEqual(
    permissions.filter(({node}) => node !== 'remove').map(({name}) => name),
    [
      'android.permission.INTERNET',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
  );
});

test('the build type decides whether cleartext traffic is allowed', () => {
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
});

test('backups and device transfers exclude databases and files', () => {
  const rules = parseXmlFile('res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];
  assert.equal(application.allowBackup, 'false');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules[section].exclude.map(
      ({domain}: {domain: string}) => domain,
    );
    assert.ok(
      domains.includes('database') && domains.includes('file'),
      section,
    );
  }
});

test('Android lists all six languages in the per-app setting', () => {
  const locales: NamedElement[] = parseXmlFile('res/xml/locales_config.xml')[
    'locale-config'
  ].locale;
  assert.deepEqual(
    locales.map(({name}) => name),
    LANGUAGES,
  );
});

test('every referenced Android resource is defined', () => {
  const resourcePaths = readdirSync(
    resolveProjectPath(`${MAIN_DIRECTORY}/res`),
    {recursive: true, encoding: 'utf8'},
  ).filter(resourcePath => resourcePath.endsWith('.xml'));
  const documentsJson = JSON.stringify([
    manifest,
    ...resourcePaths.map(resourcePath => parseXmlFile(`res/${resourcePath}`)),
  ]);
  // AppCompat defines the resources with the prefix abc_.
  const references = [...documentsJson.matchAll(/"@(\w+)\/(?!abc_)(\w+)"/g)];
  assert.notEqual(references.length, 0);
  for (const [reference, type, name] of references) {
    const filePattern = new RegExp(`^${type}[^/]*/${name}\\.xml$`);
    assert.ok(
      resourcePaths.some(resourcePath => filePattern.test(resourcePath)) ||
        documentsJson.includes(`"name":"${name}"`),
      reference,
    );
  }
});

test('Gradle supplies the redirect scheme', () => {
  assert.ok(appBuildScript.includes(`appAuthRedirectScheme: "${APP_ID}"`));
});

test('Gradle supplies the Maps key to the manifest', () => {
  assert.deepEqual(application['meta-data'], {
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsApiKey}',
  });
  assert.match(
    appBuildScript,
    /googleMapsApiKey: .*GOOGLE_MAPS_ANDROID_API_KEY/,
  );
});

test('geolocation and maps compile against the same Play services version', () => {
  const version = readProjectFile('android/build.gradle').match(
    /playServicesLocationVersion = "(.+)"/,
  )?.[1];
  assert.ok(
    readProjectFile(
      'node_modules/react-native-maps/android/build.gradle',
    ).includes(`'googlePlayServicesLocationVersion', '${version}'`),
  );
});

test('Android starts the component that index.js registers', () => {
  assert.ok(
    readKotlinFile('MainActivity').includes(
      `getMainComponentName(): String = "${appName}"`,
    ),
  );
  assert.match(readKotlinFile('MainApplication'), /jsMainModulePath = "index"/);
});

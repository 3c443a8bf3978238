import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {test} from 'node:test';

import {parse} from 'plist';
import type {PlistObject} from 'plist';
import sharp from 'sharp';

import {name as appName} from '../../app.json';
import {
  APP_ID,
  LANGUAGES,
  readProjectFile,
  resolveProjectPath,
} from './project-files';
import {getObject, listObjects, listResourcePaths} from './xcode-project';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  // Never requested, but the App Store finds the API in the geolocation library.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function parsePlistFile(fileName: string) {
  return parse(readProjectFile(`ios/Strandline/${fileName}`)) as PlistObject;
}

const infoPlist = parsePlistFile('Info.plist');
const appDelegate = readProjectFile('ios/Strandline/AppDelegate.swift');
const resourcePaths = listResourcePaths();

test('every resource of the Xcode target exists', () => {
  assert.deepEqual(
    resourcePaths.filter(
      resourcePath => !existsSync(resolveProjectPath(`ios/${resourcePath}`)),
    ),
    [],
  );
});

test("both configurations have the app id, Expo's minimum iOS version and the bridging header", () => {
  const targetSettings = listObjects('XCBuildConfiguration').flatMap(
    ({buildSettings}) => (buildSettings?.INFOPLIST_FILE ? [buildSettings] : []),
  );
  assert.equal(targetSettings.length, 2);
  for (const settings of targetSettings) {
    assert.equal(
      String(settings.PRODUCT_BUNDLE_IDENTIFIER).replaceAll('"', ''),
      APP_ID,
    );
    assert.equal(String(settings.IPHONEOS_DEPLOYMENT_TARGET), '16.4');
    assert.equal(
      settings.SWIFT_OBJC_BRIDGING_HEADER,
      '"Strandline/Strandline-Bridging-Header.h"',
    );
  }
});

test('the Xcode target runs the release script', () => {
  const phases = listObjects('PBXNativeTarget').flatMap(
    ({buildPhases = []}) => buildPhases,
  );
  assert.ok(
    phases.some(({value}) =>
      getObject(value).shellScript?.includes('prepare-release.sh'),
    ),
  );
});

test('every font is bundled and registered on iOS', () => {
  const fontNames = readdirSync(resolveProjectPath('assets/fonts')).filter(
    name => name.endsWith('.ttf'),
  );
  assert.deepEqual(infoPlist.UIAppFonts, fontNames);
  assert.deepEqual(
    fontNames.filter(
      name => !resourcePaths.includes(`../assets/fonts/${name}`),
    ),
    [],
  );
});

test('iOS declares all six languages', () => {
  assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
});

for (const language of LANGUAGES) {
  test(`every iOS permission has a text in ${language}`, () => {
    const stringsPath = `Strandline/${language}.lproj/InfoPlist.strings`;
    assert.ok(resourcePaths.includes(stringsPath));
    for (const key of USAGE_DESCRIPTION_KEYS) {
      assert.ok(infoPlist[key], key);
      assert.match(
        readProjectFile(`ios/${stringsPath}`),
        new RegExp(`^"${key}" = "[^"]+";$`, 'm'),
      );
    }
  });
}

test('the scene manifest names a delegate that Expo provides', () => {
  const className = JSON.stringify(infoPlist.UIApplicationSceneManifest).match(
    /"UISceneDelegateClassName":"(\w+)"/,
  )?.[1];
  assert.ok(
    readProjectFile(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    ).includes(`@objc(${className})`),
  );
});

test('iOS starts the component that index.js registers', () => {
  assert.match(
    appDelegate,
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  );
  assert.ok(
    appDelegate.includes(`reactNativeFactoryModuleName = "${appName}"`),
  );
});

test('iOS receives the sign-in redirect', () => {
  assert.deepEqual(infoPlist.CFBundleURLTypes, [
    {CFBundleURLName: APP_ID, CFBundleURLSchemes: [APP_ID]},
  ]);
  assert.match(
    appDelegate,
    /class AppDelegate:.*RNAppAuthAuthorizationFlowManager/,
  );
});

test('App Transport Security allows no arbitrary loads', () => {
  assert.equal(
    (infoPlist.NSAppTransportSecurity as PlistObject).NSAllowsArbitraryLoads,
    false,
  );
});

test('the bundled privacy manifest declares precise location and no tracking', () => {
  const privacyManifest = parsePlistFile('PrivacyInfo.xcprivacy');
  assert.ok(resourcePaths.includes('Strandline/PrivacyInfo.xcprivacy'));
  assert.match(
    JSON.stringify(privacyManifest.NSPrivacyCollectedDataTypes),
    /PreciseLocation/,
  );
  assert.equal(privacyManifest.NSPrivacyTracking, false);
});

test('the iOS icon is 1024 px and opaque, as the App Store requires', async () => {
  const {width, height, hasAlpha} = await sharp(
    resolveProjectPath(
      'ios/Strandline/Images.xcassets/AppIcon.appiconset/app-icon.png',
    ),
  ).metadata();
  assert.deepEqual(
    {width, height, hasAlpha},
    {width: 1024, height: 1024, hasAlpha: false},
  );
});

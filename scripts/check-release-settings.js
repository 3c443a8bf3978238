// Gradle and Xcode run this from the project root before a release build.
const {existsSync, readFileSync} = require('node:fs');

// The syntax of react-native-config, in which a trailing comment is part of the value.
const SETTING_PATTERN =
  /^[ \t]*(?:export\s+)?API_BASE_URL[ \t]*=[ \t]*(['"]?)(.*?)\1[ \t]*$/gm;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

const settingsPath = process.env.ENVFILE || '.env';
const settingsText = existsSync(settingsPath)
  ? readFileSync(settingsPath, 'utf8')
  : '';
const apiBaseUrl =
  [...settingsText.matchAll(SETTING_PATTERN)].at(-1)?.[2] ?? '';

if (!HTTPS_URL_PATTERN.test(apiBaseUrl)) {
  console.error(
    `error: a release build requires an https URL as API_BASE_URL in ${settingsPath}, but the value is "${apiBaseUrl}"`,
  );
  process.exitCode = 1;
}

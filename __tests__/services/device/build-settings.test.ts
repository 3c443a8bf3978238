import {Platform} from 'react-native';
import {Config} from 'react-native-config';

import {readBuildSettings} from '../../../services/device/build-settings';

jest.mock('react-native-config', () => ({
  Config: {GOOGLE_MAPS_ANDROID_API_KEY: 'key', GOOGLE_MAPS_IOS_API_KEY: ''},
}));

beforeEach(() => {
  Config.API_BASE_URL = 'https://example.org/api/ ';
});

test('removes trailing slashes and spaces from the API URL', () => {
  expect(readBuildSettings().config.apiBaseUrl).toBe('https://example.org/api');
});

test('names the missing setting', () => {
  delete Config.API_BASE_URL;
  expect(readBuildSettings).toThrow('API_BASE_URL is not set');
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('considers only the Maps key for %s', (platform, hasMapsKey) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(readBuildSettings().hasMapsKey).toBe(hasMapsKey);
});

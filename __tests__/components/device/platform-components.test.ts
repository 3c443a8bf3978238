import {createPlatformComponents} from '../../../components/device';
import {DeviceMap} from '../../../components/device/DeviceMap';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-image', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-zoom-toolkit', () => ({}));

test('offers the map only in a build with a Maps key', () => {
  expect(createPlatformComponents({hasMapsKey: false}).Map).toBeNull();
  expect(createPlatformComponents({hasMapsKey: true}).Map).toBe(DeviceMap);
});

import {Platform} from 'react-native';

import type {PlatformComponents} from '../platform-components';
import {AndroidDatePicker} from './AndroidDatePicker';
import {DeviceGallery} from './DeviceGallery';
import {DeviceGradient} from './DeviceGradient';
import {DeviceImage} from './DeviceImage';
import {DeviceMap} from './DeviceMap';
import {IosDatePicker} from './IosDatePicker';

export function createPlatformComponents({
  hasMapsKey,
}: {
  hasMapsKey: boolean;
}): PlatformComponents {
  return {
    // Google's SDK terminates the app when a map is created without a key.
    Map: hasMapsKey ? DeviceMap : null,
    Image: DeviceImage,
    Gallery: DeviceGallery,
    Gradient: DeviceGradient,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}

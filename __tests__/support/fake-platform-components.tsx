import {View} from 'react-native';

import type {
  DatePickerProps,
  GalleryProps,
  GradientProps,
  ImageProps,
  MapProps,
  PlatformComponents,
} from '../../components/platform-components';
import {Touchable} from '../../components/generic/Touchable';

// `fireEvent` finds handlers on ancestors, so `fireEvent(map, 'press', position)` calls the map's prop.

function FakeMap({accessibilityLabel, markers}: MapProps) {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(marker => (
        <Touchable
          key={marker.id}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}>
          {marker.content}
        </Touchable>
      ))}
    </View>
  );
}

function FakeImage({accessibilityLabel}: ImageProps) {
  return <View testID="image" aria-label={accessibilityLabel} />;
}

function FakeGallery(_props: GalleryProps) {
  return <View testID="gallery" />;
}

function FakeGradient({children}: GradientProps) {
  return <View>{children}</View>;
}

function FakeDatePicker({labels}: DatePickerProps) {
  return <View testID="date-picker" aria-label={labels.title} />;
}

export const FAKE_PLATFORM_COMPONENTS: PlatformComponents = {
  Map: FakeMap,
  Image: FakeImage,
  Gallery: FakeGallery,
  Gradient: FakeGradient,
  DatePicker: FakeDatePicker,
};

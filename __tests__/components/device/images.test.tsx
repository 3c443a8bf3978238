import {fireEvent, render, screen} from '@testing-library/react-native';
import type {GalleryProps} from 'react-native-zoom-toolkit';

import {DeviceGallery} from '../../../components/device/DeviceGallery';
import {DeviceImage} from '../../../components/device/DeviceImage';

jest.mock('expo-image', () => {
  const {View} = require('react-native');
  return {Image: (props: object) => <View testID="image" {...props} />};
});
jest.mock('react-native-zoom-toolkit', () => ({
  Gallery: ({data, initialIndex = 0, renderItem}: GalleryProps) =>
    renderItem(data[initialIndex], initialIndex),
  fitContainer: (aspectRatio: number, {width}: {width: number}) => ({
    width,
    height: width / aspectRatio,
  }),
}));

const LOCAL_SOURCE = {uri: 'file:///A/Documents/photos/1.jpg'};
const REMOTE_SOURCE = {
  uri: 'https://api.example.org/photos/2',
  headers: {Authorization: 'Bearer token'},
};

function renderGallery() {
  render(
    <DeviceGallery
      sources={[LOCAL_SOURCE, REMOTE_SOURCE]}
      initialIndex={1}
      onIndexChange={jest.fn()}
    />,
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 400, height: 800}},
  });
}

test.each([
  [LOCAL_SOURCE, 'memory'],
  [12, 'memory'],
  [REMOTE_SOURCE, 'memory-disk'],
])('caches the source %j in %s', (source, cachePolicy) => {
  render(<DeviceImage source={source} contentFit="cover" />);
  expect(screen.getByTestId('image')).toHaveProp('cachePolicy', cachePolicy);
});

test('screen readers skip an image without a label', () => {
  render(<DeviceImage source={12} contentFit="cover" />);
  expect(screen.getByTestId('image')).toHaveProp('accessible', false);
});

test('the gallery opens on the chosen photo, with its headers', () => {
  renderGallery();
  expect(screen.getByTestId('image')).toHaveProp('source', REMOTE_SOURCE);
});

test('the gallery gives a loaded photo its own proportions', () => {
  renderGallery();
  fireEvent(screen.getByTestId('image'), 'load', {
    source: {width: 2048, height: 1024},
  });
  expect(screen.getByTestId('image')).toHaveStyle({width: 400, height: 200});
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {DeviceMap} from '../../../components/device/DeviceMap';
import type {
  MapMarker,
  MapProps,
} from '../../../components/platform-components';

const mockAnimateToRegion = jest.fn();
let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockIsFocused,
}));

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  function MapView({ref, ...props}: {ref: unknown}) {
    useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props: object) => <View testID="marker" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const VIEWPORT = {lat: 50, lng: -4, latSpan: 1, lngSpan: 2};
const coordinate = {latitude: 50.31, longitude: -4.08};

function createMap(props: Partial<MapProps> = {}) {
  return (
    <DeviceMap
      viewport={VIEWPORT}
      markers={[]}
      isInteractive
      isDark={false}
      accessibilityLabel="Map"
      {...props}
    />
  );
}

function createMarker(
  label: string,
  onDragEnd?: MapMarker['onDragEnd'],
): MapMarker {
  return {
    id: 'pin',
    position: VIEWPORT,
    content: <Text>{label}</Text>,
    width: 48,
    height: 48,
    appearanceKey: label,
    anchor: 'bottom',
    accessibilityLabel: label,
    onDragEnd,
  };
}

function emitMapEvent(eventName: string, ...eventArguments: unknown[]) {
  fireEvent(screen.getByTestId('map'), eventName, ...eventArguments);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockIsFocused = true;
});

test('applies a viewport that arrived before the map was ready', () => {
  render(createMap());
  screen.rerender(createMap({viewport: {...VIEWPORT, lat: 51}}));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  emitMapEvent('mapReady');
  expect(mockAnimateToRegion.mock.lastCall[0]).toEqual({
    latitude: 51,
    longitude: -4,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
});

test('moves only when it receives a new viewport object', () => {
  render(createMap());
  emitMapEvent('mapReady');
  screen.rerender(createMap({isDark: true}));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  screen.rerender(createMap({viewport: {...VIEWPORT}}));
  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test.each([
  ['iOS', 181, 4],
  ['Android', -179, -356],
])(
  'normalises the region that %s reports across the antimeridian',
  (_platform, longitude, longitudeDelta) => {
    const onViewportChange = jest.fn();
    render(createMap({onViewportChange}));
    emitMapEvent(
      'regionChangeComplete',
      {latitude: -17, latitudeDelta: 3, longitude, longitudeDelta},
      {isGesture: true},
    );
    expect(onViewportChange).toHaveBeenCalledWith(
      {lat: -17, lng: -179, latSpan: 3, lngSpan: 4},
      true,
    );
  },
);

test('reports a press on the map but not one on a marker', () => {
  const onPress = jest.fn();
  render(createMap({onPress}));
  emitMapEvent('press', {nativeEvent: {coordinate, action: 'marker-press'}});
  emitMapEvent('press', {nativeEvent: {coordinate, action: 'press'}});
  expect(onPress.mock.calls).toEqual([[{lat: 50.31, lng: -4.08}]]);
});

test('reports where a marker was dropped', () => {
  const onDragEnd = jest.fn();
  render(createMap({markers: [createMarker('1', onDragEnd)]}));
  expect(screen.getByTestId('marker')).toHaveProp('draggable', true);
  fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: {coordinate},
  });
  expect(onDragEnd).toHaveBeenCalledWith({lat: 50.31, lng: -4.08});
});

test.each([
  ['stops rasterising a marker whose appearance is unchanged', '1', false],
  ['rasterises a marker again when its appearance changes', '2', true],
])('%s', (_name, nextLabel, isTracking) => {
  render(createMap({markers: [createMarker('1')]}));
  act(() => jest.runAllTimers());
  screen.rerender(createMap({markers: [createMarker(nextLabel)]}));
  expect(screen.getByTestId('marker')).toHaveTextContent(nextLabel);
  expect(screen.getByTestId('marker')).toHaveProp(
    'tracksViewChanges',
    isTracking,
  );
});

test('discards a native map whose screen is hidden before it is ready', () => {
  render(createMap());
  mockIsFocused = false;
  screen.rerender(createMap());
  expect(screen.queryByTestId('map')).toBeNull();
});

test('keeps a ready map while its screen is hidden', () => {
  render(createMap());
  emitMapEvent('mapReady');
  mockIsFocused = false;
  screen.rerender(createMap());
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

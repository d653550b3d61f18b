import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

import { nativeMap } from '.';
import { convertCameraToRegion, convertRegionToCamera } from './regions';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const createComponent = () =>
    jest.fn(({ ref }) => {
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
        redraw: mockRedraw,
      }));
      return null;
    });
  return {
    __esModule: true,
    default: createComponent(),
    Marker: createComponent(),
    Polygon: createComponent(),
  };
});

const SIZE = { width: 390, height: 844 };
const CAMERA = { lat: 43.77, lng: 11.25, zoom: 15 };
const getLastProps = component => component.mock.lastCall[0];

function buildMarker(props) {
  return (
    <nativeMap.Marker
      position={CAMERA}
      size={SIZE}
      anchor={{ x: 0.5, y: 1 }}
      label="Bench"
      contentKey="a"
      {...props}
    >
      <View />
    </nativeMap.Marker>
  );
}

function renderMap(props) {
  const ref = createRef();
  render(
    <nativeMap.View
      ref={ref}
      size={SIZE}
      initialCamera={CAMERA}
      isDark={false}
      onCameraChange={() => {}}
      {...props}
    />,
  );
  return ref;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('a camera survives the round trip through a region', () => {
  expect(
    convertRegionToCamera(convertCameraToRegion(CAMERA, SIZE), SIZE),
  ).toEqual({ ...CAMERA, zoom: expect.closeTo(15) });
});

test('Android’s negative delta across the antimeridian gives the true zoom', () => {
  const region = {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 4,
    longitudeDelta: 2,
  };

  expect(
    convertRegionToCamera({ ...region, longitudeDelta: -358 }, SIZE),
  ).toEqual(convertRegionToCamera(region, SIZE));
});

test('a move before the map is ready is made once it is', () => {
  const ref = renderMap();

  ref.current.moveCamera({ ...CAMERA, lat: 40 }, 240);
  getLastProps(MapView).onMapReady();

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining({ latitude: 40 }), 0],
  ]);
});

test('a move is repeated when Android attaches a covered map again', () => {
  const ref = renderMap();
  getLastProps(MapView).onMapReady();
  ref.current.moveCamera({ ...CAMERA, lat: 40 }, 240);

  getLastProps(MapView).onMapReady();

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 40 }),
    0,
  );
});

test('a move is not repeated after the user has panned', () => {
  const ref = renderMap();
  const { onMapReady, onRegionChangeComplete } = getLastProps(MapView);
  onMapReady();
  ref.current.moveCamera({ ...CAMERA, lat: 40 }, 240);
  onRegionChangeComplete(convertCameraToRegion(CAMERA, SIZE), {
    isGesture: true,
  });

  onMapReady();

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getLastProps(MapView).onPress({
    nativeEvent: { action: 'marker-press', coordinate: {} },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a marker stops tracking view changes once its image has loaded', () => {
  const { rerender } = render(buildMarker({ isLoading: true }));

  rerender(buildMarker({ isLoading: false }));

  expect(getLastProps(Marker).tracksViewChanges).toBe(false);
});

test('changed content redraws the Android bitmap', () => {
  const { rerender } = render(buildMarker({ contentKey: 'flame' }));
  mockRedraw.mockClear();

  rerender(buildMarker({ contentKey: 'plain' }));

  expect(mockRedraw).toHaveBeenCalledTimes(1);
});

test('the label is on the marker’s content, the only view that iOS mounts', () => {
  render(buildMarker({ onPress: () => {} }));

  const content = render(getLastProps(Marker).children);

  expect(content.getByRole('button', { name: 'Bench' })).toBeOnTheScreen();
});

test('a pulsing marker steps its opacity on Android', () => {
  jest.useFakeTimers();
  render(buildMarker({ isPulsing: true }));

  act(() => jest.advanceTimersByTime(450));

  expect(getLastProps(Marker).opacity).toBeLessThan(1);
});

test('a polygon without holes still passes an array', () => {
  render(<nativeMap.Polygon outline={[CAMERA]} fillColor="#000000" />);

  expect(getLastProps(Polygon).holes).toEqual([]);
});

import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { getCameraBounds } from '../../../utils/mercator';
import { nativeMap } from '.';
import { convertCameraToRegion, convertRegionToCamera } from './regions';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

/** The mounted polygons and lines in the order of their mounts, each with its first props. */
let mockShapes = [];

jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle, useState } = require('react');
  function Shape(props) {
    const [firstProps] = useState(props);
    useEffect(() => {
      mockShapes.push(firstProps);
      return () => {
        mockShapes = mockShapes.filter(shape => shape !== firstProps);
      };
    }, [firstProps]);
    return null;
  }
  const createComponent = hasChildren =>
    jest.fn(({ ref, children }) => {
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
        redraw: mockRedraw,
      }));
      return hasChildren ? children : null;
    });
  return {
    __esModule: true,
    default: createComponent(true),
    Marker: createComponent(false),
    Polygon: Shape,
    Polyline: Shape,
  };
});

const SIZE = { width: 390, height: 844 };
const FRAME = { width: 390, bottomPadding: 0 };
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

function buildMap(props) {
  return (
    <nativeMap.View
      size={SIZE}
      initialCamera={CAMERA}
      isDark={false}
      isCovered={false}
      bottomInset={0}
      onCameraChange={() => {}}
      {...props}
    />
  );
}

function renderMap(props) {
  const ref = createRef();
  render(buildMap({ ref, ...props }));
  return ref;
}

function endPan(camera) {
  act(() =>
    getLastProps(MapView).onRegionChangeComplete(
      convertCameraToRegion(camera, FRAME),
      { isGesture: true },
    ),
  );
}

const matchCamera = ({ lat, lng, zoom }) => ({
  lat: expect.closeTo(lat, 5),
  lng: expect.closeTo(lng, 5),
  zoom: expect.closeTo(zoom, 5),
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([0, 300])(
  'a camera survives the round trip through a region with bottomPadding %d',
  bottomPadding => {
    const frame = { ...FRAME, bottomPadding };

    expect(
      convertRegionToCamera(convertCameraToRegion(CAMERA, frame), frame),
    ).toEqual(matchCamera(CAMERA));
  },
);

test('Android’s region of the area above the padding gives the camera of the whole map', () => {
  const camera = { lat: 50, lng: 10, zoom: 3 };
  const { north, west, east } = getCameraBounds(camera, SIZE);
  const south = camera.lat;

  expect(
    convertRegionToCamera(
      {
        latitude: (north + south) / 2,
        longitude: 10,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      },
      { ...FRAME, bottomPadding: SIZE.height / 2 },
    ),
  ).toEqual(matchCamera(camera));
});

test('Android’s negative delta across the antimeridian gives the true zoom', () => {
  const region = {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 4,
    longitudeDelta: 2,
  };

  expect(
    convertRegionToCamera({ ...region, longitudeDelta: -358 }, FRAME),
  ).toEqual(convertRegionToCamera(region, FRAME));
});

test('a move before the map is ready is made once it is', () => {
  const ref = renderMap();

  ref.current.moveCamera({ ...CAMERA, lat: 40 }, 240);
  getLastProps(MapView).onMapReady();

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining({ latitude: expect.closeTo(40) }), 0],
  ]);
});

test('a move reports its camera without an event from the library', () => {
  const onCameraChange = jest.fn();
  const ref = renderMap({ onCameraChange });

  ref.current.moveCamera({ ...CAMERA, lat: 40 }, 240);

  expect(onCameraChange).toHaveBeenCalledWith({ ...CAMERA, lat: 40 });
});

test.each([
  ['android', 0],
  ['ios', 1],
])('a covered map on %s leaves %d native maps', (platform, mapCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  renderMap();

  screen.rerender(buildMap({ isCovered: true }));
  act(() => jest.runOnlyPendingTimers());

  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(mapCount);
});

test('an uncovered map is a new one, at the camera of the last pan', () => {
  renderMap();
  endPan({ ...CAMERA, lat: 40 });

  screen.rerender(buildMap({ isCovered: true }));
  screen.rerender(buildMap({ isCovered: false }));

  expect(getLastProps(MapView).initialRegion.latitude).toBeCloseTo(40);
});

test('a move while the map is unmounted sets the camera of the next one', () => {
  const ref = renderMap({ isCovered: true });

  ref.current.moveCamera({ ...CAMERA, lat: 40 }, 240);
  screen.rerender(buildMap({ isCovered: false }));

  expect(getLastProps(MapView).initialRegion.latitude).toBeCloseTo(40);
});

test('Android pads the map by bottomInset, and sets the same camera again', () => {
  renderMap();
  getLastProps(MapView).onMapReady();

  screen.rerender(buildMap({ bottomInset: 200 }));
  act(() => jest.runOnlyPendingTimers());

  expect(getLastProps(MapView).mapPadding.bottom).toBe(200);
  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    convertCameraToRegion(CAMERA, { ...FRAME, bottomPadding: 200 }),
    0,
  );
});

test('Android keeps its padding while the camera moves', () => {
  renderMap();
  act(() => getLastProps(MapView).onRegionChangeStart());

  screen.rerender(buildMap({ bottomInset: 200 }));
  act(() => jest.runOnlyPendingTimers());

  expect(getLastProps(MapView).mapPadding.bottom).toBe(0);
});

test('iOS places the logo and the legal link above bottomInset', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderMap({ bottomInset: 200 });

  const { appleLogoInsets, legalLabelInsets } = getLastProps(MapView);
  expect(appleLogoInsets.bottom).toBeGreaterThan(200);
  expect(legalLabelInsets.bottom).toBeGreaterThan(200);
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
  render(buildMarker({ isPulsing: true }));

  act(() => jest.advanceTimersByTime(450));

  expect(getLastProps(Marker).opacity).toBeLessThan(1);
});

function buildOverlayMap(holes) {
  return buildMap({
    children: (
      <>
        <nativeMap.Polygon outline={[CAMERA]} fillColor="red" zIndex={1} />
        <nativeMap.Polygon outline={[CAMERA]} fillColor="black" holes={holes} />
      </>
    ),
  });
}

test('a polygon with new holes is a new native polygon', () => {
  render(buildOverlayMap([]));

  screen.rerender(buildOverlayMap([[CAMERA]]));

  expect(mockShapes[0].holes).toHaveLength(1);
});

test('polygons are added in the order of zIndex, also after the lowest has changed', () => {
  render(buildOverlayMap([]));

  screen.rerender(buildOverlayMap([[CAMERA]]));

  expect(mockShapes.map(shape => shape.fillColor)).toEqual(['black', 'red']);
});

test('a route with new positions is a new native line', () => {
  render(<nativeMap.Route positions={[CAMERA]} color="black" />);

  screen.rerender(
    <nativeMap.Route positions={[{ lat: 1, lng: 2 }]} color="black" />,
  );

  expect(mockShapes.map(shape => shape.coordinates)).toEqual([
    [{ latitude: 1, longitude: 2 }],
  ]);
});

import { Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import type {
  MapComponents,
  MapMarkerProps,
  MapPolygonProps,
  MapRouteProps,
  MapViewProps,
} from '../../src/native/map';
import type { Position } from '../../src/utils/geo';
import type { MapCamera } from '../../src/utils/mercator';
import { useDevice } from '../device';
import { FILL_STYLE } from './FakeImage';
import { createMapStyle } from './mapStyle';

setWorkerUrl(workerUrl);

const LONG_PRESS_DELAY_MS = 500;

const MapContext = createContext<MapLibre>(null!);

/** MapLibre's tiles are 512 points wide, so its zoom is one less than the app's. */
function convertCamera({ lat, lng, zoom }: MapCamera) {
  return { center: { lat, lng }, zoom: zoom - 1 };
}

function FakeMapView({
  ref,
  initialCamera,
  isDark,
  onCameraChange,
  onPress,
  onLongPress,
  children,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const mapRef = useRef<MapLibre>(null);
  const reportPress = useEffectEvent((position: Position) =>
    onPress?.(position),
  );
  const reportLongPress = useEffectEvent((position: Position) =>
    onLongPress?.(position),
  );
  const reportCamera = useEffectEvent((camera: MapCamera) => {
    useDevice.setState({ mapCamera: camera });
    onCameraChange(camera);
  });

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const newMap = new MapLibre({
      container,
      ...convertCamera(initialCamera),
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
    });
    newMap.on(
      'moveend',
      () =>
        container.clientHeight > 0 &&
        reportCamera({
          ...newMap.getCenter().wrap(),
          zoom: newMap.getZoom() + 1,
        }),
    );
    newMap.on('click', event => reportPress({ ...event.lngLat.wrap() }));
    let pressTimer: ReturnType<typeof setTimeout> | undefined;
    for (const type of ['mousedown', 'touchstart'] as const) {
      newMap.on(type, ({ lngLat }) => {
        clearTimeout(pressTimer);
        pressTimer = setTimeout(
          () => reportLongPress({ ...lngLat.wrap() }),
          LONG_PRESS_DELAY_MS,
        );
      });
    }
    for (const type of [
      'mouseup',
      'touchend',
      'movestart',
      'remove',
    ] as const) {
      newMap.on(type, () => clearTimeout(pressTimer));
    }
    newMap.on('render', () => (container.dataset.loading = 'true'));
    newMap.on('idle', () => (container.dataset.loading = 'false'));
    useDevice.setState({ mapCamera: initialCamera });
    mapRef.current = newMap;
    setMap(newMap);
    return () => newMap.remove();
  }, [initialCamera]);

  useEffect(() => {
    map?.setStyle(createMapStyle(isDark, useDevice.getState().hasBasemap));
  }, [map, isDark]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) =>
      mapRef.current?.easeTo({ ...convertCamera(camera), duration }),
  }));

  return (
    <div ref={containerRef} style={{ ...FILL_STYLE, zIndex: 0 }}>
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
}

function FakeMarker({
  position: { lat, lng },
  size,
  anchor,
  label,
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps) {
  const map = use(MapContext);
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        anchor: 'top-left',
      }),
  );
  const element = marker.getElement();
  const handleClick = useEffectEvent((event: Event) => {
    event.stopPropagation();
    onPress?.();
  });

  useLayoutEffect(() => {
    marker
      .setLngLat({ lat, lng })
      .setOffset([-anchor.x * size.width, -anchor.y * size.height]);
    Object.assign(element, {
      role: onPress ? 'button' : 'img',
      ariaLabel: label,
      ariaHidden: label === null ? 'true' : null,
    });
    Object.assign(element.style, {
      zIndex: zIndex + 10,
      pointerEvents: onPress ? 'auto' : 'none',
      display: 'flex',
      cursor: 'pointer',
    });
    element.onclick = event => handleClick(event);
  });

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(children, element);
}

/** Returns a function that turns positions into SVG path data, and re-renders as the map moves. */
function usePathBuilder(): (positions: Position[]) => string {
  const map = use(MapContext);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => map.on('move', rerender).unsubscribe, [map]);
  return positions =>
    `M${positions
      .map(position => map.project(position))
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;
}

function FakePolygon({
  outline,
  holes = [],
  fillColor,
  strokeColor,
  strokeWidth,
  zIndex = 0,
}: MapPolygonProps) {
  const buildPath = usePathBuilder();
  const path = [outline, ...holes].map(ring => `${buildPath(ring)}Z`).join('');
  return (
    <svg
      aria-hidden
      style={{ ...FILL_STYLE, zIndex: zIndex + 1, pointerEvents: 'none' }}
    >
      <path
        data-polygon
        d={path}
        fill={fillColor}
        fillRule="evenodd"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
      />
    </svg>
  );
}

function FakeRoute({ positions, color, strokeWidth = 4 }: MapRouteProps) {
  const buildPath = usePathBuilder();
  return (
    <svg
      aria-hidden
      style={{ ...FILL_STYLE, zIndex: 9, pointerEvents: 'none' }}
    >
      <path
        data-route
        d={buildPath(positions)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeDasharray={`0.1 ${2.25 * strokeWidth}`}
      />
    </svg>
  );
}

export const fakeMap: MapComponents = {
  View: FakeMapView,
  Marker: FakeMarker,
  Polygon: FakePolygon,
  Route: FakeRoute,
};

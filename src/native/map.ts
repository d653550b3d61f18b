import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { Position } from '../utils/geo';
import type { MapCamera, Point, Size } from '../utils/mercator';

export type MapViewHandle = {
  moveCamera(camera: MapCamera, durationMs: number): void;
};

/** The map fills its parent, and neither rotates nor tilts. */
export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  size: Size;
  initialCamera: MapCamera;
  isDark: boolean;
  /** True under an opaque screen. Android then unmounts the map and `children`, and keeps the camera. */
  isCovered: boolean;
  /** The height that cards or a panel cover. The provider's logo and legal link stay above it. */
  bottomInset: number;
  /** Called when a gesture ends and for each `moveCamera`, with the camera of the whole map. */
  onCameraChange(camera: MapCamera): void;
  /** Not called for a press on a marker. */
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
  children?: ReactNode;
};

export type MapMarkerProps = {
  position: Position;
  /** Android draws `children` into a bitmap of this size, so nothing may overflow it. */
  size: Size;
  /** The point of the marker that sits on `position`, as fractions of `size`. */
  anchor: Point;
  /** Null hides a marker that repeats another from screen readers. */
  label: string | null;
  /** Changes whenever `children` look different, which makes Android redraw its bitmap. */
  contentKey: string;
  /** True until an image in `children` has loaded. */
  isLoading?: boolean;
  /** On Android, where `children` cannot animate, steps the marker's opacity. */
  isPulsing?: boolean;
  zIndex?: number;
  onPress?(): void;
  children: ReactElement;
};

export type MapPolygonProps = {
  outline: Position[];
  /** Each lies fully inside `outline` and overlaps no other. */
  holes?: Position[][];
  fillColor: string;
  strokeColor?: string;
  strokeWidth?: number;
  zIndex?: number;
};

/** A dotted line. */
export type MapRouteProps = {
  positions: Position[];
  color: string;
  /** 4 by default. */ strokeWidth?: number;
};

export type MapComponents = {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polygon: ComponentType<MapPolygonProps>;
  Route: ComponentType<MapRouteProps>;
};

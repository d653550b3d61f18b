import type { Category, OwnerScope, PlaceSummary } from '../api/generated';
import type { Bounds, Position } from '../utils/geo';
import type { MapCamera } from '../utils/mercator';
import {
  createAccountStore,
  createPersistedAccountStore,
} from './accountStores';

export type MapMode = 'explore' | 'myMap' | 'meetups' | 'areas' | 'selection';

export type MapViewport = { camera: MapCamera; bounds: Bounds };

export type MapFocus = {
  positions: Position[];
  maxZoom?: number;
  /** The share of the map's height that a panel or sheet covers, from 0 to 1. */
  coveredFraction?: number;
};

type MapState = {
  mode: MapMode;
  categories: Category[];
  scope: OwnerScope;
  /** The places shown in `selection` mode. */
  selection: { title: string; places: PlaceSummary[] } | null;
  /** Null until the map has been laid out. */
  viewport: MapViewport | null;
  /** A camera move that the map has yet to perform. */
  pendingFocus: MapFocus | null;
};

export const useMapStore = createAccountStore<MapState>({
  mode: 'explore',
  categories: [],
  scope: 'all',
  selection: null,
  viewport: null,
  pendingFocus: null,
});

export const useLastCameraStore = createPersistedAccountStore<{
  camera: MapCamera | null;
}>('lastCamera', { camera: null });

export function setMapMode(mode: MapMode): void {
  useMapStore.setState({ mode });
}

export function focusMap(focus: MapFocus): void {
  useMapStore.setState({ pendingFocus: focus });
}

export function clearMapFilters(): void {
  useMapStore.setState({ categories: [], scope: 'all' });
}

export function setMapViewport(viewport: MapViewport): void {
  useMapStore.setState({ viewport });
  useLastCameraStore.setState({ camera: viewport.camera });
}

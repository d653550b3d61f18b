import type { Category, MyMapSection, OwnerScope } from '../api/generated';
import type { Bounds, Position } from '../utils/geo';
import type { MapCamera } from '../utils/mercator';
import {
  createAccountStore,
  createPersistedAccountStore,
} from './accountStores';

export type MyMapTab = MyMapSection | 'lists' | 'plans';

export type MapMode =
  | { type: 'explore' }
  | { type: 'meetups' }
  | { type: 'myMap'; tab: MyMapTab }
  /** With `ownerId`, only that user's areas. */
  | { type: 'areas'; ownerId?: string }
  | { type: 'list'; listId: string }
  | { type: 'userPlaces'; userId: string }
  | { type: 'places'; title: string; placeIds: string[] };

export type MapViewport = { camera: MapCamera; bounds: Bounds };

export type MapFocus = {
  positions: Position[];
  maxZoom?: number;
  /** The share of the map's height that a panel or sheet covers, from 0 to 1. */
  coveredFraction?: number;
  /** Replaces the default space above and below `positions`, and `coveredFraction`. */
  insets?: { top: number; bottom: number };
};

type MapState = {
  mode: MapMode;
  categories: Category[];
  scope: OwnerScope;
  /** Null until the map has been laid out. */
  viewport: MapViewport | null;
  /** A camera move that the map has yet to perform. */
  pendingFocus: MapFocus | null;
  /** The React key of the mode's panel. */
  panelKey: number;
};

export const useMapStore = createAccountStore<MapState>({
  mode: { type: 'explore' },
  categories: [],
  scope: 'all',
  viewport: null,
  pendingFocus: null,
  panelKey: 0,
});

export const useLastCameraStore = createPersistedAccountStore<{
  camera: MapCamera | null;
}>('lastCamera', { camera: null });

/** For the map's own controls. Other screens call `showMap`, which also returns to the map. */
export function setMapMode(mode: MapMode, focus?: MapFocus): void {
  useMapStore.setState({ mode, ...(focus && { pendingFocus: focus }) });
}

/** Returns the panel to its initial height and scroll position, which leave the map visible. */
export function resetMapPanel(): void {
  useMapStore.setState(({ panelKey }) => ({ panelKey: panelKey + 1 }));
}

export function useMyMapTab(): MyMapTab {
  return useMapStore(({ mode }) =>
    mode.type === 'myMap' ? mode.tab : 'saved',
  );
}

export function useAreaOwnerId(): string | undefined {
  return useMapStore(({ mode }) =>
    mode.type === 'areas' ? mode.ownerId : undefined,
  );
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

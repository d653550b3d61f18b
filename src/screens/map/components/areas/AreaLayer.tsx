import { memo, useMemo } from 'react';

import type {
  AreaSummary,
  Bounds,
  UserSummary,
} from '../../../../api/generated';
import { useMapAreas, useOwnedAreas } from '../../../../hooks/queries/areas';
import { useNative } from '../../../../native/NativeCapabilities';
import { useHighlightedOwnerStore } from '../../../../stores/highlightedOwner';
import { useMapStore } from '../../../../stores/map';
import { applyOpacity, useTheme } from '../../../../styles/theme';
import { fixedColors } from '../../../../styles/tokens';
import {
  buildOverlayPolygon,
  getCenter,
  getCorners,
  isAreaInView,
} from '../../../../utils/areaGeometry';
import { clusterMarkers } from '../../../../utils/clusterMarkers';
import { AreaMarker } from './AreaMarker';
import { useCurrentArea } from './useCurrentArea';

const MIN_MARKER_DISTANCE = 70;
/** On a dark map the hole in the overlay adds no light, so the current area's own fill must. */
const APPEARANCES = {
  tinted: { opacity: 0.45, darkOpacity: 0.2, strokeWidth: 0, zIndex: 1 },
  highlighted: { opacity: 0.6, darkOpacity: 0.5, strokeWidth: 2, zIndex: 1 },
  current: { opacity: 0.22, darkOpacity: 0.5, strokeWidth: 4, zIndex: 2 },
};

export function AreaLayer() {
  const owner = useHighlightedOwnerStore(state => state.owner);
  return owner ? <OwnerAreas owner={owner} /> : <ViewportAreas />;
}

function ViewportAreas() {
  const areas = useMapAreas().data?.areas ?? [];
  const currentArea = useCurrentArea().query.data;
  const otherAreas = areas.filter(area => area.id !== currentArea?.id);

  return (
    <>
      <AreaOverlay opening={currentArea?.bounds} />
      {otherAreas.map(area => (
        <AreaPolygon key={area.id} area={area} variant="tinted" />
      ))}
      {currentArea && <AreaPolygon area={currentArea} variant="current" />}
      <AreaMarkers
        areas={
          currentArea?.ownedSince ? [currentArea, ...otherAreas] : otherAreas
        }
      />
    </>
  );
}

function OwnerAreas({ owner }: { owner: UserSummary }) {
  const areas = useOwnedAreas(owner.id).data ?? [];
  return (
    <>
      <AreaOverlay />
      {areas.map(area => (
        <AreaPolygon key={area.id} area={area} variant="highlighted" />
      ))}
      <AreaMarkers areas={areas} />
    </>
  );
}

function AreaOverlay({ opening }: { opening?: Bounds }) {
  const { map } = useNative();
  const viewport = useMapStore(state => state.viewport?.bounds);
  const polygon = useMemo(
    () => viewport && buildOverlayPolygon(viewport, opening),
    [viewport, opening],
  );
  return (
    polygon && <map.Polygon {...polygon} fillColor={fixedColors.areaOverlay} />
  );
}

type AreaPolygonProps = {
  area: AreaSummary;
  variant: keyof typeof APPEARANCES;
};

const AreaPolygon = memo(function AreaPolygonView({
  area,
  variant,
}: AreaPolygonProps) {
  const { map } = useNative();
  const { opacity, darkOpacity, ...appearance } = APPEARANCES[variant];
  const { isDark } = useTheme();
  const color = area.owner?.color ?? fixedColors.white;
  return (
    <map.Polygon
      outline={getCorners(area.bounds)}
      fillColor={applyOpacity(color, isDark ? darkOpacity : opacity)}
      strokeColor={variant === 'highlighted' ? fixedColors.white : color}
      {...appearance}
    />
  );
});

/** Markers keep their size, so owners stay visible at zooms where an area is only a dot. */
function AreaMarkers({ areas }: { areas: AreaSummary[] }) {
  const viewport = useMapStore(state => state.viewport);
  if (!viewport) {
    return null;
  }
  const items = areas
    .filter(area => isAreaInView(area.bounds, viewport.bounds))
    .map(area => ({ ...getCenter(area.bounds), area }));

  return clusterMarkers(items, viewport.camera.zoom, MIN_MARKER_DISTANCE).map(
    cluster => (
      <AreaMarker
        key={cluster.representative.area.id}
        area={cluster.representative.area}
        isCluster={cluster.items.length > 1}
      />
    ),
  );
}

import { memo, useMemo } from 'react';

import type { AreaSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { useMapAreas, useOwnedAreas } from '../../../../hooks/queries/areas';
import { useNative } from '../../../../native/NativeCapabilities';
import { useAreaOwnerId, useMapStore } from '../../../../stores/map';
import { useTheme } from '../../../../styles/theme';
import { fixedColors } from '../../../../styles/tokens';
import {
  buildOverlayPolygons,
  getCorners,
} from '../../../../utils/areaGeometry';
import {
  buildRegions,
  roundRing,
  type Region,
} from '../../../../utils/areaRegions';
import { groupBy } from '../../../../utils/groupBy';
import { AreaMarkers } from './AreaMarkers';
import { getRegionStyle, listCurrentAreaStyles } from './areaStyles';
import { useCurrentArea } from './useCurrentArea';

/** Below this zoom a corner is a few points wide, and is drawn with one segment. */
const MIN_ROUNDED_ZOOM = 11.5;
const NO_AREAS: AreaSummary[] = [];

export function AreaLayer() {
  const ownerId = useAreaOwnerId();
  return ownerId ? <OwnerAreas ownerId={ownerId} /> : <ViewportAreas />;
}

function ViewportAreas() {
  const mapAreas = useMapAreas().data?.areas ?? NO_AREAS;
  const currentArea = useCurrentArea().query.data;
  const areas = useMemo(
    () =>
      currentArea
        ? [currentArea, ...mapAreas.filter(({ id }) => id !== currentArea.id)]
        : mapAreas,
    [mapAreas, currentArea],
  );
  return (
    <>
      <Regions areas={areas} emphasizedOwnerId={useAccount().id} />
      {currentArea && <CurrentArea area={currentArea} />}
    </>
  );
}

function OwnerAreas({ ownerId }: { ownerId: string }) {
  const areas = useOwnedAreas(ownerId).data ?? NO_AREAS;
  return <Regions areas={areas} emphasizedOwnerId={ownerId} />;
}

type RegionsProps = { areas: AreaSummary[]; emphasizedOwnerId: string };

/** An area without an owner only opens the overlay. */
function Regions({ areas, emphasizedOwnerId }: RegionsProps) {
  const isRounded = useMapStore(
    state => (state.viewport?.camera.zoom ?? 0) >= MIN_ROUNDED_ZOOM,
  );
  const regions = useMemo(() => {
    // Anonymous owners may be different users, so their areas are never merged.
    const groups = groupBy(areas, area => area.owner?.id ?? area.id);
    return [...groups.values()].flatMap(cells =>
      buildRegions(cells, isRounded ? {} : { cornerSegmentCount: 1 }),
    );
  }, [areas, isRounded]);
  const ownedRegions = regions.filter(({ cells }) => cells[0]!.ownedSince);

  return (
    <>
      <AreaOverlay regions={regions} />
      {ownedRegions.map(region => (
        <RegionPolygon
          key={region.cells[0]!.id}
          region={region}
          isEmphasized={region.cells[0]!.owner?.id === emphasizedOwnerId}
        />
      ))}
      <AreaMarkers
        regions={ownedRegions}
        emphasizedOwnerId={emphasizedOwnerId}
      />
    </>
  );
}

function AreaOverlay({ regions }: { regions: Region<AreaSummary>[] }) {
  const { map } = useNative();
  const { colors } = useTheme();
  const viewport = useMapStore(state => state.viewport?.bounds);
  const polygons = useMemo(
    () => (viewport ? buildOverlayPolygons(viewport, regions) : []),
    [viewport, regions],
  );
  return polygons.map((polygon, index) => (
    <map.Polygon key={index} {...polygon} fillColor={colors.areaOverlay} />
  ));
}

type RegionPolygonProps = {
  region: Region<AreaSummary>;
  isEmphasized: boolean;
};

const RegionPolygon = memo(function RegionPolygonView({
  region: { cells, outline, holes },
  isEmphasized,
}: RegionPolygonProps) {
  const { map } = useNative();
  const color = cells[0]!.owner?.color ?? fixedColors.neutralArea;
  return (
    <map.Polygon
      outline={outline}
      holes={holes}
      zIndex={1}
      {...getRegionStyle(useTheme(), color, isEmphasized)}
    />
  );
});

function CurrentArea({ area }: { area: AreaSummary }) {
  const { map } = useNative();
  const outline = roundRing(getCorners(area.bounds), area.bounds);
  const styles = listCurrentAreaStyles(useTheme(), area.owner?.color);
  return styles.map((style, index) => (
    <map.Polygon key={index} outline={outline} zIndex={2 + index} {...style} />
  ));
}

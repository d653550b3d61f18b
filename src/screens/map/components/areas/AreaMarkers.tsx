import type { AreaSummary } from '../../../../api/generated';
import { useRoundedPosition } from '../../../../hooks/useLocation';
import { useMapStore } from '../../../../stores/map';
import { isAreaInView } from '../../../../utils/areaGeometry';
import type { Region } from '../../../../utils/areaRegions';
import { clusterMarkers } from '../../../../utils/clusterMarkers';
import { isInBounds } from '../../../../utils/geo';
import { getWorldSize } from '../../../../utils/mercator';
import { ContestedArea } from './ContestedArea';
import { findLabelAnchor } from './regionLabels';
import { RegionMarker } from './RegionMarker';

/** Widths of a cell in points. A label is no wider than its cell, so labels cannot overlap. */
const MIN_LABELED_CELL_WIDTH = 88;
const MIN_CONTESTED_CELL_WIDTH = 44;
const MAX_LABEL_WIDTH = 170;
const MIN_AVATAR_DISTANCE = 44;

type Props = { regions: Region<AreaSummary>[]; emphasizedOwnerId: string };

/** Markers keep their size, so owners stay visible at zooms where an area is only a dot. */
export function AreaMarkers({ regions, emphasizedOwnerId }: Props) {
  const viewport = useMapStore(state => state.viewport);
  const userPosition = useRoundedPosition();
  if (!viewport) {
    return null;
  }
  const { bounds, camera } = viewport;
  const getCellWidth = ({ bounds: { west, east } }: AreaSummary) =>
    Math.floor(((east - west) / 360) * getWorldSize(camera.zoom));
  const isEmphasized = ({ area }: { area: AreaSummary }) =>
    Number(area.owner?.id === emphasizedOwnerId);

  const labels = regions
    .flatMap(({ cells, outline }) => {
      const anchor = findLabelAnchor(cells, bounds, userPosition);
      // A region that leaves the viewport may have cells that were not loaded.
      const isWhole = outline.every(position => isInBounds(position, bounds));
      return anchor
        ? { ...anchor, cellCount: isWhole ? cells.length : null }
        : [];
    })
    .sort((first, second) => isEmphasized(second) - isEmphasized(first));
  const contestedAreas = regions
    .flatMap(region => region.cells)
    .filter(
      area =>
        isAreaInView(area.bounds, bounds) &&
        getCellWidth(area) >= MIN_CONTESTED_CELL_WIDTH,
    );

  return (
    <>
      {contestedAreas.map(
        area =>
          area.contest && (
            <ContestedArea
              key={area.id}
              area={area}
              contest={area.contest}
              variant={
                getCellWidth(area) >= MIN_LABELED_CELL_WIDTH
                  ? 'labeled'
                  : 'icon'
              }
            />
          ),
      )}
      {clusterMarkers(labels, camera.zoom, MIN_AVATAR_DISTANCE).map(
        ({ representative: label, items }) => (
          <RegionMarker
            key={label.area.id}
            {...label}
            labelWidth={
              getCellWidth(label.area) >= MIN_LABELED_CELL_WIDTH
                ? Math.min(MAX_LABEL_WIDTH, getCellWidth(label.area))
                : null
            }
            isCluster={items.length > 1}
          />
        ),
      )}
    </>
  );
}

import type { Position } from './geo';
import { projectPosition, type Point } from './mercator';

export type MarkerCluster<Item> = { representative: Item; items: Item[] };

/** Merges items that would overlap on screen. Earlier items become the representatives. */
export function clusterMarkers<Item extends Position>(
  items: readonly Item[],
  zoom: number,
  minDistance: number,
): MarkerCluster<Item>[] {
  const placed: { point: Point; cluster: MarkerCluster<Item> }[] = [];
  for (const item of items) {
    const point = projectPosition(item, zoom);
    const neighbor = placed.find(
      other =>
        (other.point.x - point.x) ** 2 + (other.point.y - point.y) ** 2 <
        minDistance ** 2,
    );
    if (neighbor) {
      neighbor.cluster.items.push(item);
    } else {
      placed.push({ point, cluster: { representative: item, items: [item] } });
    }
  }
  return placed.map(({ cluster }) => cluster);
}

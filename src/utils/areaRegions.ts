/** Merges grid cells into regions, and builds their inset, rounded outlines. */
import type { Bounds, Position } from './geo';
import { groupBy } from './groupBy';

/** Fractions of a cell. */
const REGION_INSET = 0.03;
const CORNER_RADIUS = 0.2;
/** Columns shift at each whole degree of latitude. A narrower contact would vanish in the inset. */
const MIN_CONTACT = 0.25;

type Cell = { bounds: Bounds };
type Span = Pick<Bounds, 'west' | 'east'>;
type Edge = { start: Position; end: Position };
type Contacts<Item> = Record<'north' | 'east' | 'south' | 'west', Item[]>;

export type Region<Item> = {
  cells: Item[];
  outline: Position[];
  holes: Position[][];
};

function getOverlap(first: Span, second: Span): number {
  return Math.min(first.east, second.east) - Math.max(first.west, second.west);
}

/** The server computes a shared edge with one formula, so its coordinates compare equal. */
function findContacts<Item extends Cell>(
  cells: readonly Item[],
): Map<Item, Contacts<Item>> {
  const bySouth = groupBy(cells, cell => cell.bounds.south);
  const byNorth = groupBy(cells, cell => cell.bounds.north);
  const listRow = (cell: Item) => bySouth.get(cell.bounds.south)!;
  const listEast = (cell: Item) =>
    listRow(cell).filter(({ bounds }) => bounds.west === cell.bounds.east);
  const listWest = (cell: Item) =>
    listRow(cell).filter(({ bounds }) => bounds.east === cell.bounds.west);
  const getWidenedSpan = (cell: Item) => ({
    west: (listWest(cell)[0] ?? cell).bounds.west,
    east: (listEast(cell)[0] ?? cell).bounds.east,
  });
  // A narrow contact still counts where a neighbor in either row continues it.
  const isTouching = (cell: Item, other: Item) =>
    getOverlap(cell.bounds, other.bounds) > 0 &&
    getOverlap(getWidenedSpan(cell), getWidenedSpan(other)) >
      MIN_CONTACT *
        Math.max(
          ...[cell, other].map(({ bounds }) => bounds.east - bounds.west),
        );

  return new Map(
    cells.map(cell => {
      const listTouching = (row: Item[] = []) =>
        row.filter(other => isTouching(cell, other));
      const contacts = {
        north: listTouching(bySouth.get(cell.bounds.north)),
        south: listTouching(byNorth.get(cell.bounds.south)),
        east: listEast(cell),
        west: listWest(cell),
      };
      return [cell, contacts];
    }),
  );
}

/** The parts of the cell's width that `neighbors` leave exposed, as west and east longitudes. */
function listExposedSpans({ west, east }: Bounds, neighbors: Cell[]) {
  const limits = neighbors
    .map(neighbor => neighbor.bounds)
    .sort((first, second) => first.west - second.west);
  const starts = [west, ...limits.map(bounds => bounds.east)];
  return starts
    .map((start, index) => [start, limits[index]?.west ?? east] as const)
    .filter(([start, end]) => start < end);
}

/** Counterclockwise, so that the region lies to the left of each edge. */
function listExposedEdges(bounds: Bounds, contacts: Contacts<Cell>): Edge[] {
  const { west, south, east, north } = bounds;
  const buildRow = (lat: number, startLng: number, endLng: number) => ({
    start: { lat, lng: startLng },
    end: { lat, lng: endLng },
  });
  const buildColumn = (lng: number, startLat: number, endLat: number) => ({
    start: { lat: startLat, lng },
    end: { lat: endLat, lng },
  });
  return [
    ...listExposedSpans(bounds, contacts.south).map(([start, end]) =>
      buildRow(south, start, end),
    ),
    ...(contacts.east.length ? [] : [buildColumn(east, south, north)]),
    ...listExposedSpans(bounds, contacts.north).map(([start, end]) =>
      buildRow(north, end, start),
    ),
    ...(contacts.west.length ? [] : [buildColumn(west, north, south)]),
  ];
}

function getDirection({ start, end }: Edge) {
  return {
    x: Math.sign(end.lng - start.lng),
    y: Math.sign(end.lat - start.lat),
  };
}

/** 1 for a left turn, 0 for none, -1 for a right turn. */
function getTurn(first: Edge, second: Edge): number {
  const [from, to] = [getDirection(first), getDirection(second)];
  return from.x * to.y - from.y * to.x;
}

/** Returns the corners of each ring. Turning left keeps cells apart that only share a corner. */
function traceRings(edges: Edge[]): Position[][] {
  const getKey = ({ lat, lng }: Position) => `${lat},${lng}`;
  const edgesByStart = groupBy(edges, edge => getKey(edge.start));
  const remainingEdges = new Set(edges);
  const rings = [];
  for (let edge of edges) {
    if (!remainingEdges.has(edge)) {
      continue;
    }
    const corners = [];
    while (remainingEdges.delete(edge)) {
      const current = edge;
      edge = edgesByStart
        .get(getKey(current.end))!
        .reduce((best, next) =>
          getTurn(current, next) > getTurn(current, best) ? next : best,
        );
      if (getTurn(current, edge) !== 0) {
        corners.push(current.end);
      }
    }
    rings.push(corners);
  }
  return rings;
}

function listRingEdges(ring: Position[]): Edge[] {
  return ring.map((start, index) => ({
    start,
    end: ring[(index + 1) % ring.length]!,
  }));
}

function isCounterclockwise(corners: Position[]): boolean {
  const turns = listRingEdges(corners).map((edge, index, edges) =>
    getTurn(edges.at(index - 1)!, edge),
  );
  return turns.reduce((total, turn) => total + turn) > 0;
}

type RingStyle = { inset?: number; cornerSegmentCount?: number };

/** Moves a ring of right angles to its left by `inset` of `cell`, and rounds its corners. */
export function roundRing(
  corners: Position[],
  cell: Bounds,
  { inset = REGION_INSET, cornerSegmentCount = 5 }: RingStyle = {},
): Position[] {
  const [width, height] = [cell.east - cell.west, cell.north - cell.south];
  const getLength = ({ start, end }: Edge) =>
    Math.abs(end.lng - start.lng) / width +
    Math.abs(end.lat - start.lat) / height;
  const listCorners = (ring: Position[]) =>
    listRingEdges(ring).map((edge, index, edges) => {
      const previous = edges.at(index - 1)!;
      return {
        ...edge.start,
        from: getDirection(previous),
        to: getDirection(edge),
        maxRadius: Math.min(getLength(previous), getLength(edge)) / 2,
      };
    });
  const insetRing = listCorners(corners).map(({ lat, lng, from, to }) => ({
    lat: lat + (from.x + to.x) * inset * height,
    lng: lng - (from.y + to.y) * inset * width,
  }));

  return listCorners(insetRing).flatMap(({ lat, lng, from, to, maxRadius }) => {
    const radius = Math.min(CORNER_RADIUS, maxRadius);
    return Array.from({ length: cornerSegmentCount + 1 }, (_, index) => {
      const angle = (index / cornerSegmentCount) * (Math.PI / 2);
      const before = radius * (Math.sin(angle) - 1);
      const after = radius * (1 - Math.cos(angle));
      return {
        lat: lat + (from.y * before + to.y * after) * height,
        lng: lng + (from.x * before + to.x * after) * width,
      };
    });
  });
}

/** One region per set of `cells` that share edges. */
export function buildRegions<Item extends Cell>(
  cells: readonly Item[],
  style?: RingStyle,
): Region<Item>[] {
  const contacts = findContacts(cells);
  const remainingCells = new Set(cells);
  const regions = [];
  for (const firstCell of cells) {
    if (!remainingCells.delete(firstCell)) {
      continue;
    }
    const members = [firstCell];
    for (let index = 0; index < members.length; index++) {
      const neighbors = Object.values(contacts.get(members[index]!)!).flat();
      members.push(...neighbors.filter(cell => remainingCells.delete(cell)));
    }
    const rings = traceRings(
      members.flatMap(cell =>
        listExposedEdges(cell.bounds, contacts.get(cell)!),
      ),
    );
    const round = (ring: Position[]) =>
      roundRing(ring, firstCell.bounds, style);
    regions.push({
      cells: members,
      outline: round(rings.find(isCounterclockwise)!),
      holes: rings.filter(ring => !isCounterclockwise(ring)).map(round),
    });
  }
  return regions;
}

export function isInRing({ lat, lng }: Position, ring: Position[]): boolean {
  const crossings = listRingEdges(ring).filter(
    ({ start, end }) =>
      start.lat > lat !== end.lat > lat &&
      lng <
        start.lng +
          ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng),
  );
  return crossings.length % 2 === 1;
}

import type { MapMarker, MeetupMarker } from '../../../../api/generated';
import { getMarkerLabelSize } from '../../../../components/map/MarkerLabel';
import type { MarkerCluster } from '../../../../utils/clusterMarkers';
import type { Position } from '../../../../utils/geo';
import { groupBy } from '../../../../utils/groupBy';
import { projectPosition } from '../../../../utils/mercator';
import { formatTagText, getTagSize } from '../meetups/MeetupTag';
import { layOutAnnotations, type Annotation } from './annotationLayout';

const MIN_TITLE_ZOOM = 15;
/** A cluster is positioned at the centroid of cells up to this many points wide. */
const MAX_CLUSTER_RADIUS = 128;

type Cluster = MarkerCluster<MapMarker>;

export function countPlaces(markers: MapMarker[]): number {
  return markers.reduce((total, marker) => total + marker.placeCount, 0);
}

/** The marker that contains the meetup's place, if the filters include it. */
function findPlaceCluster(
  meetup: MeetupMarker,
  clusters: Cluster[],
  zoom: number,
): Cluster | undefined {
  const point = projectPosition(meetup, zoom);
  const getDistance = ({ representative }: Cluster) => {
    const { x, y } = projectPosition(representative, zoom);
    return Math.hypot(x - point.x, y - point.y);
  };
  return (
    clusters.find(({ items }) =>
      items.some(item => item.placeId === meetup.placeId),
    ) ??
    clusters
      .filter(
        cluster =>
          countPlaces(cluster.items) > 1 &&
          getDistance(cluster) < MAX_CLUSTER_RADIUS,
      )
      .sort((first, second) => getDistance(first) - getDistance(second))[0]
  );
}

/** Layout priority: meetup tags, then the titles of the viewer's saves, then other titles. */
export function buildExploreAnnotations(
  clusters: Cluster[],
  meetups: MeetupMarker[],
  zoom: number,
  nowMs: number,
) {
  const project = (position: Position) => projectPosition(position, zoom);
  const earliestFirst = [...meetups].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  const groups = groupBy(
    earliestFirst,
    (meetup): MapMarker | MeetupMarker =>
      findPlaceCluster(meetup, clusters, zoom)?.representative ?? meetup,
  );
  const tags = [...groups].map(([host, items]) => ({
    host,
    items,
    text: formatTagText(items, nowMs),
  }));
  const labeledMarkers = clusters
    .filter(({ items }) => zoom >= MIN_TITLE_ZOOM && countPlaces(items) === 1)
    .map(cluster => cluster.representative)
    .sort(
      (first, second) => Number(!first.saveKind) - Number(!second.saveKind),
    );

  const sides = layOutAnnotations(
    clusters.map(cluster => project(cluster.representative)),
    [
      ...tags.map(({ host, text }): Annotation => ({
        point: project(host),
        size: getTagSize(text),
        sides: 'meetupId' in host ? ['below'] : ['right', 'left', 'below'],
      })),
      ...labeledMarkers.map((marker): Annotation => ({
        point: project(marker),
        size: getMarkerLabelSize(marker.title),
        sides: ['below', 'right', 'left', 'above'],
      })),
    ],
  );
  return {
    tags: tags.map((tag, index) => ({ ...tag, side: sides[index] })),
    labels: labeledMarkers.map((marker, index) => ({
      marker,
      side: sides[tags.length + index],
    })),
  };
}

import type { StyleSpecification } from 'maplibre-gl';

import { darkColors, lightColors } from '../../src/styles/tokens';

const LAYER_NAMES = ['parks', 'buildings', 'water', 'squares', 'roads'];

/** Draws the GeoJSON layers under the demo directory's `basemap/`. */
export function createMapStyle(
  isDark: boolean,
  hasBasemap: boolean,
): StyleSpecification {
  const colors = isDark ? darkColors : lightColors;
  const background = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': colors.mapLand },
  } as const;
  if (!hasBasemap) {
    return { version: 8, sources: {}, layers: [background] };
  }
  const fillColors = {
    parks: colors.mapPark,
    buildings: isDark ? '#1D2026' : '#E7DFD3',
    water: colors.mapWater,
    squares: colors.mapRoad,
  };
  const roadWeight = ['match', ['get', 'class'], 'major', 2, 'medium', 1.5, 1];

  return {
    version: 8,
    sources: Object.fromEntries(
      LAYER_NAMES.map(name => [
        name,
        { type: 'geojson', data: `${location.origin}/basemap/${name}.geojson` },
      ]),
    ),
    layers: [
      background,
      ...Object.entries(fillColors).map(
        ([name, color]) =>
          ({
            id: name,
            source: name,
            type: 'fill',
            paint: { 'fill-color': color },
          }) as const,
      ),
      {
        id: 'roads',
        source: 'roads',
        type: 'line',
        filter: [
          'in',
          ['get', 'class'],
          ['literal', ['major', 'medium', 'minor', 'pedestrian']],
        ],
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.mapRoad,
          'line-width': [
            'interpolate',
            ['exponential', 1.7],
            ['zoom'],
            11,
            ['*', 0.5, roadWeight],
            18,
            ['*', 16, roadWeight],
          ] as never,
        },
      },
    ],
  };
}

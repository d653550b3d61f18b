import type { MapStyleElement } from 'react-native-maps';

import { darkColors, lightColors } from '../../../styles/tokens';

function createStyle(colors: typeof lightColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.textTertiary }],
    },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    // Hides the provider's points of interest, so that only users' places are shown.
    {
      featureType: 'poi',
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: colors.mapPark }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: colors.mapRoad }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: colors.mapWater }],
    },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createStyle(lightColors),
  dark: createStyle(darkColors),
};

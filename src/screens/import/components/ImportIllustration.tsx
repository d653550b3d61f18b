import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MarkerFrame } from '../../../components/map/MarkerFrame';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { useTheme } from '../../../styles/theme';
import { radii } from '../../../styles/tokens';
import { IMPORT_MAP_HEIGHT } from './ImportMap';

const MARKERS = [
  { category: 'cafe', left: '3%', top: 18 },
  { category: 'food', left: '26%', top: 62 },
  { category: 'viewpoint', left: '49%', top: 8 },
  { category: 'nature', left: '72%', top: 48 },
] as const;
const STREETS =
  'M-10 34 370 62M-10 96 370 118M48 -10 30 160M128 -10 140 160M206 -10 190 160M292 -10 310 160M140 72 300 -10';

export function ImportIllustration() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 150"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={360} height={150} fill={colors.mapLand} />
        <Path d="M204 56 300 63 305 110 197 104Z" fill={colors.mapPark} />
        <Path d={STREETS} stroke={colors.mapRoad} strokeWidth={5} />
        <Path
          d="M-10 122C50 112 90 150 170 165"
          stroke={colors.mapWater}
          strokeWidth={30}
          fill="none"
        />
      </Svg>
      {MARKERS.map(({ category, ...offsets }) => (
        <View key={category} style={[styles.marker, offsets]}>
          <MarkerFrame badgeIcon="lock-closed">
            <PlaceImage
              place={{ photoKey: null, category }}
              size="small"
              style={styles.picture}
            />
          </MarkerFrame>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: IMPORT_MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
  },
  marker: { position: 'absolute' },
  picture: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PhotoShade } from '../../../components/common/PhotoShade';
import { SceneIllustration } from '../../../components/illustrations/SceneIllustration';
import { MarkerFrame } from '../../../components/map/MarkerFrame';
import { useTheme } from '../../../styles/theme';

const MINOR_STREETS = [
  ...Array.from(
    { length: 13 },
    (_, index) =>
      `M-20 ${index * 44 - 90}q200 ${20 + (index % 3) * 14} 440 110`,
  ),
  ...Array.from(
    { length: 12 },
    (_, index) =>
      `M${index * 47 + 10} -20q-${30 + (index % 4) * 12} 240 -130 500`,
  ),
].join('');

const MARKERS = [
  { scene: 'cafe', left: '10%', top: '22%' },
  { scene: 'sunset', left: '64%', top: '15%', badgeIcon: 'flame' },
  { scene: 'street', left: '38%', top: '40%' },
  { scene: 'mountains', left: '72%', top: '54%' },
  { scene: 'park', left: '8%', top: '60%' },
] as const;

/** An invented city with photo markers. It fills the space that the form leaves. */
export function SignInIllustration() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 440"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={390} height={440} fill={colors.mapLand} />
        <Path
          d="M236 40l92 24-20 84-92-26zM20 232l84 18-16 72-88-20zM300 200l90 26v60l-104-28z"
          fill={colors.mapPark}
        />
        <Path
          d={MINOR_STREETS}
          stroke={colors.mapRoad}
          strokeWidth={3.5}
          fill="none"
        />
        <Path
          d="M-20 330c90-20 130 40 220 30s130-70 220-40"
          stroke={colors.mapWater}
          strokeWidth={38}
          fill="none"
        />
        <Path
          d="M-20 130q200 30 440 120M250-20q-40 240-130 500"
          stroke={colors.mapRoad}
          strokeWidth={9}
          fill="none"
        />
      </Svg>
      <PhotoShade color={colors.surface} maxOpacity={1} />
      {MARKERS.map(({ scene, left, top, ...badge }) => (
        <View key={scene} style={[styles.marker, { left, top }]}>
          <MarkerFrame {...badge}>
            <SceneIllustration scene={scene} />
          </MarkerFrame>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute' },
});

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { fixedColors } from '../../styles/tokens';

type Props = { color?: string; maxOpacity?: number };

/** Fills its parent and fades its lower half to `color`, so that text stays readable there. */
export function PhotoShade({
  color = fixedColors.black,
  maxOpacity = 0.85,
}: Props) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.shade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={color} stopOpacity={0} />
            <Stop offset="1" stopColor={color} stopOpacity={maxOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

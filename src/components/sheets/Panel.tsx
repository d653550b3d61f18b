import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/tokens';
import { useSetMapBottomInset } from '../map/bottomInset';
import { SHEET_APPEARANCE } from './sheetAppearance';

/** The share of the map that a panel covers when it opens; pass it as `coveredFraction`. */
export const PANEL_FRACTION = 0.5;

const COLLAPSED_HEIGHT = 132;
const SNAP_POINTS = [COLLAPSED_HEIGHT, `${PANEL_FRACTION * 100}%`, '100%'];

type Props = { children: ReactNode };

/** A draggable panel over a map that stays movable. It stops below the map's top controls. */
export function Panel({ children }: Props) {
  const insets = useSafeAreaInsets();
  const topInset = insets.top + sizes.header + spacing.sm;
  const [mapHeight, setMapHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const setMapBottomInset = useSetMapBottomInset();
  // At full height the panel hides the map itself, so the inset stays that of the middle snap point.
  const bottomInset = isCollapsed
    ? COLLAPSED_HEIGHT
    : Math.max(0, mapHeight - topInset) * PANEL_FRACTION;
  useEffect(
    () => setMapBottomInset(bottomInset),
    [setMapBottomInset, bottomInset],
  );

  return (
    <View
      style={styles.container}
      onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        {...SHEET_APPEARANCE}
        index={1}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        topInset={topInset}
        onChange={index => setIsCollapsed(index === 0)}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

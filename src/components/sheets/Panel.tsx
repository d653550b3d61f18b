import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { useSetMapBottomInset } from '../map/bottomInset';
import { IsInPanelContext } from './panelContext';
import { SHEET_APPEARANCE } from './sheetAppearance';

/** The share of the map that a panel covers when it opens; pass it as `coveredFraction`. */
export const PANEL_FRACTION = 0.5;

const COLLAPSED_HEIGHT = 132;
const MIN_HEIGHT_ABOVE_FOOTER = 76;

/** Where a panel at full height ends, just below the map's top controls. */
export function usePanelTopInset(): number {
  return useSafeAreaInsets().top + sizes.header + spacing.sm;
}

type Props = {
  /** Replaces `PANEL_FRACTION`. */
  fraction?: number;
  /** Stays at the bottom of the screen at every height of the panel. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A draggable panel over a map that stays movable. It stops below the map's top controls. */
export function Panel({ fraction = PANEL_FRACTION, footer, children }: Props) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const collapsedHeight = Math.max(
    COLLAPSED_HEIGHT,
    footerHeight + MIN_HEIGHT_ABOVE_FOOTER,
  );
  const insets = useSafeAreaInsets();
  const topInset = usePanelTopInset();
  const [mapHeight, setMapHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const setMapBottomInset = useSetMapBottomInset();
  // At full height the panel hides the map itself, so the inset stays that of the middle snap point.
  const bottomInset = isCollapsed
    ? collapsedHeight
    : Math.max(0, mapHeight - topInset) * fraction;
  const snapPoints = useMemo(
    () => [collapsedHeight, `${Math.round(fraction * 100)}%`, '100%'],
    [collapsedHeight, fraction],
  );
  useEffect(
    () => setMapBottomInset(bottomInset),
    [setMapBottomInset, bottomInset],
  );

  return (
    <View
      testID="panel"
      style={styles.container}
      onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        {...SHEET_APPEARANCE}
        index={1}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        topInset={topInset}
        onChange={index => setIsCollapsed(index === 0)}
      >
        <IsInPanelContext value>{children}</IsInPanelContext>
        {footer && <View style={{ height: footerHeight }} />}
      </BottomSheet>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.thumbnail,
    borderTopRightRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
}));

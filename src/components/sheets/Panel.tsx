import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/tokens';
import { SHEET_APPEARANCE } from './sheetAppearance';

/** The share of the map that a panel covers when it opens; pass it as `coveredFraction`. */
export const PANEL_FRACTION = 0.5;

const SNAP_POINTS = [132, `${PANEL_FRACTION * 100}%`, '100%'];

type Props = { children: ReactNode };

/** A draggable panel over a map that stays movable. It stops below the map's top controls. */
export function Panel({ children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      {...SHEET_APPEARANCE}
      index={1}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      topInset={insets.top + sizes.header + spacing.sm}
    >
      {children}
    </BottomSheet>
  );
}

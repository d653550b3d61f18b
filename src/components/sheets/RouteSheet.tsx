import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../styles/tokens';
import { SHEET_APPEARANCE, SheetBackdrop } from './sheetAppearance';

type Props = {
  /** A constant array. The sheet opens at the first point. */
  snapPoints: string[];
  /** For content that starts with a photo at the sheet's top edge. */
  isFullBleed?: boolean;
  children: ReactNode;
};

/** The body of a screen registered with `SHEET_SCREEN_OPTIONS`. Closing the sheet leaves the screen. */
export function RouteSheet({ snapPoints, isFullBleed, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  // The screen below stays mounted, so its input would keep the keyboard open over the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet
      {...SHEET_APPEARANCE}
      {...(isFullBleed && { handleComponent: null })}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      backdropComponent={SheetBackdrop}
      topInset={insets.top + spacing.sm}
      style={styles.sheet}
      onClose={() => navigation.isFocused() && navigation.goBack()}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

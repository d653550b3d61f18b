import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lockTouches, useTouchLock } from '../../stores/touchLock';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';

const IsCoveredContext = createContext(false);

/** Whether an opaque screen is above the calling one. A screen under a sheet is not covered. */
export function useIsScreenCovered(): boolean {
  return use(IsCoveredContext);
}

type Props = { isCovered?: boolean; children: ReactNode };

/** Wraps each stack screen. Sheets and toasts at the app's root would sit behind an iOS modal. */
export function ScreenHost({ isCovered = false, children }: Props) {
  const isFocused = useIsFocused();
  const isTouchLocked = useTouchLock(state => state.isLocked);
  useLayoutEffect(lockTouches, [isFocused]);
  return (
    // `aria-hidden` ends view flattening, so toggling it on a collapsable view re-parents its children.
    <View collapsable={false} aria-hidden={!isFocused} style={styles.host}>
      <BottomSheetModalProvider>
        <IsCoveredContext value={isCovered}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </IsCoveredContext>
      </BottomSheetModalProvider>
      {isFocused && <ToastHost />}
      {isTouchLocked && (
        <View
          testID="touch-lock"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });

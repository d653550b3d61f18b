import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';

type Props = { children: ReactNode };

/** Wraps each stack screen. Sheets and toasts at the app's root would sit behind an iOS modal. */
export function ScreenHost({ children }: Props) {
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} style={styles.host}>
      <BottomSheetModalProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </BottomSheetModalProvider>
      {isFocused && <ToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });

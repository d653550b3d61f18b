import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { lockTouches } from '../../stores/touchLock';
import { dismissToast } from '../../stores/toasts';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SHEET_APPEARANCE, SheetBackdrop } from './sheetAppearance';
import { useSheetContainer } from './useSheetContainer';

type Props = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose(): void;
  title?: string;
  message?: string;
  children: ReactNode;
};

/** A modal sheet as tall as its content. */
export function Sheet({ isOpen, onClose, title, message, children }: Props) {
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const isPresentedRef = useRef(false);
  const SheetContainer = useSheetContainer(isOpen);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    lockTouches();
    Keyboard.dismiss();
    if (isOpen) {
      // A toast is drawn above sheets, where it would cover a control.
      dismissToast();
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    // If `isOpen` is already false, the parent closed the sheet and may have opened another.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...SHEET_APPEARANCE}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      topInset={insets.top + spacing.sm}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {title && (
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          )}
          {message && (
            <AppText tone="textSecondary" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  message: { marginBottom: spacing.sm },
});

import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../stores/toasts';
import { createThemedStyles } from '../../styles/theme';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';

/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 72;
const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, expiresAtMs } = useToastStore();

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(dismissToast, expiresAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [toast, expiresAtMs]);

  if (!toast) {
    return null;
  }
  const { message, kind = 'success', action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        key={message}
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
      >
        <View role="alert" style={[styles.toast, !action && styles.passive]}>
          <Icon name={ICONS[kind]} tone="accentInverse" />
          <AppText variant="bodyBold" tone="textInverse" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <TextButton
              label={action.label}
              tone="accentInverse"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));

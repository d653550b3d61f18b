import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { recordTap } from '../../stores/touchLock';
import { showToast } from '../../stores/toasts';

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> & {
  label: string;
  onPress(): void;
  /** While offline, a press shows a toast instead of calling `onPress`. */
  requiresNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({
  label,
  onPress,
  requiresNetwork,
  style,
  role = 'button',
  ...props
}: TouchableProps) {
  const { t } = useTranslation();
  const isUnavailable = !useIsOnline() && requiresNetwork;
  const explainOffline = () =>
    showToast({ kind: 'info', message: t('common.offlineAction') });

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={isUnavailable ? t('common.offlineAction') : undefined}
      onPress={isUnavailable ? explainOffline : () => onPress()}
      onPressOut={recordTap}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme, type Theme } from '../../styles/theme';
import { fixedColors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger' | 'onPhoto';

type Props = Omit<TouchableProps, 'children'> & {
  variant?: Variant;
  icon?: IconName;
  /** A second line under `label`, such as the reason that the button is disabled. */
  detail?: string;
  /** A pill for rows and cards. */
  isCompact?: boolean;
  isLoading?: boolean;
};

function getVariantColors({ colors }: Theme, variant: Variant | 'disabled') {
  return {
    primary: { fill: colors.text, content: colors.textInverse },
    secondary: { fill: colors.buttonFill, content: colors.text },
    plain: { fill: 'transparent', content: colors.textSecondary },
    danger: { fill: colors.danger, content: colors.textInverse },
    onPhoto: { fill: fixedColors.white, content: fixedColors.ink },
    disabled: { fill: colors.buttonFill, content: colors.textTertiary },
  }[variant];
}

export function Button({
  variant = 'primary',
  icon,
  detail,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: Props) {
  const theme = useTheme();
  const isOffline = !useIsOnline() && props.requiresNetwork;
  const { fill, content } = getVariantColors(
    theme,
    (disabled || isOffline) && variant !== 'plain' ? 'disabled' : variant,
  );

  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      hitSlop={isCompact ? (sizes.touchTarget - sizes.chip) / 2 : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
      label={detail ? `${props.label}, ${detail}` : props.label}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size="small" color={content} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 16 : 20} color={content} />
      )}
      <View style={styles.label}>
        <AppText
          variant={isCompact ? 'smallBold' : 'bodyBold'}
          color={content}
          isCentered={!detail}
        >
          {props.label}
        </AppText>
        {detail && (
          <AppText variant="captionBold" color={content}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.chip, gap: 6, borderRadius: radii.full },
  label: { flexShrink: 1 },
});

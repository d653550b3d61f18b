import type { ComponentProps } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export type StateViewProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** Without the icon, for a panel with little height. */
  isCompact?: boolean;
  action?: ComponentProps<typeof Button>;
  secondaryAction?: ComponentProps<typeof Button>;
  style?: StyleProp<ViewStyle>;
};

/** An empty, error, offline or permission state, with a message and an action. */
export function StateView({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
  style,
}: StateViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      {!isCompact && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={26} tone="accent" />
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'subhead' : 'heading'}
        isCentered
      >
        {title}
      </AppText>
      {message && (
        <AppText
          variant={isCompact ? 'small' : 'body'}
          tone="textSecondary"
          isCentered
        >
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button
          variant="secondary"
          {...secondaryAction}
          style={styles.secondaryAction}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { gap: spacing.xs, paddingVertical: spacing.xs },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  secondaryAction: { alignSelf: 'stretch' },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
}));

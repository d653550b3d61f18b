import { use, type ComponentProps } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsMapCompact } from '../../hooks/useIsMapCompact';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { IsInPanelContext } from '../sheets/panelContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export type StateViewProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** Without the icon, and with small buttons. The default in a `Panel` on a small phone. */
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
  style,
  ...props
}: StateViewProps) {
  const styles = useStyles();
  const isInPanel = use(IsInPanelContext);
  const isMapCompact = useIsMapCompact();
  const isCompact = props.isCompact ?? (isInPanel && isMapCompact);
  return (
    <View
      style={[
        styles.container,
        isInPanel && styles.inPanel,
        isCompact && styles.compact,
        style,
      ]}
    >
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
      {(action || secondaryAction) && (
        <View style={[styles.actions, isCompact && styles.compactActions]}>
          {action && <Button isCompact={isCompact} {...action} />}
          {secondaryAction && (
            <Button
              isCompact={isCompact}
              variant="secondary"
              {...secondaryAction}
            />
          )}
        </View>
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
  inPanel: { paddingHorizontal: 0, paddingVertical: spacing.lg },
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
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
  compactActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 0,
    // A button's `hitSlop` does not extend past its parent.
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
}));

import type { ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Below this width at the default text size, the buttons wrap to a row of their own. */
const MIN_CONTENT_WIDTH = 130;

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** For a banner over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  /** `TextButton`s. */
  children?: ReactNode;
};

export function Banner({
  icon,
  title,
  message,
  isFloating,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      role="status"
      style={[styles.banner, isFloating && styles.floating, style]}
    >
      <View style={[styles.content, { flexBasis }]}>
        <Icon name={icon} size={18} tone="accent" />
        <AppText variant="small" tone="textSecondary" style={styles.text}>
          <AppText variant="smallBold">{title}</AppText> {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSecondary,
  },
  floating: floatingSurface,
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));

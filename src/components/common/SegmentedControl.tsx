import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  label: string;
  options: readonly { value: NoInfer<Value>; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** For a control over the map. */
  isFloating?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFloating,
}: Props<Value>) {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isFloating && styles.floating]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'textInverse' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > 4 && styles.narrowSegment,
              isFloating && styles.floatingSegment,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={15} tone={tone} />}
            <AppText
              variant="smallBold"
              tone={tone}
              style={styles.label}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSecondary,
  },
  floating: { ...floatingSurface, padding: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    flexDirection: 'row',
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  narrowSegment: { paddingHorizontal: spacing.xs },
  floatingSegment: { paddingHorizontal: spacing.lg },
  selected: { backgroundColor: colors.text },
}));

import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  label: string;
  options: readonly { value: NoInfer<Value>; label: string }[];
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
              isFloating && styles.floatingSegment,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="smallBold"
              tone={isSelected ? 'textInverse' : 'textSecondary'}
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  floatingSegment: { paddingHorizontal: spacing.lg },
  selected: { backgroundColor: colors.text },
}));

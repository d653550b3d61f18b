import { createThemedStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon?: IconName;
  /** Leave undefined for a chip that is an action, not a choice. */
  isSelected?: boolean;
  /** For a chip over the map. */
  isFloating?: boolean;
};

export function Chip({ icon, isSelected, isFloating, style, ...props }: Props) {
  const styles = useStyles();
  const tone = isSelected ? 'textInverse' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      style={[
        styles.chip,
        isFloating && styles.floating,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="smallBold" tone={tone} numberOfLines={1}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  floating: floatingSurface,
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));

import { createThemedStyles } from '../../styles/theme';
import {
  MAX_MAP_FONT_SCALE,
  radii,
  sizes,
  typography,
} from '../../styles/tokens';
import { estimateTextWidth } from '../../utils/textWidth';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon?: IconName;
  /** While the chip is not filled. */
  iconColor?: string;
  trailingIcon?: IconName;
  /** Shown in place of `label`. Null shows the icons alone. */
  text?: string | null;
  /** Leave undefined for a chip that is an action, not a choice. */
  isSelected?: boolean;
  /** Looks selected, for an action that opens a choice. */
  isFilled?: boolean;
  /** For a chip over the map. */
  isFloating?: boolean;
};

const ICON_SIZE = 16;
const CONTENT_GAP = 4;
const FLOATING_PADDING = 9;

/** The width of a floating chip, for a row that must know what fits before it renders. */
export function estimateChipWidth(
  text: string | null,
  iconCount: number,
  fontScale: number,
): number {
  const fontSize =
    typography.smallBold.fontSize * Math.min(fontScale, MAX_MAP_FONT_SCALE);
  const textWidth =
    text === null ? -CONTENT_GAP : estimateTextWidth(text, fontSize);
  return (
    textWidth +
    iconCount * (ICON_SIZE + CONTENT_GAP) +
    2 * (FLOATING_PADDING + 1)
  );
}

export function Chip({
  icon,
  iconColor,
  trailingIcon,
  text,
  isSelected,
  isFilled = isSelected,
  isFloating,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const tone = isFilled ? 'textInverse' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      style={[
        styles.chip,
        isFloating && styles.floating,
        isFilled && styles.selected,
        style,
      ]}
      {...props}
    >
      {icon && (
        <Icon
          name={icon}
          size={ICON_SIZE}
          tone={tone}
          color={isFilled ? undefined : iconColor}
        />
      )}
      {text !== null && (
        <AppText
          variant="smallBold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={isFloating ? MAX_MAP_FONT_SCALE : 2}
        >
          {text ?? props.label}
        </AppText>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={ICON_SIZE} tone={tone} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTENT_GAP,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  floating: { ...floatingSurface, paddingHorizontal: FLOATING_PADDING },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));

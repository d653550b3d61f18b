import { createThemedStyles, useTheme } from '../../styles/theme';
import { fixedColors, radii, sizes } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  icon: IconName;
  variant?: 'plain' | 'secondary' | 'floating' | 'filled' | 'onPhoto';
  /** Overrides the variant's icon color. */
  color?: string;
};

/** `children` are drawn over the icon, for a badge. */
export function IconButton({
  icon,
  variant = 'plain',
  color,
  style,
  children,
  ...props
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColors = { filled: colors.textInverse, onPhoto: fixedColors.white };
  const variantColor =
    variant === 'filled' || variant === 'onPhoto'
      ? iconColors[variant]
      : colors.text;

  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? variantColor} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  secondary: { backgroundColor: colors.buttonFill },
  floating: floatingSurface,
  filled: { backgroundColor: colors.text },
  onPhoto: { backgroundColor: fixedColors.scrim },
}));

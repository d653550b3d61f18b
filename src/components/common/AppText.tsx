import { createContext, use } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import { typography, type ColorName } from '../../styles/tokens';

/** Lowered for a subtree that cannot scroll. */
export const MaxFontScaleContext = createContext(2);

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: ColorName;
  /** Overrides `tone`, for text on a photo or a user's color. */
  color?: string;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  isCentered,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const appearance = {
    color: color ?? colors[tone],
    textAlign: isCentered ? 'center' : undefined,
  } as const;
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[typography[variant], appearance, style]}
      {...props}
    />
  );
}

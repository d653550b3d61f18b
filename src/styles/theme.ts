import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

import { darkColors, lightColors, type ColorName } from './tokens';

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The surface of a control or card that floats over the map. */
  floatingSurface: ViewStyle;
  /** The same inside a map marker, whose bitmap has room for a small shadow only. */
  markerSurface: ViewStyle;
};

function createTheme(isDark: boolean): Theme {
  const colors = isDark ? darkColors : lightColors;
  const surface = {
    backgroundColor: colors.floating,
    borderColor: colors.floatingBorder,
    borderWidth: 1,
  };
  return {
    isDark,
    colors,
    floatingSurface: {
      ...surface,
      boxShadow: '0 2px 10px rgba(27, 23, 18, 0.14)',
    },
    markerSurface: { ...surface, boxShadow: '0 1px 2px rgba(27, 23, 18, 0.2)' },
  };
}

const lightTheme = createTheme(false);
const darkTheme = createTheme(true);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per color scheme and returns the hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** `hexColor` is `#RRGGBB`; `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

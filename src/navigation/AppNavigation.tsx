import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../styles/theme';
import { LINKING } from './linking';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.surface },
    };
  }, [isDark, colors]);

  return <Navigation theme={theme} linking={LINKING} />;
}

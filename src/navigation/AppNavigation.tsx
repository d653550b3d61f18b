import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { DEEP_LINK_PREFIX } from '../config/AppConfig';
import { useTheme } from '../styles/theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

// Only screens with a `linking` path open from a link, always on top of the tabs.
const LINKING = {
  enabled: true,
  prefixes: [DEEP_LINK_PREFIX],
  config: { initialRouteName: 'Tabs' as const },
};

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

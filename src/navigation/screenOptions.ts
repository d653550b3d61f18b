import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a screen whose body is a `RouteSheet`, which animates itself. */
export const SHEET_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** For the camera and the photo viewer, which must cover a sheet on iOS too. */
export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'fade',
};

type Route = { key: string; name: string };

type ScreenOptionsProps = {
  route: { key: string };
  navigation: { getState(): { routes: Route[] } };
};

function getPresentation(screen: object | undefined) {
  const { options }: { options?: NativeStackNavigationOptions } = screen ?? {};
  return options?.presentation;
}

export function hasOpaqueScreenAbove(
  screens: Record<string, object>,
  routes: Route[],
  routeKey: string,
): boolean {
  return routes
    .slice(routes.findIndex(({ key }) => key === routeKey) + 1)
    .some(({ name }) => getPresentation(screens[name]) !== 'transparentModal');
}

/**
 * iOS cannot push a screen above a modal. The default there is a page sheet, whose offset from
 * the window breaks the top inset and keyboard avoidance, so such a screen covers the window.
 */
export function createScreenOptions(
  screens: Record<string, object>,
): (props: ScreenOptionsProps) => NativeStackNavigationOptions {
  return ({ route, navigation }) => {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(({ key }) => key === route.key);
    const isAboveModal = routes
      .slice(0, routeIndex)
      .some(({ name }) => getPresentation(screens[name]) !== undefined);
    return {
      headerShown: false,
      presentation: isAboveModal ? 'fullScreenModal' : 'card',
    };
  };
}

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

type ScreenOptionsProps = {
  route: { key: string };
  navigation: { getState(): { routes: { key: string; name: string }[] } };
};

function getPresentation(screen: object | undefined) {
  const { options }: { options?: NativeStackNavigationOptions } = screen ?? {};
  return options?.presentation;
}

/** The names of the routes below and above `route` in its stack. */
function splitRouteNames({ route, navigation }: ScreenOptionsProps) {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const names = routes.map(({ name }) => name);
  return {
    below: names.slice(0, routeIndex),
    above: names.slice(routeIndex + 1),
  };
}

export function hasOpaqueScreenAbove(
  screens: Record<string, object>,
  props: ScreenOptionsProps,
): boolean {
  return splitRouteNames(props).above.some(
    name => getPresentation(screens[name]) !== 'transparentModal',
  );
}

/**
 * iOS cannot push a screen above a modal. The default there is a page sheet, whose offset from
 * the window breaks the top inset and keyboard avoidance, so such a screen covers the window.
 */
export function createScreenOptions(
  screens: Record<string, object>,
): (props: ScreenOptionsProps) => NativeStackNavigationOptions {
  return props => {
    const isAboveModal = splitRouteNames(props).below.some(
      name => getPresentation(screens[name]) !== undefined,
    );
    return {
      headerShown: false,
      presentation: isAboveModal ? 'fullScreenModal' : 'card',
    };
  };
}

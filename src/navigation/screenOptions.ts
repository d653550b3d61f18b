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

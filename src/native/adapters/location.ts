import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { LocationService } from '../location';

/** Both platforms send `mocked`, which the library's types omit. */
type NativePosition = GeolocationResponse & { mocked?: boolean };

const RESTART_DELAY_MS = 5_000;

export const nativeLocation: LocationService = {
  // `getCurrentPosition` is never used: it stops an iOS watch, and can crash on Android.
  watchPosition(onFix) {
    let watchId: number;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;

    function reportPosition({
      coords,
      timestamp,
      mocked = false,
    }: NativePosition) {
      clearTimeout(restartTimer);
      // iOS marks an invalid fix with a negative accuracy.
      if (coords.accuracy >= 0) {
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          isMocked: mocked,
          timestampMs: timestamp,
        });
      }
    }

    // On Android, a watch that starts while Location is off never recovers by itself.
    function scheduleRestart() {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        Geolocation.clearWatch(watchId);
        startWatch();
      }, RESTART_DELAY_MS);
    }

    function startWatch() {
      watchId = Geolocation.watchPosition(reportPosition, scheduleRestart, {
        enableHighAccuracy: true,
        distanceFilter: 0,
        maximumAge: 0,
        interval: 2_000,
      });
    }

    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'playServices',
      enableBackgroundLocationUpdates: false,
    });
    startWatch();
    return () => {
      clearTimeout(restartTimer);
      Geolocation.clearWatch(watchId);
    };
  },
};

import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ScreenHost } from '../components/layout/ScreenHost';
import { areaScreens } from './routes/areas';
import { onboardingScreens, signInScreens } from './routes/auth';
import { chatScreens } from './routes/chats';
import { importScreens } from './routes/imports';
import { legalScreens, peopleScreens } from './routes/people';
import { linkScreens } from './routes/links';
import { listScreens, meetupScreens } from './routes/lists';
import { mapScreens } from './routes/map';
import { notificationScreens } from './routes/notifications';
import { placeScreens } from './routes/place';
import { purchaseScreens } from './routes/purchases';
import { searchScreens } from './routes/search';
import { settingsScreens } from './routes/settings';
import { createScreenOptions, hasOpaqueScreenAbove } from './screenOptions';
import { useIsOnboarded, useIsSignedOut } from './sessionGuards';
import { Tabs } from './Tabs';

const signedInScreens = {
  Tabs: { screen: Tabs, linking: '' },
  ...areaScreens,
  ...chatScreens,
  ...importScreens,
  ...linkScreens,
  ...listScreens,
  ...mapScreens,
  ...meetupScreens,
  ...notificationScreens,
  ...peopleScreens,
  ...placeScreens,
  ...purchaseScreens,
  ...searchScreens,
  ...settingsScreens,
};

type StackScreenProps = { routeKey: string; children: ReactNode };

/** Subscribes to the state, since the navigator does not call `screenLayout` again after a push. */
function StackScreen({ routeKey, children }: StackScreenProps) {
  const isCovered = useNavigationState(({ routes }): boolean =>
    hasOpaqueScreenAbove(signedInScreens, routes, routeKey),
  );
  return <ScreenHost isCovered={isCovered}>{children}</ScreenHost>;
}

export const RootStack = createNativeStackNavigator({
  screenOptions: createScreenOptions(signedInScreens),
  screenLayout: ({ route, children }) => (
    <StackScreen routeKey={route.key}>{children}</StackScreen>
  ),
  // Holds a deep link that arrives before sign-in, and opens it afterwards.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signInScreens },
    Onboarding: { screens: onboardingScreens },
    SignedIn: {
      if: useIsOnboarded,
      screens: signedInScreens,
    },
    Legal: { screens: legalScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

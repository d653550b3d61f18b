import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenHost } from '../components/layout/ScreenHost';
import { areaScreens } from './routes/areas';
import { onboardingScreens, signInScreens } from './routes/auth';
import { chatScreens } from './routes/chats';
import { legalScreens, peopleScreens } from './routes/people';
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

export const RootStack = createNativeStackNavigator({
  screenOptions: createScreenOptions(signedInScreens),
  screenLayout: ({ children, ...props }) => (
    <ScreenHost isCovered={hasOpaqueScreenAbove(signedInScreens, props)}>
      {children}
    </ScreenHost>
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

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Account } from '../src/api/generated';
import { configureHttpClient } from '../src/api/httpClient';
import { handleRejectedToken } from '../src/auth/session';
import { useSessionStore } from '../src/auth/sessionStore';
import { ScreenHost } from '../src/components/layout/ScreenHost';
import { queryClient } from '../src/data/queryClient';
import { resetThumbnails } from '../src/data/thumbnails';
import { useOutboxNotices } from '../src/hooks/useOutboxNotices';
import { useOutboxSender } from '../src/hooks/useOutboxSender';
import type { LocationFix } from '../src/native/location';
import {
  NativeContext,
  type NativeCapabilities,
} from '../src/native/NativeCapabilities';
import { resetAccountStores } from '../src/stores/accountStores';
import { useLocationStore } from '../src/stores/location';
import { buildAccount } from './factories';
import {
  API_URL,
  assertNoUnlistedRoutes,
  installFakeApi,
  type FakeResponses,
} from './fakeApi';
import { createFakeNative } from './fakeNative';

const Stack = createNativeStackNavigator();

type Options = {
  responses?: FakeResponses;
  native?: Partial<NativeCapabilities>;
  /** Null renders signed out. */
  account?: Account | null;
  fix?: LocationFix;
  isOnline?: boolean;
};

const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { retry: false },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeEach(() => {
  resetAccountStores();
  resetThumbnails();
});

// A query's garbage collection timer starts at unmount, and would keep Jest running.
afterEach(() => {
  cleanup();
  queryClient.clear();
  assertNoUnlistedRoutes();
});

/** Sets up the session, the fake API and fake capabilities, for code that needs no rendering. */
export function setUpApp({
  responses = {},
  account = buildAccount(),
  fix,
  isOnline = true,
  ...options
}: Options = {}) {
  const native = createFakeNative(options.native);
  const requests = installFakeApi(responses);
  useSessionStore.setState({ session: account && { token: 'token', account } });
  useLocationStore.setState({ fix: fix ?? null });
  onlineManager.setOnline(isOnline);
  configureHttpClient({
    apiUrl: API_URL,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => handleRejectedToken(native),
  });
  return { native, requests };
}

function OutboxServices() {
  useOutboxSender();
  useOutboxNotices();
  return null;
}

/** Renders `element` as the only screen. `onNavigate` receives each action that would leave it. */
export function renderScreen(element: ReactElement, options?: Options) {
  const { native, requests } = setUpApp(options);
  const onNavigate = jest.fn();
  render(
    <NativeContext value={native}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer onUnhandledAction={onNavigate}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">
              {() => (
                <ScreenHost>
                  {element}
                  <OutboxServices />
                </ScreenHost>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </NativeContext>,
  );
  return { native, requests, onNavigate };
}

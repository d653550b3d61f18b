import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  onlineManager,
  QueryClientProvider,
  type QueryClient,
} from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Account } from '../src/api/generated';
import { configureHttpClient } from '../src/api/httpClient';
import { createQueryClient } from '../src/auth/queryClient';
import { endSession, useSessionStore } from '../src/auth/session';
import { ScreenHost } from '../src/components/layout/ScreenHost';
import type { LocationFix } from '../src/native/location';
import {
  NativeContext,
  type NativeCapabilities,
} from '../src/native/NativeCapabilities';
import { resetAccountStores } from '../src/stores/accountStores';
import { useLocationStore } from '../src/stores/location';
import { buildAccount } from './factories';
import { API_URL, installFakeApi, type FakeResponses } from './fakeApi';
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

const queryClients: QueryClient[] = [];

beforeEach(resetAccountStores);

// A query's garbage collection timer starts at unmount, and would keep Jest running.
afterEach(() => {
  cleanup();
  queryClients.splice(0).forEach(queryClient => queryClient.clear());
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
    onUnauthorized: () => endSession(native),
  });
  return { native, requests };
}

/** Renders `element` as the only screen. `onNavigate` receives each action that would leave it. */
export function renderScreen(element: ReactElement, options?: Options) {
  const { native, requests } = setUpApp(options);
  const onNavigate = jest.fn();
  const queryClient = createQueryClient();
  queryClients.push(queryClient);
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...defaults.queries, retry: false, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });

  render(
    <NativeContext value={native}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer onUnhandledAction={onNavigate}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">
              {() => <ScreenHost>{element}</ScreenHost>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </NativeContext>,
  );
  return { native, requests, onNavigate, queryClient };
}

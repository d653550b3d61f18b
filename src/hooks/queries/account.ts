import { useMutation } from '@tanstack/react-query';

import {
  getAccount,
  requestCode,
  setOnboardingStep,
  setUsername,
  signOut,
  verifyCode,
  type Account,
  type CodeVerification,
  type OnboardingStep,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import {
  endSession,
  startSession,
  updateSessionAccount,
} from '../../auth/session';
import { useAccount } from '../../auth/useSession';
import { defineQuery, DETAIL } from '../../data/resources';
import { useNative } from '../../native/NativeCapabilities';
import { useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

/** Keeps the session's account current. */
export function useAccountRefresh(): void {
  const native = useNative();
  useResource({
    ...defineQuery({
      type: 'account',
      name: DETAIL,
      refresh: 'event',
      async request(signal) {
        const response = await getAccount({ signal });
        await updateSessionAccount(native, response.data);
        return response;
      },
    }),
    initialData: useAccount(),
  });
}

/** A mutation whose response is the updated account. */
export function useAccountMutation<Variables>(
  request: (variables: Variables) => Promise<{ data: Account }>,
  handledErrors?: 'all',
) {
  const native = useNative();
  return useResourceMutation({
    request,
    changes: [{ type: 'account' }],
    onSuccess: account => updateSessionAccount(native, account),
    handledErrors,
  });
}

export function useSetUsername() {
  return useAccountMutation(
    (username: string) => setUsername({ body: { username } }),
    'all',
  );
}

export function useSetOnboardingStep() {
  return useAccountMutation((step: OnboardingStep) =>
    setOnboardingStep({ body: { step } }),
  );
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => requestCode({ body: { email } }),
    meta: { handledErrors: 'all' },
  });
}

export function useVerifyCode() {
  const native = useNative();
  return useMutation({
    mutationFn: async (body: CodeVerification) => {
      const { token, user } = await readData(verifyCode({ body }));
      await startSession(native, { token, account: user });
    },
    meta: { handledErrors: 'all' },
  });
}

/** The phone is cleared even when the server cannot be reached to revoke the token. */
export function useSignOut() {
  const native = useNative();
  return useMutation({
    mutationFn: () => signOut(),
    onSettled: () => endSession(native),
    meta: { handledErrors: 'all' },
  });
}

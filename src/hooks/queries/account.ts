import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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
import { useNative } from '../../native/NativeCapabilities';

export const accountKey = ['account'];

/** Keeps the session's account current. Invalidate `accountKey` to refresh it. */
export function useAccountRefresh(): void {
  const native = useNative();
  useQuery({
    queryKey: accountKey,
    queryFn: async ({ signal }) => {
      const account = await readData(getAccount({ signal }));
      await updateSessionAccount(native, account);
      return account;
    },
  });
}

/** A mutation whose response is the updated account. */
export function useAccountMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: Account }>,
  handledErrors?: 'all',
) {
  const native = useNative();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => readData(sendRequest(variables)),
    onSuccess: async account => {
      await queryClient.cancelQueries({ queryKey: accountKey });
      await updateSessionAccount(native, account);
    },
    meta: { handledErrors },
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

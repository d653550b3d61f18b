import { isAxiosError } from 'axios';

import { getErrorCode } from '../../api/errors';
import { CODE_LIFETIME_MS, CODE_RESEND_DELAY_MS } from '../../config/limits';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { useSignInStore, type PendingCode } from '../../stores/signIn';

function readNumberHeader(error: unknown, name: string): number | null {
  const value = isAxiosError(error) ? error.response?.headers[name] : null;
  return /^\d+$/.test(value) ? Number(value) : null;
}

export function getRemainingAttemptCount(error: unknown): number | null {
  return readNumberHeader(error, 'x-attempts-remaining');
}

/** When the limit that `error` has just reported ends. Null for any other error. */
export function getRetryTimeMs(error: unknown): number | null {
  const delayS = readNumberHeader(error, 'retry-after');
  return getErrorCode(error) === 'rate_limited' && delayS !== null
    ? Date.now() + delayS * 1_000
    : null;
}

/** Rounds up, so that the limit has ended after the stated time. */
export function formatWait(waitMs: number): string {
  const seconds = Math.ceil(waitMs / 1_000);
  return seconds < 60
    ? i18n.t('auth.seconds', { seconds })
    : formatDuration(Math.ceil(seconds / 60));
}

export function recordSentCode(email: string): void {
  const sentAtMs = Date.now();
  useSignInStore.setState({
    pendingCode: {
      email,
      sentAtMs,
      resendAtMs: sentAtMs + CODE_RESEND_DELAY_MS,
      hasAttemptsLeft: true,
    },
  });
}

export function getUnexpiredCode(): PendingCode | null {
  const { pendingCode } = useSignInStore.getState();
  return pendingCode && Date.now() < pendingCode.sentAtMs + CODE_LIFETIME_MS
    ? pendingCode
    : null;
}

import { isAxiosError } from 'axios';

import { errorMessages, i18n } from '../i18n';
import type { Problem } from './generated';

export type ErrorCode = Problem['code'] | 'network_error';

/** A proxy's error page has no problem details, and counts as `service_unavailable`. */
export function getErrorCode(error: unknown): ErrorCode {
  if (!isAxiosError<Partial<Problem> | null>(error)) {
    return 'internal_error';
  }
  if (!error.response) {
    return 'network_error';
  }
  const fallbackCode =
    error.response.status === 413 ? 'body_too_large' : 'service_unavailable';
  return error.response.data?.code ?? fallbackCode;
}

/** True for network errors, 429 and 5xx. */
export function isRetryableError(error: unknown): boolean {
  if (!isAxiosError(error)) {
    return false;
  }
  const status = error.response?.status;
  return status === undefined || status === 429 || status >= 500;
}

function hasErrorMessage(code: string): code is keyof typeof errorMessages {
  return code in errorMessages;
}

/** A newer server may send a code that this version of the app does not know. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(`errors.${hasErrorMessage(code) ? code : 'internal_error'}`);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}

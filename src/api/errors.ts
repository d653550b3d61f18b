import { isAxiosError } from 'axios';

import { errorMessages, i18n } from '../i18n';
import type { Problem } from './generated';

export type ErrorCode = Problem['code'] | 'network_error' | 'send_expired';

const isRetryableStatus = (status: number) => status === 429 || status >= 500;

/** A failure without an HTTP response: a socket event's problem, or a validation error of the app. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly isRetryable: boolean;

  constructor(code: ErrorCode, { isRetryable = false } = {}) {
    super(code);
    this.code = code;
    this.isRetryable = isRetryable;
  }

  static fromProblem({ code, status }: Problem): AppError {
    return new AppError(code, { isRetryable: isRetryableStatus(status) });
  }
}

/** A proxy's error page has no problem details, and counts as `service_unavailable`. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) {
    return error.code;
  }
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
    return error instanceof AppError && error.isRetryable;
  }
  const status = error.response?.status;
  return status === undefined || isRetryableStatus(status);
}

/** A rejection handler that turns a 404 into null. */
export function ignoreNotFound(error: unknown): null {
  if (getErrorCode(error) !== 'not_found') {
    throw error;
  }
  return null;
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

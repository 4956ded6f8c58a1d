import type { ErrorCode } from '../api/schema';
import { i18n } from '../i18n';

/** `offline` covers a missing network, a timeout and an unreachable server. */
export type FailureCode = ErrorCode | 'offline';

export type ApiFailure = { failureCode: FailureCode };

export function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'failureCode' in error;
}

export function getFailureCode(error: unknown): FailureCode {
  return isApiFailure(error) ? error.failureCode : 'internal_error';
}

export function isServerUnavailable(failureCode: FailureCode): boolean {
  return failureCode === 'offline' || failureCode === 'service_unavailable';
}

export function describeFailure(failureCode: FailureCode): string {
  // A newer server can send a code that this release does not know.
  return i18n.t([`errors.${failureCode}`, 'errors.internal_error']);
}

export function describeError(error: unknown): string {
  return describeFailure(getFailureCode(error));
}

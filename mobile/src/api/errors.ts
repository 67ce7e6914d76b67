import { HttpStatusCode, isAxiosError, isCancel } from 'axios';
import type { TFunction } from 'i18next';

import { i18n } from '@/locales/i18n';
import { showSnackbar } from '@/store/snackbar';
import { SECOND_MS } from '@/utils/dates';

import type { ErrorResponse } from './generated';

export type ErrorCode = ErrorResponse['code'];

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined && !isCancel(error);
}

/** True when the server understood the request and refused it, so a retry cannot help. */
export function isClientError(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status < HttpStatusCode.InternalServerError;
}

/** Returns how long an overloaded server asks the app to wait, or null for any other error. */
export function getOverloadDelayMs(error: unknown): number | null {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.status !== HttpStatusCode.ServiceUnavailable) return null;
  const delaySeconds = Number(response.headers['retry-after']);
  return Number.isNaN(delaySeconds) ? null : delaySeconds * SECOND_MS;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error) || !error.response) return undefined;
  const { data, status } = error.response;
  if (data?.code) return data.code;
  // A proxy or the body-limit middleware answers 413 in plain text.
  return status === HttpStatusCode.PayloadTooLarge ? 'payload_too_large' : undefined;
}

export function translateErrorCode(code: ErrorCode, t: TFunction = i18n.t): string {
  // A newer server may send a code that this release does not know.
  return t(`errors.${code}`, { defaultValue: t('common.error.unknown') });
}

/** A component passes its own `t`, so that the message follows a change of language. */
export function getErrorMessage(error: unknown, t: TFunction = i18n.t): string {
  if (isNetworkError(error)) return t('common.offline.error');
  const code = getErrorCode(error);
  const message = code ? translateErrorCode(code, t) : t('common.error.unknown');
  const reason = isAxiosError<ErrorResponse | undefined>(error) && error.response?.data?.reason;
  return reason ? `${message}\n${t('safety.staffReason', { reason })}` : message;
}

/** A failed request is expected on a phone. Any other error points to a defect. */
export function logUnexpectedError(error: unknown): void {
  if (!isAxiosError(error)) console.warn(error);
}

/** Tells the user that an action failed. */
export function showError(error: unknown): void {
  logUnexpectedError(error);
  showSnackbar(getErrorMessage(error));
}

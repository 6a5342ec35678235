import { isAxiosError, isCancel } from 'axios';

import { i18n } from '../../i18n';
import { showBanner } from '../banners';
import type { ErrorReason, ErrorResponse } from './generated';

/** Whether the request got no response: no network, no server, or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

/** Whether a failed write may have taken effect. A 5xx can follow a commit. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isConnectionError(error) || (isAxiosError(error) && (error.response?.status ?? 0) >= 500);
}

/** The API's error body, or null for any other failure, such as a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | null {
  const body = isAxiosError<ErrorResponse | null>(error) ? error.response?.data : null;
  return body?.reason ? body : null;
}

export function getErrorReason(error: unknown): ErrorReason | null {
  return getErrorResponse(error)?.reason ?? null;
}

/** A sentence for the user, in the current language. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return i18n.t('errors.connection');
  }
  const response = getErrorResponse(error);
  if (!response) {
    return i18n.t('errors.unexpected');
  }
  // A newer server can send a reason that this version of the app lacks.
  return i18n.t([`errors.reasons.${response.reason}`, 'errors.unexpected'], {
    minutes: Math.ceil((response.retryAfterSec ?? 0) / 60),
    phone: response.schoolPhone,
  });
}

export function showErrorBanner(error: unknown): void {
  showBanner('danger', getErrorMessage(error));
}

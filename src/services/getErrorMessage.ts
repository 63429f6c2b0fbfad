import type { Translate, TranslationKey } from '@/i18n';
import { isDiskFullError } from '@/storage/errors';

import { ApiError, type ApiErrorCode } from './ApiError';

const MESSAGE_KEYS: Partial<Record<ApiErrorCode, TranslationKey>> = {
  network_error: 'errors.needsConnection',
  timeout: 'errors.timeout',
  provider_timeout: 'errors.timeout',
  provider_refused: 'errors.refused',
  provider_changed: 'errors.providerChanged',
  unauthorized: 'errors.unauthorized',
};

/** Maps any thrown error to text for the user. A feature handles its own codes first. */
export function getErrorMessage(error: unknown, t: Translate): string {
  if (!(error instanceof ApiError)) {
    return t(isDiskFullError(error) ? 'errors.diskFull' : 'errors.unexpected');
  }
  if (error.details.status === 429) {
    const seconds = error.details.retryAfterSeconds ?? 60;
    return seconds < 60
      ? t('errors.waitSeconds', { count: seconds })
      : t('errors.waitMinutes', { count: Math.ceil(seconds / 60) });
  }
  return t(MESSAGE_KEYS[error.code] ?? 'errors.server');
}

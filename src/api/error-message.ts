import { t } from 'i18next';

import { ApiError } from './api-error';

/** The sentence that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.errors.unexpected');
  if (error.code === 'unreachable') return t('common.offline.unreachable');
  if (error.code === 'not_permitted') return t('common.errors.notPermitted');
  return error.message;
}

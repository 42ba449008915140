import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/error-message';

import { Notice } from '../notice';

/** Why a save failed, above its button. */
export function SubmitError({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Notice icon="alert-circle" tone="error" message={getErrorMessage(error)} />
  ) : null;
}

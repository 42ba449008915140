import { create } from 'zustand';

import type { ErrorBody } from '@/api/schema';

/** The conflicts whose sheet the user closed without choosing. They stay in the pending changes. */
export const useDismissedConflicts = create<{ refusals: ErrorBody[] }>(() => ({ refusals: [] }));

export function dismissConflict(refusal: ErrorBody): void {
  useDismissedConflicts.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
}

/** Opens the sheet of a dismissed conflict again. */
export function reviewConflict(refusal: ErrorBody): void {
  useDismissedConflicts.setState(({ refusals }) => ({
    refusals: refusals.filter((dismissed) => dismissed !== refusal),
  }));
}

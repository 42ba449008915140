import { t } from 'i18next';
import { useState } from 'react';

import type { Approval } from '@/api/schema';
import { showToast } from '@/components/toast';

export const MAXIMUM_SELECTION_SIZE = 50;

export type Selection = {
  /** Undefined while the list is not selecting. */
  selectedIds: string[] | undefined;
  /** Leaves out the approvals that have left the list since they were selected. */
  selectedApprovals: Approval[];
  selectableCount: number;
  startSelecting: () => void;
  stopSelecting: () => void;
  selectAll: () => void;
  toggleId: (id: string) => void;
};

export function useSelection(approvals: Approval[]): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const selectedApprovals = approvals.filter(({ id }) => selectedIds?.includes(id));

  function toggleId(id: string): void {
    const currentIds = selectedApprovals.map((approval) => approval.id);
    if (currentIds.includes(id)) {
      setSelectedIds(currentIds.filter((other) => other !== id));
    } else if (currentIds.length < MAXIMUM_SELECTION_SIZE) {
      setSelectedIds([...currentIds, id]);
    } else {
      const message = t('approvals.bulk.limit', { count: MAXIMUM_SELECTION_SIZE });
      showToast({ message, icon: 'alert', tone: 'warning' });
    }
  }

  return {
    selectedIds,
    selectedApprovals,
    selectableCount: Math.min(approvals.length, MAXIMUM_SELECTION_SIZE),
    startSelecting: () => setSelectedIds([]),
    stopSelecting: () => setSelectedIds(undefined),
    selectAll: () => setSelectedIds(approvals.slice(0, MAXIMUM_SELECTION_SIZE).map(({ id }) => id)),
    toggleId,
  };
}

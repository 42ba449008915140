import type { ReactElement } from 'react';

import { useOutboxEntries } from '@/outbox/outbox-context';

import { findRefusedChange } from '../task-change';
import { findNewerCopy, taskOutboxHandler } from '../task-outbox';
import { ConflictSheet } from './conflict-sheet';
import { dismissConflict, useDismissedConflicts } from './dismissed-conflicts';

/** Shows each version conflict in turn, over whichever screen is open. */
export function ConflictHost(): ReactElement | null {
  const entries = useOutboxEntries(taskOutboxHandler);
  const dismissedRefusals = useDismissedConflicts((state) => state.refusals);
  const { refusal, orderingKey } =
    entries.find(
      (entry) =>
        entry.refusal && findNewerCopy(entry.refusal) && !dismissedRefusals.includes(entry.refusal),
    ) ?? {};
  const newerCopy = findNewerCopy(refusal);
  const refused = findRefusedChange(entries.filter((entry) => entry.orderingKey === orderingKey));
  if (!refusal || !newerCopy || !refused) return null;
  return (
    <ConflictSheet
      key={refused.entry.clientId}
      refused={refused}
      newerCopy={newerCopy}
      onClose={() => dismissConflict(refusal)}
    />
  );
}

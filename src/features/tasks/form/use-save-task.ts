import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/api-error';
import type { Task } from '@/api/schema';
import { useOutbox } from '@/outbox/outbox-context';

import { useQueueTaskChange } from '../mutations';
import { diffFields, type TaskFields } from '../task-change';
import { findNewerCopy } from '../task-outbox';

export type SaveOutcome = 'sent' | 'queued' | 'conflict';

/**
 * Queues the fields that differ from what was last saved, then waits briefly for the server, so that
 * a refusal fails the mutation while the form is still open. The refused entry stays in the outbox,
 * and the next save corrects it.
 */
export function useSaveTask(
  initialTask: Task,
  isNew: boolean,
): UseMutationResult<SaveOutcome, unknown, TaskFields> {
  const outbox = useOutbox();
  const queueChange = useQueueTaskChange();
  // Later copies from the server are ignored: the user edited this version.
  const [saved, setSaved] = useState({ task: initialTask, isNew });

  return useMutation({
    mutationFn: async (fields) => {
      const { task } = saved;
      const hasEntries = (): boolean =>
        outbox.store.getState().entries.some((entry) => entry.orderingKey === task.id);
      const edits = diffFields(task, fields);
      if (!saved.isNew && Object.keys(edits).length === 0 && !hasEntries()) return 'sent';

      await queueChange({ action: saved.isNew ? 'create' : 'update', task, edits });
      setSaved({ task: { ...task, ...edits }, isNew: false });
      const refusal = await outbox.waitForRefusal(task.id);
      if (findNewerCopy(refusal)) return 'conflict';
      if (refusal) throw new ApiError(undefined, refusal);
      return hasEntries() ? 'queued' : 'sent';
    },
  });
}

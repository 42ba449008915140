import type { Task } from '@/api/schema';
import { buildDraftTask } from '@/features/tasks/form/task-form-values';

import { buildIdentity } from './fixtures';

export function buildTask(overrides?: Partial<Task>): Task {
  const stored = { id: 'task-1', number: 1, version: 1, title: 'Count cold store stock' };
  return buildDraftTask(buildIdentity().user, { ...stored, ...overrides });
}

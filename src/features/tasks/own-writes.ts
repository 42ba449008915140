/**
 * A form or an Undo holds the copy of a task that it started from. If the user's own earlier write
 * is confirmed meanwhile, their next one must start from that write's version, or it would conflict
 * with it. It must never start from a colleague's version, which the user has not seen.
 */
import type { Task } from '@/api/schema';
import type { Session } from '@/auth/session';

const resultsBySession = new WeakMap<Session, Map<string, Task>>();

function buildKey({ id, version }: Task): string {
  return `${id}:${version}`;
}

export function recordOwnWrite(session: Session, base: Task, result: Task): void {
  if (result.version <= base.version) return;
  const results = resultsBySession.get(session) ?? new Map<string, Task>();
  resultsBySession.set(session, results.set(buildKey(base), result));
}

/** Returns `task` as it is after the user's own confirmed writes to it. */
export function followOwnWrites(session: Session, task: Task): Task {
  const result = resultsBySession.get(session)?.get(buildKey(task));
  return result ? followOwnWrites(session, result) : task;
}

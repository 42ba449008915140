import { TASK_FILTERS, useTaskPages } from './queries';

/** Keeps the user's open tasks cached, so that they are there offline even if never opened. */
export function TaskSynchronizer(): null {
  useTaskPages(TASK_FILTERS.mine);
  return null;
}

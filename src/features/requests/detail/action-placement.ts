/** Splits the server's allowed actions between the footer and the menu. */
import type { RequestAction, RequestDetail } from '@/api/schema';

/** Returns the action that moves the request forward. */
export function findMainAction({
  allowedActions,
  assigneeId,
}: RequestDetail): RequestAction | undefined {
  const candidates: RequestAction[] = assigneeId
    ? ['start_work', 'resolve', 'reopen']
    : ['take', 'reopen'];
  return candidates.find((action) => allowedActions.includes(action));
}

export function listMenuActions(request: RequestDetail): RequestAction[] {
  const mainAction = findMainAction(request);
  return request.allowedActions.filter((action) => action !== mainAction && action !== 'comment');
}

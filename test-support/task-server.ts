import type { NewTask, Task, TaskCommentInput, TaskPatch } from '@/api/schema';

import { buildApiError, type Responses } from './fake-server';
import { buildTask } from './tasks';

/** The server's rules for task writes, in memory: the `clientId` is checked before the `version`. */
export function createTaskServer(taskIds: string[]) {
  const tasks = new Map<string, Task>();
  const responsesByClientId = new Map<string, unknown>();
  /** Every title and comment that was stored, in order. */
  const writes: { taskId: string; text: string | null | undefined }[] = [];

  function storeOnce(
    clientId: string,
    taskId: string,
    text: TaskPatch['title'],
    response: unknown,
  ) {
    writes.push({ taskId, text });
    responsesByClientId.set(clientId, response);
    return response;
  }

  function createTask({ clientId, title }: NewTask) {
    const task = buildTask({ id: clientId, title });
    tasks.set(clientId, task);
    return storeOnce(clientId, clientId, title, task);
  }

  function updateTask(id: string, { clientId, version, ...edits }: TaskPatch) {
    const current = tasks.get(id);
    if (!current) return buildApiError(404, 'not_found');
    if (current.version !== version) {
      return buildApiError(409, 'version_conflict', { currentRecord: current });
    }
    const task = { ...current, ...edits, version: version + 1 } as Task;
    tasks.set(id, task);
    return storeOnce(clientId, id, edits.title, task);
  }

  function addComment(id: string, input: TaskCommentInput) {
    if (!tasks.has(id)) return buildApiError(404, 'not_found');
    return storeOnce(input.clientId, id, input.comment, { id: input.clientId, ...input });
  }

  /** `transmit` stands for the network: it may skip `handle`, or drop or delay its result. */
  function buildResponses(transmit: (handle: () => unknown) => unknown): Responses {
    const buildRoute =
      <Body extends { clientId: string }>(write: (body: Body) => unknown) =>
      (body: Body) =>
        transmit(() => responsesByClientId.get(body.clientId) ?? write(body));
    return Object.fromEntries([
      ['POST /tasks', buildRoute(createTask)],
      ...taskIds.flatMap((id) => [
        [`PATCH /tasks/${id}`, buildRoute((body: TaskPatch) => updateTask(id, body))],
        [
          `POST /tasks/${id}/comments`,
          buildRoute((body: TaskCommentInput) => addComment(id, body)),
        ],
      ]),
    ]);
  }

  return { tasks, writes, buildResponses };
}

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Task, TaskPatch } from '@/api/schema';

import { buildApiError, type Responses } from '../../../../test-support/fake-server';
import { buildPage } from '../../../../test-support/fixtures';
import { renderApp } from '../../../../test-support/render-app';
import { buildTask } from '../../../../test-support/tasks';
import { toEndOfDay } from '../due-time';

const mockRecordRowRender = jest.fn();
jest.mock('../task-row', () => {
  const { TaskRow } = jest.requireActual('../task-row');
  return {
    TaskRow: (props: { task: Task }) => {
      mockRecordRowRender(props.task.id);
      return <TaskRow {...props} />;
    },
  };
});

const CHECKBOX = { name: 'Mark done: Count cold store stock' };

/** Serves `tasks`, of which the first can be edited. */
async function renderTasks(tasks: Task[], responses?: Responses) {
  let [edited = buildTask(), ...others] = tasks;
  return renderApp({
    url: '/tasks',
    responses: {
      'GET /tasks': () => buildPage(edited.status === 'done' ? others : [edited, ...others]),
      'PATCH /tasks/task-1': ({ clientId, version, ...edits }: TaskPatch) =>
        (edited = { ...edited, ...edits, version: version + 1 } as Task),
      ...responses,
    },
  });
}

test('with 2,000 tasks, completing one renders none of the other rows again', async () => {
  const others = Array.from({ length: 1_999 }, (_, index) =>
    buildTask({ id: `other-${index}`, number: index + 2, title: `Other ${index}` }),
  );
  const { requests } = await renderTasks([buildTask(), ...others]);
  const checkbox = await screen.findByRole('checkbox', CHECKBOX);
  const renderedIds = new Set(mockRecordRowRender.mock.calls.flat());
  const countListRequests = () => requests.filter(({ route }) => route === 'GET /tasks').length;
  const initialRequestCount = countListRequests();
  mockRecordRowRender.mockClear();

  fireEvent.press(checkbox);
  await waitFor(() => expect(countListRequests()).toBeGreaterThan(initialRequestCount));
  await screen.findByText('1999 up next');

  expect(screen.queryByRole('checkbox', CHECKBOX)).toBeNull();
  expect(mockRecordRowRender.mock.calls.flat().filter((id) => renderedIds.has(id))).toEqual([]);
});

test('a completed task leaves the list before the server answers', async () => {
  await renderTasks([buildTask()], { 'PATCH /tasks/task-1': () => new Promise(() => undefined) });
  fireEvent.press(await screen.findByRole('checkbox', CHECKBOX));
  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

test('a screen reader action reschedules a task', async () => {
  const { requests } = await renderTasks([buildTask()]);
  const row = await screen.findByRole('button', { name: /Count cold store stock/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Reschedule' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Today' }));
  const body = expect.objectContaining({ dueAt: toEndOfDay(Date.now()), version: 1 });
  await waitFor(() => expect(requests).toContainEqual({ route: 'PATCH /tasks/task-1', body }));
});

test('a task whose completion is refused returns to the list as not saved', async () => {
  await renderTasks([buildTask()], { 'PATCH /tasks/task-1': buildApiError(403, 'not_permitted') });
  fireEvent.press(await screen.findByRole('checkbox', CHECKBOX));
  await screen.findByText('1 change needs your attention');
  const row = screen.getByRole('button', { name: /Count cold store stock/ });
  expect(within(row).getByText('Not saved')).toBeOnTheScreen();
});

test('a task that the user may not edit has no checkbox', async () => {
  await renderTasks([buildTask({ allowedActions: ['comment'] })]);
  await screen.findByText('Count cold store stock');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

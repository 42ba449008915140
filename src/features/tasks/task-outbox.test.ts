import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { createApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { Task } from '@/api/schema';

import { installFakeServer } from '../../../test-support/fake-server';
import { launchOutbox, resetDevice } from '../../../test-support/outbox';
import { createTaskServer } from '../../../test-support/task-server';
import { buildTask } from '../../../test-support/tasks';
import { findCachedTask } from './task-cache';
import { type TaskChange, type TaskEdits, UNSENT } from './task-change';
import { queueTaskChange, taskOutboxHandler } from './task-outbox';

const TASK_IDS = ['task-1', 'task-2', 'task-3'];
const SLOW_RESPONSE_MS = 5_000;
const LONGEST_RETRY_DELAY_MS = 60_000;
const FAULTS = ['none', 'droppedRequest', 'droppedResponse', 'slowResponse'] as const;
type Fault = (typeof FAULTS)[number];

/** A device and a server. Each request meets the next of `faults`, and no fault after the last. */
async function startSimulation(faults: Fault[] = []) {
  await resetDevice();
  const server = createTaskServer(TASK_IDS);
  const remainingFaults = [...faults];
  const transmit = async (handle: () => unknown) => {
    const fault = remainingFaults.shift();
    if (fault === 'droppedRequest') return new ApiError();
    const response = handle();
    if (fault === 'slowResponse')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return fault === 'droppedResponse' ? new ApiError() : response;
  };
  installFakeServer(server.buildResponses(transmit));
  const launch = () =>
    launchOutbox(taskOutboxHandler, { api: createApiClient('http://server.test') });
  const simulation = {
    server,
    app: await launch(),
    queueChange: async (change: TaskChange) => {
      const clientId = change.action === 'create' ? change.task.id : randomUUID();
      await queueTaskChange(simulation.app.outbox, simulation.app.session, clientId, change);
      await jest.advanceTimersByTimeAsync(0);
    },
    restartApp: async () => {
      simulation.app.stop();
      simulation.app = await launch();
    },
    /** Reconnects, lets every retry run, and returns what is left in the outbox. */
    finishReplay: async () => {
      onlineManager.setOnline(true);
      await jest.advanceTimersByTimeAsync((faults.length + 1) * LONGEST_RETRY_DELAY_MS);
      simulation.app.stop();
      return simulation.app.getEntries();
    },
  };
  return simulation;
}

async function startWithStoredTask(faults?: Fault[]) {
  const simulation = await startSimulation(faults);
  const task = buildTask();
  const { tasks } = simulation.server;
  tasks.set(task.id, task);
  const getStoredTask = () => tasks.get(task.id)!;
  return {
    ...simulation,
    getStoredTask,
    editTask: (edits: TaskEdits) => simulation.queueChange({ action: 'update', task, edits }),
    editAsColleague: (edits: TaskEdits) =>
      tasks.set(task.id, { ...getStoredTask(), ...edits, version: getStoredTask().version + 1 }),
  };
}

test('an edit whose response was lost succeeds on replay, and so does the edit behind it', async () => {
  const { editTask, finishReplay, getStoredTask } = await startWithStoredTask(['droppedResponse']);
  await editTask({ title: 'Recount' });
  await editTask({ priority: 'high' });
  expect(await finishReplay()).toEqual([]);
  expect(getStoredTask()).toMatchObject({ title: 'Recount', priority: 'high', version: 3 });
});

test('the edit behind a replayed one conflicts with a colleague’s later version', async () => {
  const { editTask, editAsColleague, finishReplay } = await startWithStoredTask([
    'droppedResponse',
  ]);
  await editTask({ title: 'Recount' });
  await editTask({ priority: 'high' });
  editAsColleague({ priority: 'low' });
  expect(await finishReplay()).toMatchObject([{ refusal: { code: 'version_conflict' } }]);
});

test('an edit of a copy from before the user’s own confirmed edit does not conflict', async () => {
  const { editTask, finishReplay, getStoredTask } = await startWithStoredTask();
  await editTask({ status: 'done' });
  await editTask({ status: 'open' });
  expect(await finishReplay()).toEqual([]);
  expect(getStoredTask()).toMatchObject({ status: 'open', version: 3 });
});

test('completing a task that a colleague already completed is no conflict', async () => {
  const { editTask, editAsColleague, finishReplay } = await startWithStoredTask();
  editAsColleague({ status: 'done' });
  await editTask({ status: 'done' });
  expect(await finishReplay()).toEqual([]);
});

const taskIdArbitrary = fc.constantFrom(...TASK_IDS);
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('edit'), taskId: taskIdArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('comment'), taskId: taskIdArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('wait'), duration: fc.nat(8_000) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('network'), isOnline: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart') }) },
);

/** Each edit appends its step's index to the title, so that a stored title names every edit in it. */
function listStoredSteps(texts: string[]): number[] {
  let storedEditCount = 0;
  return texts.flatMap((text) => {
    if (text.startsWith('comment')) return [Number(text.split(' ')[1])];
    const steps = text.split(' ').slice(storedEditCount).map(Number);
    expect(steps).not.toEqual([]);
    storedEditCount += steps.length;
    return steps;
  });
}

test('dropped requests, dropped responses and restarts lose, duplicate and reorder nothing', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(fc.constantFrom(...FAULTS), { maxLength: 20, size: 'max' }),
    async (steps, faults) => {
      const simulation = await startSimulation(faults);
      /** What the user sees: their own title, on the last version that reached the device. */
      const displayedTasks = new Map<string, Task>();
      const expectedSteps: { taskId: string; index: number }[] = [];

      for (const [index, step] of steps.entries()) {
        if (step.type === 'wait') await jest.advanceTimersByTimeAsync(step.duration);
        else if (step.type === 'network') onlineManager.setOnline(step.isOnline);
        else if (step.type === 'restart') await simulation.restartApp();
        else {
          const displayed = displayedTasks.get(step.taskId);
          const task = displayed ?? buildTask({ id: step.taskId, version: UNSENT, title: '' });
          expectedSteps.push({ taskId: task.id, index });
          if (displayed && step.type === 'comment') {
            await simulation.queueChange({ action: 'comment', task, comment: `comment ${index}` });
          } else {
            const edits = { title: `${task.title} ${index}`.trim() };
            displayedTasks.set(task.id, { ...task, ...edits });
            await simulation.queueChange({ action: displayed ? 'update' : 'create', task, edits });
          }
        }
        await jest.advanceTimersByTimeAsync(0);
        for (const task of displayedTasks.values()) {
          const cached = findCachedTask(simulation.app.session.queryClient, task.id);
          if (cached) displayedTasks.set(task.id, { ...task, version: cached.version });
        }
      }

      expect(await simulation.finishReplay()).toEqual([]);
      for (const id of TASK_IDS) {
        const writes = simulation.server.writes.filter(({ taskId }) => taskId === id);
        expect(listStoredSteps(writes.map(({ text }) => text ?? ''))).toEqual(
          expectedSteps.filter(({ taskId }) => taskId === id).map(({ index }) => index),
        );
      }
    },
  );
  await fc.assert(property, { seed: 20270310, numRuns: 200 });
});

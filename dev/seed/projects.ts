import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '@/api/pagination';
import type { ProjectInput, RoutineInput } from '@/api/schema';

import type { Person } from '../development-api';
import type { SeedContext, SeedEvent } from './history';

const PROJECT_HOURS_AGO = 40 * 24;
const ROUTINE_DAY_COUNT = 15;

type SampleProject = Pick<ProjectInput, 'name' | 'description' | 'status'> & { owner: Person };
type SampleRoutine = Omit<RoutineInput, 'clientId' | 'ownerId'> & {
  owner: Person;
  isPaused?: boolean;
};

function listSampleProjects({ people: { maya, dan } }: SeedContext): SampleProject[] {
  return [
    {
      name: 'Safety audit',
      description: 'Close every finding from the autumn inspection before the insurer’s visit.',
      owner: maya,
    },
    {
      name: 'Carrier tender',
      description: 'Retender the three regional lanes, and sign before the current rates end.',
      owner: maya,
    },
    {
      name: 'Cold store upgrade',
      description: 'New doors, compressors and temperature logging for cold stores 1 and 2.',
      owner: maya,
    },
    {
      name: 'Dock 4 refit',
      description: 'Replace the leveller, buffers and lighting.',
      owner: dan,
    },
    {
      name: 'Yard management system',
      description: 'Waiting for next quarter’s budget.',
      status: 'on_hold',
      owner: maya,
    },
  ];
}

function listSampleRoutines({
  people: { maya, priya, tomas, leo, hana },
}: SeedContext): SampleRoutine[] {
  return [
    {
      name: 'Count cold store stock',
      description: 'Count both stores by location, and report any difference over two cases.',
      owner: priya,
      schedule: { recurrence: { frequency: 'weekly', weekdays: [1, 4] }, time: '07:00' },
      dueAfterHours: 8,
    },
    {
      name: 'Forklift pre-shift checks',
      description: 'Brakes, horn, forks and battery on every truck. Tag out any that fails.',
      owner: leo,
      priority: 'high',
      schedule: { recurrence: { frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] }, time: '06:00' },
      dueAfterHours: 2,
    },
    {
      name: 'Test the fire alarm',
      description: 'Use a different call point each week, and sign the log.',
      owner: tomas,
      schedule: { recurrence: { frequency: 'weekly', weekdays: [3] }, time: '11:00' },
      dueAfterHours: 8,
    },
    {
      name: 'Review carrier performance',
      owner: maya,
      schedule: { recurrence: { frequency: 'monthly', dayOfMonth: 31 }, time: '14:00' },
      dueAfterHours: 72,
    },
    {
      name: 'Grit the yard',
      description: 'Only while frost is forecast.',
      owner: hana,
      schedule: { recurrence: { frequency: 'daily' }, time: '05:30' },
      dueAfterHours: 2,
      isPaused: true,
    },
  ];
}

async function createRoutine(
  manager: Person,
  { owner, isPaused, ...fields }: SampleRoutine,
): Promise<void> {
  const body = { ...fields, clientId: randomUUID(), ownerId: owner.id };
  const { id } = await manager.api.post('/routines', { body });
  if (isPaused) await manager.api.patch('/routines/{id}', { path: { id }, body: { isPaused } });
}

async function completeRoutineTasks({ api }: Person): Promise<void> {
  const tasks = await fetchAllPages((query) => api.get('/tasks', { query }));
  for (const { id, version } of tasks.filter((task) => task.routineId)) {
    await api.patch('/tasks/{id}', {
      path: { id },
      body: { clientId: randomUUID(), version, status: 'done' },
    });
  }
}

export function listProjectEvents(context: SeedContext): SeedEvent[] {
  const routines = listSampleRoutines(context);
  return [
    ...listSampleProjects(context).map(({ owner, ...fields }) => ({
      hoursAgo: PROJECT_HOURS_AGO,
      run: () =>
        owner.api.post('/projects', {
          body: { ...fields, clientId: randomUUID(), ownerId: owner.id },
        }),
    })),
    ...routines.map((routine) => ({
      hoursAgo: ROUTINE_DAY_COUNT * 24,
      run: () => createRoutine(context.people.maya, routine),
    })),
    ...Array.from({ length: ROUTINE_DAY_COUNT }, (_, daysAgo) => ({
      hoursAgo: daysAgo * 24 + 12,
      run: () => Promise.all(routines.map(({ owner }) => completeRoutineTasks(owner))),
    })),
  ];
}

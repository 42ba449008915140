import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { Task, TaskPatch, TaskPriority } from '@/api/schema';

import type { Person } from '../development-api';
import type { SeedContext, SeedEvent } from './history';

type Step = { hoursAgo: number; by: Person } & (
  { edits: Partial<TaskPatch> } | { comment: string }
);

type Story = {
  title: string;
  description?: string;
  /** Defaults to Maya, who may pick every project. */
  creator?: Person;
  assignee: Person;
  project?: string;
  priority?: TaskPriority;
  hoursAgo: number;
  dueAt?: string;
  steps?: Step[];
};

const PAST_TITLES = [
  'Check first aid kits',
  'Relabel aisle 7 racking',
  'Book the sprinkler test',
  'Return damaged pallets',
  'Update the visitor log',
  'Test emergency lighting',
  'Chase December invoices',
  'Grit the trailer yard',
  'Replace bay 2 floor tape',
  'Archive delivery notes',
  'Service the shrink wrapper',
  'Renew the waste licence',
  'Audit scanner batteries',
  'Brief the agency starters',
  'Clear the returns cage',
];
const PROJECT_NAMES = ['Safety audit', undefined, 'Carrier tender', 'Cold store upgrade'];

function getEndOfDay(daysFromNow: number): string {
  return dayjs().add(daysFromNow, 'day').endOf('day').toISOString();
}

function getDueTime(daysFromNow: number, hour: number): string {
  return dayjs().add(daysFromNow, 'day').startOf('day').hour(hour).toISOString();
}

function listCompletedStories({ maya, priya, hana, leo, tomas }: SeedContext['people']): Story[] {
  const assignees = [maya, priya, hana, maya, leo, tomas];
  return PAST_TITLES.map((title, index) => {
    const assignee = assignees[index % assignees.length] ?? maya;
    const daysAgo = 30 - index * 2;
    const edits = { status: index === 9 ? 'cancelled' : 'done' } as const;
    return {
      title,
      assignee,
      project: PROJECT_NAMES[index % PROJECT_NAMES.length],
      hoursAgo: (daysAgo + 3) * 24,
      dueAt: getEndOfDay(-daysAgo),
      steps: [{ hoursAgo: daysAgo * 24 - (index % 4) * 7, by: assignee, edits }],
    };
  });
}

function listOpenStories(people: SeedContext['people']): Story[] {
  const { maya, priya, hana, leo, tomas, ruth, sam, omar, dan } = people;
  const start = { status: 'in_progress' } as const;
  return [
    {
      title: 'Recertify dock 4 forklifts',
      description: 'All three trucks need their annual examination before the audit.',
      assignee: maya,
      project: 'Safety audit',
      priority: 'high',
      hoursAgo: 9 * 24,
      dueAt: getEndOfDay(-2),
      steps: [
        { hoursAgo: 96, by: maya, edits: start },
        {
          hoursAgo: 5,
          by: maya,
          edits: { status: 'blocked', blockedReason: 'Inspector cancelled' },
        },
        {
          hoursAgo: 3,
          by: tomas,
          comment: 'Liftcheck can send someone on Thursday. Shall I book it?',
        },
      ],
    },
    {
      title: 'Send customs forms to broker',
      creator: priya,
      assignee: maya,
      priority: 'urgent',
      hoursAgo: 50,
      dueAt: getEndOfDay(-1),
    },
    {
      title: 'Count cold store 2 stock',
      assignee: maya,
      project: 'Cold store upgrade',
      hoursAgo: 30,
      dueAt: getDueTime(0, 15),
      steps: [{ hoursAgo: 2, by: maya, edits: start }],
    },
    { title: 'Publish next week’s roster', assignee: maya, hoursAgo: 72, dueAt: getEndOfDay(0) },
    {
      title: 'Review carrier rate sheet',
      assignee: maya,
      project: 'Carrier tender',
      hoursAgo: 100,
      dueAt: getEndOfDay(3),
    },
    { title: 'Order gate B signage', assignee: maya, priority: 'low', hoursAgo: 140 },
    {
      title: 'Reconcile pallet returns',
      assignee: priya,
      hoursAgo: 80,
      dueAt: getEndOfDay(-1),
      steps: [{ hoursAgo: 20, by: priya, comment: 'Two carriers still owe us their counts.' }],
    },
    {
      title: 'Confirm tomorrow’s inbound slots',
      assignee: priya,
      priority: 'high',
      hoursAgo: 6,
      dueAt: getDueTime(0, 17),
    },
    {
      title: 'Collect carrier references',
      assignee: priya,
      project: 'Carrier tender',
      hoursAgo: 60,
      dueAt: getEndOfDay(4),
    },
    {
      title: 'Replace cold store 1 door seals',
      assignee: leo,
      project: 'Cold store upgrade',
      hoursAgo: 120,
      dueAt: getEndOfDay(1),
      steps: [
        { hoursAgo: 70, by: maya, edits: { priority: 'high' } },
        { hoursAgo: 26, by: leo, edits: start },
      ],
    },
    {
      title: 'Run the fire drill',
      assignee: tomas,
      project: 'Safety audit',
      hoursAgo: 90,
      dueAt: getDueTime(2, 10),
    },
    {
      title: 'Reissue gate passes',
      creator: tomas,
      assignee: hana,
      hoursAgo: 40,
      dueAt: getEndOfDay(0),
    },
    {
      title: 'Price the dock 4 ramp',
      creator: dan,
      assignee: dan,
      hoursAgo: 55,
      dueAt: getEndOfDay(5),
    },
    {
      title: 'Close the fuel account',
      creator: ruth,
      assignee: sam,
      hoursAgo: 65,
      dueAt: getEndOfDay(2),
    },
    { title: 'Sample last quarter’s approvals', creator: omar, assignee: omar, hoursAgo: 45 },
    {
      title: 'Sign the site lease',
      creator: ruth,
      assignee: ruth,
      hoursAgo: 35,
      dueAt: getEndOfDay(6),
    },
  ];
}

async function findProjectId(person: Person, name: string): Promise<string | undefined> {
  const { items } = await person.api.get('/projects');
  return items.find((project) => project.name === name)?.id;
}

function listStoryEvents(story: Story, defaultCreator: Person): SeedEvent[] {
  const { creator = defaultCreator, assignee, project, hoursAgo, steps = [], ...fields } = story;
  let task: Task;

  async function createTask(): Promise<void> {
    const projectId = project && (await findProjectId(creator, project));
    const body = { ...fields, clientId: randomUUID(), assigneeId: assignee.id, projectId };
    task = await creator.api.post('/tasks', { body });
  }

  async function runStep(step: Step): Promise<void> {
    const [path, clientId] = [{ id: task.id }, randomUUID()];
    if ('comment' in step) {
      const body = { clientId, comment: step.comment };
      await step.by.api.post('/tasks/{id}/comments', { path, body });
    } else {
      const body = { ...step.edits, clientId, version: task.version };
      task = await step.by.api.patch('/tasks/{id}', { path, body });
    }
  }

  return [
    { hoursAgo, run: createTask },
    ...steps.map((step) => ({ hoursAgo: step.hoursAgo, run: () => runStep(step) })),
  ];
}

export function listTaskEvents({ people }: SeedContext): SeedEvent[] {
  const stories = [...listCompletedStories(people), ...listOpenStories(people)];
  return stories.flatMap((story) => listStoryEvents(story, people.maya));
}

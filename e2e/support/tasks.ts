import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { NewTask, Task, TaskPatch } from '@/api/schema';

import type { Person } from '../../dev/development-api';
import { findButton, openTab, signIn, tapButton } from './device';

export const TITLE = 'Count cold store stock';

/** `person` assigns it to themselves. */
export function createTask(person: Person, overrides?: Partial<NewTask>) {
  const body = { clientId: randomUUID(), title: TITLE, assigneeId: person.id, ...overrides };
  return person.api.post('/tasks', { body });
}

export function updateTask(person: Person, { id, version }: Task, edits: Partial<TaskPatch>) {
  const body = { clientId: randomUUID(), version, ...edits };
  return person.api.patch('/tasks/{id}', { path: { id }, body });
}

export function getTask(person: Person, { id }: Pick<Task, 'id'>) {
  return person.api.get('/tasks/{id}', { path: { id } });
}

export async function openTasks(page: Page, person: Person) {
  await signIn(page, person);
  await openTab(page, 'Tasks');
}

export function findTaskRow(page: Page, title = TITLE) {
  return findButton(page, new RegExp(`^${title}`));
}

export function findCheckbox(page: Page, title = TITLE) {
  return page.getByRole('checkbox', { name: `Mark done: ${title}` });
}

export function findTitleField(page: Page) {
  return page.getByRole('textbox', { name: 'Title' });
}

/** From the list. */
export async function openEditForm(page: Page, title = TITLE) {
  await findTaskRow(page, title).click();
  await tapButton(page, 'Edit task');
}

/** From the list; `date` is YYYY-MM-DD. */
export async function submitNewTask(page: Page, title: string, date?: string) {
  await tapButton(page, 'New');
  await findTitleField(page).fill(title);
  if (date) {
    await tapButton(page, 'Due date: No date');
    await page.getByLabel('Date', { exact: true }).fill(date);
    await tapButton(page, 'Done');
  }
  await tapButton(page, 'Create task');
}

export async function expectSections(page: Page, expected: string[]) {
  const headings = page.getByRole('heading', { name: /^(Overdue|Due today|Up next)$/i });
  await expect(headings).toHaveText(expected);
}

/** Sends the next new task with `userId` as its assignee, whom the picker would not offer. */
export async function replaceNextAssignee(page: Page, userId: string) {
  await page.route(
    (url) => url.pathname === '/tasks' && url.search === '',
    (route) =>
      route.continue({ postData: { ...route.request().postDataJSON(), assigneeId: userId } }),
    { times: 1 },
  );
}

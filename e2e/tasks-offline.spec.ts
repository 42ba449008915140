import type { Page } from '@playwright/test';

import { type Person, setClockOffset } from '../dev/development-api';
import {
  findButton,
  findText,
  goOffline,
  goOnline,
  openTab,
  signIn,
  tapButton,
  waitUntilStored,
} from './support/device';
import { createTestWorkspace, expect, test } from './support/fixtures';
import {
  createTask,
  findCheckbox,
  findTaskRow,
  findTitleField,
  getTask,
  openEditForm,
  openTasks,
  replaceNextAssignee,
  submitNewTask,
  TITLE,
  updateTask,
} from './support/tasks';

async function listAuditedChanges(auditor: Person) {
  const { items } = await auditor.api.get('/audit', { query: { objectType: 'task' } });
  return items.reverse().map(({ action, objectLabel }) => `${action} ${objectLabel}`);
}

/** From the list, and back to it. */
async function renameTask(page: Page, title: string, newTitle: string) {
  await openEditForm(page, title);
  await findTitleField(page).fill(newTitle);
  await tapButton(page, 'Save');
  await expect(findButton(page, 'Edit task')).toBeVisible();
  await tapButton(page, 'Back');
}

/** Lets the server handle the next request for `path`, and drops its response. */
async function dropNextResponse(page: Page, method: string, path: string) {
  let isDropped = false;
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (isDropped || route.request().method() !== method) return route.fallback();
      isDropped = true;
      await route.fetch();
      await route.abort();
    },
  );
}

test('changes made offline survive a restart, and reach the server once each', async ({
  page,
  server,
  workspace,
}) => {
  const { member, auditor } = workspace.people;
  await createTask(member);
  await openTasks(page, member);
  await waitUntilStored(page, TITLE);
  // Only the server is cut off, so that the page itself can load again.
  await page.route(`${server.url}/**`, (route) => route.abort());
  await openTab(page, 'Team');
  await expect(findText(page, /^Offline$/).first()).toBeVisible();
  await openTab(page, 'Mine');

  await submitNewTask(page, 'Order signage');
  await renameTask(page, 'Order signage', 'Order gate signage');
  await renameTask(page, 'Order gate signage', 'Order gate B signage');
  await findCheckbox(page).click();
  await expect(findTaskRow(page)).toBeHidden();
  await page.reload();

  await expect(findTaskRow(page, 'Order gate B signage')).toContainText('Queued');
  await expect(findTaskRow(page)).toBeHidden();
  await tapButton(page, 'Offline: 2 changes will send when you’re back');
  await page.unrouteAll();
  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect((await listAuditedChanges(auditor)).sort()).toEqual([
    `created TSK-1 ${TITLE}`,
    'created TSK-2 Order gate B signage',
    `updated TSK-1 ${TITLE}`,
  ]);
});

test('a task that was never opened can be read offline', async ({ page, workspace }) => {
  await createTask(workspace.people.member, { description: 'Start with aisle 4.' });
  await signIn(page, workspace.people.member);
  await waitUntilStored(page, 'Start with aisle 4.');
  await goOffline(page);
  await openTab(page, 'Tasks');
  await findTaskRow(page).click();
  await expect(findText(page, 'Start with aisle 4.')).toBeVisible();
});

test('an edit whose response was lost does not conflict with itself', async ({
  page,
  workspace,
}) => {
  const { member, auditor } = workspace.people;
  const task = await createTask(member);
  await openTasks(page, member);
  await dropNextResponse(page, 'PATCH', `/tasks/${task.id}`);
  await renameTask(page, TITLE, 'Recount');
  await findCheckbox(page, 'Recount').click();

  await expect.poll(() => getTask(member, task)).toMatchObject({ status: 'done', version: 3 });
  expect(await listAuditedChanges(auditor)).toHaveLength(3);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a conflict during replay opens over another screen, and can be settled later', async ({
  page,
  workspace,
}) => {
  const { member, manager } = workspace.people;
  const task = await createTask(member);
  await openTasks(page, member);
  await expect(findTaskRow(page)).toBeVisible();
  await goOffline(page);
  await renameTask(page, TITLE, 'My title');
  await updateTask(manager, task, { title: 'Their title' });
  await openTab(page, 'More');
  await goOnline(page);

  const sheet = page.getByRole('dialog', { name: 'This task changed' });
  await expect(sheet.getByRole('group', { name: /^Title/ })).toContainText('Their titleMy title');
  await tapButton(sheet, 'Close');
  await tapButton(page, 'Not saved: 1 change needs your attention');
  await tapButton(page, 'Review');
  await tapButton(sheet, 'Keep the newer copy');
  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect(await getTask(member, task)).toMatchObject({ title: 'Their title', version: 2 });
});

test('a refused task holds up no other, and is corrected from the pending changes', async ({
  page,
  server,
  workspace,
}) => {
  const { member, auditor } = workspace.people;
  await openTasks(page, member);
  await goOffline(page);
  await submitNewTask(page, 'First');
  await submitNewTask(page, 'Second');
  await replaceNextAssignee(page, (await createTestWorkspace(server.url)).people.member.id);
  await goOnline(page);

  await expect.poll(() => listAuditedChanges(auditor)).toEqual(['created TSK-1 Second']);
  await expect(findTaskRow(page, 'First')).toContainText('Not saved');
  await tapButton(page, /needs your attention/);
  await expect(findText(page, 'Choose someone in this workspace.')).toBeVisible();
  await tapButton(page, 'Edit');
  await findTitleField(page).fill('First, corrected');
  await tapButton(page, 'Save');
  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect(await listAuditedChanges(auditor)).toContain('created TSK-2 First, corrected');
});

test('case 21: the session and the queue survive a refresh whose response is lost', async ({
  page,
  server,
  workspace,
}) => {
  const { member } = workspace.people;
  const task = await createTask(member);
  await openTasks(page, member);
  await expect(findTaskRow(page)).toBeVisible();
  await goOffline(page);
  await findCheckbox(page).click();
  await setClockOffset(server.url, 3_600);
  await dropNextResponse(page, 'POST', '/auth/refresh');
  const droppedRefresh = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/auth/refresh'),
  );
  await goOnline(page);

  await droppedRefresh;
  await expect.poll(() => getTask(member, task)).toMatchObject({ status: 'done', version: 2 });
  await expect(findText(page, 'No open tasks')).toBeVisible();
});

import type { Page } from '@playwright/test';

import type { CreatedWorkspace } from '../dev/development-api';
import { createSecondWorkspace, openSettings } from './support/accounts';
import { postMessage } from './support/chat';
import {
  findButton,
  findText,
  goOffline,
  goOnline,
  openTab,
  signIn,
  submitCredentials,
  switchWorkspace,
  tapButton,
} from './support/device';
import { expect, test } from './support/fixtures';
import { createTask, findTaskRow, openTasks, submitNewTask, TITLE } from './support/tasks';

type Workspace = CreatedWorkspace<'member' | 'approver'>;

/** Gives the approver an inbox item, a task and a conversation whose texts start with `prefix`. */
async function createRecords({ people: { member, approver } }: Workspace, prefix: string) {
  await createTask(member, { title: `${prefix} task`, assigneeId: approver.id });
  const channel = await member.api.post('/conversations', {
    body: { kind: 'channel', name: `${prefix}-channel`, memberIds: [approver.id] },
  });
  await postMessage(member, channel, `${prefix} message`);
}

async function listTaskTitles({ people }: Workspace) {
  return (await people.approver.api.get('/tasks')).items.map(({ title }) => title);
}

async function signOutWithQueuedTask(page: Page, workspace: Workspace) {
  await openTasks(page, workspace.people.approver);
  await goOffline(page);
  await submitNewTask(page, TITLE);
  await expect(findTaskRow(page)).toBeVisible();
  await openSettings(page);
  await tapButton(page, 'Sign out');
  await expect(findText(page, '1 change hasn’t been sent yet')).toBeVisible();
  await tapButton(page, 'Sign out anyway');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await goOnline(page);
}

test('check 9: after a switch, inbox, tasks and chat show only the second workspace', async ({
  page,
  server,
  workspace,
}) => {
  const second = await createSecondWorkspace(server.url, workspace.people.approver);
  await createRecords(workspace, 'alpha');
  await createRecords(second, 'beta');
  const expectOnlyRecordsOf = async (prefix: string, otherPrefix: string) => {
    for (const [tab, suffix] of [
      ['Inbox', ' task'],
      ['Tasks', ' task'],
      ['Chat', '-channel'],
    ] as const) {
      await openTab(page, tab);
      await expect(findButton(page, new RegExp(prefix + suffix))).toBeVisible();
      await expect(page.getByText(otherPrefix)).toHaveCount(0);
    }
  };
  await signIn(page, workspace.people.approver);
  await expectOnlyRecordsOf('alpha', 'beta');
  await switchWorkspace(page, second.domain);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expectOnlyRecordsOf('beta', 'alpha');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('alpha');
});

test('the picker shows roles and unread counts, and the choice is remembered', async ({
  page,
  server,
  workspace,
}) => {
  const second = await createSecondWorkspace(server.url, workspace.people.approver);
  await createRecords(second, 'beta');
  await page.goto('/');
  await submitCredentials(page, workspace.people.approver);
  await tapButton(page, /Harbor Cold Chain Approver.*1 unread/);
  await expect(findButton(page, /beta task/)).toBeVisible();
  await page.reload();
  await expect(findButton(page, /beta task/)).toBeVisible();
  await openSettings(page);
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Workspace' })).toHaveValue(second.domain);
});

test('the socket follows the switch', async ({ page, server, workspace }) => {
  const second = await createSecondWorkspace(server.url, workspace.people.approver);
  await signIn(page, workspace.people.approver);
  await switchWorkspace(page, second.domain);
  await expect(findText(page, 'Nothing needs you right now.')).toBeVisible();
  await createRecords(workspace, 'alpha');
  await createRecords(second, 'beta');
  await expect(findButton(page, /beta task/)).toBeVisible();
  await expect(page.getByText('alpha')).toHaveCount(0);
});

test('a queued change waits for its own workspace', async ({ page, server, workspace }) => {
  const second = await createSecondWorkspace(server.url, workspace.people.approver);
  await openTasks(page, workspace.people.approver);
  const json = { code: 'internal_error', message: 'Try again.' };
  await page.route(`${server.url}/tasks`, (route) => route.fulfill({ status: 500, json }));
  await submitNewTask(page, TITLE);
  await expect(findTaskRow(page)).toBeVisible();
  await switchWorkspace(page, second.domain);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await page.unrouteAll();
  await openTab(page, 'Tasks');
  await submitNewTask(page, 'Defrost bay 2');
  await expect.poll(() => listTaskTitles(second)).toEqual(['Defrost bay 2']);
  await switchWorkspace(page, workspace.domain);
  await expect.poll(() => listTaskTitles(workspace)).toEqual([TITLE]);
});

test('a queued change survives a sign-out, and is sent when its user returns', async ({
  page,
  workspace,
}) => {
  await signOutWithQueuedTask(page, workspace);
  await submitCredentials(page, workspace.people.approver);
  await expect.poll(() => listTaskTitles(workspace)).toEqual([TITLE]);
});

test('case 6: after an offline sign-out, the next user sees and sends nothing of the last', async ({
  page,
  workspace,
}) => {
  const { approver, auditor } = workspace.people;
  await signOutWithQueuedTask(page, workspace);
  const listDeviceNames = async () =>
    (await approver.api.get('/account/devices')).items.map(({ name }) => name);
  await expect.poll(listDeviceNames).not.toContain('Browser preview');

  await submitCredentials(page, auditor);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(TITLE);
  await openTab(page, 'Tasks');
  await submitNewTask(page, 'Check the ledger');
  const listAllTitles = async () =>
    (await auditor.api.get('/tasks', { query: { scope: 'team' } })).items.map(({ title }) => title);
  await expect.poll(listAllTitles).toEqual(['Check the ledger']);
});

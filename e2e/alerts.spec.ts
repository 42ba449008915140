import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { setClockOffset } from '../dev/development-api';
import { getTimeInHours } from '../dev/seed/history';
import { createSecondWorkspace, openSettings } from './support/accounts';
import { createApproval, decideApproval, SUBJECT } from './support/approvals';
import {
  findButton,
  findTab,
  findText,
  goOffline,
  goOnline,
  signIn,
  submitCredentials,
  tapButton,
} from './support/device';
import { expect, test, type TestWorkspace } from './support/fixtures';
import {
  answerBiometricPrompt,
  enableBiometricLock,
  findBiometricPrompt,
  leaveAppForMinutes,
} from './support/lock';
import {
  configurePushGateway,
  listPushes,
  readPushState,
  tapPush,
  waitUntilRegistered,
} from './support/pushes';
import { createRequestWorkspace, REQUEST_TITLE } from './support/requests';

const HOUR_SECONDS = 3600;

async function createMemberRequest({ people: { member } }: TestWorkspace) {
  const { items } = await member.api.get('/request-types');
  const body = { clientId: randomUUID(), typeId: items[0]!.id, title: REQUEST_TITLE, fields: {} };
  return member.api.post('/requests', { body });
}

/** A second workspace of the approver, with one approval waiting for them. */
async function createSecondApproval(serverUrl: string, { people }: TestWorkspace) {
  const second = await createSecondWorkspace(serverUrl, people.approver);
  const body = {
    clientId: randomUUID(),
    subject: 'Reefer rental',
    summary: '',
    approverIds: [second.people.approver.id],
    deadline: getTimeInHours(10),
  };
  return { id: second.id, approval: await second.people.member.api.post('/approvals', { body }) };
}

function buildApprovalPayload(targetId: string, workspaceId?: string) {
  return { type: 'approval_needed', targetType: 'approval', targetId, workspaceId } as const;
}

function findHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('check 8: an SLA-risk push reaches the manager, and opens the request', async ({
  page,
  server,
}) => {
  const workspace = await createRequestWorkspace(server.url);
  const { manager } = workspace.people;
  const request = await createMemberRequest(workspace);
  await signIn(page, manager);
  const token = await waitUntilRegistered(page);

  await setClockOffset(server.url, 9 * HOUR_SECONDS);
  const pushes = await listPushes(server.url, manager);
  expect(pushes).toMatchObject([
    { token, payload: { type: 'sla_risk', targetType: 'request', targetId: request.id } },
  ]);
  await tapPush(page, pushes[0]!.payload);
  await expect(findHeading(page, 'REQ-1')).toBeVisible();
  await expect(findText(page, REQUEST_TITLE)).toBeVisible();
  await expect(findText(page, 'SLA at risk')).toBeVisible();
});

test('case 4: a push that launches the locked app opens after unlock and refresh', async ({
  page,
  server,
}) => {
  const workspace = await createRequestWorkspace(server.url);
  await createMemberRequest(workspace);
  await signIn(page, workspace.people.manager);
  await waitUntilRegistered(page);
  await enableBiometricLock(page);
  await page.goto('about:blank');

  await setClockOffset(server.url, 9 * HOUR_SECONDS);
  const [push] = await listPushes(server.url, workspace.people.manager);
  await configurePushGateway(page, { launchPayload: push?.payload });
  await page.goto('/');
  await expect(findBiometricPrompt(page)).toBeVisible();
  await expect(page.getByText(REQUEST_TITLE)).toHaveCount(0);

  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await answerBiometricPrompt(page, 'matched');
  expect((await refreshResponse).ok()).toBe(true);
  await expect(findHeading(page, 'REQ-1')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findHeading(page, 'Inbox')).toBeVisible();
});

test('a push tapped behind the lock waits for the unlock', async ({ page, workspace }) => {
  const { id } = await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await enableBiometricLock(page);
  await leaveAppForMinutes(page, 6);
  await expect(findBiometricPrompt(page)).toBeVisible();
  await tapPush(page, buildApprovalPayload(id));
  await expect(page.getByText('APR-1', { exact: true })).toHaveCount(0);
  await answerBiometricPrompt(page, 'matched');
  await expect(findHeading(page, 'APR-1')).toBeVisible();
});

test('case 5: a push from another workspace switches to it', async ({
  page,
  server,
  workspace,
}) => {
  const { approver } = workspace.people;
  const firstApproval = await createApproval(workspace);
  await signIn(page, approver);
  await waitUntilRegistered(page);
  await tapPush(page, buildApprovalPayload(firstApproval.id));
  await expect(findHeading(page, 'APR-1')).toBeVisible();

  await createSecondApproval(server.url, workspace);
  await setClockOffset(server.url, 0);
  await tapPush(page, (await listPushes(server.url, approver)).at(-1)!.payload);
  await expect(findText(page, 'Reefer rental')).toBeVisible();
  await expect(findButton(page, 'Approve')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findHeading(page, 'Inbox')).toBeVisible();
  await expect(page.getByText(SUBJECT)).toHaveCount(0);
});

test('case 6: after an offline sign-out, the token moves to the next user', async ({
  page,
  server,
  workspace,
}) => {
  const { approver, manager } = workspace.people;
  await signIn(page, approver);
  const token = await waitUntilRegistered(page);
  await openSettings(page);
  await goOffline(page);
  await tapButton(page, 'Sign out');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  expect((await readPushState(page)).registration).toBeNull();

  // The server never hears of the sign-out, so only the move of the token can end the pushes.
  await page.route('**/auth/logout', (route) => route.fulfill({ status: 204 }));
  await goOnline(page);
  await submitCredentials(page, manager);
  await waitUntilRegistered(page);
  await createApproval(workspace);
  await createApproval(workspace, { approverIds: [manager.id] });
  await setClockOffset(server.url, 0);
  expect(await listPushes(server.url, approver)).toEqual([]);
  expect(await listPushes(server.url, manager)).toMatchObject([{ token }]);
});

test('a push that launches the signed-out app opens after sign-in', async ({ page, workspace }) => {
  const { id } = await createApproval(workspace);
  await configurePushGateway(page, { launchPayload: buildApprovalPayload(id) });
  await page.goto('/');
  await submitCredentials(page, workspace.people.approver);
  await expect(findHeading(page, 'APR-1')).toBeVisible();
});

test('a mailed link opens its target in another workspace', async ({ page, server, workspace }) => {
  const { id, approval } = await createSecondApproval(server.url, workspace);
  await signIn(page, workspace.people.approver);
  await page.goto(`/open?workspaceId=${id}&targetType=approval&targetId=${approval.id}`);
  await expect(findButton(page, 'Approve')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findHeading(page, 'Inbox')).toBeVisible();
});

test('a mailed link opens after sign-in', async ({ page, workspace }) => {
  const { id } = await createApproval(workspace);
  await page.goto(`/open?workspaceId=${workspace.id}&targetType=approval&targetId=${id}`);
  await submitCredentials(page, workspace.people.approver);
  await expect(findHeading(page, 'APR-1')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findHeading(page, 'Inbox')).toBeVisible();
});

test('a push for a decided, missing or forbidden target says so', async ({ page, workspace }) => {
  const { approver, manager, admin } = workspace.people;
  const decided = await decideApproval(approver, await createApproval(workspace), 'approved');
  const forbidden = await createApproval(workspace, { approverIds: [manager.id, admin.id] });
  await signIn(page, approver);
  await tapPush(page, buildApprovalPayload(decided.id));
  await expect(findText(page, /^Approved$/)).toBeVisible();
  await tapPush(page, buildApprovalPayload(randomUUID()));
  await expect(findText(page, 'We couldn’t find that')).toBeVisible();
  await tapPush(page, buildApprovalPayload(forbidden.id));
  await expect(findText(page, 'Not permitted')).toBeVisible();
});

test('a new item raises an alert and the badge, and opening the alert clears it', async ({
  page,
  workspace,
}) => {
  await configurePushGateway(page, { state: { permission: 'granted' } });
  const socketPromise = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await signIn(page, workspace.people.approver);
  await socketPromise;
  await createApproval(workspace);
  await expect
    .poll(() => readPushState(page))
    .toMatchObject({ badgeCount: 1, shownAlerts: [{ title: 'Your approval is needed' }] });
  await tapButton(page, 'Open');
  await expect(findHeading(page, 'APR-1')).toBeVisible();
  await expect.poll(() => readPushState(page)).toMatchObject({ badgeCount: 0 });
});

test('with its category off, an item arrives without a push or an alert', async ({
  page,
  server,
  workspace,
}) => {
  const { approver } = workspace.people;
  await configurePushGateway(page, { state: { permission: 'granted' } });
  await signIn(page, approver);
  await waitUntilRegistered(page);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Approvals' }).click();
  await expect
    .poll(() => approver.api.get('/notification-settings'))
    .toEqual({ mutedCategories: ['approvals'] });
  await tapButton(page, 'Back');
  await createApproval(workspace);
  await expect(findTab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1');
  await setClockOffset(server.url, 0);
  expect(await listPushes(server.url, approver)).toEqual([]);
  expect((await readPushState(page)).shownAlerts).toEqual([]);
});

test('with permission denied, items arrive and Settings links to the system', async ({
  page,
  workspace,
}) => {
  await configurePushGateway(page, { state: { permission: 'denied' } });
  await signIn(page, workspace.people.approver);
  await createApproval(workspace);
  await expect(findButton(page, new RegExp(SUBJECT))).toBeVisible();
  await openSettings(page);
  await tapButton(page, 'Open phone settings');
  expect(await readPushState(page)).toMatchObject({ isSystemSettingsOpen: true, shownAlerts: [] });
});

test('permission is offered once the inbox holds something urgent', async ({
  page,
  server,
  workspace,
}) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await expect(findTab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1');
  await expect(findButton(page, 'Turn on alerts')).toHaveCount(0);
  await setClockOffset(server.url, 9 * HOUR_SECONDS);
  await tapButton(page, 'Turn on alerts');
  await expect.poll(() => readPushState(page)).toMatchObject({ permission: 'granted' });
  await expect(findButton(page, 'Turn on alerts')).toHaveCount(0);
});

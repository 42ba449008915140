import { setClockOffset } from '../dev/development-api';
import { createApproval, SUBJECT } from './support/approvals';
import {
  findButton,
  findText,
  openTab,
  signIn,
  submitCredentials,
  tapButton,
  waitUntilStored,
} from './support/device';
import { createTestWorkspace, expect, test } from './support/fixtures';

test('check 1: a workspace with mobile access off blocks entry and shows no data', async ({
  page,
  server,
}) => {
  const workspace = await createTestWorkspace(server.url, { mobileEnabled: false });
  await page.goto('/');
  await submitCredentials(page, workspace.people.approver);
  await expect(findText(page, 'Mobile access is not enabled for this workspace')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await tapButton(page, 'Sign out');
  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('a wrong password is shown beside its field', async ({ page, workspace }) => {
  await page.goto('/');
  await submitCredentials(page, workspace.people.member, 'wrong');
  await expect(findText(page, 'That email and password don’t match.')).toBeVisible();
});

test('an unknown workspace is shown beside its field', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, { domain: 'missing.example', email: 'a@missing.example' });
  await expect(findText(page, 'We couldn’t find that workspace.')).toBeVisible();
});

test('a link survives sign-in, and Back goes to the inbox', async ({ page, workspace }) => {
  const approval = await createApproval(workspace);
  await page.goto(`/approvals/${approval.id}`);
  await submitCredentials(page, workspace.people.approver);
  await expect(findButton(page, 'Approve')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('an expired access token is refreshed silently, for the socket too', async ({
  page,
  server,
  workspace,
}) => {
  await signIn(page, workspace.people.approver);
  await setClockOffset(server.url, 20 * 60);
  await createApproval(workspace);
  await expect(findText(page, SUBJECT)).toBeVisible();
});

test('a refused refresh returns to sign-in', async ({ page, server, workspace }) => {
  await signIn(page, workspace.people.approver);
  await setClockOffset(server.url, 31 * 24 * 3600);
  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('signing out deletes the cached records', async ({ page, workspace }) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await waitUntilStored(page, SUBJECT);
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(SUBJECT);
});

import { createApproval, SUBJECT } from './support/approvals';
import { openSettings } from './support/accounts';
import {
  findButton,
  findText,
  openTab,
  signIn,
  submitCredentials,
  tapButton,
} from './support/device';
import { expect, test } from './support/fixtures';
import {
  answerBiometricPrompt,
  enableBiometricLock,
  findBiometricPrompt,
  leaveAppForMinutes,
  setAppVisibility,
} from './support/lock';

const INBOX_ROW = new RegExp(SUBJECT);

test.beforeEach(async ({ page, workspace }) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await enableBiometricLock(page);
});

test('check 10: six minutes in the background prompt, and three failures lead to sign-in', async ({
  page,
}) => {
  await leaveAppForMinutes(page, 6);
  await expect(findBiometricPrompt(page)).toBeVisible();
  await expect(findButton(page, INBOX_ROW)).toHaveCount(0);
  for (const message of ['2 tries left', '1 try left']) {
    await answerBiometricPrompt(page, 'failed');
    await expect(findText(page, message)).toBeVisible();
    await tapButton(page, 'Unlock');
  }
  await answerBiometricPrompt(page, 'failed');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('four minutes in the background do not lock', async ({ page }) => {
  await leaveAppForMinutes(page, 4);
  await expect(findButton(page, INBOX_ROW)).toBeVisible();
  await expect(findBiometricPrompt(page)).toHaveCount(0);
});

test('the content is covered while the app is in the background', async ({ page }) => {
  await setAppVisibility(page, 'hidden');
  await expect(findButton(page, INBOX_ROW)).toHaveCount(0);
});

test('a cold start renders no record and stores no readable token until it is unlocked', async ({
  page,
}) => {
  await page.reload();
  await expect(findBiometricPrompt(page)).toBeVisible();
  await expect(page.getByText(SUBJECT)).toHaveCount(0);
  expect(await page.evaluate(() => localStorage.getItem('secure:tokens'))).not.toContain(
    'refreshToken',
  );
  await answerBiometricPrompt(page, 'matched');
  await expect(findButton(page, INBOX_ROW)).toBeVisible();
});

test('a restart does not reset the failure count', async ({ page }) => {
  await page.reload();
  await answerBiometricPrompt(page, 'failed');
  await expect(findText(page, '2 tries left')).toBeVisible();
  await page.reload();
  await answerBiometricPrompt(page, 'failed');
  await expect(findText(page, '1 try left')).toBeVisible();
});

test('typed text survives the lock', async ({ page }) => {
  await openSettings(page);
  await tapButton(page, /Profile/);
  await page.getByRole('textbox', { name: 'Job title' }).fill('Night shift lead');
  await leaveAppForMinutes(page, 6);
  await answerBiometricPrompt(page, 'matched');
  await expect(page.getByRole('textbox', { name: 'Job title' })).toHaveValue('Night shift lead');
});

test('changed biometrics lead to sign-in', async ({ page }) => {
  await page.reload();
  await answerBiometricPrompt(page, 'invalidated');
  await expect(findText(page, 'fingerprints on this phone changed')).toBeVisible();
});

test('"Use password" ends the session on the server too', async ({ page, workspace }) => {
  await page.reload();
  await answerBiometricPrompt(page, 'cancelled');
  await tapButton(page, 'Use password');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  const listDeviceNames = async () =>
    (await workspace.people.approver.api.get('/account/devices')).items.map(({ name }) => name);
  await expect.poll(listDeviceNames).not.toContain('Browser preview');
});

test('signing in again offers the lock that the sign-out turned off', async ({
  page,
  workspace,
}) => {
  await page.reload();
  await answerBiometricPrompt(page, 'invalidated');
  await submitCredentials(page, workspace.people.approver);
  await tapButton(page, 'Turn on');
  await answerBiometricPrompt(page, 'matched');
  await openTab(page, 'More');
  await page.reload();
  await expect(findBiometricPrompt(page)).toBeVisible();
});

import type { Page } from '@playwright/test';

import { setClockOffset, TEST_MFA_SECRET, TEST_PASSWORD } from '../dev/development-api';
import { confirmPassword, enterMfaCode, generateMfaCode, openSettings } from './support/accounts';
import { pickSampleFile } from './support/attachments';
import { findButton, findText, signIn, submitCredentials, tapButton } from './support/device';
import { createTestWorkspace, expect, generateDomain, test } from './support/fixtures';

const NEW_PASSWORD = 'a much longer phrase';

function findInbox(page: Page) {
  return page.getByRole('heading', { name: 'Inbox' });
}

async function createMfaLogin(serverUrl: string) {
  const domain = generateDomain();
  const mfaSecrets = { [`member@${domain}`]: TEST_MFA_SECRET };
  return (await createTestWorkspace(serverUrl, { mfaSecrets }, domain)).people.member;
}

test('a pasted code with a space submits itself', async ({ page, server }) => {
  await page.goto('/');
  await submitCredentials(page, await createMfaLogin(server.url));
  await enterMfaCode(page, generateMfaCode().replace(/^\d{3}/, '$& '));
  await expect(findInbox(page)).toBeVisible();
});

test('five wrong codes start a countdown, after which a code works', async ({ page, server }) => {
  await page.goto('/');
  await submitCredentials(page, await createMfaLogin(server.url));
  const wrongCode = generateMfaCode(TEST_MFA_SECRET, -600);
  for (const message of ['4 tries', '3 tries', '2 tries', '1 try', /Try again in [45]:\d\d/]) {
    await enterMfaCode(page, wrongCode);
    await expect(findText(page, message)).toBeVisible();
  }
  await expect(page.getByRole('textbox', { name: '6-digit code' })).not.toBeEditable();
  await setClockOffset(server.url, 301);
  await page.clock.setSystemTime(Date.now() + 301_000);
  await enterMfaCode(page, generateMfaCode(TEST_MFA_SECRET, 301));
  await expect(findInbox(page)).toBeVisible();
});

test('MFA is turned on in Settings, a recovery code signs in, and it is turned off', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.people.member);
  await openSettings(page);
  await tapButton(page, /Two-step verification/);
  await tapButton(page, 'Turn on');
  await confirmPassword(page, TEST_PASSWORD, 'Continue');
  const secret = await findText(page, /^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await enterMfaCode(page, generateMfaCode(secret.replaceAll(' ', '')));
  const recoveryCode = await findText(page, /^(\w{4}-){3}\w{4}$/)
    .first()
    .innerText();
  await tapButton(page, 'I’ve saved them');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');

  await submitCredentials(page, workspace.people.member);
  await tapButton(page, 'Use a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await tapButton(page, 'Verify');
  await openSettings(page);
  await tapButton(page, /Two-step verification/);
  await expect(findText(page, '9 left')).toBeVisible();
  await tapButton(page, 'Turn off');
  await confirmPassword(page, TEST_PASSWORD, 'Turn off');
  await expect(findButton(page, 'Turn on')).toBeVisible();
});

test('changing the password signs out the other device only', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const otherDevice = await openSecondDevice(workspace.people.member);
  await signIn(page, workspace.people.member);
  await openSettings(page);
  await tapButton(page, 'Change password');
  await page.getByLabel('Current password').fill('wrong');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Save password');
  await expect(findText(page, 'That isn’t your current password.')).toBeVisible();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await tapButton(page, 'Save password');
  await expect(findText(otherDevice, 'You were signed out.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a device is signed out from another', async ({ page, workspace, openSecondDevice }) => {
  const otherDevice = await openSecondDevice(workspace.people.member);
  await signIn(page, workspace.people.member);
  await openSettings(page);
  await tapButton(page, 'Signed-in devices');
  await tapButton(page, 'Sign out Browser preview');
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await expect(findButton(otherDevice, 'Sign in')).toBeVisible();
  await expect(findButton(page, 'Sign out Browser preview')).toHaveCount(0);
});

test('a forgotten password is replaced through the mailed link', async ({
  page,
  request,
  server,
  workspace,
}) => {
  const { member } = workspace.people;
  await page.goto('/');
  await tapButton(page, 'Forgot your password?');
  await page.getByRole('dialog').getByRole('textbox', { name: 'Email' }).fill(member.email);
  await tapButton(page, 'Send link');
  await expect(findText(page, 'a link is on its way')).toBeVisible();

  await setClockOffset(server.url, 0);
  const mail: { to: string; body: string }[] = await (
    await request.get(`${server.url}/dev/mail`)
  ).json();
  await page.goto(mail.find(({ to }) => to === member.email)!.body.match(/http\S+/)![0]);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();

  await page.goto('/');
  await submitCredentials(page, member, NEW_PASSWORD);
  await expect(findInbox(page)).toBeVisible();
});

test('a new name and photo show in the identity card', async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await openSettings(page);
  await tapButton(page, /Profile/);
  await tapButton(page, 'Add photo');
  await pickSampleFile(page, 'image');
  await expect(findButton(page, 'Remove photo')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Priya Nair-Berg');
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, 'Priya Nair-Berg')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveCount(1);
});

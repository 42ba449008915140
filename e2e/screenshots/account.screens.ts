import { TEST_MFA_SECRET, TEST_PASSWORD } from '../../dev/development-api';
import { confirmPassword, enterMfaCode, generateMfaCode, openSettings } from '../support/accounts';
import { pickSampleFile } from '../support/attachments';
import {
  findButton,
  findText,
  openTab,
  signIn,
  submitCredentials,
  tapButton,
} from '../support/device';
import { expect } from '../support/fixtures';
import { answerBiometricPrompt, enableBiometricLock, leaveAppForMinutes } from '../support/lock';
import { captureScreen, test } from '../support/screenshots';

test('MFA at sign-in', async ({ page, sample }) => {
  await page.goto('/');
  await submitCredentials(page, sample.people.nadia);
  await enterMfaCode(page, '482');
  await captureScreen(page, 'mfa-code');
  for (const message of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterMfaCode(page, generateMfaCode(TEST_MFA_SECRET, -600));
    await expect(findText(page, message)).toBeVisible();
  }
  await captureScreen(page, 'mfa-wrong-code');
  await tapButton(page, 'Use a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill('k7mp-x2qd-9wte-h4bn');
  await captureScreen(page, 'mfa-recovery-code');
  await tapButton(page, 'Verify');
  await tapButton(page, 'Use my authenticator app');
  await expect(findText(page, 'Try again in')).toBeVisible();
  await captureScreen(page, 'mfa-locked');
});

test('forgotten password', async ({ page, sample, server }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(sample.people.maya.email);
  await tapButton(page, 'Forgot your password?');
  await captureScreen(page, 'forgot-password');
  await tapButton(page, 'Send link');
  await expect(findButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'forgot-password-sent');
  await page.goto(`${server.url}/forgot-password`);
  await captureScreen(page, 'forgot-password-page');
});

test('workspaces', async ({ page, sample }) => {
  await page.goto('/');
  await submitCredentials(page, sample.people.maya);
  await expect(findButton(page, /Northgate/)).toBeVisible();
  await captureScreen(page, 'workspace-picker');
  await tapButton(page, /Northgate/);
  await openTab(page, 'More');
  await expect(findButton(page, 'Switch workspace')).toBeVisible();
  await captureScreen(page, 'more-with-switch');
  await tapButton(page, 'Switch workspace');
  await captureScreen(page, 'workspace-switcher');
});

test('lock', async ({ page, workspace }) => {
  await signIn(page, workspace.people.manager);
  await enableBiometricLock(page);
  await leaveAppForMinutes(page, 6);
  await answerBiometricPrompt(page, 'failed');
  await captureScreen(page, 'lock');
  await tapButton(page, 'Unlock');
  await answerBiometricPrompt(page, 'invalidated');
  await captureScreen(page, 'sign-in-after-lock');
  await submitCredentials(page, workspace.people.manager);
  await expect(findButton(page, 'Turn on')).toBeVisible();
  await captureScreen(page, 'lock-offer');
});

test('account settings', async ({ page, workspace, openSecondDevice }) => {
  await openSecondDevice(workspace.people.manager);
  await signIn(page, workspace.people.manager);
  await openSettings(page);
  await findButton(page, 'Signed-in devices').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings');
  await tapButton(page, 'Signed-in devices');
  await captureScreen(page, 'devices');
  await tapButton(page, 'Back');
  await tapButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await tapButton(page, 'Back');
  await tapButton(page, /Profile/);
  await tapButton(page, 'Add photo');
  await pickSampleFile(page, 'image');
  await expect(findButton(page, 'Remove photo')).toBeVisible();
  await captureScreen(page, 'profile');
});

test('MFA enrollment', async ({ page, workspace }) => {
  await signIn(page, workspace.people.manager);
  await page.goto('/account/two-step');
  await expect(findButton(page, 'Turn on')).toBeVisible();
  await captureScreen(page, 'two-step-off');
  await tapButton(page, 'Turn on');
  await captureScreen(page, 'two-step-password');
  await confirmPassword(page, TEST_PASSWORD, 'Continue');
  const secret = await findText(page, /^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await captureScreen(page, 'two-step-enrollment');
  await enterMfaCode(page, generateMfaCode(secret.replaceAll(' ', '')));
  await expect(findButton(page, 'Copy codes')).toBeVisible();
  await captureScreen(page, 'two-step-recovery-codes');
  await tapButton(page, 'I’ve saved them');
  await captureScreen(page, 'two-step-on');
});

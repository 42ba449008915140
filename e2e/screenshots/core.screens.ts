import { mobileDisabledWorkspace } from '../../dev/seed/workspaces';
import {
  findButton,
  findText,
  goOffline,
  openTab,
  signIn,
  submitCredentials,
  swipeRow,
  tapButton,
} from '../support/device';
import { expect } from '../support/fixtures';
import { configurePushGateway } from '../support/pushes';
import { captureScreen, test } from '../support/screenshots';

test('sign-in', async ({ page, sample }) => {
  await page.goto('/');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await submitCredentials(page, sample.people.maya, 'wrong password');
  await expect(findText(page, 'don’t match')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
  await submitCredentials(page, {
    ...mobileDisabledWorkspace,
    ...mobileDisabledWorkspace.members.felix,
  });
  await expect(findButton(page, 'Sign out')).toBeVisible();
  await captureScreen(page, 'mobile-access-disabled');
});

test('inbox', async ({ page, sample }) => {
  await configurePushGateway(page, { state: { permission: 'granted' } });
  await signIn(page, sample.people.maya);
  await captureScreen(page, 'inbox');
  await swipeRow(findButton(page, /Emergency repair/), 'left');
  await captureScreen(page, 'inbox-snooze');
  await tapButton(page, 'Close');
  await goOffline(page);
  await captureScreen(page, 'inbox-offline');
  await openTab(page, 'Snoozed');
  await captureScreen(page, 'offline-without-cache');
});

test('loading, failed and empty', async ({ page, workspace }) => {
  await signIn(page, workspace.people.approver);
  await captureScreen(page, 'inbox-empty');
  await page.route('**/inbox?filter=unread', () => undefined);
  await openTab(page, 'Unread');
  await captureScreen(page, 'loading', { isLoading: true });
  const json = {
    code: 'internal_error',
    message: 'Something went wrong on the server. Try again.',
  };
  await page.route('**/inbox?filter=snoozed', (route) => route.fulfill({ status: 500, json }));
  await openTab(page, 'Snoozed');
  await captureScreen(page, 'load-failed');
  await page.goto('/missing');
  await expect(findButton(page, 'Go to Inbox')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('more and settings', async ({ page, sample }) => {
  await signIn(page, sample.people.ruth);
  await openTab(page, 'More');
  await captureScreen(page, 'more');
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings');
});

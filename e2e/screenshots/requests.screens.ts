import { setClockOffset } from '../../dev/development-api';
import { findText, goOffline, openTab, signIn, tapButton } from '../support/device';
import { expect } from '../support/fixtures';
import {
  chooseMenuAction,
  createRequest,
  createRequestWorkspace,
  EVERY_FIELD,
} from '../support/requests';
import { captureScreen, test } from '../support/screenshots';

test('requester', async ({ page, sample }) => {
  await signIn(page, sample.people.priya);
  await page.goto('/requests');
  await expect(findText(page, 'Replacement scanner batteries')).toBeVisible();
  await captureScreen(page, 'requests-mine');
  await tapButton(page, /Replacement scanner batteries/);
  await captureScreen(page, 'request-waiting');
  await tapButton(page, 'Reply');
  await captureScreen(page, 'request-reply');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, /Dock 5 door seal/);
  await captureScreen(page, 'request-submitted');
  await tapButton(page, 'Back');
  await tapButton(page, /Strip curtain torn/);
  await captureScreen(page, 'request-resolved-late');
});

test('handler', async ({ page, sample }) => {
  await signIn(page, sample.people.leo);
  await page.goto('/requests');
  await openTab(page, 'To handle');
  await captureScreen(page, 'requests-to-handle');
  await tapButton(page, /Scanner down at gate B/);
  await captureScreen(page, 'request-detail');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'request-menu');
  await tapButton(page, 'Wait for requester');
  await captureScreen(page, 'request-wait');
  await tapButton(page, 'Close');
  await chooseMenuAction(page, 'Assign to someone');
  await captureScreen(page, 'request-assign');
  await tapButton(page, 'Close');
  await goOffline(page);
  await captureScreen(page, 'request-offline');
});

test('choosing a type', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await page.goto('/requests/new');
  await expect(findText(page, 'Equipment repair')).toBeVisible();
  await captureScreen(page, 'request-types');
  await tapButton(page, /^Equipment repair/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Dock 3 light is out');
  await tapButton(page, /^Location/);
  await captureScreen(page, 'request-form-choice');
  await page.getByRole('radio', { name: 'Docks' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await captureScreen(page, 'request-form');
});

test('form errors', async ({ page, server }) => {
  const { people } = await createRequestWorkspace(server.url, EVERY_FIELD);
  await signIn(page, people.member);
  await page.goto('/requests/new');
  await tapButton(page, /^Equipment repair/);
  await page.getByRole('textbox', { name: 'Weight' }).fill('heavy');
  await tapButton(page, 'Submit request');
  await captureScreen(page, 'request-form-errors');
  await tapButton(page, /^Needed by/);
  await captureScreen(page, 'request-form-date');
});

test('empty', async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await page.goto('/requests');
  await expect(findText(page, 'No requests yet')).toBeVisible();
  await captureScreen(page, 'requests-empty');
  await tapButton(page, 'Make a request');
  await captureScreen(page, 'request-types-empty');
});

test('breached, with a long title on a narrow phone', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setClockOffset(server.url, -13 * 3600);
  const workspace = await createRequestWorkspace(server.url);
  await createRequest(
    workspace,
    'The scanner at gate B drops its connection. '.repeat(5).slice(0, 200),
  );
  await setClockOffset(server.url, 0);
  await signIn(page, workspace.people.colleague);
  await page.goto('/requests');
  await openTab(page, 'To handle');
  await captureScreen(page, 'requests-narrow');
  await tapButton(page, /The scanner at gate B/);
  await captureScreen(page, 'request-breached-narrow');
});

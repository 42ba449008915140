import { findButton, findText, openTab, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await openTab(page, 'More');
  await tapButton(page, 'Directory');
});

test('search ignores accents and case, and a team narrows the list', async ({ page }) => {
  await page.getByRole('textbox', { name: /^Search by name/ }).fill('ÁDLER');
  await expect(findButton(page, /Ruth Adler/)).toBeVisible();
  await expect(findButton(page, /Tomas Berg/)).toBeHidden();
  await openTab(page, 'Operations');
  await expect(findText(page, 'Nobody matches that')).toBeVisible();
});

test('a profile leads to the manager, whose profile lists their reports', async ({ page }) => {
  await tapButton(page, /Leo Martin/);
  await expect(page.getByRole('heading', { name: 'Leo Martin' })).toBeVisible();
  await tapButton(page, /Maya Okafor/);
  await expect(page.getByRole('heading', { name: 'Direct reports' })).toBeVisible();
  await expect(findButton(page, /Tomas Berg/)).toBeVisible();
});

test('assigning a task from a profile opens the form with that person', async ({ page }) => {
  await tapButton(page, /Leo Martin/);
  await tapButton(page, 'Assign a task');
  await expect(findButton(page, /: Leo Martin$/)).toBeVisible();
});

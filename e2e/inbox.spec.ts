import { createApproval, SUBJECT } from './support/approvals';
import {
  findButton,
  findTab,
  findText,
  openTab,
  signIn,
  swipeRow,
  tapButton,
} from './support/device';
import { expect, test } from './support/fixtures';

const ROW = new RegExp(SUBJECT);

test.beforeEach(async ({ page, workspace }) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await expect(findTab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1');
});

test('swiping right marks an item read, and clears the badge', async ({ page }) => {
  await swipeRow(findButton(page, ROW), 'right');
  await expect(findTab(page, 'Inbox')).toHaveAccessibleName('Inbox');
  await expect(findButton(page, ROW)).not.toHaveAccessibleName(/Unread/);
});

test('swiping left snoozes an item', async ({ page }) => {
  await swipeRow(findButton(page, ROW), 'left');
  await tapButton(page, /^Tomorrow/);
  await expect(findText(page, 'Nothing needs you right now.')).toBeVisible();
  await openTab(page, 'Snoozed');
  await expect(findButton(page, ROW)).toContainText('Snoozed until Tomorrow');
});

test('mark all read empties the Unread filter', async ({ page }) => {
  await tapButton(page, 'Mark all read');
  await openTab(page, 'Unread');
  await expect(findText(page, 'You’re all caught up here.')).toBeVisible();
});

test('a figure tile filters the list', async ({ page }) => {
  await page.getByRole('switch', { name: 'Blocked: 0' }).click();
  await expect(findButton(page, ROW)).toHaveCount(0);
  await page.getByRole('switch', { name: 'To decide: 1' }).click();
  await expect(findButton(page, ROW)).toBeVisible();
});

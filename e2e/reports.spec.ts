import { readFile } from 'node:fs/promises';

import { createApproval, decideApproval, SUBJECT } from './support/approvals';
import { findText, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page, workspace }) => signIn(page, workspace.people.manager));

test('an empty workspace shows an empty state and no chart', async ({ page }) => {
  await page.goto('/reports/approval_speed');
  await expect(findText(page, 'Nothing to report for these days.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^From/ })).toHaveCount(0);
});

test('each bar has a text alternative', async ({ page, workspace }) => {
  await decideApproval(workspace.people.approver, await createApproval(workspace), 'approved');
  await page.goto('/reports/approval_speed');
  await expect(page.getByRole('img', { name: /^From .*: 1 min$/ })).toBeVisible();
});

test('a report exports its records as CSV', async ({ page, workspace }) => {
  await createApproval(workspace);
  await page.goto('/reports/approval_speed');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export as CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(`APR-1,${SUBJECT}`);
});

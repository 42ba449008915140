import { createApproval, decideApproval, SUBJECT } from './support/approvals';
import { findButton, findText, openTab, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';

const APPROVED_ENTRY = new RegExp(`Tomas Berg approved APR-1 ${SUBJECT}`);

test('check 12: an approval made on the phone is in the audit log with device mobile', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await tapButton(page, new RegExp(SUBJECT));
  await tapButton(page, 'Approve');
  await tapButton(page, 'Confirm approval');
  await expect(findText(page, 'APR-1 approved')).toBeVisible();

  const auditorPage = await openSecondDevice(workspace.people.auditor);
  await openTab(auditorPage, 'More');
  await tapButton(auditorPage, 'Audit log');
  await expect(findButton(auditorPage, APPROVED_ENTRY)).toContainText('Mobile');
});

test.describe('with a decided approval', () => {
  test.beforeEach(async ({ page, workspace }) => {
    await decideApproval(workspace.people.approver, await createApproval(workspace), 'approved');
    await signIn(page, workspace.people.auditor);
    await page.goto('/audit');
  });

  test('the actor and type filters narrow the log', async ({ page }) => {
    await tapButton(page, 'Anyone');
    await page.getByRole('radio', { name: /Priya Nair/ }).click();
    await tapButton(page, 'Any type');
    await page.getByRole('radio', { name: 'Approval' }).click();
    await expect(findButton(page, /Mobile|System/)).toHaveText([/Priya Nair created APR-1/]);
  });

  test('the date filter leaves out other days', async ({ page }) => {
    await tapButton(page, 'Any date');
    await page.getByLabel('From', { exact: true }).fill('2020-01-01');
    await page.getByLabel('To', { exact: true }).fill('2020-01-31');
    await tapButton(page, 'Apply');
    await expect(findText(page, 'No entries match.')).toBeVisible();
  });

  test('an entry links to its record', async ({ page }) => {
    await tapButton(page, APPROVED_ENTRY);
    await tapButton(page, 'Open the record');
    await expect(findText(page, 'Decision trail')).toBeVisible();
  });
});

import { getTimeInHours } from '../../dev/seed/history';
import { createApproval, decideApproval } from '../support/approvals';
import { findText, goOffline, openTab, signIn, tapButton } from '../support/device';
import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';

test('queues', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'Approvals');
  await captureScreen(page, 'approvals-pending');
  await openTab(page, 'Escalated');
  await captureScreen(page, 'approvals-escalated');
  await openTab(page, 'Decided');
  await captureScreen(page, 'approvals-decided');
  await tapButton(page, /Agency drivers/);
  await captureScreen(page, 'approval-decided');
});

test('team queue and reassignment', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'Approvals');
  await openTab(page, 'Team');
  await captureScreen(page, 'approvals-team');
  await tapButton(page, /Spare conveyor belts/);
  await captureScreen(page, 'approval-delegated');
  await tapButton(page, 'Reassign');
  await page.getByRole('radio', { name: /Sam Kwan/ }).click();
  await captureScreen(page, 'approval-reassign');
});

test('approving in bulk', async ({ page, workspace }) => {
  const { approver, manager } = workspace.people;
  const buildAmount = (minorUnits: number, currency = 'USD') => ({ minorUnits, currency });
  await createApproval(workspace, {
    amount: buildAmount(1_890_000),
    approverIds: [approver.id, manager.id],
  });
  await createApproval(workspace, { subject: 'Pallet wrap', amount: buildAmount(315_000) });
  const rejected = await createApproval(workspace, {
    subject: 'Rotterdam customs fee',
    amount: buildAmount(64_050, 'EUR'),
  });
  await createApproval(workspace, {
    subject: 'Contractor badge '.repeat(12).slice(0, 200),
    deadline: getTimeInHours(30),
  });
  await signIn(page, approver);
  await openTab(page, 'Approvals');
  await tapButton(page, 'Select');
  for (const name of [/Replace dock/, /Pallet wrap/, /Rotterdam/])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'approvals-selection');
  await tapButton(page, /^Approve 3/);
  await captureScreen(page, 'approvals-bulk-confirmation');
  await decideApproval(approver, rejected, 'rejected');
  await tapButton(page, 'Confirm 3 approvals');
  await expect(findText(page, '2 of 3 approved')).toBeVisible();
  await captureScreen(page, 'approvals-bulk-results');
});

test('time away', async ({ page, sample }) => {
  await signIn(page, sample.people.ines);
  await page.goto('/settings');
  await expect(findText(page, 'covered by Dan Cole')).toBeVisible();
  await captureScreen(page, 'absence-settings');
  await tapButton(page, /^Time away/);
  await captureScreen(page, 'absence-form');
});

test('deciding', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'Approvals');
  await tapButton(page, /Replace dock 3/);
  await captureScreen(page, 'approval-detail');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'approval-menu');
  await tapButton(page, 'Close');
  for (const action of ['Approve', 'Reject']) {
    await tapButton(page, action);
    await captureScreen(page, `approval-${action.toLowerCase()}`);
    await tapButton(page, 'Close');
  }
  await tapButton(page, 'Escalate');
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Above my limit for unplanned work.');
  await captureScreen(page, 'approval-escalate');
  await tapButton(page, 'Close');
  await captureScreen(page, 'sheet-discard');
  await tapButton(page, 'Discard');
  await goOffline(page);
  await captureScreen(page, 'approval-offline');
});

test('requesting', async ({ page, sample }) => {
  await signIn(page, sample.people.priya);
  await openTab(page, 'More');
  await tapButton(page, 'My approval requests');
  await captureScreen(page, 'approvals-requested');
  await tapButton(page, /Shift swap/);
  await tapButton(page, 'Withdraw');
  await captureScreen(page, 'approval-withdraw');
  await page.goto('/approvals/new');
  await tapButton(page, 'Send for approval');
  await captureScreen(page, 'approval-form-errors');
});

test('revising', async ({ page, workspace }) => {
  const returned = await decideApproval(
    workspace.people.approver,
    await createApproval(workspace),
    'changes_requested',
  );
  await signIn(page, workspace.people.member);
  await page.goto(`/approvals/${returned.id}`);
  await expect(findText(page, 'requested changes')).toBeVisible();
  await captureScreen(page, 'approval-changes-requested');
  await tapButton(page, 'Revise and resubmit');
  await page.getByRole('textbox', { name: 'Amount in USD' }).fill('17250');
  await captureScreen(page, 'approval-form');
  await tapButton(page, 'Send for approval');
  await expect(findText(page, 'What changed')).toBeVisible();
  await captureScreen(page, 'approval-revised');
});

test('empty and forbidden', async ({ page, workspace }) => {
  const { id } = await createApproval(workspace);
  await signIn(page, workspace.people.colleague);
  await openTab(page, 'More');
  await tapButton(page, 'My approval requests');
  await captureScreen(page, 'approvals-empty');
  await page.goto(`/approvals/${id}`);
  await expect(findText(page, 'Not permitted')).toBeVisible();
  await captureScreen(page, 'not-permitted');
});

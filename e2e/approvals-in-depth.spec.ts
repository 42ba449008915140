import { setClockOffset } from '../dev/development-api';
import { getTimeInHours } from '../dev/seed/history';
import { createApproval, decideApproval, SUBJECT } from './support/approvals';
import { pickSampleFile } from './support/attachments';
import { findButton, findText, openTab, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';

const ROW = new RegExp(SUBJECT);

test('a manager reassigns an approval from the team queue', async ({ page, workspace }) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.manager);
  await openTab(page, 'Approvals');
  await openTab(page, 'Team');
  await tapButton(page, ROW);
  await tapButton(page, 'Reassign');
  await page.getByRole('radio', { name: /Ruth Adler/ }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Tomas is on nights');
  await tapButton(page, 'Reassign to Ruth Adler');
  await expect(findButton(page, new RegExp(`${SUBJECT}.*Ruth Adler`))).toBeVisible();
});

test('a bulk approval confirms totals per currency, and reports each result', async ({
  page,
  workspace,
}) => {
  const { approver } = workspace.people;
  await createApproval(workspace, { amount: { minorUnits: 10_000, currency: 'USD' } });
  await createApproval(workspace, { amount: { minorUnits: 2550, currency: 'USD' } });
  const rejected = await createApproval(workspace, {
    amount: { minorUnits: 700, currency: 'EUR' },
  });
  await signIn(page, approver);
  await openTab(page, 'Approvals');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, /^Approve 3/);
  await expect(page.getByRole('dialog')).toContainText(/Total in USD\$125\.50Total in EUR€7\.00/);

  await decideApproval(approver, rejected, 'rejected');
  await tapButton(page, 'Confirm 3 approvals');
  await expect(page.getByRole('dialog')).toContainText(/2 of 3 approved.*already rejected this/);
  await tapButton(page, 'Done');
  await expect(findText(page, 'Nothing to decide.')).toBeVisible();
});

test('case 11: a delegate receives a waiting approval, and the trail says why', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await page.goto('/settings');
  await tapButton(page, /^Time away/);
  await page.getByLabel('Last day').fill(getTimeInHours(48).slice(0, 10));
  await tapButton(page, /^Delegate/);
  await page.getByRole('radio', { name: /Maya Okafor/ }).click();
  await tapButton(page, 'Save');
  await expect(findText(page, /Away until \w+ · covered by Maya Okafor/)).toBeVisible();

  const delegatePage = await openSecondDevice(workspace.people.manager);
  await tapButton(delegatePage, ROW);
  await expect(findText(delegatePage, 'Covering while Tomas Berg is away')).toBeVisible();
  await expect(findButton(delegatePage, 'Reject')).toBeEnabled();
});

test('the person picker says who is away and who covers', async ({ page, workspace }) => {
  const { approver, manager, member } = workspace.people;
  const body = { delegateId: manager.id, startsAt: getTimeInHours(-1), endsAt: getTimeInHours(72) };
  await approver.api.put('/me/absence', { body });
  await signIn(page, member);
  await page.goto('/approvals/new');
  await tapButton(page, 'Add an approver');
  await expect(page.getByRole('radio', { name: /Tomas Berg/ })).toContainText(
    /Away until \w+ · covered by Maya Okafor/,
  );
});

test('the detail announces the automatic escalation, and the trail records it', async ({
  page,
  workspace,
  server,
}) => {
  const { id } = await createApproval(workspace);
  await signIn(page, workspace.people.member);
  await page.goto(`/approvals/${id}`);
  await expect(findText(page, /^Escalates /)).toBeVisible();
  await setClockOffset(server.url, 35 * 3600);
  await page.reload();
  await expect(findText(page, 'Escalated to Maya Okafor')).toBeVisible();
});

test('an approval opened after its decision says who decided it', async ({ page, workspace }) => {
  const { id } = await decideApproval(
    workspace.people.approver,
    await createApproval(workspace),
    'approved',
  );
  await signIn(page, workspace.people.manager);
  await page.goto(`/approvals/${id}`);
  await expect(findText(page, /Approved by Tomas Berg.*Nothing is left to decide/)).toBeVisible();
});

test('a file attached in the form is listed on the approval', async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await page.goto('/approvals/new?title=Leveller');
  await tapButton(page, 'Add a file or photo');
  await pickSampleFile(page, 'pdf');
  await tapButton(page, 'Add an approver');
  await page.getByRole('radio', { name: /Tomas Berg/ }).click();
  await tapButton(page, 'Send for approval');
  await expect(page.getByRole('heading', { name: 'APR-1' })).toBeVisible();
  await expect(findButton(page, /\.pdf/)).toBeVisible();
});

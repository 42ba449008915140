import { getTimeInHours } from '../dev/seed/history';
import { createApproval, decideApproval, SUBJECT } from './support/approvals';
import {
  findButton,
  findTab,
  findText,
  goOffline,
  openTab,
  signIn,
  tapButton,
  waitUntilStored,
} from './support/device';
import { expect, test } from './support/fixtures';

const ROW = new RegExp(SUBJECT);

test('an approval asked for on one phone is decided from the inbox of another', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const approverPage = await openSecondDevice(workspace.people.approver);
  await signIn(page, workspace.people.member);
  await openTab(page, 'More');
  await tapButton(page, 'My approval requests');
  await tapButton(page, 'Ask for approval');
  await page.getByRole('textbox', { name: 'Subject' }).fill(SUBJECT);
  await page.getByRole('textbox', { name: 'Amount in USD' }).fill('18,900.50');
  await tapButton(page, 'Add an approver');
  await page.getByRole('radio', { name: /Tomas Berg/ }).click();
  await tapButton(page, 'Send for approval');

  await tapButton(approverPage, ROW);
  await tapButton(approverPage, 'Approve');
  await expect(approverPage.getByRole('dialog')).toContainText('$18,900.50');
  await tapButton(approverPage, 'Confirm approval');

  await expect(findText(approverPage, 'Nothing needs you right now.')).toBeVisible();
  await expect(findText(page, 'Tomas Berg approved')).toBeVisible();
});

test('check 2: rejecting needs a comment, and the trail shows actor and time', async ({
  page,
  workspace,
}) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await openTab(page, 'Approvals');
  await tapButton(page, ROW);
  await tapButton(page, 'Reject');
  await expect(findButton(page, 'Confirm rejection')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Over budget');
  await tapButton(page, 'Confirm rejection');

  await openTab(page, 'Decided');
  await tapButton(page, new RegExp(`${SUBJECT}.*Rejected`));
  await expect(page.getByRole('listitem').last()).toContainText(
    /Tomas Berg rejected.*\d:\d\d.*Over budget/,
  );
  await expect(findButton(page, 'Approve')).toHaveCount(0);
});

test('check 3: a member has no Approvals tab, and a direct link is not permitted', async ({
  page,
  workspace,
}) => {
  const approval = await createApproval(workspace);
  await signIn(page, workspace.people.colleague);
  await expect(findTab(page, 'Approvals')).toHaveCount(0);
  await page.goto(`/approvals/${approval.id}`);
  await expect(findText(page, 'Not permitted')).toBeVisible();
  await expect(findText(page, SUBJECT)).toHaveCount(0);
});

test('the next approval opens after a decision', async ({ page, workspace }) => {
  await createApproval(workspace);
  await createApproval(workspace, { subject: 'Pallet wrap', deadline: getTimeInHours(20) });
  await signIn(page, workspace.people.approver);
  await tapButton(page, ROW);
  await tapButton(page, 'Approve');
  await tapButton(page, 'Confirm approval');
  await expect(page.getByRole('heading', { name: 'APR-2' })).toBeVisible();
});

test('the queue shows an approval arrive and leave without a refresh', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.people.approver);
  await openTab(page, 'Approvals');
  await expect(findText(page, 'Nothing to decide.')).toBeVisible();
  const approval = await createApproval(workspace);
  await expect(findButton(page, ROW)).toBeVisible();
  await decideApproval(workspace.people.approver, approval, 'approved');
  await expect(findText(page, 'Nothing to decide.')).toBeVisible();
});

test('escalating lists the manager first, and reaches their inbox', async ({ page, workspace }) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await tapButton(page, ROW);
  await tapButton(page, 'Escalate');
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Above my limit');
  await tapButton(page, 'Escalate to Maya Okafor');
  await expect
    .poll(async () => (await workspace.people.manager.api.get('/inbox')).items[0]?.reason)
    .toBe('escalated');
});

test('case 12: the loser of two decisions is told who decided', async ({ page, workspace }) => {
  const approval = await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await tapButton(page, ROW);
  await tapButton(page, 'Approve');
  await decideApproval(workspace.people.approver, approval, 'rejected');
  await tapButton(page, 'Confirm approval');
  await expect(findText(page, 'Tomas Berg already rejected this.')).toBeVisible();
});

test('case 13: a decision retried after a lost response makes one event', async ({
  page,
  workspace,
}) => {
  const { id } = await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await page.route('**/decision', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapButton(page, ROW);
  await tapButton(page, 'Approve');
  await tapButton(page, 'Confirm approval');
  await expect(findText(page, 'We can’t reach the server.')).toBeVisible();
  await tapButton(page, 'Confirm approval');
  await expect(findText(page, 'APR-1 approved')).toBeVisible();
  const { items } = await workspace.people.member.api.get('/approvals/{id}/events', {
    path: { id },
  });
  expect(items.map((event) => event.action)).toEqual(['created', 'approved']);
});

test('case 14: a resubmission shows what changed and both trails', async ({ page, workspace }) => {
  await decideApproval(
    workspace.people.approver,
    await createApproval(workspace),
    'changes_requested',
  );
  await signIn(page, workspace.people.member);
  await tapButton(page, ROW);
  await tapButton(page, 'Revise and resubmit');
  await page.getByRole('textbox', { name: 'Summary' }).fill('Two quotes attached.');
  await tapButton(page, 'Send for approval');
  await expect(findText(page, 'Waiting for Tomas Berg')).toBeVisible();
  await expect(findText(page, 'Tomas Berg requested changes')).toBeVisible();
  await expect(findText(page, 'The hydraulic ram failed twice.')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
});

test('the requester withdraws an approval', async ({ page, workspace }) => {
  const { id } = await createApproval(workspace);
  await signIn(page, workspace.people.member);
  await page.goto(`/approvals/${id}`);
  await tapButton(page, 'Withdraw');
  await tapButton(page, 'Withdraw request');
  await expect(findText(page, 'Priya Nair withdrew the request')).toBeVisible();
});

test('leaving an edited form asks first', async ({ page, workspace }) => {
  await signIn(page, workspace.people.approver);
  await openTab(page, 'Approvals');
  await tapButton(page, 'New');
  await page.getByRole('textbox', { name: 'Subject' }).fill(SUBJECT);
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue(SUBJECT);
});

test('after an offline cold start an approval is readable, and cannot be decided', async ({
  page,
  workspace,
}) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.approver);
  await waitUntilStored(page, 'The hydraulic ram failed twice.');
  await goOffline(page);
  await page.reload();
  await tapButton(page, ROW);
  await expect(findText(page, 'The hydraulic ram failed twice.')).toBeVisible();
  await expect(findButton(page, 'Approve')).toBeDisabled();
  await expect(findText(page, 'Decisions need a connection')).toBeVisible();
});

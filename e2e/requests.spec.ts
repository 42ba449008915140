import { setClockOffset } from '../dev/development-api';
import { pickSampleFile } from './support/attachments';
import { findButton, findText, goOffline, openTab, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  confirmSheet,
  createRequest,
  createRequestWorkspace,
  EVERY_FIELD,
  REQUEST_TITLE,
  transitionRequest,
} from './support/requests';

test('a request is submitted with every kind of field', async ({ page, server }) => {
  const { people } = await createRequestWorkspace(server.url, EVERY_FIELD);
  await signIn(page, people.member);
  await openTab(page, 'More');
  await tapButton(page, /^Requests/);
  await tapButton(page, 'New request');
  await tapButton(page, /^Equipment repair/);
  await page.getByRole('textbox', { name: 'Title' }).fill(REQUEST_TITLE);
  await page.getByRole('textbox', { name: 'Asset' }).fill('SC-14');
  await tapButton(page, 'Gate: Choose');
  await page.getByRole('radio', { name: 'Gate B' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('12');
  await page.getByRole('radio', { name: 'No' }).click();
  await tapButton(page, /^Needed by/);
  await page.getByLabel('Date', { exact: true }).fill('2030-03-01');
  await tapButton(page, 'Done');
  await tapButton(page, 'Submit request');

  await expect(page.getByRole('heading', { name: 'REQ-1' })).toBeVisible();
  for (const value of ['SC-14', 'Gate B', '12', 'No', 'Mar 1, 2030'])
    await expect(findText(page, new RegExp(`^${value}$`))).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findButton(page, new RegExp(REQUEST_TITLE))).toBeVisible();
});

test('required fields of another type do not block the form', async ({ page, server }) => {
  const { people } = await createRequestWorkspace(server.url, EVERY_FIELD);
  await signIn(page, people.member);
  await page.goto('/requests/new?title=Badge%20for%20a%20visitor');
  await tapButton(page, /^Equipment repair/);
  await tapButton(page, 'Submit request');
  await expect(findText(page, 'Choose an answer.')).toHaveCount(2);
  await tapButton(page, /^Kind of request/);
  await page.getByRole('radio', { name: /^Site access/ }).click();
  await tapButton(page, 'Submit request');
  await expect(page.getByRole('heading', { name: 'REQ-1' })).toBeVisible();
  await expect(findText(page, 'Badge for a visitor')).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('1,5 is stored as 1.5', async ({ page, server }) => {
    const numberFields = EVERY_FIELD.filter((field) => field.type === 'number');
    const { people } = await createRequestWorkspace(server.url, numberFields);
    await signIn(page, people.member);
    await page.goto('/requests/new?title=Pallet');
    await tapButton(page, /^Equipment repair/);
    await page.getByRole('textbox', { name: 'Weight' }).fill('1,5');
    await tapButton(page, 'Submit request');
    await expect(findText(page, /^1,5$/)).toBeVisible();

    const { items } = await people.member.api.get('/requests');
    const request = await people.member.api.get('/requests/{id}', { path: { id: items[0]!.id } });
    expect(request.fields).toEqual({ weight: 1.5 });
  });
});

test('a handler takes, starts and resolves a request', async ({ page, server }) => {
  const workspace = await createRequestWorkspace(server.url);
  await createRequest(workspace);
  await signIn(page, workspace.people.colleague);
  await page.goto('/requests');
  await openTab(page, 'To handle');
  await tapButton(page, new RegExp(REQUEST_TITLE));
  await tapButton(page, 'Take request');
  await tapButton(page, 'Start work');
  await confirmSheet(page, 'Mark as in progress', 'Spare unit is on the van.');
  await expect(findText(page, 'Spare unit is on the van.')).toBeVisible();
  await tapButton(page, 'Resolve');
  await confirmSheet(page, 'Mark as resolved');
  await expect(findText(page, 'SLA met')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, 'Nothing to handle')).toBeVisible();
});

test('the SLA pauses until the requester replies', async ({ page, server, openSecondDevice }) => {
  const workspace = await createRequestWorkspace(server.url);
  const { colleague, auditor } = workspace.people;
  const { id } = await transitionRequest(colleague, await createRequest(workspace), 'take');
  await signIn(page, colleague);
  await page.goto(`/requests/${id}`);
  await chooseMenuAction(page, 'Wait for requester');
  await confirmSheet(page, 'Ask and pause', 'Can you send a photo?');
  await expect(findText(page, 'SLA paused')).toBeVisible();

  const requesterPage = await openSecondDevice(auditor);
  await tapButton(requesterPage, new RegExp(REQUEST_TITLE));
  await tapButton(requesterPage, 'Reply');
  await tapButton(requesterPage, 'Add a file or photo');
  await pickSampleFile(requesterPage, 'pdf');
  await expect(findButton(requesterPage, 'Remove quote.pdf')).toBeVisible();
  await expect(requesterPage.getByRole('progressbar')).toHaveCount(0);
  await confirmSheet(requesterPage, 'Send reply', 'Here is the quote.');

  await expect(findText(page, 'quote.pdf')).toBeVisible();
  await expect(findText(page, 'SLA paused')).toHaveCount(0);
});

test('the requester reopens a resolved request, then cancels it', async ({ page, server }) => {
  const workspace = await createRequestWorkspace(server.url);
  const { colleague, auditor } = workspace.people;
  const { id } = await transitionRequest(colleague, await createRequest(workspace), 'resolve');
  await signIn(page, auditor);
  await page.goto(`/requests/${id}`);
  await tapButton(page, 'Reopen');
  await expect(findButton(page, 'Reopen request')).toBeDisabled();
  await confirmSheet(page, 'Reopen request', 'It failed again.');
  await chooseMenuAction(page, 'Cancel request');
  await confirmSheet(page, 'Yes, cancel it');
  await expect(page.getByRole('listitem').last()).toContainText('Cancelled');
});

test('a handler assigns a request to a colleague', async ({ page, server }) => {
  const workspace = await createRequestWorkspace(server.url);
  const { id } = await createRequest(workspace);
  await signIn(page, workspace.people.manager);
  await page.goto(`/requests/${id}`);
  await chooseMenuAction(page, 'Assign to someone');
  await page.getByRole('radio', { name: /Leo Martin/ }).click();
  await tapButton(page, 'Assign to Leo Martin');
  await expect(page.getByRole('list')).toContainText('Assigned to Leo Martin');
});

test('a request is at risk by the server’s clock', async ({ page, server }) => {
  const workspace = await createRequestWorkspace(server.url);
  const { id } = await createRequest(workspace);
  await setClockOffset(server.url, 9 * 3600);
  await signIn(page, workspace.people.admin);
  await page.goto(`/requests/${id}`);
  await expect(findText(page, 'SLA at risk')).toBeVisible();
});

test('offline, a request stays readable and its actions are disabled', async ({ page, server }) => {
  const workspace = await createRequestWorkspace(server.url);
  const { id } = await createRequest(workspace);
  await signIn(page, workspace.people.colleague);
  await page.goto(`/requests/${id}`);
  await expect(findButton(page, 'Take request')).toBeEnabled();
  await goOffline(page);
  await expect(findText(page, REQUEST_TITLE)).toBeVisible();
  await expect(findButton(page, 'Take request')).toBeDisabled();
});

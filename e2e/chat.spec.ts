import { randomUUID } from 'node:crypto';

import { pickSampleFile } from './support/attachments';
import {
  buildNumberedBodies,
  createChannel,
  findComposer,
  openConversation,
  openMessageActions,
  postMessage,
  postMessages,
  scrollHistory,
  sendMessage,
} from './support/chat';
import { findButton, findTab, findText, openTab, signIn, tapButton } from './support/device';
import { createTestWorkspace, expect, test } from './support/fixtures';

const PROBLEM = 'Door 7 won’t close';

test('check 6: a message becomes a prefilled task that links back to it', async ({
  page,
  workspace,
}) => {
  await postMessage(workspace.people.colleague, await createChannel(workspace), PROBLEM);
  await signIn(page, workspace.people.member);
  await openConversation(page, 'dispatch');
  await openMessageActions(findText(page, PROBLEM));
  await tapButton(page, 'Create task');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(PROBLEM);
  await tapButton(page, 'Create task');

  await expect(page.getByRole('heading', { name: 'TSK-1' })).toBeVisible();
  await tapButton(page, /From a message by Leo Martin/);
  await expect(page.getByRole('group', { name: 'Linked message' })).toContainText(PROBLEM);
});

for (const { action, taps, field } of [
  { action: 'Create request', taps: [/^Repair/], field: 'Title' },
  { action: 'Ask for approval', taps: [], field: 'Subject' },
]) {
  test(`${action} opens its form with the message's text`, async ({ page, server }) => {
    const requestTypes = [{ name: 'Repair', slaHours: 10, fieldSchema: [] }];
    const workspace = await createTestWorkspace(server.url, { requestTypes });
    await postMessage(workspace.people.colleague, await createChannel(workspace), PROBLEM);
    await signIn(page, workspace.people.member);
    await openConversation(page, 'dispatch');
    await openMessageActions(findText(page, PROBLEM));
    for (const name of [action, ...taps]) await tapButton(page, name);
    await expect(page.getByRole('textbox', { name: field })).toHaveValue(PROBLEM);
  });
}

test('a message shows the status of its task as it changes', async ({ page, workspace }) => {
  const { colleague, member } = workspace.people;
  const message = await postMessage(colleague, await createChannel(workspace), PROBLEM);
  await signIn(page, member);
  await openConversation(page, 'dispatch');
  const { id, version } = await colleague.api.post('/tasks', {
    body: {
      clientId: randomUUID(),
      title: 'Repair door 7',
      assigneeId: colleague.id,
      sourceMessageId: message.id,
    },
  });
  await expect(findButton(page, /Repair door 7/)).toBeVisible();
  await colleague.api.patch('/tasks/{id}', {
    path: { id },
    body: { clientId: randomUUID(), version, status: 'in_progress' },
  });
  await expect(findButton(page, /Repair door 7/)).toContainText('In progress');
});

test('a direct message arrives unread, and its sender sees when it is read', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const colleaguePage = await openSecondDevice(workspace.people.colleague);
  await signIn(page, workspace.people.member);
  await openTab(page, 'Chat');
  await tapButton(page, 'New');
  await page.getByRole('radio', { name: /Leo Martin/ }).click();
  await expect(findText(page, /^Online$/)).toBeVisible();
  await sendMessage(page, PROBLEM);
  await expect(findText(page, /^Sent$/)).toBeVisible();

  await expect(findTab(colleaguePage, 'Chat')).toHaveAccessibleName('Chat, 1');
  await openConversation(colleaguePage, 'Priya Nair');
  await expect(colleaguePage.getByRole('heading', { name: 'New messages' })).toBeVisible();
  await expect(findText(page, /^Read$/)).toBeVisible();
});

test('a channel is created, joined by invitation and left', async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await openTab(page, 'Chat');
  await tapButton(page, 'New');
  await tapButton(page, /New channel/);
  await page.getByRole('textbox', { name: 'Channel name' }).fill('yard');
  await page.getByRole('checkbox', { name: /Leo Martin/ }).click();
  await tapButton(page, 'Create channel');
  await tapButton(page, 'Members');
  await tapButton(page, 'Add people');
  await page.getByRole('checkbox', { name: /Tomas Berg/ }).click();
  await tapButton(page, 'Add 1 person');
  await expect(findText(page, /^3 members/)).toBeVisible();
  await tapButton(page, 'Leave channel');
  await tapButton(page, 'Leave');
  await expect(findText(page, 'No conversations yet')).toBeVisible();
});

test('a mention picked in the composer reaches that person’s inbox', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  await createChannel(workspace);
  await signIn(page, workspace.people.member);
  await openConversation(page, 'dispatch');
  await findComposer(page).pressSequentially('Over to @ma');
  await tapButton(page, 'Mention Maya Okafor');
  await tapButton(page, 'Send');

  const managerPage = await openSecondDevice(workspace.people.manager);
  await tapButton(managerPage, /Over to @Maya Okafor/);
  await expect(managerPage.getByRole('group', { name: 'Linked message' })).toContainText('Over to');
});

test('a link opens an old message, and the history pages both ways from it', async ({
  page,
  workspace,
}) => {
  const { colleague, member } = workspace.people;
  const channel = await createChannel(workspace);
  await postMessages(colleague, channel, buildNumberedBodies(1, 79));
  const { id } = await postMessage(colleague, channel, 'Pallet 80');
  await postMessages(colleague, channel, buildNumberedBodies(81, 320));
  await signIn(page, member);
  await page.goto(`/messages/${id}`);
  await expect(page.getByRole('group', { name: 'Linked message' })).toBeInViewport();

  expect((await scrollHistory(page, 'up', 'Pallet 1')).slice(-80).reverse()).toEqual(
    buildNumberedBodies(1, 80),
  );
  expect((await scrollHistory(page, 'down', 'Pallet 320')).slice(-250)).toEqual(
    buildNumberedBodies(71, 320),
  );
});

test('Jump to latest skips the messages in between', async ({ page, workspace }) => {
  const channel = await createChannel(workspace);
  await postMessages(workspace.people.colleague, channel, buildNumberedBodies(1, 260));
  await signIn(page, workspace.people.member);
  await openConversation(page, 'dispatch');
  await expect(findText(page, /^Pallet 1$/)).toBeInViewport();
  await tapButton(page, 'Jump to latest');
  await expect(findText(page, /^Pallet 260$/)).toBeInViewport();
});

test('a file sent with a caption reaches the other members', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  await createChannel(workspace);
  const colleaguePage = await openSecondDevice(workspace.people.colleague);
  await openConversation(colleaguePage, 'dispatch');
  await signIn(page, workspace.people.member);
  await openConversation(page, 'dispatch');
  await tapButton(page, 'Attach');
  await pickSampleFile(page, 'pdf');
  await expect(findButton(page, 'Remove quote.pdf')).toBeVisible();
  await sendMessage(page, 'The motor is in stock');
  await expect(findText(colleaguePage, 'quote.pdf')).toBeVisible();
  await expect(findText(colleaguePage, 'The motor is in stock')).toBeVisible();
});

test('an admin outside a conversation cannot open it', async ({ page, workspace }) => {
  const { id } = await postMessage(
    workspace.people.member,
    await createChannel(workspace),
    PROBLEM,
  );
  await signIn(page, workspace.people.admin);
  await page.goto(`/messages/${id}`);
  await expect(findText(page, 'Not permitted')).toBeVisible();
});

test('case 24: five lines and Send fit in what a keyboard leaves of a small screen', async ({
  page,
  workspace,
}) => {
  await createChannel(workspace);
  await signIn(page, workspace.people.member);
  await openConversation(page, 'dispatch');
  // 360×640, less a status bar and a 300-point keyboard.
  await page.setViewportSize({ width: 360, height: 316 });
  await findComposer(page).fill('1\n2\n3\n4\n5');
  await expect(findComposer(page)).toBeInViewport({ ratio: 1 });
  await expect(findButton(page, 'Send')).toBeInViewport({ ratio: 1 });
});

import { pickSampleFile, recordVoiceNote } from '../support/attachments';
import {
  createChannel,
  findComposer,
  openConversation,
  openMessageActions,
  postMessage,
  sendMessage,
} from '../support/chat';
import { findText, goOffline, openTab, signIn, tapButton } from '../support/device';
import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';

test('list and conversations', async ({ page, sample, openSecondDevice }) => {
  await openSecondDevice(sample.people.priya);
  await signIn(page, sample.people.maya);
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-list');
  await openConversation(page, 'night-shift');
  await captureScreen(page, 'conversation-unread');
  await tapButton(page, 'Back');
  await openConversation(page, 'maintenance');
  await findComposer(page).pressSequentially('Agreed. @');
  await captureScreen(page, 'conversation-mention');
  await tapButton(page, 'Back');
  await openConversation(page, 'dispatch');
  await captureScreen(page, 'conversation');
  await openMessageActions(findText(page, 'Door 7 won’t close'));
  await captureScreen(page, 'message-actions');
  await tapButton(page, 'Close');
  await goOffline(page);
  await recordVoiceNote(page);
  await expect(findText(page, /^Queued$/)).toBeVisible();
  await captureScreen(page, 'conversation-offline');
});

test('creating and members', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'Chat');
  await tapButton(page, 'New');
  await captureScreen(page, 'chat-new');
  await tapButton(page, /New channel/);
  await page.getByRole('checkbox', { name: /^Dan Cole/ }).click();
  await tapButton(page, 'Create channel');
  await captureScreen(page, 'channel-form');
  await page.goto('/');
  await openConversation(page, 'dispatch');
  await tapButton(page, 'Members');
  await captureScreen(page, 'channel-members');
  await tapButton(page, 'Add people');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'channel-add-members');
  await tapButton(page, 'Close');
  await tapButton(page, 'Leave channel');
  await captureScreen(page, 'channel-leave');
});

test('empty, linked and failed', async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-empty');
  const channel = await createChannel(
    workspace,
    'cold store handover between the late and night shifts',
  );
  await openConversation(page, 'cold store');
  await captureScreen(page, 'conversation-empty');

  const { colleague } = workspace.people;
  const { id } = await postMessage(
    colleague,
    channel,
    '@Priya Nair the log is at https://logs.example/cold-store/2/temperatures?from=monday',
  );
  await postMessage(colleague, channel, 'It stayed under four degrees all night.');
  await page.goto(`/messages/${id}`);
  await expect(findComposer(page)).toBeVisible();
  await captureScreen(page, 'conversation-linked-message');

  const refusal = { code: 'validation_failed', message: 'That file is no longer available.' };
  await page.route(/\/messages$/, (route) => route.fulfill({ status: 422, json: refusal }));
  await sendMessage(page, 'Thanks, filing it now.');
  await tapButton(page, 'Attach');
  await pickSampleFile(page, 'image');
  await findComposer(page).fill('The seal on the inner door\nhas split along the hinge side.');
  await expect(findText(page, /^Failed$/)).toBeVisible();
  await captureScreen(page, 'conversation-failed');
});

import { recordVoiceNote } from './support/attachments';
import {
  buildNumberedBodies,
  createChannel,
  findComposer,
  listMessages,
  openConversation,
  postMessage,
  postMessages,
  scrollHistory,
  sendMessage,
} from './support/chat';
import {
  findText,
  goOffline,
  goOnline,
  openTab,
  signIn,
  tapButton,
  waitUntilStored,
} from './support/device';
import { expect, test } from './support/fixtures';

test('check 7: a voice note recorded offline is queued, then delivered once', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const { member, colleague } = workspace.people;
  const channel = await createChannel(workspace);
  const colleaguePage = await openSecondDevice(colleague);
  await openConversation(colleaguePage, 'dispatch');
  await signIn(page, member);
  await openConversation(page, 'dispatch');
  await goOffline(page);
  await recordVoiceNote(page);
  await expect(findText(page, /^Queued$/)).toBeVisible();

  await goOnline(page);
  await expect(findText(page, /^Read by 1$/)).toBeVisible();
  await expect(findText(colleaguePage, '0:10')).toHaveCount(1);
  expect(await listMessages(colleague, channel)).toMatchObject([
    { attachment: { kind: 'voice', durationSec: 10 } },
  ]);
});

test('case 1: a message whose response was lost is stored once after a restart', async ({
  page,
  workspace,
}) => {
  const { member } = workspace.people;
  const channel = await createChannel(workspace);
  await signIn(page, member);
  await openConversation(page, 'dispatch');
  await page.route(/\/messages$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lostResponse = page.waitForEvent('requestfailed');
  await sendMessage(page, 'Gate B is open');
  await lostResponse;
  const url = page.url();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(url);

  await expect(findText(page, /^Sent$/)).toBeVisible();
  await expect(findText(page, 'Gate B is open')).toHaveCount(1);
  expect(await listMessages(member, channel)).toHaveLength(1);
});

test('case 2: queued messages go out once and in order, however often the network returns', async ({
  page,
  workspace,
}) => {
  const { member } = workspace.people;
  const [dispatch, yard] = [await createChannel(workspace), await createChannel(workspace, 'yard')];
  await signIn(page, member);
  await openConversation(page, 'yard');
  await tapButton(page, 'Back');
  await openConversation(page, 'dispatch');
  await goOffline(page);
  await sendMessage(page, 'A1');
  await sendMessage(page, 'A2');
  await tapButton(page, 'Back');
  await openConversation(page, 'yard');
  await sendMessage(page, 'B1');

  await goOnline(page);
  await page.evaluate(() => setTimeout(() => window.dispatchEvent(new Event('online')), 100));
  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(await listMessages(member, dispatch)).toMatchObject([{ body: 'A1' }, { body: 'A2' }]);
  expect(await listMessages(member, yard)).toMatchObject([{ body: 'B1' }]);
});

test('case 3: 120 messages sent during a stalled socket appear once and in order', async ({
  page,
  workspace,
}) => {
  const { member, colleague } = workspace.people;
  const channel = await createChannel(workspace);
  let isStalled = false;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket.connectToServer().onMessage((packet) => isStalled || socket.send(packet)),
  );
  await page.clock.install();
  await signIn(page, member);
  await openConversation(page, 'dispatch');
  await expect(findText(page, /1 online/)).toBeVisible();
  await postMessage(colleague, channel, 'Pallet 0');
  await expect(findText(page, /^Pallet 0$/)).toBeVisible();

  isStalled = true;
  await postMessages(colleague, channel, buildNumberedBodies(1, 120));
  await expect(findText(page, /^Pallet/)).toHaveCount(1);
  isStalled = false;
  // Past the heartbeat timeout, by which the client detects the stall.
  await page.clock.fastForward('00:46');

  await scrollHistory(page, 'down', 'Pallet 120');
  expect((await scrollHistory(page, 'up', 'Pallet 0')).reverse()).toEqual(
    buildNumberedBodies(0, 120),
  );
});

test('case 23: a draft survives a restart, for that user and conversation only', async ({
  page,
  workspace,
}) => {
  await createChannel(workspace);
  await createChannel(workspace, 'yard');
  await signIn(page, workspace.people.member);
  await openConversation(page, 'dispatch');
  await findComposer(page).fill('Half a thought');
  await waitUntilStored(page, 'Half a thought');

  await page.goto('/');
  await openConversation(page, 'dispatch');
  await expect(findComposer(page)).toHaveValue('Half a thought');
  await tapButton(page, 'Back');
  await openConversation(page, 'yard');
  await expect(findComposer(page)).toBeEmpty();

  await page.goto('/settings');
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await signIn(page, workspace.people.colleague);
  await openConversation(page, 'dispatch');
  await expect(findComposer(page)).toBeEmpty();
});

test('a recent conversation is readable offline without having been opened', async ({
  page,
  workspace,
}) => {
  const channel = await createChannel(workspace);
  await postMessages(workspace.people.colleague, channel, ['Pallet 1', 'Pallet 2']);
  await signIn(page, workspace.people.member);
  await openTab(page, 'Chat');
  await waitUntilStored(page, 'Pallet 1');
  await waitUntilStored(page, 'memberIds');
  await goOffline(page);
  await openConversation(page, 'dispatch');
  await expect(findText(page, /^Pallet 1$/)).toBeVisible();
});

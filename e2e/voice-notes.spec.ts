import { holdRecordButton, recordVoiceNote } from './support/attachments';
import { findButton, findText, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';

const PLAY_BUTTON = 'Play voice note, 0:10';

test.beforeEach(async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await page.goto(`/directory/${workspace.people.colleague.id}`);
  await tapButton(page, 'Message');
});

test('sliding left cancels a recording, and releasing sends one', async ({ page }) => {
  await holdRecordButton(page);
  await page.mouse.move(100, 800, { steps: 5 });
  await expect(page.getByRole('timer')).toBeHidden();
  await page.mouse.up();
  await recordVoiceNote(page);
  await expect(findButton(page, PLAY_BUTTON)).toBeVisible();
  await expect(findButton(page, /^Play voice note/)).toHaveCount(1);
});

test('a tap records hands-free, and the sent note plays with progress', async ({ page }) => {
  await tapButton(page, 'Record a voice note');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await tapButton(page, 'Send voice note');
  await tapButton(page, PLAY_BUTTON);
  await expect(findButton(page, 'Pause voice note')).toContainText(/0:0[1-9]/);
  await tapButton(page, 'Pause voice note');
  await expect(findButton(page, PLAY_BUTTON)).toBeVisible();
});

test('a denied microphone is explained', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('permission:microphone', 'denied'));
  await tapButton(page, 'Record a voice note');
  await expect(findText(page, 'Allow the microphone')).toBeVisible();
});

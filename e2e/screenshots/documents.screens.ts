import { holdRecordButton, pickFile, pickSampleFile } from '../support/attachments';
import { findText, openTab, signIn, tapButton } from '../support/device';
import { openDocumentPicker, openDocuments } from '../support/documents';
import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';

test('documents', async ({ page, sample }) => {
  await openDocuments(page, sample.people.maya);
  await captureScreen(page, 'documents');
  await tapButton(page, /^Leveller quotes/);
  await captureScreen(page, 'document-detail');
  await page.route('**/content?*', () => undefined);
  await tapButton(page, 'Open');
  await captureScreen(page, 'document-downloading');
  await tapButton(page, 'Cancel download');
  await page.unroute('**/content?*');
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'document-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await tapButton(page, /^Dock 3 before/);
  await captureScreen(page, 'document-image');
  await tapButton(page, /^View /);
  await captureScreen(page, 'image-viewer');
});

test('no documents', async ({ page, workspace }) => {
  await openDocuments(page, workspace.people.manager);
  await captureScreen(page, 'documents-empty');
});

test('uploading', async ({ page, workspace }) => {
  await openDocumentPicker(page, workspace.people.manager);
  await pickFile(page, 'Choose a file', {
    name: 'setup.exe',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from('MZ'),
  });
  await captureScreen(page, 'attachment-refused');
  await page.evaluate(() => localStorage.setItem('permission:camera', 'denied'));
  await tapButton(page, 'Take a photo');
  await captureScreen(page, 'attachment-permission');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Add a file or photo');
  await page.route('**/attachments', (route) => route.fulfill({ status: 502 }));
  await pickSampleFile(page, 'image');
  await expect(findText(page, /can’t reach the server/)).toBeVisible();
  await captureScreen(page, 'attachment-failed');
  await page.unroute('**/attachments');
  await tapButton(page, /^Upload .* again$/);
  await expect(findText(page, /^JPG · /)).toBeVisible();
  await expect(findText(page, /^Offline$/)).toHaveCount(0);
  await captureScreen(page, 'document-form');
});

test('directory', async ({ page, sample }) => {
  await signIn(page, sample.people.priya);
  await openTab(page, 'More');
  await tapButton(page, 'Directory');
  await captureScreen(page, 'directory');
  await tapButton(page, /Maya Okafor/);
  await captureScreen(page, 'profile');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/directory/${sample.people.ines.id}`);
  await expect(page.getByRole('heading', { name: 'Inês Duarte' })).toBeVisible();
  await captureScreen(page, 'profile-narrow');
  await page.goto('/directory/unknown');
  await expect(findText(page, 'This person isn’t here')).toBeVisible();
  await captureScreen(page, 'profile-missing');
});

test('recording', async ({ page, workspace }) => {
  await signIn(page, workspace.people.member);
  await page.goto(`/directory/${workspace.people.colleague.id}`);
  await tapButton(page, 'Message');
  await holdRecordButton(page);
  await captureScreen(page, 'voice-held');
  await page.mouse.up();
  await tapButton(page, 'Record a voice note');
  await captureScreen(page, 'voice-hands-free');
});

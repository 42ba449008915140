import { readFile } from 'node:fs/promises';

import { getSampleFilePath } from '../dev/sample-files';
import { pickFile, pickSampleFile } from './support/attachments';
import { findButton, findText, tapButton } from './support/device';
import { openDocumentPicker } from './support/documents';
import { expect, test } from './support/fixtures';

/** An EXIF segment: orientation 6 (rotate a quarter turn), and a GPS directory with a latitude reference. */
const EXIF_SEGMENT = Buffer.from(
  'ffe10040457869660000' +
    '4d4d002a00000008' +
    '0002' +
    '011200030000000100060000' +
    '882500040000000100000026' +
    '00000000' +
    '0001' +
    '00010002000000024e000000' +
    '00000000',
  'hex',
);

function buildFile(name: string, buffer: Buffer) {
  return { name, buffer, mimeType: 'application/octet-stream' };
}

test.beforeEach(({ page, workspace }) => openDocumentPicker(page, workspace.people.manager));

test('case 19: a photo with orientation and GPS tags is sent upright, without them', async ({
  page,
}) => {
  const landscape = await readFile(getSampleFilePath('image'));
  const buffer = Buffer.concat([landscape.subarray(0, 2), EXIF_SEGMENT, landscape.subarray(2)]);
  await pickFile(page, 'Choose a photo', { name: 'IMG_0042.jpeg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('IMG_0042');
  await tapButton(page, 'Add document');
  await expect(findButton(page, 'Open')).toBeVisible();

  const responseEvent = page.waitForResponse(/\/content\?token=/);
  await page.reload();
  const storedPhoto = await page.request.get((await responseEvent).url());
  expect(storedPhoto.headers()['content-type']).toBe('image/jpeg');
  expect((await storedPhoto.body()).includes('Exif')).toBe(false);
  const preview = findButton(page, 'View IMG_0042.jpg').locator('img');
  await expect(preview).toHaveJSProperty('naturalWidth', 900);
  await expect(preview).toHaveJSProperty('naturalHeight', 1200);
});

test('unsupported and oversized files are refused before upload, with the reason', async ({
  page,
}) => {
  const uploadUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/attachments') && uploadUrls.push(request.url()),
  );
  await pickFile(page, 'Choose a file', buildFile('setup.exe', Buffer.from('MZ')));
  await expect(findText(page, '“setup.exe” can’t be attached')).toBeVisible();
  await pickFile(page, 'Choose a file', buildFile('scan.pdf', Buffer.alloc(25 * 1024 * 1024 + 1)));
  await expect(findText(page, 'A file can be at most 25 MB')).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('a file that the server refuses shows its reason', async ({ page }) => {
  await pickFile(page, 'Choose a file', buildFile('invoice.pdf', Buffer.from('MZ\0\0')));
  await expect(findText(page, 'This type of file can’t be attached')).toBeVisible();
});

test('a failed upload blocks the form until it is retried', async ({ page }) => {
  await page.route('**/attachments', (route) => route.abort());
  await pickSampleFile(page, 'pdf');
  await expect(findButton(page, 'Upload quote.pdf again')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Quote');
  await tapButton(page, 'Add document');
  await expect(findText(page, 'A file wasn’t uploaded')).toBeVisible();

  await page.unroute('**/attachments');
  await tapButton(page, 'Upload quote.pdf again');
  await expect(findText(page, /^PDF · /)).toBeVisible();
  await expect(findText(page, 'A file wasn’t uploaded')).toBeHidden();
  await tapButton(page, 'Add document');
  await expect(page.getByRole('heading', { name: 'Quote' })).toBeVisible();
});

test('a denied camera is explained, with a link to the settings', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('permission:camera', 'denied'));
  await tapButton(page, 'Take a photo');
  await expect(page.getByRole('heading', { name: 'Allow the camera' })).toBeVisible();
  await tapButton(page, 'Open settings');
  await expect(findText(page, 'A phone opens its settings here.')).toBeVisible();
});

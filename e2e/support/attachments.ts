import { expect, type FileChooser, type Page } from '@playwright/test';

import { getSampleFilePath, type Sample } from '../../dev/sample-files';

/** Chooses `source` in the open attachment sheet, and answers the browser's file dialog. */
export async function pickFile(
  page: Page,
  source: 'Choose a file' | 'Choose a photo',
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(file);
}

export function pickSampleFile(page: Page, sample: Sample): Promise<void> {
  const source = sample === 'image' ? 'Choose a photo' : 'Choose a file';
  return pickFile(page, source, getSampleFilePath(sample));
}

/** Presses the record button until the timer has counted a second, and leaves it pressed. */
export async function holdRecordButton(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Record a voice note' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

/** The preview's recorder returns the ten-second sample, however long the button is held. */
export async function recordVoiceNote(page: Page): Promise<void> {
  await holdRecordButton(page);
  await page.mouse.up();
}

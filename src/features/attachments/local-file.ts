import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Attachment } from '@/api/schema';
import type { FileStore, PickedFile } from '@/services/media-services';

import { getExtension, getFileType, isSupportedExtension, MEGABYTE } from './file-types';

const MAXIMUM_FILE_BYTES = 25 * MEGABYTE;

/** A file in durable storage on the phone, as plain JSON. `id` is the `clientId` of its upload. */
export type LocalFile = Omit<Attachment, 'mime' | 'sha256'> & { storageKey: string };

/** A file that the server would refuse. `message` is for the user. */
export class RefusedFileError extends Error {}

export function isLocalFile(file: object): file is LocalFile {
  return 'storageKey' in file;
}

/** Checks a picked or recorded file, and moves it to durable storage. */
export async function storeLocalFile(
  files: FileStore,
  userId: string,
  { uri, fileName, durationSec }: PickedFile & { durationSec?: number },
): Promise<LocalFile> {
  const extension = getExtension(fileName);
  if (!isSupportedExtension(extension)) {
    throw new RefusedFileError(t('attachments.errors.unsupported', { name: fileName }));
  }
  const id = randomUUID();
  const storageKey = `${userId}/${id}.${extension}`;
  const bytes = await files.storeFile(uri, storageKey);
  if (bytes === 0 || bytes > MAXIMUM_FILE_BYTES) {
    await files.deleteStoredFile(storageKey);
    const reason = bytes === 0 ? 'empty' : 'tooLarge';
    throw new RefusedFileError(t(`attachments.errors.${reason}`, { name: fileName }));
  }
  const kind = durationSec === undefined ? getFileType(fileName).kind : 'voice';
  return { id, storageKey, kind, fileName, bytes, durationSec: durationSec ?? null };
}

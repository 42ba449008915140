import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type DownloadKey, type FileStore, TransferError } from '../media-services';

const UPLOAD_DIRECTORY_NAME = 'uploads';
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** File systems allow 255 bytes, and a character takes up to four. */
const MAXIMUM_NAME_LENGTH = 60;

function getStoredFile(storageKey: string): File {
  return new File(Paths.document, UPLOAD_DIRECTORY_NAME, storageKey);
}

/** The file keeps its own name, which the system viewer shows, in a directory of its own. */
function getDownloadedFile({ id, fileName }: DownloadKey): File {
  const safeName = fileName.replace(/[/\\:*?"<>|#%[\]^{}`]/g, '_');
  const extension = /\.\w{1,4}$/.exec(safeName)?.[0] ?? '';
  const stem = Array.from(safeName.slice(0, safeName.length - extension.length));
  const name = stem.slice(0, MAXIMUM_NAME_LENGTH).join('') + extension;
  return new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, id, name);
}

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function findUri(file: File): string | null {
  return file.exists ? file.uri : null;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** expo-file-system reports the status of a refused download only in the error's message. */
function parseStatus(error: unknown): number | undefined {
  const status = /has status:? (\d{3})/.exec(String(error))?.[1];
  return status ? Number(status) : undefined;
}

export const fileStore: FileStore = {
  storeFile: async (uri, storageKey) => {
    const destination = createParentDirectory(getStoredFile(storageKey));
    await new File(uri).move(destination);
    return destination.size;
  },
  findStoredUri: async (storageKey) => findUri(getStoredFile(storageKey)),
  deleteStoredFile: async (storageKey) => deleteIfExists(getStoredFile(storageKey)),
  deleteFilesOfOtherUsers: async (userId) => {
    const directory = new Directory(Paths.document, UPLOAD_DIRECTORY_NAME);
    const entries = directory.exists ? directory.list() : [];
    entries.filter((entry) => entry.name !== userId).forEach(deleteIfExists);
  },
  uploadFile: async (storageKey, { url, headers, fields, onProgress, signal }) => {
    try {
      return await getStoredFile(storageKey).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: fields,
        // A background session waits for a network indefinitely, which would block the outbox.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      });
    } catch (error) {
      throw signal?.aborted ? error : new TransferError();
    }
  },
  downloadFile: async (key, { url, headers, onProgress, signal }) => {
    // Android writes in place, so an interrupted download must not have the final name.
    const partialFile = getDownloadedFile({ id: key.id, fileName: randomUUID() });
    try {
      await File.downloadFileAsync(url, createParentDirectory(partialFile), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
    } catch (error) {
      deleteIfExists(partialFile);
      throw signal?.aborted ? error : new TransferError(parseStatus(error));
    }
    const destination = getDownloadedFile(key);
    await partialFile.move(destination, { overwrite: true });
    return destination.uri;
  },
  copyToDownloads: async (storageKey, key) => {
    const destination = createParentDirectory(getDownloadedFile(key));
    await getStoredFile(storageKey).copy(destination, { overwrite: true });
  },
  findDownloadUri: async (key) => findUri(getDownloadedFile(key)),
  clearDownloads: async () => deleteIfExists(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME)),
  openFile: ({ uri, fileName, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: fileName }),
};

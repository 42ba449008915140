import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { TransferError } from '../media-services';
import { fileStore } from './file-store';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const STORAGE_KEY = 'user-1/file-1.pdf';
const DOWNLOAD_KEY = { id: 'attachment-1', fileName: 'Quote.pdf' };
const REQUEST = { url: 'https://server.example/file' };

async function storeSampleFile(storageKey = STORAGE_KEY) {
  const source = new File(Paths.cache, 'picked.pdf');
  source.write('%PDF-1.4');
  return fileStore.storeFile(source.uri, storageKey);
}

/** Writes to the destination before it fails with `error`, as Android does. */
function stubDownload(error?: Error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, destination, options) => {
    const file = destination as File;
    file.write('%PDF');
    options?.onProgress?.({ bytesWritten: 4, totalBytes: 8 });
    if (error) throw error;
    return file;
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.clearDownloads();
  await fileStore.deleteFilesOfOtherUsers('nobody');
});

test('a stored file moves from the cache to the document directory', async () => {
  expect(await storeSampleFile()).toBe(8);
  expect(await fileStore.findStoredUri(STORAGE_KEY)).toContain(Paths.document.uri);
  expect(new File(Paths.cache, 'picked.pdf').exists).toBe(false);
});

test('deleting a stored file twice succeeds', async () => {
  await storeSampleFile();
  await fileStore.deleteStoredFile(STORAGE_KEY);
  await fileStore.deleteStoredFile(STORAGE_KEY);
  expect(await fileStore.findStoredUri(STORAGE_KEY)).toBeNull();
});

test('only the files of other users are deleted at sign-in', async () => {
  await storeSampleFile('user-1/a.pdf');
  await storeSampleFile('user-2/b.pdf');
  await fileStore.deleteFilesOfOtherUsers('user-2');
  expect(await fileStore.findStoredUri('user-1/a.pdf')).toBeNull();
  expect(await fileStore.findStoredUri('user-2/b.pdf')).not.toBeNull();
});

test('an upload is multipart with its fields, and reports progress as a fraction', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
    options?.onProgress?.({ bytesSent: 1, totalBytes: 4 });
    return { status: 415, body: '{}', headers: {} };
  });
  const onProgress = jest.fn();
  const fields = { clientId: 'file-1' };
  const response = await fileStore.uploadFile(STORAGE_KEY, { ...REQUEST, fields, onProgress });
  expect(response.status).toBe(415);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(upload.mock.lastCall?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
  });
});

test('an upload without a response is a TransferError', async () => {
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Network is unreachable'));
  await expect(fileStore.uploadFile(STORAGE_KEY, { ...REQUEST, fields: {} })).rejects.toEqual(
    new TransferError(),
  );
});

test('a download is cached under its own name until the cache is cleared', async () => {
  stubDownload();
  const onProgress = jest.fn();
  const uri = await fileStore.downloadFile(DOWNLOAD_KEY, { ...REQUEST, onProgress });
  expect(uri).toMatch(/attachment-1\/Quote\.pdf$/);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(await fileStore.findDownloadUri(DOWNLOAD_KEY)).toBe(uri);
  await fileStore.clearDownloads();
  expect(await fileStore.findDownloadUri(DOWNLOAD_KEY)).toBeNull();
});

test('an interrupted download leaves no file', async () => {
  stubDownload(new Error('Connection reset'));
  await expect(fileStore.downloadFile(DOWNLOAD_KEY, REQUEST)).rejects.toEqual(new TransferError());
  expect(new Directory(Paths.cache, 'downloads', DOWNLOAD_KEY.id).list()).toEqual([]);
});

test.each(['response has status 401', 'response has status: 401'])(
  'the native message "%s" becomes the status of the error',
  async (message) => {
    stubDownload(new Error(`Unable to download a file: ${message}`));
    await expect(fileStore.downloadFile(DOWNLOAD_KEY, REQUEST)).rejects.toMatchObject({
      status: 401,
    });
  },
);

test('a long name with reserved characters is made safe and keeps its extension', async () => {
  stubDownload();
  const fileName = `../50% #1?${'x'.repeat(240)}.pdf`;
  const uri = await fileStore.downloadFile({ ...DOWNLOAD_KEY, fileName }, REQUEST);
  expect(new File(uri).name).toBe(`.._50_ _1_${'x'.repeat(50)}.pdf`);
  expect(uri).toContain('/downloads/attachment-1/');
});

test('an uploaded file is copied to the download cache', async () => {
  await storeSampleFile();
  await fileStore.copyToDownloads(STORAGE_KEY, DOWNLOAD_KEY);
  expect(await fileStore.findDownloadUri(DOWNLOAD_KEY)).not.toBeNull();
  expect(await fileStore.findStoredUri(STORAGE_KEY)).not.toBeNull();
});

test('a file opens in the system sheet with its type', async () => {
  await fileStore.openFile({ uri: 'file:///a.pdf', fileName: 'a.pdf', mime: 'application/pdf' });
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});

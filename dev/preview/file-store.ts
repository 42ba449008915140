/** Files that wait for upload are in Cache Storage, which survives a reload; downloads are in memory. */
import axios from 'axios';

import { type FileStore, TransferError } from '@/services/media-services';

const downloadUris = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('uploads');
}

async function findBlob(storageKey: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${storageKey}`))?.blob();
}

async function getBlob(storageKey: string): Promise<Blob> {
  const blob = await findBlob(storageKey);
  if (!blob) throw new Error(`No file is stored under storageKey ${storageKey}`);
  return blob;
}

function cacheDownload(id: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  downloadUris.set(id, uri);
  return uri;
}

function throwTransferError(error: unknown): never {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
  throw new TransferError(error.response?.status);
}

export const browserFileStore: FileStore = {
  storeFile: async (uri, storageKey) => {
    const blob = await (await fetch(uri)).blob();
    await (await openCache()).put(`/${storageKey}`, new Response(blob));
    return blob.size;
  },
  findStoredUri: async (storageKey) => {
    const blob = await findBlob(storageKey);
    return blob ? URL.createObjectURL(blob) : null;
  },
  deleteStoredFile: async (storageKey) => {
    await (await openCache()).delete(`/${storageKey}`);
  },
  deleteFilesOfOtherUsers: async (userId) => {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) => !url.includes(`/${userId}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
  uploadFile: async (storageKey, { url, headers, fields, onProgress, signal }) => {
    const form = { ...fields, file: await getBlob(storageKey) };
    const { status, data } = await axios
      .postForm<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      })
      .catch(throwTransferError);
    return { status, body: data };
  },
  downloadFile: async ({ id }, { url, headers, onProgress, signal }) => {
    const { data } = await axios
      .get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      })
      .catch(throwTransferError);
    return cacheDownload(id, data);
  },
  copyToDownloads: async (storageKey, { id }) => {
    cacheDownload(id, await getBlob(storageKey));
  },
  findDownloadUri: async ({ id }) => downloadUris.get(id) ?? null,
  clearDownloads: async () => downloadUris.clear(),
  openFile: async ({ uri, fileName }) =>
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
};

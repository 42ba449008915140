/** Uploads and downloads. The file service bypasses axios, so its failures become `ApiError`s here. */
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { ApiError } from '@/api/api-error';
import type { Attachment, ErrorCode } from '@/api/schema';
import type { Session } from '@/auth/session';
import { type DownloadKey, TransferError, type TransferOptions } from '@/services/media-services';
import type { Services } from '@/services/services';

import { isLocalFile, type LocalFile } from './local-file';

type FileServices = Pick<Services, 'files' | 'serverUrl'>;

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  403: 'not_permitted',
  404: 'not_found',
};

function throwApiError(error: unknown): never {
  if (!(error instanceof TransferError)) throw error;
  if (error.status === undefined) throw new ApiError();
  const code = CODES_BY_STATUS[error.status] ?? 'internal_error';
  throw new ApiError(error.status, { code, message: t('common.errors.unexpected') });
}

/** A proxy's error page is not JSON. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function buildHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

async function getStoredUri({ files }: FileServices, file: LocalFile): Promise<string> {
  const uri = await files.findStoredUri(file.storageKey);
  if (uri) return uri;
  throw new ApiError(422, { code: 'validation_failed', message: t('attachments.errors.missing') });
}

/** Repeating an upload returns the same attachment. The local file stays until `deleteLocalFile`. */
export async function uploadAttachment(
  session: Pick<Session, 'runAuthorized'>,
  services: FileServices,
  file: LocalFile,
  options?: TransferOptions,
): Promise<Attachment> {
  const { files, serverUrl } = services;
  await getStoredUri(services, file);
  const attachment = await session.runAuthorized(async (accessToken) => {
    const { status, body } = await files
      .uploadFile(file.storageKey, {
        ...options,
        url: `${serverUrl}/attachments`,
        headers: buildHeaders(accessToken),
        fields: { clientId: file.id, kind: file.kind, fileName: file.fileName },
      })
      .catch(throwApiError);
    if (status !== 201) throw ApiError.fromResponse(status, parseBody(body));
    return JSON.parse(body) as Attachment;
  });
  // Only saves the sender a download, so a failure does not fail the upload.
  await files.copyToDownloads(file.storageKey, attachment).catch(() => undefined);
  return attachment;
}

export function deleteLocalFile(
  { files }: Pick<Services, 'files'>,
  file: LocalFile,
): Promise<void> {
  return files.deleteStoredFile(file.storageKey);
}

/** Returns the URI of the content on the phone, downloading it unless it is already there. */
export async function loadAttachmentUri(
  { api }: Session,
  services: FileServices,
  attachment: DownloadKey | LocalFile,
  options?: TransferOptions,
): Promise<string> {
  if (isLocalFile(attachment)) return getStoredUri(services, attachment);
  const cachedUri = await services.files.findDownloadUri(attachment);
  if (cachedUri) return cachedUri;
  const link = await api.get('/attachments/{id}/download', {
    path: { id: attachment.id },
    signal: options?.signal,
  });
  return services.files
    .downloadFile(attachment, { ...options, url: services.serverUrl + link.path })
    .catch(throwApiError);
}

/** Downloads the response of the API's `path`, such as an export, and opens the share sheet. */
export async function downloadAndOpen(
  session: Pick<Session, 'runAuthorized'>,
  { files, serverUrl }: FileServices,
  { path, fileName, mime }: { path: string; fileName: string; mime: string },
): Promise<void> {
  const key = { id: randomUUID(), fileName };
  const uri = await session.runAuthorized((accessToken) =>
    files
      .downloadFile(key, { url: serverUrl + path, headers: buildHeaders(accessToken) })
      .catch(throwApiError),
  );
  await files.openFile({ uri, fileName, mime });
}

import { useEffect, useRef, useState } from 'react';

import type { Attachment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/services';

import { isLocalFile, type LocalFile } from './local-file';
import { loadAttachmentUri } from './transfers';

type AttachmentOpener = {
  /** Undefined unless a download is running. */
  downloadProgress: number | undefined;
  openAttachment: () => void;
  cancelDownload: () => void;
};

/** Downloads a file and opens it in the system viewer. Unmounting cancels the download. */
export function useOpenAttachment(attachment: Attachment | LocalFile): AttachmentOpener {
  const session = useSession();
  const services = useServices();
  const [downloadProgress, setDownloadProgress] = useState<number>();
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function downloadAndOpen(signal: AbortSignal): Promise<void> {
    setDownloadProgress(0);
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setDownloadProgress(fraction);
    };
    const uri = await loadAttachmentUri(session, services, attachment, {
      signal,
      onProgress,
    }).finally(() => setDownloadProgress(undefined));
    if (signal.aborted) return;
    const mime = isLocalFile(attachment) ? undefined : attachment.mime;
    await services.files.openFile({ uri, fileName: attachment.fileName, mime });
  }

  return {
    downloadProgress,
    openAttachment: () => {
      if (downloadProgress !== undefined) return;
      const { signal } = (controller.current = new AbortController());
      downloadAndOpen(signal).catch((error: unknown) => signal.aborted || showErrorToast(error));
    },
    cancelDownload: () => controller.current?.abort(),
  };
}

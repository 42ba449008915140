import { useEffect, useState } from 'react';

import type { Attachment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { useServices } from '@/services/services';

import type { LocalFile } from './local-file';
import { deleteLocalFile, uploadAttachment } from './transfers';

type Upload = { file: LocalFile; progress: number; error?: unknown };

type Uploads = {
  /** Those that are running or have failed. */
  uploads: Upload[];
  /** Also retries a failed upload. */
  startUpload: (file: LocalFile) => void;
  removeUpload: (file: LocalFile) => void;
};

/** Uploads a form's files, and deletes each local copy when it is sent, removed or abandoned. */
export function useUploads(onUploaded: (attachment: Attachment) => void): Uploads {
  const session = useSession();
  const services = useServices();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [controllers] = useState(() => new Map<LocalFile, AbortController>());
  useEffect(
    () => () => {
      for (const [file, controller] of controllers) {
        controller.abort();
        void deleteLocalFile(services, file);
      }
    },
    [controllers, services],
  );

  function updateUpload(file: LocalFile, changes: Partial<Upload>): void {
    setUploads((all) =>
      all.map((upload) => (upload.file === file ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(file: LocalFile): void {
    controllers.get(file)?.abort();
    controllers.delete(file);
    setUploads((all) => all.filter((upload) => upload.file !== file));
    void deleteLocalFile(services, file);
  }

  function startUpload(file: LocalFile): void {
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(file, controller);
    setUploads((all) => [...all.filter((upload) => upload.file !== file), { file, progress: 0 }]);
    const onProgress = (progress: number): void => updateUpload(file, { progress });
    uploadAttachment(session, services, file, { signal, onProgress }).then(
      (attachment) => {
        if (signal.aborted) return;
        removeUpload(file);
        onUploaded(attachment);
      },
      (error: unknown) => updateUpload(file, { error }),
    );
  }

  return { uploads, startUpload, removeUpload };
}

import { t } from 'i18next';
import { createStore, useStore } from 'zustand';

import type { Message } from '@/api/schema';
import type { LocalFile } from '@/features/attachments/local-file';
import { deleteLocalFile, uploadAttachment } from '@/features/attachments/transfers';
import { openRecord } from '@/features/navigation/open-record';
import type { HandlerContext, OutboxHandler } from '@/outbox/outbox-entry';

import { cacheMessage } from './message-cache';
import { summarizeMessage } from './presentation';
import { chatKeys } from './queries';

/** The entry's `orderingKey` is the id of the conversation. */
export type MessagePayload = { conversationName: string; body: string; file: LocalFile | null };

/** The outbox sends one message at a time, so there is at most one upload. */
const uploadStore = createStore<{ fileId?: string; fraction?: number }>(() => ({}));

/** From 0 to 1 while the file `fileId` is uploading. */
export function useUploadProgress(fileId?: string): number | undefined {
  return useStore(uploadStore, (upload) =>
    upload.fileId === fileId ? upload.fraction : undefined,
  );
}

async function uploadFile(file: LocalFile, { session, services }: HandlerContext): Promise<string> {
  const onProgress = (fraction: number): void =>
    uploadStore.setState({ fileId: file.id, fraction });
  try {
    onProgress(0);
    return (await uploadAttachment(session, services, file, { onProgress })).id;
  } finally {
    uploadStore.setState({}, true);
  }
}

export const messageOutboxHandler: OutboxHandler<MessagePayload, Message> = {
  kind: 'message',
  canSkipRefusedEntries: true,

  async send({ clientId, orderingKey: id, payload: { body, file } }, context) {
    const { api, queryClient } = context.session;
    const attachmentId = file && (await uploadFile(file, context));
    const message = await api.post('/conversations/{id}/messages', {
      path: { id },
      body: { clientId, body, attachmentId },
    });
    // Awaited here, so that the history has the message before it loses the entry.
    await cacheMessage(queryClient, message);
    return message;
  },

  onSent(_entry, _message, { session }) {
    void session.queryClient.invalidateQueries({ queryKey: chatKeys.overview });
  },

  onRemoved({ payload: { file } }, { services }) {
    if (file) void deleteLocalFile(services, file);
  },

  describe: ({ payload: { conversationName, body, file } }) => ({
    icon: 'chatbubble-outline',
    title: summarizeMessage(body, file?.kind),
    subtitle: t('chat.queuedMessage', { name: conversationName }),
  }),

  edit: ({ orderingKey: id }) => openRecord({ type: 'conversation', id }),
};

import type { ReactElement } from 'react';

import type { Attachment } from '@/api/schema';
import { Column } from '@/components/layout';

import type { AttachmentViewProps } from './attachment-card';
import { FileAttachment } from './file-attachment';
import { ImageAttachment } from './image-attachment';
import { VoiceAttachment } from './voice/voice-attachment';

const VIEWS_BY_KIND = { file: FileAttachment, image: ImageAttachment, voice: VoiceAttachment };

/** A local or uploaded file, image or voice note. */
export function AttachmentView(props: AttachmentViewProps): ReactElement {
  const View = VIEWS_BY_KIND[props.attachment.kind];
  // The key keeps a recycled list row from inheriting another attachment's download or playback.
  return <View key={props.attachment.id} {...props} />;
}

export function AttachmentList({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  if (attachments.length === 0) return null;
  return (
    <Column gap="sm">
      {attachments.map((attachment) => (
        <AttachmentView key={attachment.id} attachment={attachment} />
      ))}
    </Column>
  );
}

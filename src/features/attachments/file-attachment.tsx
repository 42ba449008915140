import type { ReactElement } from 'react';

import { AttachmentCard, type AttachmentViewProps } from './attachment-card';
import { FileSummary } from './file-summary';
import { TransferProgress } from './transfer-progress';
import { useOpenAttachment } from './use-open-attachment';

export function FileAttachment({
  attachment,
  uploadProgress,
  ...cardProps
}: AttachmentViewProps): ReactElement {
  const { downloadProgress, openAttachment } = useOpenAttachment(attachment);
  const fraction = uploadProgress ?? downloadProgress;
  const direction = uploadProgress === undefined ? 'downloading' : 'uploading';
  return (
    <AttachmentCard {...cardProps} onPress={openAttachment}>
      <FileSummary
        file={attachment}
        status={
          fraction === undefined ? undefined : (
            <TransferProgress direction={direction} fraction={fraction} />
          )
        }
      />
    </AttachmentCard>
  );
}

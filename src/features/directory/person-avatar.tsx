import type { ReactElement } from 'react';

import { Avatar } from '@/components/avatar';
import { useAttachmentUri } from '@/features/attachments/queries';

import { useDirectory } from './queries';

type AvatarProps = { name: string; size?: number };

/** A member's photo, or their initials. */
export function PersonAvatar({ userId, ...props }: AvatarProps & { userId: string }): ReactElement {
  const member = useDirectory().data?.find(({ id }) => id === userId);
  return <PhotoAvatar {...props} photoId={member?.photoId ?? null} />;
}

export function PhotoAvatar({
  photoId,
  ...props
}: AvatarProps & { photoId: string | null }): ReactElement {
  const { data: uri } = useAttachmentUri(photoId ? { id: photoId, fileName: 'photo.jpg' } : null);
  return <Avatar {...props} uri={uri} />;
}

import type { ReactElement } from 'react';

import { Avatar } from '@/components/avatar';

type Props = { userId: string; name: string; size?: number };

export function PersonAvatar({ name, size }: Props): ReactElement {
  return <Avatar name={name} size={size} />;
}

import type { PropsWithChildren, ReactNode } from 'react';

import type { Permission } from '@/api/schema';
import { useHasPermission } from '@/auth/session-context';

import { NotPermitted } from './query-content';

/** For a screen that a link can open, and that loads nothing which the server would refuse. */
export function PermissionGuard({
  permission,
  children,
}: PropsWithChildren<{ permission: Permission }>): ReactNode {
  return useHasPermission(permission) ? children : <NotPermitted />;
}

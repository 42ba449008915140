import { useEffect } from 'react';

import { useAuth } from '@/auth/auth-context';
import { openRecord } from '@/features/navigation/open-record';
import { useServices } from '@/services/services';

/** Handles pushes whether or not anyone is signed in: opens tapped ones, and ends them on sign-out. */
export function AlertOpenListener(): null {
  const { pushGateway } = useServices();
  const isSignedOut = useAuth((state) => state.phase === 'signedOut');
  useEffect(
    () =>
      pushGateway.onOpen(({ targetType, targetId, workspaceId }) =>
        openRecord({ type: targetType, id: targetId }, { workspaceId }),
      ),
    [pushGateway],
  );
  useEffect(() => {
    if (isSignedOut) void pushGateway.unregister();
  }, [isSignedOut, pushGateway]);
  return null;
}

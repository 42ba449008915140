import type { PropsWithChildren, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { ConflictHost } from '@/features/tasks/conflict/conflict-host';
import { TaskSynchronizer } from '@/features/tasks/task-synchronizer';
import { OutboxProvider } from '@/outbox/outbox-context';

import { OUTBOX_HANDLERS } from './outbox-handlers';

export function OutboxHost({ children }: PropsWithChildren): ReactElement {
  return (
    <OutboxProvider handlers={OUTBOX_HANDLERS}>
      {/* A conflict opens above any sheet that `children` have open. */}
      <Portal.Host>
        {children}
        <ConflictHost />
      </Portal.Host>
      <TaskSynchronizer />
    </OutboxProvider>
  );
}

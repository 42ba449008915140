import type { PropsWithChildren, ReactElement } from 'react';

import { OutboxProvider } from '@/outbox/outbox-context';

import { OUTBOX_HANDLERS } from './outbox-handlers';

export function OutboxHost({ children }: PropsWithChildren): ReactElement {
  return <OutboxProvider handlers={OUTBOX_HANDLERS}>{children}</OutboxProvider>;
}

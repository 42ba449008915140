import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/auth/session-context';
import { useServices } from '@/services/services';

import type { OutboxState } from './entry-store';
import { openOutbox, type Outbox } from './outbox';
import type { OutboxEntry, OutboxHandler } from './outbox-entry';

const OutboxContext = createContext<Outbox | null>(null);
const SIGNED_OUT_STORE = createStore<OutboxState>(() => ({ entries: [] }));

/** Opens the session's outbox and replays it. Children mount once its entries are loaded. */
export function OutboxProvider({
  handlers,
  children,
}: PropsWithChildren<{ handlers: OutboxHandler[] }>): ReactElement | null {
  const session = useSession();
  const services = useServices();
  const [{ outbox, error }, setResult] = useState<{ outbox?: Outbox; error?: unknown }>({});

  useEffect(() => {
    openOutbox(handlers, { session, services }).then(
      (opened) => setResult({ outbox: opened }),
      (loadError: unknown) => setResult({ error: loadError }),
    );
  }, [handlers, session, services]);
  useEffect(() => outbox?.start(), [outbox]);

  // An empty outbox in its place would overwrite the stored entries; the error boundary offers a retry.
  if (error) throw error;
  return outbox ? <OutboxContext value={outbox}>{children}</OutboxContext> : null;
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires an OutboxProvider');
  return outbox;
}

/** Renders again only when the selected value changes, compared shallowly. Empty when signed out. */
export function useOutboxSelector<Value>(select: (entries: OutboxEntry[]) => Value): Value {
  const store = use(OutboxContext)?.store ?? SIGNED_OUT_STORE;
  return useStore(
    store,
    useShallow(({ entries }) => select(entries)),
  );
}

/** Keeps the entries of `handler`, oldest first; with `orderingKey`, only those that have it. */
export function filterEntries<Payload>(
  entries: OutboxEntry[],
  handler: OutboxHandler<Payload>,
  orderingKey?: string,
): OutboxEntry<Payload>[] {
  return entries.filter(
    (entry): entry is OutboxEntry<Payload> =>
      entry.kind === handler.kind && (orderingKey ?? entry.orderingKey) === entry.orderingKey,
  );
}

export function useOutboxEntries<Payload>(
  handler: OutboxHandler<Payload>,
  orderingKey?: string,
): OutboxEntry<Payload>[] {
  return useOutboxSelector((entries) => filterEntries(entries, handler, orderingKey));
}

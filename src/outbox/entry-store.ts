import { createStore, type StoreApi } from 'zustand';

import type { OutboxEntry } from './outbox-entry';
import { loadEntries, saveEntries } from './outbox-storage';

export type OutboxState = { entries: OutboxEntry[] };

export type EntryStore = StoreApi<OutboxState> & {
  /**
   * Applies `change` after every earlier update, and publishes the result once it is stored.
   * If `change` throws or the write fails, it rejects and nothing changes.
   */
  update: (change: (entries: OutboxEntry[]) => OutboxEntry[]) => Promise<void>;
};

export async function openEntryStore(storageKey: string): Promise<EntryStore> {
  const storedEntries = await loadEntries(storageKey);
  const store = createStore<OutboxState>(() => ({ entries: storedEntries }));
  let lastUpdate: Promise<unknown> = Promise.resolve();
  return {
    ...store,
    update: (change) => {
      const update = lastUpdate.then(async () => {
        const entries = change(store.getState().entries);
        if (entries === store.getState().entries) return;
        await saveEntries(storageKey, entries);
        store.setState({ entries });
      });
      lastUpdate = update.catch(() => undefined); // The caller of `update` handles its failure.
      return update;
    },
  };
}

export function patchEntry(
  entries: OutboxEntry[],
  clientId: string,
  patch: Partial<OutboxEntry>,
): OutboxEntry[] {
  return entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...patch } : entry));
}

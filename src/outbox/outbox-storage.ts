import AsyncStorage from '@react-native-async-storage/async-storage';

import type { OutboxEntry } from './outbox-entry';

const KEY_PREFIX = 'outbox:';
/** Raise it, and convert older documents in `parseEntries`, when an entry or a payload changes shape. */
const FORMAT_VERSION = 1;
/** Android cannot read back a row of more than about 2 MB. The rest is room for refusals. */
const MAXIMUM_OUTBOX_BYTES = 1_500_000;

type OutboxDocument = { formatVersion: number; entries: OutboxEntry[] };

export function buildStorageKey(userId: string, workspaceId: string): string {
  return `${KEY_PREFIX}${userId}:${workspaceId}`;
}

/** Returns null for text that is not a document of `FORMAT_VERSION`. */
function parseEntries(text: string): OutboxEntry[] | null {
  try {
    const { formatVersion, entries }: OutboxDocument = JSON.parse(text);
    return formatVersion === FORMAT_VERSION && Array.isArray(entries) ? entries : null;
  } catch {
    return null;
  }
}

/** An unreadable document is moved to a key of its own, so that no later write destroys it. */
export async function loadEntries(storageKey: string): Promise<OutboxEntry[]> {
  const text = await AsyncStorage.getItem(storageKey);
  if (text === null) return [];
  const entries = parseEntries(text);
  if (entries) return entries;
  await AsyncStorage.setItem(`${storageKey}:unreadable:${Date.now()}`, text);
  await AsyncStorage.removeItem(storageKey);
  return [];
}

export function saveEntries(storageKey: string, entries: OutboxEntry[]): Promise<void> {
  const document: OutboxDocument = { formatVersion: FORMAT_VERSION, entries };
  return AsyncStorage.setItem(storageKey, JSON.stringify(document));
}

export function exceedsSizeLimit(entries: OutboxEntry[]): boolean {
  return new TextEncoder().encode(JSON.stringify(entries)).length > MAXIMUM_OUTBOX_BYTES;
}

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Counts the entries of `userId` in all of their workspaces. */
export async function countQueuedChanges(userId: string): Promise<number> {
  const documents = await AsyncStorage.multiGet(await listStorageKeys(`${KEY_PREFIX}${userId}:`));
  return documents.reduce((count, [, text]) => count + (parseEntries(text ?? '')?.length ?? 0), 0);
}

export async function deleteOutboxesOfOtherUsers(userId: string): Promise<void> {
  const keys = await listStorageKeys(KEY_PREFIX);
  const otherKeys = keys.filter((key) => !key.startsWith(`${KEY_PREFIX}${userId}:`));
  if (otherKeys.length > 0) await AsyncStorage.multiRemove(otherKeys);
}

import type { Person } from '../development-api';
import type { SamplePersonKey } from './workspaces';

export type SeedContext = { serverUrl: string; people: Record<SamplePersonKey, Person> };

/** One action in the sample's history. The server's clock is at `hoursAgo` while it runs. */
export type SeedEvent = { hoursAgo: number; run: () => Promise<unknown> };

export function getTimeInHours(hoursFromNow: number): string {
  return new Date(Date.now() + hoursFromNow * 3_600_000).toISOString();
}

// SCAFFOLD
import type { SeedContext, SeedEvent } from './history';

export function listProjectEvents(_context: SeedContext): SeedEvent[] {
  return [];
}

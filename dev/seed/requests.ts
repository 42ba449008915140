// SCAFFOLD
import type { SeedContext, SeedEvent } from './history';

export function listRequestEvents(_context: SeedContext): SeedEvent[] {
  return [];
}

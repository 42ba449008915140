// SCAFFOLD
import type { SeedContext, SeedEvent } from './history';

export function listTaskEvents(_context: SeedContext): SeedEvent[] {
  return [];
}

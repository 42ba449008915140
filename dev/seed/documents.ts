// SCAFFOLD
import type { SeedContext, SeedEvent } from './history';

export function listDocumentEvents(_context: SeedContext): SeedEvent[] {
  return [];
}

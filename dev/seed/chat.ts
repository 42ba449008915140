// SCAFFOLD
import type { SeedContext, SeedEvent } from './history';

export function listChatEvents(_context: SeedContext): SeedEvent[] {
  return [];
}

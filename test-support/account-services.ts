// SCAFFOLD
import type { AccountServices } from '@/services/account-services';

export function createTestAccountServices(): AccountServices {
  return {};
}

// SCAFFOLD
import type { AccountServices } from '@/services/account-services';

export function createPreviewAccountServices(): AccountServices {
  return {};
}

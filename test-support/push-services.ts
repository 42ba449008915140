// SCAFFOLD
import type { PushServices } from '@/services/push-services';

export function createTestPushServices(): PushServices {
  return {};
}

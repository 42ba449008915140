// SCAFFOLD
import type { PushServices } from '@/services/push-services';

export function createNativePushServices(): PushServices {
  return {};
}

// SCAFFOLD
import type { PushServices } from '@/services/push-services';

export function createPreviewPushServices(): PushServices {
  return {};
}

import type { PushServices } from '@/services/push-services';

import { createFakePushGateway } from '../dev/fakes/push-gateway';

export function createTestPushServices(): PushServices {
  return { pushGateway: createFakePushGateway('test-token', { permission: 'granted' }) };
}

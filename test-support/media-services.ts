// SCAFFOLD
import type { MediaServices } from '@/services/media-services';

export function createTestMediaServices(): MediaServices {
  return {};
}

// SCAFFOLD
import type { MediaServices } from '@/services/media-services';

export function createNativeMediaServices(): MediaServices {
  return {};
}

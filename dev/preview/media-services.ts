// SCAFFOLD
import type { MediaServices } from '@/services/media-services';

export function createPreviewMediaServices(): MediaServices {
  return {};
}

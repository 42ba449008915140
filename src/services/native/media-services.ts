import { Linking } from 'react-native';

import type { MediaServices } from '../media-services';
import { createPlayback } from './audio-playback';
import { fileStore } from './file-store';
import { mediaPicker } from './media-picker';
import { useVoiceRecorder } from './voice-recorder';

export function createNativeMediaServices(): MediaServices {
  return {
    picker: mediaPicker,
    files: fileStore,
    useVoiceRecorder,
    createPlayback,
    openPermissionSettings: () => Linking.openSettings(),
  };
}

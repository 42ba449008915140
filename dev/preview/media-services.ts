import { Asset } from 'expo-asset';

import { showToast } from '@/components/toast';
import {
  type DevicePermission,
  type MediaServices,
  PermissionDeniedError,
  type VoiceRecorder,
} from '@/services/media-services';
import { createPlayback } from '@/services/native/audio-playback';
import { mediaPicker } from '@/services/native/media-picker';

import { browserFileStore } from './file-store';

const voiceNote = Asset.fromModule(require('../sample-files/voice-note.m4a'));

/** To see a refusal, set for example `permission:camera` to `denied` in local storage. */
async function requirePermission(permission: DevicePermission): Promise<void> {
  const isDenied = localStorage.getItem(`permission:${permission}`) === 'denied';
  if (isDenied) throw new PermissionDeniedError(permission);
}

/** A browser records WebM, which the server refuses, so every recording is the sample. */
function createSampleRecorder(): VoiceRecorder {
  // Fetched in advance, so that recording works offline.
  const sample = fetch(voiceNote.uri).then((response) => response.blob());
  return {
    startRecording: () => requirePermission('microphone'),
    stopRecording: async () => URL.createObjectURL(await sample),
  };
}

/** The picker and the player are the native ones, whose libraries also work in a browser. */
export function createPreviewMediaServices(): MediaServices {
  const recorder = createSampleRecorder();
  return {
    picker: {
      ...mediaPicker,
      pickPhoto: () => requirePermission('photos').then(mediaPicker.pickPhoto),
      takePhoto: () => requirePermission('camera').then(mediaPicker.takePhoto),
    },
    files: browserFileStore,
    useVoiceRecorder: () => recorder,
    createPlayback,
    openPermissionSettings: async () =>
      showToast({ icon: 'settings-outline', message: 'A phone opens its settings here.' }),
  };
}

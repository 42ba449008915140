import {
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';

import { PermissionDeniedError, type VoiceRecorder } from '../media-services';

/** Mono AAC. The `LOW_QUALITY` preset is AMR on Android, which the server refuses. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

/** Asking pauses an Android activity even when the answer is known, and that would end the hold. */
async function requireMicrophone(): Promise<void> {
  if ((await getRecordingPermissionsAsync()).granted) return;
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('microphone');
}

export function useVoiceRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return {
    startRecording: async () => {
      await requireMicrophone();
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Without options, iOS records over the previous file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    },
    stopRecording: async () => {
      try {
        await recorder.stop();
      } finally {
        // While recording is allowed, iOS plays audio through the earpiece.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      }
      if (!recorder.uri) throw new Error('The recorder has no uri after stop()');
      return recorder.uri;
    },
  };
}

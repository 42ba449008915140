import { renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';

import { PermissionDeniedError } from '../media-services';
import { useVoiceRecorder } from './voice-recorder';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
};

jest.mock('expo-audio', () => ({
  RecordingPresets: jest.requireActual('expo-audio/src/RecordingConstants').RecordingPresets,
  useAudioRecorder: () => mockRecorder,
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const audio = jest.mocked(Audio);

function renderRecorder({ wasGranted = true, isGrantedOnPrompt = true } = {}) {
  const buildResponse = (granted: boolean) => ({ granted }) as Audio.PermissionResponse;
  audio.getRecordingPermissionsAsync.mockResolvedValue(buildResponse(wasGranted));
  audio.requestRecordingPermissionsAsync.mockResolvedValue(buildResponse(isGrantedOnPrompt));
  return renderHook(useVoiceRecorder).result.current;
}

beforeEach(() => jest.clearAllMocks());

test('case 20: each recording is a new file of mono AAC in MP4', async () => {
  await renderRecorder().startRecording();
  expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
  expect(mockRecorder.record).toHaveBeenCalled();
});

test('the microphone is asked for on first use only', async () => {
  await renderRecorder({ wasGranted: false }).startRecording();
  await renderRecorder({ wasGranted: true }).startRecording();
  expect(audio.requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a denied microphone records nothing', async () => {
  const recorder = renderRecorder({ wasGranted: false, isGrantedOnPrompt: false });
  await expect(recorder.startRecording()).rejects.toEqual(new PermissionDeniedError('microphone'));
  expect(mockRecorder.record).not.toHaveBeenCalled();
});

test('stopping returns the recorded file', async () => {
  expect(await renderRecorder().stopRecording()).toBe(mockRecorder.uri);
});

test('a failed stop still leaves the recording audio mode', async () => {
  mockRecorder.stop.mockRejectedValueOnce(new Error('no audio data'));
  await expect(renderRecorder().stopRecording()).rejects.toThrow('no audio data');
  expect(audio.setAudioModeAsync.mock.lastCall?.[0].allowsRecording).toBe(false);
});

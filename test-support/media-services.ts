import type { MediaServices } from '@/services/media-services';

/** Every method is a mock that succeeds, for a test to inspect or override. */
export function createTestMediaServices(): MediaServices {
  const recorder = {
    startRecording: jest.fn(async () => undefined),
    stopRecording: jest.fn(async () => 'file:///cache/recording.m4a'),
  };
  return {
    picker: {
      pickFile: jest.fn(async () => ({ uri: 'file:///cache/quote.pdf', fileName: 'Quote.pdf' })),
      pickPhoto: jest.fn(async () => ({ uri: 'file:///cache/photo.jpg', fileName: 'Photo.jpg' })),
      takePhoto: jest.fn(async () => ({ uri: 'file:///cache/photo.jpg', fileName: 'Photo.jpg' })),
      recoverPhoto: jest.fn(async () => null),
    },
    files: {
      storeFile: jest.fn(async () => 2048),
      findStoredUri: jest.fn(async (storageKey) => `file:///uploads/${storageKey}`),
      deleteStoredFile: jest.fn(async () => undefined),
      deleteFilesOfOtherUsers: jest.fn(async () => undefined),
      uploadFile: jest.fn(async (_, { fields: { clientId, kind, fileName } }) => ({
        status: 201,
        body: JSON.stringify({ id: clientId, kind, fileName, bytes: 2048, durationSec: null }),
      })),
      downloadFile: jest.fn(async ({ id }) => `file:///downloads/${id}`),
      copyToDownloads: jest.fn(async () => undefined),
      findDownloadUri: jest.fn(async () => null),
      clearDownloads: jest.fn(async () => undefined),
      openFile: jest.fn(async () => undefined),
    },
    useVoiceRecorder: () => recorder,
    createPlayback: jest.fn((_, onStatus) => ({
      play: async () => onStatus({ state: 'playing', positionSec: 0 }),
      pause: () => onStatus({ state: 'paused', positionSec: 0 }),
      release: jest.fn(),
    })),
    openPermissionSettings: jest.fn(async () => undefined),
  };
}

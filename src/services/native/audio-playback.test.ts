import { setAudioModeAsync } from 'expo-audio';

import { createPlayback } from './audio-playback';

const mockSubscription = { remove: jest.fn() };
const mockPlayer = {
  addListener: jest.fn((_name: string, _listener: (status: object) => void) => mockSubscription),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

test('a note plays with the silent switch on', async () => {
  await createPlayback('file:///note.m4a', jest.fn()).play();
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
  expect(mockPlayer.play).toHaveBeenCalled();
});

test.each([
  [{ playing: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'unreadable' }, 'failed'],
])('the player status %j is reported as %s', (status, state) => {
  const onStatus = jest.fn();
  createPlayback('file:///note.m4a', onStatus);
  mockPlayer.addListener.mock.lastCall?.[1]({ currentTime: 3, ...status });
  expect(onStatus).toHaveBeenCalledWith({ state, positionSec: 3 });
});

test('releasing frees the native player and its listener', () => {
  createPlayback('file:///note.m4a', jest.fn()).release();
  expect(mockSubscription.remove).toHaveBeenCalled();
  expect(mockPlayer.remove).toHaveBeenCalled();
});

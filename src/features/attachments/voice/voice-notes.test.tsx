import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from '@/services/services';

import { createTestServices } from '../../../../test-support/services';
import type { LocalFile } from '../local-file';
import { useVoicePlayback } from './use-voice-playback';
import { useVoiceRecording } from './use-voice-recording';

jest.mock('@/auth/session-context', () => ({ useSession: () => ({ userId: 'user-1' }) }));
jest.mock('@/components/toast');
jest.useFakeTimers();

const NOTE: LocalFile = {
  id: 'note-1',
  storageKey: 'user-1/note-1.m4a',
  kind: 'voice',
  fileName: 'Voice note.m4a',
  bytes: 2048,
  durationSec: 10,
};

function renderWithServices<Result>(useResult: () => Result, services = createTestServices()) {
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  return renderHook(useResult, { wrapper });
}

async function recordFor(milliseconds: number) {
  const onRecord = jest.fn();
  const recorder = {
    startRecording: async () => undefined,
    stopRecording: jest.fn(async () => 'file:///note.m4a'),
  };
  const view = renderWithServices(
    () => useVoiceRecording({ onRecord, onPermissionDenied: jest.fn() }),
    createTestServices({ useVoiceRecorder: () => recorder }),
  );
  await act(async () => view.result.current.startRecording());
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  return { ...view, onRecord, recorder };
}

test('a sent recording is stored as a voice note with its duration', async () => {
  const { result, onRecord } = await recordFor(10_000);
  await act(async () => result.current.sendRecording());
  expect(onRecord).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'voice', durationSec: 10 }),
  );
});

test('recording stops at two minutes, and the note can still be sent', async () => {
  const { result, onRecord, recorder } = await recordFor(150_000);
  expect(result.current.phase).toBe('stopped');
  await act(async () => result.current.sendRecording());
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(onRecord).toHaveBeenCalledWith(expect.objectContaining({ durationSec: 120 }));
});

test('recording stops when the app goes to the background', async () => {
  const { result } = await recordFor(5_000);
  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'));
  expect(result.current.phase).toBe('stopped');
});

test('a recording of a fraction of a second is not sent', async () => {
  const { result, onRecord } = await recordFor(400);
  await act(async () => result.current.sendRecording());
  expect(onRecord).not.toHaveBeenCalled();
});

test('leaving the screen releases the microphone and sends nothing', async () => {
  const { unmount, onRecord, recorder } = await recordFor(5_000);
  await act(async () => unmount());
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(onRecord).not.toHaveBeenCalled();
});

test('playing a note pauses the one that was playing', async () => {
  const { result } = renderWithServices(() => ({
    first: useVoicePlayback(NOTE),
    second: useVoicePlayback({ ...NOTE, id: 'note-2' }),
  }));
  await act(async () => result.current.first.togglePlayback());
  await act(async () => result.current.second.togglePlayback());
  expect([result.current.first.state, result.current.second.state]).toEqual(['paused', 'playing']);
});

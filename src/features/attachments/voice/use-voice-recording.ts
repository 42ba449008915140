import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/auth/session-context';
import { showToast } from '@/components/toast';
import { PermissionDeniedError } from '@/services/media-services';
import { useServices } from '@/services/services';

import { type LocalFile, storeLocalFile } from '../local-file';
import { pauseVoicePlayback } from './use-voice-playback';

/** Just short of the server's 120 seconds, because stopping takes a moment. */
const MAXIMUM_DURATION_MS = 119_500;
const MINIMUM_DURATION_MS = 700;
const TICK_INTERVAL_MS = 200;

type Recording = { uri: string; durationMs: number };

/** Each step waits for the one before it, so a release can arrive while the microphone opens. */
type Attempt = { startTime: Promise<number>; recording?: Promise<Recording> };

type RecordingPhase = 'idle' | 'starting' | 'recording' | 'stopped';

type VoiceRecording = {
  phase: RecordingPhase;
  elapsedSec: number;
  startRecording: () => void;
  sendRecording: () => void;
  discardRecording: () => void;
};

type Callbacks = { onRecord: (file: LocalFile) => void; onPermissionDenied: () => void };

/** At two minutes, or when the app leaves the screen, it stops and waits to be sent or discarded. */
export function useVoiceRecording({ onRecord, onPermissionDenied }: Callbacks): VoiceRecording {
  const { userId } = useSession();
  const { files, useVoiceRecorder } = useServices();
  const recorder = useVoiceRecorder();
  const attempt = useRef<Attempt>(null);
  const lastStop = useRef<Promise<unknown>>(null);
  const [phase, setPhase] = useState<RecordingPhase>('idle');
  const [elapsedMs, setElapsedMs] = useState(0);

  function reportFailure(error: unknown): void {
    if (error instanceof PermissionDeniedError) return onPermissionDenied();
    showToast({ icon: 'alert', tone: 'error', message: t('attachments.errors.recording') });
  }

  async function openMicrophone(): Promise<number> {
    await lastStop.current;
    await recorder.startRecording();
    return Date.now();
  }

  function startRecording(): void {
    if (attempt.current) return;
    pauseVoicePlayback();
    const started = (attempt.current = { startTime: openMicrophone() });
    setPhase('starting');
    setElapsedMs(0);
    started.startTime.then(
      () => attempt.current === started && setPhase('recording'),
      (error: unknown) => {
        if (attempt.current !== started) return;
        discardRecording();
        reportFailure(error);
      },
    );
  }

  function stopRecorder(): Promise<Recording> | undefined {
    const { current } = attempt;
    if (!current) return undefined;
    current.recording ??= current.startTime.then(async (startTime) => {
      const durationMs = Date.now() - startTime;
      return { durationMs, uri: await recorder.stopRecording() };
    });
    // A failure matters only if the recording is sent.
    lastStop.current = current.recording.catch(() => undefined);
    return current.recording;
  }

  function discardRecording(): void {
    void stopRecorder();
    attempt.current = null;
    setPhase('idle');
  }

  async function storeRecording({ uri, durationMs }: Recording): Promise<void> {
    if (durationMs < MINIMUM_DURATION_MS) {
      return showToast({ icon: 'mic', tone: 'info', message: t('attachments.voice.tooShort') });
    }
    const fileName = `${t('attachments.voiceNote')}.m4a`;
    const durationSec = Math.round(durationMs / 1000);
    onRecord(await storeLocalFile(files, userId, { uri, fileName, durationSec }));
  }

  function sendRecording(): void {
    stopRecorder()?.then(storeRecording).catch(reportFailure);
    attempt.current = null;
    setPhase('idle');
  }

  const stopAndWait = useEffectEvent(() => {
    if (stopRecorder()) setPhase('stopped');
  });
  useEffect(() => {
    if (phase !== 'recording') return;
    const startTime = Date.now();
    const interval = setInterval(() => setElapsedMs(Date.now() - startTime), TICK_INTERVAL_MS);
    const timeout = setTimeout(stopAndWait, MAXIMUM_DURATION_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') stopAndWait();
    });
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [phase]);

  const releaseMicrophone = useEffectEvent(() => void stopRecorder());
  useEffect(() => () => releaseMicrophone(), []);

  return { phase, elapsedSec: elapsedMs / 1000, startRecording, sendRecording, discardRecording };
}

import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { create } from 'zustand';

import type { Attachment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { showErrorToast, showToast } from '@/components/toast';
import type { Playback, PlaybackStatus } from '@/services/media-services';
import { useServices } from '@/services/services';

import type { LocalFile } from '../local-file';
import { loadAttachmentUri } from '../transfers';

/** One voice note plays at a time: the one that was started last. */
const usePlaybackOwner = create<{ owner: symbol | null }>(() => ({ owner: null }));

export function pauseVoicePlayback(): void {
  usePlaybackOwner.setState({ owner: null });
}

type VoicePlayback = {
  state: PlaybackStatus['state'] | 'loading';
  positionSec: number;
  togglePlayback: () => void;
};

const INITIAL_STATUS = { state: 'paused', positionSec: 0 } as const;

export function useVoicePlayback(attachment: Attachment | LocalFile): VoicePlayback {
  const session = useSession();
  const services = useServices();
  const [status, setStatus] = useState<Omit<VoicePlayback, 'togglePlayback'>>(INITIAL_STATUS);
  const [identity] = useState(() => Symbol());
  const playback = useRef<Playback>(null);
  const isOwner = usePlaybackOwner(({ owner }) => owner === identity);

  useEffect(() => {
    if (!isOwner) playback.current?.pause();
  }, [isOwner]);
  useEffect(
    () => () => {
      if (usePlaybackOwner.getState().owner === identity) pauseVoicePlayback();
      playback.current?.release();
      playback.current = null;
    },
    [identity],
  );

  function handleStatus(newStatus: PlaybackStatus): void {
    if (newStatus.state === 'playing' || newStatus.state === 'paused') return setStatus(newStatus);
    if (newStatus.state === 'failed') {
      showToast({ icon: 'alert', tone: 'error', message: t('attachments.errors.playback') });
    }
    playback.current?.release();
    playback.current = null;
    setStatus(INITIAL_STATUS);
  }

  async function startPlayback(): Promise<void> {
    usePlaybackOwner.setState({ owner: identity });
    if (!playback.current) {
      setStatus({ state: 'loading', positionSec: 0 });
      const uri = await loadAttachmentUri(session, services, attachment).finally(() =>
        setStatus(INITIAL_STATUS),
      );
      if (usePlaybackOwner.getState().owner !== identity) return;
      playback.current = services.createPlayback(uri, handleStatus);
    }
    await playback.current.play();
  }

  return {
    ...status,
    togglePlayback: () => {
      if (status.state === 'playing') playback.current?.pause();
      else if (status.state !== 'loading') startPlayback().catch(showErrorToast);
    },
  };
}

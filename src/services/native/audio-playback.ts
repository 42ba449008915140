import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Playback, PlaybackStatus } from '../media-services';

const UPDATE_INTERVAL_MS = 100;

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): PlaybackStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'finished';
  return playing ? 'playing' : 'paused';
}

export function createPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): Playback {
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
  );
  return {
    play: async () => {
      await setAudioModeAsync({ playsInSilentMode: true });
      player.play();
    },
    pause: () => player.pause(),
    release: () => {
      subscription.remove();
      player.pause();
      player.remove();
    },
  };
}

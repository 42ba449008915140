import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { useColors } from '@/theme/theme';
import { cornerRadius, MINIMUM_TOUCH_SIZE } from '@/theme/tokens';
import { playLightHaptic } from '@/utils/haptics';

import type { LocalFile } from './local-file';
import { PermissionSheet } from './permission-sheet';
import { RecordingBar } from './voice/recording-bar';
import { useVoiceRecording } from './voice/use-voice-recording';

const CANCEL_DISTANCE = 100;
const MAXIMUM_TAP_DURATION_MS = 350;

/**
 * Hold to record, release to send, slide left to cancel. A tap, which is also the accessibility
 * action, records hands-free until the next tap. Place it last in a row without padding.
 */
export function VoiceRecordButton({
  onRecord,
}: {
  onRecord: (file: LocalFile) => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [hold, setHold] = useState<{ startX: number; startTime: number } | null>(null);
  const { phase, elapsedSec, startRecording, sendRecording, discardRecording } = useVoiceRecording({
    onRecord,
    onPermissionDenied: () => setIsPermissionDenied(true),
  });
  const isActive = phase !== 'idle';
  const isHeld = isActive && hold !== null;
  const isHandsFree = isActive && hold === null;

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    playLightHaptic();
    if (isActive) return;
    setHold({ startX: nativeEvent.pageX, startTime: Date.now() });
    startRecording();
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    if (!isHeld || hold.startX - nativeEvent.pageX < CANCEL_DISTANCE) return;
    playLightHaptic();
    discardRecording();
  }

  function handleRelease(): void {
    const isFirstTap = hold !== null && Date.now() - hold.startTime < MAXIMUM_TAP_DURATION_MS;
    setHold(null);
    if (!isFirstTap && phase !== 'starting') sendRecording();
  }

  return (
    <>
      {isActive && (
        <RecordingBar
          elapsedSec={elapsedSec}
          isHeld={isHeld}
          isStopped={phase === 'stopped'}
          onDiscard={discardRecording}
        />
      )}
      <View
        accessible
        role="button"
        aria-label={t(isHandsFree ? 'attachments.voice.send' : 'attachments.voice.record')}
        accessibilityHint={isActive ? undefined : t('attachments.voice.recordHint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={isActive ? sendRecording : startRecording}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        // A system prompt or a call took the touch: the recording continues hands-free.
        onResponderTerminate={() => setHold(null)}
        style={[styles.button, { backgroundColor: colors.primary }, isHeld && styles.held]}
      >
        <Icon name={isHandsFree ? 'arrow-up' : 'mic'} color="onPrimary" />
      </View>
      {isPermissionDenied && (
        <PermissionSheet permission="microphone" onClose={() => setIsPermissionDenied(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: cornerRadius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  held: { transform: [{ scale: 1.25 }] },
});

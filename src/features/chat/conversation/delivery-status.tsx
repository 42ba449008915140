import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { showErrorToast } from '@/components/toast';
import { useOutbox } from '@/outbox/outbox-context';
import type { OutboxEntry } from '@/outbox/outbox-entry';
import { type Tone, toneColorNames } from '@/theme/tokens';

type LabelProps = { icon: IconName; label: string; tone?: Tone };

export function DeliveryLabel({ icon, label, tone = 'neutral' }: LabelProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={13} color={toneColorNames[tone].foreground} />
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

/** Queued, Sending, or Failed with the server's reason and what to do about it. */
export function QueuedMessageStatus({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!entry.refusal) {
    return (
      <DeliveryLabel
        icon="time-outline"
        label={t(isOnline ? 'chat.delivery.sending' : 'chat.delivery.queued')}
      />
    );
  }
  return (
    <>
      <DeliveryLabel icon="alert-circle" tone="error" label={t('chat.delivery.failed')} />
      <AppText role="alert" variant="caption" tone="neutral" style={styles.reason}>
        {entry.refusal.message}
      </AppText>
      <Row>
        <Button
          isCompact
          variant="destructive"
          label={t('outbox.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => outbox.resend(entry.clientId).catch(showErrorToast)}
        />
      </Row>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('chat.delivery.discardTitle')}
          message={t('chat.delivery.discardMessage')}
          confirmLabel={t('outbox.discard')}
          onConfirm={() => outbox.discard([entry.clientId]).catch(showErrorToast)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'right' },
});

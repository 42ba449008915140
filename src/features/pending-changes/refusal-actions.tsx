import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorBody } from '@/api/schema';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { showErrorToast } from '@/components/toast';
import { useOutbox } from '@/outbox/outbox-context';
import type { OutboxEntry, OutboxHandler } from '@/outbox/outbox-entry';

type Props = { entry: OutboxEntry; refusal: ErrorBody; handler: OutboxHandler };

/** The server's reason for refusing an entry, with Edit and Discard. */
export function RefusalActions({ entry, refusal, handler }: Props): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardEntry(): void {
    const dependentIds = handler.listDependentIds?.(entry, outbox.store.getState().entries) ?? [];
    outbox.discard([entry.clientId, ...dependentIds]).catch(showErrorToast);
  }

  const editAction = {
    label: t(refusal.code === 'version_conflict' ? 'outbox.review' : 'outbox.edit'),
    onPress: () => handler.edit(entry),
  };
  const retryAction = {
    label: t('common.retry'),
    onPress: () => void outbox.resend(entry.clientId).catch(showErrorToast),
  };

  return (
    <>
      <Notice icon="alert-circle" tone="error" message={refusal.message} />
      <Row>
        <Button
          fill
          isCompact
          variant="destructive"
          label={t('outbox.discard')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          {...((handler.canEdit?.(entry) ?? true) ? editAction : retryAction)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={t('outbox.confirmDiscard.title')}
          subtitle={handler.describe(entry).title}
          message={t('outbox.confirmDiscard.message')}
          confirmLabel={t('outbox.discard')}
          cancelLabel={t('outbox.confirmDiscard.cancel')}
          onConfirm={discardEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

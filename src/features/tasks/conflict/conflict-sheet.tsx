import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet/sheet';
import { showErrorToast } from '@/components/toast';
import { useOutbox } from '@/outbox/outbox-context';
import { formatDuration, MINUTE_MS } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { formatTaskNumber } from '../presentation';
import { isWrite, type RefusedChange } from '../task-change';
import { ConflictTable } from './conflict-table';

type Props = { refused: RefusedChange; newerCopy: Task; onClose: () => void };

export function ConflictSheet({ refused, newerCopy, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { entry, change, supersededIds } = refused;
  const isDeletion = !isWrite(change);
  const age = useNow() - Date.parse(newerCopy.updatedAt);
  const message = t(isDeletion ? 'tasks.conflict.deletionMessage' : 'tasks.conflict.message', {
    name: newerCopy.updatedByName ?? t('tasks.history.system'),
    age:
      age < MINUTE_MS
        ? t('tasks.conflict.justNow')
        : t('tasks.conflict.ago', { duration: formatDuration(age) }),
  });

  function reapplyChange(): void {
    const payload = { ...change, task: newerCopy };
    outbox.resend(entry.clientId, { payload, supersededIds }).catch(showErrorToast);
  }

  function keepNewerCopy(): void {
    outbox.discard([entry.clientId, ...supersededIds]).catch(showErrorToast);
  }

  return (
    <Sheet
      title={t('tasks.conflict.title')}
      subtitle={joinParts(formatTaskNumber(newerCopy), newerCopy.title)}
      onClose={onClose}
      footer={
        <Column gap="sm">
          <Button
            variant={isDeletion ? 'destructive' : 'primary'}
            label={t(isDeletion ? 'tasks.conflict.deleteAnyway' : 'tasks.conflict.reapply')}
            onPress={reapplyChange}
          />
          <Button variant="secondary" label={t('tasks.conflict.keep')} onPress={keepNewerCopy} />
        </Column>
      }
    >
      <Column gap="md">
        <Row gap="md">
          <IconCircle name="git-compare-outline" tone="warning" size={44} />
          <Column fill>
            <AppText tone="neutral">{message}</AppText>
          </Column>
        </Row>
        <ConflictTable
          base={change.task}
          newerCopy={newerCopy}
          edits={isWrite(change) ? change.edits : {}}
        />
      </Column>
    </Sheet>
  );
}

import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { textLimits } from '@/api/text-limits';
import type { MenuRowProps } from '@/components/rows';
import { ActionSheet } from '@/components/sheet/action-sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { playLightHaptic } from '@/utils/haptics';

import { RECORD_ICONS, summarizeMessage } from '../presentation';
import type { DisplayedMessage } from './history-rows';

const RECORD_FORMS = [
  { type: 'task', pathname: '/tasks/new', labelKey: 'chat.actions.createTask' },
  { type: 'request', pathname: '/requests/new', labelKey: 'chat.actions.createRequest' },
  { type: 'approval', pathname: '/approvals/new', labelKey: 'chat.actions.askForApproval' },
] as const;

type Props = { message: DisplayedMessage; onClose: () => void };

/** A record can link back only to a message that the server has, so a queued one offers Copy alone. */
export function MessageActionSheet({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { body, file, stored, authorName } = message;
  const summary = summarizeMessage(
    body || (file?.kind === 'file' ? file.fileName : null),
    file?.kind,
  );
  const title = Array.from(summary).slice(0, textLimits.Title.maxLength).join('');
  useEffect(playLightHaptic, []);

  function copyText(text: string): void {
    setStringAsync(text).then(
      () => showToast({ message: t('chat.actions.copied') }),
      showErrorToast,
    );
  }

  const actions: MenuRowProps[] = stored
    ? RECORD_FORMS.map(({ type, pathname, labelKey }) => ({
        icon: RECORD_ICONS[type],
        label: t(labelKey),
        onPress: () => router.push({ pathname, params: { title, sourceMessageId: stored.id } }),
      }))
    : [];
  if (body) {
    actions.push({
      icon: 'copy-outline',
      tone: 'neutral',
      label: t('chat.actions.copy'),
      onPress: () => copyText(body),
    });
  }
  return <ActionSheet title={authorName} subtitle={summary} actions={actions} onClose={onClose} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { formatApprovalNumber } from '../presentation';
import { useApproval } from '../queries';
import { ApprovalForm } from './approval-form';

export function NewApprovalScreen(): ReactElement {
  const { t } = useTranslation();
  const { title, sourceMessageId } = useLocalSearchParams<{
    title?: string;
    sourceMessageId?: string;
  }>();
  return (
    <StackScreen title={t('approvals.form.title')}>
      <ApprovalForm initialSubject={title} sourceMessageId={sourceMessageId} />
    </StackScreen>
  );
}

export function ReviseApprovalScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApproval(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen
      title={t('approvals.actions.resubmit')}
      subtitle={query.data && formatApprovalNumber(query.data)}
    >
      <QueryContent query={query}>
        {(previous) => <ApprovalForm previous={previous} />}
      </QueryContent>
    </StackScreen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';

import { renderApprovalRow } from './approval-row';
import { useRequestedApprovals } from './queries';

export function RequestedApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRequestedApprovals();
  const openForm = (): void => router.push('/approvals/new');
  return (
    <StackScreen
      title={t('more.myApprovalRequests')}
      actions={
        <IconButton variant="primary" icon="add" label={t('common.new')} onPress={openForm} />
      }
    >
      <PagedList
        query={query}
        entries={query.data}
        renderEntry={renderApprovalRow}
        empty={{
          icon: 'shield-checkmark-outline',
          title: t('approvals.empty.requested.title'),
          hint: t('approvals.empty.requested.hint'),
          action: { label: t('approvals.form.title'), onPress: openForm },
        }}
      />
    </StackScreen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { ApprovalDetail } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { openRecord } from '@/features/navigation/open-record';

import type { ApprovalSheetName } from './approval-sheets';

type Props = { approval: ApprovalDetail; onOpenSheet: (name: ApprovalSheetName) => void };

export function ApprovalFooter({ approval, onOpenSheet }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, allowedActions, nextApprovalId } = approval;
  const getButtonProps = (name: ApprovalSheetName): Parameters<typeof Button>[0] => ({
    label: t(`approvals.actions.${name}`),
    fill: true,
    disabled: !isOnline,
    onPress: () => onOpenSheet(name),
  });

  if (allowedActions.includes('decide')) {
    return (
      <ScreenFooter>
        {!isOnline && (
          <AppText variant="secondary" tone="warning">
            {t('approvals.offlineReason')}
          </AppText>
        )}
        <Row>
          <Button {...getButtonProps('changes_requested')} variant="secondary" isCompact />
          {allowedActions.includes('escalate') && (
            <Button {...getButtonProps('escalate')} variant="secondary" isCompact />
          )}
        </Row>
        <Row>
          <Button {...getButtonProps('rejected')} variant="destructive" />
          <Button {...getButtonProps('approved')} icon="checkmark" />
        </Row>
      </ScreenFooter>
    );
  }
  if (allowedActions.includes('comment')) {
    return (
      <ScreenFooter>
        <Row>
          {allowedActions.includes('withdraw') && (
            <Button {...getButtonProps('withdraw')} variant="destructive" />
          )}
          <Button {...getButtonProps('comment')} variant="secondary" />
          {allowedActions.includes('reassign') && (
            <Button {...getButtonProps('reassign')} variant="secondary" />
          )}
        </Row>
      </ScreenFooter>
    );
  }
  if (allowedActions.includes('resubmit')) {
    return (
      <ScreenFooter>
        <Button
          label={t('approvals.actions.resubmit')}
          onPress={() => router.push({ pathname: '/approvals/[id]/revise', params: { id } })}
        />
      </ScreenFooter>
    );
  }
  if (nextApprovalId) {
    return (
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('approvals.openRevision')}
          onPress={() => openRecord({ type: 'approval', id: nextApprovalId })}
        />
      </ScreenFooter>
    );
  }
  return null;
}

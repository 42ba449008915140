import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { RequestAction, RequestDetail } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import type { MenuRowProps } from '@/components/rows';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { ActionSheet } from '@/components/sheet/action-sheet';
import { showErrorToast } from '@/components/toast';

import { useTransitionRequest } from '../mutations';
import { formatRequestNumber, isWaitingForUser } from '../presentation';
import { findMainAction, listMenuActions } from './action-placement';
import { type RequestSheetName, RequestSheets } from './request-sheets';

const ACTION_APPEARANCE: Record<RequestAction, Pick<MenuRowProps, 'icon' | 'tone'>> = {
  take: { icon: 'hand-left-outline' },
  assign: { icon: 'person-add-outline' },
  start_review: { icon: 'eye-outline', tone: 'info' },
  start_work: { icon: 'construct-outline', tone: 'info' },
  wait_for_requester: { icon: 'pause', tone: 'warning' },
  resume: { icon: 'play' },
  resolve: { icon: 'checkmark' },
  reject: { icon: 'close', tone: 'error' },
  cancel: { icon: 'close', tone: 'error' },
  reopen: { icon: 'refresh' },
  comment: { icon: 'chatbubble-outline' },
};

type Props = { request: RequestDetail; isMenuOpen: boolean; onCloseMenu: () => void };

/** The footer, the menu, and the sheets that they open. */
export function RequestActions({ request, isMenuOpen, onCloseMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const transition = useTransitionRequest(request);
  const [sheetName, setSheetName] = useState<RequestSheetName | null>(null);
  const mainAction = findMainAction(request);
  const canComment = request.allowedActions.includes('comment');
  const isReply = isWaitingForUser(request, userId);

  function startAction(action: RequestAction): void {
    if (action === 'take' || action === 'resume' || action === 'start_review')
      transition.mutate({ action }, { onError: showErrorToast });
    else setSheetName(action);
  }

  return (
    <>
      {(canComment || mainAction) && (
        <ScreenFooter>
          {!isOnline && (
            <AppText variant="secondary" tone="warning">
              {t('requests.offlineReason')}
            </AppText>
          )}
          <Row>
            {canComment && (
              <Button
                fill
                variant={isReply ? 'primary' : 'secondary'}
                label={t(isReply ? 'requests.actions.reply' : 'requests.actions.comment')}
                disabled={!isOnline}
                onPress={() => startAction('comment')}
              />
            )}
            {mainAction && (
              <Button
                fill
                variant={mainAction === 'reopen' ? 'secondary' : 'primary'}
                label={t(`requests.actions.${mainAction}`)}
                disabled={!isOnline}
                isLoading={transition.isPending}
                onPress={() => startAction(mainAction)}
              />
            )}
          </Row>
        </ScreenFooter>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={formatRequestNumber(request)}
          subtitle={request.title}
          actions={listMenuActions(request).map((action) => ({
            ...ACTION_APPEARANCE[action],
            label: t(`requests.actions.${action}`),
            onPress: () => startAction(action),
          }))}
          onClose={onCloseMenu}
        />
      )}
      {sheetName && (
        <RequestSheets name={sheetName} request={request} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useSession } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { AttachmentList } from '@/features/attachments/attachment-view';
import { SourceMessageLink } from '@/features/chat/source-message-link';

import { formatRequestNumber } from '../presentation';
import { requestKeys, useRequest } from '../queries';
import { listMenuActions } from './action-placement';
import { RequestActions } from './request-actions';
import { RequestFacts } from './request-facts';
import { RequestOverview } from './request-overview';
import { RequestTimeline } from './request-timeline';

export function RequestDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const query = useRequest(id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <StackScreen
      title={query.data ? formatRequestNumber(query.data) : t('requests.fallbackTitle')}
      subtitle={query.data?.typeName}
      actions={
        query.data &&
        listMenuActions(query.data).length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            disabled={!isOnline}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(request) => (
          <>
            <ScrollContent
              onRefresh={() =>
                queryClient.refetchQueries({ queryKey: requestKeys.all, type: 'active' })
              }
            >
              <RequestOverview request={request} />
              <RequestFacts request={request} />
              {request.sourceMessageId && <SourceMessageLink messageId={request.sourceMessageId} />}
              {request.attachments.length > 0 && (
                <SectionHeader
                  title={t('requests.attachments')}
                  count={request.attachments.length}
                />
              )}
              <AttachmentList attachments={request.attachments} />
              <SectionHeader title={t('requests.timeline.title')} />
              <RequestTimeline request={request} />
            </ScrollContent>
            <RequestActions
              request={request}
              isMenuOpen={isMenuOpen}
              onCloseMenu={() => setIsMenuOpen(false)}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

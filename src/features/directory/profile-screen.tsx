import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { FeaturedCard, RowGroup } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { FactRow } from '@/components/rows';
import { EmptyState } from '@/components/screen/empty-state';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { StatusChip } from '@/components/status-chip';
import { describeAbsence } from '@/features/absence/presentation';
import { useAbsences } from '@/features/absence/queries';
import { navigateBack } from '@/utils/navigation';
import { useNow } from '@/utils/use-now';

import { PersonAvatar } from './person-avatar';
import { PersonRow } from './person-row';
import { ProfileFooter } from './profile-footer';
import { useDirectory } from './queries';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDirectory();
  const member = query.data?.find((candidate) => candidate.id === id);
  // Someone who has just joined is missing from the cached directory until it is fetched again.
  const members = member || !query.isFetching ? query.data : undefined;
  return (
    <StackScreen title={t('directory.profile.title')}>
      <QueryContent
        query={{
          data: members,
          error: query.error,
          isPaused: query.isPaused,
          refetch: query.refetch,
        }}
      >
        {(everyone) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {member ? (
                <ProfileOverview member={member} members={everyone} />
              ) : (
                <EmptyState
                  icon="person-outline"
                  tone="neutral"
                  title={t('directory.profile.missing.title')}
                  hint={t('directory.profile.missing.hint')}
                  action={{ label: t('common.back'), onPress: navigateBack }}
                />
              )}
            </ScrollContent>
            {member && <ProfileFooter member={member} />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function ProfileOverview({ member, members }: { member: Member; members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const absence = useAbsences().data?.find(({ userId }) => userId === member.id);
  const manager = members.find(({ id }) => id === member.managerId);
  const reports = members.filter(({ managerId }) => managerId === member.id);
  return (
    <>
      <FeaturedCard>
        <Row gap="lg">
          <PersonAvatar userId={member.id} name={member.name} size={72} />
          <Column fill gap="xs">
            <AppText role="heading" variant="headline">
              {member.name}
            </AppText>
            {member.title ? <AppText tone="neutral">{member.title}</AppText> : null}
            <Row>
              <StatusChip tone="info" label={t(`directory.roles.${member.role}`)} />
            </Row>
          </Column>
        </Row>
      </FeaturedCard>
      {absence && (
        <Notice icon="airplane-outline" tone="warning" message={describeAbsence(absence, now)} />
      )}
      <RowGroup>
        {member.team ? <FactRow label={t('directory.profile.team')} value={member.team} /> : null}
        <FactRow label={t('directory.profile.email')} value={member.email} />
      </RowGroup>
      {manager && (
        <>
          <SectionHeader title={t('directory.profile.manager')} />
          <PersonRow member={manager} />
        </>
      )}
      {reports.length > 0 && (
        <SectionHeader title={t('directory.profile.reports')} count={reports.length} />
      )}
      {reports.map((report) => (
        <PersonRow key={report.id} member={report} />
      ))}
    </>
  );
}

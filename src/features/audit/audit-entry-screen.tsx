import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card, FeaturedCard, RowGroup } from '@/components/card';
import { ChangeRow } from '@/components/change-row';
import { Column, Row } from '@/components/layout';
import { FactRow } from '@/components/rows';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { StatusChip } from '@/components/status-chip';
import { useDirectory } from '@/features/directory/queries';
import { getRecordPath, openRecord } from '@/features/navigation/open-record';
import { formatDayAndTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { describeEntry, getEntryTone, listChanges } from './presentation';
import { useAuditEntry } from './queries';

export function AuditEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAuditEntry(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen
      title={t('more.auditLog')}
      subtitle={query.data && t('audit.entryNumber', { number: query.data.sequence })}
    >
      <QueryContent query={query}>{(entry) => <EntryDetail entry={entry} />}</QueryContent>
    </StackScreen>
  );
}

function EntryDetail({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const changes = listChanges(entry, { members: useDirectory().data ?? [], now });
  const record = { type: entry.objectType, id: entry.objectId };
  return (
    <>
      <ScrollContent>
        <FeaturedCard>
          <Row>
            <StatusChip label={t(`audit.types.${entry.objectType}`)} tone={getEntryTone(entry)} />
          </Row>
          <AppText variant="title" selectable>
            {describeEntry(entry)}
          </AppText>
        </FeaturedCard>
        <RowGroup>
          <FactRow label={t('audit.actor')} value={entry.actorName ?? t('common.appName')} />
          <FactRow label={t('audit.time')} value={formatDayAndTime(entry.at, now)} />
          <FactRow label={t('audit.device')} value={t(`audit.devices.${entry.device}`)} />
        </RowGroup>
        {changes.length > 0 && (
          <>
            <SectionHeader title={t('audit.changes')} />
            <RowGroup>
              {changes.map((change) => (
                <ChangeRow key={change.label} {...change} />
              ))}
            </RowGroup>
          </>
        )}
        <SectionHeader title={t('audit.proof')} />
        <Card>
          <Column gap="sm">
            <AppText variant="secondary" tone="neutral">
              {t('audit.proofHint')}
            </AppText>
            <AppText variant="label" selectable>
              {entry.hash.replace(/.{8}/g, '$& ')}
            </AppText>
          </Column>
        </Card>
      </ScrollContent>
      {getRecordPath(record) && (
        <ScreenFooter>
          <Button
            variant="secondary"
            label={t('audit.openRecord')}
            onPress={() => openRecord(record)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

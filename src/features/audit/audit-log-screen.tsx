import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditEntry } from '@/api/schema';
import { useHasPermission } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';
import { RECORD_ICONS } from '@/features/navigation/record-icons';
import { ExportButton } from '@/features/reports/export-button';
import { spacing } from '@/theme/tokens';
import { formatDayAndTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { AuditFilters } from './audit-filters';
import { describeEntry, getEntryTone } from './presentation';
import { type AuditFilter, useAuditEntries, useCacheAuditEntry } from './queries';

const renderEntry = (entry: AuditEntry): ReactElement => <AuditRow entry={entry} />;

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const canRead = useHasPermission('read_audit_log');
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditEntries(filter);
  return (
    <StackScreen
      title={t('more.auditLog')}
      actions={
        canRead && (
          <ExportButton
            path="/audit/export"
            query={filter}
            fileName={`${t('more.auditLog')}.csv`}
          />
        )
      }
      toolbar={canRead && <AuditFilters filter={filter} onChange={setFilter} />}
    >
      <PagedList
        query={query}
        entries={query.data}
        renderEntry={renderEntry}
        empty={{
          icon: 'receipt-outline',
          title: t('audit.emptyTitle'),
          hint: t('audit.emptyHint'),
          action: { label: t('audit.clearFilters'), onPress: () => setFilter({}) },
        }}
      />
    </StackScreen>
  );
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const cacheEntry = useCacheAuditEntry();

  function openEntry(): void {
    cacheEntry(entry);
    router.push({ pathname: '/audit/[id]', params: { id: entry.id } });
  }

  return (
    <TouchableCard onPress={openEntry} style={styles.card}>
      <IconCircle name={RECORD_ICONS[entry.objectType]} tone={getEntryTone(entry)} size={36} />
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={3}>
          {describeEntry(entry)}
        </AppText>
        <AppText variant="secondary" tone="neutral">
          {joinParts(formatDayAndTime(entry.at, now), t(`audit.devices.${entry.device}`))}
        </AppText>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

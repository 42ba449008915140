import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BreakdownRow, ReportId } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { spacing } from '@/theme/tokens';
import { joinParts } from '@/utils/text';

export function Breakdown({
  reportId,
  rows,
}: {
  reportId: ReportId;
  rows: BreakdownRow[];
}): ReactElement {
  const { t } = useTranslation();
  const maximumCount = Math.max(...rows.map((row) => row.totalCount));
  return (
    <RowGroup>
      {rows.map(({ id, name, totalCount, lateCount }) => (
        <Row key={id} accessible gap="md" style={styles.row}>
          {reportId === 'sla_attainment' ? (
            <IconCircle name="ticket-outline" tone="info" size={32} />
          ) : (
            <PersonAvatar userId={id} name={name} size={32} />
          )}
          <Column fill gap="sm">
            <Row>
              <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" tone="neutral">
                {joinParts(
                  t(`reports.${reportId}.total`, { count: totalCount }),
                  lateCount > 0 && t(`reports.${reportId}.late`, { count: lateCount }),
                )}
              </AppText>
            </Row>
            <ProgressBar
              fraction={totalCount / maximumCount}
              tone={lateCount > 0 ? 'error' : 'primary'}
            />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  name: { flex: 1 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportId } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon, IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PermissionGuard } from '@/components/screen/permission-guard';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { spacing } from '@/theme/tokens';

import { Figures } from './figures';
import { DEFAULT_DAYS, isReportEmpty, REPORT_ICONS } from './presentation';
import { useReport } from './queries';

const REPORT_IDS = Object.keys(REPORT_ICONS) as ReportId[];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('more.reports')}
      subtitle={t('reports.lastDays', { count: DEFAULT_DAYS })}
    >
      <PermissionGuard permission="read_reports">
        <ScrollContent>
          {REPORT_IDS.map((id) => (
            <ReportCard key={id} id={id} />
          ))}
        </ScrollContent>
      </PermissionGuard>
    </StackScreen>
  );
}

function ReportCard({ id }: { id: ReportId }): ReactElement {
  const { t } = useTranslation();
  const data = useReport(id, DEFAULT_DAYS).data?.dataJson;
  return (
    <TouchableCard
      onPress={() => router.push({ pathname: '/reports/[id]', params: { id } })}
      style={styles.card}
    >
      <Row gap="md">
        <IconCircle name={REPORT_ICONS[id]} />
        <Column fill>
          <AppText variant="title">{t(`reports.${id}.name`)}</AppText>
          <AppText variant="secondary" tone="neutral">
            {t(`reports.${id}.description`)}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
      {data && !isReportEmpty(data) && <Figures figures={data.figures} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

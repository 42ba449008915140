import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report, ReportId } from '@/api/schema';
import { useHasPermission } from '@/auth/session-context';
import { FilterChips } from '@/components/filter-chips';
import { EmptyState } from '@/components/screen/empty-state';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';

import { BarChart } from './bar-chart';
import { Breakdown } from './breakdown';
import { ExportButton } from './export-button';
import { Figures } from './figures';
import { DEFAULT_DAYS, hasSeriesData, isReportEmpty, REPORT_ICONS } from './presentation';
import { useReport } from './queries';

const PERIODS = [7, 30, 90];

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: ReportId }>();
  const canReadReports = useHasPermission('read_reports');
  const [days, setDays] = useState(DEFAULT_DAYS);
  const query = useReport(id, days);
  const options = PERIODS.map((value) => ({ value, label: t('reports.days', { count: value }) }));
  return (
    <StackScreen
      title={t(`reports.${id}.name`, t('more.reports'))}
      subtitle={
        query.data && t(query.data.coversWorkspace ? 'reports.wholeWorkspace' : 'reports.yourTeam')
      }
      actions={
        query.data && (
          <ExportButton
            path={`/reports/${query.data.id}/export`}
            query={{ days }}
            fileName={`${query.data.name}.csv`}
          />
        )
      }
      toolbar={
        canReadReports && <FilterChips options={options} selectedValue={days} onSelect={setDays} />
      }
    >
      <QueryContent query={query}>
        {(report) => (
          <ScrollContent onRefresh={query.refetch}>
            <ReportContent report={report} />
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function ReportContent({ report: { id, dataJson: data } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  if (isReportEmpty(data))
    return (
      <EmptyState
        icon={REPORT_ICONS[id]}
        title={t('reports.emptyTitle')}
        hint={t(`reports.${id}.emptyHint`)}
      />
    );
  return (
    <>
      <Figures figures={data.figures} />
      {hasSeriesData(data) && (
        <>
          <SectionHeader title={t(`reports.${id}.series`)} />
          <BarChart measure={data.seriesMeasure} points={data.series} />
        </>
      )}
      {data.breakdown.length > 0 && (
        <>
          <SectionHeader title={t(`reports.${id}.breakdown`)} />
          <Breakdown reportId={id} rows={data.breakdown} />
        </>
      )}
    </>
  );
}

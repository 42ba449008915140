import { t } from 'i18next';

import type { Measure, ReportData, ReportId } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/tokens';
import { formatDuration, HOUR_MS } from '@/utils/dates';
import { languageTag } from '@/utils/locale';

export const DEFAULT_DAYS = 30;

export const REPORT_ICONS: Record<ReportId, IconName> = {
  approval_speed: 'speedometer-outline',
  sla_attainment: 'timer-outline',
  task_load: 'checkbox-outline',
};

export const MEASURE_TONES: Record<Measure, Tone> = {
  median_hours: 'primary',
  on_time_percentage: 'info',
  escalated_count: 'error',
  closed_count: 'primary',
  breached_count: 'error',
  open_count: 'info',
  overdue_count: 'error',
  completed_count: 'primary',
};

const countFormat = new Intl.NumberFormat(languageTag);
const percentageFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });

export function formatMeasure(measure: Measure, value: number | null): string {
  if (value === null) return t('reports.noValue');
  if (measure === 'median_hours') return formatDuration(value * HOUR_MS);
  // Rounded down, so that one late record among many never shows as 100%.
  if (measure === 'on_time_percentage') return percentageFormat.format(Math.floor(value) / 100);
  return countFormat.format(value);
}

export function hasSeriesData({ series }: ReportData): boolean {
  return series.some((point) => point.value !== null);
}

export function isReportEmpty(data: ReportData): boolean {
  return (
    !hasSeriesData(data) &&
    data.breakdown.length === 0 &&
    data.figures.every((figure) => !figure.value)
  );
}

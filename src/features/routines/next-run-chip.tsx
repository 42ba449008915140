import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/status-chip';
import { formatDayAndTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

/** A routine without a next run is paused. */
export function NextRunChip({ nextRunAt }: { nextRunAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return nextRunAt ? (
    <StatusChip
      tone="info"
      label={t('routines.nextRun', { time: formatDayAndTime(nextRunAt, now) })}
    />
  ) : (
    <StatusChip tone="warning" label={t('routines.paused')} />
  );
}

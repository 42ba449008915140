import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { MenuRow, SwitchRow } from '@/components/rows';
import { Sheet } from '@/components/sheet/sheet';
import { useServices } from '@/services/services';
import { formatDay, getNextMonday } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { hasTimeOfDay, toEndOfDay } from './due-time';

const DEFAULT_DUE_HOUR = 17;

type Props = {
  title: string;
  subtitle?: string;
  dueAt: string | null;
  onSelect: (dueAt: string | null) => void;
  onClose: () => void;
};

/** Chooses a due date by shortcut, or with the native date picker and an optional time. */
export function DueTimeSheet({ dueAt, onSelect, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const now = useNow();
  const [hasTime, setHasTime] = useState(dueAt !== null && hasTimeOfDay(dueAt));
  const [value, setValue] = useState(() => {
    const due = dayjs(dueAt ?? now);
    return (hasTime ? due : due.startOf('day').hour(DEFAULT_DUE_HOUR)).toDate();
  });
  const nextMonday = getNextMonday(now);
  const shortcuts = [
    { icon: 'today-outline', label: t('common.time.today'), day: dayjs(now) },
    { icon: 'sunny-outline', label: t('common.time.tomorrow'), day: dayjs(now).add(1, 'day') },
    {
      icon: 'calendar-outline',
      label: t('common.time.nextWeek'),
      value: formatDay(nextMonday, now),
      day: nextMonday,
    },
  ] as const;

  function selectDueTime(selected: string | null): void {
    sheetProps.onClose();
    if (selected !== dueAt) onSelect(selected);
  }

  const pickedDueAt = hasTime ? dayjs(value).startOf('minute').toISOString() : toEndOfDay(value);
  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('common.done')} onPress={() => selectDueTime(pickedDueAt)} />}
    >
      <Column>
        {shortcuts.map(({ day, ...row }) => (
          <MenuRow
            key={row.label}
            {...row}
            hasChevron={false}
            onPress={() => selectDueTime(toEndOfDay(day))}
          />
        ))}
        {dueAt && (
          <MenuRow
            icon="close"
            tone="neutral"
            label={t('tasks.due.none')}
            hasChevron={false}
            onPress={() => selectDueTime(null)}
          />
        )}
      </Column>
      <AppText variant="label" tone="neutral">
        {t('tasks.due.pick')}
      </AppText>
      <Row wrap>
        <DateTimeInput
          mode="date"
          label={t('common.time.date')}
          value={value}
          onChange={setValue}
        />
        {hasTime && (
          <DateTimeInput
            mode="time"
            label={t('common.time.time')}
            value={value}
            onChange={setValue}
          />
        )}
      </Row>
      <SwitchRow label={t('tasks.due.setTime')} value={hasTime} onChange={setHasTime} />
    </Sheet>
  );
}

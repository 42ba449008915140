import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import { formatDayAndTime, getNextMonday } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { AppText } from '../app-text';
import { Button } from '../button';
import { FieldError } from '../form/field';
import { Column, Row } from '../layout';
import { MenuRow } from '../rows';
import { Sheet } from './sheet';

type Props = {
  title: string;
  subtitle?: string;
  /** The hour of the day that "Tomorrow" and "Next week" choose. */
  shortcutHour: number;
  initialValue?: Date;
  onSelect: (value: Date) => void;
  onClose: () => void;
};

/** Chooses a future instant: by shortcut, or with the native date and time pickers. */
export function FutureTimeSheet({
  shortcutHour,
  initialValue,
  onSelect,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const now = useNow();
  const tomorrow = dayjs(now).add(1, 'day').startOf('day').hour(shortcutHour);
  const [value, setValue] = useState(initialValue ?? tomorrow.toDate());
  const isInPast = value.getTime() <= now;
  const shortcuts = [
    { icon: 'time-outline', label: t('common.time.inOneHour'), instant: dayjs(now).add(1, 'hour') },
    {
      icon: 'hourglass-outline',
      label: t('common.time.inFourHours'),
      instant: dayjs(now).add(4, 'hour'),
    },
    { icon: 'sunny-outline', label: t('common.time.tomorrow'), instant: tomorrow },
    {
      icon: 'calendar-outline',
      label: t('common.time.nextWeek'),
      instant: getNextMonday(now).hour(shortcutHour),
    },
  ] as const;

  function selectInstant(instant: Date): void {
    sheetProps.onClose();
    onSelect(instant);
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button label={t('common.done')} disabled={isInPast} onPress={() => selectInstant(value)} />
      }
    >
      <Column>
        {shortcuts.map(({ instant, ...row }) => (
          <MenuRow
            key={row.label}
            {...row}
            hasChevron={false}
            value={formatDayAndTime(instant, now)}
            onPress={() => selectInstant(instant.toDate())}
          />
        ))}
      </Column>
      <AppText variant="label" tone="neutral">
        {t('common.time.pick')}
      </AppText>
      <Row wrap>
        <DateTimeInput
          mode="date"
          label={t('common.time.date')}
          value={value}
          onChange={setValue}
        />
        <DateTimeInput
          mode="time"
          label={t('common.time.time')}
          value={value}
          onChange={setValue}
        />
      </Row>
      <FieldError message={isInPast ? t('common.validation.futureTime') : undefined} />
    </Sheet>
  );
}

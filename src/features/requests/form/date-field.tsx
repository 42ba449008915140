import dayjs, { type ConfigType } from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { FieldProps } from '@/components/form/field';
import { SelectField } from '@/components/form/select-field';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet/sheet';
import { useServices } from '@/services/services';
import { getNextMonday } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

type SelectionProps = {
  /** YYYY-MM-DD, or empty. */
  value: string;
  onSelect: (value: string) => void;
  onClear?: () => void;
};

export function DateField({
  value,
  valueLabel,
  onSelect,
  onClear,
  ...fieldProps
}: FieldProps & SelectionProps & { valueLabel?: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={valueLabel}
        placeholder={t('requests.form.chooseDate')}
        leading={<Icon name="calendar-outline" size={18} color="onSurfaceVariant" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={fieldProps.label}
          value={value}
          onSelect={onSelect}
          onClear={onClear}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function DateSheet({
  title,
  value,
  onSelect,
  onClear,
  onClose,
}: SelectionProps & { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const now = useNow();
  const [date, setDate] = useState(dayjs(value || now).toDate());
  const shortcuts = [
    { icon: 'today-outline', label: t('common.time.today'), day: now },
    { icon: 'sunny-outline', label: t('common.time.tomorrow'), day: dayjs(now).add(1, 'day') },
    { icon: 'calendar-outline', label: t('common.time.nextWeek'), day: getNextMonday(now) },
  ] as const;

  function selectDay(day: ConfigType): void {
    onClose();
    onSelect(dayjs(day).format('YYYY-MM-DD'));
  }

  const footer = (
    <Row>
      {onClear && (
        <Button
          fill
          variant="secondary"
          label={t('requests.form.clear')}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
      <Button fill label={t('common.done')} onPress={() => selectDay(date)} />
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Column>
        {shortcuts.map(({ day, ...row }) => (
          <MenuRow key={row.label} {...row} hasChevron={false} onPress={() => selectDay(day)} />
        ))}
      </Column>
      <Row>
        <DateTimeInput mode="date" label={t('common.time.date')} value={date} onChange={setDate} />
      </Row>
    </Sheet>
  );
}

import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/api/schema';
import { Button } from '@/components/button';
import { Chip, ChipScroller } from '@/components/filter-chips';
import { Field, FieldError } from '@/components/form/field';
import { IconCircle } from '@/components/icon';
import { Row } from '@/components/layout';
import { OptionRow } from '@/components/rows';
import { Sheet } from '@/components/sheet/sheet';
import { PersonPicker } from '@/features/directory/person-picker';
import { useDirectory } from '@/features/directory/queries';
import { RECORD_ICONS } from '@/features/navigation/record-icons';
import { useServices } from '@/services/services';
import { formatDay } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import type { AuditFilter } from './queries';

const OBJECT_TYPES = (Object.keys(RECORD_ICONS) as RecordType[]).filter(
  (type) => type !== 'inbox_item',
);

type SheetProps = {
  filter: AuditFilter;
  onApply: (change: AuditFilter) => void;
  onClose: () => void;
};

const SHEETS = { actor: ActorSheet, type: TypeSheet, dates: DatesSheet };

export function AuditFilters({
  filter,
  onChange,
}: {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const { actorId, objectType, startTime, endTime } = filter;
  const selectedLabels = {
    actor: useDirectory().data?.find((member) => member.id === actorId)?.name,
    type: objectType && t(`audit.types.${objectType}`),
    dates:
      startTime &&
      [...new Set([formatDay(startTime, now), formatDay(getLastDay(endTime), now)])].join(' – '),
  };

  function applyChange(change: AuditFilter): void {
    setSheetName(null);
    onChange({ ...filter, ...change });
  }

  return (
    <>
      <ChipScroller>
        {(['actor', 'type', 'dates'] as const).map((name) => (
          <Chip
            key={name}
            icon="chevron-down"
            label={selectedLabels[name] || t(`audit.filters.${name}.any`)}
            isSelected={Boolean(selectedLabels[name])}
            onPress={() => setSheetName(name)}
          />
        ))}
      </ChipScroller>
      {OpenSheet && (
        <OpenSheet filter={filter} onApply={applyChange} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

/** `endTime` is exclusive. Without one, the range ends today. */
function getLastDay(endTime: AuditFilter['endTime']): Date {
  return (endTime ? dayjs(endTime).subtract(1, 'day') : dayjs()).toDate();
}

function ActorSheet({ filter, onApply, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="secondary"
      label={t('audit.filters.actor.any')}
      onPress={() => onApply({ actorId: undefined })}
    />
  );
  return (
    <Sheet title={t('audit.filters.actor.title')} footer={footer} onClose={onClose}>
      <PersonPicker
        searchLabel={t('audit.filters.actor.search')}
        selectedIds={filter.actorId ? [filter.actorId] : []}
        onSelect={(member) => onApply({ actorId: member.id })}
      />
    </Sheet>
  );
}

function TypeSheet({ filter, onApply, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="secondary"
      label={t('audit.filters.type.any')}
      onPress={() => onApply({ objectType: undefined })}
    />
  );
  return (
    <Sheet title={t('audit.filters.type.title')} footer={footer} onClose={onClose}>
      {OBJECT_TYPES.map((objectType) => (
        <OptionRow
          key={objectType}
          label={t(`audit.types.${objectType}`)}
          leading={<IconCircle name={RECORD_ICONS[objectType]} tone="neutral" size={34} />}
          isSelected={filter.objectType === objectType}
          onPress={() => onApply({ objectType })}
        />
      ))}
    </Sheet>
  );
}

function DatesSheet({ filter, onApply, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const [firstDay, setFirstDay] = useState(() =>
    (filter.startTime ? dayjs(filter.startTime) : dayjs().subtract(6, 'day')).toDate(),
  );
  const [lastDay, setLastDay] = useState(() => getLastDay(filter.endTime));
  const isReversed = dayjs(firstDay).isAfter(lastDay, 'day');
  const range = {
    startTime: dayjs(firstDay).startOf('day').toISOString(),
    endTime: dayjs(lastDay).add(1, 'day').startOf('day').toISOString(),
  };
  const footer = (
    <Row>
      <Button
        fill
        variant="secondary"
        label={t('audit.filters.dates.any')}
        onPress={() => onApply({ startTime: undefined, endTime: undefined })}
      />
      <Button
        fill
        label={t('audit.filters.dates.apply')}
        disabled={isReversed}
        onPress={() => onApply(range)}
      />
    </Row>
  );
  return (
    <Sheet title={t('audit.filters.dates.title')} footer={footer} onClose={onClose}>
      <Row wrap gap="md">
        <Field label={t('audit.filters.dates.from')}>
          <DateTimeInput
            mode="date"
            label={t('audit.filters.dates.from')}
            value={firstDay}
            onChange={setFirstDay}
          />
        </Field>
        <Field label={t('audit.filters.dates.to')}>
          <DateTimeInput
            mode="date"
            label={t('audit.filters.dates.to')}
            value={lastDay}
            onChange={setLastDay}
          />
        </Field>
      </Row>
      <FieldError message={isReversed ? t('audit.filters.dates.reversed') : undefined} />
    </Sheet>
  );
}

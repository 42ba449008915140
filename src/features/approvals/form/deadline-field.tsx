import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/select-field';
import { Icon } from '@/components/icon';
import { FutureTimeSheet } from '@/components/sheet/future-time-sheet';
import { formatDayAndTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { type ApprovalFormValues, DEADLINE_HOUR } from './approval-form-values';

export function DeadlineField({ control }: { control: Control<ApprovalFormValues> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'deadline' });
  return (
    <>
      <SelectField
        label={t('approvals.form.deadline')}
        value={formatDayAndTime(field.value, now)}
        leading={<Icon name="calendar-outline" size={18} color="onSurfaceVariant" />}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FutureTimeSheet
          title={t('approvals.form.deadline')}
          shortcutHour={DEADLINE_HOUR}
          initialValue={new Date(field.value)}
          onSelect={(instant) => field.onChange(instant.toISOString())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recurrence, RoutineSchedule } from '@/api/schema';
import { useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FilterChips } from '@/components/filter-chips';
import { Field } from '@/components/form/field';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useServices } from '@/services/services';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import {
  describeSchedule,
  formatWeekday,
  LAST_DAY_OF_MONTH,
  parseScheduleTime,
  WEEKDAYS,
} from './schedule-text';

const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
const DAYS_OF_MONTH = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => index + 1);

export const DEFAULT_RECURRENCES: Record<Recurrence['frequency'], Recurrence> = {
  daily: { frequency: 'daily' },
  weekly: { frequency: 'weekly', weekdays: [1] },
  monthly: { frequency: 'monthly', dayOfMonth: 1 },
};

export function hasRunDay({ recurrence }: RoutineSchedule): boolean {
  return recurrence.frequency !== 'weekly' || recurrence.weekdays.length > 0;
}

type Props = { value: RoutineSchedule; error?: string; onChange: (value: RoutineSchedule) => void };

export function ScheduleField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { timeZone } = useIdentity().workspace;
  const setRecurrence = (recurrence: Recurrence): void => onChange({ ...value, recurrence });
  return (
    <>
      <Field label={t('routines.form.repeat')} error={error}>
        <FilterChips
          options={FREQUENCIES.map((frequency) => ({
            value: frequency,
            label: t(`routines.frequencies.${frequency}`),
          }))}
          selectedValue={value.recurrence.frequency}
          onSelect={(frequency) => {
            if (frequency !== value.recurrence.frequency)
              setRecurrence(DEFAULT_RECURRENCES[frequency]);
          }}
        />
        <DayGrid recurrence={value.recurrence} onChange={setRecurrence} />
      </Field>
      <Field label={t('common.time.time')}>
        <Row>
          <DateTimeInput
            mode="time"
            label={t('common.time.time')}
            value={parseScheduleTime(value.time)}
            onChange={(date) => onChange({ ...value, time: dayjs(date).format('HH:mm') })}
          />
        </Row>
      </Field>
      {hasRunDay(value) && (
        <AppText variant="label" tone="primary" aria-live="polite">
          {describeSchedule(value, timeZone)}
        </AppText>
      )}
    </>
  );
}

function DayGrid({
  recurrence,
  onChange,
}: {
  recurrence: Recurrence;
  onChange: (recurrence: Recurrence) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (recurrence.frequency === 'daily') return null;
  if (recurrence.frequency === 'monthly') {
    return (
      <View role="radiogroup" style={styles.grid}>
        {DAYS_OF_MONTH.map((day) => (
          <DayButton
            key={day}
            role="radio"
            text={String(day)}
            label={t('routines.form.dayOfMonth', { day })}
            isSelected={day === recurrence.dayOfMonth}
            onPress={() => onChange({ ...recurrence, dayOfMonth: day })}
          />
        ))}
      </View>
    );
  }
  const isChosen = (day: number): boolean => recurrence.weekdays.includes(day);
  const toggleWeekday = (toggledDay: number): void =>
    onChange({
      ...recurrence,
      weekdays: WEEKDAYS.filter((day) => isChosen(day) !== (day === toggledDay)),
    });
  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((day) => (
        <DayButton
          key={day}
          role="checkbox"
          text={formatWeekday(day, 'short')}
          label={formatWeekday(day, 'long')}
          isSelected={isChosen(day)}
          onPress={() => toggleWeekday(day)}
        />
      ))}
    </View>
  );
}

type DayButtonProps = {
  role: 'radio' | 'checkbox';
  text: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

function DayButton({ role, text, label, isSelected, onPress }: DayButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant }]}
    >
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius.full },
});

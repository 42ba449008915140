import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Recurrence, RoutineSchedule } from '@/api/schema';
import { formatTime } from '@/utils/dates';
import { languageTag } from '@/utils/locale';

/** 1 is Monday, as on the server. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const LAST_DAY_OF_MONTH = 31;

/** January 2024 starts on a Monday, and has no daylight saving change. */
const REFERENCE_MONTH = '2024-01';

export function formatWeekday(weekday: number, style: 'long' | 'short'): string {
  const date = dayjs(REFERENCE_MONTH).date(weekday).toDate();
  return new Intl.DateTimeFormat(languageTag, { weekday: style }).format(date);
}

/** Returns a date whose local time of day is the schedule's `time`. */
export function parseScheduleTime(time: string): Date {
  return dayjs(`${REFERENCE_MONTH}-01T${time}`).toDate();
}

function describeRecurrence(recurrence: Recurrence): string {
  if (recurrence.frequency === 'daily') return t('routines.schedule.daily');
  if (recurrence.frequency === 'monthly') {
    return recurrence.dayOfMonth === LAST_DAY_OF_MONTH
      ? t('routines.schedule.lastDayOfMonth')
      : t('routines.schedule.monthly', { day: recurrence.dayOfMonth });
  }
  const weekdays = WEEKDAYS.filter((weekday) => recurrence.weekdays.includes(weekday));
  if (weekdays.length === WEEKDAYS.length) return t('routines.schedule.daily');
  if (weekdays.join() === '1,2,3,4,5') return t('routines.schedule.workdays');
  const names = weekdays.map((day) => formatWeekday(day, weekdays.length === 1 ? 'long' : 'short'));
  return t('routines.schedule.weekly', { days: names.join(', ') });
}

/** "Every Monday at 9:00 AM". It names `timeZone` when the device is in another one. */
export function describeSchedule({ recurrence, time }: RoutineSchedule, timeZone: string): string {
  const isDeviceZone = timeZone === new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return t(isDeviceZone ? 'routines.schedule.at' : 'routines.schedule.atInZone', {
    recurrence: describeRecurrence(recurrence),
    time: formatTime(parseScheduleTime(time)),
    timeZone: timeZone.replaceAll('_', ' '),
  });
}

export function describeDueDelay(hours: number): string {
  return hours % 24 === 0
    ? t('routines.days', { count: hours / 24 })
    : t('routines.hours', { count: hours });
}

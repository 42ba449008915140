import dayjs, { type ConfigType } from 'dayjs';
import { t } from 'i18next';

import { languageTag } from './locale';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const timeFormat = new Intl.DateTimeFormat(languageTag, { timeStyle: 'short' });
const dayFormat = new Intl.DateTimeFormat(languageTag, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const dayWithYearFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'medium' });

const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: 'short' });

export function formatTime(instant: ConfigType): string {
  return timeFormat.format(dayjs(instant).toDate());
}

/** "Today", "Tomorrow", "Yesterday" or the date, in the device's time zone. */
export function formatDay(instant: ConfigType, now: number): string {
  const day = dayjs(instant);
  const today = dayjs(now);
  if (day.isSame(today, 'day')) return t('common.time.today');
  if (day.isSame(today.add(1, 'day'), 'day')) return t('common.time.tomorrow');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('common.time.yesterday');
  return (day.isSame(today, 'year') ? dayFormat : dayWithYearFormat).format(day.toDate());
}

export function formatDayAndTime(instant: ConfigType, now: number): string {
  return `${formatDay(instant, now)} ${formatTime(instant)}`;
}

/** A past instant in little room: the time today, with the weekday this week, else with the date. */
export function formatPastTime(instant: ConfigType, now: number): string {
  const day = dayjs(instant);
  if (day.isSame(now, 'day')) return formatTime(instant);
  const isThisWeek = dayjs(now).diff(day, 'day') < 6;
  return isThisWeek
    ? `${weekdayFormat.format(day.toDate())} ${formatTime(instant)}`
    : formatDayAndTime(instant, now);
}

/** Rounds down to the largest fitting unit: "52 min", "5 h", "3 d". */
export function formatDuration(milliseconds: number): string {
  if (milliseconds >= 2 * DAY_MS)
    return t('common.time.days', { count: Math.floor(milliseconds / DAY_MS) });
  if (milliseconds >= HOUR_MS)
    return t('common.time.hours', { count: Math.floor(milliseconds / HOUR_MS) });
  return t('common.time.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE_MS)) });
}

export function formatAge(instant: ConfigType, now: number): string {
  const age = dayjs(now).diff(instant);
  return age < MINUTE_MS ? t('common.time.now') : formatDuration(age);
}

/** "3 h left" or "5 h overdue". */
export function formatTimeRemaining(deadline: ConfigType, now: number): string {
  const remaining = dayjs(deadline).diff(now);
  const duration = formatDuration(Math.abs(remaining));
  return t(remaining < 0 ? 'common.time.overdue' : 'common.time.left', { duration });
}

/** The start of the first Monday after `now`. */
export function getNextMonday(now: number): dayjs.Dayjs {
  const today = dayjs(now).startOf('day');
  return today.add((8 - today.day()) % 7 || 7, 'day');
}

import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Absence } from '@/api/schema';
import { formatDay } from '@/utils/dates';
import { languageTag } from '@/utils/locale';
import { joinParts } from '@/utils/text';

const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: 'long' });

/** `endsAt` is exclusive: it is the midnight after the last day. */
export function getLastDay({ endsAt }: Pick<Absence, 'endsAt'>): dayjs.Dayjs {
  return dayjs(endsAt).subtract(1, 'millisecond');
}

export function isCurrent({ startsAt, endsAt }: Absence, now: number): boolean {
  return Date.parse(startsAt) <= now && now < Date.parse(endsAt);
}

/** The weekday within the coming week, else the date. */
function formatComingDay(day: dayjs.Dayjs, now: number): string {
  const isWithinWeek = day.isBefore(dayjs(now).startOf('day').add(7, 'day'));
  return isWithinWeek ? weekdayFormat.format(day.toDate()) : formatDay(day, now);
}

function describePeriod(absence: Absence, now: number): string {
  const lastDay = getLastDay(absence);
  if (!isCurrent(absence, now)) {
    return t('absence.awayFrom', { day: formatComingDay(dayjs(absence.startsAt), now) });
  }
  if (lastDay.isSame(now, 'day')) return t('absence.awayToday');
  return t('absence.awayUntil', { day: formatComingDay(lastDay, now) });
}

/** "Away until Friday · covered by Dan Cole". */
export function describeAbsence(absence: Absence, now: number): string {
  return joinParts(
    describePeriod(absence, now),
    t('absence.coveredBy', { name: absence.delegateName }),
  );
}

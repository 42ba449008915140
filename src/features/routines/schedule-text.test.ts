import type { Recurrence } from '@/api/schema';

import { describeSchedule } from './schedule-text';

const DEVICE_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function describeAtNine(recurrence: Recurrence, timeZone: string) {
  return describeSchedule({ recurrence, time: '09:00:00' }, timeZone).replace(/\s/g, ' ');
}

test.each<[Recurrence, string]>([
  [{ frequency: 'daily' }, 'Every day'],
  [{ frequency: 'weekly', weekdays: [7] }, 'Every Sunday'],
  [{ frequency: 'weekly', weekdays: [4, 1] }, 'Every Mon, Thu'],
  [{ frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Monday to Friday'],
  [{ frequency: 'monthly', dayOfMonth: 15 }, 'Day 15 of each month'],
  [{ frequency: 'monthly', dayOfMonth: 31 }, 'Last day of each month'],
])('%j reads "%s"', (recurrence, expected) => {
  expect(describeAtNine(recurrence, DEVICE_ZONE)).toBe(`${expected} at 9:00 AM`);
});

test('a schedule in another time zone names it', () => {
  expect(describeAtNine({ frequency: 'daily' }, 'Pacific/Port_Moresby')).toBe(
    'Every day at 9:00 AM (Pacific/Port Moresby)',
  );
});

import '@/i18n';

import { describeAbsence } from './presentation';

const TUESDAY_NOON = new Date(2027, 2, 2, 12).getTime();

/** The days are of March 2027, in the device's time zone, and inclusive. */
function describeDays(firstDay: number, lastDay: number) {
  const absence = {
    userId: 'user-1',
    delegateId: 'user-2',
    delegateName: 'Dan Cole',
    startsAt: new Date(2027, 2, firstDay).toISOString(),
    endsAt: new Date(2027, 2, lastDay + 1).toISOString(),
  };
  return describeAbsence(absence, TUESDAY_NOON);
}

test('an absence names its last day, not the midnight after it', () => {
  expect(describeDays(1, 5)).toBe('Away until Friday · covered by Dan Cole');
});

test('a last day a week away is a date, since its weekday would mean today', () => {
  expect(describeDays(1, 9)).toContain('Away until Tue, Mar 9');
});

test('an upcoming absence names its first day', () => {
  expect(describeDays(4, 5)).toContain('Away from Thursday');
});

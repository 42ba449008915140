import dayjs from 'dayjs';

import { buildTask } from '../../../../test-support/tasks';
import { toEndOfDay } from '../due-time';
import { buildTaskSections } from './task-sections';

const NOON = dayjs('2027-03-10T12:00');

function listEntryIds(dueTimesById: Record<string, string | null>, now: dayjs.Dayjs) {
  const tasks = Object.entries(dueTimesById).map(([id, dueAt]) => buildTask({ id, dueAt }));
  return buildTaskSections(tasks, undefined, now.valueOf()).entries.map((entry) => entry.id);
}

test('overdue wins over due today, and undated tasks are up next', () => {
  const dueTimes = {
    morning: NOON.hour(9).toISOString(),
    evening: NOON.hour(18).toISOString(),
    undated: null,
  };
  const expected = ['overdue', 'morning', 'dueToday', 'evening', 'upNext', 'undated'];
  expect(listEntryIds(dueTimes, NOON)).toEqual(expected);
});

test('a date without a time is due today until local midnight', () => {
  const dueTimes = { task: toEndOfDay(NOON) };
  expect(listEntryIds(dueTimes, NOON.endOf('day'))).toEqual(['dueToday', 'task']);
  expect(listEntryIds(dueTimes, NOON.add(1, 'day').startOf('day'))).toEqual(['overdue', 'task']);
});

test('counts include the pages that are not loaded', () => {
  const tasks = [buildTask({ dueAt: NOON.hour(9).toISOString() })];
  const unloaded = { overdueCount: 4, dueTodayCount: 2, upNextCount: 900, nextDueAt: null };
  const { counts } = buildTaskSections(tasks, unloaded, NOON.valueOf());
  expect(counts).toEqual({ overdue: 5, dueToday: 2, upNext: 900 });
});

import { getSlaFraction, getSlaState } from './sla';

const toInstant = (time: string) => `2027-03-01T${time}Z`;
const toMilliseconds = (time: string) => Date.parse(toInstant(time));

const request = {
  slaHours: 10,
  slaRiskAt: toInstant('08:00:00'),
  slaDueAt: toInstant('10:00:00'),
  slaPausedAt: null,
  closedAt: null,
  slaMeasuredAt: toInstant('02:00:00'),
  slaRemainingSeconds: 8 * 3600,
};

test.each([
  ['08:00:00', 'on_track'],
  ['08:00:01', 'at_risk'],
  ['10:00:00', 'at_risk'],
  ['10:00:01', 'breached'],
])('at %s an open request is %s', (time, expectedState) => {
  expect(getSlaState(request, toMilliseconds(time))).toBe(expectedState);
});

test('a paused request neither advances nor breaches', () => {
  const paused = { ...request, slaPausedAt: request.slaMeasuredAt };
  expect(getSlaState(paused, toMilliseconds('23:00:00'))).toBe('paused');
  expect(getSlaFraction(paused, toMilliseconds('23:00:00'))).toBeCloseTo(0.2);
});

test.each([
  ['10:00:00', 'met'],
  ['10:00:01', 'missed'],
])('a request closed at %s has %s its SLA', (time, expectedState) => {
  const closed = { ...request, closedAt: toInstant(time) };
  expect(getSlaState(closed, toMilliseconds('23:00:00'))).toBe(expectedState);
});

test('the fraction advances from the server’s measurement', () => {
  expect(getSlaFraction(request, toMilliseconds('09:00:00'))).toBeCloseTo(0.9);
});

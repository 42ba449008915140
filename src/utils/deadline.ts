import type { Tone } from '@/theme/tokens';

const AT_RISK_FRACTION = 0.8;

/** How much of the time from `startedAt` to `deadline` has passed, and its color. */
export function getDeadlineProgress(
  startedAt: string,
  deadline: string,
  now: number,
): { fraction: number; tone: Tone } {
  const startTime = Date.parse(startedAt);
  const fraction = (now - startTime) / (Date.parse(deadline) - startTime);
  if (fraction > 1) return { fraction, tone: 'error' };
  return { fraction, tone: fraction > AT_RISK_FRACTION ? 'warning' : 'neutral' };
}

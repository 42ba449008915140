/** Reads the SLA times that the server computed. */
import type { RequestDetail, ServiceRequest } from '@/api/schema';
import type { Tone } from '@/theme/tokens';
import { HOUR_MS } from '@/utils/dates';

export type SlaState = 'on_track' | 'at_risk' | 'breached' | 'paused' | 'met' | 'missed';

export const SLA_TONES: Record<SlaState, Tone> = {
  on_track: 'neutral',
  at_risk: 'warning',
  breached: 'error',
  paused: 'neutral',
  met: 'primary',
  missed: 'error',
};

type SlaTimes = Pick<ServiceRequest, 'slaRiskAt' | 'slaDueAt' | 'slaPausedAt' | 'closedAt'>;

export function getSlaState(
  { slaRiskAt, slaDueAt, slaPausedAt, closedAt }: SlaTimes,
  now: number,
): SlaState {
  const dueTime = Date.parse(slaDueAt);
  if (closedAt) return Date.parse(closedAt) > dueTime ? 'missed' : 'met';
  if (slaPausedAt) return Date.parse(slaPausedAt) > dueTime ? 'breached' : 'paused';
  if (now > dueTime) return 'breached';
  return now > Date.parse(slaRiskAt) ? 'at_risk' : 'on_track';
}

type SlaMeasurement = SlaTimes &
  Pick<RequestDetail, 'slaHours' | 'slaRemainingSeconds' | 'slaMeasuredAt'>;

/** The share of the SLA that is used: the server's measurement, running out at the due time. */
export function getSlaFraction(request: SlaMeasurement, now: number): number {
  const measuredTime = Date.parse(request.slaMeasuredAt);
  const dueTime = Date.parse(request.slaDueAt);
  const measuredFraction = 1 - (request.slaRemainingSeconds * 1000) / (request.slaHours * HOUR_MS);
  if (request.closedAt || request.slaPausedAt || now <= measuredTime) return measuredFraction;
  if (now >= dueTime) return 1;
  return 1 - ((1 - measuredFraction) * (dueTime - now)) / (dueTime - measuredTime);
}

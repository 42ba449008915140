import { t } from 'i18next';

import type { RequestStatus, RequestTransition, RequestType, ServiceRequest } from '@/api/schema';
import type { Tone } from '@/theme/tokens';
import { joinParts } from '@/utils/text';

export const STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: 'neutral',
  in_review: 'info',
  in_progress: 'info',
  resolved: 'primary',
  rejected: 'error',
  cancelled: 'neutral',
};

export function formatRequestNumber({ number }: { number: number }): string {
  return `REQ-${number}`;
}

export function summarizeRequest(request: ServiceRequest): string {
  return joinParts(formatRequestNumber(request), request.title);
}

export function describeRequestType({ assignedTeam, slaHours }: RequestType): string {
  return joinParts(
    assignedTeam ?? t('requests.admins'),
    t('requests.sla.hours', { count: slaHours }),
  );
}

export function describeTransitionResult(
  request: ServiceRequest,
  transition: RequestTransition,
): string {
  return t(`requests.done.${transition}`, { number: formatRequestNumber(request) });
}

export function isWaitingForUser(request: ServiceRequest, userId: string): boolean {
  return request.slaPausedAt !== null && request.requesterId === userId;
}

import { randomUUID } from 'node:crypto';

import type { ApprovalDetail, Decision, NewApproval } from '@/api/schema';

import type { Person } from '../../dev/development-api';
import { getTimeInHours } from '../../dev/seed/history';
import type { TestWorkspace } from './fixtures';

export const SUBJECT = 'Replace dock 3 leveller';

/** The member asks the approver. */
export function createApproval({ people }: TestWorkspace, overrides?: Partial<NewApproval>) {
  const body = {
    clientId: randomUUID(),
    subject: SUBJECT,
    summary: 'The hydraulic ram failed twice.',
    approverIds: [people.approver.id],
    deadline: getTimeInHours(10),
    ...overrides,
  };
  return people.member.api.post('/approvals', { body });
}

export function decideApproval(person: Person, { id, version }: ApprovalDetail, action: Decision) {
  const body = { clientId: randomUUID(), version, action, comment: 'Add a second quote.' };
  return person.api.post('/approvals/{id}/decision', { path: { id }, body });
}

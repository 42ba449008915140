import type { AuditEntry } from '@/api/schema';

import { buildIdentity } from '../../../test-support/fixtures';
import { describeEntry, listChanges } from './presentation';

const member = { ...buildIdentity().user, id: '0198c0de-0000-7000-8000-000000000001' };

function buildEntry(overrides: Partial<AuditEntry>): AuditEntry {
  return {
    id: 'entry-1',
    workspaceId: 'workspace-1',
    sequence: 1,
    actorId: member.id,
    actorName: member.name,
    objectType: 'approval',
    objectId: 'approval-1',
    objectLabel: 'APR-1 Pallet wrap',
    action: 'approved',
    changes: {},
    at: '2027-03-01T09:00:00.000Z',
    device: 'mobile',
    previousHash: '',
    hash: '',
    ...overrides,
  };
}

test.each<[Partial<AuditEntry>, string]>([
  [{}, 'Tomas Berg approved APR-1 Pallet wrap'],
  [{ actorName: null, action: 'escalated' }, 'Countersign escalated APR-1 Pallet wrap'],
  [{ objectType: 'message', objectLabel: null, action: 'created' }, 'Tomas Berg sent a message'],
  [
    { objectType: 'project', objectLabel: 'Audit', action: 'created' },
    'Tomas Berg created the project Audit',
  ],
])('%j reads "%s"', (overrides, sentence) => {
  expect(describeEntry(buildEntry(overrides))).toBe(sentence);
});

test('changes show names, amounts and words in place of stored values', () => {
  const changes = {
    escalatedToId: { before: null, after: member.id },
    amount: { before: null, after: { minorUnits: 1250, currency: 'USD' } },
    status: { before: 'pending', after: 'changes_requested' },
  };
  expect(listChanges(buildEntry({ changes }), { members: [member], now: 0 })).toEqual([
    { label: 'Escalated to', after: 'Tomas Berg' },
    { label: 'Amount', after: '$12.50' },
    { label: 'Status', before: 'Pending', after: 'Changes requested' },
  ]);
});

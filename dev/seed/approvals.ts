import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { ApprovalDetail, Decision } from '@/api/schema';

import type { Person } from '../development-api';
import { uploadSampleFile } from '../sample-files';
import { getTimeInHours, type SeedContext, type SeedEvent } from './history';

type Step = { hoursAgo: number; by: Person; comment?: string } & (
  { action: Decision } | { escalateTo: Person }
);

type Story = {
  subject: string;
  summary: string;
  dollars?: number;
  pdfName?: string;
  requester: Person;
  approvers: Person[];
  hoursAgo: number;
  dueInHours: number;
  steps?: Step[];
};

const PAST_SUBJECTS = [
  'Forklift battery replacement',
  'Safety boots for new starters',
  'Yard line repainting',
  'Label printer for bay 2',
  'Agency cover, stocktake weekend',
  'Pest control contract',
  'Cold store door seals',
  'Racking inspection',
  'Hi-vis jackets, winter',
  'Fuel card limit increase',
  'Scanner holsters',
  'First aid refresher course',
  'Trailer wash, December',
  'Dock light repairs',
  'Grit and de-icer',
  'Customs software seats',
];

function listPastStories({ people: { priya, leo, hana, maya, tomas, sam } }: SeedContext): Story[] {
  return PAST_SUBJECTS.map((subject, index) => {
    const hoursAgo = 900 - index * 52;
    const approver = [maya, tomas, maya, sam][index % 4] ?? maya;
    const isRejected = index % 6 === 5;
    const decision: Step = {
      hoursAgo: hoursAgo - (17 - index),
      by: approver,
      action: isRejected ? 'rejected' : 'approved',
      comment: isRejected ? 'Not in this quarter’s budget.' : undefined,
    };
    const requester = [priya, leo, hana][index % 3] ?? priya;
    const summary = 'Quoted by our usual supplier.';
    return {
      subject,
      summary,
      dollars: 180 + ((index * 437) % 2900),
      requester,
      approvers: [approver],
      hoursAgo,
      dueInHours: 24 - hoursAgo,
      steps: [decision],
    };
  });
}

function listOpenStories({
  people: { priya, leo, hana, maya, tomas, sam, ruth, ines },
}: SeedContext): Story[] {
  return [
    {
      subject: 'Weekend overtime, night shift',
      summary: 'Six pickers on Saturday and Sunday to clear the port backlog.',
      dollars: 2640,
      requester: tomas,
      approvers: [maya],
      hoursAgo: 52,
      dueInHours: -5,
    },
    {
      subject: 'Replace dock 3 leveller',
      summary:
        'The hydraulic ram failed twice this month. Lowest of three quotes, installed in one day.',
      dollars: 18_900,
      pdfName: 'Leveller quotes.pdf',
      requester: priya,
      approvers: [tomas, maya, sam],
      hoursAgo: 50,
      dueInHours: 3.5,
      steps: [
        { hoursAgo: 20, by: tomas, action: 'approved', comment: 'Within the maintenance budget.' },
      ],
    },
    {
      subject: 'Emergency repair, cold store 2',
      summary: 'The compressor is tripping every few hours, with frozen stock inside.',
      dollars: 12_480,
      requester: leo,
      approvers: [tomas],
      hoursAgo: 9,
      dueInHours: -2,
      steps: [
        {
          hoursAgo: 0.15,
          by: tomas,
          escalateTo: maya,
          comment: 'Above my limit for unplanned work.',
        },
      ],
    },
    {
      subject: 'Pallet wrap, first quarter',
      summary: '420 rolls, at last year’s price.',
      dollars: 3150,
      requester: leo,
      approvers: [maya],
      hoursAgo: 22,
      dueInHours: 28,
    },
    {
      subject: 'Contractor badge for yard survey',
      summary: 'Two days of escorted access for the drainage surveyor.',
      requester: hana,
      approvers: [maya],
      hoursAgo: 12,
      dueInHours: 90,
    },
    {
      subject: 'Handheld scanners for gate B',
      summary: 'Four units, to replace the ones that no longer hold a charge.',
      dollars: 4380,
      pdfName: 'Scanner quote.pdf',
      requester: priya,
      approvers: [tomas],
      hoursAgo: 30,
      dueInHours: 40,
      steps: [
        {
          hoursAgo: 6,
          by: tomas,
          action: 'changes_requested',
          comment: 'Please add a second quote.',
        },
      ],
    },
    {
      subject: 'Shift swap, Friday nights',
      summary: 'Hana and I trade Fridays through March.',
      requester: priya,
      approvers: [tomas],
      hoursAgo: 4,
      dueInHours: 44,
    },
    {
      subject: 'Spare conveyor belts',
      summary: 'Two belts for the sorter, which has none on the shelf.',
      dollars: 1860,
      requester: leo,
      approvers: [ines],
      hoursAgo: 40,
      dueInHours: 30,
    },
    {
      subject: 'Agency drivers, bank holiday',
      summary: 'Three shunters to keep the yard moving over the long weekend.',
      dollars: 2190,
      requester: hana,
      approvers: [tomas],
      hoursAgo: 150,
      dueInHours: -126,
      steps: [{ hoursAgo: 96, by: maya, action: 'approved', comment: 'Tomas was on nights.' }],
    },
    {
      subject: 'Second reach truck, lease',
      summary: 'A 36-month lease, ahead of the spring volume.',
      dollars: 27_600,
      pdfName: 'Lease terms.pdf',
      requester: maya,
      approvers: [ruth],
      hoursAgo: 7,
      dueInHours: 65,
    },
  ];
}

function convertStoryToEvents(
  serverUrl: string,
  {
    subject,
    summary,
    dollars,
    pdfName,
    requester,
    approvers,
    hoursAgo,
    dueInHours,
    steps = [],
  }: Story,
): SeedEvent[] {
  let approval: ApprovalDetail;

  async function createApproval(): Promise<void> {
    const amount = dollars ? { minorUnits: dollars * 100, currency: 'USD' } : null;
    const approverIds = approvers.map((approver) => approver.id);
    const attachmentIds = pdfName
      ? [(await uploadSampleFile(serverUrl, requester, 'pdf', pdfName)).id]
      : [];
    const body = {
      clientId: randomUUID(),
      subject,
      summary,
      amount,
      approverIds,
      attachmentIds,
      deadline: getTimeInHours(dueInHours),
    };
    approval = await requester.api.post('/approvals', { body });
  }

  async function runStep(step: Step): Promise<void> {
    const path = { id: approval.id };
    // The system may have escalated or delegated the approval since its last step.
    const { version } = await requester.api.get('/approvals/{id}', { path });
    const base = { clientId: randomUUID(), version };
    await ('action' in step
      ? step.by.api.post('/approvals/{id}/decision', {
          path,
          body: { ...base, action: step.action, comment: step.comment },
        })
      : step.by.api.post('/approvals/{id}/escalation', {
          path,
          body: { ...base, targetUserId: step.escalateTo.id, reason: step.comment ?? '' },
        }));
  }

  return [
    { hoursAgo, run: createApproval },
    ...steps.map((step) => ({ hoursAgo: step.hoursAgo, run: () => runStep(step) })),
  ];
}

function buildAbsenceEvent({ people: { ines, dan } }: SeedContext): SeedEvent {
  const today = dayjs().startOf('day');
  const body = {
    delegateId: dan.id,
    startsAt: today.subtract(1, 'day').toISOString(),
    endsAt: today.add(5, 'day').toISOString(),
  };
  return { hoursAgo: 72, run: () => ines.api.put('/me/absence', { body }) };
}

export function listApprovalEvents(context: SeedContext): SeedEvent[] {
  const readOldItems = (person: Person): SeedEvent[] =>
    [260, 100].map((hoursAgo) => ({ hoursAgo, run: () => person.api.post('/inbox/read-all') }));
  const { priya, leo, hana } = context.people;
  return [
    ...[...listPastStories(context), ...listOpenStories(context)].flatMap((story) =>
      convertStoryToEvents(context.serverUrl, story),
    ),
    buildAbsenceEvent(context),
    ...[priya, leo, hana].flatMap(readOldItems),
  ];
}

import type { RequestTransition } from '@/api/schema';

import type { Person } from '../development-api';
import type { Sample } from '../sample-files';
import { getTimeInHours, type SeedContext } from './history';
import { sampleRequestTypes } from './request-types';

type TypeKey = keyof typeof sampleRequestTypes;

export type RequestStep = { hoursAgo: number; by: Person } & (
  { action: RequestTransition; comment?: string } | { action: 'comment'; comment: string }
);

export type RequestStory = {
  type: TypeKey;
  title: string;
  fields: Record<string, unknown>;
  requester: Person;
  hoursAgo: number;
  attachment?: { sample: Sample; fileName: string };
  steps: RequestStep[];
};

/** The last value is the share of the SLA that it took: above 1 is late. */
const PAST_REQUESTS: [TypeKey, string, Record<string, unknown>, number][] = [
  ['repair', 'Dock 2 shutter sticks', { location: 'Docks', stopsWork: true }, 0.45],
  ['purchase', 'Stretch wrap', { supplier: 'PackRight', quantity: 60 }, 0.5],
  ['dockSlot', 'Early slot for Nordfracht', { carrier: 'Nordfracht', tonnes: 18 }, 0.2],
  ['repair', 'Barrier arm won’t lift', { location: 'Gate A', stopsWork: true }, 1.4],
  ['access', 'Badge for the racking inspector', { visitor: 'Elena Petrova' }, 0.3],
  ['repair', 'Yard floodlight out', { location: 'Yard', stopsWork: false }, 0.7],
  ['purchase', 'Thermal labels', { supplier: 'LabelWorks', quantity: 200 }, 1.3],
  ['dockSlot', 'Second trailer from Baltic Line', { carrier: 'Baltic Line', tonnes: 22.5 }, 0.4],
  ['repair', 'Freezer alarm keeps sounding', { location: 'Cold store', stopsWork: false }, 0.3],
  ['purchase', 'Load straps', { supplier: 'Harlow Supplies', quantity: 40 }, 0.6],
  ['repair', 'Pallet truck leaks oil', { location: 'Docks', stopsWork: false }, 1.9],
  ['access', 'Night access for the cleaners', { visitor: 'Brightway crew' }, 0.6],
  ['dockSlot', 'Returns pickup', { carrier: 'Swift Parcel', tonnes: 1.5 }, 0.5],
  ['repair', 'Weighbridge display flickers', { location: 'Gate B', stopsWork: false }, 0.55],
  ['purchase', 'Seal tags', { supplier: 'PackRight', quantity: 500 }, 0.35],
  ['repair', 'Office heater dead', { location: 'Office', stopsWork: false }, 0.9],
  ['dockSlot', 'Late reefer from Polar Haul', { carrier: 'Polar Haul', tonnes: 14 }, 1.2],
  ['access', 'Customs officer visit', { visitor: 'Officer Lindqvist' }, 0.15],
  ['repair', 'Intercom crackles', { location: 'Gate A', stopsWork: false }, 0.4],
  ['purchase', 'Cold store gloves', { supplier: 'Harlow Supplies', quantity: 24 }, 0.45],
  ['repair', 'Strip curtain torn', { location: 'Cold store', stopsWork: false }, 1.15],
  ['dockSlot', 'Saturday slot for Nordfracht', { carrier: 'Nordfracht', tonnes: 20 }, 0.3],
  ['repair', 'Charger 3 trips the breaker', { location: 'Docks', stopsWork: true }, 0.25],
  ['purchase', 'Wheel chocks', { supplier: 'Harlow Supplies', quantity: 8 }, 0.4],
];

function listPastStories({ people }: SeedContext): RequestStory[] {
  const { priya, hana, maya, tomas, leo, ines, ruth } = people;
  const handlers = { repair: leo, purchase: ines, dockSlot: tomas, access: ruth };
  return PAST_REQUESTS.map(([type, title, fields, slaShare], index) => {
    const hoursAgo = 980 - index * 38;
    const duration = sampleRequestTypes[type].slaHours * slaShare;
    const by = handlers[type];
    const steps: RequestStep[] = [
      { hoursAgo: hoursAgo - duration / 4, by, action: 'take' },
      { hoursAgo: hoursAgo - duration, by, action: 'resolve' },
    ];
    const requester = [priya, hana, priya, maya, hana][index % 5] ?? priya;
    return { type, title, fields, requester, hoursAgo, steps };
  });
}

function listRecentStories({ people }: SeedContext): RequestStory[] {
  const { priya, hana, maya, tomas, leo, ines, sam, dan } = people;
  return [
    {
      type: 'purchase',
      title: 'Standing desk for the gatehouse',
      fields: { supplier: 'OfficeLine', quantity: 1 },
      requester: priya,
      hoursAgo: 70,
      steps: [{ hoursAgo: 52, by: sam, action: 'reject', comment: 'There’s a spare in storage.' }],
    },
    {
      type: 'purchase',
      title: 'Replacement scanner batteries',
      fields: { supplier: 'ScanTech', quantity: 12, neededBy: getTimeInHours(120).slice(0, 10) },
      requester: priya,
      hoursAgo: 27,
      steps: [
        { hoursAgo: 24, by: ines, action: 'take' },
        { hoursAgo: 5, by: ines, action: 'wait_for_requester', comment: 'Standard or extended?' },
      ],
    },
    {
      type: 'purchase',
      title: 'Two pallet trucks for the new bay',
      fields: { supplier: 'Harlow Supplies', quantity: 2 },
      requester: maya,
      hoursAgo: 21,
      attachment: { sample: 'pdf', fileName: 'Pallet truck quote.pdf' },
      steps: [{ hoursAgo: 18, by: ines, action: 'take' }],
    },
    {
      type: 'repair',
      title: 'Scanner down at gate B',
      fields: { location: 'Gate B', stopsWork: true },
      requester: hana,
      hoursAgo: 9,
      steps: [
        { hoursAgo: 6.6, by: leo, action: 'take' },
        {
          hoursAgo: 2.8,
          by: leo,
          action: 'start_work',
          comment: 'Spare unit is on the afternoon van.',
        },
      ],
    },
    {
      type: 'dockSlot',
      title: 'Slot for the compressor delivery',
      fields: { carrier: 'Swift Parcel', tonnes: 1.5 },
      requester: dan,
      hoursAgo: 3,
      steps: [
        { hoursAgo: 2.4, by: tomas, action: 'take' },
        { hoursAgo: 2.1, by: dan, action: 'comment', comment: 'It needs the tail lift.' },
      ],
    },
    {
      type: 'repair',
      title: 'Dock 5 door seal is split',
      fields: {
        location: 'Docks',
        stopsWork: false,
        symptoms: 'Rain gets in along the left edge.',
      },
      requester: priya,
      hoursAgo: 2,
      attachment: { sample: 'image', fileName: 'Dock 5 door.jpg' },
      steps: [],
    },
    {
      type: 'dockSlot',
      title: 'Evening slot for the racking delivery',
      fields: { carrier: 'Baltic Line', tonnes: 6 },
      requester: ines,
      hoursAgo: 1.2,
      steps: [],
    },
  ];
}

export function listRequestStories(context: SeedContext): RequestStory[] {
  return [...listPastStories(context), ...listRecentStories(context)];
}

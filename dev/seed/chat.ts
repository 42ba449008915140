import { randomUUID } from 'node:crypto';

import type { Message } from '@/api/schema';

import type { Person } from '../development-api';
import { type Sample, uploadSampleFile } from '../sample-files';
import { getTimeInHours, type SeedContext, type SeedEvent } from './history';

type Line = {
  hoursAgo: number;
  by: Person;
  body?: string;
  file?: [sample: Sample, fileName: string];
  /** Creates a record from the message. */
  followUp?: (message: Message) => Promise<unknown>;
};

type Story = {
  /** Without a name, a direct conversation. */
  name?: string;
  members: [creator: Person, ...others: Person[]];
  lines: Line[];
  /** Everyone has read the lines older than this. */
  readHoursAgo: number;
};

function buildDispatchStory({
  people: { maya, priya, leo, tomas, hana, dan },
}: SeedContext): Story {
  async function startRepairTask({ id: sourceMessageId }: Message): Promise<void> {
    const { id, version } = await priya.api.post('/tasks', {
      body: {
        clientId: randomUUID(),
        title: 'Repair door 7',
        assigneeId: leo.id,
        dueAt: getTimeInHours(4),
        priority: 'high',
        sourceMessageId,
      },
    });
    await leo.api.patch('/tasks/{id}', {
      path: { id },
      body: { clientId: randomUUID(), version, status: 'in_progress' },
    });
  }
  return {
    name: 'dispatch',
    members: [maya, priya, leo, tomas, hana, dan],
    readHoursAgo: 0.5,
    lines: [
      {
        hoursAgo: 50,
        by: tomas,
        body: 'Night shift handed over clean. Two trailers still on bays 4 and 5.',
      },
      { hoursAgo: 49.6, by: hana, body: 'Both drivers have signed in. Bay 4 goes first.' },
      {
        hoursAgo: 27,
        by: priya,
        body: 'The Rotterdam load is 40 minutes behind. Tracking: https://carrier.example/track/RT-20417',
      },
      {
        hoursAgo: 26.9,
        by: maya,
        body: 'Thanks. Keep bay 2 free for it and move the returns to 6.',
      },
      { hoursAgo: 26.2, by: priya, body: 'Unloaded, 26 pallets, no damage.' },
      {
        hoursAgo: 1.1,
        by: priya,
        body: 'Door 7 won’t close. We’re losing cold air.',
        followUp: startRepairTask,
      },
      {
        hoursAgo: 0.95,
        by: leo,
        file: ['pdf', 'Door motor quote.pdf'],
        body: '@Maya Okafor the motor is in stock if we order before noon.',
      },
      { hoursAgo: 0.85, by: maya, body: 'Go ahead. Raise the approval and I’ll sign it now.' },
      { hoursAgo: 0.84, by: maya, file: ['voice', 'Voice note.m4a'] },
    ],
  };
}

function listStories(context: SeedContext): Story[] {
  const { maya, priya, leo, tomas, hana, dan, sam, ines, omar, ruth } = context.people;
  return [
    buildDispatchStory(context),
    {
      name: 'night-shift',
      members: [tomas, maya, priya, hana],
      readHoursAgo: 6,
      lines: [
        { hoursAgo: 30, by: tomas, body: 'Short one picker on Thursday. Anyone for overtime?' },
        { hoursAgo: 29, by: hana, body: 'I can stay until two.' },
        { hoursAgo: 28.5, by: maya, body: 'Thank you, Hana. I’ll put it on the roster.' },
        { hoursAgo: 5.1, by: tomas, body: '@Maya Okafor can you confirm the night roster?' },
        { hoursAgo: 5.05, by: tomas, body: 'The agency needs names by four.' },
      ],
    },
    {
      name: 'maintenance',
      members: [dan, leo, maya, ruth],
      readHoursAgo: 2,
      lines: [
        {
          hoursAgo: 74,
          by: dan,
          body: 'Racking inspection is booked for the 20th. Aisles 9 to 14 need to be clear.',
        },
        {
          hoursAgo: 3.2,
          by: leo,
          file: ['image', 'Dock door.jpg'],
          body: 'The seal on dock 3 has split again.',
        },
        {
          hoursAgo: 3,
          by: dan,
          body: 'That’s the third time this winter. Let’s replace it instead of patching.',
        },
      ],
    },
    {
      name: 'purchasing',
      members: [ines, sam, maya, omar, ruth],
      readHoursAgo: 20,
      lines: [
        {
          hoursAgo: 52,
          by: ines,
          file: ['csv', 'Carrier rates Q1.csv'],
          body: 'New carrier rates, valid from the first.',
        },
        { hoursAgo: 51, by: sam, body: 'Up 3% on average, which is inside the budget.' },
        {
          hoursAgo: 47,
          by: omar,
          body: 'Please keep the signed invoice with each order this quarter.',
        },
      ],
    },
    {
      members: [priya, maya],
      readHoursAgo: 1,
      lines: [
        { hoursAgo: 24, by: maya, body: 'Good work on the Rotterdam load today.' },
        { hoursAgo: 0.3, by: priya, body: 'Do you have five minutes after the stand-up?' },
      ],
    },
    {
      members: [sam, maya],
      readHoursAgo: 1,
      lines: [
        { hoursAgo: 8, by: sam, body: 'Is the leveller coming out of this quarter’s budget?' },
        {
          hoursAgo: 7.5,
          by: maya,
          body: 'Yes, maintenance. All three quotes are on the approval.',
        },
      ],
    },
    {
      members: [ruth, maya],
      readHoursAgo: 1,
      lines: [
        {
          hoursAgo: 98,
          by: ruth,
          body: 'The safety audit moved to the 28th. You have one more week.',
        },
      ],
    },
    {
      members: [tomas, priya],
      readHoursAgo: 5,
      lines: [{ hoursAgo: 4, by: tomas, body: 'Can you take the early gate check tomorrow?' }],
    },
  ];
}

function listStoryEvents(
  serverUrl: string,
  { name, members, lines, readHoursAgo }: Story,
): SeedEvent[] {
  const path = { id: '' };

  async function createConversation(): Promise<void> {
    const memberIds = members.map(({ id }) => id);
    const body = { kind: name ? 'channel' : 'direct', name, memberIds } as const;
    path.id = (await members[0].api.post('/conversations', { body })).id;
  }

  async function sendLine({ by, body, file, followUp }: Line): Promise<void> {
    const attachment = file && (await uploadSampleFile(serverUrl, by, ...file));
    const message = await by.api.post('/conversations/{id}/messages', {
      path,
      body: { clientId: randomUUID(), body, attachmentId: attachment?.id },
    });
    await followUp?.(message);
    await markRead(by, message.sequence);
  }

  function markRead(person: Person, sequence: number): Promise<unknown> {
    return person.api.put('/conversations/{id}/read-marker', { path, body: { sequence } });
  }

  const readCount = lines.filter(({ hoursAgo }) => hoursAgo > readHoursAgo).length;
  return [
    { hoursAgo: 120, run: createConversation },
    ...lines.map((line) => ({ hoursAgo: line.hoursAgo, run: () => sendLine(line) })),
    { hoursAgo: 0, run: () => Promise.all(members.map((person) => markRead(person, readCount))) },
  ];
}

export function listChatEvents(context: SeedContext): SeedEvent[] {
  return listStories(context).flatMap((story) => listStoryEvents(context.serverUrl, story));
}

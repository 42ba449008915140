import { randomUUID } from 'node:crypto';

import type { RequestDetail } from '@/api/schema';

import { uploadSampleFile } from '../sample-files';
import type { SeedContext, SeedEvent } from './history';
import { listRequestStories, type RequestStep, type RequestStory } from './request-stories';
import { sampleRequestTypes } from './request-types';

const HOURS_UNTIL_READ = 12;

async function submitRequest(serverUrl: string, story: RequestStory): Promise<RequestDetail> {
  const { requester, title, fields, attachment: file } = story;
  const { name } = sampleRequestTypes[story.type];
  const { items } = await requester.api.get('/request-types');
  const typeId = items.find((requestType) => requestType.name === name)?.id;
  if (!typeId) throw new Error(`Request type "${name}" does not exist`);
  const attachment =
    file && (await uploadSampleFile(serverUrl, requester, file.sample, file.fileName));
  const attachmentIds = attachment && [attachment.id];
  const body = { clientId: randomUUID(), typeId, title, fields, attachmentIds };
  return requester.api.post('/requests', { body });
}

function applyStep({ id, version }: RequestDetail, step: RequestStep): Promise<RequestDetail> {
  const [path, clientId] = [{ id }, randomUUID()];
  if (step.action === 'comment') {
    const body = { clientId, comment: step.comment };
    return step.by.api.post('/requests/{id}/comments', { path, body });
  }
  const body = { clientId, version, action: step.action, comment: step.comment };
  return step.by.api.post('/requests/{id}/transitions', { path, body });
}

function listStoryEvents(serverUrl: string, story: RequestStory): SeedEvent[] {
  let request: RequestDetail;
  const events: SeedEvent[] = [
    {
      hoursAgo: story.hoursAgo,
      run: async () => (request = await submitRequest(serverUrl, story)),
    },
    ...story.steps.map((step) => ({
      hoursAgo: step.hoursAgo,
      run: async () => (request = await applyStep(request, step)),
    })),
  ];
  const readHoursAgo = (story.steps.at(-1)?.hoursAgo ?? 0) - HOURS_UNTIL_READ;
  const markRead = (): Promise<void> =>
    story.requester.api.post('/inbox/targets/{id}/read', { path: { id: request.id } });
  return readHoursAgo > 0 ? [...events, { hoursAgo: readHoursAgo, run: markRead }] : events;
}

export function listRequestEvents(context: SeedContext): SeedEvent[] {
  return listRequestStories(context).flatMap((story) => listStoryEvents(context.serverUrl, story));
}

/** Small files for the seed and the end-to-end tests. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '@/api/api-error';
import type { Attachment } from '@/api/schema';

import type { Person } from '../development-api';

const SAMPLES = {
  pdf: { kind: 'file', sourceName: 'quote.pdf' },
  csv: { kind: 'file', sourceName: 'rates.csv' },
  image: { kind: 'image', sourceName: 'dock-door.jpg' },
  /** Ten seconds of AAC. */
  voice: { kind: 'voice', sourceName: 'voice-note.m4a' },
};

export type Sample = keyof typeof SAMPLES;

export function getSampleFilePath(sample: Sample): string {
  return path.join(__dirname, SAMPLES[sample].sourceName);
}

/** `fileName` needs the sample's extension. */
export async function uploadSampleFile(
  serverUrl: string,
  person: Person,
  sample: Sample,
  fileName = SAMPLES[sample].sourceName,
): Promise<Attachment> {
  const body = new FormData();
  body.append('clientId', randomUUID());
  body.append('kind', SAMPLES[sample].kind);
  body.append('file', new Blob([await readFile(getSampleFilePath(sample))]), fileName);
  return person.runAuthorized(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await fetch(`${serverUrl}/attachments`, { method: 'POST', headers, body });
    if (!response.ok) throw ApiError.fromResponse(response.status, await response.json());
    return response.json();
  });
}

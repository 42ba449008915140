import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Person } from '../../dev/development-api';
import { uploadSampleFile } from '../../dev/sample-files';
import { openTab, signIn, tapButton } from './device';

export const DOCUMENT_TITLE = 'Evacuation plan';

export async function createDocument(serverUrl: string, person: Person, projectId?: string) {
  const attachment = await uploadSampleFile(serverUrl, person, 'pdf', 'Plan d’évacuation.pdf');
  const body = {
    clientId: randomUUID(),
    title: DOCUMENT_TITLE,
    attachmentId: attachment.id,
    projectId,
  };
  return person.api.post('/documents', { body });
}

export async function openDocuments(page: Page, person: Person) {
  await signIn(page, person);
  await openTab(page, 'More');
  await tapButton(page, 'Documents');
}

/** Signs in, and opens the attachment sheet of the upload form. */
export async function openDocumentPicker(page: Page, person: Person) {
  await signIn(page, person);
  await page.goto('/documents/new');
  await tapButton(page, 'Add a file or photo');
}

import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { FieldDefinition, RequestDetail, RequestTransition } from '@/api/schema';

import type { Person } from '../../dev/development-api';
import { tapButton } from './device';
import { createTestWorkspace, type TestWorkspace } from './fixtures';

export const REQUEST_TITLE = 'Scanner down at gate B';

export const EVERY_FIELD: FieldDefinition[] = [
  { key: 'asset', label: 'Asset', type: 'text', required: true },
  { key: 'gate', label: 'Gate', type: 'choice', required: true, options: ['Gate A', 'Gate B'] },
  { key: 'weight', label: 'Weight', type: 'number', required: true },
  { key: 'stopsWork', label: 'Stops work', type: 'yes_no', required: true },
  { key: 'neededBy', label: 'Needed by', type: 'date', required: false },
  { key: 'notes', label: 'Notes', type: 'long_text', required: false },
];

/** Operations handles "Equipment repair" in 10 hours, and the admins "Site access". */
export function createRequestWorkspace(serverUrl: string, fieldSchema: FieldDefinition[] = []) {
  return createTestWorkspace(serverUrl, {
    requestTypes: [
      { name: 'Equipment repair', slaHours: 10, assignedTeam: 'Operations', fieldSchema },
      { name: 'Site access', slaHours: 24, fieldSchema: [] },
    ],
  });
}

/** The auditor, who is in no team, asks for a repair. */
export async function createRequest({ people }: TestWorkspace, title = REQUEST_TITLE) {
  const { items } = await people.auditor.api.get('/request-types');
  const body = { clientId: randomUUID(), typeId: items[0]!.id, title };
  return people.auditor.api.post('/requests', { body });
}

export function transitionRequest(
  person: Person,
  { id, version }: RequestDetail,
  action: RequestTransition,
) {
  const body = { clientId: randomUUID(), version, action, comment: 'Which gate is it?' };
  return person.api.post('/requests/{id}/transitions', { path: { id }, body });
}

export async function chooseMenuAction(page: Page, name: string) {
  await tapButton(page, 'More actions');
  await tapButton(page.getByRole('dialog'), name);
}

/** Fills the open sheet's text box, confirms, and waits for the sheet to close. */
export async function confirmSheet(page: Page, buttonName: string, text = '') {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(text);
  await tapButton(sheet, buttonName);
  await expect(sheet).toHaveCount(0);
}

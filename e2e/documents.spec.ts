import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getSampleFilePath } from '../dev/sample-files';
import { pickSampleFile } from './support/attachments';
import { findButton, findText, goOffline, signIn, tapButton } from './support/device';
import {
  createDocument,
  DOCUMENT_TITLE,
  openDocumentPicker,
  openDocuments,
} from './support/documents';
import { expect, test } from './support/fixtures';

const ROW = new RegExp(DOCUMENT_TITLE);

test('a document that a manager uploads appears for a member, who opens it', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const memberPage = await openSecondDevice(workspace.people.member);
  await memberPage.goto('/documents');
  await expect(findText(memberPage, 'No documents yet')).toBeVisible();

  await openDocumentPicker(page, workspace.people.manager);
  await pickSampleFile(page, 'pdf');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('quote');
  await page.getByRole('textbox', { name: 'Title' }).fill(DOCUMENT_TITLE);
  await tapButton(page, 'Add document');
  await expect(page.getByRole('heading', { name: DOCUMENT_TITLE })).toBeVisible();

  await tapButton(memberPage, ROW);
  const downloadEvent = memberPage.waitForEvent('download');
  await tapButton(memberPage, 'Open');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('quote.pdf');
  expect(await readFile(await download.path())).toEqual(await readFile(getSampleFilePath('pdf')));
});

test('a document that was opened once opens offline', async ({ page, server, workspace }) => {
  await createDocument(server.url, workspace.people.manager);
  await openDocuments(page, workspace.people.member);
  await tapButton(page, ROW);
  await Promise.all([page.waitForEvent('download'), tapButton(page, 'Open')]);
  await goOffline(page);
  await Promise.all([page.waitForEvent('download'), tapButton(page, 'Open')]);
});

test('the list shows a rename, and then a deletion', async ({ page, server, workspace }) => {
  await createDocument(server.url, workspace.people.manager);
  await openDocuments(page, workspace.people.manager);
  await tapButton(page, ROW);
  await tapButton(page, 'More actions');
  await tapButton(page, /^Edit/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Fire drill');
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Fire drill' })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, /^Fire drill/);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete');
  await tapButton(page.getByRole('dialog', { name: 'Delete this document?' }), 'Delete');
  await expect(findText(page, 'No documents yet')).toBeVisible();
});

test('a member may neither upload nor open a document of another project', async ({
  page,
  server,
  workspace,
}) => {
  const { manager, member } = workspace.people;
  const project = await manager.api.post('/projects', {
    body: { clientId: randomUUID(), name: 'Tender', ownerId: manager.id },
  });
  const document = await createDocument(server.url, manager, project.id);
  await signIn(page, member);
  for (const path of ['/documents/new', `/documents/${document.id}`]) {
    await page.goto(path);
    await expect(findText(page, 'Not permitted')).toBeVisible();
  }
  await page.goto('/documents');
  await expect(findText(page, 'No documents yet')).toBeVisible();
  await expect(findButton(page, 'Upload a document')).toHaveCount(0);
});

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { test as base, expect, type Page } from '@playwright/test';
import getPort from 'get-port';

import { createApiClient } from '@/api/api-client';

import { TEST_PASSWORD } from '../dev/development-api';
import { startIdentityProvider } from '../dev/identity-provider';
import { getTimeInHours } from '../dev/seed/history';
import {
  acceptInvitation,
  createProductionWorkspace,
  openConsoleSection,
  previewImport,
  type ProductionServer,
  provideProductionServer,
  submitConsoleSignIn,
} from './support/console';

const DOMAIN = 'acme.example';
const ADMIN = { domain: DOMAIN, email: 'ruth@acme.example' };
const COLLEAGUE_EMAIL = 'priya@acme.example';

const test = base.extend<{ server: ProductionServer }>({
  server: ({}, provide) => provideProductionServer(provide),
});

async function setUpAdmin(page: Page, server: ProductionServer) {
  await acceptInvitation(page, await createProductionWorkspace(server, ADMIN), 'Ruth Adler');
  await submitConsoleSignIn(page, server.url, ADMIN);
}

async function signInThroughApi(server: ProductionServer, email: string) {
  const body = { domain: DOMAIN, email, password: TEST_PASSWORD };
  const result = await createApiClient(server.url).post('/auth/login', { body });
  if (!('accessToken' in result)) throw new Error(`${email} was asked for an MFA code`);
  return createApiClient(server.url, (send) => send(result.accessToken));
}

async function signInWithSso(page: Page, email: string) {
  await page.getByLabel('Workspace').fill(DOMAIN);
  await page.getByRole('button', { name: 'Continue with SSO' }).click();
  await page.getByRole('button', { name: email }).click();
}

test('an empty data directory becomes two people who complete an approval', async ({
  page,
  context,
  server,
}) => {
  await setUpAdmin(page, server);
  await openConsoleSection(page, 'Workspace');
  await page.getByRole('button', { name: 'Turn on mobile access' }).click();

  await openConsoleSection(page, 'People');
  await page.getByRole('link', { name: 'Invite', exact: true }).click();
  await page.getByLabel('Name').fill('Priya Nair');
  await page.getByLabel('Email').fill(COLLEAGUE_EMAIL);
  await page.getByRole('button', { name: 'Create link' }).click();
  const link = await page.getByRole('code').innerText();
  await acceptInvitation(await context.newPage(), link, 'Priya Nair');

  const admin = await signInThroughApi(server, ADMIN.email);
  const colleague = await signInThroughApi(server, COLLEAGUE_EMAIL);
  const { id, version } = await colleague.post('/approvals', {
    body: {
      clientId: randomUUID(),
      subject: 'Replace dock 3 leveller',
      summary: '',
      approverIds: [(await admin.get('/me')).user.id],
      deadline: getTimeInHours(10),
    },
  });
  await admin.post('/approvals/{id}/decision', {
    path: { id },
    body: { clientId: randomUUID(), version, action: 'approved' },
  });
  expect((await colleague.get('/approvals/{id}', { path: { id } })).status).toBe('approved');

  await openConsoleSection(page, 'Workspace');
  await page.getByText('Turn off…').click();
  await page.getByRole('button', { name: 'Turn off mobile access' }).click();
  await expect(page.getByText('Mobile access is off')).toBeVisible();
  const refusal = { code: 'mobile_access_disabled' };
  await expect(admin.get('/me')).rejects.toMatchObject(refusal);
  await expect(colleague.get('/me')).rejects.toMatchObject(refusal);
  await expect(signInThroughApi(server, COLLEAGUE_EMAIL)).rejects.toMatchObject(refusal);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitConsoleSignIn(page, server.url, ADMIN);
  await openConsoleSection(page, 'People');
  await expect(page.getByText('Priya Nair')).toBeVisible();
  expect(await server.runCommand('audit', 'verify')).toContain('entries verified');
});

test('without SMTP, imported people join through the downloaded links', async ({
  page,
  server,
}) => {
  await setUpAdmin(page, server);
  await openConsoleSection(page, 'People');
  await page.getByRole('link', { name: 'Import' }).click();
  await previewImport(page, ['Name;Email', `=Priya;${COLLEAGUE_EMAIL}`]);
  await page.getByRole('button', { name: 'Import 1 person' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download all links' }).click();
  const [, row = ''] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  const [name, email, link = ''] = row.split(',');
  expect([name, email]).toEqual(["'=Priya", COLLEAGUE_EMAIL]);
  await acceptInvitation(page, link, 'Priya Nair');
});

test('an admin sets the SSO provider, and an invited admin joins through it', async ({
  page,
  server,
}) => {
  const provider = await startIdentityProvider({
    port: await getPort(),
    serverUrl: server.url,
    emails: [COLLEAGUE_EMAIL, 'stranger@acme.example'],
  });
  await setUpAdmin(page, server);
  await openConsoleSection(page, 'Single sign-on');
  await page.getByLabel('Issuer address').fill(provider.settings.issuer);
  await page.getByLabel('Client ID').fill(provider.settings.clientId);
  await page.getByLabel('Client secret').fill(provider.settings.clientSecret);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Single sign-on is on')).toBeVisible();
  expect(await page.content()).not.toContain(provider.settings.clientSecret);
  await server.runCommand(
    'workspace',
    'invite-admin',
    '--domain',
    DOMAIN,
    '--admin-email',
    COLLEAGUE_EMAIL,
  );
  await page.getByRole('button', { name: 'Sign out' }).click();

  await signInWithSso(page, 'stranger@acme.example');
  await expect(page.getByRole('alert')).toContainText('isn’t a member of this workspace');
  await signInWithSso(page, COLLEAGUE_EMAIL);
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await provider.stop();
});

test('a request type is built field by field, and Enter saves it', async ({ page, server }) => {
  await setUpAdmin(page, server);
  await openConsoleSection(page, 'Request types');
  await page.getByRole('link', { name: 'New type' }).click();
  await page.getByLabel('Name').fill('Repair');
  await page.getByLabel('Hours to resolve').fill('10');
  await page.getByRole('button', { name: 'Add a field' }).click();
  await page.getByLabel('Label').fill('Location');
  await page.getByRole('button', { name: 'Add a field' }).click();
  const secondField = page.getByRole('group', { name: 'Field 2' });
  await secondField.getByLabel('Label').fill('Urgency');
  await secondField.getByLabel('Kind').selectOption('Choice');
  await secondField.getByLabel('Options').fill('Today\nThis week');
  await secondField.getByRole('button', { name: 'Move up' }).click();
  await expect(secondField.getByLabel('Label')).toHaveValue('Location');
  await page.getByLabel('Name').press('Enter');
  await expect(page.getByRole('link', { name: 'Repair The admins · 2 fields' })).toBeVisible();
});

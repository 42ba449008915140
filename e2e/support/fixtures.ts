import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';

import {
  type CreatedWorkspace,
  createWorkspace,
  type Person,
  setClockOffset,
} from '../../dev/development-api';
import { type ServerProcess, startServer } from '../../dev/server-process';
import { signIn } from './device';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/preview/build');

type PersonKey = 'member' | 'colleague' | 'approver' | 'manager' | 'auditor' | 'admin';
export type TestWorkspace = CreatedWorkspace<PersonKey>;

export function generateDomain() {
  return `${randomUUID().slice(0, 8)}.example`;
}

/** Everyone but the auditor and the admin is in team Operations, under the manager. */
export function createTestWorkspace(
  serverUrl: string,
  settings?: Record<string, unknown>,
  domain = generateDomain(),
): Promise<TestWorkspace> {
  const team = { team: 'Operations', managerEmail: `manager@${domain}` };
  return createWorkspace(serverUrl, {
    domain,
    name: 'Acme Freight',
    settings,
    members: {
      member: { email: `member@${domain}`, name: 'Priya Nair', role: 'member', ...team },
      colleague: { email: `colleague@${domain}`, name: 'Leo Martin', role: 'member', ...team },
      approver: { email: `approver@${domain}`, name: 'Tomas Berg', role: 'approver', ...team },
      manager: {
        email: `manager@${domain}`,
        name: 'Maya Okafor',
        role: 'manager',
        team: 'Operations',
      },
      auditor: { email: `auditor@${domain}`, name: 'Omar Haddad', role: 'auditor' },
      admin: { email: `admin@${domain}`, name: 'Ruth Adler', role: 'admin' },
    },
  });
}

async function prepareContext(context: BrowserContext, serverUrl: string, pageErrors: Error[]) {
  await context.addInitScript((url) => (window.countersignServerUrl = url), serverUrl);
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
}

type TestFixtures = {
  /** A new workspace with no records. */
  workspace: TestWorkspace;
  /** Signs `person` in on another phone, with its own storage. */
  openSecondDevice: (person: Person) => Promise<Page>;
  pageErrors: Error[];
};

export const test = base.extend<TestFixtures, { server: ServerProcess; previewUrl: string }>({
  server: [
    async ({ previewUrl }, provide) => {
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'countersign-'));
      const server = await startServer({
        port: await getPort(),
        dataDirectory,
        environment: { COUNTERSIGN_SSO_RETURN_URL: `${previewUrl}/sso-return` },
      });
      await provide(server);
      await server.stop('SIGKILL');
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, provide) => {
      const staticServer = createServer(
        sirv(PREVIEW_DIRECTORY, { single: true, ignores: false, dotfiles: true }),
      ).listen(0, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(`http://127.0.0.1:${(staticServer.address() as AddressInfo).port}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
  context: async ({ context, server, pageErrors }, provide) => {
    await setClockOffset(server.url, 0);
    await prepareContext(context, server.url, pageErrors);
    await provide(context);
  },
  workspace: async ({ server }, provide) => provide(await createTestWorkspace(server.url)),
  openSecondDevice: async ({ browser, server, pageErrors }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context, server.url, pageErrors);
    await provide(async (person) => {
      const page = await context.newPage();
      await signIn(page, person);
      return page;
    });
    await context.close();
  },
});

export { expect };

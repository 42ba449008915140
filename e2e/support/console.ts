import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, type Page } from '@playwright/test';
import getPort from 'get-port';

import { TEST_PASSWORD } from '../../dev/development-api';
import { getBinaryPath, startServer } from '../../dev/server-process';

const PRODUCTION_BINARY = 'debug/countersign';

export type ProductionServer = {
  url: string;
  /** Runs the command line on the server's data directory, and returns its standard output. */
  runCommand: (...parameters: string[]) => Promise<string>;
};

/** A Playwright fixture: the production binary on an empty data directory, with no SMTP. */
export async function provideProductionServer(
  provide: (server: ProductionServer) => Promise<void>,
): Promise<void> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'countersign-'));
  const { url, stop } = await startServer({
    port: await getPort(),
    dataDirectory,
    command: [PRODUCTION_BINARY, 'serve'],
  });
  const settings = ['--data-directory', dataDirectory, '--public-url', url];
  await provide({
    url,
    runCommand: async (...parameters) => {
      const binaryPath = getBinaryPath(PRODUCTION_BINARY);
      const { stdout } = await promisify(execFile)(binaryPath, [...parameters, ...settings]);
      return stdout.trim();
    },
  });
  await stop();
  await rm(dataDirectory, { recursive: true });
}

/** Returns the first admin's invitation link. */
export function createProductionWorkspace(
  server: ProductionServer,
  { domain, email }: { domain: string; email: string },
): Promise<string> {
  const flags = ['--domain', domain, '--name', 'Acme Freight', '--admin-email', email];
  return server.runCommand('workspace', 'create', ...flags);
}

export async function acceptInvitation(page: Page, link: string, name: string) {
  await page.goto(link);
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Choose a password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Accept invitation' }).click();
  await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible();
}

export async function submitConsoleSignIn(
  page: Page,
  serverUrl: string,
  { domain, email }: { domain: string; email: string },
) {
  await page.goto(`${serverUrl}/console`);
  await page.getByLabel('Workspace').fill(domain);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openConsoleSection(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export async function previewImport(page: Page, rows: string[]) {
  const file = { name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) };
  await page.getByLabel('CSV file').setInputFiles(file);
  await page.getByRole('button', { name: 'Preview import' }).click();
}

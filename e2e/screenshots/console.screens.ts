import { expect, type Page } from '@playwright/test';

import { createWorkspace, TEST_MFA_SECRET } from '../../dev/development-api';
import {
  acceptInvitation,
  createProductionWorkspace,
  openConsoleSection,
  previewImport,
  type ProductionServer,
  provideProductionServer,
  submitConsoleSignIn,
} from '../support/console';
import { test as base, captureScreen } from '../support/screenshots';

const DESKTOP_WIDTH = 1280;
const MINIMUM_HEIGHT = 800;

const test = base.extend<{ productionServer: ProductionServer }>({
  productionServer: ({}, provide) => provideProductionServer(provide),
});

/** Captures the whole page at the phone's width and at a desktop's. */
async function capturePage(page: Page, name: string) {
  const phoneWidth = page.viewportSize()?.width ?? DESKTOP_WIDTH;
  for (const [suffix, width] of [
    ['-desktop', DESKTOP_WIDTH],
    ['', phoneWidth],
  ] as const) {
    await page.setViewportSize({ width, height: MINIMUM_HEIGHT });
    const { scrollWidth, scrollHeight } = await page
      .locator('html')
      .evaluate(({ scrollWidth, scrollHeight }) => ({ scrollWidth, scrollHeight }));
    expect.soft(scrollWidth, `width of console-${name}${suffix}`).toBe(width);
    await page.setViewportSize({ width, height: scrollHeight });
    await captureScreen(page, `console-${name}${suffix}`);
  }
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.waitForLoadState();
}

async function followLink(page: Page, name: string | RegExp) {
  await page.getByRole('main').getByRole('link', { name }).first().click();
  await page.waitForLoadState();
}

test.use({ deviceScaleFactor: 1 });

test('console of a new workspace', async ({ page, productionServer }) => {
  const admin = { domain: 'acme.example', email: 'ruth@acme.example' };
  const link = await createProductionWorkspace(productionServer, admin);
  await page.goto(link);
  await capturePage(page, 'accept-invitation');
  await acceptInvitation(page, link, 'Ruth Adler');
  await capturePage(page, 'invitation-accepted');
  await page.goto(link);
  await capturePage(page, 'invitation-used');
  await page.goto(`${productionServer.url}/console`);
  await capturePage(page, 'sign-in');
  await submitConsoleSignIn(page, productionServer.url, admin);
  await capturePage(page, 'set-up');
  await openConsoleSection(page, 'Request types');
  await capturePage(page, 'request-types-empty');

  await openConsoleSection(page, 'People');
  await followLink(page, /^Invite$/);
  await page.getByLabel('Name').fill('Priya Nair '.repeat(18));
  await page.getByLabel('Email').fill(admin.email);
  await pressButton(page, 'Create link');
  await capturePage(page, 'invite-error');
  await page.getByLabel('Email').fill('priya@acme.example');
  await pressButton(page, 'Create link');
  await capturePage(page, 'invitation');
  await followLink(page, 'Invited people');
  await capturePage(page, 'people-invited');
});

test('console people', async ({ page, server, sample }) => {
  await submitConsoleSignIn(page, server.url, sample.people.ruth);
  await capturePage(page, 'attention');
  await openConsoleSection(page, 'People');
  await capturePage(page, 'people');
  await followLink(page, 'Maya Okafor');
  await capturePage(page, 'member');
  await followLink(page, 'Deactivate');
  await capturePage(page, 'deactivation');

  await openConsoleSection(page, 'People');
  await followLink(page, 'Import');
  await capturePage(page, 'import');
  const header = 'Name,Email,Role,Team,Manager,Phone';
  await previewImport(page, [
    header,
    'Zoë Müller,zoe@,Boss',
    'Ana Ruiz,ana@a.example,,,bo@a.example',
  ]);
  await capturePage(page, 'import-errors');
  await previewImport(page, [
    header,
    'Zoë Müller,zoe@northgate.example,Approver,Finance,sam@northgate.example',
    'Hana Sato,hana@northgate.example,Approver,Operations,manager@northgate.example',
  ]);
  await capturePage(page, 'import-preview');
});

test('console settings', async ({ page, server, sample }) => {
  await submitConsoleSignIn(page, server.url, sample.people.ruth);
  await openConsoleSection(page, 'Request types');
  await capturePage(page, 'request-types');
  await followLink(page, /fields/);
  await capturePage(page, 'request-type');
  await openConsoleSection(page, 'Workspace');
  await page.getByText('Turn off…').click();
  await capturePage(page, 'workspace');
  await openConsoleSection(page, 'Working hours');
  await page.getByLabel('Only in working hours').check();
  await capturePage(page, 'working-hours');
  await openConsoleSection(page, 'Single sign-on');
  await capturePage(page, 'single-sign-on');
});

test('console of a workspace with gaps', async ({ page, server, workspace }) => {
  await submitConsoleSignIn(page, server.url, workspace.people.admin);
  await capturePage(page, 'attention-items');
  await followLink(page, 'Omar Haddad');
  await followLink(page, 'Deactivate');
  await page.getByLabel('Who takes over').selectOption(workspace.people.manager.id);
  await pressButton(page, 'Hand over and deactivate');
  await capturePage(page, 'member-deactivated');
});

test('console code step', async ({ page, server }) => {
  const email = 'admin@two-step.example';
  const { people } = await createWorkspace(server.url, {
    domain: 'two-step.example',
    name: 'Acme Freight',
    members: { admin: { email, name: 'Ruth Adler', role: 'admin' } },
    settings: { mfaSecrets: { [email]: TEST_MFA_SECRET } },
  });
  await submitConsoleSignIn(page, server.url, people.admin);
  await page.getByLabel('Code').fill('000000');
  await pressButton(page, 'Verify');
  await capturePage(page, 'mfa');
});

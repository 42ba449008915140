import type { Page } from '@playwright/test';
import getPort from 'get-port';

import { TEST_MFA_SECRET } from '../dev/development-api';
import { type IdentityProvider, startIdentityProvider } from '../dev/identity-provider';
import { createSecondWorkspace, enterMfaCode, generateMfaCode } from './support/accounts';
import { findText, tapButton } from './support/device';
import { createTestWorkspace, expect, generateDomain, test as base } from './support/fixtures';

const NON_MEMBER_EMAIL = 'visitor@elsewhere.example';

const test = base.extend<{ domain: string; provider: IdentityProvider }>({
  domain: ({}, provide) => provide(generateDomain()),
  provider: async ({ server, domain }, provide) => {
    const emails = [`member@${domain}`, `approver@${domain}`, NON_MEMBER_EMAIL];
    const provider = await startIdentityProvider({
      port: await getPort(),
      serverUrl: server.url,
      emails,
    });
    await provide(provider);
    await provider.stop();
  },
  workspace: async ({ server, domain, provider }, provide) => {
    const mfaSecrets = { [`approver@${domain}`]: TEST_MFA_SECRET };
    await provide(
      await createTestWorkspace(server.url, { sso: provider.settings, mfaSecrets }, domain),
    );
  },
});

async function continueWithSso(page: Page, domain: string) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Workspace' }).fill(domain);
  await tapButton(page, 'Continue with SSO');
}

async function openProvider(page: Page, domain: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), continueWithSso(page, domain)]);
  return popup;
}

/** The app closes the provider's window, so the click does not wait for its navigation. */
async function answerProvider(page: Page, domain: string, buttonName: string) {
  const popup = await openProvider(page, domain);
  await popup.getByRole('button', { name: buttonName }).click({ noWaitAfter: true });
}

test('a member signs in through the provider', async ({ page, workspace }) => {
  await answerProvider(page, workspace.domain, workspace.people.member.email);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('MFA follows SSO', async ({ page, workspace }) => {
  await answerProvider(page, workspace.domain, workspace.people.approver.email);
  await enterMfaCode(page, generateMfaCode());
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a workspace without that provider asks for its own sign-in', async ({
  page,
  server,
  workspace,
}) => {
  const second = await createSecondWorkspace(server.url, workspace.people.member);
  await answerProvider(page, workspace.domain, workspace.people.member.email);
  await tapButton(page, /Harbor Cold Chain.*Sign-in needed/);
  await tapButton(page, 'Continue to sign-in');
  await expect(page.getByRole('textbox', { name: 'Workspace' })).toHaveValue(second.domain);
});

test('an account that is not a member is told so', async ({ page, workspace }) => {
  await answerProvider(page, workspace.domain, NON_MEMBER_EMAIL);
  await expect(findText(page, 'isn’t a member of this workspace')).toBeVisible();
});

test('declining at the provider is a cancellation', async ({ page, workspace }) => {
  await answerProvider(page, workspace.domain, 'Cancel');
  await expect(findText(page, 'Single sign-on was cancelled.')).toBeVisible();
});

test('closing the browser sheet is a cancellation', async ({ page, workspace }) => {
  await (await openProvider(page, workspace.domain)).close();
  await expect(findText(page, 'Single sign-on was cancelled.')).toBeVisible();
});

test('an unreachable provider is told apart from an unreachable server', async ({
  page,
  provider,
  workspace,
}) => {
  await provider.stop();
  await continueWithSso(page, workspace.domain);
  await expect(findText(page, 'sign-in service isn’t answering')).toBeVisible();
});

test('a workspace without SSO says so', async ({ page, server }) => {
  await continueWithSso(page, (await createTestWorkspace(server.url)).domain);
  await expect(findText(page, 'doesn’t use single sign-on')).toBeVisible();
});

test('the return link finishes the sign-in after the app was ended', async ({
  page,
  workspace,
}) => {
  const popup = await openProvider(page, workspace.domain);
  await page.goto('about:blank');
  await tapButton(popup, workspace.people.member.email);
  await popup.waitForURL(/sso-return/);
  const { search } = new URL(popup.url());
  await popup.close();
  await page.goto(`/sso${search}`);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

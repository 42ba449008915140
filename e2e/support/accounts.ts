import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';

import { createWorkspace, type Person, TEST_MFA_SECRET } from '../../dev/development-api';
import { openTab, tapButton } from './device';
import { generateDomain } from './fixtures';

export function generateMfaCode(secret = TEST_MFA_SECRET, offsetSeconds = 0) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + offsetSeconds * 1000 });
}

export async function enterMfaCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Starts on a tab screen. */
export async function openSettings(page: Page) {
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
}

export async function confirmPassword(page: Page, password: string, buttonName: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Current password').fill(password);
  await tapButton(sheet, buttonName);
}

/** Another workspace, in which `person` is an approver. */
export function createSecondWorkspace(
  serverUrl: string,
  { email, name }: Person,
  settings?: Record<string, unknown>,
) {
  const domain = generateDomain();
  return createWorkspace(serverUrl, {
    domain,
    name: 'Harbor Cold Chain',
    settings,
    members: {
      approver: { email, name, role: 'approver' },
      member: { email: `member@${domain}`, name: 'Noor Rahman', role: 'member' },
    },
  });
}

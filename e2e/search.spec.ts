import { createApproval } from './support/approvals';
import { findButton, findText, signIn, tapButton } from './support/device';
import { expect, test } from './support/fixtures';

import type { Page } from '@playwright/test';

async function searchFor(page: Page, query: string) {
  await tapButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search the workspace' }).fill(query);
}

test('check 11: search finds only the records that the role can read', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  await createApproval(workspace, { subject: 'Freight invoice' });
  const { colleague, auditor } = workspace.people;
  await colleague.api.post('/tasks', {
    body: { clientId: crypto.randomUUID(), title: 'File the invoice', assigneeId: colleague.id },
  });

  await signIn(page, colleague);
  await searchFor(page, 'invoice');
  await expect(findButton(page, /File the invoice/)).toBeVisible();
  await expect(findButton(page, /Freight invoice/)).toHaveCount(0);

  const auditorPage = await openSecondDevice(auditor);
  await searchFor(auditorPage, 'invoice');
  await expect(findButton(auditorPage, /Freight invoice/)).toBeVisible();
});

test('See all lists every match of a group', async ({ page, workspace }) => {
  for (const number of [1, 2, 3, 4])
    await createApproval(workspace, { subject: `Invoice ${number}` });
  await signIn(page, workspace.people.member);
  await searchFor(page, 'invoice');
  await tapButton(page, 'See all in Approvals');
  await expect(findButton(page, /^Invoice \d/)).toHaveCount(4);
});

test('a search that opened a result is offered again', async ({ page, workspace }) => {
  await createApproval(workspace);
  await signIn(page, workspace.people.member);
  await searchFor(page, 'APR-1');
  await tapButton(page, /Replace dock/);
  await expect(findText(page, 'Decision trail')).toBeVisible();
  await tapButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Search the workspace' }).clear();
  await expect(findButton(page, 'APR-1')).toBeVisible();
});

import { findButton, findText, openTab, signIn, tapButton } from '../support/device';
import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';

test('search', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await tapButton(page, 'Search');
  await captureScreen(page, 'search-start');
  const field = page.getByRole('textbox', { name: 'Search the workspace' });
  await field.fill('zzz');
  await expect(findText(page, 'Nothing matches that.')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await field.fill('cold');
  await expect(findButton(page, /Emergency repair/)).toBeVisible();
  await captureScreen(page, 'search-results');
  await field.fill('supplier');
  await tapButton(page, 'See all in Approvals');
  await captureScreen(page, 'search-group');
  await tapButton(page, 'Back');
  await field.clear();
  await captureScreen(page, 'search-recent');
});

test('reports', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'More');
  await tapButton(page, 'Reports');
  await captureScreen(page, 'reports');
  for (const name of ['Approval speed', 'SLA attainment', 'Task load']) {
    await tapButton(page, new RegExp(name));
    await captureScreen(page, `report-${name.toLowerCase().replace(' ', '-')}`);
    await tapButton(page, 'Back');
  }
});

test('empty report', async ({ page, workspace }) => {
  await signIn(page, workspace.people.admin);
  await page.goto('/reports/task_load');
  await expect(findText(page, 'Nothing to report')).toBeVisible();
  await captureScreen(page, 'report-empty');
});

test('audit log', async ({ page, sample }) => {
  await signIn(page, sample.people.omar);
  await openTab(page, 'More');
  await tapButton(page, 'Audit log');
  await captureScreen(page, 'audit');
  await tapButton(page, 'Any date');
  await captureScreen(page, 'audit-dates');
  await tapButton(page, 'Apply');
  await tapButton(page, 'Any type');
  await captureScreen(page, 'audit-types');
  await page.getByRole('radio', { name: 'Approval' }).click();
  await findButton(page, /escalated APR/)
    .first()
    .click();
  await captureScreen(page, 'audit-entry');
});

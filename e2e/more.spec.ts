import { findButton, findText, openTab, signIn } from './support/device';
import { expect, test } from './support/fixtures';

const RESTRICTED_PATHS = {
  Projects: '/projects',
  Routines: '/routines',
  Reports: '/reports',
  'Audit log': '/audit',
};
const ALL_ROWS = Object.keys(RESTRICTED_PATHS);
const EXPECTED_ROWS = {
  member: [] as string[],
  approver: [] as string[],
  manager: ['Projects', 'Routines', 'Reports'],
  auditor: ALL_ROWS,
  admin: ALL_ROWS,
};

for (const role of Object.keys(EXPECTED_ROWS) as (keyof typeof EXPECTED_ROWS)[]) {
  test(`More shows the ${role} their rows, and links to the others are not permitted`, async ({
    page,
    workspace,
  }) => {
    await signIn(page, workspace.people[role]);
    await openTab(page, 'More');
    await expect(findButton(page, 'Directory')).toBeVisible();
    for (const row of ALL_ROWS)
      await expect(findButton(page, row)).toHaveCount(EXPECTED_ROWS[role].includes(row) ? 1 : 0);
    for (const [row, path] of Object.entries(RESTRICTED_PATHS)) {
      if (EXPECTED_ROWS[role].includes(row)) continue;
      await page.goto(path);
      await expect(findText(page, 'Not permitted')).toBeVisible();
    }
  });
}

import { randomUUID } from 'node:crypto';

import { setClockOffset } from '../dev/development-api';
import { findButton, findText, openTab, signIn, tapButton } from './support/device';
import { expect, test, type TestWorkspace } from './support/fixtures';

function createProject({ people: { manager } }: TestWorkspace) {
  return manager.api.post('/projects', {
    body: { clientId: randomUUID(), name: 'Safety audit', ownerId: manager.id },
  });
}

test('a manager creates a project, and the list shows it', async ({ page, workspace }) => {
  await signIn(page, workspace.people.manager);
  await openTab(page, 'More');
  await tapButton(page, 'Projects');
  await findButton(page, 'New project').first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Carrier tender');
  await tapButton(page, 'Create project');
  await expect(findText(page, 'No open tasks in this project.')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findButton(page, /Carrier tender/)).toContainText('Active');
});

test('progress follows the project’s tasks', async ({ page, workspace }) => {
  const { manager, member } = workspace.people;
  const projectId = (await createProject(workspace)).id;
  const body = {
    clientId: randomUUID(),
    title: 'Check extinguishers',
    assigneeId: member.id,
    projectId,
  };
  const { id, version } = await manager.api.post('/tasks', { body });
  await signIn(page, manager);
  await page.goto(`/projects/${projectId}`);
  await expect(findText(page, 'Check extinguishers')).toBeVisible();
  await expect(findText(page, '0 of 1 task done')).toBeVisible();
  await member.api.patch('/tasks/{id}', {
    path: { id },
    body: { clientId: randomUUID(), version, status: 'done' },
  });
  await expect(findText(page, '1 of 1 task done')).toBeVisible();
});

test('a conflicting edit keeps both people’s changes', async ({ page, workspace }) => {
  const { manager, admin } = workspace.people;
  const project = await createProject(workspace);
  const path = { id: project.id };
  await signIn(page, manager);
  await page.goto(`/projects/${project.id}/edit`);
  await page.getByRole('textbox', { name: 'Name' }).fill('Fire audit');
  await admin.api.put('/projects/{id}', {
    path,
    body: { ...project, clientId: randomUUID(), status: 'on_hold' },
  });
  await tapButton(page, 'Save');
  await expect(findText(page, 'Someone else just changed this project.')).toBeVisible();
  await tapButton(page, 'Save');
  await expect(findText(page, 'Project saved')).toBeVisible();
  expect(await admin.api.get('/projects/{id}', { path })).toMatchObject({
    name: 'Fire audit',
    status: 'on_hold',
  });
});

test('a routine is created, runs and is paused', async ({ page, server, workspace }) => {
  await signIn(page, workspace.people.manager);
  await page.goto('/routines/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Count stock');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await tapButton(page, 'Create routine');
  await expect(findText(page, 'Choose at least one day.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await tapButton(page, /^Assigned to/);
  await page.getByRole('radio', { name: /Priya Nair/ }).click();
  await tapButton(page, 'Create routine');
  await expect(findText(page, /Each run creates a task/)).toBeVisible();
  await expect(findText(page, /Every Thursday at 7:30/)).toBeVisible();

  await setClockOffset(server.url, 7 * 24 * 3600);
  await expect(findButton(page, /^Count stock/)).toBeVisible();
  await tapButton(page, 'Pause');
  await expect(findText(page, /^Paused$/)).toBeVisible();
});

test('direct links say "not permitted" to a member', async ({ page, workspace }) => {
  const { id } = await createProject(workspace);
  await signIn(page, workspace.people.member);
  for (const path of [
    '/projects',
    '/projects/new',
    `/projects/${id}`,
    '/routines',
    '/routines/new',
  ]) {
    await page.goto(path);
    await expect(findText(page, 'Not permitted'), path).toBeVisible();
  }
});

test('an auditor reads a project and cannot edit it', async ({ page, workspace }) => {
  const { id } = await createProject(workspace);
  await signIn(page, workspace.people.auditor);
  await page.goto(`/projects/${id}`);
  await expect(findText(page, 'Safety audit')).toBeVisible();
  await expect(findButton(page, 'Edit project')).toHaveCount(0);
  await page.goto(`/projects/${id}/edit`);
  await expect(findText(page, 'Not permitted')).toBeVisible();
});

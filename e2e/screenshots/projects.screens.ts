import { findButton, openTab, signIn, tapButton } from '../support/device';
import { captureScreen, test } from '../support/screenshots';

test('projects', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'More');
  await tapButton(page, 'Projects');
  await captureScreen(page, 'projects');
  await tapButton(page, /Safety audit/);
  await captureScreen(page, 'project');
  await openTab(page, 'Documents');
  await captureScreen(page, 'project-documents');
  await tapButton(page, 'Edit project');
  await captureScreen(page, 'project-form');
});

test('routines', async ({ page, sample }) => {
  await signIn(page, sample.people.maya);
  await openTab(page, 'More');
  await tapButton(page, 'Routines');
  await captureScreen(page, 'routines');
  await tapButton(page, /Count cold store stock/);
  await captureScreen(page, 'routine');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'routine-form');
  await openTab(page, 'Monthly');
  await findButton(page, /^Assigned to/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'routine-form-monthly');
  await tapButton(page, /^Project:/);
  await captureScreen(page, 'project-picker');
});

test('no projects or routines', async ({ page, workspace }) => {
  await signIn(page, workspace.people.manager);
  await openTab(page, 'More');
  await tapButton(page, 'Projects');
  await captureScreen(page, 'projects-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Routines');
  await captureScreen(page, 'routines-empty');
});

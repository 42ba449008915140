import { getTimeInHours } from '../../dev/seed/history';
import { findText, goOffline, goOnline, openTab, swipeRow, tapButton } from '../support/device';
import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';
import {
  createTask,
  findCheckbox,
  findTaskRow,
  findTitleField,
  openEditForm,
  openTasks,
  replaceNextAssignee,
  submitNewTask,
  updateTask,
} from '../support/tasks';

test('lists', async ({ page, sample }) => {
  await openTasks(page, sample.people.maya);
  await captureScreen(page, 'tasks');
  await swipeRow(findTaskRow(page, 'Send customs forms'), 'left');
  await captureScreen(page, 'task-reschedule');
  await tapButton(page, 'Close');
  await openTab(page, 'Team');
  await captureScreen(page, 'tasks-team');
  await openTab(page, 'Completed');
  await captureScreen(page, 'tasks-completed');
});

test('detail and form', async ({ page, sample }) => {
  await openTasks(page, sample.people.maya);
  await findTaskRow(page, 'Recertify dock 4').click();
  await captureScreen(page, 'task-detail');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'task-actions');
  await tapButton(page, 'Delete task');
  await captureScreen(page, 'task-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Edit task');
  await captureScreen(page, 'task-form');
  await page.goto('/tasks/new');
  await tapButton(page, 'Create task');
  await captureScreen(page, 'task-form-errors');
});

test('offline, conflict and refusal', async ({ page, workspace }) => {
  const { member, manager } = workspace.people;
  await openTasks(page, member);
  await expect(findText(page, 'No open tasks')).toBeVisible();
  await captureScreen(page, 'tasks-empty');
  const task = await createTask(member, { dueAt: getTimeInHours(26) });
  const longTitle = 'Check the seals on every cold store door. '.repeat(5).slice(0, 200);
  await createTask(member, { title: longTitle, priority: 'urgent', dueAt: getTimeInHours(-50) });
  await createTask(member, { title: 'Sweep bay 2' });
  await expect(findTaskRow(page, 'Sweep bay 2')).toBeVisible();

  await goOffline(page);
  await openEditForm(page);
  await findTitleField(page).fill('Count cold store 1 stock');
  await page.getByRole('combobox', { name: 'Priority' }).selectOption('High');
  await tapButton(page, 'Save');
  await expect(findText(page, 'Saved on this phone')).toBeVisible();
  await captureScreen(page, 'task-detail-offline');
  await tapButton(page, 'Back');
  await submitNewTask(page, 'Order gate B signage');
  await findCheckbox(page, 'Sweep bay 2').click();
  await captureScreen(page, 'tasks-offline');
  await tapButton(page, /^Offline/);
  await captureScreen(page, 'pending-changes');

  await updateTask(manager, task, { priority: 'low', dueAt: getTimeInHours(74) });
  await replaceNextAssignee(page, task.id);
  await goOnline(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'task-conflict');
  await tapButton(page, 'Close');
  await captureScreen(page, 'pending-changes-refused');
});

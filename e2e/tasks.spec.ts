import { getTimeInHours } from '../dev/seed/history';
import { findButton, findText, openTab, swipeRow, tapButton } from './support/device';
import { createTestWorkspace, expect, test } from './support/fixtures';
import {
  createTask,
  expectSections,
  findCheckbox,
  findTaskRow,
  findTitleField,
  getTask,
  openEditForm,
  openTasks,
  replaceNextAssignee,
  submitNewTask,
  TITLE,
} from './support/tasks';

test('check 4: a task due yesterday is overdue until it is marked done', async ({
  page,
  workspace,
}) => {
  await openTasks(page, workspace.people.member);
  await submitNewTask(page, TITLE, getTimeInHours(-24).slice(0, 10));
  await expectSections(page, ['Overdue']);
  await expect(findTaskRow(page)).toContainText('Yesterday');

  await findCheckbox(page).click();
  await expect(findText(page, 'No open tasks')).toBeVisible();
  await openTab(page, 'Completed');
  await expect(findCheckbox(page)).toBeChecked();
});

test('check 5: the second of two saves shows the newer copy, and reapplies only its own fields', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const { member, manager } = workspace.people;
  const task = await createTask(member);
  const managerPage = await openSecondDevice(manager);
  await managerPage.goto(`/tasks/${task.id}/edit`);
  await findTitleField(managerPage).fill('Recount the stock');
  await openTasks(page, member);
  await openEditForm(page);
  await page.getByRole('combobox', { name: 'Priority' }).selectOption('High');

  await tapButton(managerPage, 'Save');
  await expect(findText(managerPage, 'Task saved')).toBeVisible();
  await tapButton(page, 'Save');

  const sheet = page.getByRole('dialog', { name: 'This task changed' });
  await expect(sheet).toContainText('Maya Okafor saved a newer copy');
  await expect(sheet.getByRole('group', { name: /^Title/ })).toContainText('Recount the stock');
  await expect(sheet.getByRole('group', { name: /^Priority/ })).toContainText('NormalHigh');
  await tapButton(sheet, 'Reapply my changes');
  await expect
    .poll(() => getTask(member, task))
    .toMatchObject({ title: 'Recount the stock', priority: 'high', version: 3 });
});

test('Undo brings a completed task back as it was', async ({ page, workspace }) => {
  const { member } = workspace.people;
  const blocked = { status: 'blocked', blockedReason: 'No forklift' } as const;
  const task = await createTask(member, blocked);
  await openTasks(page, member);
  await findCheckbox(page).click();
  await expect.poll(() => getTask(member, task)).toMatchObject({ status: 'done' });
  await tapButton(page, 'Undo');
  await expect(findTaskRow(page)).toContainText('Blocked');
  await expect.poll(() => getTask(member, task)).toMatchObject(blocked);
});

test('a swipe reschedules a task', async ({ page, workspace }) => {
  await createTask(workspace.people.member, { dueAt: getTimeInHours(-48) });
  await openTasks(page, workspace.people.member);
  await swipeRow(findTaskRow(page), 'left');
  await tapButton(page, 'Tomorrow');
  await expectSections(page, ['Up next']);
  await expect(findTaskRow(page)).toContainText('Tomorrow');
});

test('an empty or 201-character title is refused beside its field', async ({ page, workspace }) => {
  await openTasks(page, workspace.people.member);
  await submitNewTask(page, '');
  await expect(findText(page, 'This can’t be empty.')).toBeVisible();
  await findTitleField(page).fill('x'.repeat(201));
  await tapButton(page, 'Create task');
  await expect(findText(page, 'Use at most 200 characters.')).toBeVisible();
  await expect(findTitleField(page)).toHaveValue('x'.repeat(201));
});

test('an assignee from another workspace is refused by field, and the form keeps its text', async ({
  page,
  server,
  workspace,
}) => {
  const { member } = workspace.people;
  await openTasks(page, member);
  await replaceNextAssignee(page, (await createTestWorkspace(server.url)).people.member.id);
  await submitNewTask(page, TITLE);
  // Beside the field, and above the button.
  await expect(findText(page, 'Choose someone in this workspace.')).toHaveCount(2);
  await expect(findTitleField(page)).toHaveValue(TITLE);

  await tapButton(page, /^Assignee/);
  await page.getByRole('radio', { name: /Leo Martin/ }).click();
  await tapButton(page, 'Create task');
  await expect(findText(page, 'Task added')).toBeVisible();
  const { items } = await member.api.get('/tasks', { query: { scope: 'team' } });
  expect(items).toMatchObject([{ title: TITLE, assigneeName: 'Leo Martin' }]);
});

test('a blocked task reaches the manager, who comments, reassigns and deletes it', async ({
  page,
  workspace,
  openSecondDevice,
}) => {
  const { member, manager } = workspace.people;
  await createTask(member);
  const managerPage = await openSecondDevice(manager);
  await openTasks(page, member);
  await findTaskRow(page).click();
  await tapButton(page, 'More actions');
  await tapButton(page, 'Mark as blocked');
  await page.getByRole('textbox', { name: 'What is blocking it?' }).fill('No forklift');
  await tapButton(page, 'Mark as blocked');

  await tapButton(managerPage, /No forklift/);
  await tapButton(managerPage, 'Comment');
  await managerPage.getByRole('textbox', { name: 'Comment' }).fill('Leo has one free.');
  await tapButton(managerPage, 'Post comment');
  await tapButton(managerPage, 'More actions');
  await tapButton(managerPage, 'Reassign');
  await managerPage.getByRole('radio', { name: /Leo Martin/ }).click();
  await expect(findText(page, 'Leo has one free.')).toBeVisible();
  await expect(findText(page, 'Assignee: Priya Nair → Leo Martin')).toBeVisible();

  await tapButton(managerPage, 'More actions');
  await tapButton(managerPage, 'Delete task');
  await tapButton(managerPage.getByRole('dialog', { name: 'Delete this task?' }), 'Delete task');
  await expect(findText(page, 'We couldn’t find that')).toBeVisible();
});

test('2,000 open tasks have true counts and only a screenful of rows', async ({
  page,
  workspace,
}) => {
  test.slow();
  const { member } = workspace.people;
  await createTask(member, { dueAt: getTimeInHours(-72) });
  for (let firstIndex = 1; firstIndex < 2_000; firstIndex += 100) {
    const indexes = Array.from({ length: 100 }, (_, offset) => firstIndex + offset);
    const createOther = (index: number) =>
      createTask(member, {
        title: `Other ${index}`,
        dueAt: index < 250 ? getTimeInHours(-48) : null,
      });
    await Promise.all(indexes.filter((index) => index < 2_000).map(createOther));
  }
  await openTasks(page, member);
  await expect(findText(page, '250 overdue · 1750 up next')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
  await findCheckbox(page).click();
  await expect(findText(page, '249 overdue · 1750 up next')).toBeVisible();
  await expect(findButton(page, 'Undo')).toBeVisible();
});

test.describe('in Asia/Bangkok', () => {
  test.use({ timezoneId: 'Asia/Bangkok' });

  test('case 7: the device’s day decides what is due today', async ({ page, workspace }) => {
    await createTask(workspace.people.member, { dueAt: '2027-03-10T10:00:00Z' });
    await page.clock.install({ time: '2027-03-09T23:00:00Z' });
    await openTasks(page, workspace.people.member);
    await expectSections(page, ['Due today']);
  });
});

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('case 8: a date without a time is due today, then overdue after local midnight', async ({
    page,
    workspace,
  }) => {
    await page.clock.install({ time: '2027-03-10T18:00:00-08:00' });
    await openTasks(page, workspace.people.member);
    await submitNewTask(page, TITLE, '2027-03-10');
    await expect(findText(page, 'Task added')).toBeVisible();
    await page.clock.fastForward('05:50:00');
    await expectSections(page, ['Due today']);
    await page.clock.fastForward('00:11:00');
    await expectSections(page, ['Overdue']);
  });

  test('a 23-hour daylight-saving day ends at local midnight', async ({ page, workspace }) => {
    const { member } = workspace.people;
    await createTask(member, { title: 'After midnight', dueAt: '2027-03-15T00:30:00-07:00' });
    await page.clock.install({ time: '2027-03-14T00:30:00-08:00' });
    await openTasks(page, member);
    await submitNewTask(page, TITLE, '2027-03-14');
    await expect(findText(page, 'Task added')).toBeVisible();
    await expect(findText(page, '1 due today · 1 up next')).toBeVisible();
    const { items } = await member.api.get('/tasks');
    expect(items[0]?.dueAt).toBe('2027-03-15T06:59:59.999Z');
  });
});

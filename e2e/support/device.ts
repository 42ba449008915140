/** What a person does to their phone. */
import { expect, type Locator, type Page } from '@playwright/test';

import { type Person, TEST_PASSWORD } from '../../dev/development-api';

type Login = Pick<Person, 'domain' | 'email'>;

export async function submitCredentials(
  page: Page,
  { domain, email }: Login,
  password = TEST_PASSWORD,
) {
  await page.getByRole('textbox', { name: 'Workspace' }).fill(domain);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Sign in');
}

/** Ends in the inbox of `login.domain`, through the workspace picker if that shows. */
export async function signIn(page: Page, login: Login) {
  await page.goto('/');
  await submitCredentials(page, login);
  const inbox = page.getByRole('heading', { name: 'Inbox' });
  const picker = page.getByRole('heading', { name: 'Choose a workspace' });
  await expect(inbox.or(picker)).toBeVisible();
  if (await picker.isVisible()) await tapButton(page, new RegExp(login.domain));
  await expect(inbox).toBeVisible();
}

/** Starts on a tab screen. */
export async function switchWorkspace(page: Page, domain: string) {
  await openTab(page, 'More');
  await tapButton(page, 'Switch workspace');
  await tapButton(page, new RegExp(domain));
}

/** A string matches the whole name. */
export function findButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function tapButton(scope: Page | Locator, name: string | RegExp) {
  await findButton(scope, name).click();
}

/** Screens beneath the current one stay in the document, hidden. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Finds a tab of the tab bar or a filter chip, whatever its count. */
export function findTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export async function openTab(page: Page, name: string) {
  await findTab(page, name).click();
}

export async function swipeRow(row: Locator, direction: 'left' | 'right') {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + width / 2 + (direction === 'right' ? 120 : -120), y + height / 2, {
    steps: 10,
  });
  await mouse.up();
}

/** Cuts the network. The app's own files stay loadable, as they are on a phone. */
export async function goOffline(page: Page) {
  await page.route(`${new URL(page.url()).origin}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const contentType = response.headers.get('content-type') ?? undefined;
    await route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
  });
  await page.context().setOffline(true);
  await expect(findText(page, /^Offline$/).first()).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** The cache is written at most once a second, so a restart must wait for it. */
export async function waitUntilStored(page: Page, text: string) {
  await page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  );
}

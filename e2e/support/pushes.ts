import type { Page } from '@playwright/test';
import axios from 'axios';

import type { PushPayload } from '@/services/push-services';

import type { Person } from '../../dev/development-api';
import { expect } from './fixtures';

type SentPush = { userId: string; token: string; payload: PushPayload };

/** Returns what the server has sent to `person`. `setClockOffset` makes it send what is due. */
export async function listPushes(serverUrl: string, person: Person) {
  const { data } = await axios.get<SentPush[]>(`${serverUrl}/dev/pushes`);
  return data.filter((push) => push.userId === person.id);
}

export function readPushState(page: Page) {
  return page.evaluate(() => window.countersignPush.state);
}

/** Returns the token once the server has it. */
export async function waitUntilRegistered(page: Page) {
  await expect.poll(async () => (await readPushState(page)).registration).not.toBeNull();
  return (await readPushState(page)).registration?.token;
}

export async function tapPush(page: Page, payload: PushPayload) {
  await page.evaluate((tapped) => window.countersignPush.firePayload(tapped), payload);
}

/** Applies from the next start of the app. */
export async function configurePushGateway(page: Page, setup: Window['countersignPushSetup']) {
  await page.addInitScript((value) => (window.countersignPushSetup = value), setup);
}

import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Conversation } from '@/api/schema';

import type { Person } from '../../dev/development-api';
import { findText, openTab, tapButton } from './device';
import type { TestWorkspace } from './fixtures';

/** A channel of the member, the colleague and the manager. */
export function createChannel({ people }: TestWorkspace, name = 'dispatch') {
  const memberIds = [people.colleague.id, people.manager.id];
  return people.member.api.post('/conversations', { body: { kind: 'channel', name, memberIds } });
}

export function postMessage(person: Person, { id }: Conversation, body: string) {
  return person.api.post('/conversations/{id}/messages', {
    path: { id },
    body: { clientId: randomUUID(), body },
  });
}

export function buildNumberedBodies(firstNumber: number, lastNumber: number) {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => `Pallet ${firstNumber + index}`,
  );
}

export async function postMessages(person: Person, conversation: Conversation, bodies: string[]) {
  for (const body of bodies) await postMessage(person, conversation, body);
}

/** Oldest first. */
export async function listMessages(person: Person, { id }: Conversation) {
  const query = { afterSequence: 0 };
  return (await person.api.get('/conversations/{id}/messages', { path: { id }, query })).items;
}

export function findComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function openConversation(page: Page, name: string) {
  await openTab(page, 'Chat');
  await tapButton(page, new RegExp(`^(Online )?${name}`));
  await expect(findComposer(page)).toBeVisible();
}

export async function sendMessage(page: Page, body: string) {
  await findComposer(page).fill(body);
  await tapButton(page, 'Send');
  await expect(findComposer(page)).toBeEmpty();
}

export async function openMessageActions(message: Locator) {
  const page = message.page();
  await message.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

/** The numbered messages in the viewport, from top to bottom. */
function readVisibleBodies(page: Page) {
  return findText(page, /^Pallet \d+$/).evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { top } = element.getBoundingClientRect();
        return top >= 0 && top < window.innerHeight;
      })
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent ?? ''),
  );
}

/** Scrolls until `lastBody` shows, and returns the numbered messages passed, in the order met. */
export async function scrollHistory(page: Page, direction: 'up' | 'down', lastBody: string) {
  const seenBodies = new Set<string>();
  await page.mouse.move(200, 400);
  await expect(async () => {
    const bodies = await readVisibleBodies(page);
    expect(bodies, 'no message is rendered twice').toEqual([...new Set(bodies)]);
    for (const body of direction === 'up' ? bodies.reverse() : bodies) seenBodies.add(body);
    await page.mouse.wheel(0, direction === 'up' ? -300 : 300);
    expect(seenBodies).toContain(lastBody);
  }).toPass({ intervals: [100], timeout: 60_000 });
  return [...seenBodies];
}

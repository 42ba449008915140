/** The biometric lock, through the preview's stand-in for the sensor. */
import { expect, type Page } from '@playwright/test';

import { openTab, tapButton } from './device';

const ANSWER_LABELS = {
  matched: 'Recognize me',
  failed: 'Don’t recognize me',
  invalidated: 'Biometrics changed',
  cancelled: 'Cancel',
};

export function findBiometricPrompt(page: Page) {
  return page.getByRole('dialog', { name: 'Biometric prompt' });
}

export async function answerBiometricPrompt(page: Page, answer: keyof typeof ANSWER_LABELS) {
  await tapButton(findBiometricPrompt(page), ANSWER_LABELS[answer]);
}

/** Starts on a tab screen, and ends in the inbox. */
export async function enableBiometricLock(page: Page) {
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Biometric lock' });
  await toggle.click();
  await answerBiometricPrompt(page, 'matched');
  await expect(toggle).toBeChecked();
  await tapButton(page, 'Back');
  await openTab(page, 'Inbox');
}

export async function setAppVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Sends the app to the background, moves the phone's clock, and brings the app back. */
export async function leaveAppForMinutes(page: Page, minutes: number) {
  await setAppVisibility(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
  await setAppVisibility(page, 'visible');
}

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { seedServer } from '../../dev/seed';
import type { SeedContext } from '../../dev/seed/history';
import { test as base } from './fixtures';

/** Adds the seeded `sample`, and makes the app follow the emulated color scheme. */
export const test = base.extend<object, { sample: SeedContext }>({
  sample: [
    async ({ server }, provide) => provide(await seedServer(server.url)),
    { scope: 'worker', timeout: 300_000 },
  ],
  page: async ({ page }, provide) => {
    await page.addInitScript(() =>
      localStorage.setItem('theme', '{"state":{"preference":"system"},"version":0}'),
    );
    await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
    await provide(page);
  },
});

async function waitUntilStable(page: Page) {
  let previousImage = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({ scale: 'css' });
    const isStable = image.equals(previousImage);
    previousImage = Buffer.from(image);
    expect(isStable).toBe(true);
  }).toPass({ intervals: [100] });
}

/** Writes screenshots/<theme>/<name>.png for both themes, and fails on serious axe violations. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
    expect.soft(seriousViolations, `axe violations on ${name} (${colorScheme})`).toEqual([]);
  }
}

import { test as baseTest, expect, type Page } from '@playwright/test';
import { createFamily, type FamilyClient } from '../../dev/api/familyClient';
import { openDevice, type DeviceOptions } from './device';
import { startBackend, type Backend } from './startBackend';

interface TestFixtures {
  /** A new family with no children: "Maple Bank", EUR, Europe/Dublin, default rates. */
  family: FamilyClient & { email: string };
  /**
   * Opens a device that closes with the test. An uncaught error on it fails the test. Precaching
   * is slow, so it is off unless `serviceWorkers` is 'allow', which `goOffline` needs.
   */
  openDevice(options?: DeviceOptions): Promise<Page>;
}

export { expect };

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  family: async ({ backend }, provide) => {
    const client = await backend.signIn();
    await provide({ ...(await createFamily(client)), email: client.email });
  },

  openDevice: async ({ browser, backend }, provide) => {
    const uncaughtErrors: Error[] = [];
    await provide(async (options) => {
      const page = await openDevice(browser, backend, { serviceWorkers: 'block', ...options });
      uncaughtErrors.push(...(await page.pageErrors()));
      page.context().on('weberror', (event) => uncaughtErrors.push(event.error()));
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

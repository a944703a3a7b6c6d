import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium';
import { goOffline, goOnline, signInOnPage, waitForServiceWorker } from '../support/device';
import { expect, test as baseTest } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { BUILD_DIRECTORY, startBuiltServer } from '../support/startBuiltServer';

const MAX_FIRST_VISIT_BYTES = 280_000;
const NEXT_VERSION_SELECTOR = 'html[data-next-version]';

async function replaceInFile(path: string, pattern: RegExp, replacement: string) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
}

/** A second server on the same database, whose browser app can be replaced while it runs. */
const test = baseTest.extend<{ deployment: { url: string; deployNextVersion(): Promise<void> } }>({
  deployment: async ({ backend }, provide, testInfo) => {
    const buildDirectory = testInfo.outputPath('build');
    await cp(BUILD_DIRECTORY, buildDirectory, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    const server = await startBuiltServer({
      databaseUrl: backend.database.url,
      smtpUrl: backend.inbox.url,
      buildDirectory,
    });
    await provide({
      url: server.url,
      async deployNextVersion() {
        await replaceInFile(`${buildDirectory}/web/index.html`, /<html/, '$& data-next-version');
        await replaceInFile(`${buildDirectory}/web/sw.js`, /"index\.html",revision:"/, '$&next-');
      },
    });
    await server.stop('SIGKILL');
  },
});

// The headless shell cannot install apps.
test.use({ launchOptions: getLaunchOptions() });

async function downloadUpdate(page: Page) {
  await goOffline(page);
  await goOnline(page);
  const hasWaitingWorker = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await expect.poll(() => page.evaluate(hasWaitingWorker)).toBe(true);
}

async function fillChildName(page: Page, name: string) {
  await getButton(page, 'Add child').click();
  await getField(page, 'Name').fill(name);
}

test('the first visit stays within its download budget and precaches nothing', async ({
  openDevice,
}) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  await getButton(page, 'Send code').waitFor();
  await page.waitForLoadState('networkidle');

  const byteCount = await page.evaluate(() =>
    performance.getEntries().reduce((sum, entry) => sum + (entry.toJSON().encodedBodySize ?? 0), 0),
  );
  expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_VISIT_BYTES);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});

test('Chromium considers the app installable', async ({ openDevice }) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  const session = await page.context().newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Every Playwright context is incognito, where Chromium installs nothing.
  expect(installabilityErrors.map((error) => error.errorId)).toEqual(['in-incognito']);
});

test('signing in asks for persistent storage', async ({ backend, family, openDevice }) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  const calls = await page.evaluateHandle(() => {
    const recordedCalls: string[] = [];
    navigator.storage.persist = async () => {
      recordedCalls.push('persist');
      return true;
    };
    return recordedCalls;
  });

  await signInOnPage(page, backend.inbox, family.email);

  expect(await calls.jsonValue()).toEqual(['persist']);
});

test('the service worker caches every built asset', async ({ openDevice }) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  await waitForServiceWorker(page);

  const cachedPaths = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map((request) => new URL(request.url).pathname);
  });

  const assetNames = await readdir('app/dist/assets');
  expect(cachedPaths).toEqual(expect.arrayContaining(assetNames.map((name) => `/assets/${name}`)));
});

test('a screen that was never visited opens with no connection', async ({ family, openDevice }) => {
  const firstPage = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await firstPage.getByText('Add your first child').waitFor();
  await goOffline(firstPage);
  await firstPage.close();

  const page = await firstPage.context().newPage();
  const response = await page.goto('/settings');

  expect(response.fromServiceWorker()).toBe(true);
  await expect(getField(page, 'Bank name')).toHaveValue('Maple Bank');
});

test('an update waits while another window has a half-filled form', async ({
  deployment,
  family,
  openDevice,
}) => {
  const page = await openDevice({
    serviceWorkers: 'allow',
    email: family.email,
    baseURL: deployment.url,
  });
  await fillChildName(page, 'Av');
  await waitForServiceWorker(page);
  await deployment.deployNextVersion();
  await downloadUpdate(page);

  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await secondPage.getByText('Add your first child').waitFor();

  await expect(secondPage.locator(NEXT_VERSION_SELECTOR)).toHaveCount(0);
  await expect(getField(page, 'Name')).toHaveValue('Av');
});

test('an update takes over on reload and keeps the outbox', async ({
  deployment,
  family,
  openDevice,
}) => {
  const page = await openDevice({
    serviceWorkers: 'allow',
    email: family.email,
    baseURL: deployment.url,
  });
  await fillChildName(page, 'Ava');
  await waitForServiceWorker(page);
  await deployment.deployNextVersion();
  await downloadUpdate(page);
  await goOffline(page);
  await getButton(page, 'Save').click();
  await getField(page, 'Name').waitFor({ state: 'hidden' });

  // A start whose activation exceeds ACTIVATION_TIMEOUT_MS leaves the update to the next start.
  await expect(async () => {
    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator(NEXT_VERSION_SELECTOR)).toBeAttached({ timeout: 5000 });
  }).toPass();
  await goOnline(page);

  await expect.poll(() => family.pullRows('children')).toMatchObject([{ name: 'Ava' }]);
});

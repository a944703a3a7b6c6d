import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { type BrowserContext, chromium, type Page } from '@playwright/test';
import { createFamily, type FamilyClient } from '../../dev/api/familyClient';
import { getLaunchOptions, PHONE_OPTIONS } from '../support/chromium';
import { createTestDatabase } from '../support/createTestDatabase';
import { goOffline, goOnline, signInOnPage } from '../support/device';
import { expect, test as baseTest } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { type Backend, startBackend } from '../support/startBackend';
import { type BuiltServer, startBuiltServer } from '../support/startBuiltServer';

/** Resolves to loopback, but unlike localhost it is not a secure context. */
const LAN_HOST = 'bank.test';

const runProgram = promisify(execFile);

interface Fixtures {
  /** Starts a browser of its own. Each call within a test opens the same profile on disk. */
  launchBrowser(): Promise<BrowserContext>;
  restorableBackend: Backend & {
    dumpDatabase(): Promise<unknown>;
    restoreDatabase(): Promise<void>;
  };
}

const test = baseTest.extend<Fixtures>({
  launchBrowser: async ({ backend }, provide, testInfo) => {
    let context: BrowserContext | undefined;
    await provide(async () => {
      const { args = [], executablePath } = getLaunchOptions();
      context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...PHONE_OPTIONS,
        executablePath,
        args: [...args, '--no-proxy-server', `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`],
        baseURL: backend.url.replace('127.0.0.1', LAN_HOST),
      });
      return context;
    });
    await context?.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  restorableBackend: async ({}, provide, testInfo) => {
    const backend = await startBackend();
    const restoredDatabase = await createTestDatabase();
    const dumpPath = testInfo.outputPath('bank.dump');
    let restoredServer: BuiltServer | undefined;
    await provide({
      ...backend,
      dumpDatabase: () =>
        runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, backend.database.url]),
      async restoreDatabase() {
        await backend.server.stop();
        await runProgram('pg_restore', [`--dbname=${restoredDatabase.url}`, dumpPath]);
        const settings = { PORT: new URL(backend.url).port };
        restoredServer = await startBuiltServer({
          databaseUrl: restoredDatabase.url,
          smtpUrl: backend.inbox.url,
          settings,
        });
      },
    });
    await restoredServer?.stop('SIGKILL');
    await restoredDatabase.drop();
    await backend.stop();
  },
});

async function openTab(context: BrowserContext) {
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

async function lodgeForAva(page: Page, amount: string) {
  await getButton(page, 'Lodge for Ava').click();
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Amount')).toBeHidden();
}

async function expectBalance(page: Page, balance: string) {
  await expect(getText(page, `Can spend ${balance}`)).toBeVisible();
}

async function expectServerAmounts(family: FamilyClient, expectedAmounts: number[]) {
  async function listAmounts() {
    const rows = await family.pullRows<{ amountMinor: number }>('transactions');
    return rows.map((row) => row.amountMinor).sort((left, right) => left - right);
  }
  await expect.poll(listAmounts).toEqual(expectedAmounts);
}

test('two tabs on a plain-HTTP address write offline and lose nothing', async ({
  family,
  backend,
  launchBrowser,
}) => {
  await family.addChild('Ava');
  const context = await launchBrowser();
  const firstTab = await openTab(context);
  expect(await firstTab.evaluate(() => isSecureContext)).toBe(false);
  await signInOnPage(firstTab, backend.inbox, family.email);
  const secondTab = await openTab(context);
  await lodgeForAva(firstTab, '1');
  await lodgeForAva(secondTab, '2');

  await context.setOffline(true);
  await Promise.all([lodgeForAva(firstTab, '4'), lodgeForAva(secondTab, '8')]);
  await expectBalance(firstTab, '€15.00');
  await expect(getText(secondTab, '2 changes saved to send later')).toBeVisible();
  await firstTab.close();
  await context.setOffline(false);

  await expectServerAmounts(family, [100, 200, 400, 800]);
  await expectBalance(secondTab, '€15.00');
});

test('a browser closed with a request in flight sends each entry once when reopened', async ({
  family,
  backend,
  launchBrowser,
}) => {
  await family.addChild('Ava');
  const context = await launchBrowser();
  const page = await openTab(context);
  await signInOnPage(page, backend.inbox, family.email);
  await expectBalance(page, '€0.00');
  // The request reaches the server, and its reply never reaches the page.
  await page.route('**/sync', (route) => route.fetch({ url: `${backend.url}/sync` }));
  await lodgeForAva(page, '1');
  await expectServerAmounts(family, [100]);
  await lodgeForAva(page, '2');
  await context.close();

  const reopenedPage = await openTab(await launchBrowser());

  await expectServerAmounts(family, [100, 200]);
  await expectBalance(reopenedPage, '€3.00');
});

test('an expired session leads to Sign-in and keeps the queue', async ({
  family,
  backend,
  openDevice,
}) => {
  await family.addChild('Ava');
  const page = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await expectBalance(page, '€0.00');
  await goOffline(page);
  await lodgeForAva(page, '5');
  await backend.database.query(
    `update sessions set last_used_at = now() - interval '91 days'
    where id = (select id from sessions order by created_at desc limit 1)`,
  );

  await goOnline(page);
  await expect(getText(page, 'You were signed out')).toBeVisible();
  await page.reload();
  await signInOnPage(page, backend.inbox, family.email);

  await expectServerAmounts(family, [500]);
  await expectBalance(page, '€5.00');
});

test('after a restore from pg_dump, a device fetches again and keeps its outbox', async ({
  restorableBackend: backend,
  openDevice,
}) => {
  const user = await backend.signIn();
  const family = await createFamily(user);
  const { everydayAccountId: accountId } = await family.addChild('Ava');
  const page = await openDevice({ serviceWorkers: 'allow', baseURL: backend.url });
  await signInOnPage(page, backend.inbox, user.email);
  await lodgeForAva(page, '1');
  await expectServerAmounts(family, [100]);
  await backend.dumpDatabase();
  const [{ date }] = await family.pullRows<{ date: string }>('transactions');
  await family.addTransactions([{ accountId, kind: 'LODGEMENT', amountMinor: 200, date }]);
  await expectBalance(page, '€3.00');
  await goOffline(page);
  await lodgeForAva(page, '4');
  await expectBalance(page, '€7.00');

  await backend.restoreDatabase();
  await goOnline(page);

  await expectServerAmounts(family, [100, 400]);
  await expectBalance(page, '€5.00');
  await page.goto(`/account/${accountId}`);
  await expect(getText(page, '+€4.00').first()).toBeVisible();
  await expect(getText(page, '+€2.00')).toBeHidden();
});

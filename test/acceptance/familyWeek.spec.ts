import { resolve } from 'node:path';
import { createPairingLink } from '@bank/domain/protocol/pairings';
import { expect, type Page, test } from '@playwright/test';
import type { FamilyClient } from '../../dev/api/familyClient';
import { startTestServer, type TestServer } from '../../server/test/support/startTestServer';
import { goOffline, goOnline, openDevice } from '../support/device';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';

const SECOND_PARENT_EMAIL = 'dad@example.com';

// The server runs in this process, so that the test can move its clock through the week.
let server: TestServer;

test.beforeEach(async () => {
  server = await startTestServer({ webDirectory: resolve('server/dist/web') });
  server.clock.setTime('2024-06-17T08:00:00Z');
});

test.afterEach(async ({ browser }) => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  await server.stop();
});

async function readCode(email: string): Promise<string> {
  await expect.poll(() => server.sentCodes.map((sent) => sent.email)).toContain(email);
  return server.readCode(email);
}

/** A device takes the date from the server when it pulls a change, so this also writes one. */
async function advanceToDay(day: string, family: FamilyClient, pages: Page[]) {
  server.clock.setTime(`${day}T08:00:00Z`);
  const pulls = pages.map((page) => page.waitForResponse(/\/sync\?/));
  await server.runDueWork();
  await family.upsertRows('families', [{ id: family.id }]);
  await Promise.all(pulls);
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

async function askToSpend(page: Page, amount: string, note: string) {
  await pressButtons(page, 'Spend some money');
  await getField(page, 'How much?').fill(amount);
  await getField(page, 'What is it for?').fill(note);
  await pressButtons(page, 'Ask');
}

async function readStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('two parents and a child share a bank for a week, on three devices', async ({ browser }) => {
  test.slow();
  const backend = { url: server.url, inbox: { readCode } };
  const family = await server.createFamily();
  const ava = await family.addChild('Ava');
  await family.addChild('Benjamin');
  const accountId = ava.everydayAccountId;
  await family.addTransactions([
    { accountId, kind: 'LODGEMENT', amountMinor: 1000, date: '2024-06-01', note: 'Birthday' },
  ]);
  const schedule = { every: 'WEEK', startDate: '2024-06-22', savingsPercent: 0, paused: false };
  await family.upsertRows('schedules', [{ childId: ava.id, amountMinor: 250, ...schedule }]);
  const listEntries = async (note: string) =>
    (await family.pullRows('transactions')).filter((row) => row.note === note);

  server.sentCodes.length = 0;
  const owner = await openDevice(browser, backend, { email: family.email });
  const tablet = await openDevice(browser, backend);

  const secondParent = await test.step('Monday: the owner invites a second parent', async () => {
    await pressButtons(owner, 'Settings', /^Grown-ups/, 'Invite a grown-up');
    await getField(owner, 'E-mail').fill(SECOND_PARENT_EMAIL);
    await pressButtons(owner, 'Send invitation');
    await expect(getText(owner, 'Expires on 24 Jun 2024')).toBeVisible();

    const page = await openDevice(browser, backend, { email: SECOND_PARENT_EMAIL });
    await pressButtons(page, 'Join this bank');
    await expect(getButton(page, /^Ava, total/)).toBeVisible();
    await expect(getText(owner, 'Expires on')).toBeHidden();
    return page;
  });
  const startDay = (day: string) => advanceToDay(day, family, [owner, secondParent, tablet]);

  await test.step("Monday: the owner adds a job, and pairs Ava's tablet by its link", async () => {
    await pressButtons(owner, 'Back', /^Jobs/, 'Add job');
    await getField(owner, 'Job').fill('Dishes');
    await getField(owner, 'Amount').fill('1.50');
    await pressButtons(owner, 'Save');
    await expect(getScreenTitle(owner)).toHaveText('Jobs');
    await pressButtons(owner, 'Back', /^Devices/, "Connect a child's device", 'Ava');

    const code = await owner.getByTestId('pairing-code').innerText();
    await tablet.goto(createPairingLink(server.url, code.replaceAll('-', '')));
    await expect(getField(tablet, 'Code')).toHaveValue(code);
    await pressButtons(tablet, 'Connect');
    await expect(getScreenTitle(tablet)).toHaveText('Hi, Ava');
    await expect(getText(owner, "Ava's device is connected")).toBeVisible();
    await pressButtons(owner, 'Done', 'Back', 'Back');
  });

  await test.step("Tuesday: Ava's Done and a parent's offline Pay pay once", async () => {
    await startDay('2024-06-18');
    await pressButtons(secondParent, 'Settings', /^Jobs/);
    await expect(getButton(secondParent, 'Pay for Dishes')).toBeVisible();
    await goOffline(secondParent);
    await pressButtons(secondParent, 'Pay for Dishes', 'Ava', 'Back', 'Back');
    await pressButtons(tablet, /^Jobs/, 'Done: Dishes');
    await pressButtons(owner, 'Approve Dishes for Ava');
    await expect(getText(tablet, 'Paid. Well done!')).toBeVisible();

    await Promise.all([secondParent.waitForResponse(/\/sync$/), goOnline(secondParent)]);
    expect(await listEntries('Dishes')).toMatchObject([{ amountMinor: 150, date: '2024-06-18' }]);
  });

  await test.step('Wednesday: Ava asks offline, and a parent declines with a note', async () => {
    await startDay('2024-06-19');
    await goOffline(tablet);
    await pressButtons(tablet, 'Back', /^Ask/);
    await askToSpend(tablet, '9', 'Sweets');
    await expect(getText(tablet, 'Sends when you are online')).toBeVisible();
    await goOnline(tablet);

    await pressButtons(secondParent, 'Decline Sweets for Ava');
    await getField(secondParent, 'Note').fill('Not before dinner');
    await pressButtons(secondParent, 'Decline');
    await expect(getText(tablet, 'Not before dinner')).toBeVisible();
    expect(await listEntries('Sweets')).toEqual([]);
  });

  await test.step('Thursday: both parents approve offline, and it is paid once', async () => {
    await startDay('2024-06-20');
    await askToSpend(tablet, '4', 'Comic');
    for (const parent of [secondParent, owner]) {
      await expect(getText(parent, 'Ava asks to spend €4.00')).toBeVisible();
      await goOffline(parent);
      await pressButtons(parent, 'Approve Comic for Ava');
    }
    for (const parent of [secondParent, owner]) {
      await expect(getButton(parent, /^Ava, total €7.50/)).toBeVisible();
      const [push] = await Promise.all([parent.waitForResponse(/\/sync$/), goOnline(parent)]);
      expect((await push.json()).rejected).toEqual([]);
    }
    expect(await listEntries('Comic')).toHaveLength(1);
  });

  await test.step('Saturday: pocket money arrives, and Ava moves some to Savings', async () => {
    await startDay('2024-06-22');
    await pressButtons(tablet, 'Move money to Savings');
    await expect(getText(tablet, 'You have €10.00 in Everyday.')).toBeVisible();
    await getField(tablet, 'How much?').fill('6');
    await pressButtons(tablet, 'Ask');
    await pressButtons(owner, 'Approve €6.00 for Ava', /^Ava, total/);
    await expect(getButton(owner, /^Savings/)).toContainText('€6.00');
    await pressButtons(owner, 'Back');
  });

  await test.step('Sunday: the device of a removed parent clears the bank on contact', async () => {
    await startDay('2024-06-23');
    expect(await readStorage(secondParent)).toContain('Maple Bank');
    await goOffline(secondParent);
    await pressButtons(owner, 'Settings', /^Grown-ups/, 'Remove dad', 'Remove');
    await expect(getText(owner, SECOND_PARENT_EMAIL)).toBeHidden();

    await goOnline(secondParent);
    await expect(getButton(secondParent, 'Send code')).toBeVisible();
    await expect.poll(() => readStorage(secondParent)).not.toMatch(/Maple Bank|Benjamin|Birthday/);
  });

  await test.step("Sunday: the removed parent's entry keeps its author", async () => {
    await pressButtons(owner, 'Back', 'Back', /^Ava, total/, /^Everyday/);
    await expect(getText(owner, 'by dad')).toBeVisible();
  });

  await test.step('Monday: the weekly job is open again', async () => {
    await advanceToDay('2024-06-24', family, [owner, tablet]);
    await pressButtons(tablet, 'Back', /^Jobs/);
    await expect(getButton(tablet, 'Done: Dishes')).toBeVisible();
  });

  await test.step("the tablet stores no sibling's data and no parent's address", async () => {
    const storage = await readStorage(tablet);
    expect(storage).toContain('Birthday');
    expect(storage).not.toMatch(/Benjamin|@example\.com/);
  });
});

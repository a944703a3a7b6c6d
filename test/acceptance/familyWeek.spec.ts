import { resolve } from 'node:path';
import { createPairingLink } from '@bank/domain/protocol/pairings';
import { expect, type Page, test } from '@playwright/test';
import type { FamilyClient } from '../../dev/api/familyClient';
import { startTestServer, type TestServer } from '../../server/test/support/startTestServer';
import { goOffline, goOnline, openDevice } from '../support/device';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';

const DAD_EMAIL = 'dad@example.com';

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
  const mum = await openDevice(browser, backend, { email: family.email });
  const tablet = await openDevice(browser, backend);

  const dad = await test.step('Monday: Mum invites Dad, who says yes', async () => {
    await pressButtons(mum, 'Settings', /^Grown-ups/, 'Invite a grown-up');
    await getField(mum, 'E-mail').fill(DAD_EMAIL);
    await pressButtons(mum, 'Send invitation');
    await expect(getText(mum, 'Expires on 24 Jun 2024')).toBeVisible();

    const page = await openDevice(browser, backend, { email: DAD_EMAIL });
    await pressButtons(page, 'Join this bank');
    await expect(getButton(page, /^Ava, total/)).toBeVisible();
    await expect(getText(mum, 'Expires on')).toBeHidden();
    return page;
  });
  const startDay = (day: string) => advanceToDay(day, family, [mum, dad, tablet]);

  await test.step("Monday: Mum lists a job, and connects Ava's tablet by its link", async () => {
    await pressButtons(mum, 'Back', /^Jobs/, 'Add job');
    await getField(mum, 'Job').fill('Dishes');
    await getField(mum, 'Amount').fill('1.50');
    await pressButtons(mum, 'Save');
    await expect(getScreenTitle(mum)).toHaveText('Jobs');
    await pressButtons(mum, 'Back', /^Devices/, "Connect a child's device", 'Ava');

    const code = await mum.getByTestId('pairing-code').innerText();
    await tablet.goto(createPairingLink(server.url, code.replaceAll('-', '')));
    await expect(getField(tablet, 'Code')).toHaveValue(code);
    await pressButtons(tablet, 'Connect');
    await expect(getScreenTitle(tablet)).toHaveText('Hi, Ava');
    await expect(getText(mum, "Ava's device is connected")).toBeVisible();
    await pressButtons(mum, 'Done', 'Back', 'Back');
  });

  await test.step("Tuesday: Ava's Done and Dad's offline tick pay once", async () => {
    await startDay('2024-06-18');
    await pressButtons(dad, 'Settings', /^Jobs/);
    await expect(getButton(dad, 'Pay for Dishes')).toBeVisible();
    await goOffline(dad);
    await pressButtons(dad, 'Pay for Dishes', 'Ava', 'Back', 'Back');
    await pressButtons(tablet, /^Jobs/, 'Done: Dishes');
    await pressButtons(mum, 'Approve Dishes for Ava');
    await expect(getText(tablet, 'Paid. Well done!')).toBeVisible();

    await Promise.all([dad.waitForResponse(/\/sync$/), goOnline(dad)]);
    expect(await listEntries('Dishes')).toMatchObject([{ amountMinor: 150, date: '2024-06-18' }]);
  });

  await test.step('Wednesday: Ava asks offline, and Dad declines with a note', async () => {
    await startDay('2024-06-19');
    await goOffline(tablet);
    await pressButtons(tablet, 'Back', /^Ask/);
    await askToSpend(tablet, '9', 'Sweets');
    await expect(getText(tablet, 'Sends when you are online')).toBeVisible();
    await goOnline(tablet);

    await pressButtons(dad, 'Decline Sweets for Ava');
    await getField(dad, 'Note').fill('Not before dinner');
    await pressButtons(dad, 'Decline');
    await expect(getText(tablet, 'Not before dinner')).toBeVisible();
    expect(await listEntries('Sweets')).toEqual([]);
  });

  await test.step('Thursday: both parents approve offline, and it is paid once', async () => {
    await startDay('2024-06-20');
    await askToSpend(tablet, '4', 'Comic');
    for (const parent of [dad, mum]) {
      await expect(getText(parent, 'Ava asks to spend €4.00')).toBeVisible();
      await goOffline(parent);
      await pressButtons(parent, 'Approve Comic for Ava');
    }
    for (const parent of [dad, mum]) {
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
    await pressButtons(mum, 'Approve €6.00 for Ava', /^Ava, total/);
    await expect(getButton(mum, /^Savings/)).toContainText('€6.00');
    await pressButtons(mum, 'Back');
  });

  await test.step('Sunday: Mum removes Dad, whose device clears the bank on contact', async () => {
    await startDay('2024-06-23');
    expect(await readStorage(dad)).toContain('Maple Bank');
    await goOffline(dad);
    await pressButtons(mum, 'Settings', /^Grown-ups/, 'Remove dad', 'Remove');
    await expect(getText(mum, DAD_EMAIL)).toBeHidden();

    await goOnline(dad);
    await expect(getButton(dad, 'Send code')).toBeVisible();
    await expect.poll(() => readStorage(dad)).not.toMatch(/Maple Bank|Benjamin|Birthday/);
  });

  await test.step("Sunday: Dad's entry keeps his name", async () => {
    await pressButtons(mum, 'Back', 'Back', /^Ava, total/, /^Everyday/);
    await expect(getText(mum, 'by dad')).toBeVisible();
  });

  await test.step('Monday: the weekly job is open again', async () => {
    await advanceToDay('2024-06-24', family, [mum, tablet]);
    await pressButtons(tablet, 'Back', /^Jobs/);
    await expect(getButton(tablet, 'Done: Dishes')).toBeVisible();
  });

  await test.step("the tablet stores no sibling's data and no parent's address", async () => {
    const storage = await readStorage(tablet);
    expect(storage).toContain('Birthday');
    expect(storage).not.toMatch(/Benjamin|@example\.com/);
  });
});

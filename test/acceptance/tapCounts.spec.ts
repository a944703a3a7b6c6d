import { addDays } from '@bank/domain/calendar/day';
import { formatMonth } from '@bank/domain/calendar/formatDate';
import type { Page } from '@playwright/test';
import { pullBalanceMinor } from '../support/changes';
import { goOffline, goOnline } from '../support/device';
import { getDayInPastMonth, getPastMonth, getToday } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import { closeMonths, createLodgement, openAccount } from '../support/ledgerSteps';
import { getButton, getField, getGroup, getScreenTitle, getText } from '../support/locators';
import { startBuiltServer } from '../support/startBuiltServer';

/** Counts the taps that the page receives from Home on. Returns a function that reads the count. */
async function startCountingTaps(page: Page) {
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

/** Unlike `fill`, this fails when the field would need a tap first. */
async function typeFocusedAmount(page: Page, amount: string) {
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type(amount);
}

test('weekly pocket money for three children takes no taps', async ({
  backend,
  family,
  openDevice,
}) => {
  for (const name of ['Ava', 'Ben', 'Cleo']) {
    const child = await family.addChild(name);
    const startDate = addDays(getToday(), 7);
    await family.upsertRows('schedules', [
      { childId: child.id, amountMinor: 500, every: 'WEEK', startDate },
    ]);
  }
  const page = await openDevice({ email: family.email });
  const getTapCount = await startCountingTaps(page);
  await expect(getButton(page, /total €0\.00/)).toHaveCount(3);

  // Moving the schedules back stands for a week passing. A second server process runs its
  // scheduler on startup, where the first would take up to a minute.
  await backend.database.query(
    'update schedules set start_date = $1, next_payday = $1 where family_id = $2',
    [getToday(), family.id],
  );
  const server = await startBuiltServer({
    databaseUrl: backend.database.url,
    smtpUrl: backend.inbox.url,
  });

  try {
    await expect(getButton(page, /total €5\.00/)).toHaveCount(3);
  } finally {
    await server.stop();
  }
  expect(await getTapCount()).toBe(0);
});

test('a purchase at a till, offline, takes 2 taps', async ({ family, openDevice }) => {
  const { everydayAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(everydayAccountId, 1000)]);
  const page = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await expect(getText(page, 'Can spend €10.00')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await goOffline(page);
  await page.reload();
  const getTapCount = await startCountingTaps(page);

  await getButton(page, 'Withdraw for Ava').tap();
  await typeFocusedAmount(page, '2.50');
  await getButton(page, 'Save').tap();

  await expect(getText(page, 'Can spend €7.50')).toBeVisible();
  await goOnline(page);
  await expect.poll(() => pullBalanceMinor(family, everydayAccountId)).toBe(750);
  expect(await getTapCount()).toBe(2);
});

test('moving money from Everyday to Savings takes 2 taps', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([createLodgement(ava.everydayAccountId, 1000)]);
  const page = await openDevice({ email: family.email });
  const getTapCount = await startCountingTaps(page);

  await getButton(page, 'Move for Ava').tap();
  await typeFocusedAmount(page, '4');
  await getButton(page, 'Save').tap();

  await expect.poll(() => pullBalanceMinor(family, ava.savingsAccountId)).toBe(400);
  expect(await pullBalanceMinor(family, ava.everydayAccountId)).toBe(600);
  expect(await getTapCount()).toBe(2);
});

test('interest for five forgotten months takes 2 taps', async ({ family, openDevice }) => {
  const { savingsAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(savingsAccountId, 100000, getDayInPastMonth(5))]);
  const page = await openDevice({ email: family.email });
  const getTapCount = await startCountingTaps(page);

  await getButton(page, 'Run monthly interest').tap();
  // 2.50 with a bonus of 0.83, then 2.51, 2.51, 2.52 and 2.53.
  await expect(page.getByTestId('interest-total')).toHaveText('€13.40');
  await getButton(page, 'Post interest').tap();

  await expect(getScreenTitle(page)).toHaveText('Interest posted');
  expect(await pullBalanceMinor(family, savingsAccountId)).toBe(101340);
  expect(await getTapCount()).toBe(2);
});

test('correcting an entry five closed months ago takes 8 taps', async ({ family, openDevice }) => {
  const { savingsAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(savingsAccountId, 100000, getDayInPastMonth(5))]);
  await closeMonths(family, savingsAccountId);
  const page = await openDevice({ email: family.email });
  const getTapCount = await startCountingTaps(page);
  const monthName = formatMonth(getPastMonth(5));

  await openAccount(page, 'Ava', 'Savings');
  await getButton(page, /choose a month$/).tap();
  await getButton(page, monthName).tap();
  await getButton(page, /^Lodgement/).tap();
  await getField(page, 'Amount').tap();
  await getField(page, 'Amount').fill('100');
  await getButton(page, 'Preview correction').tap();
  await expect(getGroup(page, `${monthName}: €3.33 before, €0.33 after`)).toBeVisible();
  await expect(page.getByRole('group', { name: '€0.25 after' })).toHaveCount(4);
  await getButton(page, 'Apply correction').tap();

  await expect(getText(page, 'Correction applied')).toBeVisible();
  expect(await pullBalanceMinor(family, savingsAccountId)).toBe(10133);
  expect(await getTapCount()).toBe(8);
});

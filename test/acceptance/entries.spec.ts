import { addDays } from '@bank/domain/calendar/day';
import { formatDay } from '@bank/domain/calendar/formatDate';
import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { pullBalanceMinor } from '../support/changes';
import { getDayInPastMonth, getToday } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import { createLodgement, createWithdrawal, getBalance, openAccount } from '../support/ledgerSteps';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';

/** Dispatches both clicks in one task, before React can disable the button. */
async function doubleTapButton(button: Locator) {
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

test('the form names each bad input and keeps what was typed', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Everyday');
  await getButton(page, 'Withdraw').click();
  const errors = page.getByRole('alert');

  await getField(page, 'Amount').fill('1.234');
  await getField(page, 'Note').fill('x'.repeat(101));
  await getField(page, 'Date').fill('31/2/2024');
  await getButton(page, 'Save').click();
  await expect(errors).toHaveText([
    'Too many decimals: use at most 2',
    'Use at most 100 characters',
    'Enter a date like 4 May 2024',
  ]);
  await expect(getField(page, 'Amount')).toHaveValue('1.234');

  await getField(page, 'Amount').fill(' €1,20 ');
  await getField(page, 'Note').fill('Tooth');
  await getField(page, 'Date').fill(addDays(getToday(), 2));
  await getButton(page, 'Save').click();
  await expect(errors).toHaveText(['The date cannot be in the future']);

  await getField(page, 'Date').fill(getDayInPastMonth(2));
  await getButton(page, 'Save').click();
  await expect(errors).toHaveText(['Not enough money in this account']);

  await page.getByRole('radio', { name: 'Lodgement' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, `Tooth ${formatDay(getDayInPastMonth(2))} +€1.20`)).toBeVisible();
});

test('a double tap on Save makes one entry', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Everyday');
  await getButton(page, 'Lodge').click();
  await getField(page, 'Amount').fill('5');

  await doubleTapButton(getButton(page, 'Save'));

  await expect(getBalance(page)).toHaveText('€5.00');
  await expect(getText(page, 'Waiting to be sent')).toBeHidden();
  expect(await family.pullRows('transactions')).toHaveLength(1);
});

test('a double tap on Post interest posts once', async ({ family, openDevice }) => {
  const { savingsAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(savingsAccountId, 10000, getDayInPastMonth(1))]);
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Run monthly interest').click();
  await expect(getButton(page, 'Post interest')).toBeEnabled();

  await doubleTapButton(getButton(page, 'Post interest'));

  await expect(getScreenTitle(page)).toHaveText('Interest posted');
  expect(await pullBalanceMinor(family, savingsAccountId)).toBe(10033);
});

test('Undo restores both rows of a deleted transfer', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(ava.everydayAccountId, 1000),
    { ...createWithdrawal(ava.everydayAccountId, 400), counterpartId: randomUUID() },
  ]);
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Savings');
  await getButton(page, /^Moved from Everyday/).click();
  await getButton(page, 'Delete').click();
  await expect(getBalance(page)).toHaveText('€0.00');
  await expect.poll(() => pullBalanceMinor(family, ava.everydayAccountId)).toBe(1000);

  await getButton(page, 'Undo').click();

  await expect(getBalance(page)).toHaveText('€4.00');
  await expect.poll(() => pullBalanceMinor(family, ava.everydayAccountId)).toBe(600);
});

test('search finds old entries by note or amount, with their balances', async ({
  family,
  openDevice,
}) => {
  const { everydayAccountId } = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(everydayAccountId, 5000, getDayInPastMonth(30), 'Birthday'),
    createWithdrawal(everydayAccountId, 1250, getDayInPastMonth(20), 'Lego castle'),
    createWithdrawal(everydayAccountId, 300, getDayInPastMonth(10), 'Comic'),
    createWithdrawal(everydayAccountId, 800, getDayInPastMonth(1), 'More LEGO'),
  ]);
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Everyday');
  await getButton(page, 'Search').click();
  const results = getButton(page, /Balance/);

  await page.getByRole('searchbox').fill('lego');
  await expect(results).toHaveText([/^More LEGO.*Balance €26\.50$/, /^Lego.*Balance €37\.50$/]);

  await page.getByRole('searchbox').fill('€3');
  await expect(results).toHaveText([/^Comic.*Balance €34\.50$/]);
  await results.click();
  await expect(getScreenTitle(page)).toHaveText('Edit entry');
});

import { formatMonth } from '@bank/domain/calendar/formatDate';
import { pullBalanceMinor } from '../support/changes';
import { goOffline, goOnline } from '../support/device';
import { getDayInPastMonth, getPastMonth } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import { closeMonths, createLodgement, getBalance, openAccount } from '../support/ledgerSteps';
import { getButton, getField, getGroup, getScreenTitle, getText } from '../support/locators';

test('reopening a month takes back its interest and unlocks its entries', async ({
  family,
  openDevice,
}) => {
  const { savingsAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(savingsAccountId, 10000, getDayInPastMonth(1))]);
  await closeMonths(family, savingsAccountId);
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Savings');
  await getButton(page, 'Monthly summaries').click();
  const monthName = formatMonth(getPastMonth(1));

  await getButton(page, `Reopen ${monthName}`).click();
  await getButton(page, 'Reopen').click();

  await expect(getGroup(page, monthName)).toContainText('Not yet');
  await getButton(page, 'Back').click();
  await expect(getBalance(page)).toHaveText('€100.00');
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Lodgement/).click();
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('Recalculate corrects a month that was calculated out of order', async ({
  family,
  openDevice,
}) => {
  const { savingsAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(savingsAccountId, 100000, getDayInPastMonth(2))]);
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Run monthly interest').click();
  await page.getByRole('radio', { name: 'One month' }).click();
  await getButton(page, 'Next month').click();
  await expect(getText(page, 'An earlier month has not been calculated')).toBeVisible();
  await getButton(page, 'Post interest').click();
  await getButton(page, 'Done').click();
  await family.runInterest([savingsAccountId], getPastMonth(2));
  await openAccount(page, 'Ava', 'Savings');
  await getButton(page, 'Monthly summaries').click();
  const lastMonth = getGroup(page, formatMonth(getPastMonth(1)));
  await expect(lastMonth).toContainText(/Out of date.*\+€2\.50/);

  await getButton(page, 'Recalculate').click();

  await expect(lastMonth).toContainText(/Calculated.*\+€2\.51/);
});

test('the device that loses an interest race is offered the remaining accounts', async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(ava.everydayAccountId, 12000, getDayInPastMonth(1)),
    createLodgement(ava.savingsAccountId, 10000, getDayInPastMonth(1)),
  ]);
  const page = await openDevice({ email: family.email });
  await page.route(
    '**/interest-runs',
    async (route) => {
      await family.runInterest([ava.savingsAccountId], getPastMonth(1));
      await route.continue();
    },
    { times: 1 },
  );
  await getButton(page, 'Run monthly interest').click();

  await getButton(page, 'Post interest').click();

  await expect(getText(page, 'Calculated on another device')).toBeVisible();
  await expect(getGroup(page, "Ava's Savings")).toContainText('Already calculated');
  await getButton(page, 'Post interest').click();
  await expect(getScreenTitle(page)).toHaveText('Interest posted');
  expect(await pullBalanceMinor(family, ava.everydayAccountId)).toBe(12015);
  expect(await pullBalanceMinor(family, ava.savingsAccountId)).toBe(10033);
});

test('a queued entry whose month has closed can be applied as a correction', async ({
  family,
  openDevice,
}) => {
  const { everydayAccountId } = await family.addChild('Ava');
  await family.addTransactions([createLodgement(everydayAccountId, 12000, getDayInPastMonth(1))]);
  const page = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await getButton(page, 'Lodge for Ava').click();
  await getField(page, 'Amount').fill('120');
  await getField(page, 'Date').fill(getDayInPastMonth(1));
  await goOffline(page);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Can spend €240.00')).toBeVisible();
  await closeMonths(family, everydayAccountId);
  await goOnline(page);

  await getButton(page, '1 change needs your attention').click();
  await getButton(page, 'Make a correction').click();
  const monthName = formatMonth(getPastMonth(1));
  await expect(getGroup(page, `${monthName}: €0.15 before, €0.30 after`)).toBeVisible();
  await getButton(page, 'Apply correction').click();

  await expect(getText(page, 'Correction applied')).toBeVisible();
  await expect(getButton(page, 'Make a correction')).toBeHidden();
  expect(await pullBalanceMinor(family, everydayAccountId)).toBe(24030);
});

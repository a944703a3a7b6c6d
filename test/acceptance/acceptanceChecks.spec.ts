import { formatDay, formatMonth } from '@bank/domain/calendar/formatDate';
import { goOffline, goOnline, signInOnPage } from '../support/device';
import { getDayInPastMonth, getPastMonth, getToday } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import {
  closeMonths,
  createLodgement,
  createWithdrawal,
  getBalance,
  openAccount,
} from '../support/ledgerSteps';
import { getButton, getField, getGroup, getScreenTitle, getText } from '../support/locators';
import { generateEmail } from '../support/startBackend';

const GREEN = 'rgb(67, 160, 71)';

test('1. Setup', async ({ openDevice }) => {
  const page = await openDevice({ email: generateEmail(), locale: 'en-GB' });

  await getField(page, 'Bank name').fill('Maple Bank');
  await getButton(page, /^Currency/).click();
  await page.getByRole('searchbox').fill('EUR');
  await getButton(page, 'Euro (EUR)').click();
  await getButton(page, 'Save').click();

  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
  await expect(getText(page, 'Add your first child')).toBeVisible();
});

test('2. Adding a child', async ({ family, openDevice }) => {
  const page = await openDevice({ email: family.email });

  await getButton(page, 'Add child').click();
  await getField(page, 'Name').fill('Ava');
  await page.getByRole('radio', { name: 'Green' }).click();
  await getButton(page, 'Save').click();

  const card = getButton(page, /^Ava, total €0\.00/);
  const avatar = card.getByText('A', { exact: true }).locator('..');
  await expect(avatar).toHaveCSS('background-color', GREEN);
  await card.click();
  await expect(getButton(page, /^Everyday/)).toContainText('€0.00');
  await expect(getButton(page, /^Savings/)).toContainText('€0.00');
});

test('3. Lodgement', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Savings');

  await getButton(page, 'Lodge').click();
  await getField(page, 'Amount').fill('20.00');
  await getField(page, 'Note').fill('Birthday');
  await getButton(page, 'Save').click();

  await expect(getBalance(page)).toHaveText('€20.00');
  await expect(getButton(page, /^Birthday/)).toContainText(formatDay(getToday()));
});

test('4. Overdraw refused', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([createLodgement(ava.everydayAccountId, 500)]);
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Everyday');

  await getButton(page, 'Withdraw').click();
  await getField(page, 'Amount').fill('6.00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Not enough money in this account');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getBalance(page)).toHaveText('€5.00');
});

test('5. Interest with bonus', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.upsertRows('families', [{ id: family.id, savingsRate: 6, bonusRate: 2 }]);
  await family.addTransactions([
    createLodgement(ava.savingsAccountId, 10000, getDayInPastMonth(1)),
  ]);
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Settings').click();
  await getField(page, 'Savings rate').fill('3.00');
  await getField(page, 'Bonus rate').fill('1.00');
  await getButton(page, 'Save').click();

  await getButton(page, 'Run monthly interest').click();
  await getButton(page, 'Post interest').click();

  await expect(getScreenTitle(page)).toHaveText('Interest posted');
  await expect(getGroup(page, "Ava's Savings")).toContainText('Interest €0.25');
  await expect(getGroup(page, "Ava's Savings")).toContainText('Bonus €0.08');
  await getButton(page, 'Done').click();
  await openAccount(page, 'Ava', 'Savings');
  await expect(getBalance(page)).toHaveText('€100.33');
});

test('6. No bonus after a withdrawal', async ({ family, openDevice }) => {
  const { everydayAccountId } = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(everydayAccountId, 15000, getDayInPastMonth(1)),
    createWithdrawal(everydayAccountId, 3000, getDayInPastMonth(1)),
  ]);
  const page = await openDevice({ email: family.email });

  await getButton(page, 'Run monthly interest').click();
  await expect(getGroup(page, "Ava's Everyday")).toContainText('No bonus: money was withdrawn');
  await getButton(page, 'Post interest').click();

  await expect(getScreenTitle(page)).toHaveText('Interest posted');
  const postedRows = (await family.pullRows('transactions')).filter((row) => row.interestRunId);
  expect(postedRows).toMatchObject([{ kind: 'INTEREST', amountMinor: 5 }]);
});

test('7. No double posting', async ({ backend, family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(ava.savingsAccountId, 10000, getDayInPastMonth(1)),
  ]);
  await family.runInterest([ava.everydayAccountId, ava.savingsAccountId], getPastMonth(1));
  const expectedRows = await family.pullRows('transactions');
  const page = await openDevice();
  // Installing the clock during a pull would distort the app's offset from the server's time.
  await page.clock.install();
  await signInOnPage(page, backend.inbox, family.email);

  await getButton(page, 'Run monthly interest').click();

  await expect(getGroup(page, "Ava's Everyday")).toContainText('Already calculated');
  await expect(getGroup(page, "Ava's Savings")).toContainText('Already calculated');
  // The double-tap guard also disables the button, until its timer fires.
  await page.clock.runFor(1000);
  await expect(getButton(page, 'Post interest')).toBeDisabled();
  expect(await family.pullRows('transactions')).toEqual(expectedRows);
});

test('8. Locked month', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(ava.savingsAccountId, 10000, getDayInPastMonth(1)),
  ]);
  await closeMonths(family, ava.savingsAccountId);
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Savings');

  await getButton(page, 'Previous month').click();
  await getButton(page, /^Lodgement/).click();
  await getField(page, 'Amount').fill('50');

  await expect(getText(page, 'Month closed')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('9. Monthly summary', async ({ family, openDevice }) => {
  const { savingsAccountId } = await family.addChild('Ava');
  await family.addTransactions([
    createLodgement(savingsAccountId, 2000, getToday(), 'Birthday'),
    createLodgement(savingsAccountId, 10000, getDayInPastMonth(1)),
  ]);
  await closeMonths(family, savingsAccountId);
  const page = await openDevice({ email: family.email });
  await openAccount(page, 'Ava', 'Savings');

  await getButton(page, 'Monthly summaries').click();

  const lastMonth = getGroup(page, formatMonth(getPastMonth(1)));
  await expect(lastMonth).toContainText('Calculated');
  await expect(lastMonth).toContainText(
    'Opening €0.00 Lodgements +€100.00 Withdrawals €0.00 Interest +€0.25 Bonus +€0.08 Closing €100.33',
    { useInnerText: true },
  );
  const currentMonth = getGroup(page, formatMonth(getPastMonth(0)));
  await expect(currentMonth).toContainText('Not yet');
  await expect(currentMonth).toContainText(
    'Opening €100.33 Lodgements +€20.00 Withdrawals €0.00 Interest €0.00 Bonus €0.00 Closing €120.33',
    { useInnerText: true },
  );
});

test('10. Offline sync', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const deviceA = await openDevice({ serviceWorkers: 'allow', email: family.email });
  const deviceB = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await openAccount(deviceA, 'Ava', 'Savings');
  await openAccount(deviceB, 'Ava', 'Savings');
  await getButton(deviceA, 'Lodge').click();
  await getField(deviceA, 'Amount').fill('10.00');

  await goOffline(deviceA);
  await getButton(deviceA, 'Save').click();
  await expect(getButton(deviceA, /^Lodgement/)).toContainText('Waiting to be sent');
  await expect(getBalance(deviceB)).toHaveText('€0.00');
  await goOnline(deviceA);

  await expect(getButton(deviceB, /^Lodgement/)).toContainText('+€10.00', { timeout: 60_000 });
  await expect(getText(deviceA, 'Waiting to be sent')).toBeHidden();
});

test('11. Offline interest', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const page = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await expect(getButton(page, 'Run monthly interest')).toBeEnabled();

  await goOffline(page);

  await expect(getButton(page, 'Run monthly interest')).toBeDisabled();
  await expect(getText(page, 'Connect to calculate interest')).toBeVisible();
});

test('12. Deleting a child', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const deviceA = await openDevice({ email: family.email });
  const deviceB = await openDevice({ email: family.email });
  await expect(getButton(deviceB, /^Ava, total/)).toBeVisible();

  await getButton(deviceA, /^Ava, total/).click();
  await getButton(deviceA, 'Edit child').click();
  await getButton(deviceA, 'Delete child').click();
  await getButton(deviceA, 'Delete').click();

  for (const device of [deviceA, deviceB]) {
    await expect(getText(device, 'Add your first child')).toBeVisible();
    await expect(getButton(device, /^Ava, total/)).toBeHidden();
  }
});

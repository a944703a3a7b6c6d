import { handOverDevice } from '../support/childView';
import { goOffline } from '../support/device';
import { getDayInPastMonth, getPastMonth, getToday } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import { closeMonths, createLodgement } from '../support/ledgerSteps';
import { getButton, getField, getGroup, getText } from '../support/locators';

/** €100 at 10% a month for the last two months: €10 and a €0.08 bonus, and then €11.01. */
async function seedGrownSavings(family) {
  const ava = await family.addChild('Ava', { teachingRate: 10, teachingFrom: getPastMonth(2) });
  await family.addTransactions([
    createLodgement(ava.savingsAccountId, 10_000, getDayInPastMonth(2)),
  ]);
  await closeMonths(family, ava.savingsAccountId);
}

/** €120 lodged in Savings today. */
async function seedNewSavings(family) {
  const ava = await family.addChild('Ava');
  await family.addTransactions([createLodgement(ava.savingsAccountId, 12_000)]);
  return ava;
}

async function openChildScreen(family, openDevice, deviceOptions = {}) {
  const page = await openDevice({ email: family.email, ...deviceOptions });
  await getButton(page, /^Ava/).click();
  return page;
}

function getSlider(page, name) {
  return page.getByRole('slider', { name });
}

async function swipeOverControl(locator, { deltaX, deltaY }) {
  const session = await locator.page().context().newCDPSession(locator.page());
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height * 0.7 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    const point = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  // A trial tap touches nothing, but waits until the element has stopped moving.
  await locator.tap({ trial: true });
}

test('a child sees where the money came from', async ({ family, openDevice }) => {
  await seedGrownSavings(family);
  const page = await openChildScreen(family, openDevice);
  await handOverDevice(page, 'Ava');

  await test.step('the story, by touch and as text', async () => {
    await getButton(page, 'My story').click();
    await expect(page.getByRole('listitem')).toHaveText([
      'Interest on interest€1.01',
      'Interest€20.08',
      'What I put in€100.00',
    ]);
    await getSlider(page, 'Chart of my money').tap({ position: { x: 70, y: 80 } });
    await expect(page.getByTestId('chart-amount')).toHaveText('€100.00');
    await getButton(page, 'Show the numbers').click();
    await expect(page.getByRole('dialog')).toContainText('Interest€10.08');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
  });

  await test.step("an interest row's sum, and why its bonus was missed", async () => {
    await getButton(page, /^Savings/).click();
    await getButton(page, /\+€11\.01/).click();
    await expect(page.getByRole('dialog')).toContainText('€110.08 × 10% = €11.01');
    await expect(page.getByRole('dialog')).toContainText('because no money was put in');
    await getButton(page, 'Got it').click();
    await getButton(page, 'Back').click();
  });

  await test.step('this month', async () => {
    await getButton(page, /^This month/).click();
    await expect(getText(page, '+€12.11')).toBeVisible();
    await expect(getText(page, 'you get at least €0.10 more')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('jars of coins', async () => {
    await getButton(page, 'Show jars of coins').click();
    await expect(page.getByRole('img', { name: 'Save jar: €121.09, 24 coins' })).toBeVisible();
  });
});

test('What if? and Guess first work offline and change no data', async ({ family, openDevice }) => {
  await seedGrownSavings(family);
  const page = await openChildScreen(family, openDevice, { serviceWorkers: 'allow' });
  await getButton(page, /^What if/).click();
  const amount = page.getByTestId('chart-amount');
  await amount.waitFor();
  await goOffline(page);

  await getSlider(page, 'I wait for').tap({ position: { x: 4, y: 46 } });
  await expect(amount).toHaveText('€161.17');
  await expect(getText(page, 'After 3 months, you have €40.08 more than in a jar.')).toBeVisible();
  await expect(getText(page, 'Interest alone would double it in 8 months.')).toBeVisible();

  await getSlider(page, 'I buy something now').press('ArrowRight');
  await expect(amount).toHaveText('€154.52');

  await getButton(page, 'Guess first').click();
  await expect(getText(page, 'How much will you have in 3 years?')).toBeVisible();
  await expect(getText(page, 'With interest')).toHaveCount(0);
  await getSlider(page, 'Chart of a jar').tap({ position: { x: 300, y: 5 } });
  await getButton(page, 'Show me').click();
  await expect(getText(page, 'You guessed €250.00. It grows to €3,588.')).toBeVisible();

  // The banner would also count any change that is waiting to be sent.
  await expect(getText(page, /^You're offline$/)).toBeVisible();
});

test('a touch that scrolls the page moves no slider and no read-out', async ({
  family,
  openDevice,
}) => {
  await seedNewSavings(family);
  const page = await openChildScreen(family, openDevice);
  await getButton(page, /^What if/).click();

  for (const name of ['Chart of my Savings', 'I save each week']) {
    const control = getSlider(page, name);
    const initialValue = await control.getAttribute('aria-valuenow');
    await swipeOverControl(control, { deltaX: 4, deltaY: -50 });
    await expect(control).toHaveAttribute('aria-valuenow', initialValue);
    await swipeOverControl(control, { deltaX: -60, deltaY: 4 });
    await expect(control).not.toHaveAttribute('aria-valuenow', initialValue);
  }
});

test('a parent adds, reorders and buys a goal', async ({ family, openDevice }) => {
  const ava = await seedNewSavings(family);
  await family.upsertRows('goals', [
    { childId: ava.id, name: 'Bike', emoji: '🚲', amountMinor: 20_000 },
  ]);
  const page = await openChildScreen(family, openDevice);
  const bike = getGroup(page, 'Bike');
  const kite = getGroup(page, 'Red kite');

  await getButton(page, /^Goals/).click();
  await getButton(page, 'Add goal').click();
  await getField(page, 'Name').fill('Red kite');
  await getField(page, 'Price').fill('25');
  await page.getByRole('radio', { name: 'Kite' }).click();
  await getButton(page, 'Save').click();
  await expect(kite).toContainText('🪁 Red kite€0.00 of €25.00');

  await getButton(page, 'Edit Red kite').click();
  await getField(page, 'Price').fill('30');
  await getButton(page, 'Save').click();
  await getButton(page, 'Move Red kite up').click();
  await expect(bike).toContainText('€90.00 of €200.00');

  await getButton(page, 'Record purchase of Red kite').click();
  await expect(getText(page, 'Saved for and bought')).toBeVisible();
  await expect
    .poll(() => family.pullRows('transactions'))
    .toContainEqual(
      expect.objectContaining({ kind: 'WITHDRAWAL', amountMinor: 3_000, note: '🪁 Red kite' }),
    );

  await getButton(page, 'Undo').click();
  await expect(kite).toContainText('€30.00 of €30.00');
  await expect(bike).toContainText('€90.00 of €200.00');
});

test('a child celebrates a reached goal once, and cannot buy it', async ({
  family,
  openDevice,
}) => {
  const ava = await seedNewSavings(family);
  const page = await openChildScreen(family, openDevice);
  await handOverDevice(page, 'Ava');

  await family.upsertRows('goals', [
    { childId: ava.id, name: 'Kite', emoji: '🪁', amountMinor: 3_000 },
  ]);
  await expect(page.getByRole('dialog')).toContainText('You saved €30.00 for Kite');
  await getButton(page, 'Hooray!').click();

  await getButton(page, 'Goals').click();
  await expect(getGroup(page, 'Kite')).toContainText('You saved enough');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getGroup(page, 'Kite').getByRole('button')).toHaveCount(0);
});

test('a withdrawal form shows the forfeited bonus and the delay of a goal', async ({
  family,
  openDevice,
}) => {
  const ava = await seedNewSavings(family);
  await family.upsertRows('goals', [
    { childId: ava.id, name: 'Bike', emoji: '🚲', amountMinor: 20_000 },
  ]);
  await family.upsertRows('schedules', [
    {
      childId: ava.id,
      amountMinor: 1_000,
      every: 'WEEK',
      startDate: getToday(),
      savingsPercent: 100,
    },
  ]);
  const page = await openChildScreen(family, openDevice);

  await getButton(page, /^Savings/).click();
  await getButton(page, 'Withdraw').click();
  await getField(page, 'Amount').fill('30');
  await expect(
    getText(page, /gives up \w+'s bonus of €0\.1\d\. 🚲 Bike would take 3 weeks longer/),
  ).toBeVisible();
});

test('a parent sees the cost of a teaching rate before saving it', async ({
  family,
  openDevice,
}) => {
  await seedNewSavings(family);
  const page = await openChildScreen(family, openDevice);

  await getButton(page, /^Teaching rate/).click();
  await getField(page, 'Rate a month').fill('11');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter a rate from 0.01 to 10')).toBeVisible();

  await getButton(page, '5%').click();
  await getField(page, 'Monthly cap').fill('2');
  const cost = getGroup(page, 'What it will cost you');
  await expect(cost).toContainText('Over 1 year€24.10');
  await expect(cost).toContainText('Over 3 years€72.10');

  await getButton(page, 'Save').click();
  await expect
    .poll(() => family.pullRows('children'))
    .toMatchObject([{ teachingRate: 5, teachingFrom: getPastMonth(0), teachingCapMinor: 200 }]);
});

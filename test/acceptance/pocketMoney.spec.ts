import { addDays } from '@bank/domain/calendar/day';
import { formatDay } from '@bank/domain/calendar/formatDate';
import { pullBalanceMinor } from '../support/changes';
import { getDayInPastMonth, getPastMonth, getToday } from '../support/familyCalendar';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getGroup, getText } from '../support/locators';

test('back pay is previewed and posted, but never in a closed month', async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  await family.runInterest([ava.savingsAccountId], getPastMonth(3));
  const page = await openDevice({ email: family.email });
  await getButton(page, /^Ava, total/).click();
  await getButton(page, /^Pocket money/).click();
  await getField(page, 'Amount').fill('2.55');
  await getField(page, 'Share for Savings').fill('50');
  await expect(getGroup(page, 'To Everyday')).toContainText('€1.28');
  await expect(getGroup(page, 'To Savings')).toContainText('€1.27');

  await getField(page, 'First day').fill(getDayInPastMonth(3));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Month closed');

  await getField(page, 'First day').fill(addDays(getToday(), -15));
  await expect(getText(page, '€7.65 is paid when you save')).toBeVisible();
  await getButton(page, 'Save').click();

  const nextPayday = formatDay(addDays(getToday(), 6));
  await expect(getButton(page, /^Pocket money/)).toContainText(`Next payday: ${nextPayday}`);
  await expect.poll(() => pullBalanceMinor(family, ava.everydayAccountId)).toBe(384);
  expect(await pullBalanceMinor(family, ava.savingsAccountId)).toBe(381);
});

test('changing, pausing and ending pocket money keep what was paid', async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  const startDate = addDays(getToday(), -3);
  await family.upsertRows('schedules', [
    { childId: ava.id, amountMinor: 500, every: 'WEEK', startDate },
  ]);
  const page = await openDevice({ email: family.email });
  await getButton(page, /^Ava, total/).click();
  const scheduleRow = getButton(page, /^Pocket money/);

  await scheduleRow.click();
  await getButton(page, 'Pause').click();
  await getField(page, 'Amount').fill('8');
  await page.getByRole('radio', { name: 'Fortnightly' }).click();
  await getButton(page, 'Save').click();
  await expect(scheduleRow).toContainText(/€8\.00 every second.*Paused/);

  await scheduleRow.click();
  await getButton(page, 'Resume').click();
  await expect(getText(page, `Next payday: ${formatDay(addDays(startDate, 14))}`)).toBeVisible();
  await getButton(page, 'End').click();
  await getButton(page, 'End pocket money').click();

  await expect(scheduleRow).toContainText('Pay it automatically');
  await expect.poll(() => family.pullRows('schedules')).toEqual([]);
  expect(await pullBalanceMinor(family, ava.everydayAccountId)).toBe(500);
});

import { goOffline, signInOnPage } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';

test('changing the currency asks first and keeps face values', async ({ family, openDevice }) => {
  const ava = await family.addChild('Ava');
  await family.addTransactions([
    { accountId: ava.savingsAccountId, kind: 'LODGEMENT', amountMinor: 2033, date: '2024-05-04' },
  ]);
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Settings').click();
  await getButton(page, /^Currency/).click();
  await page.getByLabel('Search').fill('yen');
  await getButton(page, 'Japanese yen (JPY)').click();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Amounts are not converted');
  await getButton(page, 'Cancel').click();
  await expect(getScreenTitle(page)).toHaveText('Settings');

  await getButton(page, 'Save').click();
  await getButton(page, 'Change currency').click();
  await expect(getButton(page, /^Ava, total/)).toContainText('¥20.33');
  await expect.poll(() => family.pullRows('families')).toMatchObject([{ currency: 'JPY' }]);
});

test("saving Settings keeps another device's change to an unedited field", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Pay interest automatically' }).check();
  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search').fill('new york');
  await getButton(page, 'America/New York').click();

  await family.upsertRows('families', [{ id: family.id, bankName: 'Oak Bank' }]);
  await expect(page.getByText('Oak Bank')).toBeAttached();
  await getButton(page, 'Save').click();

  const expected = { bankName: 'Oak Bank', autoInterest: true, timeZone: 'America/New_York' };
  await expect.poll(() => family.pullRows('families')).toMatchObject([expected]);
});

test('signing out with an unsent change asks first', async ({ family, openDevice }) => {
  const page = await openDevice({ serviceWorkers: 'allow', email: family.email });
  await getButton(page, 'Settings').click();
  await getField(page, 'Bank name').fill('Oak Bank');
  await goOffline(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Settings').click();

  await getButton(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toContainText('Sign out and lose 1 change?');
  await getButton(page, 'Stay signed in').click();
  await expect(getText(page, '1 change saved to send later')).toBeVisible();

  await getButton(page, /^Sign out/).click();
  await getButton(page, 'Sign out anyway').click();
  await expect(getField(page, 'E-mail')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('Delete all data requires the bank name', async ({ backend, family, openDevice }) => {
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete all data').click();
  await expect(getScreenTitle(page)).toHaveText('Delete all data');

  await getField(page, 'Bank name').fill('Maple');
  await getButton(page, 'Delete all data').click();
  await expect(getText(page, "This is not your bank's name")).toBeVisible();
  expect(await family.pullRows('families')).toHaveLength(1);

  await getField(page, 'Bank name').fill('Maple Bank');
  await getButton(page, 'Delete all data').click();
  await signInOnPage(page, backend.inbox, family.email);
  await expect(getScreenTitle(page)).toHaveText('Set up your bank');
});

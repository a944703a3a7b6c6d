import { expect, test } from '../support/fixtures';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';
import { generateEmail } from '../support/startBackend';

test('Sign-in names each failure and keeps what was typed', async ({ backend, openDevice }) => {
  const email = generateEmail();
  const page = await openDevice();

  await getField(page, 'E-mail').fill('mum at example');
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'E-mail')).toHaveAccessibleDescription(/^Enter an e-mail address/);

  await getField(page, 'E-mail').fill(` ${email.toUpperCase()}`);
  await page.context().setOffline(true);
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Connect to sign in')).toBeVisible();

  await page.context().setOffline(false);
  await page.route('**/auth/code', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await getButton(page, 'Send code').click();
  await expect(getText(page, "Can't sign in right now, try again")).toBeVisible();

  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill('123');
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Code incorrect or expired')).toBeVisible();

  const code = await backend.inbox.readCode(email);
  await getField(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await getField(page, 'Code').press('Enter');
  await expect(getScreenTitle(page)).toHaveText('Set up your bank');
});

test('Setup shows each error beside its field, and only warns of a low Savings rate', async ({
  openDevice,
}) => {
  const page = await openDevice({ email: generateEmail() });
  await getField(page, 'Savings rate').fill('20.01');
  await getField(page, 'Bonus rate').fill('1.234');
  await getButton(page, 'Save').click();

  await expect(getField(page, 'Bank name')).toHaveAccessibleDescription(
    'Enter a name for your bank',
  );
  await expect(getField(page, 'Bank name')).toBeFocused();
  await expect(getField(page, 'Savings rate')).toHaveAccessibleDescription(
    'Enter a rate from 0 to 20',
  );
  await expect(getField(page, 'Bonus rate')).toHaveAccessibleDescription('Use at most 2 decimals');
  await expect(getField(page, 'Bonus rate')).toHaveValue('1.234');

  await getField(page, 'Bank name').fill('Maple Bank');
  await getField(page, 'Savings rate').fill('0,25');
  await getField(page, 'Bonus rate').fill('1 %');
  await expect(getText(page, 'Savings should be higher than Everyday')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
});

test('Add child refuses a taken name, a long name and a thirteenth child', async ({
  family,
  openDevice,
}) => {
  for (let number = 1; number <= 11; number += 1) {
    await family.addChild(`Child ${number}`);
  }
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Add child').click();

  await getField(page, 'Name').fill(' child 1 ');
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Name')).toHaveAccessibleDescription(
    'Another child already has this name',
  );

  await getField(page, 'Name').fill('a'.repeat(31));
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Name')).toHaveAccessibleDescription('Use at most 30 characters');

  await getField(page, 'Name').fill('Ava');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('child-card')).toHaveCount(12);
  await getButton(page, 'Add child').click();
  await expect(getText(page, 'A family can have up to 12 children')).toBeVisible();
});

test("the calendar opens at a typed date, and gives the same day in the device's own zone", async ({
  family,
  openDevice,
}) => {
  await family.addChild('Ava');
  const page = await openDevice({
    email: family.email,
    locale: 'en-US',
    timezoneId: 'Pacific/Kiritimati',
  });
  await getButton(page, 'Lodge for Ava').click();

  await getField(page, 'Date').fill('5/4/2024');
  await expect(getField(page, 'Date')).toHaveAccessibleDescription('Saturday 4 May 2024');
  await getButton(page, 'Open calendar').click();
  // The library numbers months from 0.
  await page.getByTestId('react-native-paper-dates-day-2024-4-17').click();

  await expect(getField(page, 'Date')).toHaveValue('17 May 2024');
});

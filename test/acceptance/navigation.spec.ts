import { expect, test } from '../support/fixtures';
import { getButton, getField, getScreenTitle, getText } from '../support/locators';

const SCREENS_CHUNK = '**/assets/screens-*.js';

test('Back, Forward, reload and typed addresses open the right screen', async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild('Ava');
  const page = await openDevice({ email: family.email });

  await getButton(page, /^Ava, total/).click();
  await expect(page).toHaveURL(`/child/${ava.id}`);
  await page.goBack();
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
  await page.goForward();
  await expect(getScreenTitle(page)).toHaveText('Ava');

  await page.reload();
  await expect(getScreenTitle(page)).toHaveText('Ava');
  await getButton(page, 'Back').click();
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');

  await page.goto('/child/unknown');
  await expect(getText(page, 'This child is no longer in your bank.')).toBeVisible();
  await page.goto('/unknown/path');
  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
});

test("the browser's Back asks before it discards typed text", async ({ family, openDevice }) => {
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Add child').click();
  await getField(page, 'Name').fill('Ava');

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('Ava');
  await expect(page).toHaveURL('/add-child');

  await page.goBack();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'Add your first child')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('closing the tab asks before it discards typed text', async ({ family, openDevice }) => {
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Add child').click();
  await getField(page, 'Name').fill('Ava');

  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await dialog).dismiss();

  await expect(getField(page, 'Name')).toHaveValue('Ava');
});

test('a next step on Home disappears when it is done', async ({ family, openDevice }) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });

  await getButton(page, /^Set up pocket money/).click();
  await getField(page, 'Amount').fill('5');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Choose a teaching rate/)).toBeVisible();
  await expect(getButton(page, /^Set up pocket money/)).toBeHidden();
});

test('a screen whose script failed to load opens after Try again', async ({
  family,
  openDevice,
}) => {
  await family.addChild('Ava');
  const page = await openDevice({ email: family.email });
  await page.route(SCREENS_CHUNK, (route) => route.abort());
  await page.reload();
  await getButton(page, /^Ava, total/).click();
  await expect(getText(page, 'This screen could not be loaded')).toBeVisible();

  await page.unroute(SCREENS_CHUNK);
  await getButton(page, 'Try again').click();

  await expect(getScreenTitle(page)).toHaveText('Ava');
});

test('a screen that throws offers a way back and keeps the outbox', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Add child').click();
  await getField(page, 'Name').fill('Ava');
  await page.route('**/sync*', (route) => route.abort());
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Ava, total/)).toBeVisible();

  // Settings constructs an Intl.NumberFormat while it renders.
  const numberFormat = await page.evaluateHandle(() => Intl.NumberFormat);
  await page.evaluate(() => Object.assign(Intl, { NumberFormat: undefined }));
  await getButton(page, 'Settings').click();
  await expect(getScreenTitle(page)).toHaveText('Something went wrong');
  await numberFormat.evaluate((NumberFormat) => Object.assign(Intl, { NumberFormat }));
  await getButton(page, 'Back to the start').click();

  await expect(getScreenTitle(page)).toHaveText('Maple Bank');
  await expect(getText(page, '1 change saved to send later')).toBeVisible();
  await page.unroute('**/sync*');
  await expect.poll(() => family.pullRows('children')).toMatchObject([{ name: 'Ava' }]);
});

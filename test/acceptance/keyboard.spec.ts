import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

const MAX_TAB_COUNT = 20;

/** Presses Tab until `control` has the focus. */
async function tabToControl(control: Locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressByKeyboard(control: Locator) {
  await tabToControl(control);
  await control.page().keyboard.press('Enter');
}

test('a parent adds a child and lodges money by keyboard alone', async ({ family, openDevice }) => {
  const page = await openDevice({ email: family.email });

  await pressByKeyboard(getButton(page, 'Add child'));
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Ava');
  await pressByKeyboard(getButton(page, 'Save'));
  await pressByKeyboard(getButton(page, 'Lodge for Ava'));
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('12.50');
  await page.keyboard.press('Enter');

  await expect(getButton(page, /^Ava, total/)).toContainText('€12.50');
});

test('a radio group is one tab stop, and arrow keys select in it', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice({ email: family.email });
  await getButton(page, 'Add child').click();
  const selectedRadio = page.getByRole('radio', { checked: true });
  await tabToControl(selectedRadio);

  await page.keyboard.press('ArrowLeft');
  await expect(selectedRadio).toHaveAccessibleName('Brown');
  await page.keyboard.press('ArrowDown');
  await expect(selectedRadio).toHaveAccessibleName('Green');

  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Save')).toBeFocused();
});

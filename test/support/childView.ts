import { expect, type Page } from '@playwright/test';
import { getButton, getScreenTitle } from './locators';

export const PIN = '2580';

export async function enterPin(page: Page, pin: string): Promise<void> {
  await page.getByRole('group', { name: 'PIN' }).pressSequentially(pin);
}

/** Starting from the Child screen of a device without a PIN, sets `PIN` and locks the app. */
export async function handOverDevice(page: Page, childName: string): Promise<void> {
  await getButton(page, `Hand to ${childName}`).click();
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await getButton(page, 'Lock and hand over').click();
  await expect(getScreenTitle(page)).toHaveText(`Hi, ${childName}`);
}

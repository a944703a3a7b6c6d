import type { Locator, Page } from '@playwright/test';
import type { FamilyClient, TransactionFields } from '../../dev/api/familyClient';
import { getPastMonth, getToday } from './familyCalendar';
import { getButton } from './locators';

export function createLodgement(
  accountId: string,
  amountMinor: number,
  date = getToday(),
  note = '',
): TransactionFields {
  return { accountId, kind: 'LODGEMENT', amountMinor, date, note };
}

export function createWithdrawal(
  accountId: string,
  amountMinor: number,
  date = getToday(),
  note = '',
): TransactionFields {
  return { accountId, kind: 'WITHDRAWAL', amountMinor, date, note };
}

/** Calculates, over HTTP, every completed month of one account. */
export async function closeMonths(family: FamilyClient, accountId: string): Promise<void> {
  const body = { accountIds: [accountId], month: getPastMonth(1) };
  await family.requestJson('POST', '/interest-runs/catch-up', body);
}

/** Navigates from Home to the Account screen. */
export async function openAccount(page: Page, childName: string, accountName: string) {
  await getButton(page, new RegExp(`^${childName}, total`)).click();
  await getButton(page, new RegExp(`^${accountName}`)).click();
}

export function getBalance(page: Page): Locator {
  return page.getByTestId('balance').filter({ visible: true });
}

import type { Locator, Page } from '@playwright/test';
import type { FamilyClient, TransactionFields } from '../../dev/api/familyClient';
import { getPastMonth, getToday } from './familyCalendar';
import { getButton } from './locators';

function createEntryBuilder(kind: TransactionFields['kind']) {
  return (accountId: string, amountMinor: number, date = getToday(), note = '') => ({
    accountId,
    kind,
    amountMinor,
    date,
    note,
  });
}

export const createLodgement = createEntryBuilder('LODGEMENT');
export const createWithdrawal = createEntryBuilder('WITHDRAWAL');

/** Calculates, over HTTP, every completed month of one account. */
export async function closeMonths(family: FamilyClient, accountId: string): Promise<void> {
  const body = { accountIds: [accountId], month: getPastMonth(1) };
  await family.requestJson('POST', '/interest-runs/catch-up', body);
}

export async function pullBalanceMinor(family: FamilyClient, accountId: string) {
  const accounts = await family.pullRows('accounts');
  return accounts.find(({ id }) => id === accountId)?.balanceMinor;
}

/** Navigates from Home to the Account screen. */
export async function openAccount(page: Page, childName: string, accountName: string) {
  await getButton(page, new RegExp(`^${childName}, total`)).click();
  await getButton(page, new RegExp(`^${accountName}`)).click();
}

export function getBalance(page: Page): Locator {
  return page.getByTestId('balance').filter({ visible: true });
}

export function getGroup(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

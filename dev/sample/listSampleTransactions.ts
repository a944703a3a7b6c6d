import { randomUUID } from 'node:crypto';
import { addMonths, getFirstDay, getLastDay, type Month } from '@bank/domain/calendar/month';
import type { SeededChild, TransactionFields } from '../api/familyClient';
import type { SampleChild } from './sampleChildren';

export const HISTORY_MONTH_COUNT = 36;
const TRANSFER_INTERVAL_MONTHS = 6;

function listEverydayTransactions(
  sample: SampleChild,
  accountId: string,
  month: Month,
  monthIndex: number,
) {
  const transactions: TransactionFields[] = [];
  const purchaseDays = [15 + (monthIndex % 4), 24 + (monthIndex % 5)];
  purchaseDays.forEach((day, dayIndex) => {
    const purchaseIndex = (monthIndex * purchaseDays.length + dayIndex) % sample.purchases.length;
    const purchase = sample.purchases[purchaseIndex];
    if (purchase) {
      transactions.push({ ...purchase, accountId, kind: 'WITHDRAWAL', date: `${month}-${day}` });
    }
  });
  if ((monthIndex + 1) % TRANSFER_INTERVAL_MONTHS === 0) {
    transactions.push({
      accountId,
      kind: 'WITHDRAWAL',
      amountMinor: sample.transferMinor,
      date: getLastDay(month),
      note: 'Saving what is left over',
      counterpartId: randomUUID(),
    });
  }
  return transactions;
}

function listSavingsTransactions(
  sample: SampleChild,
  accountId: string,
  month: Month,
  monthIndex: number,
) {
  const transactions: TransactionFields[] = [];
  if (monthIndex === 0) {
    const opening = { note: 'From the piggy bank', amountMinor: sample.openingMinor };
    transactions.push({ ...opening, accountId, kind: 'LODGEMENT', date: getFirstDay(month) });
  }
  for (const { monthDay, ...gift } of sample.gifts) {
    const date = `${month.slice(0, 4)}-${monthDay}`;
    if (date.startsWith(month)) {
      transactions.push({ ...gift, accountId, kind: 'LODGEMENT', date });
    }
  }
  if (monthIndex === HISTORY_MONTH_COUNT / 2) {
    transactions.push({
      ...sample.savingsPurchase,
      accountId,
      kind: 'WITHDRAWAL',
      date: `${month}-20`,
    });
  }
  return transactions;
}

/** Lists the entries that a parent would have typed. The server adds pocket money and interest. */
export function listSampleTransactions(
  sample: SampleChild,
  child: SeededChild,
  firstMonth: Month,
): TransactionFields[] {
  const months = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    addMonths(firstMonth, index),
  );
  return months.flatMap((month, monthIndex) => [
    ...listEverydayTransactions(sample, child.everydayAccountId, month, monthIndex),
    ...listSavingsTransactions(sample, child.savingsAccountId, month, monthIndex),
  ]);
}

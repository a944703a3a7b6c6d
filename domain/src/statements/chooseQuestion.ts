import type { Transaction } from '../ledger/transaction';
import { formatMoney, type MoneyFormat } from '../money/formatMoney';
import { getAmountMills } from '../money/mills';
import type { Statement } from './buildStatement';

function findLargestPurchase({ accounts }: Statement): Transaction | undefined {
  return accounts
    .flatMap(({ entries }) => entries.map((entry) => entry.transaction))
    .filter(({ kind, counterpartId, note }) => kind === 'WITHDRAWAL' && !counterpartId && note)
    .sort((left, right) => getAmountMills(right) - getAmountMills(left))[0];
}

/** Returns a question about the statement's own figures. Consecutive months get different ones. */
export function chooseQuestion(statement: Statement, format: MoneyFormat): string {
  const { interestMills, putInMills, takenOutMills } = statement.totals;
  const purchase = findLargestPurchase(statement);
  const questions = [];
  if (interestMills > 0) {
    questions.push(
      `Your money earned ${formatMoney(interestMills, format)} all by itself. What could make it earn more next time?`,
    );
  }
  if (purchase) {
    questions.push(
      `You spent ${formatMoney(getAmountMills(purchase), format)} on “${purchase.note}”. Would you choose it again?`,
    );
  }
  if (putInMills > takenOutMills) {
    questions.push(
      `You kept ${formatMoney(putInMills - takenOutMills, format)} of the money that came in. What are you saving it for?`,
    );
  }
  const monthNumber = Number(statement.period.to.slice(5));
  return (
    questions[monthNumber % questions.length] ??
    'What would you like to save for, and how long do you think it would take?'
  );
}

import { getMonth, type Month } from '../calendar/month';
import { forfeitsBonus } from '../interest/bonus';
import { calculateInterest, type MonthInterest } from '../interest/calculateInterest';
import type { InterestRun } from '../interest/interestRun';
import { getStoredTerms, type InterestTerms } from '../interest/terms';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { type Mills, toMills } from '../money/mills';

export interface RunExplanation extends MonthInterest {
  month: Month;
  closingBeforeMills: Mills;
  terms: InterestTerms;
  /** Greater than `baseMills` when the cap applied. */
  uncappedBaseMills: Mills;
  bonusApplied: boolean;
  /** The bonus on the closing balance, whether or not the month qualified. */
  possibleBonusMills: Mills;
  forfeitingWithdrawal: Transaction | undefined;
}

/** Returns the first withdrawal that forfeited the bonus of `month`. */
export function findForfeitingWithdrawal(
  { account, transactions }: Ledger,
  month: Month,
): Transaction | undefined {
  return transactions.find(
    (transaction) =>
      getMonth(transaction.date) === month && forfeitsBonus(transaction, account.type),
  );
}

/** Uses the terms stored in `run`, so a later change of rates does not alter the explanation. */
export function explainRun(ledger: Ledger, run: InterestRun): RunExplanation {
  const terms = getStoredTerms(run);
  const closingBeforeMills = toMills(run.closingBeforeMinor, run.scale);
  const unrestricted = calculateInterest(closingBeforeMills, true, { ...terms, capMills: null });
  return {
    month: run.month,
    closingBeforeMills,
    terms,
    baseMills: toMills(run.baseMinor, run.scale),
    bonusMills: toMills(run.bonusMinor, run.scale),
    uncappedBaseMills: unrestricted.baseMills,
    bonusApplied: run.bonusApplied,
    possibleBonusMills: unrestricted.bonusMills,
    forfeitingWithdrawal: findForfeitingWithdrawal(ledger, run.month),
  };
}

import { compareStrings } from '../bank/order';
import { groupBy } from '../groupBy';
import { formatDecimal } from '../money/formatMoney';
import { type Mills, type Scale, sumMills, toMills } from '../money/mills';
import { checkAmountRange } from '../money/parseAmount';
import type { ImportFix, ImportProblem } from '../protocol/imports';
import { type AccountEntry, orientOldestFirst, reverseRows } from './fileEntry';

interface BalanceContext {
  /** The account's balance in the bank before the file's first day. */
  priorMills: Mills;
  scale: Scale;
  fixes: readonly ImportFix[];
}

interface Mismatch {
  line: number;
  statedMills: Mills;
  expectedMills: Mills;
}

/** `driftMills` is how far each entry's rounding may move the sum from the stated balance. */
function findMismatch(
  entries: readonly AccountEntry[],
  openingMills: Mills,
  driftMills: Mills,
): Mismatch | null {
  let expectedMills = openingMills;
  let toleranceMills = 0;
  for (const { line, mills, balanceMills } of entries) {
    expectedMills += mills;
    toleranceMills += driftMills;
    if (balanceMills === null) continue;
    if (Math.abs(balanceMills - expectedMills) > toleranceMills) {
      return { line, statedMills: balanceMills, expectedMills };
    }
    expectedMills = balanceMills;
    toleranceMills = 0;
  }
  return null;
}

/** For an unsorted file: each day's closing balance must be stated on one of that day's rows. */
function matchesByDay(entries: readonly AccountEntry[], openingMills: Mills): boolean {
  const days = [...groupBy(entries, (entry) => entry.date)];
  days.sort(([left], [right]) => compareStrings(left, right));
  let closingMills = openingMills;
  for (const [, dayEntries] of days) {
    closingMills += sumMills(dayEntries.map(({ mills }) => mills));
    const stated = dayEntries.flatMap(({ balanceMills }) => balanceMills ?? []);
    if (stated.length > 0 && !stated.includes(closingMills)) return false;
  }
  return true;
}

/**
 * Checks one account's entries, in file order, against the balances that the file states. Returns
 * them oldest first, after an opening lodgement where one is needed and was requested.
 */
export function checkBalanceColumn(
  entries: readonly AccountEntry[],
  { priorMills, scale, fixes }: BalanceContext,
): AccountEntry[] | ImportProblem {
  const oriented = orientOldestFirst(entries);
  const driftMills = fixes.includes('ROUND_AMOUNTS') ? toMills(1, scale) : 0;
  const mismatch = findMismatch(oriented, 0, driftMills);
  const [first] = oriented;
  if (!mismatch || !first) return oriented;

  for (const openingMills of [0, priorMills]) {
    const orders = [oriented, reverseRows(oriented)];
    const matching = orders.find((order) => !findMismatch(order, openingMills, driftMills));
    if (matching) return matching;
    if (matchesByDay(entries, openingMills)) return oriented;
  }

  const formatAmount = (mills: Mills) => formatDecimal(mills, scale, '.');
  const impliedMills = mismatch.statedMills - mismatch.expectedMills;
  const missingMills = impliedMills - priorMills;
  if (findMismatch(oriented, impliedMills, driftMills) || !checkAmountRange(missingMills).ok) {
    const message = `The balance says ${formatAmount(mismatch.statedMills)}, but the entries add up to ${formatAmount(mismatch.expectedMills)}`;
    return { line: mismatch.line, message };
  }
  if (!fixes.includes('ADD_OPENING_BALANCE')) {
    const message = `The balance includes ${formatAmount(missingMills)} that no entry accounts for`;
    return { line: mismatch.line, message, fix: 'ADD_OPENING_BALANCE' };
  }
  const opening = { mills: missingMills, note: 'Opening balance', isTransfer: false };
  return [{ ...first, ...opening, kind: 'LODGEMENT' }, ...oriented];
}

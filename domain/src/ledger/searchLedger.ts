import type { DecimalMark } from '../money/formatMoney';
import { getAmountMills, type Mills } from '../money/mills';
import { parseSignedAmount } from '../money/parseAmount';
import { getBalanceMills } from './account';
import { describeKind } from './describeKind';
import type { Ledger } from './ledger';
import { getSignedMills, type Transaction } from './transaction';

export interface SearchResult {
  transaction: Transaction;
  /** The account's balance after `transaction`, counting rows that did not match too. */
  balanceMills: Mills;
}

const MILLS_PER_MAJOR_UNIT = 1000;

/** Removes differences of case, accents and apostrophe style. iOS types curly apostrophes. */
function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/** "12.50" matches that amount, and "12" matches 12.00 to 12.99. "-12" matches withdrawals only. */
function createAmountMatcher(query: string, decimalMark: DecimalMark) {
  const atTwoDecimals = parseSignedAmount(query, { scale: 2, decimalMark });
  const parsed = atTwoDecimals.ok
    ? atTwoDecimals
    : parseSignedAmount(query, { scale: 3, decimalMark });
  if (!parsed.ok) return () => false;

  const minimumMills = Math.abs(parsed.mills);
  const hasDecimals = minimumMills % MILLS_PER_MAJOR_UNIT !== 0 || /[.,]0{1,2}(?!\d)/.test(query);
  const maximumMills = hasDecimals ? minimumMills : minimumMills + MILLS_PER_MAJOR_UNIT - 1;
  return (transaction: Transaction) => {
    if (parsed.mills < 0 && transaction.kind !== 'WITHDRAWAL') return false;
    const mills = getAmountMills(transaction);
    return mills >= minimumMills && mills <= maximumMills;
  };
}

/**
 * Lists, newest first, the transactions whose amount is `query`, or whose note and kind contain
 * every word of it. A blank `query` lists the whole history.
 */
export function searchLedger(
  { account, transactions }: Ledger,
  query: string,
  decimalMark: DecimalMark,
): SearchResult[] {
  const words = normaliseText(query).split(/\s+/).filter(Boolean);
  const matchesAmount = createAmountMatcher(query, decimalMark);

  function matchesText(transaction: Transaction): boolean {
    const text = normaliseText(`${transaction.note} ${describeKind(transaction, account.type)}`);
    return words.every((word) => text.includes(word));
  }

  const results: SearchResult[] = [];
  let balanceMills = getBalanceMills(account);
  for (const transaction of [...transactions].reverse()) {
    if (words.length === 0 || matchesAmount(transaction) || matchesText(transaction)) {
      results.push({ transaction, balanceMills });
    }
    balanceMills -= getSignedMills(transaction);
  }
  return results;
}

import type { Bank } from '../bank/bank';
import { compareStrings } from '../bank/order';
import { getFamilyScale, listChildLedgers } from '../bank/queries';
import type { Day } from '../calendar/day';
import { ACCOUNT_TYPES, type AccountType, getOtherAccountType } from '../ledger/account';
import { getSignedMills } from '../ledger/transaction';
import type { Mills, Scale } from '../money/mills';
import {
  addInterestToLayers,
  addLayers,
  deductFromLayers,
  EMPTY_LAYERS,
  type Layers,
  subtractLayers,
} from './layers';

export type LayersByAccount = Record<AccountType, Layers>;

export const EMPTY_ACCOUNT_LAYERS: LayersByAccount = {
  EVERYDAY: EMPTY_LAYERS,
  SAVINGS: EMPTY_LAYERS,
};

interface AccountTotals {
  lodgedMills: Mills;
  withdrawnMills: Mills;
  /** Net of both directions: negative in the source account. */
  transferredMills: Mills;
  interestMills: Mills;
}

type DayTotals = Record<AccountType, AccountTotals>;

function createDayTotals(): DayTotals {
  const zeros = { lodgedMills: 0, withdrawnMills: 0, transferredMills: 0, interestMills: 0 };
  return { EVERYDAY: { ...zeros }, SAVINGS: { ...zeros } };
}

function sumByDay(bank: Bank, childId: string): [Day, DayTotals][] {
  const totalsByDay = new Map<Day, DayTotals>();
  for (const { account, transactions } of listChildLedgers(bank, childId)) {
    for (const transaction of transactions) {
      const dayTotals = totalsByDay.get(transaction.date) ?? createDayTotals();
      totalsByDay.set(transaction.date, dayTotals);
      const totals = dayTotals[account.type];
      const mills = getSignedMills(transaction);
      if (transaction.counterpartId !== null) totals.transferredMills += mills;
      else if (transaction.kind === 'LODGEMENT') totals.lodgedMills += mills;
      else if (transaction.kind === 'WITHDRAWAL') totals.withdrawnMills -= mills;
      else totals.interestMills += mills;
    }
  }
  return [...totalsByDay].sort(([left], [right]) => compareStrings(left, right));
}

function applyTransfer(accounts: LayersByAccount, toSavingsMills: Mills): LayersByAccount {
  const source = toSavingsMills > 0 ? 'EVERYDAY' : 'SAVINGS';
  const target = getOtherAccountType(source);
  const remaining = deductFromLayers(accounts[source], Math.abs(toSavingsMills));
  const moved = subtractLayers(accounts[source], remaining);
  return { ...accounts, [source]: remaining, [target]: addLayers(accounts[target], moved) };
}

/** Applies lodgements, transfers, withdrawals and interest, in that order. */
function applyDay(opening: LayersByAccount, totals: DayTotals, scale: Scale): LayersByAccount {
  const lodged = { ...opening };
  for (const type of ACCOUNT_TYPES) {
    const putInMills = opening[type].putInMills + totals[type].lodgedMills;
    lodged[type] = { ...opening[type], putInMills };
  }
  const closing = applyTransfer(lodged, totals.SAVINGS.transferredMills);
  for (const type of ACCOUNT_TYPES) {
    const remaining = deductFromLayers(closing[type], totals[type].withdrawnMills);
    closing[type] = addInterestToLayers(remaining, totals[type].interestMills, scale);
  }
  return closing;
}

/** Lists both accounts' layers at the end of each day that has a transaction, oldest first. */
export function listLayerHistory(
  bank: Bank,
  childId: string,
): { day: Day; accounts: LayersByAccount }[] {
  const scale = getFamilyScale(bank);
  let accounts = EMPTY_ACCOUNT_LAYERS;
  return sumByDay(bank, childId).map(([day, totals]) => {
    accounts = applyDay(accounts, totals, scale);
    return { day, accounts };
  });
}

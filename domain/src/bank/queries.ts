import type { Day } from '../calendar/day';
import { getDayInZone } from '../calendar/timeZone';
import type { Child } from '../family/child';
import type { Family } from '../family/family';
import type { Member } from '../family/member';
import type { Goal } from '../goals/goal';
import type { AccountType } from '../ledger/account';
import type { Ledger } from '../ledger/ledger';
import { getCurrencyScale } from '../money/currencies';
import type { Scale } from '../money/mills';
import type { ChildRequest } from '../requests/request';
import type { Schedule } from '../schedules/schedule';
import type { Bank } from './bank';
import { compareByCreation } from './order';

/** Returns undefined before Setup. */
export function findFamily(bank: Bank): Family | undefined {
  return bank.families.listAll()[0];
}

export function getFamily(bank: Bank): Family {
  const family = findFamily(bank);
  if (!family) throw new Error('bank has no family row');
  return family;
}

export function getFamilyScale(bank: Bank): Scale {
  return getCurrencyScale(getFamily(bank).currency);
}

export function getFamilyToday(bank: Bank, nowMs: number): Day {
  return getDayInZone(nowMs, getFamily(bank).timeZone);
}

/** Lists live children in the order in which they were added. */
export function listChildren(bank: Bank): Child[] {
  return bank.children.listLive().sort(compareByCreation);
}

/** Lists current members in the order in which they joined. */
export function listMembers(bank: Bank): Member[] {
  return bank.members.listLive().sort(compareByCreation);
}

export function getLedger(bank: Bank, accountId: string): Ledger {
  const ledger = bank.ledgers.get(accountId);
  if (!ledger) throw new Error(`No live account for accountId=${accountId}`);
  return ledger;
}

export function getChildLedger(bank: Bank, childId: string, type: AccountType): Ledger {
  for (const ledger of bank.ledgers.values()) {
    if (ledger.account.childId === childId && ledger.account.type === type) return ledger;
  }
  throw new Error(`No live account for childId=${childId}, type=${type}`);
}

/** Returns Everyday, then Savings. */
export function listChildLedgers(bank: Bank, childId: string): [Ledger, Ledger] {
  return [getChildLedger(bank, childId, 'EVERYDAY'), getChildLedger(bank, childId, 'SAVINGS')];
}

/** Lists every live ledger in display order. */
export function listLedgers(bank: Bank): Ledger[] {
  return listChildren(bank).flatMap((child) => listChildLedgers(bank, child.id));
}

export function listSchedules(bank: Bank, childId: string): Schedule[] {
  return bank.schedules
    .listLive()
    .filter((schedule) => schedule.childId === childId)
    .sort(compareByCreation);
}

/** Lists the goals that are not bought yet, highest priority first. */
export function listOpenGoals(bank: Bank, childId: string): Goal[] {
  return bank.goals
    .listLive()
    .filter((goal) => goal.childId === childId && goal.boughtOn === null)
    .sort((left, right) => left.position - right.position || compareByCreation(left, right));
}

export function listWaitingRequests(bank: Bank): ChildRequest[] {
  return bank.requests
    .listLive()
    .filter((request) => request.status === 'WAITING')
    .sort(compareByCreation);
}

export function listChildWaitingRequests(bank: Bank, childId: string): ChildRequest[] {
  return listWaitingRequests(bank).filter((request) => request.childId === childId);
}

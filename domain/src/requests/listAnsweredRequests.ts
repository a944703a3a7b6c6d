import type { Bank } from '../bank/bank';
import type { Day } from '../calendar/day';
import type { ChildRequest } from './request';

/** Lists a child's requests that were decided on or after `fromDay`, latest decision first. */
export function listAnsweredRequests(bank: Bank, childId: string, fromDay: Day): ChildRequest[] {
  return bank.requests
    .listLive()
    .filter((request) => request.childId === childId)
    .filter(({ decidedOn }) => decidedOn !== null && decidedOn >= fromDay)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}

import type { Bank } from '../bank/bank';
import {
  listChildren,
  listChildWaitingRequests,
  listOpenGoals,
  listSchedules,
} from '../bank/queries';
import type { Child } from '../family/child';
import { isChildNameTaken } from '../family/childName';
import { countOpenJobs } from '../jobs/jobStatus';
import { LIMITS } from '../limits';

function findChildFault(bank: Bank, { id, name }: Child): string | null {
  const accounts = bank.accounts.listLive().filter(({ childId }) => childId === id);
  if (accounts.length !== 2 || accounts[0]?.type === accounts[1]?.type) {
    return 'a child does not have one Everyday and one Savings account';
  }
  if (isChildNameTaken(bank, name, id)) return 'two children have the same name';
  const waitingRequests = listChildWaitingRequests(bank, id);
  const isOverLimit =
    listSchedules(bank, id).length > LIMITS.schedulesPerChild ||
    listOpenGoals(bank, id).length > LIMITS.openGoalsPerChild ||
    waitingRequests.length > LIMITS.waitingRequestsPerChild;
  return isOverLimit ? 'a child has too many pocket money plans, goals or requests' : null;
}

/** Checks the rules that span rows, apart from transactions. Returns the first fault. */
export function findBankFault(bank: Bank): string | null {
  const children = listChildren(bank);
  if (children.length > LIMITS.childCount) return 'it has too many children';
  if (countOpenJobs(bank) > LIMITS.openJobCount) return 'it has too many jobs';
  return children.map((child) => findChildFault(bank, child)).find(Boolean) ?? null;
}

/** A ledger holds one run a month, so a repeated month leaves it with fewer runs than the table. */
export function hasRepeatedRun(bank: Bank): boolean {
  const ledgerRunCount = [...bank.ledgers.values()].reduce((sum, { runs }) => sum + runs.size, 0);
  return ledgerRunCount < bank.interestRuns.listLive().length;
}

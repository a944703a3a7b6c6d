import type { Bank } from '../bank/bank';
import { truncateText } from '../bank/text';
import { LIMITS } from '../limits';

function toComparisonKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Compares without case. `ownId` is the child being named, or null for a new one. */
export function isChildNameTaken(bank: Bank, name: string, ownId: string | null): boolean {
  return bank.children
    .listLive()
    .some((child) => child.id !== ownId && toComparisonKey(child.name) === toComparisonKey(name));
}

/** Keeps both children when two devices chose the same name: the later one becomes "Ava (2)". */
export function makeChildNameUnique(bank: Bank, name: string, ownId: string): string {
  let candidate = name;
  for (let number = 2; isChildNameTaken(bank, candidate, ownId); number++) {
    const suffix = ` (${number})`;
    candidate = truncateText(name, LIMITS.childNameLength - suffix.length) + suffix;
  }
  return candidate;
}

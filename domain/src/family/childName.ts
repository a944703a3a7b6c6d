import type { Bank } from '../bank/bank';
import { truncateText } from '../bank/text';
import { LIMITS } from '../limits';
import type { Child } from './child';

function toComparisonKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Compares without case. */
export function findChildByName(bank: Bank, name: string): Child | undefined {
  const key = toComparisonKey(name);
  return bank.children.listLive().find((child) => toComparisonKey(child.name) === key);
}

/** `ownId` is the child being named, or null for a new one. */
export function isChildNameTaken(bank: Bank, name: string, ownId: string | null): boolean {
  const child = findChildByName(bank, name);
  return child !== undefined && child.id !== ownId;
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

import type { Edit } from '../changes/createChange';
import { getPurchaseId, type Goal } from './goal';

/**
 * Returns the edits that move `goal` to `toIndex` within `goals`, which are in order of priority.
 * It renumbers from 1, so equal positions from two devices cannot block a move.
 */
export function createReorderEdits(goals: readonly Goal[], goal: Goal, toIndex: number): Edit[] {
  const reordered = goals.filter(({ id }) => id !== goal.id);
  reordered.splice(toIndex, 0, goal);
  return reordered.flatMap(({ id, position }, index): Edit[] =>
    position === index + 1 ? [] : [{ table: 'goals', row: { id, position: index + 1 } }],
  );
}

/** A purchase is final, so these edits delete its withdrawal and replace `goal` with an open copy. */
export function createPurchaseUndoEdits(goal: Goal, copyId: string): Edit[] {
  const { childId, name, emoji, amountMinor, scale, position } = goal;
  return [
    { table: 'transactions', row: { id: getPurchaseId(goal), deleted: true } },
    { table: 'goals', row: { id: copyId, childId, name, emoji, amountMinor, scale, position } },
    { table: 'goals', row: { id: goal.id, deleted: true } },
  ];
}

import type { Edit } from '../changes/createChange';
import type { Goal } from '../goals/goal';

/**
 * Returns the edits that move `goal` to `toIndex` within `goals`, which are in order of priority.
 * It renumbers from 1, so equal positions from two devices cannot block a move.
 */
export function moveGoal(goals: readonly Goal[], goal: Goal, toIndex: number): Edit[] {
  const reordered = goals.filter(({ id }) => id !== goal.id);
  reordered.splice(toIndex, 0, goal);
  return reordered.flatMap(({ id, position }, index): Edit[] =>
    position === index + 1 ? [] : [{ table: 'goals', row: { id, position: index + 1 } }],
  );
}

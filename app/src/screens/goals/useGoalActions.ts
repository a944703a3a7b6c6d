import { listOpenGoals } from '@bank/domain/bank/queries';
import type { Edit } from '@bank/domain/changes/createChange';
import type { Goal } from '@bank/domain/goals/goal';
import { createReorderEdits, createPurchaseUndoEdits } from '@bank/domain/goals/goalEdits';
import { getAmountMills } from '@bank/domain/money/mills';
import { useRef, useState } from 'react';
import { useBank, useToday } from '../../state/bankHooks';
import { useClock, useCreateId } from '../../state/deviceHooks';
import { useEdits } from '../../state/useEdits';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/doubleTap';
import { useFormat } from '../../ui/FormatContext';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function useGoalActions(childId: string) {
  const bank = useBank();
  const today = useToday();
  const clock = useClock();
  const createId = useCreateId();
  const showSnackbar = useSnackbar();
  const { submitEdit } = useEdits();
  const { formatMoney } = useFormat();
  const [errorMessage, setErrorMessage] = useState<string>();
  const lastPurchaseMsRef = useRef(-Infinity);

  /** Stops at the first failure. Returns whether all of `edits` were saved. */
  async function submitEdits(edits: Edit[]): Promise<boolean> {
    for (const edit of edits) {
      const result = await submitEdit(edit);
      setErrorMessage(result.ok ? undefined : result.message);
      if (!result.ok) return false;
    }
    return true;
  }

  async function undoPurchase(goal: Goal) {
    // The snackbar outlives this screen, so it also reports the failure.
    const isSaved = await submitEdits(createPurchaseUndoEdits(goal, createId()));
    if (!isSaved) showSnackbar({ message: 'The purchase could not be undone' });
  }

  async function recordPurchase(goal: Goal) {
    // The next goal's button moves under the finger, where a double tap would buy that goal too.
    if (Math.abs(clock.now() - lastPurchaseMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPurchaseMsRef.current = clock.now();

    const isSaved = await submitEdits([{ table: 'goals', row: { id: goal.id, boughtOn: today } }]);
    if (!isSaved) return;
    showSnackbar({
      message: `${formatMoney(getAmountMills(goal))} taken from Savings for ${goal.name}`,
      action: { label: 'Undo', onPress: () => undoPurchase(goal) },
    });
  }

  async function reorderGoal(goal: Goal, toIndex: number) {
    await submitEdits(createReorderEdits(listOpenGoals(bank, childId), goal, toIndex));
  }

  return { errorMessage, reorderGoal, recordPurchase };
}

import type { Bank } from '@bank/domain/bank/bank';
import { getLastCompletedMonth } from '@bank/domain/calendar/month';
import { getInterestBacklog } from '@bank/domain/interest/backlog';
import {
  createSelectionCommand,
  needsCatchUp,
  type InterestSelection,
} from '@bank/domain/interest/interestSelection';
import { previewRunChanges } from '@bank/domain/interest/previewRunChanges';
import type { RunChange } from '@bank/domain/interest/replayLedger';
import { useMemo, useState } from 'react';
import { hasStatus } from '../../api/ApiError';
import { useBank, useToday } from '../../state/bankHooks';
import { useGetNowMs } from '../../state/deviceHooks';
import { usePostInterest } from '../../state/interestHooks';

/** The figures of a preview or a result. `bank` is as it was before `runChanges`. */
export interface InterestFigures {
  bank: Bank;
  selection: InterestSelection;
  runChanges: readonly RunChange[];
}

/** Previews the selected months and posts them. */
export function useInterestDay() {
  const liveBank = useBank();
  const lastMonth = getLastCompletedMonth(useToday());
  const posting = usePostInterest();
  const getNowMs = useGetNowMs();
  const [choice, setChoice] = useState<Partial<InterestSelection>>({});
  // The posted runs reach the bank before the request settles, which would empty the preview.
  const [postedFigures, setPostedFigures] = useState<InterestFigures | null>(null);
  const bank = postedFigures?.bank ?? liveBank;

  const backlog = useMemo(() => getInterestBacklog(bank, lastMonth), [bank, lastMonth]);
  const type = needsCatchUp(backlog) ? (choice.type ?? 'CATCH_UP') : 'RUN';
  const singleMonth = choice.month ?? backlog.waitingMonths[0] ?? lastMonth;
  const month = type === 'RUN' ? singleMonth : lastMonth;
  const command = useMemo(() => createSelectionCommand(bank, { type, month }), [bank, type, month]);
  const previewFigures = useMemo(
    () => ({ bank, selection: command, runChanges: previewRunChanges(bank, command, getNowMs()) }),
    [bank, command, getNowMs],
  );

  function postInterest() {
    setChoice({ type, month });
    setPostedFigures(previewFigures);
    posting.mutate(command, {
      onSettled(runs = []) {
        const runChanges = runs.map((after) => ({
          before: bank.ledgers.get(after.accountId)?.runs.get(after.month) ?? null,
          after,
        }));
        setPostedFigures(runs.length > 0 ? { ...previewFigures, runChanges } : null);
      },
    });
  }

  function changeSelection(fields: Partial<InterestSelection>) {
    if (posting.isPending) return;
    posting.reset();
    setChoice({ ...choice, ...fields });
  }

  // Catching up has no 409: the device that loses the race finds nothing left to post.
  const hasConflict = hasStatus(posting.error, 409) || posting.data?.length === 0;
  return {
    backlog,
    lastMonth,
    figures: postedFigures ?? previewFigures,
    isPosting: posting.isPending,
    isPosted: posting.isSuccess && !hasConflict,
    hasConflict,
    errorMessage: hasConflict ? undefined : posting.error?.message,
    changeSelection,
    postInterest,
  };
}

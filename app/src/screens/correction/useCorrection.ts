import type { Edit } from '@bank/domain/changes/createChange';
import { getBalanceMills, type Account } from '@bank/domain/ledger/account';
import type { RunChange } from '@bank/domain/interest/replayLedger';
import type { Mills } from '@bank/domain/money/mills';
import { useMemo, useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useFreshBank, useInterestPreview, usePostInterest } from '../../state/interestHooks';
import { useIsOnline } from '../../state/syncHooks';
import { useSnackbar } from '../../ui/SnackbarProvider';

export interface CorrectionOptions {
  /** Must keep its identity between renders. */
  edit: Edit;
  /** The refused change that the correction replaces. */
  replacesChangeId?: string;
  onApplied: () => void;
}

export interface AccountCorrection {
  /** The account as it is after the correction. */
  account: Account;
  balanceBeforeMills: Mills;
  runChanges: RunChange[];
}

export type CorrectionState =
  | { status: 'syncing' }
  | { status: 'blocked'; message: string; retry?: () => void }
  | { status: 'ready'; accounts: AccountCorrection[] };

export function useCorrection({ edit, replacesChangeId, onApplied }: CorrectionOptions) {
  const bank = useBank();
  const isOnline = useIsOnline();
  const freshBank = useFreshBank();
  const posting = usePostInterest();
  const showSnackbar = useSnackbar();
  const action = useMemo(
    () => ({ type: 'CORRECT', edit, replacesChangeId }) as const,
    [edit, replacesChangeId],
  );
  const preview = useInterestPreview(action);
  // The corrected rows reach the bank before the request settles, which would empty the preview.
  const [postedState, setPostedState] = useState<CorrectionState | null>(null);

  function getState(): CorrectionState {
    if (postedState && !posting.isError) return postedState;
    if (!isOnline) return { status: 'blocked', message: 'Connect to make a correction' };
    if (freshBank.isError) {
      return { status: 'blocked', message: freshBank.error.message, retry: freshBank.refetch };
    }
    if (freshBank.isPending || preview === null) return { status: 'syncing' };
    if (!preview.ok) return { status: 'blocked', message: preview.message };
    const accounts = (preview.rows.accounts ?? []).map((account) => ({
      account,
      balanceBeforeMills: getBalanceMills(bank.accounts.get(account.id) ?? account),
      runChanges: preview.runChanges.filter(({ after }) => after.accountId === account.id),
    }));
    return { status: 'ready', accounts };
  }
  const state = getState();

  function applyCorrection() {
    setPostedState(state);
    posting.mutate(action, {
      onSuccess() {
        onApplied();
        showSnackbar({ message: 'Correction applied' });
      },
    });
  }

  return {
    state,
    errorMessage: posting.error?.message,
    applyButtonProps: {
      label: 'Apply correction',
      disabled: state.status !== 'ready',
      loading: posting.isPending || posting.isSuccess,
      onPress: applyCorrection,
    },
  };
}

import { getFamilyScale } from '@bank/domain/bank/queries';
import { isDay } from '@bank/domain/calendar/day';
import type { Edit } from '@bank/domain/changes/createChange';
import { getEntryScale } from '@bank/domain/ledger/balances';
import {
  createAddEdit,
  createUndoEdit,
  createUpdateEdit,
  type Entry,
} from '@bank/domain/ledger/entry';
import { getEntryLock } from '@bank/domain/ledger/getEntryLock';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useBank } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { useAmountInput } from '../../ui/form/useAmountInput';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSaveError } from '../../ui/form/useSaveError';
import { useSnackbar } from '../../ui/SnackbarProvider';
import type { ChildAccount } from '../account/AccountScope';
import type { EntrySource } from './EntrySource';
import { useCloseForm } from './useCloseForm';

const FORM_FIELDS_BY_ROW_FIELD = { amountMinor: 'amount', date: 'date', note: 'note' };

/** Saves or deletes an entry. In a closed month, either one sets `correction` instead. */
export function useTransactionForm(account: ChildAccount, source: EntrySource) {
  const { ledger } = account;
  const { initial, original, replacesChangeId } = source;
  const bank = useBank();
  const scale = getFamilyScale(bank);
  const { submitEdit } = useEdits();
  const closeForm = useCloseForm(account);
  const showSnackbar = useSnackbar();
  const { errorMessage, showSaveError, clearSaveError } = useSaveError(FORM_FIELDS_BY_ROW_FIELD);
  const amountInput = useAmountInput(
    getEntryScale(bank, ledger, bank.transactions.get(initial.id)),
  );
  const [correction, setCorrection] = useState<{ edit: Edit; entry?: Entry } | null>(null);

  function findLock(date: string) {
    const days = [original?.date ?? date, date].filter(isDay);
    return getEntryLock(bank, ledger, { days, isTransfer: initial.counterpartId !== null });
  }

  function previewCorrection(edit: Edit, entry?: Entry) {
    Keyboard.dismiss();
    setCorrection({ edit, entry });
  }

  const form = useAppForm({
    defaultValues: {
      kind: initial.kind,
      amount: initial.mills === undefined ? '' : amountInput.format(initial.mills),
      note: initial.note,
      date: initial.date,
    },
    listeners: { onChange: clearSaveError },
    async onSubmit({ value: { amount, ...fields }, formApi }) {
      const entry = { ...initial, ...fields, mills: amountInput.parse(amount) ?? 0 };
      const edit = original
        ? createUpdateEdit(original, entry, scale)
        : createAddEdit(entry, scale);
      if (findLock(entry.date)) {
        if (edit) previewCorrection(edit, entry);
        else showSaveError(formApi, { message: 'Change the entry first, or delete it' });
        return;
      }
      const result = edit && (await submitEdit(edit, { replacesChangeId }));
      if (result?.ok === false) showSaveError(formApi, result);
      else closeForm(entry);
    },
  });
  const disableDiscardGuard = useDiscardGuard(form);
  const lock = findLock(useStore(form.store, (state) => state.values.date));

  async function undoDelete(entry: Entry) {
    const result = await submitEdit(createUndoEdit(entry, scale));
    if (!result.ok) showSnackbar({ message: `Couldn't undo: ${result.message}` });
  }

  async function deleteEntry(entry: Entry) {
    const edit: Edit = { table: 'transactions', row: { id: entry.id, deleted: true } };
    if (findLock(entry.date)?.isCorrectable) return previewCorrection(edit);
    const result = await submitEdit(edit, { replacesChangeId });
    if (!result.ok) return showSaveError(form, { message: `Couldn't delete: ${result.message}` });
    disableDiscardGuard();
    closeForm();
    showSnackbar({
      message: 'Entry deleted',
      action: { label: 'Undo', onPress: () => void undoDelete(entry) },
    });
  }

  function finishCorrection() {
    setCorrection(null);
    disableDiscardGuard();
    closeForm(correction?.entry);
  }

  return {
    form,
    amountInput,
    errorMessage,
    lock,
    deleteEntry,
    correction: correction && {
      edit: correction.edit,
      replacesChangeId,
      onApplied: finishCorrection,
      onDismiss: () => setCorrection(null),
    },
  };
}

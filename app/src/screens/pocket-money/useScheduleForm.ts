import { getFamilyScale } from '@bank/domain/bank/queries';
import { pickChangedFields, type Edit } from '@bank/domain/changes/createChange';
import { parseRate } from '@bank/domain/interest/rate';
import { getAmountMills, getExactScale, toAmount } from '@bank/domain/money/mills';
import { createPauseEdit } from '@bank/domain/schedules/createPauseEdit';
import { scheduleSchema, type Schedule } from '@bank/domain/schedules/schedule';
import { getNewScheduleId } from '@bank/domain/schedules/scheduleRule';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type * as z from 'zod';
import { useBank, useToday } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { useAmountInput } from '../../ui/form/useAmountInput';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSaveError } from '../../ui/form/useSaveError';
import { useCloseScreen } from '../../ui/useCloseScreen';

const FORM_FIELDS_BY_ROW_FIELD = { amountMinor: 'amount', startDate: 'startDate' };

const termsSchema = scheduleSchema.pick({
  amountMinor: true,
  scale: true,
  every: true,
  startDate: true,
  savingsPercent: true,
});

/** `original` is the schedule as it was when the form opened, or undefined for a new one. */
export function useScheduleForm(childId: string, original: Schedule | undefined) {
  const closeScreen = useCloseScreen();
  const bank = useBank();
  const today = useToday();
  const { submitEdit, checkEdit } = useEdits();
  const { errorMessage, showSaveError, clearSaveError } = useSaveError(FORM_FIELDS_BY_ROW_FIELD);
  const originalMills = original && getAmountMills(original);
  const scale = getExactScale(originalMills ?? 0, getFamilyScale(bank));
  const amountInput = useAmountInput(scale);
  const [id] = useState(() => original?.id ?? getNewScheduleId(bank, childId));
  const [defaultValues] = useState({
    amount: originalMills === undefined ? '' : amountInput.format(originalMills),
    every: original?.every ?? 'WEEK',
    startDate: original?.startDate ?? today,
    savingsPercent: String(original?.savingsPercent ?? 0),
  });

  function parseTerms({ amount, savingsPercent, ...recurrence }: typeof defaultValues) {
    return termsSchema.safeParse({
      ...recurrence,
      ...toAmount(amountInput.parse(amount) ?? 0, scale),
      savingsPercent: parseRate(savingsPercent),
    }).data;
  }

  function createEdit(terms: z.infer<typeof termsSchema>): Edit {
    const fields = original ? pickChangedFields(original, terms) : { childId, ...terms };
    return { table: 'schedules', row: { id, ...fields } };
  }

  const form = useAppForm({
    defaultValues,
    listeners: { onChange: clearSaveError },
    async onSubmit({ value, formApi }) {
      if (formApi.state.isDefaultValue) return closeForm();
      const terms = parseTerms(value);
      if (terms) await submitAndClose(createEdit(terms));
    },
  });
  const disableDiscardGuard = useDiscardGuard(form);

  function closeForm(): void {
    disableDiscardGuard();
    closeScreen();
  }

  async function submitAndClose(edit: Edit): Promise<void> {
    const result = await submitEdit(edit);
    if (result.ok) closeForm();
    else showSaveError(form, result);
  }

  async function setPaused(paused: boolean) {
    const result = await submitEdit(createPauseEdit(id, paused, today));
    if (!result.ok) showSaveError(form, result);
  }

  const terms = parseTerms(useStore(form.store, (state) => state.values));
  const preview = terms && checkEdit(createEdit(terms));
  return {
    form,
    amountInput,
    errorMessage,
    /** Undefined while any field is invalid. */
    terms,
    /** The rows that saving would write. */
    previewRows: preview?.ok ? preview.rows : undefined,
    setPaused,
    endSchedule: () => submitAndClose({ table: 'schedules', row: { id, deleted: true } }),
  };
}

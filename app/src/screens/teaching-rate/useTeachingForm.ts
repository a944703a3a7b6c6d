import { getFamilyScale } from '@bank/domain/bank/queries';
import { getMonth } from '@bank/domain/calendar/month';
import type { Child, Teaching } from '@bank/domain/family/child';
import { parseRate, teachingRateSchema } from '@bank/domain/interest/rate';
import { getExactScale, toMills, toMinor } from '@bank/domain/money/mills';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useBank, useToday } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { useAmountInput } from '../../ui/form/useAmountInput';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { createPercentValidator } from '../../ui/form/validators';
import { useCloseScreen } from '../../ui/useCloseScreen';

const validateRate = createPercentValidator(teachingRateSchema);

export function useTeachingForm(child: Child) {
  const closeScreen = useCloseScreen();
  const today = useToday();
  const { submitEdit } = useEdits();
  const storedCapMills = toMills(child.teachingCapMinor ?? 0, child.scale);
  const scale = getExactScale(storedCapMills, getFamilyScale(useBank()));
  const capInput = useAmountInput(scale);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [defaultValues] = useState({
    rate: String(child.teachingRate ?? ''),
    from: child.teachingFrom ?? getMonth(today),
    cap: storedCapMills === 0 ? '' : capInput.format(storedCapMills),
  });

  function validateCap({ value }: { value: string }) {
    return value.trim() === '' ? undefined : capInput.validate({ value });
  }

  function parseTeaching({ rate, from, cap }: typeof defaultValues): Teaching {
    const capMills = capInput.parse(cap);
    const teachingCapMinor = capMills === null ? null : toMinor(capMills, scale);
    return { teachingRate: parseRate(rate), teachingFrom: from, teachingCapMinor, scale };
  }

  async function saveTeaching(teaching: Partial<Teaching>): Promise<void> {
    const result = await submitEdit({ table: 'children', row: { id: child.id, ...teaching } });
    if (!result.ok) {
      setErrorMessage(result.message);
      return;
    }
    disableDiscardGuard();
    closeScreen();
  }

  const form = useAppForm({
    defaultValues,
    onSubmit: ({ value }) => saveTeaching(parseTeaching(value)),
  });
  const disableDiscardGuard = useDiscardGuard(form);
  const values = useStore(form.store, (state) => state.values);
  const isValid = !validateRate({ value: values.rate }) && !validateCap({ value: values.cap });

  return {
    form,
    errorMessage,
    validateRate,
    validateCap,
    /** `child` with the typed values, or null while they are invalid. */
    proposedChild: isValid ? { ...child, ...parseTeaching(values) } : null,
    removeTeachingRate: () => saveTeaching({ teachingRate: null }),
  };
}

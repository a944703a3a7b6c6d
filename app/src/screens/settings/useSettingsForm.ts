import { pickChangedFields } from '@bank/domain/changes/createChange';
import { formatMoney } from '@bank/domain/money/formatMoney';
import { useState } from 'react';
import { useFamily } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { useConfirm } from '../../ui/ConfirmProvider';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useFormat } from '../../ui/FormatContext';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { formatFamilyFields, parseFamilyFields } from './familyFormValues';

const EXAMPLE_MILLS = 20_000;

export function useSettingsForm() {
  const closeScreen = useCloseScreen();
  const family = useFamily();
  const format = useFormat();
  const { submitEdit } = useEdits();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const [errorMessage, setErrorMessage] = useState<string>();

  function confirmCurrency(currency: string) {
    const before = format.formatMoney(EXAMPLE_MILLS);
    const after = formatMoney(EXAMPLE_MILLS, { currency, locale: format.locale });
    return confirmAction({
      title: `Change the currency to ${currency}?`,
      message: `Amounts are not converted. Only the symbol and format change, so ${before} becomes ${after}.`,
      confirmLabel: 'Change currency',
    });
  }

  const form = useAppForm({
    defaultValues: {
      ...formatFamilyFields(family, format.locale),
      timeZone: family.timeZone,
      autoInterest: family.autoInterest,
    },
    async onSubmit({ value, formApi }) {
      const changedFields = pickChangedFields(family, { ...value, ...parseFamilyFields(value) });
      // An unedited field differs only if another device changed it while this form was open.
      for (const name of Object.keys(value) as (keyof typeof value)[]) {
        if (!formApi.getFieldMeta(name)?.isDirty) delete changedFields[name];
      }
      if (changedFields.currency && !(await confirmCurrency(changedFields.currency))) return;

      if (Object.keys(changedFields).length > 0) {
        const result = await submitEdit({
          table: 'families',
          row: { id: family.id, ...changedFields },
        });
        if (!result.ok) {
          setErrorMessage(result.message);
          return;
        }
        showSnackbar({ message: 'Settings saved' });
      }
      closeScreen();
    },
  });
  useDiscardGuard(form);

  return { form, errorMessage };
}

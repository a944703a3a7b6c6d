import { createFormHook } from '@tanstack/react-form';
import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { fieldContext, formContext } from './formContexts';
import { PercentField } from './PercentField';
import { PickerField } from './PickerField';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

export const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { AmountField, ChoiceField, DateField, PercentField, PickerField, TextField },
  formComponents: { SubmitButton },
});

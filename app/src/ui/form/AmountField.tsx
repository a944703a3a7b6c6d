import { useFormat } from '../FormatContext';
import { TextField, type TextFieldProps } from './TextField';

/** The field's value is the typed text. */
export function AmountField(props: TextFieldProps) {
  const { currencySymbol } = useFormat();
  return <TextField inputMode="decimal" autoComplete="off" prefix={currencySymbol} {...props} />;
}

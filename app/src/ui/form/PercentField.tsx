import { TextField, type TextFieldProps } from './TextField';

/** The field's value is the typed text. */
export function PercentField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoComplete="off" suffix="%" {...props} />;
}

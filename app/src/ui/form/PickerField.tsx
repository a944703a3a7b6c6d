import { Picker } from '../Picker';
import type { ChoiceFieldProps } from './ChoiceField';
import { useStringField } from './useStringField';

export function PickerField(props: ChoiceFieldProps) {
  const { field, value, error } = useStringField();
  return <Picker {...props} value={value} error={error} onChange={field.handleChange} />;
}

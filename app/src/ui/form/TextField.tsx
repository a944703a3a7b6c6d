import { TextBox, type TextBoxProps } from '../TextBox';
import { submitOnce } from './submitOnce';
import { useStringField } from './useStringField';

export type TextFieldProps = Omit<TextBoxProps, 'error'>;

export function TextField(props: TextFieldProps) {
  const { field, value, error } = useStringField();
  return (
    <TextBox
      value={value}
      error={error}
      onChangeText={field.handleChange}
      onSubmitEditing={() => submitOnce(field.form)}
      {...props}
    />
  );
}

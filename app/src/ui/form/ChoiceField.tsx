import type { ChoiceOption } from '../ChoiceProps';
import { FieldFrame } from '../FieldFrame';
import { SegmentedChoice } from '../SegmentedChoice';
import { useStringField } from './useStringField';

export interface ChoiceFieldProps {
  label: string;
  hint?: string;
  options: readonly ChoiceOption<string>[];
  disabled?: boolean;
}

export function ChoiceField({ hint, ...choiceProps }: ChoiceFieldProps) {
  const { field, value, error } = useStringField();
  return (
    <FieldFrame label={choiceProps.label} hint={hint} error={error}>
      <SegmentedChoice {...choiceProps} value={value} onChange={field.handleChange} />
    </FieldFrame>
  );
}

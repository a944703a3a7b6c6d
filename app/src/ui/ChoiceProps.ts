export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  icon?: string;
}

export interface ChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

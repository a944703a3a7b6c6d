import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextBox, type TextBoxProps } from '../TextBox';
import { submitOnce } from './submitOnce';
import { useStringField } from './useStringField';

export type TextFieldProps = Omit<TextBoxProps, 'error' | 'ref'>;

function findFirstInvalidFieldName(form: AnyFormApi): string | undefined {
  const { fieldMeta } = form.store.state;
  return Object.keys(fieldMeta).find((name) => fieldMeta[name]?.isValid === false);
}

export function TextField(props: TextFieldProps) {
  const { field, value, error } = useStringField();
  const { form, name } = field;
  const inputRef = useRef<TextInput>(null);
  const finishedSubmissionCount = useStore(
    form.store,
    (state) => state.submissionAttempts - (state.isSubmitting ? 1 : 0),
  );

  // Focus scrolls the first invalid field into view, wherever the form was when it was submitted.
  useEffect(() => {
    if (finishedSubmissionCount > 0 && findFirstInvalidFieldName(form) === name) {
      inputRef.current?.focus();
    }
  }, [finishedSubmissionCount, form, name]);

  return (
    <TextBox
      ref={inputRef}
      value={value}
      error={error}
      onChangeText={field.handleChange}
      onSubmitEditing={() => submitOnce(form)}
      {...props}
    />
  );
}

import { useRef, useState } from 'react';
import type { ZodType } from 'zod';
import type { Outcome } from '../../session/outcome';

interface SingleFieldFormOptions {
  defaultText?: string;
  schema: ZodType<string>;
  onSubmit: (value: string) => Promise<Outcome>;
}

/** Sign-in does not use `useAppForm`, which keeps the form library out of a browser's first visit. */
export function useSingleFieldForm({ defaultText = '', schema, onSubmit }: SingleFieldFormOptions) {
  const [text, setText] = useState(defaultText);
  const [fieldError, setFieldError] = useState<string>();
  const [submitError, setSubmitError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // Both presses of a double tap can arrive before `isSubmitting` is rendered.
  const isSubmittingRef = useRef(false);

  function changeText(typedText: string) {
    setText(typedText);
    setFieldError(undefined);
    setSubmitError(undefined);
  }

  async function submitForm() {
    const parsed = schema.safeParse(text);
    setFieldError(parsed.error?.issues[0]?.message);
    if (!parsed.success || isSubmittingRef.current) return;

    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setSubmitError(undefined);
    const outcome = await onSubmit(parsed.data);
    isSubmittingRef.current = false;
    setIsSubmitting(false);
    if (!outcome.ok) setSubmitError(outcome.message);
  }

  return {
    inputProps: {
      value: text,
      error: fieldError,
      onChangeText: changeText,
      onSubmitEditing: submitForm,
    },
    buttonProps: { loading: isSubmitting, onPress: submitForm },
    submitError,
    clearText: () => changeText(''),
  };
}

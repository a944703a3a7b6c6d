import type { AnyFormApi } from '@tanstack/react-form';
import { useState } from 'react';

/**
 * Shows a failed save beside the form field that holds the refused row field, and otherwise as
 * `errorMessage`. Each mapped form field needs an `onSubmit` validator, which clears its error.
 */
export function useSaveError(formFieldsByRowField: Readonly<Record<string, string>>) {
  const [errorMessage, setErrorMessage] = useState<string>();

  function showSaveError(form: AnyFormApi, failure: { message: string; field?: string }): void {
    const fieldName = failure.field && formFieldsByRowField[failure.field];
    if (fieldName) form.setErrorMap({ onSubmit: { fields: { [fieldName]: failure.message } } });
    setErrorMessage(fieldName ? undefined : failure.message);
  }

  return { errorMessage, showSaveError, clearSaveError: () => setErrorMessage(undefined) };
}

import { useStore } from '@tanstack/react-form';
import { useFieldContext } from './formContexts';

/** A validator function returns a string. A Standard Schema, such as zod's, returns issues. */
type ValidationError = string | { message: string } | undefined;

/** The enclosing `form.AppField`, with its current value and its first error message. */
export function useStringField() {
  const field = useFieldContext<string>();
  const value = useStore(field.store, (state) => state.value);
  const firstError = useStore(field.store, (state): ValidationError => state.meta.errors[0]);
  const error = typeof firstError === 'string' ? firstError : firstError?.message;
  return { field, value, error };
}

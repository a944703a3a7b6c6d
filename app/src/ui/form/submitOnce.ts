import type { AnyFormApi } from '@tanstack/react-form';

/**
 * Ignores the call while a submission is running. It reads the form's store, because both presses
 * of a double tap can arrive before React renders the disabled button.
 */
export function submitOnce(form: AnyFormApi): void {
  if (!form.store.state.isSubmitting) {
    void form.handleSubmit();
  }
}

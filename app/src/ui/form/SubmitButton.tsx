import { useStore } from '@tanstack/react-form';
import { Button, type ButtonProps } from '../Button';
import { useFormContext } from './formContexts';
import { submitOnce } from './submitOnce';
import { useDelayedFlag } from './useDelayedFlag';

/** A save to the device ends sooner, so it draws no spinner for a single frame. */
const SPINNER_DELAY_MS = 150;

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'loading'>) {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const showsSpinner = useDelayedFlag(isSubmitting, SPINNER_DELAY_MS);
  return <Button {...props} loading={showsSpinner} onPress={() => submitOnce(form)} />;
}

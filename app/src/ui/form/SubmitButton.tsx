import { useStore } from '@tanstack/react-form';
import { Button, type ButtonProps } from '../Button';
import { useFormContext } from './formContexts';
import { submitOnce } from './submitOnce';

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'loading'>) {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button {...props} loading={isSubmitting} onPress={() => submitOnce(form)} />;
}

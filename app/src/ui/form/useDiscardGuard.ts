import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../ConfirmProvider';
import { useUnloadGuard } from './useUnloadGuard';

/**
 * Asks for confirmation before the screen is removed while `form` differs from its default values.
 * Navigation during the form's `onSubmit` is not confirmed. The returned function disables the
 * guard, for a screen that closes after deleting its row.
 */
export function useDiscardGuard(form: AnyFormApi): () => void {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isDisabledRef = useRef(false);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);

  useUnloadGuard(form);
  // iOS undoes a prevented swipe with a transition, and a Modal that opens during it can freeze the
  // app: https://github.com/software-mansion/react-native-screens/issues/2125
  useEffect(() => {
    if (Platform.OS === 'ios') navigation.setOptions({ gestureEnabled: !hasChanges });
  }, [navigation, hasChanges]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      form.store.state.isSubmitting ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}

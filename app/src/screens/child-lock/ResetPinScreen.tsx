import { CODE_LENGTH, codeSchema } from '@bank/domain/protocol/auth';
import { useState, useTransition } from 'react';
import { useChildLock } from '../../state/childLockHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppForm } from '../../ui/form/useAppForm';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function ResetPinScreen() {
  const { isLocked, requestPinReset, resetPin } = useChildLock();
  const showSnackbar = useSnackbar();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSending, startSending] = useTransition();
  const form = useAppForm({
    defaultValues: { code: '' },
    async onSubmit({ value }) {
      const result = await resetPin(value.code);
      setErrorMessage(result.ok ? undefined : result.message);
    },
  });
  if (!isLocked) return <NotFoundScreen message="This device has no PIN." />;

  async function sendCode() {
    const result = await requestPinReset();
    setErrorMessage(result.ok ? undefined : result.message);
    if (!result.ok) return;
    if (isCodeSent) showSnackbar({ message: 'A new code is on its way' });
    setIsCodeSent(true);
  }

  const screenProps = { title: 'Forgotten PIN', width: 'form', errorMessage } as const;
  const sendProps = { loading: isSending, onPress: () => startSending(sendCode) };
  if (!isCodeSent) {
    return (
      <Screen {...screenProps} actions={<Button label="Send code" {...sendProps} />}>
        <EmptyState
          title="Unlock by e-mail"
          message="We will e-mail a code to the grown-up who is signed in. It unlocks the app and removes the old PIN."
        />
      </Screen>
    );
  }

  return (
    <form.AppForm>
      <Screen {...screenProps} actions={<form.SubmitButton label="Unlock" />}>
        <AppText>Enter the {CODE_LENGTH}-digit sign-in code from your e-mail.</AppText>
        <form.AppField name="code" validators={{ onSubmit: codeSchema }}>
          {/* With `one-time-code`, the keyboard would offer the e-mailed code to the child. */}
          {(field) => (
            <field.TextField label="Code" large autoFocus inputMode="numeric" autoComplete="off" />
          )}
        </form.AppField>
        <Button variant="tonal" label="Send again" {...sendProps} />
      </Screen>
    </form.AppForm>
  );
}

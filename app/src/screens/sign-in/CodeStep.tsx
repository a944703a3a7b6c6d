import { CODE_LENGTH, codeSchema } from '@bank/domain/protocol/auth';
import { useState, useTransition } from 'react';
import { useSessionActions } from '../../state/sessionHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useAppForm } from '../../ui/form/useAppForm';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { requestCode, signIn } = useSessionActions();
  const showSnackbar = useSnackbar();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isResending, startResending] = useTransition();
  const form = useAppForm({
    defaultValues: { code: '' },
    async onSubmit({ value }) {
      setErrorMessage(undefined);
      const result = await signIn(email, value.code);
      if (!result.ok) setErrorMessage(result.message);
    },
  });

  async function resendCode() {
    const result = await requestCode(email);
    setErrorMessage(result.ok ? undefined : result.message);
    if (result.ok) {
      form.reset();
      showSnackbar({ message: 'A new code is on its way' });
    }
  }

  return (
    <form.AppForm>
      <Screen
        title="Check your inbox"
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Sign in" />}
      >
        <AppText>
          Enter the {CODE_LENGTH}-digit code that we sent to{' '}
          <AppText variant="label">{email}</AppText>
        </AppText>
        <form.AppField name="code" validators={{ onSubmit: codeSchema }}>
          {(field) => (
            <field.TextField
              label="Code"
              hint="If it has not arrived, look in your spam folder."
              large
              autoFocus
              inputMode="numeric"
              autoComplete="one-time-code"
            />
          )}
        </form.AppField>
        <ButtonRow>
          <Button
            variant="tonal"
            label="Send again"
            loading={isResending}
            onPress={() => startResending(resendCode)}
          />
          <Button variant="tonal" label="Use another address" onPress={onChangeEmail} />
        </ButtonRow>
      </Screen>
    </form.AppForm>
  );
}

import { CODE_LENGTH, codeSchema } from '@bank/domain/protocol/auth';
import { useTransition } from 'react';
import { useSessionActions } from '../../state/sessionHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { TextBox } from '../../ui/TextBox';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useSingleFieldForm } from './useSingleFieldForm';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { requestCode, signIn } = useSessionActions();
  const showSnackbar = useSnackbar();
  const [isResending, startResending] = useTransition();
  const form = useSingleFieldForm({ schema: codeSchema, onSubmit: (code) => signIn(email, code) });
  useAndroidBack(onChangeEmail);

  async function resendCode() {
    form.clearText();
    const outcome = await requestCode(email);
    showSnackbar({ message: outcome.ok ? 'A new code is on its way' : outcome.message });
  }

  return (
    <Screen
      title="Check your inbox"
      width="form"
      errorMessage={form.submitError}
      actions={<Button label="Sign in" {...form.buttonProps} />}
    >
      <AppText>
        Enter the {CODE_LENGTH}-digit code that we sent to{' '}
        <AppText variant="label">{email}</AppText>
      </AppText>
      <TextBox
        label="Code"
        hint="If it has not arrived, look in your spam folder."
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.inputProps}
      />
      <ButtonRow>
        <Button
          compact
          variant="tonal"
          label="Send again"
          loading={isResending}
          onPress={() => startResending(resendCode)}
        />
        <Button compact variant="tonal" label="Use another address" onPress={onChangeEmail} />
      </ButtonRow>
    </Screen>
  );
}

import { emailSchema } from '@bank/domain/protocol/auth';
import { useState } from 'react';
import { useSession, useSessionActions } from '../../state/sessionHooks';
import { useAppForm } from '../../ui/form/useAppForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ServerAddressRow } from './ServerAddressRow';
import { WelcomeCard } from './WelcomeCard';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
  const { isExpired, canChangeServer } = useSession();
  const { requestCode } = useSessionActions();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { email: defaultEmail },
    async onSubmit({ value }) {
      setErrorMessage(undefined);
      const email = emailSchema.parse(value.email);
      const result = await requestCode(email);
      if (result.ok) onCodeSent(email);
      else setErrorMessage(result.message);
    },
  });

  return (
    <form.AppForm>
      <Screen
        title="Children Savings Simulator"
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Send code" />}
      >
        {isExpired ? (
          <Notice
            tone="warning"
            title="You were signed out"
            message="Sign in again. Any changes that were waiting on this device are kept."
          />
        ) : (
          <WelcomeCard />
        )}
        <form.AppField name="email" validators={{ onSubmit: emailSchema }}>
          {(field) => (
            <field.TextField
              label="E-mail"
              hint="New or returning, we send you a one-time code. There is no password."
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
          )}
        </form.AppField>
        {canChangeServer && <ServerAddressRow />}
      </Screen>
    </form.AppForm>
  );
}

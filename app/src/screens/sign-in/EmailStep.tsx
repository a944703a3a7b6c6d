import { emailSchema } from '@bank/domain/protocol/auth';
import { mdiTabletCellphone } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession, useSessionActions } from '../../state/sessionHooks';
import { Button } from '../../ui/Button';
import { useAppForm } from '../../ui/form/useAppForm';
import { Screen } from '../../ui/Screen';
import { ServerAddressRow } from './ServerAddressRow';
import { SignedOutNotice } from './SignedOutNotice';
import { WelcomeCard } from './WelcomeCard';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
  const navigation = useNavigation();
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
        {isExpired ? <SignedOutNotice /> : <WelcomeCard />}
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
        <Button
          variant="text"
          icon={mdiTabletCellphone}
          label="Connect a child's device"
          onPress={() => navigation.navigate('PairDevice')}
        />
        {canChangeServer && <ServerAddressRow />}
      </Screen>
    </form.AppForm>
  );
}

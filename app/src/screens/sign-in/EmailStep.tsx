import { emailSchema } from '@bank/domain/protocol/auth';
import { mdiTabletCellphone } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useSession, useSessionActions } from '../../state/sessionHooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextBox } from '../../ui/TextBox';
import { ServerAddressRow } from './ServerAddressRow';
import { SignedOutNotice } from './SignedOutNotice';
import { useSingleFieldForm } from './useSingleFieldForm';
import { WelcomeCard } from './WelcomeCard';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
  const navigation = useNavigation();
  const { isExpired, canChangeServer } = useSession();
  const { requestCode } = useSessionActions();
  const form = useSingleFieldForm({
    defaultText: defaultEmail,
    schema: emailSchema,
    async onSubmit(email) {
      const outcome = await requestCode(email);
      if (outcome.ok) onCodeSent(email);
      return outcome;
    },
  });

  return (
    <Screen
      title="Children Savings Simulator"
      width="form"
      errorMessage={form.submitError}
      actions={<Button label="Send code" {...form.buttonProps} />}
    >
      {isExpired ? <SignedOutNotice /> : <WelcomeCard />}
      <TextBox
        label="E-mail"
        hint="New or returning, we send you a one-time code. There is no password."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.inputProps}
      />
      <Button
        variant="text"
        icon={mdiTabletCellphone}
        label="Connect a child's device"
        onPress={() => navigation.navigate('PairDevice')}
      />
      {canChangeServer && <ServerAddressRow />}
    </Screen>
  );
}

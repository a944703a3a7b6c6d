import {
  formatPairingCode,
  normalisePairingCode,
  PAIRING_CODE_LENGTH,
} from '@bank/domain/protocol/pairings';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useSession, useSessionActions } from '../../state/sessionHooks';
import { AppText } from '../../ui/AppText';
import { useAppForm } from '../../ui/form/useAppForm';
import { Screen } from '../../ui/Screen';
import { ServerAddressRow } from '../sign-in/ServerAddressRow';

const LINK_INSTRUCTION = 'The code is filled in. Press Connect to open your money on this device.';
const TYPING_INSTRUCTION =
  'Ask a grown-up for a code. They can make one on their own device, in Settings, under Devices.';

/** Returns the fragment of the URL that opened the app, or an empty string. */
async function readLinkedCode(): Promise<string> {
  const url = await Linking.getInitialURL();
  return url?.split('#')[1] ?? '';
}

function validateCode({ value }: { value: string }) {
  if (normalisePairingCode(value).length === PAIRING_CODE_LENGTH) return undefined;
  return `The code has ${PAIRING_CODE_LENGTH} letters and numbers`;
}

export function PairingForm({ title, isOpenedByLink }: { title: string; isOpenedByLink: boolean }) {
  const { canChangeServer } = useSession();
  const { signInWithPairingCode } = useSessionActions();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { code: '' },
    async onSubmit({ value }) {
      setErrorMessage(undefined);
      const result = await signInWithPairingCode(normalisePairingCode(value.code));
      if (!result.ok) setErrorMessage(result.message);
    },
  });

  // The link does not submit the form, so that a scanner's preview cannot use up the code.
  useEffect(() => {
    if (!isOpenedByLink) return;
    void readLinkedCode().then((code) => form.setFieldValue('code', formatPairingCode(code)));
  }, [form, isOpenedByLink]);

  return (
    <form.AppForm>
      <Screen
        title={title}
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Connect" />}
      >
        <AppText variant="child">{isOpenedByLink ? LINK_INSTRUCTION : TYPING_INSTRUCTION}</AppText>
        <form.AppField name="code" validators={{ onSubmit: validateCode }}>
          {(field) => (
            <field.TextField
              label="Code"
              large
              autoFocus={!isOpenedByLink}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
            />
          )}
        </form.AppField>
        {canChangeServer && <ServerAddressRow />}
      </Screen>
    </form.AppForm>
  );
}

import { useState } from 'react';
import { useActor, useFamily } from '../../state/bankHooks';
import { useSessionActions } from '../../state/sessionHooks';
import { useIsOnline } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { useAppForm } from '../../ui/form/useAppForm';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { BackupButton } from '../export/BackupButton';

/** iOS types a curly apostrophe where other keyboards type a straight one. */
function normaliseName(name: string): string {
  return name.trim().normalize('NFC').replace(/[‘’]/g, "'").toLowerCase();
}

export function DeleteAllDataScreen() {
  const { bankName } = useFamily();
  const isOwner = useActor().role === 'OWNER';
  const isOnline = useIsOnline();
  const { deleteAllData } = useSessionActions();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { bankName: '' },
    async onSubmit() {
      const result = await deleteAllData();
      if (!result.ok) setErrorMessage(result.message);
    },
  });

  function validateBankName({ value }: { value: string }) {
    return normaliseName(value) === normaliseName(bankName)
      ? undefined
      : "This is not your bank's name";
  }

  if (!isOwner) {
    return <NotFoundScreen message="Only the bank's owner can delete it." />;
  }
  return (
    <form.AppForm>
      <Screen
        title="Delete all data"
        width="form"
        errorMessage={isOnline ? errorMessage : 'Connect to delete all data'}
        actions={
          <form.SubmitButton variant="danger" label="Delete all data" disabled={!isOnline} />
        }
      >
        <Notice
          tone="warning"
          title="This cannot be undone"
          message="Every child, account and entry is removed from the server, and everyone in the family is signed out."
        />
        <Section title="Keep a copy first">
          <AppText>A backup can bring the whole bank back later.</AppText>
          <BackupButton />
        </Section>
        <Section title="Confirm">
          <AppText>
            Type <AppText variant="label">{bankName}</AppText> to delete it.
          </AppText>
          <form.AppField name="bankName" validators={{ onSubmit: validateBankName }}>
            {(field) => (
              <field.TextField
                label="Bank name"
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={undefined}
              />
            )}
          </form.AppField>
        </Section>
      </Screen>
    </form.AppForm>
  );
}

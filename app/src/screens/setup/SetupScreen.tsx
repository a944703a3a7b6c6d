import { DEFAULT_RATES } from '@bank/domain/family/family';
import { mdiBackupRestore } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCreateId, useDevice } from '../../state/deviceHooks';
import { useEdits } from '../../state/useEdits';
import { AppText } from '../../ui/AppText';
import { useAppForm } from '../../ui/form/useAppForm';
import { useUnloadGuard } from '../../ui/form/useUnloadGuard';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { InvitationGate } from '../invitation/InvitationGate';
import { BANK_FIELD_NAMES, BankFields } from '../settings/BankFields';
import { formatFamilyFields, parseFamilyFields } from '../settings/familyFormValues';
import { RATE_FIELD_NAMES, RateFields } from '../settings/RateFields';
import { SignOutRow } from '../settings/SignOutRow';
import { getDefaultCurrency } from './getDefaultCurrency';

export function SetupScreen() {
  const navigation = useNavigation();
  const device = useDevice();
  const { submitEdit } = useEdits();
  const [familyId] = useState(useCreateId());
  const [errorMessage, setErrorMessage] = useState<string>();
  const defaults = {
    bankName: '',
    currency: getDefaultCurrency(device.currency),
    ...DEFAULT_RATES,
  };
  const form = useAppForm({
    defaultValues: formatFamilyFields(defaults, device.locale),
    async onSubmit({ value }) {
      const row = { id: familyId, timeZone: device.timeZone, ...parseFamilyFields(value) };
      const result = await submitEdit({ table: 'families', row });
      if (!result.ok) setErrorMessage(result.message);
    },
  });
  useUnloadGuard(form);

  return (
    <InvitationGate>
      <form.AppForm>
        <Screen
          title="Set up your bank"
          width="form"
          errorMessage={errorMessage}
          actions={<form.SubmitButton label="Save" />}
        >
          <AppText tone="muted">No real money moves, and you can change all of this later.</AppText>
          <BankFields form={form} fields={BANK_FIELD_NAMES} />
          <Section title="Interest" gap="lg">
            <RateFields form={form} fields={RATE_FIELD_NAMES} />
          </Section>
          <Section title="Already have a bank?" gap="none">
            <ListRow
              icon={mdiBackupRestore}
              title="Restore a backup"
              onPress={() => navigation.navigate('Restore')}
            />
            <SignOutRow />
          </Section>
        </Screen>
      </form.AppForm>
    </InvitationGate>
  );
}

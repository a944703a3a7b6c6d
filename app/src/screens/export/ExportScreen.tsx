import { mdiShareVariantOutline, mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useFamily } from '../../state/bankHooks';
import { usePorts } from '../../state/deviceHooks';
import { useSaveExport } from '../../state/fileHooks';
import { useIsOnline } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Picker } from '../../ui/Picker';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { BackupButton } from './BackupButton';
import { listAccountOptions } from './listAccountOptions';

const WHOLE_FAMILY = { value: 'family', label: 'The whole family' };

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { bankName } = useFamily();
  const accountOptions = listAccountOptions(useBank());
  const isOnline = useIsOnline();
  const { usesShareSheet } = usePorts().files;
  const saveExport = useSaveExport();
  const [selection, setSelection] = useState(route.params?.accountId);
  const account = accountOptions.find(({ value }) => value === selection);

  return (
    <Screen
      title="Export and backup"
      width="form"
      errorMessage={isOnline ? undefined : 'Connect to export or back up'}
    >
      <Section title="Export" gap="lg">
        <AppText tone="muted">
          Every entry as a CSV file that opens in any spreadsheet, and can be imported again.
        </AppText>
        <Picker
          label="Entries of"
          options={[WHOLE_FAMILY, ...accountOptions]}
          value={account?.value ?? WHOLE_FAMILY.value}
          onChange={setSelection}
        />
        <Button
          icon={usesShareSheet ? mdiShareVariantOutline : mdiTrayArrowUp}
          label="Export CSV"
          disabled={!isOnline}
          loading={saveExport.isPending}
          onPress={() =>
            saveExport.mutate({ title: account?.label ?? bankName, accountId: account?.value })
          }
        />
        {saveExport.error && <Notice tone="error" message={saveExport.error.message} />}
      </Section>
      <Section title="Backup" gap="lg">
        <AppText tone="muted">
          The whole bank in one file: children, entries, interest, pocket money, goals and jobs. It
          holds no e-mail addresses or sign-ins. Restore it when you set up a bank, on this server
          or another.
        </AppText>
        <BackupButton />
      </Section>
    </Screen>
  );
}

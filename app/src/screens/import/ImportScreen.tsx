import { mdiFolderOpenOutline } from '@mdi/js';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { usePickImportFile } from '../../state/importHooks';
import { useIsOnline } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { listAccountOptions } from '../export/listAccountOptions';
import { EarlierImports } from './EarlierImports';
import { ImportReview } from './ImportReview';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const bank = useBank();
  const isOnline = useIsOnline();
  const pickFile = usePickImportFile();
  const account = listAccountOptions(bank).find(({ value }) => value === route.params?.accountId);

  if (pickFile.data) {
    return (
      <ImportReview file={pickFile.data} accountId={account?.value} onClose={pickFile.reset} />
    );
  }
  return (
    <Screen
      title="Import"
      subtitle={account?.label}
      width="form"
      errorMessage={isOnline ? pickFile.error?.message : 'Connect to import'}
      actions={
        <Button
          icon={mdiFolderOpenOutline}
          label="Choose a file"
          disabled={!isOnline}
          onPress={() => pickFile.mutate()}
        />
      }
    >
      <EarlierImports accountId={account?.value} />
      <EmptyState
        title="Bring your spreadsheet in"
        message="Choose a CSV, tab-separated or Excel (.xlsx) file with a date and an amount on each row. You will see how it was read before anything is added."
      />
    </Screen>
  );
}

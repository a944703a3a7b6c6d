import { mdiContentSaveOutline } from '@mdi/js';
import { useSaveBackup } from '../../state/fileHooks';
import { useIsOnline } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function BackupButton() {
  const isOnline = useIsOnline();
  const saveBackup = useSaveBackup();
  return (
    <>
      <Button
        variant="tonal"
        icon={mdiContentSaveOutline}
        label="Save a backup"
        disabled={!isOnline}
        loading={saveBackup.isPending}
        onPress={() => saveBackup.mutate()}
      />
      {saveBackup.error && <Notice tone="error" message={saveBackup.error.message} />}
    </>
  );
}

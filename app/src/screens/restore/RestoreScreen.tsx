import { mdiFileOutline, mdiFolderOpenOutline } from '@mdi/js';
import { useState } from 'react';
import { type LoadedFile, usePickBackup, useRestoreBackup } from '../../state/fileHooks';
import { useIsOnline } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

export function RestoreScreen() {
  const isOnline = useIsOnline();
  const pickBackup = usePickBackup();
  const restoreBackup = useRestoreBackup();
  const [file, setFile] = useState<LoadedFile | null>(null);
  const error = pickBackup.error ?? restoreBackup.error;

  function chooseFile() {
    restoreBackup.reset();
    pickBackup.mutate(undefined, { onSuccess: (picked) => setFile(picked ?? file) });
  }

  const action = file ? (
    <Button
      label="Restore"
      disabled={!isOnline}
      loading={restoreBackup.isPending}
      onPress={() => restoreBackup.mutate(file)}
    />
  ) : (
    <Button icon={mdiFolderOpenOutline} label="Choose a backup" onPress={chooseFile} />
  );

  return (
    <Screen
      title="Restore a backup"
      width="form"
      errorMessage={isOnline ? error?.message : 'Connect to restore a backup'}
      actions={action}
    >
      <EmptyState
        title="Pick up where you left off"
        message="The whole bank comes back, with any pocket money due since. Then invite other grown-ups and connect children's devices again."
      />
      {file && (
        <ListRow
          icon={mdiFileOutline}
          title={file.name}
          description="Choose another file"
          onPress={restoreBackup.isPending ? undefined : chooseFile}
        />
      )}
    </Screen>
  );
}

import type { ImportOptions } from '@bank/domain/protocol/imports';
import { useState } from 'react';
import type { LoadedFile } from '../../state/fileHooks';
import { useImportPreview, usePostImport } from '../../state/importHooks';
import { useIsOnline } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Columns } from '../../ui/Columns';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { ColumnChoices } from './ColumnChoices';
import { formatEntryCount } from './formatEntryCount';
import { InterestChoice } from './InterestChoice';
import { OutcomeSummary } from './OutcomeSummary';
import { PreviewRows } from './PreviewRows';
import { ProblemList } from './ProblemList';
import { ReadingQuestions } from './ReadingQuestions';

interface ImportReviewProps {
  file: LoadedFile;
  accountId?: string;
  onClose: () => void;
}

export function ImportReview({ file, accountId, onClose }: ImportReviewProps) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [options, setOptions] = useState<ImportOptions>({ accountId });
  const { data: preview, error, isFetching, refetch } = useImportPreview(file, options);
  const postImport = usePostImport(file);
  const optionsProps = {
    options,
    onChange: (changed: ImportOptions) => setOptions({ ...options, ...changed }),
  };
  const hasNewEntries = preview?.ok === true && preview.newCount > 0;

  function confirmImport() {
    postImport.mutate(options, {
      onSuccess({ newCount }) {
        onClose();
        showSnackbar({ message: `${formatEntryCount(newCount)} imported` });
      },
    });
  }

  return (
    <Screen
      title="Check and import"
      subtitle={file.name}
      errorMessage={isOnline ? postImport.error?.message : 'Connect to import'}
      actions={
        <ButtonRow>
          <Button
            variant="tonal"
            label="Cancel"
            disabled={postImport.isPending}
            onPress={onClose}
          />
          <Button
            label="Import"
            disabled={!isOnline || !hasNewEntries || error !== null}
            loading={isFetching || postImport.isPending}
            onPress={confirmImport}
          />
        </ButtonRow>
      }
    >
      {error && (
        <Notice tone="error" message={error.message}>
          <Button variant="outlined" label="Try again" onPress={() => refetch()} />
        </Notice>
      )}
      {!preview && !error && <LoadingState label="Reading your file" />}
      {preview && (
        <Columns>
          <>
            {preview.ok ? <OutcomeSummary outcome={preview} /> : <ProblemList failure={preview} />}
            <ReadingQuestions preview={preview} {...optionsProps} />
            {hasNewEntries && <InterestChoice outcome={preview} {...optionsProps} />}
            {preview.reading && <ColumnChoices reading={preview.reading} {...optionsProps} />}
          </>
          {preview.ok && <PreviewRows outcome={preview} />}
        </Columns>
      )}
    </Screen>
  );
}

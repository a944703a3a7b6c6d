import { compareByCreation } from '@bank/domain/bank/order';
import { formatDay } from '@bank/domain/calendar/formatDate';
import { getDayInZone } from '@bank/domain/calendar/timeZone';
import type { RefusalReason } from '@bank/domain/changes/refusal';
import type { ImportRecord } from '@bank/domain/import/importRecord';
import { errorResponseSchema } from '@bank/domain/protocol/errors';
import { mdiFileCheckOutline } from '@mdi/js';
import type { ApiError } from '../../api/ApiError';
import { useBank, useFamily } from '../../state/bankHooks';
import { usePostInterest } from '../../state/interestHooks';
import { useIsOnline } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { formatEntryCount } from './formatEntryCount';

const UNDO_MESSAGES: Partial<Record<RefusalReason, string>> = {
  NOT_ENOUGH_MONEY: 'Some of this money has been spent since. Delete those withdrawals first',
  MONTH_CLOSED: 'A later import closed these months. Undo that one first',
};

function describeUndoError(error: ApiError): string {
  const reason = errorResponseSchema.safeParse(error.body).data?.reason;
  return (reason && UNDO_MESSAGES[reason]) ?? error.message;
}

function getTitle(record: ImportRecord): string {
  return record.fileName || 'Imported file';
}

/** Lists the imports into `accountId`, or into any account, newest first. */
export function EarlierImports({ accountId }: { accountId?: string }) {
  const { timeZone } = useFamily();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const postCorrection = usePostInterest();
  const records = useBank()
    .imports.listLive()
    .filter(({ accounts }) => !accountId || accounts.some((item) => item.accountId === accountId))
    .sort(compareByCreation)
    .reverse();

  async function undoImport(record: ImportRecord) {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `${formatEntryCount(record.rowCount)} will be removed, and any interest calculated since will be worked out again.`,
      confirmLabel: 'Undo import',
      destructive: true,
    });
    if (!isConfirmed) return;
    postCorrection.mutate(
      { type: 'CORRECT', edit: { table: 'imports', row: { id: record.id, deleted: true } } },
      { onSuccess: () => showSnackbar({ message: 'Import undone' }) },
    );
  }

  if (records.length === 0) return null;
  return (
    <Section title="Imported files" gap="none">
      {postCorrection.error && (
        <Notice tone="error" title="Not undone" message={describeUndoError(postCorrection.error)} />
      )}
      {records.map((record) => (
        <ListRow
          key={record.id}
          icon={mdiFileCheckOutline}
          title={getTitle(record)}
          description={[
            formatEntryCount(record.rowCount),
            formatDay(getDayInZone(Date.parse(record.createdAt), timeZone)),
          ].join(' · ')}
          trailing={
            <Button
              compact
              variant="text"
              label="Undo"
              accessibilityLabel={`Undo ${getTitle(record)}`}
              disabled={!isOnline || postCorrection.isPending}
              onPress={() => undoImport(record)}
            />
          }
        />
      ))}
    </Section>
  );
}

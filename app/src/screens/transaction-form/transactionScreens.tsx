import { findEntry, findRefusedEntry } from '@bank/domain/ledger/entry';
import { manualKindSchema, type ManualKind } from '@bank/domain/ledger/transaction';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useToday } from '../../state/bankHooks';
import { useCreateId } from '../../state/deviceHooks';
import { useRefusals } from '../../state/syncHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { AccountScope } from '../account/AccountScope';
import type { EntrySource } from './EntrySource';
import { TransactionForm } from './TransactionForm';

function TransactionScreen({ source }: { source: EntrySource | null }) {
  if (source === null) {
    return <NotFoundScreen message="This entry is no longer in your bank." />;
  }
  return (
    <AccountScope accountId={source.initial.accountId}>
      {(account) => <TransactionForm {...account} source={source} />}
    </AccountScope>
  );
}

/** The ids are created once, so submitting the form twice writes the same rows. */
function useNewEntry(fields: { accountId: string; kind: ManualKind; isTransfer: boolean }) {
  const { accountId, kind, isTransfer } = fields;
  const createId = useCreateId();
  const date = useToday();
  const [source] = useState<EntrySource>(() => {
    const ids = { id: createId(), counterpartId: isTransfer ? createId() : null };
    return { initial: { ...ids, accountId, kind, date, note: '' }, original: null };
  });
  return source;
}

export function NewTransactionScreen({ route: { params } }: ScreenProps<'NewTransaction'>) {
  const kind = manualKindSchema.safeParse(params.kind).data ?? 'LODGEMENT';
  const source = useNewEntry({ accountId: params.accountId, kind, isTransfer: false });
  return <TransactionScreen source={source} />;
}

export function TransferScreen({ route: { params } }: ScreenProps<'Transfer'>) {
  const source = useNewEntry({ accountId: params.accountId, kind: 'WITHDRAWAL', isTransfer: true });
  return <TransactionScreen source={source} />;
}

export function EditTransactionScreen({ route: { params } }: ScreenProps<'EditTransaction'>) {
  const bank = useBank();
  const [original] = useState(() => findEntry(bank, params.transactionId));
  return <TransactionScreen source={original && { initial: original, original }} />;
}

export function RetryTransactionScreen({ route: { params } }: ScreenProps<'RetryTransaction'>) {
  const bank = useBank();
  const refusals = useRefusals();
  const [source] = useState<EntrySource | null>(() => {
    const refused = refusals.find(({ change }) => change.changeId === params.changeId);
    const initial = refused && findRefusedEntry(bank, refused.change);
    if (!initial) return null;
    return { initial, original: findEntry(bank, initial.id), replacesChangeId: params.changeId };
  });
  return <TransactionScreen source={source} />;
}

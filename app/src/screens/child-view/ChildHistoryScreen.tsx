import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import type { Ledger } from '@bank/domain/ledger/ledger';
import { isManualKind, type Transaction } from '@bank/domain/ledger/transaction';
import { useMemo, useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import { AccountScope } from '../account/AccountScope';
import { BalanceCard } from '../account/BalanceCard';
import { TransactionRow } from '../account/TransactionRow';
import { InterestExplanationDialog } from '../story/InterestExplanationDialog';

export function ChildHistoryScreen({ route }: ScreenProps<'ChildHistory'>) {
  return (
    <AccountScope accountId={route.params.accountId}>
      {({ ledger }) => <ChildHistory ledger={ledger} />}
    </AccountScope>
  );
}

function ChildHistory({ ledger: { account, transactions } }: { ledger: Ledger }) {
  const [selected, setSelected] = useState<Transaction | null>(null);
  const newestFirst = useMemo(() => [...transactions].reverse(), [transactions]);
  const hasInterest = transactions.some(({ kind }) => !isManualKind(kind));
  return (
    <Screen title={`My ${ACCOUNT_NAMES[account.type]}`} width="form" scrollable={false}>
      <ScreenList
        data={newestFirst}
        // Without interest no row takes the focus, so a keyboard could not scroll the list.
        tabIndex={0}
        ListHeaderComponent={
          <>
            <BalanceCard account={account} />
            {hasInterest && <AppText tone="muted">Tap interest or a bonus to see its sum.</AppText>}
          </>
        }
        ListEmptyComponent={
          <EmptyState title="No money yet" message="Ask a grown-up to put some in for you." />
        }
        renderItem={({ item }) => (
          <TransactionRow
            transaction={item}
            accountType={account.type}
            onPress={isManualKind(item.kind) ? undefined : setSelected}
          />
        )}
      />
      <InterestExplanationDialog transaction={selected} onDismiss={() => setSelected(null)} />
    </Screen>
  );
}

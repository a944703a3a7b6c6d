import type { AccountType } from '@bank/domain/ledger/account';
import { isManualKind, type Transaction } from '@bank/domain/ledger/transaction';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useBank, useWaitingIds } from '../../state/bankHooks';
import { ScreenList } from '../../ui/ScreenList';
import { InterestExplanationDialog } from '../story/InterestExplanationDialog';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  items: readonly { transaction: Transaction; balanceMills?: number }[];
  accountType: AccountType;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
}

/** Pressing a manual entry opens its form, and pressing interest or a bonus explains its sum. */
export function TransactionList({
  items,
  accountType,
  header,
  footer,
  emptyState,
}: TransactionListProps) {
  const navigation = useNavigation();
  const { members } = useBank();
  const waitingIds = useWaitingIds();
  const [explainedTransaction, setExplainedTransaction] = useState<Transaction | null>(null);
  const showsAuthors = members.listAll().length > 1;

  const openTransaction = useCallback(
    (transaction: Transaction) => {
      if (isManualKind(transaction.kind)) {
        navigation.navigate('EditTransaction', { transactionId: transaction.id });
      } else {
        setExplainedTransaction(transaction);
      }
    },
    [navigation],
  );

  function getAuthorName({ authorId }: Transaction): string | undefined {
    return showsAuthors && authorId !== null ? members.get(authorId)?.name : undefined;
  }

  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={({ transaction }) => transaction.id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <TransactionRow
            {...item}
            accountType={accountType}
            authorName={getAuthorName(item.transaction)}
            isWaiting={waitingIds.has(item.transaction.id)}
            onPress={openTransaction}
          />
        )}
      />
      <InterestExplanationDialog
        transaction={explainedTransaction}
        onDismiss={() => setExplainedTransaction(null)}
      />
    </>
  );
}

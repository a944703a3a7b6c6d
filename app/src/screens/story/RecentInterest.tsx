import { getLedger } from '@bank/domain/bank/queries';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import { listInterestTransactions } from '@bank/domain/ledger/balances';
import { compareTransactions } from '@bank/domain/ledger/indexLedgers';
import type { Transaction } from '@bank/domain/ledger/transaction';
import { getAmountMills } from '@bank/domain/money/mills';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { formatInterestTitle } from './formatInterestTitle';
import { InterestExplanationDialog } from './InterestExplanationDialog';

const ROW_COUNT = 6;

export function RecentInterest({ childId }: { childId: string }) {
  const bank = useBank();
  const [selected, setSelected] = useState<Transaction | null>(null);
  const payments = listInterestTransactions(bank, childId)
    .sort(compareTransactions)
    .slice(-ROW_COUNT)
    .reverse();
  if (payments.length === 0) return null;

  return (
    <Section title="Latest interest" gap="none">
      <AppText tone="muted">Tap one to see its sum.</AppText>
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          title={formatInterestTitle(payment)}
          description={ACCOUNT_NAMES[getLedger(bank, payment.accountId).account.type]}
          trailing={<AmountText signed tone="interest" mills={getAmountMills(payment)} />}
          onPress={() => setSelected(payment)}
        />
      ))}
      <InterestExplanationDialog transaction={selected} onDismiss={() => setSelected(null)} />
    </Section>
  );
}

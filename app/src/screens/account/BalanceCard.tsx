import { getMonth } from '@bank/domain/calendar/month';
import { describeBaseRate } from '@bank/domain/interest/describeBaseRate';
import { getCurrentTerms } from '@bank/domain/interest/terms';
import { getBalanceMills, type Account } from '@bank/domain/ledger/account';
import { useBank, useToday } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { LeafCard } from '../../ui/LeafCard';

export function BalanceCard({ account }: { account: Account }) {
  const terms = getCurrentTerms(useBank(), account, getMonth(useToday()));
  return (
    <LeafCard tinted>
      <AppText variant="label">Balance</AppText>
      <AmountText size="hero" mills={getBalanceMills(account)} testID="balance" />
      <AppText variant="secondary" tone="default">
        Earns {describeBaseRate(terms)}
      </AppText>
    </LeafCard>
  );
}

import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import { toMills } from '@bank/domain/money/mills';
import type { ImportOutcome } from '@bank/domain/protocol/imports';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { LeafCard } from '../../ui/LeafCard';
import { ListRow } from '../../ui/ListRow';
import { formatEntryCount } from './formatEntryCount';

type AccountOutcome = ImportOutcome['accounts'][number];

export function formatOutcomeAccount({ childName, type }: AccountOutcome): string {
  return `${childName}'s ${ACCOUNT_NAMES[type]}`;
}

function getClosingMills({ closingBalanceMinor, scale }: AccountOutcome) {
  return toMills(closingBalanceMinor, scale);
}

function describeCounts({ newCount, duplicateCount }: ImportOutcome): string {
  if (newCount === 0) return 'Nothing is new: every entry is already in the bank';
  const added = `${formatEntryCount(newCount)} to add`;
  return duplicateCount === 0 ? added : `${added}, ${duplicateCount} already in the bank`;
}

export function OutcomeSummary({ outcome }: { outcome: ImportOutcome }) {
  const [first, ...others] = outcome.accounts;
  if (first && others.length === 0 && !first.isNewChild) {
    return (
      <LeafCard tinted>
        <AppText variant="secondary">Closing balance of {formatOutcomeAccount(first)}</AppText>
        <AmountText size="hero" mills={getClosingMills(first)} />
        <AppText>{describeCounts(outcome)}</AppText>
      </LeafCard>
    );
  }
  return (
    <LeafCard tinted>
      <AppText variant="label">{describeCounts(outcome)}</AppText>
      <AppText variant="secondary">Closing balances</AppText>
      {outcome.accounts.map((account) => (
        <ListRow
          key={account.accountId}
          title={formatOutcomeAccount(account)}
          description={formatEntryCount(account.newCount)}
          trailing={<AmountText mills={getClosingMills(account)} />}
        >
          {account.isNewChild && <Badge label="New child" />}
        </ListRow>
      ))}
    </LeafCard>
  );
}

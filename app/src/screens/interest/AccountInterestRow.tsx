import { REFUSAL_MESSAGES } from '@bank/domain/changes/refusal';
import type { RunChange } from '@bank/domain/interest/replayLedger';
import { sumRunChanges } from '@bank/domain/interest/sumRunChanges';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import { isMonthClosed, type Ledger } from '@bank/domain/ledger/ledger';
import { getMonthTotals } from '@bank/domain/ledger/monthTotals';
import { View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { useFormat } from '../../ui/FormatContext';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { formatAccountName, type ChildAccount } from '../account/AccountScope';
import type { InterestFigures } from './useInterestDay';

/** Gives the reason only for a single month, since each month can have its own. */
function describeMissedBonus(ledger: Ledger, [change, ...laterChanges]: RunChange[]): string {
  if (!change || laterChanges.length > 0) return 'No bonus';
  const hasForfeit = getMonthTotals(ledger).get(change.after.month)?.hasForfeit;
  return hasForfeit ? 'No bonus: money was withdrawn' : 'No bonus: nothing was lodged';
}

export function AccountInterestRow({
  child,
  ledger,
  figures,
}: ChildAccount & { figures: InterestFigures }) {
  const { formatMoney, formatSignedMoney } = useFormat();
  const runChanges = figures.runChanges.filter(
    ({ after }) => after.accountId === ledger.account.id,
  );
  const totals = sumRunChanges(runChanges);
  const isSkipped = runChanges.length === 0 && isMonthClosed(ledger, figures.selection.month);

  const lines = [];
  if (totals.newRunCount > 0) {
    const bonusPeriod =
      totals.newRunCount > 1 ? ` in ${formatCount(totals.bonusCount, 'month')}` : '';
    const earnedBonus = `Bonus ${formatMoney(totals.bonusMills)} earned${bonusPeriod}`;
    lines.push(`Interest ${formatMoney(totals.baseMills)}`);
    lines.push(totals.bonusCount > 0 ? earnedBonus : describeMissedBonus(ledger, runChanges));
  }
  if (totals.redoneRunCount > 0) {
    const adjustment = formatSignedMoney(totals.adjustmentMills);
    lines.push(`${formatCount(totals.redoneRunCount, 'month')} redone: ${adjustment}`);
  }

  return (
    <View role="group" aria-label={formatAccountName({ child, ledger })}>
      <ListRow
        title={ACCOUNT_NAMES[ledger.account.type]}
        trailing={
          isSkipped ? (
            <Badge label={REFUSAL_MESSAGES.ALREADY_CALCULATED} />
          ) : (
            <AmountText signed mills={totals.totalMills} />
          )
        }
      >
        {lines.map((line) => (
          <AppText key={line} variant="secondary">
            {line}
          </AppText>
        ))}
      </ListRow>
    </View>
  );
}

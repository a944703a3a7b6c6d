import { formatMonth } from '@bank/domain/calendar/formatDate';
import { getLastCompletedMonth, listMonths } from '@bank/domain/calendar/month';
import { getEarliestPaidThrough } from '@bank/domain/import/interestPaidThrough';
import type { ImportOutcome } from '@bank/domain/protocol/imports';
import { useToday } from '../../state/bankHooks';
import { Picker } from '../../ui/Picker';
import type { OptionsProps } from './OptionsProps';
import { formatOutcomeAccount } from './OutcomeSummary';

const AUTOMATIC = 'automatic';

function describeClosing({ accounts }: ImportOutcome): string {
  const closings = accounts.flatMap((account) =>
    account.interestPaidThrough
      ? `${formatMonth(account.interestPaidThrough)} in ${formatOutcomeAccount(account)}`
      : [],
  );
  if (closings.length === 0) {
    return 'The file has no interest, so this bank can pay interest for all its months.';
  }
  return `Months up to ${closings.join(', ')} will be closed for good, and never earn interest again.`;
}

export function InterestChoice({
  outcome,
  options,
  onChange,
}: OptionsProps & { outcome: ImportOutcome }) {
  const lastCompletedMonth = getLastCompletedMonth(useToday());
  const interestMonths = outcome.accounts.flatMap((account) => account.lastInterestMonth ?? []);
  const lastInterestMonth = interestMonths.sort().pop() ?? null;
  const monthOptions = listMonths(getEarliestPaidThrough(lastInterestMonth), lastCompletedMonth)
    .reverse()
    .map((month) => ({ value: month, label: formatMonth(month) }));
  const automaticLabel = lastInterestMonth ? "The file's last interest entry" : 'No month yet';

  return (
    <Picker
      label="Interest is already paid through"
      hint={describeClosing(outcome)}
      options={[{ value: AUTOMATIC, label: automaticLabel }, ...monthOptions]}
      value={options.interestPaidThrough ?? AUTOMATIC}
      onChange={(value) =>
        onChange({ interestPaidThrough: value === AUTOMATIC ? undefined : value })
      }
    />
  );
}

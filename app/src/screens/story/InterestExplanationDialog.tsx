import { formatMonthName } from '@bank/domain/calendar/formatDate';
import { getMonth } from '@bank/domain/calendar/month';
import type { Transaction } from '@bank/domain/ledger/transaction';
import { explainRun } from '@bank/domain/simulator/explainRun';
import { useBank } from '../../state/bankHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useFormat } from '../../ui/FormatContext';
import { BaseInterestExplanation } from './BaseInterestExplanation';
import { BonusExplanation } from './BonusExplanation';
import { formatInterestTitle } from './formatInterestTitle';

interface InterestExplanationDialogProps {
  /** An INTEREST or BONUS row. Null hides the dialog. */
  transaction: Transaction | null;
  onDismiss: () => void;
}

export function InterestExplanationDialog({
  transaction,
  onDismiss,
}: InterestExplanationDialogProps) {
  if (transaction === null) return null;
  return (
    <Dialog
      visible
      title={formatInterestTitle(transaction)}
      onDismiss={onDismiss}
      actions={<Button label="Got it" onPress={onDismiss} />}
    >
      <Explanation transaction={transaction} />
    </Dialog>
  );
}

function Explanation({ transaction }: { transaction: Transaction }) {
  const { formatMoney } = useFormat();
  const ledger = useBank().ledgers.get(transaction.accountId);
  const run = ledger?.runs.get(getMonth(transaction.date));
  if (transaction.interestRunId === null) {
    return <AppText variant="child">This was paid before your money moved to this bank.</AppText>;
  }
  if (!ledger || !run) {
    return <AppText variant="child">This month will be worked out again.</AppText>;
  }

  const explanation = explainRun(ledger, run);
  return (
    <>
      <AppText variant="child">
        At the end of {formatMonthName(run.month)} you had{' '}
        {formatMoney(explanation.closingBeforeMills)}.
      </AppText>
      {transaction.kind === 'INTEREST' && <BaseInterestExplanation explanation={explanation} />}
      <BonusExplanation explanation={explanation} />
    </>
  );
}

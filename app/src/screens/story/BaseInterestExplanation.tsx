import { formatRate } from '@bank/domain/interest/rate';
import type { RunExplanation } from '@bank/domain/simulator/explainRun';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { Equation } from './Equation';

const EXAMPLE_BALANCE_MILLS = 100_000;

export function BaseInterestExplanation({ explanation }: { explanation: RunExplanation }) {
  const { formatMoney } = useFormat();
  const { terms, closingBeforeMills, baseMills, uncappedBaseMills } = explanation;
  const isMonthly = terms.teachingRate !== null;
  const rate = terms.teachingRate ?? terms.baseRate;
  const product = `${formatMoney(closingBeforeMills)} × ${formatRate(rate)}`;
  const exampleMills = Math.round((EXAMPLE_BALANCE_MILLS * rate) / 100);
  return (
    <>
      <AppText variant="child">
        For every {formatMoney(EXAMPLE_BALANCE_MILLS)}, the bank adds {formatMoney(exampleMills)}{' '}
        {isMonthly ? 'a month.' : 'a year, shared out over 12 months.'}
      </AppText>
      <Equation
        expression={isMonthly ? product : `${product} ÷ 12`}
        resultMills={uncappedBaseMills}
      />
      {baseMills < uncappedBaseMills && (
        <AppText variant="child">
          Interest stops at {formatMoney(baseMills)} a month, so that is what you got.
        </AppText>
      )}
    </>
  );
}

import { formatRate } from '@bank/domain/interest/rate';
import type { RunExplanation } from '@bank/domain/simulator/explainRun';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { describeMissedBonus } from './describeMissedBonus';
import { Equation } from './Equation';

export function BonusExplanation({ explanation }: { explanation: RunExplanation }) {
  const format = useFormat();
  const { terms, closingBeforeMills, bonusApplied, bonusMills, possibleBonusMills } = explanation;
  if (terms.bonusRate === 0) return null;
  if (!bonusApplied) {
    return (
      <AppText variant="child">
        {describeMissedBonus(explanation.forfeitingWithdrawal, format)} It would have been{' '}
        {format.formatMoney(possibleBonusMills)}.
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="child">You put money in and spent none of it, so you got a bonus.</AppText>
      <Equation
        expression={`${format.formatMoney(closingBeforeMills)} × ${formatRate(terms.bonusRate)} ÷ 12`}
        resultMills={bonusMills}
      />
    </>
  );
}

import type { Layers } from '@bank/domain/simulator/layers';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { LeafCard } from '../../ui/LeafCard';

export function StorySummary({ layers: { interestMills, compoundMills } }: { layers: Layers }) {
  const { formatMoney } = useFormat();
  return (
    <LeafCard tinted>
      <AppText variant="child">
        Interest is extra money that the bank gives you for leaving yours in it.
      </AppText>
      {interestMills > 0 && (
        <AppText variant="child">What you put in earned {formatMoney(interestMills)}.</AppText>
      )}
      {compoundMills > 0 && (
        <AppText variant="child">
          Your interest earned {formatMoney(compoundMills)} more, all by itself. That is interest on
          interest!
        </AppText>
      )}
      <AppText variant="secondary">When you spend, it comes out of what you put in first.</AppText>
    </LeafCard>
  );
}

import { getMonth } from '@bank/domain/calendar/month';
import { LIMITS } from '@bank/domain/limits';
import {
  countInterestOnlyDoublingMonths,
  type Doubling,
  MAX_DOUBLING_YEARS,
} from '@bank/domain/simulator/doubling';
import type { Scenario, ScenarioBaseline } from '@bank/domain/simulator/scenario';
import type { WhatIf } from '@bank/domain/simulator/whatIf';
import { useMemo } from 'react';
import { AppText } from '../../ui/AppText';
import { type Format, useFormat } from '../../ui/FormatContext';
import { formatMonthCount } from '../../ui/formatDuration';
import { LeafCard } from '../../ui/LeafCard';

interface WhatIfSummaryProps {
  baseline: ScenarioBaseline;
  scenario: Scenario;
  whatIf: WhatIf;
}

function describeOutcome({ finalMills }: WhatIf, monthCount: number, { formatMoney }: Format) {
  const { withInterest, withoutInterest, lateStart } = finalMills;
  if (withInterest === 0) return 'Nothing grows from nothing. Try saving a little each week.';
  const period = formatMonthCount(monthCount);
  const gain =
    withInterest > withoutInterest
      ? `After ${period}, you have ${formatMoney(withInterest - withoutInterest)} more than in a jar.`
      : `After ${period}, you have no more than in a jar.`;
  if (withInterest === lateStart) return gain;
  return `${gain} Start a year later, and you miss ${formatMoney(withInterest - lateStart)}.`;
}

function describeDoubling(
  doubling: Doubling,
  interestOnlyMonthCount: number | null,
  { formatMoney, formatMonth }: Format,
) {
  const { startMills, day, hasPayments } = doubling;
  const period =
    interestOnlyMonthCount === null
      ? `would not double it in ${MAX_DOUBLING_YEARS} years`
      : `would double it in ${formatMonthCount(interestOnlyMonthCount)}`;
  const opening =
    hasPayments && day !== null
      ? `Keep saving, and your ${formatMoney(startMills)} doubles in ${formatMonth(getMonth(day))}.`
      : `You start with ${formatMoney(startMills)}.`;
  return `${opening} Interest alone ${period}.`;
}

export function WhatIfSummary({ baseline, scenario, whatIf }: WhatIfSummaryProps) {
  const format = useFormat();
  const { doubling } = whatIf;
  const { purchaseMills, baseRate, keepsCap } = scenario;
  const interestOnlyMonthCount = useMemo(
    () => countInterestOnlyDoublingMonths(baseline, { purchaseMills, baseRate, keepsCap }),
    [baseline, purchaseMills, baseRate, keepsCap],
  );
  return (
    <LeafCard tinted>
      <AppText variant="child">{describeOutcome(whatIf, scenario.monthCount, format)}</AppText>
      {doubling !== null && (
        <AppText variant="child">
          {describeDoubling(doubling, interestOnlyMonthCount, format)}
        </AppText>
      )}
      {whatIf.reachesCap && (
        <AppText variant="child">
          Once interest reaches its monthly limit, the line stops bending upwards.
        </AppText>
      )}
      {whatIf.reachesBalanceLimit && (
        <AppText variant="child">
          Your account is full at {format.formatMoney(LIMITS.balanceMills)}, so interest stops
          there.
        </AppText>
      )}
      <AppText variant="secondary">
        The sliders are only pretend. Your money does not change.
      </AppText>
    </LeafCard>
  );
}

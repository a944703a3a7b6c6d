import type { Mills } from '@bank/domain/money/mills';
import type { Scenario, ScenarioBaseline } from '@bank/domain/simulator/scenario';
import { listGuessStops } from '@bank/domain/simulator/sliderStops';
import type { WhatIf } from '@bank/domain/simulator/whatIf';
import { AppText } from '../../ui/AppText';
import { GuessChart } from '../../ui/charts/GuessChart';
import { Columns } from '../../ui/Columns';
import { findNearestIndex } from '../../ui/findNearestIndex';
import { useFormat } from '../../ui/FormatContext';
import { formatMonthCount } from '../../ui/formatDuration';
import { LeafCard } from '../../ui/LeafCard';
import { StopSlider } from '../../ui/StopSlider';
import { formatScenarioRate } from './formatScenarioRate';

interface GuessQuestionProps {
  baseline: ScenarioBaseline;
  scenario: Scenario;
  whatIf: WhatIf;
  guessMills: Mills;
  onChange: (guessMills: Mills) => void;
}

export function GuessQuestion({
  baseline,
  scenario,
  whatIf,
  guessMills,
  onChange,
}: GuessQuestionProps) {
  const { formatMoney } = useFormat();
  const startAmount = formatMoney(whatIf.curves.withoutInterest[0] ?? 0);
  const weeklyAmount = formatMoney(scenario.weeklyMills ?? baseline.averageWeeklyMills);
  const capMills = scenario.keepsCap ? baseline.capMills : null;
  const capText = capMills === null ? '' : `, up to ${formatMoney(capMills)} each month`;
  const stops = listGuessStops(whatIf);

  function snapGuess(mills: number) {
    onChange(stops[findNearestIndex(stops, mills)] ?? guessMills);
  }

  return (
    <Columns>
      <LeafCard tinted>
        <AppText variant="heading" role="heading" aria-level={2}>
          How much will you have in {formatMonthCount(scenario.monthCount)}?
        </AppText>
        <AppText variant="child">
          You start with {startAmount} and save {weeklyAmount} a week. The bank pays{' '}
          {formatScenarioRate(baseline, scenario)}
          {capText}.
        </AppText>
      </LeafCard>
      <LeafCard>
        <GuessChart whatIf={whatIf} guessMills={guessMills} onTouchAmount={snapGuess} />
        <StopSlider
          label="Slide to guess"
          stops={stops}
          value={guessMills}
          valueText={formatMoney(guessMills)}
          onChange={onChange}
        />
      </LeafCard>
    </Columns>
  );
}

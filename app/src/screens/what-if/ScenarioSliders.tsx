import type { Scenario, ScenarioBaseline } from '@bank/domain/simulator/scenario';
import { listSliderStops } from '@bank/domain/simulator/sliderStops';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../ui/FormatContext';
import { formatMonthCount } from '../../ui/formatDuration';
import { StopSlider } from '../../ui/StopSlider';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatScenarioRate } from './formatScenarioRate';

interface ScenarioSlidersProps {
  baseline: ScenarioBaseline;
  scenario: Scenario;
  onChange: (scenario: Scenario) => void;
}

/** A slider at the child's real value projects the real paydays or the real rate of each month. */
function toOverride(value: number, realValue: number): number | null {
  return value === realValue ? null : value;
}

export function ScenarioSliders({ baseline, scenario, onChange }: ScenarioSlidersProps) {
  const { formatMoney } = useFormat();
  const stops = useMemo(() => listSliderStops(baseline), [baseline]);
  const { averageWeeklyMills, balanceMills, currentTerms, capMills } = baseline;
  const weeklyMills = scenario.weeklyMills ?? averageWeeklyMills;

  return (
    <View>
      <StopSlider
        label="I save each week"
        stops={stops.weeklyMills}
        value={weeklyMills}
        valueText={formatMoney(weeklyMills)}
        onChange={(mills) =>
          onChange({ ...scenario, weeklyMills: toOverride(mills, averageWeeklyMills) })
        }
      />
      <StopSlider
        label="I wait for"
        stops={stops.monthCount}
        value={scenario.monthCount}
        valueText={formatMonthCount(scenario.monthCount)}
        onChange={(monthCount) => onChange({ ...scenario, monthCount })}
      />
      {balanceMills > 0 && (
        <StopSlider
          label="I buy something now"
          stops={stops.purchaseMills}
          value={scenario.purchaseMills}
          valueText={formatMoney(scenario.purchaseMills)}
          onChange={(purchaseMills) => onChange({ ...scenario, purchaseMills })}
        />
      )}
      <StopSlider
        label="The bank pays"
        stops={stops.baseRate}
        value={scenario.baseRate ?? currentTerms.baseRate}
        valueText={formatScenarioRate(baseline, scenario)}
        onChange={(rate) =>
          onChange({ ...scenario, baseRate: toOverride(rate, currentTerms.baseRate) })
        }
      />
      {capMills !== null && (
        <SwitchRow
          label={`Interest stops at ${formatMoney(capMills)} a month`}
          value={scenario.keepsCap}
          onChange={(keepsCap) => onChange({ ...scenario, keepsCap })}
        />
      )}
    </View>
  );
}

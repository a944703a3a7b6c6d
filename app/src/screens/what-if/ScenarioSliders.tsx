import type { Scenario, ScenarioBaseline } from '@bank/domain/simulator/scenario';
import { listSliderStops } from '@bank/domain/simulator/sliderStops';
import { type ComponentProps, memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../ui/FormatContext';
import { formatMonthCount } from '../../ui/formatDuration';
import { StopSlider } from '../../ui/StopSlider';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatScenarioRate } from './formatScenarioRate';

interface ScenarioSlidersProps {
  baseline: ScenarioBaseline;
  scenario: Scenario;
  onChange: (update: (scenario: Scenario) => Scenario) => void;
}

interface ScenarioSliderProps extends Omit<ComponentProps<typeof StopSlider>, 'onChange'> {
  field: Exclude<keyof Scenario, 'keepsCap'>;
  /** At this value, `field` is null, which projects the real paydays or the real rate of each month. */
  realValue?: number;
  onChange: ScenarioSlidersProps['onChange'];
}

/** Memoised, so that moving one slider does not render the others. */
const ScenarioSlider = memo(function ScenarioSlider({
  field,
  realValue,
  onChange,
  ...sliderProps
}: ScenarioSliderProps) {
  function changeField(value: number) {
    onChange((scenario) => ({ ...scenario, [field]: value === realValue ? null : value }));
  }

  return <StopSlider {...sliderProps} onChange={changeField} />;
});

export function ScenarioSliders({ baseline, scenario, onChange }: ScenarioSlidersProps) {
  const { formatMoney } = useFormat();
  const stops = useMemo(() => listSliderStops(baseline), [baseline]);
  const { averageWeeklyMills, balanceMills, currentTerms, capMills } = baseline;
  const weeklyMills = scenario.weeklyMills ?? averageWeeklyMills;
  const changeKeepsCap = useCallback(
    (keepsCap: boolean) => onChange((previous) => ({ ...previous, keepsCap })),
    [onChange],
  );

  return (
    <View>
      <ScenarioSlider
        label="I save each week"
        stops={stops.weeklyMills}
        value={weeklyMills}
        valueText={formatMoney(weeklyMills)}
        field="weeklyMills"
        realValue={averageWeeklyMills}
        onChange={onChange}
      />
      <ScenarioSlider
        label="I wait for"
        stops={stops.monthCount}
        value={scenario.monthCount}
        valueText={formatMonthCount(scenario.monthCount)}
        field="monthCount"
        onChange={onChange}
      />
      {balanceMills > 0 && (
        <ScenarioSlider
          label="I buy something now"
          stops={stops.purchaseMills}
          value={scenario.purchaseMills}
          valueText={formatMoney(scenario.purchaseMills)}
          field="purchaseMills"
          onChange={onChange}
        />
      )}
      <ScenarioSlider
        label="The bank pays"
        stops={stops.baseRate}
        value={scenario.baseRate ?? currentTerms.baseRate}
        valueText={formatScenarioRate(baseline, scenario)}
        field="baseRate"
        realValue={currentTerms.baseRate}
        onChange={onChange}
      />
      {capMills !== null && (
        <SwitchRow
          label={`Interest stops at ${formatMoney(capMills)} a month`}
          value={scenario.keepsCap}
          onChange={changeKeepsCap}
        />
      )}
    </View>
  );
}

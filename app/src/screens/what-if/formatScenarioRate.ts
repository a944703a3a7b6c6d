import { formatRate } from '@bank/domain/interest/rate';
import type { Scenario, ScenarioBaseline } from '@bank/domain/simulator/scenario';

/** Gives a teaching rate, and any slider rate of 1% a month or more, as a monthly rate. */
export function formatScenarioRate({ currentTerms }: ScenarioBaseline, { baseRate }: Scenario) {
  const annualRate = baseRate ?? currentTerms.baseRate;
  const isMonthly = baseRate === null ? currentTerms.teachingRate !== null : baseRate >= 12;
  return isMonthly ? `${formatRate(annualRate / 12)} a month` : `${formatRate(annualRate)} a year`;
}

import { type Mills, toMills } from '../money/mills';
import { findRoundAmount } from './roundAmounts';
import type { ScenarioBaseline } from './scenario';
import type { WhatIf } from './whatIf';

const AMOUNT_STOP_COUNT = 40;
const GUESS_STOP_COUNT = 60;
const MIN_GUESS_MILLS = 10_000;
const MIN_GUESS_RATIO = 50;
const MIN_WEEKLY_MAXIMUM_MINOR = 2_000;
const WEEKLY_MAXIMUM_MULTIPLIER = 4;
const WEEKS_PER_YEAR = 52;

/** Percent a year. From 12 on they are round monthly rates, up to the teaching rate's limit. */
const RATE_STOPS = [0, 1, 2, 3, 4, 5, 6, 8, 10, 12, 18, 24, 36, 48, 60, 72, 96, 120];

const YEAR_STOPS = Array.from({ length: 19 }, (_, index) => (index + 2) * 12);
const HORIZON_STOPS = [3, 6, 9, 12, 18, ...YEAR_STOPS];

function insertStop(stops: readonly number[], value: number): number[] {
  return [...new Set([...stops, value])].sort((left, right) => left - right);
}

/** Lists round amounts from zero, and `maxMills` itself. */
function listAmountStops(maxMills: Mills, stopCount: number, unitMills: Mills): Mills[] {
  const stepMills = findRoundAmount(maxMills / stopCount, unitMills);
  const length = Math.ceil(maxMills / stepMills);
  return [...Array.from({ length }, (_, index) => index * stepMills), maxMills];
}

/** Lists the values of each slider in ascending order. The child's real values are among them. */
export function listSliderStops(baseline: ScenarioBaseline) {
  const { averageWeeklyMills, balanceMills, currentTerms } = baseline;
  const unitMills = toMills(1, currentTerms.roundingScale);
  const maxWeeklyMills = findRoundAmount(
    Math.max(
      MIN_WEEKLY_MAXIMUM_MINOR * unitMills,
      WEEKLY_MAXIMUM_MULTIPLIER * averageWeeklyMills,
      balanceMills / WEEKS_PER_YEAR,
    ),
    unitMills,
  );
  const weeklyStops = listAmountStops(maxWeeklyMills, AMOUNT_STOP_COUNT, unitMills);
  return {
    weeklyMills: insertStop(weeklyStops, averageWeeklyMills),
    purchaseMills: listAmountStops(balanceMills, AMOUNT_STOP_COUNT, unitMills),
    baseRate: insertStop(RATE_STOPS, currentTerms.baseRate),
    monthCount: HORIZON_STOPS,
  };
}

/**
 * Lists the possible guesses, from the balance without interest upwards. The steps widen, so that a
 * low guess is precise and the slider's range does not disclose the answer.
 */
export function listGuessStops({ finalMills }: WhatIf): Mills[] {
  const minMills = Math.max(finalMills.withoutInterest, MIN_GUESS_MILLS);
  const maxRatio = Math.max(MIN_GUESS_RATIO, (2 * finalMills.withInterest) / minMills);
  const stops = Array.from({ length: GUESS_STOP_COUNT + 1 }, (_, index) => {
    const exponent = (index / GUESS_STOP_COUNT) ** 2;
    return Number((minMills * maxRatio ** exponent).toPrecision(2));
  });
  return insertStop(
    stops.filter((mills) => mills > finalMills.withoutInterest),
    finalMills.withoutInterest,
  );
}

import type { Bank } from '../bank/bank';
import { addDays, countDaysBetween, type Day } from '../calendar/day';
import { getLastDay, getMonth, listMonths } from '../calendar/month';
import { EMPTY_ACCOUNT_LAYERS, listLayerHistory } from './layerHistory';
import { addLayers, type Layers, sumLayers } from './layers';

const MAX_DAILY_POINT_COUNT = 190;

export const STORY_LAYER_NAMES = {
  putIn: 'What I put in',
  interest: 'Interest',
  compound: 'Interest on interest',
};

/** The layers of both accounts together at the end of `day`. */
export interface StoryPoint extends Layers {
  day: Day;
}

function listSampleDays(from: Day, through: Day): Day[] {
  const dayCount = Math.max(0, countDaysBetween(from, through) + 1);
  if (dayCount <= MAX_DAILY_POINT_COUNT) {
    return Array.from({ length: dayCount }, (_, offset) => addDays(from, offset));
  }
  const monthEnds = listMonths(getMonth(from), getMonth(through)).map(getLastDay);
  return [from, ...monthEnds.filter((day) => day > from && day < through), through];
}

/**
 * Samples a child's layers daily over a short range, and at month ends over a long one. `from`
 * defaults to the day before the first transaction. `bank` must hold all the child's transactions.
 */
export function getStory(
  bank: Bank,
  childId: string,
  { from, through }: { from?: Day; through: Day },
): StoryPoint[] {
  const history = listLayerHistory(bank, childId);
  const firstDay = from ?? addDays(history[0]?.day ?? through, -1);
  let accounts = EMPTY_ACCOUNT_LAYERS;
  let nextIndex = 0;
  return listSampleDays(firstDay, through).map((day) => {
    let next = history[nextIndex];
    while (next && next.day <= day) {
      accounts = next.accounts;
      nextIndex += 1;
      next = history[nextIndex];
    }
    return { day, ...addLayers(accounts.EVERYDAY, accounts.SAVINGS) };
  });
}

/** Returns each layer's upper edge in a stacked chart. That of `compound` is the balance. */
export function stackStory(points: readonly StoryPoint[]) {
  return {
    putIn: points.map((point) => point.putInMills),
    interest: points.map((point) => point.putInMills + point.interestMills),
    compound: points.map(sumLayers),
  };
}

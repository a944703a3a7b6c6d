import { formatRate } from './rate';
import type { InterestTerms } from './terms';

/** Returns "3% a year", or "2% a month" for a teaching rate. */
export function describeBaseRate({ baseRate, teachingRate }: InterestTerms): string {
  if (teachingRate === null) return `${formatRate(baseRate)} a year`;
  return `${formatRate(teachingRate)} a month`;
}

import * as z from 'zod';
import { idSchema, monthSchema, rowFields, scaleSchema, timestampSchema } from '../bank/fields';
import { LIMITS } from '../limits';
import { type Mills, toMills } from '../money/mills';
import { annualRateSchema, teachingRateSchema } from './rate';

export const interestRunSchema = z.object({
  ...rowFields,
  accountId: idSchema,
  month: monthSchema,
  openingMinor: z.int(),
  closingBeforeMinor: z.int(),
  baseRate: z
    .number()
    .min(0)
    .max(12 * LIMITS.teachingRatePercent)
    .describe('Percent a year'),
  bonusRate: annualRateSchema,
  teachingRate: teachingRateSchema.nullable().describe('Percent a month; baseRate is 12 times it'),
  capMinor: z.int().positive().nullable(),
  bonusApplied: z.boolean(),
  baseMinor: z.int().nonnegative(),
  bonusMinor: z.int().nonnegative(),
  scale: scaleSchema.describe('The scale of every amount in the row'),
  roundingScale: scaleSchema.describe('The scale to which interest was rounded'),
  postedAt: timestampSchema,
});

export type InterestRun = z.infer<typeof interestRunSchema>;

export function getRunTotalMills(run: InterestRun): Mills {
  return toMills(run.baseMinor + run.bonusMinor, run.scale);
}

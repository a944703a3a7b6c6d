import * as z from 'zod';
import { idSchema, monthSchema, rowFields, scaleSchema } from '../bank/fields';
import { createNameSchema } from '../bank/text';
import { isTimeZone } from '../calendar/timeZone';
import { annualRateSchema } from '../interest/rate';
import { LIMITS } from '../limits';
import { isCurrency } from '../money/currencies';

export const DEFAULT_RATES = { everydayRate: 0.5, savingsRate: 3, bonusRate: 1 };

export const familySchema = z.object({
  ...rowFields,
  ownerUserId: idSchema,
  bankName: createNameSchema(LIMITS.bankNameLength, 'Enter a name for your bank'),
  currency: z.string().refine(isCurrency, 'Choose a currency from the list'),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone from the list'),
  everydayRate: annualRateSchema,
  savingsRate: annualRateSchema,
  bonusRate: annualRateSchema,
  autoInterest: z.boolean(),
  autoInterestThrough: monthSchema.nullable().describe('The last month paid automatically'),
  finestScale: scaleSchema.describe('The most decimals of any currency that the family has used'),
});

export type Family = z.infer<typeof familySchema>;

/** A Savings rate below the Everyday rate is allowed, with a warning. */
export function hasLowSavingsRate(rates: Pick<Family, 'everydayRate' | 'savingsRate'>): boolean {
  return rates.savingsRate < rates.everydayRate;
}

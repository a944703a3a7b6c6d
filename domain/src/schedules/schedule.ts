import * as z from 'zod';
import { amountFields, daySchema, idSchema, rowFields } from '../bank/fields';

const SHARE_MESSAGE = 'Enter a whole number from 0 to 100';

export const scheduleSchema = z.object({
  ...rowFields,
  childId: idSchema,
  ...amountFields,
  every: z.enum(['WEEK', 'FORTNIGHT', 'MONTH']),
  startDate: daySchema.refine((day) => day < '2200', 'Choose a date before the year 2200'),
  savingsPercent: z.int(SHARE_MESSAGE).min(0, SHARE_MESSAGE).max(100, SHARE_MESSAGE),
  paused: z.boolean(),
  paidThrough: daySchema.nullable().describe('No payday on or before this date will be paid again'),
  nextPayday: daySchema.nullable().describe('Derived. Null while paused'),
});

export type Schedule = z.infer<typeof scheduleSchema>;

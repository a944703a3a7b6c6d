import * as z from 'zod';
import { idSchema, monthSchema, rowFields, scaleSchema } from '../bank/fields';
import { createNameSchema } from '../bank/text';
import { teachingRateSchema } from '../interest/rate';
import { LIMITS } from '../limits';

export const childSchema = z.object({
  ...rowFields,
  familyId: idSchema,
  name: createNameSchema(LIMITS.childNameLength, 'Enter a name'),
  colour: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Expected #rrggbb'),
  teachingRate: teachingRateSchema.nullable().describe('Percent a month, paid on Savings'),
  teachingFrom: monthSchema.nullable(),
  teachingCapMinor: z.int().positive().nullable().describe('The most base interest in a month'),
  scale: scaleSchema.describe('The scale of teachingCapMinor'),
});

export type Child = z.infer<typeof childSchema>;

export type Teaching = Pick<Child, 'teachingRate' | 'teachingFrom' | 'teachingCapMinor' | 'scale'>;

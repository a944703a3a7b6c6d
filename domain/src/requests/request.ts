import * as z from 'zod';
import { amountFields, daySchema, idSchema, rowFields } from '../bank/fields';
import { noteSchema } from '../bank/text';
import { goalSchema } from '../goals/goal';

export const requestSchema = z.object({
  ...rowFields,
  childId: idSchema,
  kind: z.enum(['SPEND', 'SAVE', 'GOAL', 'JOB']),
  ...amountFields,
  note: noteSchema.describe("What it is for: also a goal's name or a job's title"),
  emoji: goalSchema.shape.emoji.nullable(),
  jobId: idSchema.nullable(),
  week: daySchema.nullable().describe('The Monday of the week in which the job was done'),
  status: z.enum(['WAITING', 'APPROVED', 'DECLINED']),
  reply: noteSchema,
  decidedOn: daySchema.nullable().describe('The date of the entries that an approval makes'),
});

export type ChildRequest = z.infer<typeof requestSchema>;

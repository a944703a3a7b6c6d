import * as z from 'zod';
import { idSchema, timestampSchema } from '../bank/fields';
import { TABLE_NAMES } from '../bank/tables';

/** One upsert on the wire and in the outbox. `row` also holds the changed fields. */
export const changeSchema = z.object({
  changeId: idSchema,
  table: z.enum(TABLE_NAMES),
  row: z.looseObject({
    id: idSchema,
    updatedAt: timestampSchema.refine((text) => Date.parse(text) >= 0, 'updatedAt is before 1970'),
    deleted: z.boolean().optional(),
  }),
});

export type Change = z.infer<typeof changeSchema>;

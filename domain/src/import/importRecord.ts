import * as z from 'zod';
import { idSchema, monthSchema, rowFields } from '../bank/fields';
import { noteSchema } from '../bank/text';

/** One imported file. Its transactions carry its id; deleting the record undoes the import. */
export const importRecordSchema = z.object({
  ...rowFields,
  fileName: noteSchema,
  rowCount: z.int().nonnegative(),
  accounts: z.array(z.object({ accountId: idSchema, interestPaidThrough: monthSchema.nullable() })),
});

export type ImportRecord = z.infer<typeof importRecordSchema>;

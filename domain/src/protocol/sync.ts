import * as z from 'zod';
import { idSchema, timestampSchema } from '../bank/fields';
import { ROW_SCHEMAS } from '../bank/rowSchemas';
import { TABLE_NAMES, type TableName } from '../bank/tables';
import { actorSchema } from '../family/actor';
import { LIMITS } from '../limits';
import { refusalSchema } from './errors';

type RowArraySchemas = { [Table in TableName]: z.ZodArray<(typeof ROW_SCHEMAS)[Table]> };

/** An array of rows for each synced table. */
export const tableRowsSchema = z.object(
  Object.fromEntries(
    TABLE_NAMES.map((table) => [table, z.array(ROW_SCHEMAS[table])]),
  ) as RowArraySchemas,
);

export const pullQuerySchema = z.object({
  since: timestampSchema.optional().describe('The cursor of the previous pull'),
});

export const pullResponseSchema = tableRowsSchema.extend({
  cursor: timestampSchema,
  more: z.boolean(),
  pageCursors: z
    .array(timestampSchema)
    .describe('On the first page of a pull from nothing: the `since` of every later page'),
  reset: z.boolean().describe('This database never issued `since`: the page starts from nothing'),
  serverTime: timestampSchema,
  actor: actorSchema,
});

export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Upserts are validated one by one, so that a malformed one does not block the others. */
export const pushRequestSchema = z.object({
  upserts: z
    .array(z.unknown().describe('{changeId, table, row: {id, updatedAt, ...changed fields}}'))
    .max(LIMITS.changesPerBatch),
});

export const pushResponseSchema = z.object({
  accepted: z.array(
    z.object({
      changeId: idSchema,
      table: z.enum(TABLE_NAMES),
      row: z.looseObject({ id: idSchema }).nullable(),
    }),
  ),
  rejected: z.array(
    refusalSchema.extend({ changeId: z.string().nullable(), id: z.string().nullable() }),
  ),
});

export type PushResponse = z.infer<typeof pushResponseSchema>;

import { idSchema } from '@bank/domain/bank/fields';
import { changeSchema } from '@bank/domain/changes/change';
import { actorSchema } from '@bank/domain/family/actor';
import { refusalSchema } from '@bank/domain/protocol/errors';
import * as z from 'zod';

export const outboxEntrySchema = z.object({
  /** Greater than that of every entry that was queued when this one was made. */
  sequence: z.int(),
  change: changeSchema,
  /** A child, for a change made under the child lock. */
  actor: actorSchema,
  /** The refused change that this one retries. */
  replacesChangeId: idSchema.optional(),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export const refusedChangeSchema = outboxEntrySchema.extend({ refusal: refusalSchema });

export type RefusedChange = z.infer<typeof refusedChangeSchema>;

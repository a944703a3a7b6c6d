import * as z from 'zod';
import { REFUSAL_MESSAGES, type RefusalReason } from '../changes/refusal';

/** A `Refusal` on the wire. */
export const refusalSchema = z.object({
  reason: z.enum(Object.keys(REFUSAL_MESSAGES) as RefusalReason[]),
  message: z.string(),
  field: z.string().optional(),
});

/** The body of every 4xx and 5xx reply. `reason` is present when a rule of the bank refused. */
export const errorResponseSchema = refusalSchema.partial({ reason: true });

import * as z from 'zod';
import { idSchema, monthSchema } from '../bank/fields';
import { changeSchema } from '../changes/change';
import { interestRunSchema } from '../interest/interestRun';
import { errorResponseSchema } from './errors';

/** The route of each `InterestCommand`. All four answer with `runsResponseSchema`. */
export const INTEREST_PATHS = {
  RUN: '/interest-runs',
  CATCH_UP: '/interest-runs/catch-up',
  RECALCULATE: '/interest-runs/recalculate',
  CORRECT: '/corrections',
} as const;

/** The body of RUN, CATCH_UP and RECALCULATE. */
export const interestRequestSchema = z.object({
  accountIds: z.array(idSchema).min(1).max(100),
  month: monthSchema,
  requestId: idSchema.optional(),
});

/** The body of CORRECT. The change's `changeId` makes the request idempotent. */
export const correctionRequestSchema = z.object({ change: changeSchema });

export const runsResponseSchema = z.object({ runs: z.array(interestRunSchema) });

/** The 409 reply to RUN: the accounts that already have a run. Nothing was posted. */
export const alreadyCalculatedResponseSchema = errorResponseSchema.extend({
  accountIds: z.array(idSchema),
});

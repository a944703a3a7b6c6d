import * as z from 'zod';
import { deriveId } from '../bank/deriveId';
import { amountFields, daySchema, idSchema, rowFields } from '../bank/fields';
import { createNameSchema } from '../bank/text';
import { LIMITS } from '../limits';

export const DEFAULT_GOAL_EMOJI = '🎁';
export const MAX_GOAL_POSITION = 1e9;

export const goalSchema = z.object({
  ...rowFields,
  childId: idSchema,
  name: createNameSchema(LIMITS.titleLength, 'Enter a name for the goal'),
  emoji: createNameSchema(LIMITS.emojiLength, 'Choose a picture'),
  ...amountFields,
  position: z
    .number()
    .min(-MAX_GOAL_POSITION)
    .max(MAX_GOAL_POSITION)
    .describe('Lower comes first. May be fractional'),
  boughtOn: daySchema.nullable().describe('Setting it withdraws the price from Savings'),
});

export type Goal = z.infer<typeof goalSchema>;

/** Returns the id of the withdrawal that buying `goal` makes. */
export function getPurchaseId(goal: Goal): string {
  return deriveId('goal-purchase', goal.id);
}

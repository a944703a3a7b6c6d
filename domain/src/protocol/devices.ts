import * as z from 'zod';
import { idSchema, timestampSchema } from '../bank/fields';
import { actorSchema } from '../family/actor';

const deviceSchema = z.object({
  id: idSchema.describe('The session id'),
  name: z.string(),
  actor: actorSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean().describe('This session made the request'),
});

export type Device = z.infer<typeof deviceSchema>;

export const devicesResponseSchema = z.object({ devices: z.array(deviceSchema) });

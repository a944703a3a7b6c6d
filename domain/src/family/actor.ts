import * as z from 'zod';
import { idSchema } from '../bank/fields';

/** Who is asking: a parent, whose `id` is the user id, or a child, whose `id` is the child id. */
export const actorSchema = z.object({
  id: idSchema,
  role: z.enum(['OWNER', 'PARENT', 'CHILD']),
});

export type Actor = z.infer<typeof actorSchema>;

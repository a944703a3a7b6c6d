import * as z from 'zod';
import { createRowFields, rowFields } from '../bank/fields';
import { createNameSchema, truncateText } from '../bank/text';
import { LIMITS } from '../limits';

/** `id` is the user id. A removed member keeps `name`, for their entries, but no `email`. */
export const memberSchema = z.object({
  ...rowFields,
  role: z.enum(['OWNER', 'PARENT']),
  name: createNameSchema(LIMITS.memberNameLength, 'Enter a name'),
  email: z.string().nullable(),
});

export type Member = z.infer<typeof memberSchema>;

export interface User {
  id: string;
  email: string;
}

export function createMember(user: User, role: Member['role'], timestamp: string): Member {
  const localPart = user.email.slice(0, user.email.lastIndexOf('@'));
  const name = truncateText(localPart, LIMITS.memberNameLength);
  return { ...createRowFields(user.id, timestamp), role, name, email: user.email };
}

import type * as z from 'zod';
import { refuse } from '../changes/refusal';
import type { TableRule } from '../changes/tableRule';
import { type Member, memberSchema } from './member';

const patchSchema = memberSchema.pick({ name: true }).partial();

/** Members may rename themselves. Joining and leaving have their own routes. */
export const memberRule: TableRule<Member, z.infer<typeof patchSchema>> = {
  patchSchema,
  create: () => refuse('FORBIDDEN'),
  update(current, patch, { actor, timestamp }) {
    if (actor.id !== current.id) return refuse('FORBIDDEN');
    return { members: [{ ...current, ...patch, updatedAt: timestamp }] };
  },
  remove: () => refuse('FORBIDDEN'),
};

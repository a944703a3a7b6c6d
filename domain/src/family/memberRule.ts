import type * as z from 'zod';
import { refuseWithReason } from '../changes/refusal';
import type { TableRule } from '../changes/tableRule';
import { type Member, memberSchema } from './member';

const patchSchema = memberSchema.pick({ name: true }).partial();

/** Members may rename themselves. Joining and leaving have their own routes. */
export const memberRule: TableRule<Member, z.infer<typeof patchSchema>> = {
  patchSchema,
  create: () => refuseWithReason('FORBIDDEN'),
  update(current, patch, { actor, timestamp }) {
    if (actor.id !== current.id) return refuseWithReason('FORBIDDEN');
    return { members: [{ ...current, ...patch, updatedAt: timestamp }] };
  },
  remove: () => refuseWithReason('FORBIDDEN'),
};

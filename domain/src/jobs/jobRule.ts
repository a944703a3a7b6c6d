import type * as z from 'zod';
import { createRowFields, markDeleted } from '../bank/fields';
import {
  checkReference,
  checkUnchanged,
  requireFields,
  resolveAmount,
} from '../changes/fieldChecks';
import { isRefusal, refuseAtLimit } from '../changes/refusal';
import type { TableRule } from '../changes/tableRule';
import { LIMITS } from '../limits';
import { type Job, jobSchema } from './job';
import { countOpenJobs } from './jobStatus';

const patchSchema = jobSchema
  .pick({ childId: true, title: true, amountMinor: true, scale: true, repeat: true })
  .partial();

export const jobRule: TableRule<Job, z.infer<typeof patchSchema>> = {
  patchSchema,

  create(id, patch, { bank, timestamp }) {
    const fields = requireFields(patch, ['repeat', 'title']);
    if (isRefusal(fields)) return fields;
    const childId = patch.childId ?? null;
    const childRefusal =
      childId === null ? null : checkReference(bank.children.get(childId), 'childId');
    const amount = childRefusal ?? resolveAmount(bank, patch);
    if (isRefusal(amount)) return amount;
    if (countOpenJobs(bank) >= LIMITS.openJobCount) {
      return refuseAtLimit(`A family can have up to ${LIMITS.openJobCount} jobs`);
    }
    return {
      jobs: [{ ...createRowFields(id, timestamp), ...fields, ...amount, childId, paidWeek: null }],
    };
  },

  update(current, patch, { bank, timestamp }) {
    // `childId` decides which devices hold the row, and `repeat` is part of each payment's id.
    const amount =
      checkUnchanged(current, patch, ['childId', 'repeat']) ?? resolveAmount(bank, patch, current);
    if (isRefusal(amount)) return amount;
    return { jobs: [{ ...current, ...patch, ...amount, updatedAt: timestamp }] };
  },

  remove: (current, { timestamp }) => ({ jobs: [markDeleted(current, timestamp)] }),
};

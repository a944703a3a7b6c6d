import type * as z from 'zod';
import { createRowFields } from '../bank/fields';
import { refuseWithReason, refuseInvalid, refuseSchemaError } from '../changes/refusal';
import type { TableRule } from '../changes/tableRule';
import { getCurrencyScale } from '../money/currencies';
import { type Family, familySchema } from './family';

const setupSchema = familySchema.pick({
  bankName: true,
  currency: true,
  timeZone: true,
  everydayRate: true,
  savingsRate: true,
  bonusRate: true,
});

const patchSchema = setupSchema
  .extend(familySchema.pick({ id: true, autoInterest: true }).shape)
  .partial();

export const familyRule: TableRule<Family, z.infer<typeof patchSchema>> = {
  patchSchema,
  resolvesConflicts: true,

  create(id, patch, { actor, timestamp }) {
    const setup = setupSchema.safeParse(patch);
    if (!setup.success) return refuseSchemaError(setup.error);
    const family = {
      ...createRowFields(id, timestamp),
      ...setup.data,
      ownerUserId: actor.id,
      autoInterest: patch.autoInterest ?? false,
      autoInterestThrough: null,
      finestScale: getCurrencyScale(setup.data.currency),
    };
    return { families: [family] };
  },

  update(current, { id, ...patch }, { isStale, timestamp }) {
    const isSecondSetup = id !== current.id && setupSchema.safeParse(patch).success;
    if (isSecondSetup) return {};
    if (isStale) return refuseWithReason('SUPERSEDED');
    const scale = getCurrencyScale(patch.currency ?? current.currency);
    const finestScale = scale > current.finestScale ? scale : current.finestScale;
    return { families: [{ ...current, ...patch, finestScale, updatedAt: timestamp }] };
  },

  remove: () => refuseInvalid('deleted', 'Use DELETE /family to delete a family'),
};

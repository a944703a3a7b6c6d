import type * as z from 'zod';
import type { Bank } from '../bank/bank';
import type { Rows } from '../bank/tables';
import type { Actor } from '../family/actor';
import type { Refusal } from './refusal';

export interface ChangeContext {
  actor: Actor;
  nowMs: number;
}

export interface RuleContext extends ChangeContext {
  bank: Bank;
  /** The change's `updatedAt`, clamped to `nowMs`: the stamp for the rows that the rule writes. */
  timestamp: string;
  /** The stored row has a later `updatedAt` than the change. */
  isStale: boolean;
  /** The caller recalculates afterwards, so months that have a run may be written. */
  isCorrection: boolean;
}

/** How clients may change one synced table. Each function returns the rows to write together. */
export interface TableRule<Row, Patch> {
  /** The fields that clients may write, all optional. */
  patchSchema: z.ZodType<Patch>;
  /** When true, `update` also receives stale changes, which are otherwise SUPERSEDED. */
  resolvesConflicts?: boolean;
  create(id: string, patch: Patch, context: RuleContext): Rows | Refusal;
  update(current: Row, patch: Patch, context: RuleContext): Rows | Refusal;
  remove(current: Row, context: RuleContext): Rows | Refusal;
}

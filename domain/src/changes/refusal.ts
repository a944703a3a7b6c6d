import type * as z from 'zod';
import { LIMITS } from '../limits';

/** What a user reads for each reason. */
export const REFUSAL_MESSAGES = {
  NOT_ENOUGH_MONEY: 'Not enough money in this account',
  MONTH_CLOSED: 'Month closed',
  FUTURE_DATE: 'The date cannot be in the future',
  SUPERSEDED: 'It was changed more recently on another device',
  DELETED: 'It was deleted on another device',
  NOT_FOUND: 'It is not in this bank',
  TOO_MANY_CHILDREN: `A family can have up to ${LIMITS.childCount} children`,
  INVALID: 'This change is not valid',
  FORBIDDEN: 'You are not allowed to change this',
  ALREADY_CALCULATED: 'Already calculated',
  MONTH_NOT_COMPLETE: 'This month is not over yet',
  ALREADY_DECIDED: 'Another grown-up has already answered this',
  ALREADY_PAID: 'This job has already been paid',
  NOT_DELETED: 'There is nothing to undo: the entry was not deleted',
  LIMIT_REACHED: 'This bank has reached a limit',
};

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

export interface Refusal {
  ok: false;
  reason: RefusalReason;
  /** For users. It never holds their data, so a receipt may store it. */
  message: string;
  /** The row field at fault, where there is one. */
  field?: string;
}

export function refuseWithReason(reason: RefusalReason, field?: string): Refusal {
  return { ok: false, reason, message: REFUSAL_MESSAGES[reason], field };
}

export function refuseInvalid(field: string, message: string): Refusal {
  return { ok: false, reason: 'INVALID', message, field };
}

export function refuseAtLimit(message: string): Refusal {
  return { ok: false, reason: 'LIMIT_REACHED', message };
}

export function refuseSchemaError({ issues: [issue] }: z.ZodError): Refusal {
  return issue ? refuseInvalid(issue.path.join('.'), issue.message) : refuseWithReason('INVALID');
}

export function isRefusal(result: object): result is Refusal {
  return 'ok' in result && result.ok === false;
}

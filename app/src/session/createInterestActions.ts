import type { Bank } from '@bank/domain/bank/bank';
import { createChange, type Edit } from '@bank/domain/changes/createChange';
import type { Refusal } from '@bank/domain/changes/refusal';
import type { Actor } from '@bank/domain/family/actor';
import {
  decideInterestCommand,
  type InterestDecision,
} from '@bank/domain/interest/decideInterestCommand';
import type { AccountsCommand, InterestCommand } from '@bank/domain/interest/interestCommand';
import type { InterestRun } from '@bank/domain/interest/interestRun';
import { INTEREST_PATHS, runsResponseSchema } from '@bank/domain/protocol/interest';
import { settleSchedules } from '@bank/domain/schedules/settleSchedules';
import { ApiError } from '../api/ApiError';
import { createBankActions } from './createBankActions';
import { createGuardedApi } from './createGuardedApi';
import type { Engine } from './Engine';

/** `replacesChangeId` names a refused change that the correction settles. */
export type InterestAction =
  AccountsCommand | { type: 'CORRECT'; edit: Edit; replacesChangeId?: string };

export function createInterestActions(engine: Engine) {
  const api = createGuardedApi(engine);
  const { getNowMs, syncNow, discardRefusal } = createBankActions(engine);
  const { createId, connectivity } = engine.ports;
  let unansweredRequest: { id: string; actionKey: string; bank: Bank } | null = null;

  /**
   * A retry after a lost reply reuses its id, and so gets the first verdict. Once `bank` has changed,
   * as when the month was reopened, the same action is a new request.
   */
  function reserveRequestId(bank: Bank, action: InterestAction): string {
    const actionKey = JSON.stringify(action);
    if (unansweredRequest?.actionKey !== actionKey || unansweredRequest.bank !== bank) {
      unansweredRequest = { id: createId(), actionKey, bank };
    }
    return unansweredRequest.id;
  }

  function toCommand(bank: Bank, action: InterestAction, changeId: string): InterestCommand {
    if (action.type !== 'CORRECT') return action;
    return { type: 'CORRECT', change: createChange(bank, action.edit, changeId, getNowMs()) };
  }

  async function sendAction(action: InterestAction): Promise<InterestRun[]> {
    const { bank } = engine.store.getState();
    const requestId = reserveRequestId(bank, action);
    const { type, ...fields } = toCommand(bank, action, requestId);
    const body = type === 'CORRECT' ? fields : { ...fields, requestId };
    try {
      const { runs } = await api.request({
        method: 'POST',
        path: INTEREST_PATHS[type],
        body,
        schema: runsResponseSchema,
      });
      unansweredRequest = null;
      return runs;
    } catch (error) {
      const isVerdict =
        error instanceof ApiError && error.kind === 'refused' && error.status !== 429;
      if (isVerdict) unansweredRequest = null;
      throw error;
    }
  }

  return {
    /** Decides `action` as the server will, which first pays the pocket money that is due. */
    previewInterest(bank: Bank, actor: Actor, action: InterestAction): InterestDecision | Refusal {
      const nowMs = getNowMs();
      const settledBank = settleSchedules(bank, nowMs).bank;
      return decideInterestCommand(settledBank, toCommand(bank, action, createId()), {
        actor,
        nowMs,
        createId,
      });
    },

    /** Sends the outbox first, so that no month closes ahead of this device's own entries. */
    async postInterest(action: InterestAction): Promise<InterestRun[]> {
      if (engine.store.getState().unsentCount > 0 && !(await syncNow())) {
        throw new ApiError((await connectivity.hasNetwork()) ? 'unreachable' : 'offline');
      }
      try {
        const runs = await sendAction(action);
        if (action.type === 'CORRECT' && action.replacesChangeId)
          await discardRefusal(action.replacesChangeId);
        return runs;
      } finally {
        await syncNow();
      }
    },
  };
}

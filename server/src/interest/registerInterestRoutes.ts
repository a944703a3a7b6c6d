import type { ChangeContext } from '@bank/domain/changes/tableRule';
import {
  alreadyCalculatedResponseSchema,
  correctionRequestSchema,
  INTEREST_PATHS,
  interestRequestSchema,
  runsResponseSchema,
} from '@bank/domain/protocol/interest';
import { type LockedFamily, withMemberLock } from '../bank/withFamilyLock';
import type { Api } from '../http/Api';
import { compilePlainSerializer } from '../http/compilePlainSerializer';
import { RefusalError } from '../http/HttpError';
import { payPocketMoney } from '../scheduler/payPocketMoney';
import type { ServerContext } from '../ServerContext';
import { getMembership, type Membership } from '../sessions/requestIdentity';
import { type InterestResult, postCorrection, postInterest } from './postInterest';
import { postOnce } from './postOnce';

const ACCOUNT_COMMANDS = [
  { type: 'RUN', summary: 'Calculate one month' },
  { type: 'CATCH_UP', summary: 'Calculate every waiting month, through the given one' },
  { type: 'RECALCULATE', summary: 'Redo the runs from the given month on, at their stored rates' },
] as const;

export function registerInterestRoutes(api: Api, context: ServerContext): void {
  async function answerRequest(
    membership: Membership,
    requestId: string | undefined,
    post: (family: LockedFamily, changeContext: ChangeContext) => Promise<InterestResult>,
  ) {
    const { actor } = membership;
    const result = await withMemberLock(context, membership, async (family) => {
      const nowMs = context.clock.now().getTime();
      // A month must not close before its pocket money is posted.
      await payPocketMoney(family, nowMs);
      return postOnce(family, { actorId: actor.id, requestId }, () =>
        post(family, { actor, nowMs }),
      );
    });
    // Thrown after the commit, which stores the receipt of a refusal too.
    if (!result.ok) throw new RefusalError(result, { accountIds: result.accountIds });
    return { runs: result.runs };
  }

  for (const { type, summary } of ACCOUNT_COMMANDS) {
    const conflictResponse = type === 'RUN' ? { 409: alreadyCalculatedResponseSchema } : {};
    api.post(
      INTEREST_PATHS[type],
      {
        config: { access: 'parent' },
        schema: {
          summary,
          body: interestRequestSchema,
          response: { 200: runsResponseSchema, ...conflictResponse },
        },
        serializerCompiler: compilePlainSerializer,
      },
      (request) => {
        const { accountIds, month, requestId } = request.body;
        return answerRequest(getMembership(request), requestId, (family, changeContext) =>
          postInterest(family, { type, accountIds, month }, changeContext),
        );
      },
    );
  }

  api.post(
    INTEREST_PATHS.CORRECT,
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Apply one change in a closed month, and recalculate',
        body: correctionRequestSchema,
        response: { 200: runsResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    (request) => {
      const { change } = request.body;
      return answerRequest(getMembership(request), change.changeId, (family, changeContext) =>
        postCorrection(family, change, changeContext),
      );
    },
  );
}

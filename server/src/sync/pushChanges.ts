import type { Bank } from '@bank/domain/bank/bank';
import { type Change, changeSchema } from '@bank/domain/changes/change';
import { findChangedRow } from '@bank/domain/changes/decideChange';
import { isRefusal, type Refusal, refuseSchemaError } from '@bank/domain/changes/refusal';
import type { Actor } from '@bank/domain/family/actor';
import { filterVisibleRows } from '@bank/domain/family/visibility';
import type { PushResponse } from '@bank/domain/protocol/sync';
import { z } from 'zod';
import type { ServerContext } from '../ServerContext';
import type { Session } from '../sessions/findSession';
import { applyChanges } from './applyChanges';

const echoedIdSchema = z.string().max(100).nullable().catch(null);

/** Reads whatever identifies an upsert, however malformed the rest of it is. */
const upsertIdsSchema = z
  .object({ changeId: echoedIdSchema, row: z.object({ id: echoedIdSchema }).catch({ id: null }) })
  .catch({ changeId: null, row: { id: null } });

function toRejection(upsert: unknown, { reason, message, field }: Refusal) {
  const { changeId, row } = upsertIdsSchema.parse(upsert);
  return { changeId, id: row.id, reason, message, field };
}

/** `changeId` is returned as `upsert` spelled it, because clients compare it as text. */
function toAcceptance(upsert: unknown, change: Change, bank: Bank, actor: Actor) {
  const { table, row } = change;
  const changeId = upsertIdsSchema.parse(upsert).changeId ?? change.changeId;
  const stored = findChangedRow(bank, table, row.id);
  const visibleRows = filterVisibleRows({ [table]: stored ? [stored] : [] }, actor, bank);
  return { changeId, table, row: visibleRows[table]?.[0] ?? null };
}

/** Gives each of `upserts` its own verdict, so that a bad one never blocks those behind it. */
export async function pushChanges(
  context: ServerContext,
  session: Session,
  upserts: unknown[],
): Promise<PushResponse> {
  const parsedUpserts = upserts.map((upsert) => ({
    upsert,
    parsed: changeSchema.safeParse(upsert),
  }));
  const changes = parsedUpserts.flatMap(({ parsed }) => parsed.data ?? []);
  const { bank, verdicts } = await applyChanges(context, session, changes);

  const response: PushResponse = { accepted: [], rejected: [] };
  for (const { upsert, parsed } of parsedUpserts) {
    if (!parsed.success) {
      response.rejected.push(toRejection(upsert, refuseSchemaError(parsed.error)));
      continue;
    }
    const verdict = verdicts.get(parsed.data.changeId);
    if (!verdict) throw new Error(`No verdict for changeId=${parsed.data.changeId}`);
    if (isRefusal(verdict)) response.rejected.push(toRejection(upsert, verdict));
    else response.accepted.push(toAcceptance(upsert, parsed.data, bank, session.actor));
  }
  return response;
}

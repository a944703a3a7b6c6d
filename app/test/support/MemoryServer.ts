import { type Bank, EMPTY_BANK } from '@bank/domain/bank/bank';
import { findFamily } from '@bank/domain/bank/queries';
import { mergeRows, type Rows, TABLE_NAMES } from '@bank/domain/bank/tables';
import type { Change } from '@bank/domain/changes/change';
import { createChange, type Edit } from '@bank/domain/changes/createChange';
import { decideChange } from '@bank/domain/changes/decideChange';
import { type Draft, stageRows } from '@bank/domain/changes/draft';
import type { Refusal } from '@bank/domain/changes/refusal';
import type { Actor } from '@bank/domain/family/actor';
import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { DEFAULT_RATES } from '@bank/domain/family/family';
import { createMember } from '@bank/domain/family/member';
import { filterVisibleRows } from '@bank/domain/family/visibility';
import { decideInterestCommand } from '@bank/domain/interest/decideInterestCommand';
import type { InterestCommand } from '@bank/domain/interest/interestCommand';
import { INTEREST_PATHS } from '@bank/domain/protocol/interest';
import { settleSchedules } from '@bank/domain/schedules/settleSchedules';
import { v7 as createId } from 'uuid';
import { createEmitter } from './createEmitter';
import { createJsonResponse, type HttpRequest } from './createHttpAdapter';
import { createManualClock } from './createManualClock';

export const EMAIL = 'mum@example.com';
/** The only valid sign-in code and pairing code. */
export const CODE = '12345678';

const toCursor = (commitCount: number) => new Date(commitCount).toISOString();

/**
 * One family's server in memory, on the domain's rules, for the app's unit tests and flows. The
 * simulation and the browser tests use the real server.
 */
export class MemoryServer {
  readonly clock = createManualClock();
  readonly nudges = createEmitter();
  readonly owner: Actor = { id: createId(), role: 'OWNER' };
  readonly requests: HttpRequest[] = [];
  /** Clear it to end every session. */
  readonly actorsByToken = new Map<string, Actor>();
  bank: Bank = EMPTY_BANK;
  commitsPerPage = Infinity;
  /** The child whom the pairing code signs in. */
  pairedChildId = '';
  private readonly commits: Rows[] = [];
  private readonly receipts = new Map<string, Draft | Refusal>();

  /** Completes Setup: Maple Bank, EUR, Europe/Dublin and the default rates, or `fields`. */
  createFamily(fields = {}) {
    const setup = {
      bankName: 'Maple Bank',
      currency: 'EUR',
      timeZone: 'Europe/Dublin',
      ...DEFAULT_RATES,
    };
    this.applyEdit({ table: 'families', row: { id: createId(), ...setup, ...fields } });
  }

  addChild(name: string, fields = {}) {
    const ids = { id: createId(), everydayAccountId: createId(), savingsAccountId: createId() };
    this.applyEdit({
      table: 'children',
      row: { ...ids, name, colour: CHILD_COLOURS[0].hex, ...fields },
    });
    return ids;
  }

  /** Applies `edit` as if another of the owner's devices had sent it. */
  applyEdit(edit: Edit) {
    const decision = this.applyChange(
      createChange(this.bank, edit, createId(), this.clock.now()),
      this.owner,
    );
    if (!decision.ok) throw new Error(`Edit refused: ${JSON.stringify(decision)}`);
  }

  postInterest(command: InterestCommand, actor = this.owner) {
    const nowMs = this.clock.now();
    this.commit(settleSchedules(this.bank, nowMs));
    const decision = decideInterestCommand(this.bank, command, { actor, nowMs, createId });
    if (decision.ok) this.commit(decision);
    return decision;
  }

  async handleRequest(request: HttpRequest) {
    this.requests.push(request);
    const { method, path, query, headers } = request;
    const body = JSON.parse(request.body ?? '{}');
    if (path === '/auth/code') return createJsonResponse(204);
    if (path === '/auth/token') {
      return this.signIn(
        body.code,
        body.email === EMAIL ? this.owner : { id: createId(), role: 'OWNER' },
      );
    }
    if (path === '/auth/pairing')
      return this.signIn(body.code, { id: this.pairedChildId, role: 'CHILD' });

    const accessToken = headers.Authorization?.replace('Bearer ', '') ?? '';
    const actor = this.actorsByToken.get(accessToken);
    if (!actor) return createJsonResponse(401, { message: 'Sign in again' });
    if (path === '/sync') {
      return createJsonResponse(
        200,
        method === 'GET' ? this.pull(actor, query.since) : this.push(actor, body.upserts),
      );
    }
    if (method === 'DELETE' && (path === '/auth/session' || path === '/family')) {
      this.actorsByToken.delete(accessToken);
      return createJsonResponse(204);
    }

    const type = Object.entries(INTEREST_PATHS).find(
      ([, interestPath]) => interestPath === path,
    )?.[0];
    if (!type) return createJsonResponse(404, { message: 'Not found' });
    const decision = this.postInterest({ type, ...body }, actor);
    if (!decision.ok)
      return createJsonResponse(decision.reason === 'ALREADY_CALCULATED' ? 409 : 422, decision);
    return createJsonResponse(200, { runs: decision.runChanges.map(({ after }) => after) });
  }

  private signIn(code: string, actor: Actor) {
    if (code !== CODE) return createJsonResponse(401, { message: 'Code incorrect or expired' });
    const accessToken = createId();
    this.actorsByToken.set(accessToken, actor);
    return createJsonResponse(200, { accessToken, actor });
  }

  private pull(actor: Actor, since = toCursor(0)) {
    const commits = actor.role === 'CHILD' || actor === this.owner ? this.commits : [];
    const start = Date.parse(since);
    const end = Math.min(commits.length, start + this.commitsPerPage);
    const pageStarts = [...commits.keys()].filter((index) => index % this.commitsPerPage === 0);
    return {
      ...Object.fromEntries(TABLE_NAMES.map((table) => [table, []])),
      ...filterVisibleRows(mergeRows(commits.slice(start, end)), actor, this.bank),
      cursor: toCursor(end),
      more: end < commits.length,
      pageCursors: start === 0 ? pageStarts.slice(1).map(toCursor) : [],
      reset: false,
      serverTime: new Date(this.clock.now()).toISOString(),
      actor,
    };
  }

  private push(actor: Actor, changes: Change[]) {
    const accepted = [];
    const rejected = [];
    for (const change of changes) {
      const decision = this.receipts.get(change.changeId) ?? this.applyChange(change, actor);
      this.receipts.set(change.changeId, decision);
      if (decision.ok) accepted.push(change);
      else rejected.push({ changeId: change.changeId, id: change.row.id, ...decision });
    }
    return { accepted, rejected };
  }

  private applyChange(change: Change, actor: Actor) {
    const decision = decideChange(this.bank, change, { actor, nowMs: this.clock.now() });
    if (!decision.ok) return decision;
    const owner = createMember({ id: actor.id, email: EMAIL }, 'OWNER', change.row.updatedAt);
    this.commit(findFamily(this.bank) ? decision : stageRows(decision, { members: [owner] }));
    return decision;
  }

  private commit({ bank, rows }: Draft) {
    this.bank = bank;
    this.commits.push(rows);
    this.nudges.emit();
  }
}

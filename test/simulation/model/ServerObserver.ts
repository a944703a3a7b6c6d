import assert from 'node:assert/strict';
import type { HttpRequest, HttpResponse } from '../../../app/test/support/createHttpAdapter';
import { ExpectedBank } from './ExpectedBank';

export const ACCEPTED = 'ACCEPTED';

/** Reads every exchange at the server, also those whose reply is lost, and feeds the model. */
export class ServerObserver {
  readonly expected = new ExpectedBank();
  /** By changeId or requestId: ACCEPTED, or the reason of the refusal. */
  readonly verdicts = new Map<string, string>();

  constructor(private readonly recordEvent: (name: string) => void) {}

  observeExchange(
    { method, path, query, body }: HttpRequest,
    response: HttpResponse,
    nowMs: number,
  ): void {
    if (method !== 'POST' || response.status === 401) return;
    const reply = JSON.parse(response.body || '{}');
    if (path === '/sync') {
      assert.equal(response.status, 200, `POST /sync was refused as a whole: ${response.body}`);
      this.observePush(JSON.parse(body).upserts, reply, nowMs);
    } else if (path.startsWith('/interest-runs') || path === '/corrections') {
      this.observeInterest(
        path,
        JSON.parse(body),
        response.status === 200 ? ACCEPTED : reply.reason,
        nowMs,
      );
    } else if (path === '/imports' && response.status === 200) {
      if (reply.importId) this.expected.payPocketMoney(nowMs);
      this.expected.applyImport(query.accountId, body, reply.importId);
      this.recordEvent(`post:${path}`);
    }
  }

  private observePush(changes, { accepted, rejected }, nowMs: number): void {
    assert.equal(accepted.length + rejected.length, changes.length, 'A change got no verdict');
    for (const change of changes) {
      const verdict =
        rejected.find(({ changeId }) => changeId === change.changeId)?.reason ?? ACCEPTED;
      if (this.recordVerdict(change.changeId, verdict)) this.expected.applyChange(change, nowMs);
    }
  }

  private observeInterest(
    path: string,
    { requestId, change },
    verdict: string,
    nowMs: number,
  ): void {
    assert.ok(verdict, `POST ${path} was refused without a reason`);
    this.expected.payPocketMoney(nowMs);
    if (!this.recordVerdict(requestId ?? change.changeId, verdict)) return;
    if (change) this.expected.applyChange(change, nowMs);
    this.recordEvent(`post:${path}`);
  }

  /** Returns true for the first acceptance of `id`. */
  private recordVerdict(id: string, verdict: string): boolean {
    const firstVerdict = this.verdicts.get(id);
    if (firstVerdict !== undefined) {
      assert.equal(
        verdict,
        firstVerdict,
        `A repeat of id=${id} was decided again: ${firstVerdict}, then ${verdict}`,
      );
      return false;
    }
    this.verdicts.set(id, verdict);
    this.recordEvent(`verdict:${verdict}`);
    return verdict === ACCEPTED;
  }
}

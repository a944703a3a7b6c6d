import { randomUUID } from 'node:crypto';
import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { DEFAULT_RATES } from '@bank/domain/family/family';
import { LIMITS } from '@bank/domain/limits';
import type { ApiClient } from './apiClient';

const DEFAULT_FAMILY = {
  bankName: 'Maple Bank',
  currency: 'EUR',
  timeZone: 'Europe/Dublin',
  ...DEFAULT_RATES,
};

type Fields = Record<string, unknown>;

export interface SeededChild {
  id: string;
  everydayAccountId: string;
  savingsAccountId: string;
}

export interface TransactionFields extends Fields {
  accountId: string;
  kind: 'LODGEMENT' | 'WITHDRAWAL';
  amountMinor: number;
  date: string;
  note?: string;
}

/** Reads and writes one family's data through the public HTTP API. */
export interface FamilyClient extends ApiClient {
  id: string;
  /** Creates rows, or changes those that have an `id`. Returns the ids; throws on a refusal. */
  upsertRows(table: string, rows: Fields[]): Promise<string[]>;
  /** Returns the rows of `table` that are not deleted. */
  pullRows<Row = Fields>(table: string): Promise<Row[]>;
  addChild(name: string, fields?: Fields): Promise<SeededChild>;
  addTransactions(transactions: TransactionFields[]): Promise<string[]>;
  runInterest(accountIds: string[], month: string): Promise<void>;
}

async function upsertRows(client: ApiClient, table: string, rows: Fields[]): Promise<string[]> {
  const upserts = rows.map((fields) => ({
    changeId: randomUUID(),
    table,
    row: { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields },
  }));
  for (let start = 0; start < upserts.length; start += LIMITS.changesPerBatch) {
    const { rejected } = await client.requestJson<{ rejected: unknown[] }>('POST', '/sync', {
      upserts: upserts.slice(start, start + LIMITS.changesPerBatch),
    });
    if (rejected.length > 0) {
      throw new Error(`POST /sync rejected rows of ${table}: ${JSON.stringify(rejected)}`);
    }
  }
  return upserts.map((upsert) => upsert.row.id);
}

async function pullRows<Row>(client: ApiClient, table: string): Promise<Row[]> {
  const rowsById = new Map<unknown, Fields>();
  let path: string | undefined = '/sync';
  while (path) {
    const page: Fields & { cursor: string } = await client.requestJson('GET', path);
    for (const row of page[table] as Fields[]) {
      rowsById.set(row.id, row);
    }
    path = page.more ? `/sync?since=${encodeURIComponent(page.cursor)}` : undefined;
  }
  return [...rowsById.values()].filter((row) => !row.deleted) as Row[];
}

/** Completes Setup for the signed-in user. `fields` override those of DEFAULT_FAMILY. */
export async function createFamily(client: ApiClient, fields?: Fields): Promise<FamilyClient> {
  const id = randomUUID();
  await upsertRows(client, 'families', [{ ...DEFAULT_FAMILY, ...fields, id }]);

  return {
    ...client,
    id,
    upsertRows: (table, rows) => upsertRows(client, table, rows),
    pullRows: (table) => pullRows(client, table),
    async addChild(name, childFields) {
      const ids = {
        id: randomUUID(),
        everydayAccountId: randomUUID(),
        savingsAccountId: randomUUID(),
      };
      await upsertRows(client, 'children', [
        { name, colour: CHILD_COLOURS[0].hex, ...childFields, ...ids },
      ]);
      return ids;
    },
    addTransactions(transactions) {
      const rows = transactions.map((transaction) => ({ note: '', ...transaction }));
      return upsertRows(client, 'transactions', rows);
    },
    async runInterest(accountIds, month) {
      await client.requestJson('POST', '/interest-runs', { accountIds, month });
    },
  };
}

import { randomUUID } from 'node:crypto';
import type { PullResponse, PushResponse } from '@bank/domain/protocol/sync';
import type { ApiClient } from '../../dev/api/apiClient';
import type { FamilyClient } from '../../dev/api/familyClient';

/** Builds one upsert of POST /sync. Without an `id` in `fields`, it creates a row. */
export function buildChange(table: string, fields: object) {
  const row = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields };
  return { changeId: randomUUID(), table, row };
}

/** Builds a lodgement dated 4 May 2024, unless `fields` says otherwise. */
export function buildLodgement(accountId: string, amountMinor: number, fields?: object) {
  return buildChange('transactions', {
    accountId,
    kind: 'LODGEMENT',
    amountMinor,
    date: '2024-05-04',
    ...fields,
  });
}

export function buildWithdrawal(accountId: string, amountMinor: number, fields?: object) {
  return buildLodgement(accountId, amountMinor, { kind: 'WITHDRAWAL', ...fields });
}

export function pushChanges(client: ApiClient, ...upserts: unknown[]) {
  return client.requestJson<PushResponse>('POST', '/sync', { upserts });
}

export function pullPage(client: ApiClient, since?: string) {
  return client.requestJson<PullResponse>('GET', since ? `/sync?since=${since}` : '/sync');
}

export async function pullBalanceMinor(family: FamilyClient, accountId: string) {
  const accounts = await family.pullRows('accounts');
  return accounts.find(({ id }) => id === accountId)?.balanceMinor;
}

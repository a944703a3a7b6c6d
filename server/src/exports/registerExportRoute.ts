import { Readable } from 'node:stream';
import { refuseWithReason } from '@bank/domain/changes/refusal';
import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import { EXPORT_HEADER, getExportCells } from '@bank/domain/export/exportCells';
import type { Actor } from '@bank/domain/family/actor';
import { filterVisibleBank } from '@bank/domain/family/visibility';
import { EXPORT_PATH, exportQuerySchema } from '@bank/domain/protocol/exports';
import Papa from 'papaparse';
import { readRowPages } from '../bank/readRowPages';
import { type FamilySnapshot, withFamilySnapshot } from '../bank/withFamilySnapshot';
import type { Api } from '../http/Api';
import { RefusalError } from '../http/HttpError';
import { binarySchema } from '../http/registerUploadRoute';
import type { ServerContext } from '../ServerContext';
import { getMembership } from '../sessions/requestIdentity';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = Buffer.from('\uFEFF');
const PAGE_ROW_COUNT = 200;
/** The order of a ledger: interest and bonus come last within their day. */
const LEDGER_ORDER = `date, kind = 'BONUS', kind = 'INTEREST', created_at, id`;

function encodeCsv(rows: string[][]): Buffer {
  return Buffer.from(`${Papa.unparse(rows, { quotes: needsQuotes })}\r\n`);
}

/** A spreadsheet may also split at these, which would start a new, unguarded cell. */
function needsQuotes(cell: string): boolean {
  return /[;\t]/.test(cell);
}

async function exportTransactions(
  family: FamilySnapshot,
  actor: Actor,
  accountId: string | undefined,
): Promise<Readable> {
  const bank = filterVisibleBank(await family.loadBank(EMPTY_SCOPE), actor);
  if (accountId && !bank.ledgers.has(accountId)) {
    throw new RefusalError(refuseWithReason('NOT_FOUND', 'accountId'));
  }
  const accountIds = accountId ? [accountId] : [...bank.ledgers.keys()];
  const pages = readRowPages(family, {
    table: 'transactions',
    where: (bind) => `account_id = any(${bind(accountIds)}) and not deleted`,
    orderBy: LEDGER_ORDER,
    pageRowCount: PAGE_ROW_COUNT,
  });
  // The bytes are collected before sending, so a slow client never holds a database connection.
  const chunks = [BYTE_ORDER_MARK, encodeCsv([EXPORT_HEADER])];
  for await (const transactions of pages) {
    chunks.push(encodeCsv(transactions.map((row) => getExportCells(bank, row))));
  }
  return Readable.from(chunks);
}

export function registerExportRoute(api: Api, context: ServerContext): void {
  api.get(
    EXPORT_PATH,
    {
      config: { access: 'member' },
      schema: {
        summary: "Export transactions as CSV. A child's device gets only that child's",
        querystring: exportQuerySchema,
        produces: ['text/csv'],
        response: { 200: binarySchema },
      },
    },
    async (request, reply) => {
      const { familyId, actor } = getMembership(request);
      const csv = await withFamilySnapshot(context, familyId, (family) =>
        exportTransactions(family, actor, request.query.accountId),
      );
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="export.csv"')
        .send(csv);
    },
  );
}

import { type Bank, putRows } from '@bank/domain/bank/bank';
import { getFamily, getFamilyToday } from '@bank/domain/bank/queries';
import { refuseWithReason } from '@bank/domain/changes/refusal';
import { type BankScope, EMPTY_SCOPE } from '@bank/domain/changes/scope';
import type { ChangeContext } from '@bank/domain/changes/tableRule';
import { decideImport } from '@bank/domain/import/decideImport';
import { getImportScope } from '@bank/domain/import/getImportScope';
import { IMPORT_FILE_LIMIT } from '@bank/domain/import/importLimits';
import { readSheets } from '@bank/domain/import/readSheets';
import {
  importFailureSchema,
  type ImportOptions,
  importQuerySchema,
  importResponseSchema,
  IMPORTS_PATH,
} from '@bank/domain/protocol/imports';
import type { Sheet } from '@bank/domain/import/sheet';
import { v7 as createId } from 'uuid';
import { type RowSelection, selectRows } from '../bank/selectRows';
import { type LockedFamily, withMemberLock } from '../bank/withFamilyLock';
import type { Api } from '../http/Api';
import { RefusalError } from '../http/HttpError';
import { registerUploadRoute, UPLOAD_SCHEMA } from '../http/registerUploadRoute';
import type { ServerContext } from '../ServerContext';
import { getMembership } from '../sessions/requestIdentity';
import { ImportError } from './ImportError';
import { readFileSheets } from './readFileSheets';

/** Adds `scope` to `base`, with the imported transactions that an edit may have moved out of it. */
async function loadImportBank(family: LockedFamily, scope: BankScope, base: Bank): Promise<Bank> {
  const bank = await family.loadBank(scope, base);
  const importIds = bank.imports.listLive().map(({ id }) => id);
  if (importIds.length === 0) return bank;
  const selections = scope.ledgers.map<RowSelection>(({ accountIds, afterDay }) => ({
    table: 'transactions',
    where: (bind) => `
        account_id = any(${bind(accountIds)}) and import_id = any(${bind(importIds)})
        and (deleted or date <= ${bind(afterDay)})`,
  }));
  const importedRows = await selectRows(family.db, family.familyId, selections);
  return { ...putRows(bank, importedRows), rowCount: bank.rowCount };
}

async function importSheets(
  family: LockedFamily,
  sheets: readonly Sheet[],
  { dryRun, ...options }: ImportOptions & { dryRun?: boolean },
  context: ChangeContext,
) {
  const resident = await family.loadBank(EMPTY_SCOPE);
  if (options.accountId && !resident.ledgers.has(options.accountId)) {
    throw new RefusalError(refuseWithReason('NOT_FOUND', 'accountId'));
  }
  const file = readSheets(sheets, options, {
    scale: getFamily(resident).finestScale,
    today: getFamilyToday(resident, context.nowMs),
  });
  const scope = getImportScope(resident, file.entries, options.accountId);
  const bank = await loadImportBank(family, scope, resident);
  const decision = decideImport(bank, file, options, { ...context, createId });
  if (!decision.ok) throw new ImportError(decision.problems, file.reading);

  if (!dryRun) await family.writeRows(decision.rows);
  const importId = dryRun ? null : decision.importId;
  return { ...decision.outcome, importId, reading: file.reading };
}

export function registerImportRoute(api: Api, context: ServerContext): void {
  registerUploadRoute(api, IMPORT_FILE_LIMIT, (scope) =>
    scope.post(
      IMPORTS_PATH,
      {
        config: { access: 'parent' },
        schema: {
          summary: 'Import a CSV, tab-separated or .xlsx file, or preview it with dryRun',
          ...UPLOAD_SCHEMA,
          querystring: importQuerySchema,
          response: { 200: importResponseSchema, 422: importFailureSchema },
        },
      },
      async (request) => {
        const membership = getMembership(request);
        const sheets = await readFileSheets(request.body);
        return withMemberLock(context, membership, (family) => {
          const nowMs = context.clock.now().getTime();
          return importSheets(family, sheets, request.query, { actor: membership.actor, nowMs });
        });
      },
    ),
  );
}

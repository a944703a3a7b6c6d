import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { BACKUP_LIMITS, createBackupHeader } from '@bank/domain/backup/backupFormat';
import { selectBackupRows } from '@bank/domain/backup/selectBackupRows';
import { TABLE_NAMES } from '@bank/domain/bank/tables';
import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import { readRowPages } from '../bank/readRowPages';
import type { FamilySnapshot } from '../bank/withFamilySnapshot';

function formatLine(value: object): string {
  return `${JSON.stringify(value)}\n`;
}

async function* generateLines(family: FamilySnapshot, now: Date): AsyncGenerator<string> {
  const bank = await family.loadBank({ ...EMPTY_SCOPE, liveTables: ['imports'] });
  const { pageRowCount } = BACKUP_LIMITS;
  let rowCount = 0;
  yield formatLine(createBackupHeader(now.toISOString()));
  for (const table of TABLE_NAMES) {
    const selection = { table, where: () => 'true', orderBy: 'stamp', pageRowCount };
    for await (const page of readRowPages(family, selection)) {
      const rows = selectBackupRows(table, page, bank);
      rowCount += rows.length;
      if (rows.length > 0) yield formatLine({ table, rows });
    }
  }
  yield formatLine({ rowCount });
}

/** Returns the compressed file whole, so a slow client never holds a database connection. */
export function createBackup(family: FamilySnapshot, now: Date): Promise<Buffer> {
  return pipeline(generateLines(family, now), createGzip(), buffer);
}

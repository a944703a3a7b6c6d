import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { BACKUP_LIMITS } from '@bank/domain/backup/backupFormat';
import { refuseDamagedBackup } from '@bank/domain/backup/BackupReader';
import { RefusalError } from '../http/HttpError';

const GZIP_SIGNATURE = '1f8b';
const CHUNK_BYTES = 64 * 1024;

/** Some browsers unpack a download, so the uncompressed form is accepted too. */
function openText(file: Buffer): AsyncIterable<string> {
  const isCompressed = file.toString('hex', 0, 2) === GZIP_SIGNATURE;
  const bytes = isCompressed
    ? createGunzip({ chunkSize: CHUNK_BYTES }).end(file)
    : Readable.from(file, { objectMode: false });
  return bytes.setEncoding('utf8');
}

function parseLine(line: string): unknown {
  try {
    return line.length > BACKUP_LIMITS.lineLength ? undefined : JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** Yields each line's parsed JSON, or undefined for a line that is too long or is not JSON. */
export async function* readBackupLines(file: Buffer): AsyncGenerator<unknown> {
  let pending = '';
  try {
    for await (const chunk of openText(file)) {
      pending += chunk;
      for (let end = pending.indexOf('\n'); end !== -1; end = pending.indexOf('\n')) {
        yield parseLine(pending.slice(0, end));
        pending = pending.slice(end + 1);
      }
      if (pending.length > BACKUP_LIMITS.lineLength) break;
    }
  } catch {
    throw new RefusalError(refuseDamagedBackup('it cannot be unpacked'));
  }
  if (pending !== '') yield parseLine(pending);
}

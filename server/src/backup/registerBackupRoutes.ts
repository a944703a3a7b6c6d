import { BACKUP_FILE_LIMIT } from '@bank/domain/backup/backupFormat';
import { BackupReader } from '@bank/domain/backup/BackupReader';
import { isRefusal } from '@bank/domain/changes/refusal';
import { createMember, type User } from '@bank/domain/family/member';
import { BACKUP_PATH, RESTORE_PATH, restoreResponseSchema } from '@bank/domain/protocol/backup';
import { v7 as createId } from 'uuid';
import type { LockedFamily } from '../bank/withFamilyLock';
import { withFamilySnapshot } from '../bank/withFamilySnapshot';
import { withNewFamily } from '../bank/withNewFamily';
import type { Api } from '../http/Api';
import { RefusalError } from '../http/HttpError';
import { binarySchema, registerUploadRoute, UPLOAD_SCHEMA } from '../http/registerUploadRoute';
import type { ServerContext } from '../ServerContext';
import { getMembership, getUser } from '../sessions/requestIdentity';
import { createBackup } from './createBackup';
import { readBackupLines } from './readBackupLines';

/** Throws `RefusalError`, which rolls back the rows written so far. */
async function restoreBackup(family: LockedFamily, file: Buffer, user: User, now: Date) {
  const reader = new BackupReader(
    { familyId: family.familyId, ownerUserId: user.id },
    now.getTime(),
  );
  for await (const value of readBackupLines(file)) {
    const rows = reader.readLine(value);
    if (isRefusal(rows)) throw new RefusalError(rows);
    await family.writeRows(rows);
  }
  const refusal = reader.finish();
  if (refusal) throw new RefusalError(refusal);

  await family.writeRows({ members: [createMember(user, 'OWNER', now.toISOString())] });
}

export function registerBackupRoutes(api: Api, context: ServerContext): void {
  api.get(
    BACKUP_PATH,
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Download the whole bank as one file',
        produces: ['application/gzip'],
        response: { 200: binarySchema },
      },
    },
    async (request, reply) => {
      const backup = await withFamilySnapshot(context, getMembership(request).familyId, (family) =>
        createBackup(family, context.clock.now()),
      );
      return reply
        .type('application/gzip')
        .header('content-disposition', 'attachment; filename="backup.jsonl.gz"')
        .send(backup);
    },
  );

  registerUploadRoute(api, BACKUP_FILE_LIMIT, (scope) =>
    scope.post(
      RESTORE_PATH,
      {
        config: { access: 'session' },
        schema: {
          summary: 'Create a bank from a backup, for a user who has none',
          ...UPLOAD_SCHEMA,
          response: { 200: restoreResponseSchema },
        },
      },
      async (request) => {
        const user = getUser(request);
        const familyId = createId();
        await withNewFamily(context, { userId: user.id, familyId }, (family) =>
          restoreBackup(family, request.body, user, context.clock.now()),
        );
        return { familyId };
      },
    ),
  );
}

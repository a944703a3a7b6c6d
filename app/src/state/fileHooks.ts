import { BACKUP_FILE_LIMIT } from '@bank/domain/backup/backupFormat';
import type { FileSizeLimit } from '@bank/domain/limits';
import { BACKUP_PATH, RESTORE_PATH, restoreResponseSchema } from '@bank/domain/protocol/backup';
import { EXPORT_PATH } from '@bank/domain/protocol/exports';
import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';
import type { Files } from '../ports';
import { useFamily, useToday } from './bankHooks';
import { usePorts } from './deviceHooks';
import { useSyncNow, useSyncOrThrow } from './syncHooks';
import { useApi } from './useApi';

const TRANSFER_TIMEOUT_MS = 300_000;

export const UPLOAD_REQUEST = {
  method: 'POST',
  headers: { 'Content-Type': 'application/octet-stream' },
  timeoutMs: TRANSFER_TIMEOUT_MS,
} as const;

export interface LoadedFile {
  name: string;
  bytes: ArrayBuffer;
}

/** Resolves to null when the user cancels. An error's message is written for users. */
export async function pickAndLoadFile(
  files: Files,
  limit: FileSizeLimit,
): Promise<LoadedFile | null> {
  const throwUnreadable = (cause: unknown) => {
    throw new Error('This file could not be opened. Try again', { cause });
  };
  const picked = await files.pickFile().catch(throwUnreadable);
  if (!picked) return null;
  if ((picked.sizeBytes ?? 0) > limit.maxBytes) throw new Error(limit.message);
  return { name: picked.name, bytes: await picked.readBytes().catch(throwUnreadable) };
}

/** Joins `parts` without the characters that file systems and URIs reserve. */
function createFileName(...parts: string[]): string {
  return parts.join(' ').replace(/[\s\\/:*?"<>|#%.]+/g, '-');
}

function throwUnsaved(cause: unknown): never {
  throw new Error('The file could not be saved. Try again', { cause });
}

/** The outbox is sent first, so that the file holds this device's latest changes. */
function useSaveDownload() {
  const api = useApi();
  const syncOrThrow = useSyncOrThrow();
  const { files } = usePorts();
  return async (
    request: { path: string; query?: { accountId?: string } },
    file: { name: string; mimeType: string },
  ) => {
    await syncOrThrow();
    const bytes = await api.request({
      ...request,
      method: 'GET',
      responseType: 'arraybuffer',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      schema: z.instanceof(ArrayBuffer),
    });
    await files.saveFile({ ...file, bytes }).catch(throwUnsaved);
  };
}

/** `title` starts the file's name. Without `accountId`, the whole family is exported. */
export function useSaveExport() {
  const saveDownload = useSaveDownload();
  const today = useToday();
  return useMutation({
    mutationFn: ({ title, accountId }: { title: string; accountId?: string }) =>
      saveDownload(
        { path: EXPORT_PATH, query: { accountId } },
        { name: `${createFileName(title, today)}.csv`, mimeType: 'text/csv' },
      ),
  });
}

export function useSaveBackup() {
  const saveDownload = useSaveDownload();
  const name = `${createFileName(useFamily().bankName, 'backup', useToday())}.jsonl.gz`;
  return useMutation({
    mutationFn: () => saveDownload({ path: BACKUP_PATH }, { name, mimeType: 'application/gzip' }),
  });
}

export function usePickBackup() {
  const { files } = usePorts();
  return useMutation({ mutationFn: () => pickAndLoadFile(files, BACKUP_FILE_LIMIT) });
}

export function useRestoreBackup() {
  const api = useApi();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: ({ bytes }: LoadedFile) =>
      api.request({
        ...UPLOAD_REQUEST,
        path: RESTORE_PATH,
        body: bytes,
        schema: restoreResponseSchema,
      }),
    // Also after an error: the bank may exist although its reply was lost.
    onSettled: () => syncNow(),
  });
}

export function usePrintPage() {
  const { files } = usePorts();
  return useMutation({
    mutationFn: ({ title, html }: { title: string; html: string }) =>
      files.printPage({ name: createFileName(title), html }).catch(throwUnsaved),
  });
}

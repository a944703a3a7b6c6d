import { IMPORT_FILE_LIMIT } from '@bank/domain/import/importLimits';
import {
  type ImportFailure,
  importFailureSchema,
  type ImportOptions,
  type ImportResponse,
  importResponseSchema,
  IMPORTS_PATH,
} from '@bank/domain/protocol/imports';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { hasStatus } from '../api/ApiError';
import { usePorts } from './deviceHooks';
import { type LoadedFile, pickAndLoadFile, UPLOAD_REQUEST } from './fileHooks';
import { useSyncNow, useSyncOrThrow } from './syncHooks';
import { useApi } from './useApi';

export type ImportPreview = (ImportResponse & { ok: true }) | (ImportFailure & { ok: false });

/** Repeats the parameter for each item of an array, which axios would name `key[]`. */
function formatQuery(parameters: object): string {
  const pairs = Object.entries(parameters).flatMap(([key, value]) =>
    [value ?? []].flat().map((item) => `${key}=${encodeURIComponent(item)}`),
  );
  return pairs.join('&');
}

/** The outbox is sent first, so that its entries count as duplicates and no month closes on them. */
function useSendImport(file: LoadedFile) {
  const api = useApi();
  const syncOrThrow = useSyncOrThrow();
  return async (options: ImportOptions, dryRun: boolean) => {
    await syncOrThrow();
    const path = `${IMPORTS_PATH}?${formatQuery({ ...options, fileName: file.name, dryRun })}`;
    return api.request({ ...UPLOAD_REQUEST, path, body: file.bytes, schema: importResponseSchema });
  };
}

export function usePickImportFile() {
  const { files } = usePorts();
  return useMutation({ mutationFn: () => pickAndLoadFile(files, IMPORT_FILE_LIMIT) });
}

/** `file` must not change while the calling component is mounted. */
export function useImportPreview(file: LoadedFile, options: ImportOptions) {
  const sendImport = useSendImport(file);
  const mountId = useId();
  return useQuery({
    queryKey: ['importPreview', mountId, options],
    async queryFn(): Promise<ImportPreview> {
      try {
        return { ...(await sendImport(options, true)), ok: true };
      } catch (error) {
        const failure = hasStatus(error, 422) && importFailureSchema.safeParse(error.body).data;
        if (!failure) throw error;
        return { ...failure, ok: false };
      }
    },
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
  });
}

export function usePostImport(file: LoadedFile) {
  const sendImport = useSendImport(file);
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: (options: ImportOptions) => sendImport(options, false),
    onSettled: () => syncNow(),
  });
}

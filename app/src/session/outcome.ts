/** `message` is written for users. */
export interface Failure {
  ok: false;
  message: string;
}

export type Outcome = { ok: true } | Failure;

export const SUCCESS = { ok: true } as const;

export const NOT_SAVED = {
  ok: false,
  reason: 'NOT_SAVED',
  message: "Couldn't save on this device. Check that it has free space, then try again",
} as const;

export const LOCKED = createFailure('Ask a grown-up to unlock the app first');

export function createFailure(message: string): Failure {
  return { ok: false, message };
}

/** Turns a storage error thrown by `write` into a result that a form can show. */
export async function catchStorageError<Result>(
  write: () => Promise<Result>,
): Promise<Result | typeof NOT_SAVED> {
  try {
    return await write();
  } catch {
    return NOT_SAVED;
  }
}

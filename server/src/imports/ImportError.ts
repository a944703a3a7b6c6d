import { describeFailure } from '@bank/domain/import/describeOutcome';
import type { ImportProblem, ImportReading } from '@bank/domain/protocol/imports';
import { HttpError } from '../http/HttpError';

export class ImportError extends HttpError {
  constructor(problems: readonly ImportProblem[], reading: ImportReading | null) {
    const { message, ...details } = describeFailure(problems, reading);
    super(422, message, details);
  }
}

/** The file's bytes cannot be turned into cells. */
export class UnreadableFileError extends ImportError {
  constructor(message: string, line: number | null = null) {
    super([{ line, message }], null);
  }
}

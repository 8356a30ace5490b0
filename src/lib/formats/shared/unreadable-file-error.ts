import { CycleLimitError } from '../../schedule/step-order';

/** A file from which no project can be created. `message` and `reason` are the two lines that the user sees. */
export class UnreadableFileError extends Error {
  readonly reason: string;

  constructor(reason: string) {
    super('This file could not be read');
    this.name = 'UnreadableFileError';
    this.reason = reason;
  }
}

/** Refuses the file with `violation`, the result of a check such as `findCountViolation`, unless that is null. */
export function refuseViolation(violation: string | null): void {
  if (violation !== null) throw new UnreadableFileError(`${violation}.`);
}

/** Returns the scheduler's `CycleLimitError` as a refusal of the file, and any other `error` unchanged. */
export function translateScheduleError(error: unknown): unknown {
  return error instanceof CycleLimitError ? new UnreadableFileError(`${error.message}.`) : error;
}

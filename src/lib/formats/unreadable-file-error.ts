/** A file from which no project can be created. `message` and `reason` are the two lines that the user sees. */
export class UnreadableFileError extends Error {
  readonly reason: string;

  constructor(reason: string) {
    super('This file could not be read');
    this.name = 'UnreadableFileError';
    this.reason = reason;
  }
}

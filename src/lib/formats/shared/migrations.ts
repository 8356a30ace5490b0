import { UnreadableFileError } from './unreadable-file-error';

/** A file that this release cannot open although it is not damaged. It must never be repaired or replaced. */
export class IntactFileError extends UnreadableFileError {}

export class NewerFormatError extends IntactFileError {
  constructor() {
    super('It was saved by a newer version of Ganttfold. Update the app to open it.');
    this.name = 'NewerFormatError';
  }
}

export class MigrationError extends IntactFileError {
  constructor(cause: unknown) {
    super('It was saved by an earlier version of Ganttfold, and could not be converted. The file is unchanged.');
    this.name = 'MigrationError';
    this.cause = cause;
  }
}

/** Converts a document's content to the next version. Throws `UnreadableFileError` when that content is damaged. */
export type Migration = (content: unknown) => unknown;

/** `migrations[0]` converts version 1 to version 2, and so on. */
export function getCurrentVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

/** Converts `content` from `version` to the current version. Throws `UnreadableFileError` or one of its subclasses. */
export function migrateContent(content: unknown, version: unknown, migrations: readonly Migration[]): unknown {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new UnreadableFileError('Its format version is not one that Ganttfold writes.');
  }
  if (version > getCurrentVersion(migrations)) throw new NewerFormatError();
  try {
    return migrations.slice(version - 1).reduce((migrated, migrate) => migrate(migrated), content);
  } catch (error) {
    throw error instanceof UnreadableFileError ? error : new MigrationError(error);
  }
}

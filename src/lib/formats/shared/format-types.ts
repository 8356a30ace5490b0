import type { Job } from '../../jobs/job';
import type { Calendar, IsoDate, Project } from '../../model/types';
import type { FileWarning, ProjectDraft } from './draft';
import type { ColumnMapping } from './table/table-fields';
import type { TableGuesses } from './table/table-guesses';

export type DateOrder = 'dmy' | 'mdy';

/** The user's answers on the import screen. */
export interface ReadOptions extends TableGuesses {
  /** A WHATWG encoding label. */
  encoding?: string;
  /** The phone's BCP 47 language, which suggests the encoding of a format that declares none. */
  languageTag?: string;
  /** The project to read from a file that holds several. */
  projectKey?: string;
  dateOrder?: DateOrder;
  columnMapping?: ColumnMapping;
}

/** Throws `UnreadableFileError`, or one of its subclasses when an answer in `options` would let it continue. */
export type ProjectReader = (bytes: Uint8Array, options: ReadOptions) => Job<ProjectDraft>;

/** A table can leave out the year and the calendar, so its reader needs more than the user's answers. */
export interface DraftReadOptions extends ReadOptions {
  today: IsoDate;
  defaultCalendar: Calendar;
}

/** Any reader, as the import calls it. */
export type DraftReader = (bytes: Uint8Array, options: DraftReadOptions) => Job<ProjectDraft>;

export interface ProjectWriter {
  /** Returns what the format cannot hold of this project; an empty list means that it round-trips without loss. */
  listLosses(project: Project): FileWarning[];
  write(project: Project): Job<Uint8Array>;
}

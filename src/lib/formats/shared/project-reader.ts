import type { Job } from '../../jobs/job';
import type { ProjectDraft } from './draft';
import type { ColumnMapping } from './table/table-fields';

export type DateOrder = 'dmy' | 'mdy';

/** The user's answers on the import screen. */
export interface ReadOptions {
  /** A WHATWG encoding label. */
  encoding?: string;
  dateOrder?: DateOrder;
  columnMapping?: ColumnMapping;
}

/** Throws `UnreadableFileError`, or one of its subclasses when an answer in `options` would let it continue. */
export type ProjectReader = (bytes: Uint8Array, options: ReadOptions) => Job<ProjectDraft>;

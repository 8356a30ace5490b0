import type { Job } from '../../jobs/job';
import type { Project } from '../../model/types';
import type { FileWarning } from './draft';

export interface ProjectWriter {
  /** Returns what the format cannot hold of this project; an empty list means that it round-trips without loss. */
  listLosses(project: Project): FileWarning[];
  write(project: Project): Job<Uint8Array>;
}

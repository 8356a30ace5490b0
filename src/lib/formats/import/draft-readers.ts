import type { FormatId } from '../format-labels';
import { readMspdi } from '../mspdi/read-mspdi';
import type { ProjectReader } from '../project-reader';

export const DRAFT_READERS: Partial<Record<FormatId, ProjectReader>> = {
  mspdi: readMspdi,
};

import type { WorkingTime } from '../../calendar/working-time';
import type { ReaderWarnings } from '../shared/reader-warnings';
import type { TaskField } from './mpx-fields';
import type { FieldReader, MpxDocument } from './mpx-records';
import type { ValueReaders } from './mpx-values';

export interface ReadContext extends ValueReaders {
  document: MpxDocument;
  getField: FieldReader<TaskField>;
  warnings: ReaderWarnings;
  /** True when this app wrote the file, in which some fields then have a narrower meaning. */
  isOwnFile: boolean;
}

export interface TaskReadContext extends ReadContext {
  /** The project's calendar. */
  workingTime: WorkingTime;
}

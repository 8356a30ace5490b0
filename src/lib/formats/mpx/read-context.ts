import type { FileClock } from '../shared/clock/file-clock';
import type { ReaderWarnings } from '../shared/reader-warnings';
import type { TaskField } from './mpx-fields';
import type { FieldReader, MpxDocument } from './mpx-records';
import type { ValueReaders } from './mpx-values';

export interface ReadContext extends FileClock, ValueReaders {
  document: MpxDocument;
  getField: FieldReader<TaskField>;
  warnings: ReaderWarnings;
  /** True when this app wrote the file, in which some fields then have a narrower meaning. */
  isOwnFile: boolean;
}

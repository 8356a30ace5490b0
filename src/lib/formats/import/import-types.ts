import type { EpochDay } from '../../calendar/epoch-day';
import type { Calendar, IdGenerator, IsoDate, Project } from '../../model/types';
import type { FileWarning, ProjectSelection } from '../shared/draft';
import type { ReadOptions } from '../shared/format-types';
import type { TableSummary } from '../shared/table/table-fields';

export interface ImportOptions extends ReadOptions {
  createId: IdGenerator;
  /** The project start when the file has no date at all. */
  today: IsoDate;
  /** The ISO date and time that the project is created at. */
  timestamp: string;
  /** Used when the file states none. */
  defaultCurrency: string;
  /** Used when the file has no calendar. Its longest day then gives the hours per day. */
  defaultCalendar: Calendar;
}

export type DateMode = 'keep' | 'recalculate';

/** A task that does not show the dates stored in the file. A stored day is null when the file has none. */
export interface DateDifference {
  taskId: string;
  name: string;
  storedStartDay: EpochDay | null;
  storedFinishDay: EpochDay | null;
  startDay: EpochDay;
  finishDay: EpochDay;
}

/** The groups are disjoint, and cover the tasks for which the file stores a date. */
export interface DateReport {
  /** Tasks that show the file's dates with no change of their own. */
  matchCount: number;
  /** Tasks that show the file's dates after a change to their duration, constraint or links. */
  adjustedCount: number;
  differences: DateDifference[];
  /** The tasks whose dates the reader guessed at or could not read. */
  uncertainTaskNames: string[];
}

/** The result of one `DateMode`. */
export interface ImportOutcome {
  project: Project;
  dateReport: DateReport;
  warnings: FileWarning[];
}

export interface ImportResult {
  outcomes: Record<DateMode, ImportOutcome>;
  /** False when both modes give the same project, so that there is nothing to choose. */
  doModesDiffer: boolean;
  table?: TableSummary;
  projectSelection?: ProjectSelection;
}

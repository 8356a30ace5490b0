import { createDayIntervals } from '../../model/calendars';
import type { DependencyType } from '../../model/types';

/** A link's `type` is its index here plus 1. */
export const LINK_TYPES: readonly DependencyType[] = ['SS', 'FS', 'FF', 'SF'];

/** The `thirdDate-constraint` that makes `thirdDate` an earliest start. */
export const EARLIEST_START = 1;

/** GanttProject has no hours, so each of its working days is read as a standard one. */
export const HOURS_PER_DAY = 8;
export const FULL_DAY = createDayIntervals(HOURS_PER_DAY);

export const MIN_FILE_ID = 0;

/**
 * An attribute of this app's, which GanttProject ignores. It marks a milestone that is not a start milestone, and holds
 * the date that the app shows for it.
 */
export const MILESTONE_DATE = '@ganttfold-date';

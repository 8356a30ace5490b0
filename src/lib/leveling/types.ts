import type { Instant } from '../calendar/instant';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import type { Project } from '../model/types';
import type { Scenario } from '../schedule/scenario';
import type { ScheduledTask, Step } from '../schedule/types';

export type LevelingMode = 'within-float' | 'finish-may-move';

export interface LevelingOptions {
  mode: LevelingMode;
  /** Null levels every resource. */
  resourceId: string | null;
}

/** One of the calendars that a resource's assignments follow. */
export interface ResourceCalendar {
  /** Unique among the calendars of all resources. */
  index: number;
  workingTime: WorkingTime;
  /** The resource's other calendars that share working time with this one. */
  overlappingCalendars: ResourceCalendar[];
}

/** What one activity needs of one resource, in scaled units. */
export interface Demand {
  resourceIndex: number;
  units: number;
  capacity: number;
  calendar: ResourceCalendar;
  /** The unfinished work's length on `calendar`, from the activity's release. */
  minutes: number;
}

/** The successor starts at least `gapMinutes` after the predecessor starts. Every link type reduces to this. */
export interface Arc {
  /** The index of the activity at the other end. */
  activityIndex: number;
  gapMinutes: number;
}

/**
 * One step of the scheduler's network, with the range of starts that leveling may choose from. Offsets and minutes
 * count on the project's calendar, so on a graph with several calendars they only estimate the instants.
 */
export interface Activity {
  /** The index in `ActivityGraph.activities`. */
  index: number;
  step: Step;
  /** The task before leveling. */
  node: ScheduledTask;
  durationMinutes: number;
  /** The start of the unfinished work before leveling. It reflects the project start, constraints and status date. */
  releaseInstant: Instant;
  releaseOffset: WorkingOffset;
  /** Equal to the release for an activity that cannot move. */
  latestStartInstant: Instant;
  latestStartOffset: WorkingOffset;
  demands: Demand[];
  predecessors: Arc[];
  successors: Arc[];
}

export interface ActivityGraph {
  project: Project;
  /** A working copy of `project`, which each pass over the activities overwrites. */
  scenario: Scenario;
  /** In dependency order. */
  activities: Activity[];
  resourceCount: number;
  resourceCalendarCount: number;
  /** The project's calendar. */
  workingTime: WorkingTime;
  /** Load before the cutoff is not an overload. */
  cutoffInstant: Instant;
  cutoffOffset: WorkingOffset;
  /** Whether every duration, lag and demand counts on `workingTime`, which makes offsets exact. */
  isSingleCalendar: boolean;
  /** When false, every activity starts and ends on a day boundary, so daily and instantaneous load are equal. */
  hasPartialDays: boolean;
  /** The project finish before leveling. */
  finishOffset: WorkingOffset;
}

/** A start for every activity of a graph. It keeps every arc and limit, but may leave overloads. */
export interface Solution {
  /** By activity index. */
  startOffsets: WorkingOffset[];
  /** By activity index. Null on a single calendar, where the offsets determine them. */
  startInstants: Instant[] | null;
  /** The activities that found no free start within their limits. */
  conflictIndexes: number[];
  /** The work over capacity that those activities add. */
  excessWork: number;
  finishOffset: WorkingOffset;
  movedCount: number;
}

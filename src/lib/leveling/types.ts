import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import type { Step } from '../schedule/types';

export type LevelingMode = 'within-float' | 'finish-may-move';

export interface LevelingOptions {
  mode: LevelingMode;
  /** Null levels every resource. */
  resourceId: string | null;
}

/** What one activity needs of one resource, in scaled units. */
export interface Demand {
  resourceIndex: number;
  units: number;
  capacity: number;
}

/** The successor starts at least `gapMinutes` after the predecessor starts. Every link type reduces to this. */
export interface Arc {
  /** The index of the activity at the other end. */
  activityIndex: number;
  gapMinutes: number;
}

/** One step of the scheduler's network, with the range of starts that leveling may choose from. */
export interface Activity {
  /** The index in `ActivityGraph.activities`. */
  index: number;
  step: Step;
  durationMinutes: number;
  /** The start before leveling. It already reflects the project start, constraints and status date. */
  releaseOffset: WorkingOffset;
  /** Equal to `releaseOffset` for an activity that cannot move. */
  latestStartOffset: WorkingOffset;
  demands: Demand[];
  predecessors: Arc[];
  successors: Arc[];
}

export interface ActivityGraph {
  /** In dependency order. */
  activities: Activity[];
  resourceCount: number;
  workingTime: WorkingTime;
  /** Load before this instant, the status date, is not an overload. */
  countedFromOffset: WorkingOffset;
  /** When false, every activity starts and ends on a day boundary, so daily and instantaneous load are equal. */
  hasPartialDays: boolean;
  /** The project finish before leveling. */
  finishOffset: WorkingOffset;
}

import type { EpochDay } from '../../calendar/epoch-day';
import type { Instant } from '../../calendar/instant';
import type { Project } from '../../model/types';
import type { Link, Schedule, ScheduledTask } from '../../schedule/types';

/** What every check reads. */
export interface QualityScope {
  project: Project;
  schedule: Schedule;
  referenceDay: EpochDay;
  cutoffInstant: Instant;
  /** The unfinished tasks and milestones, without inactive and spanning ones. */
  openNodes: ScheduledTask[];
  /** The links into unfinished work, without those of inactive and spanning tasks. */
  openLinks: Link[];
}

export interface Measurement {
  /** In the unit of the check's limit. */
  value: number;
  /** The tasks that count against the check. */
  nodes: ScheduledTask[];
}

export interface NotApplicable {
  /** A sentence for users. */
  reason: string;
}

export interface QualityLimit {
  /** A `flag` is 1 for yes and 0 for no. */
  unit: 'percent' | 'count' | 'index' | 'flag';
  bound: 'max' | 'min';
  value: number;
}

export interface QualityCheck {
  id: string;
  title: string;
  meaning: string;
  limit: QualityLimit;
  measure(scope: QualityScope): Measurement | NotApplicable;
}

export type QualityResult =
  | ({ check: QualityCheck; status: 'passed' | 'failed' } & Measurement)
  | ({ check: QualityCheck; status: 'not-applicable' } & NotApplicable);

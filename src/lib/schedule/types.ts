import type { EpochDay } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import type { Dependency, Task } from '../model/types';

/** A dependency resolved to the tasks at its ends. It is also the driver of a task whose date it sets. */
export interface Link {
  kind: 'link';
  dependency: Dependency;
  predecessor: ScheduledTask;
  successor: ScheduledTask;
  lagMinutes: number;
  isFromFinish: boolean;
  isToFinish: boolean;
}

/**
 * What sets a task's date. A link's successor and a constraint's owner may be an ancestor of the driven task.
 * A summary is driven by its earliest or latest child.
 */
export type Driver =
  | Link
  | { kind: 'constraint'; owner: ScheduledTask }
  | { kind: 'child'; child: ScheduledTask }
  | { kind: 'project-start' | 'status-date' | 'leveling' | 'alap' | 'actual' };

/** A task with its links and calculated values. Only the passes write to it. */
export interface ScheduledTask {
  /** The index in `Project.tasks` and `Schedule.tasks`. */
  index: number;
  task: Task;
  parent: ScheduledTask | null;
  children: ScheduledTask[];
  isSummary: boolean;
  /** Sorted by predecessor index. Links ignored to break a cycle are in neither list. */
  incomingLinks: Link[];
  outgoingLinks: Link[];
  /** For a summary, the working time from its start to its finish. */
  durationMinutes: number;

  startOffset: WorkingOffset;
  finishOffset: WorkingOffset;
  /** The days to show. They can be non-working days when actual dates set them. */
  startDay: EpochDay;
  finishDay: EpochDay;
  driver: Driver;
  /** Differs from `driver` only for a summary, and for started work whose finish something else sets. */
  finishDriver: Driver;
  /**
   * The earliest start that the project start, links, SNET and FNET allow, before anything overrides it.
   * For a summary, the bound that it passes to its descendants.
   */
  boundOffset: WorkingOffset;
  boundDriver: Driver;
  /** The part of `levelingDelayDays` that took effect. */
  levelingDelayMinutes: number;

  lateStartOffset: WorkingOffset;
  lateFinishOffset: WorkingOffset;
  /** Null for completed work. */
  totalFloatMinutes: number | null;
  freeFloatMinutes: number | null;
  isCritical: boolean;
  /** Rolled up for a summary. */
  percentComplete: number;
}

/** A loop of links, with the one link that the scheduler ignores to break it. */
export interface Cycle {
  /** In dependency order, each task once. */
  taskIndexes: number[];
  ignoredLink: Link;
}

/**
 * One unit of a pass. A task or milestone is one `task` step. A summary is a `bound` step before its descendants,
 * which collects the links into it, and a `roll-up` step after them, which the links out of it read.
 */
export interface Step {
  kind: 'task' | 'bound' | 'roll-up';
  node: ScheduledTask;
}

/** The dependency graph of a project, and the values that the passes share. */
export interface Network {
  workingTime: WorkingTime;
  /** In outline order, parallel to `Project.tasks`. */
  tasks: ScheduledTask[];
  /** In dependency order. */
  steps: Step[];
  cycles: Cycle[];
  projectStartOffset: WorkingOffset;
  /** The start of the status date, or -Infinity when none is applied. */
  statusOffset: WorkingOffset;
}

export interface Schedule extends Network {
  /** The earliest start and latest finish of any task; the project start when there are no tasks. */
  startDay: EpochDay;
  finishDay: EpochDay;
  finishOffset: WorkingOffset;
  percentComplete: number;
}

import type { EpochDay } from '../calendar/epoch-day';
import type { Instant } from '../calendar/instant';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import type { DatedConstraint, Dependency, ScheduleOptions, Task } from '../model/types';

/** A dependency resolved to task indexes. It is also the driver of a task whose date it sets. */
export interface Link {
  readonly kind: 'link';
  readonly dependency: Dependency;
  /** For a driver that bypasses inactive tasks, this is not the predecessor of `dependency`. */
  readonly predecessorIndex: number;
  readonly successorIndex: number;
  readonly lagMinutes: number;
  readonly isElapsed: boolean;
  readonly isFromFinish: boolean;
  readonly isToFinish: boolean;
}

/**
 * What sets a task's date. A link's successor and the owner of a constraint or pin may be an ancestor of the driven
 * task. A summary is driven by its earliest or latest child.
 */
export type Driver =
  | Link
  | { readonly kind: 'constraint'; readonly owner: ScheduledTask; readonly constraint: DatedConstraint }
  | { readonly kind: 'pinned'; readonly owner: ScheduledTask }
  | { readonly kind: 'child'; readonly child: ScheduledTask }
  | { readonly kind: 'project-start' | 'status-date' | 'leveling' | 'alap' | 'actual' | 'remaining-work' | 'span' };

/** The calendars of a task. Tasks with the same calendars share one object. */
export interface Timing {
  /** The task's own calendar, or the project's. Lags count on it. */
  readonly calendarTime: WorkingTime;
  /** The calendar of its assignments when they all have the same one, and otherwise `calendarTime`. */
  readonly workingTime: WorkingTime;
  /** The calendars of its assignments when they differ, and otherwise null. */
  readonly assignmentTimes: readonly WorkingTime[] | null;
  /**
   * What the task's offsets count: `workingTime` when its duration is a fixed number of those minutes, and otherwise
   * `ELAPSED_TIME`, as for a summary, a milestone and an elapsed duration.
   */
  readonly axis: WorkingTime;
  /** Whether a link between two tasks with this timing can add its lag to their offsets, with no conversion. */
  readonly isLagOnAxis: boolean;
  /** `Network.cutoffInstant` on `axis`. */
  readonly cutoffOffset: WorkingOffset;
}

/** A task with its links and calculated values. */
export interface ScheduledTask {
  /** The index in `Project.tasks` and `Schedule.tasks`. */
  readonly index: number;
  readonly task: Task;
  readonly parent: ScheduledTask | null;
  readonly children: readonly ScheduledTask[];
  readonly isSummary: boolean;
  /** False for an inactive task, the descendants of one, and a summary of nothing else. */
  readonly isActive: boolean;
  /** Sorted by predecessor index. Links ignored to break a cycle are in neither list. */
  readonly incomingLinks: readonly Link[];
  readonly outgoingLinks: readonly Link[];
  readonly timing: Timing;
  /** Clock minutes for an elapsed duration. For a summary or a spanning task, the working time between its dates. */
  readonly durationMinutes: number;
  /** The stored remaining work, or else the part of the duration that the percent leaves. */
  readonly remainingMinutes: number;

  readonly startInstant: Instant;
  readonly finishInstant: Instant;
  /**
   * For unfinished work, when its remainder starts. For completed work, the bound that retained logic passes through
   * it, or -Infinity.
   */
  readonly resumeInstant: Instant;
  /** The days to show. They can be non-working days. */
  readonly startDay: EpochDay;
  readonly finishDay: EpochDay;
  readonly driver: Driver;
  /** Differs from `driver` only for a summary, and for started work whose finish something else sets. */
  readonly finishDriver: Driver;
  /** The part of `levelingDelayDays` that its constraints allow. */
  readonly levelingDelayMinutes: number;

  /** On `timing.workingTime`. Null for completed, inactive and spanning tasks. */
  readonly totalFloatMinutes: number | null;
  readonly isCritical: boolean;
  /** Rolled up for a summary. */
  readonly percentComplete: number;

  // Offsets count on `timing.axis`, so they compare only between tasks with the same axis.
  readonly startOffset: WorkingOffset;
  readonly finishOffset: WorkingOffset;
  /** Set only for unstarted work that has float. */
  readonly lateStartOffset: WorkingOffset;
  /**
   * The earliest start that the project start, links, SNET and FNET allow, before anything overrides it.
   * For a summary, the bound that it passes to its descendants.
   */
  readonly boundOffset: WorkingOffset;
  readonly boundDriver: Driver;
}

/** A loop of links, with the one link that the scheduler ignores to break it. */
export interface Cycle {
  /** In dependency order, each task once. */
  readonly taskIndexes: readonly number[];
  readonly ignoredLink: Link;
}

/**
 * One unit of a pass. A task or milestone is one `task` step. A summary is a `bound` step before its descendants,
 * which collects the links into it, and a `roll-up` step after them, which the links out of it read.
 */
export interface Step {
  readonly kind: 'task' | 'bound' | 'roll-up';
  readonly taskIndex: number;
}

/** What follows from the outline and the links alone. Lists are by task index. */
export interface Graph {
  /** In dependency order. */
  readonly steps: readonly Step[];
  readonly cycles: readonly Cycle[];
  readonly incomingLinks: readonly (readonly Link[])[];
  readonly outgoingLinks: readonly (readonly Link[])[];
  /** The links that set dates: none out of a spanning task, and those out of an inactive one bypass it. */
  readonly drivingLinks: readonly (readonly Link[])[];
  /** `drivingLinks` by predecessor, without those into inactive and spanning tasks. */
  readonly drivenLinks: readonly (readonly Link[])[];
  readonly activeFlags: readonly boolean[];
  /** False for inactive and spanning tasks, and for a summary of nothing else. */
  readonly drivingFlags: readonly boolean[];
  readonly isEveryTaskDriving: boolean;
  readonly spanningIndexes: readonly number[];
  /** Whether any link leads into a summary. */
  readonly hasSummaryLinks: boolean;
}

/** The tasks of a project on its graph, with the values that the passes share. */
export interface Network<Node extends ScheduledTask = ScheduledTask> {
  readonly graph: Graph;
  /** In outline order, parallel to `Project.tasks`. */
  readonly tasks: readonly Node[];
  /** The project's calendar. */
  readonly workingTime: WorkingTime;
  readonly hoursPerDay: number;
  readonly options: ScheduleOptions;
  readonly projectStartInstant: Instant;
  /** Infinity when the project has no "Finish by". */
  readonly finishByInstant: Instant;
  /** The instant of the status date, or -Infinity when none is applied. */
  readonly cutoffInstant: Instant;
}

/** The earliest start and latest finish of the tasks that drive dates; the project start when there are none. */
export interface Extent {
  readonly startInstant: Instant;
  readonly finishInstant: Instant;
  readonly startDay: EpochDay;
  readonly finishDay: EpochDay;
}

export interface Schedule extends Network, Extent {
  readonly percentComplete: number;
}

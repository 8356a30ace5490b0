import type { DatedConstraint, Resource, StoredDate } from '../../model/types';
import type { Cycle, Driver, Link, ScheduledTask } from '../../schedule/types';
import type { Overload } from '../resource-load';

export type DateLimit = DatedConstraint | { type: 'deadline' | 'finish-by'; date: StoredDate };

export interface ConstraintConflict {
  code: 'constraint-conflict';
  severity: 'error';
  node: ScheduledTask;
  /** The date that cannot be met. For `finish-by`, `node` is the task that ends last. */
  limit: DateLimit;
  overrunDays: number;
  cause: Driver;
}

/** A finding about a plan. It holds data only; `describeDiagnostic` writes its sentence when it is shown. */
export type Diagnostic =
  | ConstraintConflict
  | { code: 'dependency-cycle'; severity: 'error'; node: ScheduledTask; cycle: Cycle }
  | { code: 'resource-overload'; severity: 'warning'; overload: Overload }
  | { code: 'pin-breaks-link'; severity: 'warning'; node: ScheduledTask; link: Link }
  | { code: 'no-shared-time'; severity: 'warning'; node: ScheduledTask; resource: Resource }
  | { code: 'actual-after-status-date' | 'unlinked-task'; severity: 'warning'; node: ScheduledTask };

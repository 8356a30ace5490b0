import type { Cycle, Driver, ScheduledTask } from '../../schedule/types';
import type { Overload } from '../resource-load';

export interface ConstraintConflict {
  code: 'constraint-conflict';
  severity: 'error';
  node: ScheduledTask;
  /** Which of the task's two date limits cannot be met. */
  limit: 'constraint' | 'deadline';
  overrunMinutes: number;
  cause: Driver;
}

/** A finding about a plan. It holds data only; `describeDiagnostic` writes its sentence when it is shown. */
export type Diagnostic =
  | ConstraintConflict
  | { code: 'dependency-cycle'; severity: 'error'; node: ScheduledTask; cycle: Cycle }
  | { code: 'resource-overload'; severity: 'warning'; overload: Overload }
  | { code: 'actual-after-status-date' | 'unlinked-task'; severity: 'warning'; node: ScheduledTask };

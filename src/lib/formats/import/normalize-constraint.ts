import { isDatedConstraint, isFinishConstraint } from '../../model/records';
import { SUMMARY_CONSTRAINT_TYPES, type ConstraintType, type StoredDate, type Task } from '../../model/types';
import type { DraftTask } from '../shared/draft';
import type { ValueRepairs } from './value-repairs';

type Constraints = Pick<Task, 'constraintType' | 'constraintDate' | 'secondConstraint'>;

const NO_CONSTRAINTS: Constraints = { constraintType: 'ASAP', constraintDate: null, secondConstraint: null };

export function normalizeConstraints(task: DraftTask, isSummary: boolean, repairs: ValueRepairs): Constraints {
  const { name, constraintType = 'ASAP' } = task;
  function repairConstraintDate(type: ConstraintType, date: StoredDate | undefined): StoredDate | null {
    if (!isDatedConstraint(type)) return null;
    const repairedDate = isFinishConstraint(type)
      ? repairs.repairFinishDate(date, name, task.start)
      : repairs.repairDate(date, name);
    if (repairedDate === undefined) repairs.warnings.add('constraint-without-date', name);
    return repairedDate ?? null;
  }

  if (isSummary && !SUMMARY_CONSTRAINT_TYPES.includes(constraintType)) {
    repairs.warnings.add('summary-constraint', name);
    return NO_CONSTRAINTS;
  }
  const constraintDate = repairConstraintDate(constraintType, task.constraintDate);
  const second = isSummary ? undefined : task.secondConstraint;
  const secondDate = second === undefined ? null : repairConstraintDate(second.type, second.date);
  return {
    constraintType: isDatedConstraint(constraintType) && constraintDate === null ? 'ASAP' : constraintType,
    constraintDate,
    secondConstraint: secondDate === null ? null : { type: second!.type, date: secondDate },
  };
}

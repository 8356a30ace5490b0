import { toEpochDay } from '../../calendar/epoch-day';
import type { WorkingTime } from '../../calendar/working-time';
import { isDatedConstraint, isFinishConstraint } from '../../model/records';
import { SUMMARY_CONSTRAINT_TYPES, type ConstraintType, type Task, type TaskType } from '../../model/types';
import type { DraftDate, DraftTask } from '../shared/draft';
import { isAtDayEnd, resolveFinish, resolvePoint, resolveStart, toSupportedDate } from './draft-instants';
import type { ValueRepairs } from './value-repairs';

type Constraint = Pick<Task, 'constraintType' | 'constraintDate'>;

const NO_CONSTRAINT: Constraint = { constraintType: 'ASAP', constraintDate: null };

/** The constraint that bounds the other end of a task in the same way. */
const OPPOSITE_TYPES: Partial<Record<ConstraintType, ConstraintType>> = {
  SNET: 'FNET',
  SNLT: 'FNLT',
  MSO: 'MFO',
  FNET: 'SNET',
  FNLT: 'SNLT',
  MFO: 'MSO',
};

/** A milestone keeps the constraint's day, and takes the type that names the same end of that day as the file's time. */
function getMilestoneConstraintType(workingTime: WorkingTime, type: ConstraintType, date: DraftDate): ConstraintType {
  const isAtOppositeEnd = isFinishConstraint(type)
    ? date.workedMinutes === 0 && workingTime.getDayMinutes(toEpochDay(date.date)) > 0
    : isAtDayEnd(workingTime, resolvePoint(workingTime, date));
  return isAtOppositeEnd ? OPPOSITE_TYPES[type]! : type;
}

export function normalizeConstraint(
  { name, constraintType = 'ASAP', constraintDate }: DraftTask,
  taskType: TaskType,
  workingTime: WorkingTime,
  { warnings }: ValueRepairs,
): Constraint {
  if (taskType === 'summary' && !SUMMARY_CONSTRAINT_TYPES.includes(constraintType)) {
    warnings.add('summary-constraint', name);
    return NO_CONSTRAINT;
  }
  if (!isDatedConstraint(constraintType)) return { constraintType, constraintDate: null };
  if (constraintDate === undefined) {
    warnings.add('constraint-without-date', name);
    return NO_CONSTRAINT;
  }
  if (taskType === 'milestone') {
    const milestoneType = getMilestoneConstraintType(workingTime, constraintType, constraintDate);
    return { constraintType: milestoneType, constraintDate: constraintDate.date };
  }
  const resolveDate = isFinishConstraint(constraintType) ? resolveFinish : resolveStart;
  return { constraintType, constraintDate: toSupportedDate(resolveDate(workingTime, constraintDate).day) };
}

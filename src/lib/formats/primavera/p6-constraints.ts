import { isFixedConstraint, isLowerBoundConstraint } from '../../model/records';
import type { ConstraintType, DatedConstraint, StoredDate } from '../../model/types';
import type { DraftTask } from '../shared/draft';
import type { ExternalBounds } from './p6-links';
import { parseConstraintType } from './p6-keywords';
import type { P6Activity } from './p6-records';
import type { P6Warnings } from './p6-warnings';

type ConstraintFields = Pick<DraftTask, 'constraintType' | 'constraintDate' | 'secondConstraint' | 'deadline'>;

/** The order in which constraints take a task's two fields: those that move dates come first. */
const PRIORITY: ConstraintType[] = ['MSO', 'MFO', 'SNET', 'FNET', 'SNLT', 'FNLT'];

/** "Start on" and "Finish on" never override a link, so each is a pair of bounds. */
function listBounds(typeText: string | undefined, date: StoredDate | undefined): DatedConstraint[] {
  const type = parseConstraintType(typeText);
  if (type === undefined || type === 'ALAP' || date === undefined) return [];
  const types: ConstraintType[] =
    type === 'start-on' ? ['SNET', 'SNLT'] : type === 'finish-on' ? ['FNET', 'FNLT'] : [type];
  return types.map((boundType) => ({ type: boundType, date }));
}

/** A second constraint that delays an activity overrides a mandatory one, which is then a pair of bounds too. */
function splitFixedConstraint({ type, date }: DatedConstraint): DatedConstraint[] {
  return isFixedConstraint(type) ? listBounds(type === 'MSO' ? 'Start On' : 'Finish On', date) : [{ type, date }];
}

/** Keeps the tightest constraint of each type, in the order of `PRIORITY`. */
function mergeConstraints(constraints: DatedConstraint[]): DatedConstraint[] {
  return PRIORITY.flatMap((type) => {
    const dates = constraints.filter((constraint) => constraint.type === type).map(({ date }) => date);
    const date = dates.sort().at(isLowerBoundConstraint(type) ? -1 : 0);
    return date === undefined ? [] : [{ type, date }];
  });
}

/** Fits the constraints of `activity`, and the bounds from other projects, into two constraints and a deadline. */
export function readConstraints(
  activity: P6Activity,
  external: ExternalBounds,
  warnings: P6Warnings,
): ConstraintFields {
  const isAlap = parseConstraintType(activity.constraintType) === 'ALAP';
  let bounds = [
    ...listBounds(activity.constraintType, activity.constraintDate),
    ...listBounds(activity.secondConstraintType, activity.secondConstraintDate),
  ];
  const delayingCount = bounds.filter(({ type }) => isFixedConstraint(type) || isLowerBoundConstraint(type)).length;
  if (delayingCount + Number(isAlap) > 1) bounds = bounds.flatMap(splitFixedConstraint);
  if (external.earlyStart !== undefined) bounds.push({ type: 'SNET', date: external.earlyStart });
  // P6 lets no constraint delay work that has started.
  if (activity.actualStart !== undefined) bounds = bounds.filter(({ type }) => type !== 'FNET');
  if (bounds.length === 0) return { constraintType: isAlap ? 'ALAP' : undefined, deadline: external.lateFinish };

  const constraints = mergeConstraints(bounds);
  const first = isAlap ? undefined : constraints.shift();
  const secondConstraint = constraints.shift();
  // When links override constraints, FNLT has the effect of a deadline.
  if (constraints.some(({ type }) => type !== 'FNLT')) warnings.add('extra-constraint', activity.name);
  const deadline = [constraints.find(({ type }) => type === 'FNLT')?.date, external.lateFinish].sort()[0];
  return { constraintType: first?.type ?? 'ALAP', constraintDate: first?.date, secondConstraint, deadline };
}

import { getEarlierDate } from '../../calendar/epoch-day';
import type { WorkingOffset } from '../../calendar/working-time';
import { LIMITS } from '../../model/limits';
import type { ConstraintType } from '../../model/types';
import { getLinkStartOffset } from '../../schedule/bounds';
import { runForwardStep } from '../../schedule/forward-pass';
import type { ScheduledTask, Step } from '../../schedule/types';
import { isAtDayEnd, toSupportedDate } from './draft-instants';
import type { NetworkEditor } from './rewrite-project';
import { showsStoredDates, type StoredDates } from './stored-dates';

/** One change to a task that does not show its stored dates. It does nothing where it cannot help. */
type Adjustment = (editor: NetworkEditor, node: ScheduledTask, stored: StoredDates) => void;

function getTargetOffset(node: ScheduledTask, { start, finish }: StoredDates): WorkingOffset {
  if (node.task.actualStart !== null) return node.startOffset;
  return start?.offset ?? finish!.offset - node.durationMinutes;
}

/** Gives the task the duration that takes it from `startOffset` to its stored finish day. */
function fitDuration(
  editor: NetworkEditor,
  node: ScheduledTask,
  stored: StoredDates,
  startOffset: WorkingOffset,
): void {
  const { workingTime } = editor.network;
  const { start, finish } = stored;
  if (start === null || finish === null || finish.offset <= Math.max(startOffset, start.offset)) return;
  const finishDay = workingTime.getFinishDay(startOffset + node.durationMinutes);
  if (node.durationMinutes > 0 && finishDay === workingTime.getFinishDay(finish.offset)) return;
  const durationDays = Math.min(LIMITS.durationDays, workingTime.toDays(finish.offset - startOffset));
  editor.updateTask(node, { type: 'task', durationDays });
}

/** Reduces the lag of each link that does not let `node` start at `startOffset`. */
export function reduceLags(editor: NetworkEditor, node: ScheduledTask, startOffset: WorkingOffset): void {
  for (const link of node.incomingLinks) {
    // An actual start already overrides the links to the start.
    if (node.task.actualStart !== null && !link.isToFinish) continue;
    const excessMinutes = getLinkStartOffset(link, node.durationMinutes) - startOffset;
    const lagDays = editor.network.workingTime.toDays(link.lagMinutes - excessMinutes);
    if (excessMinutes > 0 && lagDays >= -LIMITS.lagDays) editor.setLagDays(link, lagDays);
  }
}

/** Replaces the constraint of `node`. A replaced FNLT becomes the deadline. */
export function replaceConstraint(
  editor: NetworkEditor,
  node: ScheduledTask,
  constraintType: ConstraintType,
  day: number | null,
): void {
  const { task } = node;
  const deadline =
    task.constraintType === 'FNLT'
      ? getEarlierDate(task.constraintDate!, task.deadline ?? task.constraintDate!)
      : task.deadline;
  editor.updateTask(node, { constraintType, constraintDate: day === null ? null : toSupportedDate(day), deadline });
}

/** Puts `node` on its stored day with `startType`, or with `finishType` for a milestone at the end of that day. */
function constrainToStoredDay(
  editor: NetworkEditor,
  node: ScheduledTask,
  stored: StoredDates,
  [startType, finishType]: [ConstraintType, ConstraintType],
): void {
  const { workingTime } = editor.network;
  if (node.durationMinutes === 0 && stored.finish !== null && isAtDayEnd(workingTime, stored.finish)) {
    replaceConstraint(editor, node, finishType, stored.finish.day);
  } else {
    replaceConstraint(editor, node, startType, workingTime.getStartDay(getTargetOffset(node, stored)));
  }
}

/** Returns a negative number when `node` starts on a day before its stored one, and a positive one when after. */
function compareStartDay({ network }: NetworkEditor, node: ScheduledTask, stored: StoredDates): number {
  if (node.task.actualStart !== null) return 0;
  const targetOffset = getTargetOffset(node, stored);
  if (node.durationMinutes === 0) return node.startOffset - targetOffset;
  return node.startDay - network.workingTime.getStartDay(targetOffset);
}

const takeStoredDuration: Adjustment = (editor, node, stored) =>
  fitDuration(editor, node, stored, getTargetOffset(node, stored));

const refitLevelingDelay: Adjustment = (editor, node, stored) => {
  if (node.levelingDelayMinutes === 0) return;
  const delayMinutes = node.levelingDelayMinutes + getTargetOffset(node, stored) - node.startOffset;
  editor.updateTask(node, { levelingDelayDays: editor.network.workingTime.toDays(Math.max(0, delayMinutes)) });
};

const dropOverridingConstraint: Adjustment = (editor, node, stored) => {
  const { finishDriver } = node;
  const isOwnConstraint = finishDriver.kind === 'constraint' && finishDriver.owner === node;
  const isTooLate = node.task.actualStart !== null || compareStartDay(editor, node, stored) > 0;
  if (isOwnConstraint && isTooLate) replaceConstraint(editor, node, 'ASAP', null);
};

const delayStart: Adjustment = (editor, node, stored) => {
  if (compareStartDay(editor, node, stored) < 0) constrainToStoredDay(editor, node, stored, ['SNET', 'FNET']);
};

const advanceStart: Adjustment = (editor, node, stored) => reduceLags(editor, node, getTargetOffset(node, stored));

const fixStart: Adjustment = (editor, node, stored) => {
  const isAfterStatusDate = getTargetOffset(node, stored) >= editor.network.statusOffset;
  if (isAfterStatusDate && compareStartDay(editor, node, stored) > 0) {
    constrainToStoredDay(editor, node, stored, ['MSO', 'MFO']);
  }
};

// Constraints hold no time of day, so a task that started during its day can now start earlier on that day.
const stretchToStoredFinish: Adjustment = (editor, node, stored) => {
  if (compareStartDay(editor, node, stored) === 0) fitDuration(editor, node, stored, node.startOffset);
};

/** From the change that keeps most of the file's logic to the one that keeps least. */
const ADJUSTMENTS = [
  takeStoredDuration,
  refitLevelingDelay,
  dropOverridingConstraint,
  delayStart,
  advanceStart,
  fixStart,
  stretchToStoredFinish,
  // Stretching a task that a link holds by its finish moves its start earlier instead.
  delayStart,
  stretchToStoredFinish,
];

/** Changes the task of `step`, whose dates are calculated, until it shows `stored` or nothing more can be tried. */
export function adjustTask(editor: NetworkEditor, step: Step, stored: StoredDates): void {
  const { network } = editor;
  // Actual dates fix both ends of finished work, and the one date of a started milestone.
  const { task, durationMinutes } = step.node;
  if (task.actualFinish !== null || (task.actualStart !== null && durationMinutes === 0)) return;
  for (const applyAdjustment of ADJUSTMENTS) {
    if (showsStoredDates(network.workingTime, step.node, stored)) return;
    applyAdjustment(editor, step.node, stored);
    runForwardStep(network, step);
  }
}

import { describeFinishChange, type FinishChange } from '../analysis/finish-change';
import { moveTaskToDate, setTaskDuration } from '../edits/task-dates';
import { tryEdit } from '../edits/try-edit';
import { getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { describeReplacedConstraint, findMoveObstacle } from '../explain/move-outcome';
import type { Schedule, ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatCount, formatShortDays } from '../text/quantities';
import { getDragTarget, type BarDrag, type DragKind } from './bar-drag';
import { getBarSpan } from './bar-spans';
import type { DaySpan } from './time-scale';

/** What releasing a drag would do, in the user's words. */
export interface DragImpact {
  /** `blocked` when something holds the task; otherwise the change in the project finish. */
  outcome: FinishChange['outcome'] | 'blocked';
  title: string;
  detail: string;
  /** Where the bar would end up. */
  span: DaySpan;
  /** The bar's new start, or its new duration and finish. */
  barLabel: string;
}

function countMovedTasks(before: Schedule, after: Schedule): number {
  return after.tasks.filter(
    ({ index, isSummary, startInstant, finishInstant }) =>
      !isSummary &&
      (startInstant !== before.tasks[index].startInstant || finishInstant !== before.tasks[index].finishInstant),
  ).length;
}

function describeBar(
  { workingTime }: Schedule,
  node: ScheduledTask,
  kind: DragKind,
  format: DisplayFormat,
): Pick<DragImpact, 'span' | 'barLabel'> {
  const barLabel =
    kind === 'move'
      ? format.formatDay(node.startDay)
      : `${formatShortDays(node.task.durationDays)} · ends ${format.formatDay(node.finishDay)}`;
  return { span: getBarSpan(workingTime, node), barLabel };
}

/** Reschedules a copy of `project` as if `drag` were released now. */
export function getDragImpact(project: Project, drag: BarDrag, format: DisplayFormat): DragImpact {
  const { taskId, kind } = drag;
  const taskIndex = getTaskIndex(project, taskId);
  const before = getSchedule(project);
  const target = getDragTarget(project, drag);
  const result = tryEdit(project, () => {
    if (target === null) return project;
    return target.kind === 'move'
      ? moveTaskToDate(project, taskId, target.date)
      : setTaskDuration(project, taskId, target.durationDays);
  });
  if (!result.ok) {
    const { message, detail } = result.error;
    const bar = describeBar(before, before.tasks[taskIndex], kind, format);
    return { ...bar, outcome: 'blocked', title: message, detail: detail ?? '' };
  }

  const after = result.schedule;
  const bar = describeBar(after, after.tasks[taskIndex], kind, format);
  const isMove = target?.kind === 'move';
  const obstacle = isMove ? findMoveObstacle(result.project, taskId, format) : null;
  if (obstacle !== null) return { ...bar, outcome: 'blocked', title: 'It can’t start on that day', detail: obstacle };

  const movedCount = countMovedTasks(before, after);
  const replacedConstraint = isMove ? describeReplacedConstraint(project.tasks[taskIndex], format) : null;
  const details = [
    format.formatDay(after.finishDay),
    movedCount === 0 ? 'no tasks move' : formatCount(movedCount, 'task moves', 'tasks move'),
    replacedConstraint !== null && `replaces “${replacedConstraint}”`,
  ];
  return { ...bar, ...describeFinishChange(before, after), detail: details.filter(Boolean).join(' · ') };
}

import {
  describeFinish,
  describeMoves,
  getFinishOutcome,
  type FinishOutcome,
} from '../analysis/impact/describe-impact';
import { describeLosses } from '../analysis/impact/describe-losses';
import { getEditImpact } from '../analysis/impact/edit-impact';
import { planTaskMove } from '../edits/plan-task-move';
import { setTaskDuration } from '../edits/task-dates';
import { tryEdit } from '../edits/try-edit';
import { getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Schedule, ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatShortLength } from '../text/format-duration';
import { getDragTarget, type BarDrag, type DragKind } from './bar-drag';
import { getBarSpan } from './bar-spans';
import type { DaySpan } from './time-scale';

/** What releasing a drag would do, in the user's words. */
export interface DragImpact {
  /** `blocked` when the edit is refused; otherwise the change in the project finish. */
  outcome: FinishOutcome | 'blocked';
  title: string;
  detail: string;
  /** The bar's span after the release. */
  span: DaySpan;
  /** The bar's new start, or its new duration and finish. */
  barLabel: string;
}

function describeBar(
  schedule: Schedule,
  node: ScheduledTask,
  kind: DragKind,
  format: DisplayFormat,
): Pick<DragImpact, 'span' | 'barLabel'> {
  const barLabel =
    kind === 'move'
      ? format.formatDay(node.startDay)
      : `${formatShortLength(schedule, node.task.durationDays, node.task.isElapsed)} · ends ${format.formatDay(node.finishDay)}`;
  return { span: getBarSpan(schedule.workingTime, node), barLabel };
}

/** Reschedules a copy of `project` as if `drag` were released now. */
export function getDragImpact(project: Project, drag: BarDrag, format: DisplayFormat): DragImpact {
  const { taskId, kind } = drag;
  const taskIndex = getTaskIndex(project, taskId);
  const before = getSchedule(project);
  const target = getDragTarget(project, drag);
  let blocker: string | null = null;
  const result = tryEdit(project, () => {
    if (target === null) return project;
    if (target.kind === 'resize') return setTaskDuration(project, taskId, target.durationDays);
    const move = planTaskMove(project, taskId, target.date, format);
    blocker = move.blocker;
    return move.project;
  });
  if (!result.ok) {
    const { message, detail } = result.error;
    const bar = describeBar(before, before.tasks[taskIndex], kind, format);
    return { ...bar, outcome: 'blocked', title: message, detail: detail ?? '' };
  }

  const impact = getEditImpact(project, result.project);
  const losses = describeLosses(impact, format);
  const details = [format.formatDay(impact.finishDay), describeMoves(impact), losses && `replaces ${losses}`, blocker];
  return {
    ...describeBar(result.schedule, result.schedule.tasks[taskIndex], kind, format),
    outcome: getFinishOutcome(impact),
    title: describeFinish(impact),
    detail: details.filter(Boolean).join(' · '),
  };
}

import { toMinutes } from '../../calendar/durations';
import { toEpochDay } from '../../calendar/epoch-day';
import type { Instant } from '../../calendar/instant';
import { resolveFinishInstant, resolveStartInstant } from '../../calendar/stored-dates';
import { mapInBatches, mapJobs, type Job } from '../../jobs/job';
import type { Baseline, BaselineTask } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';
import { DURATION_FORMAT } from '../shared/microsoft-project/codes';
import { formatIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { XmlFields } from '../shared/xml/build-xml';
import { assignBaselineNumbers } from './assign-ids';
import { formatCost, formatInstant, formatInstantOnDay } from './mspdi-values';
import type { WriteContext } from './write-context';

/** The baseline of a task with its descendants. */
interface BaselineTotal {
  start: Instant;
  finish: Instant;
  cost: number;
}

function getOwnTotal({ timing: { workingTime } }: ScheduledTask, entry: BaselineTask): BaselineTotal {
  const start = resolveStartInstant(workingTime, entry.start);
  const isPoint = entry.durationDays === 0 && entry.start === entry.finish;
  const finish = isPoint ? start : Math.max(start, resolveFinishInstant(workingTime, entry.finish));
  return { start, finish, cost: entry.cost };
}

function addTotals(first: BaselineTotal | undefined, second: BaselineTotal): BaselineTotal {
  if (first === undefined) return second;
  return {
    start: Math.min(first.start, second.start),
    finish: Math.max(first.finish, second.finish),
    cost: first.cost + second.cost,
  };
}

/** Returns the `Baseline` element of each task, by task index. Project does not roll summaries up by itself. */
function* buildElements(
  { project, schedule: { tasks } }: WriteContext,
  baseline: Baseline,
  number: number,
): Job<(XmlFields | undefined)[]> {
  const entryByTaskId = new Map(baseline.tasks.map((entry) => [entry.taskId, entry]));
  const totals = tasks.map((node) => {
    const entry = entryByTaskId.get(node.task.id);
    return entry && getOwnTotal(node, entry);
  });
  for (let index = tasks.length - 1; index >= 0; index--) {
    const { parent, task } = tasks[index];
    const total = totals[index];
    if (parent !== null && total !== undefined && task.isActive)
      totals[parent.index] = addTotals(totals[parent.index], total);
  }

  return yield* mapInBatches(totals, (total, index) => {
    if (total === undefined) return undefined;
    const { task, isSummary, timing } = tasks[index];
    const entry = isSummary ? undefined : entryByTaskId.get(task.id);
    const minutes =
      entry === undefined
        ? timing.workingTime.countMinutes(total.start, total.finish)
        : toMinutes(project, entry.durationDays, task.isElapsed);
    const start = entry ? formatInstantOnDay(total.start, toEpochDay(entry.start)) : formatInstant(total.start);
    return {
      Number: number,
      Start: start,
      Finish: total.finish === total.start ? start : formatInstant(total.finish),
      Duration: formatIsoDuration(minutes),
      DurationFormat: task.isElapsed ? DURATION_FORMAT.elapsedDays : DURATION_FORMAT.days,
      Cost: formatCost(total.cost, project.currency),
    };
  });
}

/** Returns the `Baseline` elements of each task, by task index, in the order of their numbers. */
export function* buildBaselineFields(context: WriteContext): Job<XmlFields[][]> {
  const numbered = [...assignBaselineNumbers(context.project)].sort(([, first], [, second]) => first - second);
  const elementsByTask = context.project.tasks.map((): XmlFields[] => []);
  const elementLists = yield* mapJobs(numbered, ([baseline, number]) => buildElements(context, baseline, number));
  for (const elements of elementLists) {
    elements.forEach((element, taskIndex) => element && elementsByTask[taskIndex].push(element));
  }
  return elementsByTask;
}

import { getCosts } from '../../analysis/cost';
import { toEpochDay } from '../../calendar/epoch-day';
import { scaleProgress, type Job } from '../../jobs/job';
import { getOutline, getWbsCodes } from '../../model/outline';
import { isFinishConstraint } from '../../model/records';
import type { IsoDate } from '../../model/types';
import type { Link, ScheduledTask } from '../../schedule/types';
import type { Clock } from '../shared/clock/clock-time';
import { listTaskLinks } from '../shared/file-links';
import { buildRecords, type XmlFields } from '../shared/xml/build-xml';
import {
  CONSTRAINT_TYPE_CODES,
  DEPENDENCY_TYPE_CODES,
  DURATION_FORMAT,
  formatCost,
  formatDateTime,
  formatDuration,
  formatFlag,
  TENTHS_PER_MINUTE,
} from './mspdi-values';
import { buildBaselineFields } from './write-baselines';
import { getUid, type WriteContext } from './write-context';
import { formatProgress, formatSplit, formatTaskDates } from './write-progress';

/** Durations here never follow the assignments, which is Project's "fixed duration" without "effort driven". */
export const FIXED_DURATION_TYPE = 1;

export function formatDayStart(clock: Clock, date: IsoDate | null): string | undefined {
  return date === null ? undefined : formatDateTime(clock.getStartTime(-Infinity, toEpochDay(date)));
}

function formatDayEnd(clock: Clock, date: IsoDate | null): string | undefined {
  return date === null ? undefined : formatDateTime(clock.getFinishTime(Infinity, toEpochDay(date)));
}

function getLinkFields({ predecessor, dependency, lagMinutes }: Link): XmlFields {
  return {
    PredecessorUID: getUid(predecessor.index),
    Type: DEPENDENCY_TYPE_CODES.indexOf(dependency.type),
    LinkLag: lagMinutes * TENTHS_PER_MINUTE,
    LagFormat: DURATION_FORMAT.days,
  };
}

/** Project measures the delay in elapsed time. */
function getLevelingFields(clock: Clock, node: ScheduledTask): XmlFields {
  if (node.levelingDelayMinutes === 0) return {};
  const undelayedTime = clock.getStartTime(node.startOffset - node.levelingDelayMinutes);
  return {
    LevelingDelay: (clock.getTaskTimes(node).start - undelayedTime) * TENTHS_PER_MINUTE,
    LevelingDelayFormat: DURATION_FORMAT.elapsedDays,
  };
}

/** Returns the markup of the tasks. The schema fixes the order of their fields. */
export function* buildTasks(context: WriteContext): Job<string> {
  const { project, schedule, clock } = context;
  const baselines = yield* scaleProgress(buildBaselineFields(context), 0, 0.05);
  const { taskCosts } = getCosts(project);
  const { levels } = getOutline(project.tasks);
  const wbsCodes = getWbsCodes(project.tasks);
  const links = listTaskLinks(schedule, 'successor');

  const taskJob = buildRecords('Task', schedule.tasks, (node, index) => {
    const { task, durationMinutes, percentComplete } = node;
    const dates = formatTaskDates(clock, node);
    const progress = formatProgress(durationMinutes, percentComplete);
    const formatConstraintDate = isFinishConstraint(task.constraintType) ? formatDayEnd : formatDayStart;
    return {
      UID: getUid(index),
      ID: getUid(index),
      Name: task.name,
      Active: 1,
      Manual: 0,
      Type: FIXED_DURATION_TYPE,
      WBS: wbsCodes[index],
      OutlineNumber: wbsCodes[index],
      OutlineLevel: levels[index],
      Start: dates.start,
      Finish: dates.finish,
      Duration: formatDuration(durationMinutes),
      DurationFormat: DURATION_FORMAT.days,
      ...formatSplit(clock, node, dates),
      EffortDriven: 0,
      Estimated: 0,
      Milestone: formatFlag(task.type === 'milestone'),
      Summary: formatFlag(node.isSummary),
      Critical: formatFlag(node.isCritical),
      FreeSlack: (node.freeFloatMinutes ?? 0) * TENTHS_PER_MINUTE,
      TotalSlack: (node.totalFloatMinutes ?? 0) * TENTHS_PER_MINUTE,
      PercentComplete: percentComplete,
      Cost: formatCost(taskCosts[index], project.currency),
      ActualStart: dates.actualStart,
      ActualFinish: dates.actualFinish,
      ActualDuration: progress.actual,
      RemainingDuration: progress.remaining,
      ConstraintType: CONSTRAINT_TYPE_CODES.indexOf(task.constraintType),
      ConstraintDate: formatConstraintDate(clock, task.constraintDate),
      Deadline: formatDayEnd(clock, task.deadline),
      ...getLevelingFields(clock, node),
      Notes: task.notes || undefined,
      PredecessorLink: links[index].map(getLinkFields),
      Baseline: baselines[index],
    };
  });
  return yield* scaleProgress(taskJob, 0.05, 1);
}

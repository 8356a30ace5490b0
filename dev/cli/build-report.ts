import { getCosts } from '../../src/lib/analysis/cost';
import { describeDiagnostic } from '../../src/lib/analysis/diagnostics/describe-diagnostic';
import { getDiagnostics } from '../../src/lib/analysis/diagnostics/diagnostics';
import { getEarnedValue } from '../../src/lib/analysis/earned-value';
import { getHealth } from '../../src/lib/analysis/health';
import { toDays } from '../../src/lib/calendar/durations';
import { removeTime, toIsoDate } from '../../src/lib/calendar/epoch-day';
import type { FileWarning } from '../../src/lib/formats/shared/draft';
import type { FormatId } from '../../src/lib/formats/shared/format-labels';
import type { ImportOutcome } from '../../src/lib/formats/import/import-types';
import { getCalendar } from '../../src/lib/model/calendars';
import { getOutline, getTaskIndex } from '../../src/lib/model/outline';
import type { IsoDate, Project, StoredDate, Task } from '../../src/lib/model/types';
import { getSchedule } from '../../src/lib/schedule/calculate-schedule';
import { getLateDates } from '../../src/lib/schedule/late-dates';
import type { ScheduledTask } from '../../src/lib/schedule/types';
import { createDisplayFormat } from '../../src/lib/text/display-format';

// Fixed, so that the output is the same on every machine.
const LOCALE = 'en-GB';

function formatDate(date: StoredDate | null): IsoDate | null {
  return date === null ? null : removeTime(date);
}

function getRemainingDays(project: Project, node: ScheduledTask): number {
  const { task, durationMinutes, percentComplete } = node;
  const isDerived = node.isSummary || task.spanKind !== null;
  return isDerived
    ? toDays(project, (durationMinutes * (100 - percentComplete)) / 100)
    : toDays(project, node.remainingMinutes, task.isElapsed);
}

function getCustomFields({ customFields }: Project, { customValues }: Task): Record<string, string> {
  return Object.fromEntries(
    customFields.filter(({ id }) => id in customValues).map(({ id, name }) => [name, customValues[id]]),
  );
}

function listTasks(project: Project): object[] {
  const { tasks } = getSchedule(project);
  const lateDates = getLateDates(getSchedule(project));
  const { levels } = getOutline(project.tasks);
  const { taskCosts } = getCosts(project);
  return tasks.map(({ task, index, totalFloatMinutes, ...node }) => ({
    name: task.name,
    outlineLevel: levels[index],
    isSummary: node.isSummary,
    start: toIsoDate(node.startDay),
    finish: toIsoDate(node.finishDay),
    lateStart: toIsoDate(lateDates[index].startDay),
    lateFinish: toIsoDate(lateDates[index].finishDay),
    durationDays: toDays(project, node.durationMinutes, task.isElapsed && task.spanKind === null),
    percentComplete: node.percentComplete,
    totalFloatDays: totalFloatMinutes === null ? null : toDays(project, totalFloatMinutes),
    critical: node.isCritical,
    notes: task.notes,
    constraintType: task.constraintType,
    constraintDate: formatDate(task.constraintDate),
    deadline: formatDate(task.deadline),
    actualStart: formatDate(task.actualStart),
    actualFinish: formatDate(task.actualFinish),
    levelingDelayDays: task.levelingDelayDays,
    cost: taskCosts[index],
    code: task.code,
    externalId: task.externalId,
    calendar: task.calendarId === null ? null : getCalendar(project, task.calendarId).name,
    remainingDays: getRemainingDays(project, tasks[index]),
    isPinned: task.pinnedDates !== null,
    isActive: node.isActive,
    customFields: getCustomFields(project, task),
  }));
}

function listDiagnostics(project: Project, today: IsoDate): object[] {
  const displayFormat = createDisplayFormat(LOCALE, today);
  return getDiagnostics(project, today).map((diagnostic) => {
    const { title, detail } = describeDiagnostic(project, diagnostic, displayFormat);
    return { code: diagnostic.code, severity: diagnostic.severity, message: `${title}: ${detail}` };
  });
}

export function formatWarning({ message, detail }: FileWarning): string {
  return `${message}. ${detail}.`;
}

/** Returns the output of `inspect`, which holds no generated ID or timestamp. */
export function buildReport(
  format: FormatId,
  { project, warnings, dateReport }: ImportOutcome,
  today: IsoDate,
): object {
  const { startDay, finishDay } = getSchedule(project);
  return {
    format,
    currency: project.currency,
    start: toIsoDate(startDay),
    finish: toIsoDate(finishDay),
    taskCount: project.tasks.length,
    dependencyCount: project.dependencies.length,
    resourceCount: project.resources.length,
    assignmentCount: project.assignments.length,
    tasks: listTasks(project),
    dependencies: project.dependencies.map(({ predecessorId, successorId, type, lagDays }) => ({
      predecessorIndex: getTaskIndex(project, predecessorId),
      successorIndex: getTaskIndex(project, successorId),
      type,
      lagDays,
    })),
    warnings: warnings.map((warning) => ({
      code: warning.code,
      message: formatWarning(warning),
      subjects: warning.subjects,
    })),
    importedDates: {
      matchCount: dateReport.matchCount,
      adjustedCount: dateReport.adjustedCount,
      differingTasks: dateReport.differences.map(({ name }) => name),
      uncertainTasks: dateReport.uncertainTaskNames,
    },
    diagnostics: listDiagnostics(project, today),
    earnedValue: getEarnedValue(project, today)?.project ?? null,
    health: getHealth(project, today).level,
  };
}

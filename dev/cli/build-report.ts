import { getCosts } from '../../src/lib/analysis/cost';
import { describeDiagnostic } from '../../src/lib/analysis/diagnostics/describe-diagnostic';
import { getDiagnostics } from '../../src/lib/analysis/diagnostics/diagnostics';
import { getEarnedValue } from '../../src/lib/analysis/earned-value';
import { getHealth } from '../../src/lib/analysis/health';
import { toIsoDate } from '../../src/lib/calendar/epoch-day';
import type { FileWarning } from '../../src/lib/formats/shared/draft';
import type { FormatId } from '../../src/lib/formats/shared/format-labels';
import type { ImportOutcome } from '../../src/lib/formats/import/import-types';
import { getOutline, getTaskIndex } from '../../src/lib/model/outline';
import type { IsoDate, Project } from '../../src/lib/model/types';
import { getSchedule } from '../../src/lib/schedule/calculate-schedule';
import { createDisplayFormat } from '../../src/lib/text/display-format';

// Fixed, so that the output is the same on every machine.
const LOCALE = 'en-GB';

function listTasks(project: Project): object[] {
  const { tasks, workingTime } = getSchedule(project);
  const { levels } = getOutline(project.tasks);
  const { taskCosts } = getCosts(project);
  return tasks.map(({ task, index, totalFloatMinutes, ...node }) => ({
    name: task.name,
    outlineLevel: levels[index],
    isSummary: node.isSummary,
    start: toIsoDate(node.startDay),
    finish: toIsoDate(node.finishDay),
    durationDays: workingTime.toDays(node.durationMinutes),
    percentComplete: node.percentComplete,
    totalFloatDays: totalFloatMinutes === null ? null : workingTime.toDays(totalFloatMinutes),
    critical: node.isCritical,
    notes: task.notes,
    constraintType: task.constraintType,
    constraintDate: task.constraintDate,
    deadline: task.deadline,
    actualStart: task.actualStart,
    actualFinish: task.actualFinish,
    levelingDelayDays: task.levelingDelayDays,
    cost: taskCosts[index],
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

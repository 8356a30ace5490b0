import type { ImportOptions } from '@/lib/formats/import/import-types';
import { getOutline, getTask } from '@/lib/model/outline';

import { importContent, listTaskRows } from './file-exchange';

/** Imports a CSV file given as its lines, or a workbook, and returns short forms of what tests compare. */
export function importTable(content: string[] | Uint8Array, options: Partial<ImportOptions> = {}) {
  const { outcomes, table } = importContent(Array.isArray(content) ? content.join('\n') : content, options);
  const { project, warnings, dateReport } = outcomes.keep;
  const { levels } = getOutline(project.tasks);
  const getName = (taskId: string) => getTask(project, taskId).name;
  return {
    project,
    table,
    dateReport,
    resourceNames: project.resources.map(({ name }) => name),
    /** Each name, after one point for each level of indentation. */
    outline: project.tasks.map(({ name }, index) => '.'.repeat(levels[index] - 1) + name),
    dates: listTaskRows(project).map(({ start, finish }) => `${start} ${finish}`),
    durations: project.tasks.map(({ durationDays }) => durationDays),
    links: project.dependencies.map(
      (link) => `${getName(link.predecessorId)} ${link.type}${link.lagDays || ''} ${getName(link.successorId)}`,
    ),
    getWarningSubjects: (code: string) => warnings.find((warning) => warning.code === code)?.subjects,
  };
}

import { toEpochDay } from '../../calendar/epoch-day';
import { getTaskAssignments } from '../../model/assignment-index';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { formatCount } from '../../text/quantities';
import { findTasks } from '../shared/losses/feature-losses';
import type { FormatCapabilities } from '../shared/losses/list-losses';
import { toResourceNameKey } from '../shared/table/read-resources';

function findRepeatedResourceNames({ resources }: Project): string[] {
  const nameKeys = new Set<string>();
  return resources
    .filter(({ name }) => nameKeys.size === nameKeys.add(toResourceNameKey(name)).size)
    .map(({ name }) => name);
}

/** An import gives a task's actual cost to its first assignment. */
function findSplitActualCosts(project: Project): string[] {
  const hasSplitCost = (taskId: string): boolean =>
    getTaskAssignments(project, taskId).some(({ actualCost }, index) => index > 0 && actualCost !== null);
  return project.tasks.filter(({ id }) => hasSplitCost(id)).map(({ name }) => name);
}

/** An import starts the project with its first task. */
function findLostProjectStart(project: Project): string[] {
  const { startDay, workingTime } = getSchedule(project);
  const isLost = workingTime.getDayStartOffset(startDay) !== workingTime.getDayStartOffset(toEpochDay(project.start));
  return isLost ? [project.name] : [];
}

export const CSV_CAPABILITIES: FormatCapabilities = {
  unsupportedFeatures: [
    'status-date',
    'working-days',
    'hours-per-day',
    'weekday-hours',
    'holidays',
    'calendar-exceptions',
    'unassigned-resources',
    'max-units',
    'cost-per-use',
    'deleted-baseline-tasks',
  ],
  otherLosses: {
    'project-start': {
      getMessage: () => 'Leaves out the project start',
      detail: 'The project starts with its first task when the file is opened',
      findSubjects: findLostProjectStart,
    },
    'null-characters': {
      getMessage: (count) => `Removes invisible null characters from ${formatCount(count, 'task')}`,
      detail: 'The visible text is kept',
      findSubjects: findTasks(({ name, notes }) => name.includes('\0') || notes.includes('\0')),
    },
    'repeated-resource-names': {
      getMessage: (count) => `Merges ${formatCount(count, 'resource')} into another with the same name`,
      detail: 'The file tells resources apart by their names',
      findSubjects: findRepeatedResourceNames,
    },
    'actual-cost-split': {
      getMessage: (count) => `Adds up the actual costs of ${formatCount(count, 'task')}`,
      detail: 'Each task keeps its total, but not the share of each resource',
      findSubjects: findSplitActualCosts,
    },
  },
};

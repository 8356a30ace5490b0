import { listDuplicates } from '../../collections';
import { getTaskAssignments } from '../../model/assignment-index';
import type { Project, Task } from '../../model/types';
import { formatCount } from '../../text/quantities';
import { findTasks } from '../shared/losses/describe-loss';
import type { FormatCapabilities } from '../shared/losses/list-losses';
import { toResourceNameKey } from '../shared/table/read-resources';
import { TABLE_CAPABILITIES } from '../shared/table/table-losses';

function findRepeatedResourceNames({ resources }: Project): string[] {
  return listDuplicates(resources, ({ name }) => toResourceNameKey(name)).map(({ name }) => name);
}

/** An import gives a task's actual cost, less its actual price, to its first assignment. */
function hasSplitActualCost({ id, actualFixedCost }: Task, project: Project): boolean {
  return getTaskAssignments(project, id).some(({ actualCost }, index) =>
    index > 0 ? actualCost !== null : actualCost === 0 && actualFixedCost !== null,
  );
}

function hasNullCharacters({ name, notes, code, customValues }: Task): boolean {
  return [name, notes, code, ...Object.values(customValues)].join('').includes('\0');
}

export const CSV_CAPABILITIES: FormatCapabilities = {
  supportedFeatures: TABLE_CAPABILITIES.supportedFeatures,
  otherLosses: {
    ...TABLE_CAPABILITIES.otherLosses,
    'null-characters': {
      getMessage: (count) => `Removes invisible null characters from ${formatCount(count, 'task')}`,
      detail: 'The visible text is kept',
      findSubjects: findTasks(hasNullCharacters),
    },
    'repeated-resource-names': {
      getMessage: (count) => `Adds a number to the name of ${formatCount(count, 'resource')}`,
      detail: 'Another has the same name, and the file tells resources apart by their names',
      findSubjects: findRepeatedResourceNames,
    },
    'actual-cost-split': {
      getMessage: (count) => `Adds up the actual costs of ${formatCount(count, 'task')}`,
      detail: 'Each task keeps its total, but not the share of each resource',
      findSubjects: findTasks(hasSplitActualCost),
    },
  },
};

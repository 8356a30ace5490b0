import { memoizeByReference } from '../memoize';
import { getOutline, type Outline } from '../model/outline';
import type { Project } from '../model/types';

/** The task index of a record whose task is deleted. */
export const NO_TASK = -1;

// Most edits keep both the outline and the records, so their IDs are hashed once for many versions of a project.
const getResolver = memoizeByReference(({ indexById }: Outline) =>
  memoizeByReference((records: readonly { taskId: string }[]) =>
    records.map(({ taskId }) => indexById.get(taskId) ?? NO_TASK),
  ),
);

/** Returns the task index of each of `records`, such as the entries of a baseline or the assignments of a resource. */
export function getTaskIndexes({ tasks }: Project, records: readonly { taskId: string }[]): readonly number[] {
  return getResolver(getOutline(tasks))(records);
}

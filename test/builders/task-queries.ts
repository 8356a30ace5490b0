import { getOutline, getTask } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';

/** Returns each task's name, indented by two spaces for each level below the top. */
export function getOutlineLines({ tasks }: Project): string[] {
  const { levels } = getOutline(tasks);
  return tasks.map(({ name }, index) => '  '.repeat(levels[index] - 1) + name);
}

/** Returns each link as "A FS B". */
export function getLinkLines(project: Project): string[] {
  return project.dependencies.map(
    ({ predecessorId, type, successorId }) =>
      `${getTask(project, predecessorId).name} ${type} ${getTask(project, successorId).name}`,
  );
}

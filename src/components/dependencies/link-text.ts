import { getTaskIndex, getWbsCodes } from '@/lib/model/outline';
import type { Dependency, Project } from '@/lib/model/types';
import { formatDuration } from '@/lib/text/format-duration';
import { DEPENDENCY_LABELS } from '@/lib/text/labels';

export type LinkEnd = 'predecessor' | 'successor';

export const LINK_END_FIELDS = { predecessor: 'predecessorId', successor: 'successorId' } as const;

export function getOppositeEnd(end: LinkEnd): LinkEnd {
  return end === 'predecessor' ? 'successor' : 'predecessor';
}

/** Returns "2.3 Inspection". */
export function formatTaskTitle(project: Project, taskId: string): string {
  const taskIndex = getTaskIndex(project, taskId);
  return `${getWbsCodes(project.tasks)[taskIndex]} ${project.tasks[taskIndex].name}`;
}

/** Returns "Finish to start · no lag". */
export function describeDependency(project: Project, { type, lagDays, isElapsed }: Dependency): string {
  return `${DEPENDENCY_LABELS[type]} · ${lagDays === 0 ? 'no lag' : `lag ${formatDuration(project, lagDays, isElapsed)}`}`;
}

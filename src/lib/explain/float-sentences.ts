import { toDays } from '../calendar/durations';
import type { Project } from '../model/types';
import { formatLength } from '../text/format-duration';
import { getFreeFloatMinutes } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';

const WHOLE_DAYS_FROM = 10;

function formatMinutes(project: Project, minutes: number): string {
  const days = toDays(project, Math.abs(minutes));
  // A long float is rounded down to whole days, so that it is never overstated.
  return formatLength(project, days < WHOLE_DAYS_FROM ? days : Math.floor(days));
}

/** Returns "no float", "3 days of float" or "2 days behind"; null for work that has none. */
export function describeFloat(project: Project, { totalFloatMinutes }: ScheduledTask): string | null {
  if (totalFloatMinutes === null) return null;
  if (totalFloatMinutes === 0) return 'no float';
  return `${formatMinutes(project, totalFloatMinutes)} ${totalFloatMinutes > 0 ? 'of float' : 'behind'}`;
}

/** Returns a sentence on the delay that the task's total and free float allow. */
export function explainFloat(project: Project, node: ScheduledTask): string {
  const { totalFloatMinutes } = node;
  const freeFloatMinutes = getFreeFloatMinutes(project)[node.index];
  if (!node.isActive) return 'An inactive task moves nothing, so it has no float.';
  if (totalFloatMinutes === null && node.percentComplete < 100) return 'It follows other tasks, so it has no float.';
  if (totalFloatMinutes === null || freeFloatMinutes === null) return 'Finished work has no float.';
  if (totalFloatMinutes === 0) return 'Any delay moves the project finish or misses a date that you set.';
  const totalText = formatMinutes(project, totalFloatMinutes);
  if (totalFloatMinutes < 0) return `It must gain ${totalText} to meet a deadline or constraint.`;
  if (freeFloatMinutes >= totalFloatMinutes) return `It can slip ${totalText} and no other task moves.`;
  return freeFloatMinutes === 0
    ? `It can slip ${totalText} before it is critical, but any delay moves the next task.`
    : `It can slip ${totalText} before it is critical, and ${formatMinutes(project, freeFloatMinutes)} before the next task moves.`;
}

import { getFinishDay, getStartDay } from '../calendar/instant';
import { memoizeByReference } from '../memoize';
import { mergeSpans } from './merge-spans';
import type { Extent, Schedule, ScheduledTask } from './types';

function getTaskLateDates(node: ScheduledTask): Extent {
  const { totalFloatMinutes, timing } = node;
  if (totalFloatMinutes === null || totalFloatMinutes === 0) return node;
  const { toOffset, getStartInstant, getFinishInstant } = timing.workingTime;
  const finishOffset = toOffset(node.finishInstant) + totalFloatMinutes;
  if (node.durationMinutes === 0) {
    const isAtWorkStart = getStartInstant(toOffset(node.startInstant)) === node.startInstant;
    const instant = isAtWorkStart ? getStartInstant(finishOffset) : getFinishInstant(finishOffset);
    const day = isAtWorkStart ? getStartDay(instant) : getFinishDay(instant);
    return { startInstant: instant, finishInstant: instant, startDay: day, finishDay: day };
  }
  const isStarted = node.task.actualStart !== null;
  const startInstant = isStarted ? node.startInstant : timing.axis.getStartInstant(node.lateStartOffset);
  const finishInstant =
    node.task.isElapsed && !isStarted ? startInstant + node.remainingMinutes : getFinishInstant(finishOffset);
  return { startInstant, finishInstant, startDay: getStartDay(startInstant), finishDay: getFinishDay(finishInstant) };
}

/** Returns the late dates by task index. A task with no float has its early dates. */
export const getLateDates = memoizeByReference(({ tasks }: Schedule): Extent[] => {
  const lateDates = tasks.map((node) => (node.isSummary ? node : getTaskLateDates(node)));
  for (let index = tasks.length - 1; index >= 0; index--) {
    const children = tasks[index].children.filter(({ isActive }) => isActive).map((child) => lateDates[child.index]);
    lateDates[index] = mergeSpans(children) ?? lateDates[index];
  }
  return lateDates;
});

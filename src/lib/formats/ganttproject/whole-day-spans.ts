import type { EpochDay } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import type { WorkingTime } from '../../calendar/working-time';
import { memoizeByReference } from '../../memoize';
import type { Project } from '../../model/types';
import { getLinkOffset } from '../../schedule/bounds';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';

// GanttProject counts whole working days. Each task is written over the days that it touches, and lags are changed
// where that is needed for the links to allow those days.

export interface DaySpan {
  /** The date written as the start. */
  startDay: EpochDay;
  /** Working-day indexes; the end is exclusive, so a milestone's equals its start. */
  startIndex: number;
  endIndex: number;
}

export interface WholeDayLink {
  lagDays: number;
  /** True when the link alone sets its successor's date. */
  isDriving: boolean;
}

/** Returns the links, own or inherited, from a finish into `node`. */
function listFinishLinks(node: ScheduledTask): Link[] {
  const links: Link[] = [];
  for (let owner: ScheduledTask | null = node; owner !== null; owner = owner.parent) {
    for (const link of owner.incomingLinks) if (link.isFromFinish) links.push(link);
  }
  return links;
}

function isLinkTight(link: Link): boolean {
  return getLinkOffset(link) === (link.isToFinish ? link.successor.finishOffset : link.successor.startOffset);
}

/** GanttProject dates a milestone that follows a finish on the next working day. */
function isNextDayMilestone(workingTime: WorkingTime, node: ScheduledTask): boolean {
  const { startOffset, startDay } = node;
  if (startOffset === workingTime.getDayStartOffset(startDay)) return false;
  const isAtDayEnd = startOffset === workingTime.getDayEndOffset(startDay);
  return listFinishLinks(node).some(
    (link) => isLinkTight(link) && getLinkOffset(link) === startOffset && (link.successor === node || isAtDayEnd),
  );
}

/** By task index. */
export const getDaySpans = memoizeByReference((project: Project): DaySpan[] => {
  const { tasks, workingTime } = getSchedule(project);
  const { getIndex, getDay } = getWorkingDays(project.calendar);
  const spans = new Array<DaySpan>(tasks.length);

  function getSpan(node: ScheduledTask): DaySpan {
    if (node.isSummary) {
      const span = { ...spans[node.children[0].index] };
      for (const { index } of node.children) {
        span.startDay = Math.min(span.startDay, spans[index].startDay);
        span.startIndex = Math.min(span.startIndex, spans[index].startIndex);
        span.endIndex = Math.max(span.endIndex, spans[index].endIndex);
      }
      return span;
    }
    const isMilestone = node.durationMinutes === 0;
    const isNextDay = isMilestone && isNextDayMilestone(workingTime, node);
    const startDay = isNextDay ? getDay(getIndex(node.startDay + 1)) : node.startDay;
    const startIndex = getIndex(startDay);
    const endIndex = isMilestone ? startIndex : Math.max(startIndex + 1, getIndex(node.finishDay + 1));
    return { startDay, startIndex, endIndex };
  }

  // Backwards, so that each summary follows its descendants.
  for (let index = tasks.length - 1; index >= 0; index--) spans[index] = getSpan(tasks[index]);
  return spans;
});

export function getWholeDayLink(spans: DaySpan[], link: Link): WholeDayLink {
  const predecessor = spans[link.predecessor.index];
  const successor = spans[link.successor.index];
  const gapDays =
    (link.isToFinish ? successor.endIndex : successor.startIndex) -
    (link.isFromFinish ? predecessor.endIndex : predecessor.startIndex);
  const lagDays = isLinkTight(link) ? gapDays : Math.min(gapDays, Math.round(link.dependency.lagDays));
  return { lagDays, isDriving: lagDays === gapDays };
}

/** Returns true for a milestone on its own day that a link from a finish could otherwise date the day before. */
export function isMilestoneDayAmbiguous(spans: DaySpan[], node: ScheduledTask): boolean {
  if (node.isSummary || node.durationMinutes > 0 || spans[node.index].startDay !== node.startDay) return false;
  if (node.driver.kind === 'link' || node.driver.kind === 'project-start') return false;
  return listFinishLinks(node).some((link) => getWholeDayLink(spans, link).isDriving);
}

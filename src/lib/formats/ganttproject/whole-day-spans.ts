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
  /** The index of the start day that the app shows; below `startIndex` for a milestone dated the next day. */
  shownIndex: number;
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

function isAtDayStart(workingTime: WorkingTime, { startOffset, startDay }: ScheduledTask): boolean {
  return startOffset === workingTime.getDayStartOffset(startDay);
}

/**
 * GanttProject dates a milestone that follows a finish on the next working day. Returns true when an import would turn
 * that date back into the one that the app shows.
 */
function isNextDayMilestone(workingTime: WorkingTime, spans: DaySpan[], node: ScheduledTask): boolean {
  if (isAtDayStart(workingTime, node)) return false;
  const isAtDayEnd = node.startOffset === workingTime.getDayEndOffset(node.startDay);
  return listFinishLinks(node).some((link) => {
    const { predecessor, successor } = link;
    if (!isLinkTight(link) || getLinkOffset(link) !== node.startOffset) return false;
    if (node.task.actualStart !== null) return successor === node && predecessor.durationMinutes > 0;
    const { endIndex, shownIndex } = spans[predecessor.index];
    const isFinishKept = endIndex > shownIndex || isAtDayStart(workingTime, predecessor);
    return isFinishKept && (successor === node || isAtDayEnd);
  });
}

/** By task index. */
export const getDaySpans = memoizeByReference((project: Project): DaySpan[] => {
  const { tasks, steps, workingTime } = getSchedule(project);
  const { getIndex, getDay } = getWorkingDays(project.calendar);
  const spans = new Array<DaySpan>(tasks.length);

  function getSpan(node: ScheduledTask): DaySpan {
    if (node.isSummary) {
      const span = { ...spans[node.children[0].index] };
      for (const { index } of node.children) {
        span.startDay = Math.min(span.startDay, spans[index].startDay);
        span.startIndex = Math.min(span.startIndex, spans[index].startIndex);
        span.shownIndex = Math.min(span.shownIndex, spans[index].shownIndex);
        span.endIndex = Math.max(span.endIndex, spans[index].endIndex);
      }
      return span;
    }
    const isMilestone = node.durationMinutes === 0;
    const isNextDay = isMilestone && isNextDayMilestone(workingTime, spans, node);
    const startDay = isNextDay ? getDay(getIndex(node.startDay + 1)) : node.startDay;
    const startIndex = getIndex(startDay);
    const endIndex = isMilestone ? startIndex : Math.max(startIndex + 1, getIndex(node.finishDay + 1));
    return { startDay, startIndex, endIndex, shownIndex: getIndex(node.startDay) };
  }

  for (const { kind, node } of steps) if (kind !== 'bound') spans[node.index] = getSpan(node);
  return spans;
});

export function getWholeDayLink(spans: DaySpan[], link: Link): WholeDayLink {
  const predecessor = spans[link.predecessor.index];
  const successor = spans[link.successor.index];
  // A link from a start that reached the next day would make an import show the milestone on that day.
  const startIndex = link.isFromFinish ? successor.startIndex : successor.shownIndex;
  const gapDays =
    (link.isToFinish && link.successor.durationMinutes > 0 ? successor.endIndex : startIndex) -
    (link.isFromFinish ? predecessor.endIndex : predecessor.startIndex);
  const lagDays = isLinkTight(link) ? gapDays : Math.min(gapDays, Math.round(link.dependency.lagDays));
  return { lagDays, isDriving: lagDays === gapDays && startIndex === successor.startIndex };
}

/** Returns true for a milestone on its own day that needs an earliest start for an import to keep it there. */
export function isMilestoneDayAmbiguous(project: Project, node: ScheduledTask): boolean {
  const spans = getDaySpans(project);
  if (node.isSummary || node.durationMinutes > 0 || spans[node.index].startDay !== node.startDay) return false;
  if (isAtDayStart(getSchedule(project).workingTime, node)) {
    if (node.driver.kind === 'link' || node.driver.kind === 'project-start') return false;
    // An actual date alone would put it at the end of the day, and move its successors.
    if (node.task.actualStart !== null && node.outgoingLinks.length > 0) return true;
  }
  return listFinishLinks(node).some((link) => getWholeDayLink(spans, link).isDriving);
}

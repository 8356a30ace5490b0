import type { Schedule } from '../schedule/types';

export const MAX_THUMBNAIL_BAR_COUNT = 5;

/** `left` and `right` are fractions of the plan's length. */
export interface ThumbnailBar {
  left: number;
  right: number;
  isCritical: boolean;
}

/** Splits the tasks into a few runs in outline order, and returns one bar for each. */
export function getThumbnailBars({ tasks, graph, startDay, finishDay }: Schedule): ThumbnailBar[] {
  const leaves = tasks.filter(({ isSummary, index }) => !isSummary && graph.drivingFlags[index]);
  const barCount = Math.min(MAX_THUMBNAIL_BAR_COUNT, leaves.length);
  const getRunStart = (barIndex: number): number => Math.floor((barIndex * leaves.length) / barCount);
  const toFraction = (day: number): number => Math.round(((day - startDay) / (finishDay + 1 - startDay)) * 100) / 100;

  return Array.from({ length: barCount }, (_, barIndex) => {
    const run = leaves.slice(getRunStart(barIndex), getRunStart(barIndex + 1));
    return {
      left: toFraction(run.reduce((day, node) => Math.min(day, node.startDay), finishDay)),
      right: toFraction(run.reduce((day, node) => Math.max(day, node.finishDay), startDay) + 1),
      isCritical: run.filter(({ isCritical }) => isCritical).length * 2 >= run.length,
    };
  });
}

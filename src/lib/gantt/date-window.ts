import { z } from 'zod';

import type { EpochDay } from '../calendar/epoch-day';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';

/** Both days are included. */
export interface DayRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** A number of weeks from the reference date, which moves with that date, or fixed days. */
export const dateWindowSchema = z.union([
  z.object({ weekCount: z.int().positive() }),
  z.object({ firstDay: z.int(), lastDay: z.int() }),
]);

export type DateWindow = z.infer<typeof dateWindowSchema>;

export function getWindowRange(dateWindow: DateWindow, referenceDay: EpochDay): DayRange {
  if (!('weekCount' in dateWindow)) return dateWindow;
  return { firstDay: referenceDay, lastDay: referenceDay + 7 * dateWindow.weekCount - 1 };
}

export function describeDateWindow(dateWindow: DateWindow, format: DisplayFormat): string {
  if (!('weekCount' in dateWindow)) return format.formatShortDayRange(dateWindow.firstDay, dateWindow.lastDay);
  return dateWindow.weekCount === 1 ? 'Next 7 days' : `Next ${dateWindow.weekCount} weeks`;
}

/** Returns whether `node` has work in `range`. A range that contains `referenceDay` also has all overdue work. */
export function isTaskInRange(node: ScheduledTask, { firstDay, lastDay }: DayRange, referenceDay: EpochDay): boolean {
  if (node.finishDay >= firstDay) return node.startDay <= lastDay;
  return node.isActive && node.percentComplete < 100 && referenceDay >= firstDay && referenceDay <= lastDay;
}

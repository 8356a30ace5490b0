import { addDays, removeTime } from '../../calendar/epoch-day';
import type { StoredDate } from '../../model/types';
import { isValidDate } from '../shared/date-validity';
import type { DraftTask } from '../shared/draft';
import { parseActivityType } from './p6-keywords';
import type { P6Activity } from './p6-records';

type StoredDates = Pick<DraftTask, 'start' | 'finish' | 'actualStart' | 'actualFinish'>;

/** Writes midnight as the end of the day before, so that a start and a finish at `date` show the same day. */
function toFinishDate(date: StoredDate | undefined): StoredDate | undefined {
  if (!date?.endsWith('T00:00') || !isValidDate(removeTime(date))) return date;
  return `${addDays(removeTime(date), -1)}T24:00`;
}

function createMilestoneDates(actualDate: StoredDate | undefined, forecastDate: StoredDate | undefined): StoredDates {
  const date = actualDate ?? forecastDate;
  return { start: date, finish: date, actualStart: actualDate, actualFinish: actualDate };
}

/** Returns the dates that P6 shows: actual, else early, else planned, as in a plan that was never scheduled. */
export function getStoredDates(activity: P6Activity): StoredDates {
  const { actualStart, actualFinish } = activity;
  const forecastStart = activity.earlyStart ?? activity.plannedStart;
  // The planned finish of started work takes no account of its progress.
  const forecastFinish = activity.earlyFinish ?? (actualStart === undefined ? activity.plannedFinish : undefined);
  switch (parseActivityType(activity.type)) {
    case 'start-milestone':
      return createMilestoneDates(actualStart ?? actualFinish, forecastStart ?? forecastFinish);
    case 'finish-milestone':
      return createMilestoneDates(
        toFinishDate(actualFinish ?? actualStart),
        toFinishDate(forecastFinish ?? forecastStart),
      );
    default:
      return { start: actualStart ?? forecastStart, finish: actualFinish ?? forecastFinish, actualStart, actualFinish };
  }
}

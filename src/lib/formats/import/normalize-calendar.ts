import { dateSchema } from '../../model/record-schemas';
import type { Calendar, IsoDate } from '../../model/types';
import type { ValueRepairs } from './value-repairs';

const HOURS_RANGE = { min: 0.25, max: 24 };
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// A holiday outside the supported years cannot affect any task.
function isSupportedDate(date: IsoDate): boolean {
  return dateSchema.safeParse(date).success;
}

export function normalizeCalendar(calendar: Calendar, defaultCalendar: Calendar, repairs: ValueRepairs): Calendar {
  const repairHours = (hours: number): number => repairs.repairNumber(hours, HOURS_RANGE, 'Working hours');
  const workingDays = WEEKDAYS.filter((weekday) => calendar.workingDays.includes(weekday));
  if (workingDays.length === 0) repairs.warnings.add('no-working-days');
  const hoursByDate = new Map(calendar.exceptions.map(({ date, hours }) => [date, hours]));
  return {
    workingDays: workingDays.length > 0 ? workingDays : defaultCalendar.workingDays,
    hoursPerDay: repairHours(calendar.hoursPerDay),
    weekdayHours: calendar.weekdayHours
      .filter(({ weekday }) => workingDays.includes(weekday))
      .map(({ weekday, hours }) => ({ weekday, hours: repairHours(hours) })),
    holidays: [...new Set(calendar.holidays)].filter(isSupportedDate).sort(),
    exceptions: [...hoursByDate.keys()]
      .filter(isSupportedDate)
      .sort()
      .map((date) => ({ date, hours: repairHours(hoursByDate.get(date)!) })),
  };
}

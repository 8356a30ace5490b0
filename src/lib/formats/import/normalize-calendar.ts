import type { Calendar } from '../../model/types';
import { WEEKDAYS } from '../shared/clock/clock-calendar';
import { isValidDate } from '../shared/date-validity';
import type { ValueRepairs } from './value-repairs';

const HOURS_RANGE = { min: 0.25, max: 24 };

/** A date outside the supported years is dropped without a warning, because it cannot affect any task. */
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
    holidays: [...new Set(calendar.holidays)].filter(isValidDate).sort(),
    exceptions: [...hoursByDate.keys()]
      .filter(isValidDate)
      .sort()
      .map((date) => ({ date, hours: repairHours(hoursByDate.get(date)!) })),
  };
}

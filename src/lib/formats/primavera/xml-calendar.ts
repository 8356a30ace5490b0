import type { CalendarException, TimeInterval } from '../../model/types';
import { isValidDate } from '../shared/date-validity';
import { getChild, getChildren, getText, type XmlElement } from '../shared/xml/xml-element';
import { parseMinuteOfDay } from './p6-calendars';
import type { P6WorkTimes } from './p6-records';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function readShifts(day: XmlElement | undefined): TimeInterval[] {
  return getChildren(day, 'WorkTime').flatMap((shift) => {
    const start = parseMinuteOfDay(getText(shift, 'Start'));
    const finish = parseMinuteOfDay(getText(shift, 'Finish'));
    if (start === undefined || finish === undefined) return [];
    // P6 writes the last working minute, 16:59 for 17:00. Other programs write 17:00.
    return [{ start, end: finish % 5 === 0 ? finish : finish + 1 }];
  });
}

function readException(element: XmlElement): CalendarException[] {
  const date = getText(element, 'Date')?.trim().slice(0, 10) ?? '';
  return isValidDate(date) ? [{ name: '', start: date, finish: date, intervals: readShifts(element) }] : [];
}

export function readXmlWorkTimes(calendar: XmlElement | undefined): P6WorkTimes {
  const days = getChildren(getChild(calendar, 'StandardWorkWeek'), 'StandardWorkHours');
  const findDay = (name: string): XmlElement | undefined => days.find((day) => getText(day, 'DayOfWeek') === name);
  return {
    week: days.length === 0 ? undefined : DAY_NAMES.map((name) => readShifts(findDay(name))),
    exceptions: getChildren(getChild(calendar, 'HolidayOrExceptions'), 'HolidayOrException').flatMap(readException),
  };
}

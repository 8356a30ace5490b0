// The rules and their calculations are over 2 MB of code, so import this module only with `import()`.
import Holidays from 'date-holidays';

import { addDays } from '../calendar/epoch-day';
import { MS_PER_DAY } from '../model/calendars';
import type { CalendarException } from '../model/types';
import { foldText } from '../text/fold-text';

const LANGUAGE = 'en';

/** A country, or a part of one that has holidays of its own. */
export interface HolidayRegion {
  countryCode: string;
  stateCode?: string;
  name: string;
}

export function listHolidayRegions(): HolidayRegion[] {
  const holidays = new Holidays();
  return Object.entries(holidays.getCountries(LANGUAGE))
    .flatMap(([countryCode, countryName]) => [
      { countryCode, name: countryName },
      ...Object.entries(holidays.getStates(countryCode, LANGUAGE) ?? {}).map(([stateCode, stateName]) => ({
        countryCode,
        stateCode,
        name: `${countryName}: ${stateName}`,
      })),
    ])
    .map((region) => ({ region, sortKey: foldText(region.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ region }) => region);
}

/** Returns the public holidays of `year` that last whole days. */
export function listPublicHolidays({ countryCode, stateCode }: HolidayRegion, year: number): CalendarException[] {
  const holidays = new Holidays({ country: countryCode, state: stateCode }, { types: ['public'], languages: LANGUAGE });
  return holidays.getHolidays(year).flatMap(({ name, date, start, end }) => {
    const dayCount = Math.round((end.getTime() - start.getTime()) / MS_PER_DAY);
    // `date` has the day of a holiday that begins the evening before, and the hour of one that begins during its day.
    if (dayCount === 0 || date.slice(11, 16) !== '00:00') return [];
    const firstDate = date.slice(0, 10);
    return [{ name, start: firstDate, finish: addDays(firstDate, dayCount - 1), intervals: [] }];
  });
}

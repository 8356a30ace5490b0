import dayjs from 'dayjs';

import { LIMITS } from '@/lib/model/limits';
import type { IsoDate } from '@/lib/model/types';

/** Native pickers work in the device's time zone. Noon stays on the same day across any daylight saving change. */
export function toLocalNoon(date: IsoDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function toLocalIsoDate(instant: Date): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export const PICKER_RANGE = { minimumDate: toLocalNoon(LIMITS.minDate), maximumDate: toLocalNoon(LIMITS.maxDate) };

import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { memoizeByReference, memoizeByValue } from '../memoize';
import type { IsoDate, Project } from '../model/types';
import { getReferenceDate } from '../schedule/reference-date';

/** Caches `compute` for each project object and reference date. The returned function takes today's date. */
export function memoizeByReferenceDate<Value extends NonNullable<unknown>>(
  compute: (project: Project, referenceDay: EpochDay) => Value,
): (project: Project, today: IsoDate) => Value {
  const getCache = memoizeByReference((project: Project) =>
    memoizeByValue((referenceDay: EpochDay) => compute(project, referenceDay)),
  );
  return (project, today) => getCache(project)(toEpochDay(getReferenceDate(project, today)));
}

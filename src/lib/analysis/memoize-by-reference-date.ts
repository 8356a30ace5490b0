import { memoizeByReference, memoizeByValue } from '../memoize';
import type { IsoDate, Project } from '../model/types';
import { getReferenceDate } from '../schedule/reference-date';

/**
 * Caches `compute` for each project object and reference date. The returned function takes today's date. `compute` can
 * pass `referenceDate` wherever today's date is expected, since the two differ only when a status date overrides both.
 */
export function memoizeByReferenceDate<Value extends NonNullable<unknown>>(
  compute: (project: Project, referenceDate: IsoDate) => Value,
): (project: Project, today: IsoDate) => Value {
  const getCache = memoizeByReference((project: Project) =>
    memoizeByValue((referenceDate: IsoDate) => compute(project, referenceDate)),
  );
  return (project, today) => getCache(project)(getReferenceDate(project, today));
}

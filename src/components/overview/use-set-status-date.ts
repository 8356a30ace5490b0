import { toEpochDay } from '@/lib/calendar/epoch-day';
import { setStatusDate } from '@/lib/edits/status-date';
import { END_OF_DAY } from '@/lib/model/calendars';
import type { IsoDate } from '@/lib/model/types';
import { describeStatusTime } from '@/lib/text/labels';
import { useDisplayFormat } from '@/state/hooks';

import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/** Returns the function that sets or clears the open project's status date. It takes the arguments of `setStatusDate`. */
export function useSetStatusDate(): (statusDate: IsoDate | null, statusTime?: number) => void {
  const applyTrackingEdit = useApplyTrackingEdit();
  const { formatDay } = useDisplayFormat();
  return (statusDate, statusTime = END_OF_DAY) => {
    const message =
      statusDate === null
        ? 'Status date cleared'
        : `Status date is ${formatDay(toEpochDay(statusDate))}, ${describeStatusTime(statusTime)}`;
    applyTrackingEdit('change the status date', (project) => setStatusDate(project, statusDate, statusTime), message);
  };
}

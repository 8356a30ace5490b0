import { toEpochDay } from '@/lib/calendar/epoch-day';
import { setStatusDate } from '@/lib/edits/status-date';
import type { IsoDate } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';

import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/** Returns the function that sets or clears the open project's status date. */
export function useSetStatusDate(): (statusDate: IsoDate | null) => void {
  const applyTrackingEdit = useApplyTrackingEdit();
  const { formatDay } = useDisplayFormat();
  return (statusDate) => {
    const message = statusDate === null ? 'Status date cleared' : `Status date is ${formatDay(toEpochDay(statusDate))}`;
    applyTrackingEdit('change the status date', (project) => setStatusDate(project, statusDate), message);
  };
}

import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { toStartInstant } from '@/lib/calendar/instant';
import { rescheduleUnfinishedWork } from '@/lib/edits/status-date';
import { START_OF_DAY } from '@/lib/model/calendars';
import { formatCount } from '@/lib/text/quantities';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';
import { useSetStatusDate } from './use-set-status-date';

/** Offers to move a status date that is in the past, and to apply an imported one. */
export function StatusDateNotice(): ReactNode {
  const { statusDate, statusTime, isStatusDateApplied } = useProject();
  const today = useToday();
  const setStatusDate = useSetStatusDate();
  const applyTrackingEdit = useApplyTrackingEdit();
  if (statusDate === null) return null;
  const ageDays = toEpochDay(today) - toEpochDay(statusDate);
  // The end of yesterday is the start of today.
  const isCurrent = toStartInstant(statusDate) + statusTime >= toStartInstant(today);
  if (isStatusDateApplied && isCurrent) return null;

  const ageText = ageDays === 1 ? 'yesterday' : `${formatCount(ageDays, 'day')} ago`;
  return (
    <Notice
      tone="amber"
      icon="calendar-outline"
      title={isCurrent ? 'The file’s dates are kept' : `The status date was ${ageText}`}
      message={
        isStatusDateApplied ? undefined : 'As in the imported file, some unfinished work lies before the status date.'
      }
    >
      {!isCurrent && (
        <Button label="Move to today" variant="plain" onPress={() => setStatusDate(today, START_OF_DAY)} />
      )}
      {!isStatusDateApplied && (
        <Button
          label="Reschedule unfinished work"
          variant="plain"
          onPress={() =>
            applyTrackingEdit('reschedule unfinished work', rescheduleUnfinishedWork, 'Unfinished work rescheduled')
          }
        />
      )}
    </Notice>
  );
}

import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { rescheduleUnfinishedWork } from '@/lib/edits/status-date';
import { formatCount } from '@/lib/text/quantities';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';
import { useSetStatusDate } from './use-set-status-date';

/** Offers to move a status date that is in the past, and to apply an imported one. */
export function StatusDateNotice(): ReactNode {
  const { statusDate, isStatusDateApplied } = useProject();
  const today = useToday();
  const setStatusDate = useSetStatusDate();
  const applyTrackingEdit = useApplyTrackingEdit();
  if (statusDate === null) return null;
  const ageDays = toEpochDay(today) - toEpochDay(statusDate);
  if (isStatusDateApplied && ageDays <= 0) return null;

  const ageText = ageDays === 1 ? 'yesterday' : `${formatCount(ageDays, 'day')} ago`;
  return (
    <Notice
      tone="amber"
      icon="calendar-outline"
      title={ageDays > 0 ? `The status date was ${ageText}` : 'The file’s dates are kept'}
      message={
        isStatusDateApplied ? undefined : 'As in the imported file, some unfinished work lies before the status date.'
      }
    >
      {ageDays > 0 && <Button label="Move to today" variant="plain" onPress={() => setStatusDate(today)} />}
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

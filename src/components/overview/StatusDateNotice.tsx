import type { ReactNode } from 'react';

import { rescheduleUnfinishedWork } from '@/lib/edits/status-date';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/** Offers to apply an imported status date. */
export function StatusDateNotice(): ReactNode {
  const { statusDate, isStatusDateApplied } = useProject();
  const applyTrackingEdit = useApplyTrackingEdit();
  if (statusDate === null || isStatusDateApplied) return null;
  return (
    <Notice
      tone="amber"
      icon="calendar-outline"
      title="The file’s dates are kept"
      message="As in the imported file, some unfinished work lies before the status date."
    >
      <Button
        label="Reschedule unfinished work"
        variant="plain"
        onPress={() =>
          applyTrackingEdit('reschedule unfinished work', rescheduleUnfinishedWork, 'Unfinished work rescheduled')
        }
      />
    </Notice>
  );
}

import type { ReactNode } from 'react';

import { removeTime } from '@/lib/calendar/epoch-day';
import { needsElapsedDuration, unpinTasks } from '@/lib/edits/keep-dates/unpin-tasks';
import { getPinnedDates } from '@/lib/edits/pinned-dates';
import { moveTaskToDate } from '@/lib/edits/task-dates';
import type { Edit } from '@/lib/edits/try-edit';
import type { Task } from '@/lib/model/types';

import { SwitchRow } from '../common/SwitchRow';
import { useApplyEdit } from '../feedback/use-apply-edit';
import type { ScheduleForm } from './use-schedule-form';

interface PinRowProps {
  savedTask: Task;
  form: ScheduleForm;
}

/** Unpinning a saved pin can change links too, so like an edit of a link it applies at once, with Undo. */
export function PinRow({ savedTask: { id, name, pinnedDates: savedDates }, form }: PinRowProps): ReactNode {
  const applyEdit = useApplyEdit();
  const { pinnedDates } = form.values;

  function unpinTask(): void {
    form.resetField('pinnedDates');
    if (savedDates === null || pinnedDates === null) return;
    const isMoved = pinnedDates.start !== savedDates.start;
    const edit: Edit = (project) =>
      unpinTasks(isMoved ? moveTaskToDate(project, id, removeTime(pinnedDates.start)) : project, [id]);
    applyEdit(`unpin ${name}`, edit, {
      successMessage: `Unpinned ${name}`,
      successDetail: needsElapsedDuration(form.preview.node)
        ? 'It follows its links again, in calendar days to keep its dates.'
        : 'It follows its links again.',
    });
  }

  return (
    <SwitchRow
      title="Pinned"
      subtitle="Links do not move its dates"
      icon="pin-outline"
      isOn={pinnedDates !== null}
      onChange={(isOn) =>
        isOn ? form.changeSchedule({ pinnedDates: getPinnedDates(form.preview.node) }) : unpinTask()
      }
    />
  );
}

import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { getPlannedActualDates } from '@/lib/edits/progress';
import { useDisplayFormat } from '@/state/hooks';

import { ListRow } from '../common/ListRow';
import type { ProgressFormState } from './use-progress-form';

/** Fills in the planned dates as the actual ones. It is offered until the task is saved as done. */
export function DoneAsPlannedRow({ form }: { form: ProgressFormState }): ReactNode {
  const { context, changeProgress } = form;
  const { formatDayRange } = useDisplayFormat();
  if (context.node.task.actualFinish !== null) return null;
  const { actualStart, actualFinish } = getPlannedActualDates(context);
  return (
    <ListRow
      title="Done as planned"
      titleColor="accent"
      subtitle={formatDayRange(toEpochDay(actualStart), toEpochDay(actualFinish))}
      icon="calendar-outline"
      onPress={() => changeProgress({ kind: 'done-as-planned' })}
    />
  );
}

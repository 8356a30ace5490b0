import type { ReactNode } from 'react';

import { formatDays } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { DateRow } from '../common/DateRow';
import { DaysRow } from '../common/DaysRow';
import { DoneAsPlannedRow } from './DoneAsPlannedRow';
import { FinishEffect } from './FinishEffect';
import { PercentControl } from './PercentControl';
import type { ProgressFormState } from './use-progress-form';

function getSteppedDaysLeft(daysLeft: number, direction: -1 | 1): number {
  return direction > 0 ? Math.floor(daysLeft) + 1 : Math.max(0, Math.ceil(daysLeft) - 1);
}

export function TaskProgressFields({ form }: { form: ProgressFormState }): ReactNode {
  const { calendar } = useProject();
  const { fields, fieldErrors, context, changeProgress } = form;
  return (
    <>
      <PercentControl
        percent={fields.percentComplete}
        onChange={(percentComplete) => changeProgress({ kind: 'percent', percentComplete })}
      />
      <FinishEffect preview={form.preview} />
      <DaysRow
        // Any other progress change replaces the text that was typed here.
        key={JSON.stringify(form.draft.fields)}
        title="Days left"
        subtitle={`of ${formatDays(fields.durationDays)}`}
        icon="hourglass-outline"
        calendar={calendar}
        days={form.daysLeft}
        error={fieldErrors.durationDays}
        getSteppedDays={getSteppedDaysLeft}
        onChange={form.changeDaysLeft}
      />
      <DateRow
        title="Actual start"
        icon="play-outline"
        placeholder="Not started"
        value={fields.actualStart}
        initialDate={context.referenceDate}
        error={fieldErrors.actualStart}
        onChange={(date) => changeProgress({ kind: 'actual-start', date })}
        onClear={() => changeProgress({ kind: 'actual-start', date: null })}
      />
      <DateRow
        title="Actual finish"
        icon="checkmark-done-outline"
        placeholder="Not finished"
        value={fields.actualFinish}
        initialDate={context.referenceDate}
        error={fieldErrors.actualFinish}
        onChange={(date) => changeProgress({ kind: 'actual-finish', date })}
        onClear={() => changeProgress({ kind: 'actual-finish', date: null })}
      />
      <DoneAsPlannedRow form={form} />
    </>
  );
}

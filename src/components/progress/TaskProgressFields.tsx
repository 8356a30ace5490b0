import type { ReactNode } from 'react';

import { formatDays } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { DaysRow } from '../common/DaysRow';
import { ActualDateRows } from './ActualDateRows';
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
      <ActualDateRows
        node={context.plannedNode}
        fields={fields}
        fieldErrors={fieldErrors}
        isMilestone={false}
        onChange={changeProgress}
      />
      <DoneAsPlannedRow form={form} />
    </>
  );
}

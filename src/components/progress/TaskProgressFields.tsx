import type { ReactNode } from 'react';

import { addDays } from '@/lib/calendar/epoch-day';
import { formatDuration } from '@/lib/text/format-duration';

import { DateRow } from '../common/DateRow';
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
  const { fields, fieldErrors, context, changeProgress } = form;
  const { task } = context.node;
  const isRunning = fields.actualStart !== null && fields.actualFinish === null;
  return (
    <>
      <PercentControl
        percent={fields.percentComplete}
        onChange={(percentComplete) => changeProgress({ kind: 'percent', percentComplete })}
      />
      <FinishEffect preview={form.preview} />
      <DaysRow
        title="Days left"
        subtitle={`${formatDuration(context.project, task.durationDays, task.isElapsed)} planned`}
        icon="hourglass-outline"
        isElapsed={task.isElapsed}
        calendarId={task.calendarId}
        days={form.daysLeft}
        error={fieldErrors.daysLeft}
        getSteppedDays={getSteppedDaysLeft}
        onChange={(daysLeft) => changeProgress({ kind: 'days-left', daysLeft })}
      />
      <ActualDateRows
        node={context.node}
        fields={fields}
        fieldErrors={fieldErrors}
        isMilestone={false}
        onChange={changeProgress}
      />
      {(isRunning || (form.stoppedUntil !== null && fields.actualFinish === null)) && (
        <DateRow
          title="Stopped until"
          icon="pause-outline"
          placeholder="Not stopped"
          value={form.stoppedUntil}
          initialDate={addDays(context.referenceDate, 1)}
          error={fieldErrors.stoppedUntil}
          onChange={(date) => changeProgress({ kind: 'stopped-until', date })}
          onClear={() => changeProgress({ kind: 'stopped-until', date: null })}
        />
      )}
      <DoneAsPlannedRow form={form} />
    </>
  );
}

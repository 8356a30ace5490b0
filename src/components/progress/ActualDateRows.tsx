import type { ReactNode } from 'react';

import { getEarlierDate, toIsoDate } from '@/lib/calendar/epoch-day';
import type { FieldErrors } from '@/lib/edits/edit-error';
import type { ProgressChange, ProgressFields } from '@/lib/edits/progress';
import type { StoredDate } from '@/lib/model/types';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { DateRow } from '../common/DateRow';

interface ActualDateRowsProps {
  /** The saved task, whose start the picker of an empty actual start opens on. */
  node: ScheduledTask;
  fields: Pick<ProgressFields, 'actualStart' | 'actualFinish'>;
  fieldErrors: FieldErrors;
  isMilestone: boolean;
  onChange(change: ProgressChange): void;
}

/** The actual start and finish of a task, or the one actual date of a milestone. */
export function ActualDateRows({ node, fields, fieldErrors, isMilestone, onChange }: ActualDateRowsProps): ReactNode {
  const referenceDate = getReferenceDate(useProject(), useToday());
  const { workingTime } = node.timing;
  const startProps = {
    workingTime,
    initialDate: getEarlierDate(toIsoDate(node.startDay), referenceDate),
    onChange: (date: StoredDate) => onChange({ kind: 'actual-start', date }),
    onClear: () => onChange({ kind: 'actual-start', date: null }),
  };

  if (isMilestone) {
    return (
      <DateRow
        title="Actual date"
        icon="checkmark-done-outline"
        placeholder="Not reached"
        value={fields.actualFinish ?? fields.actualStart}
        error={fieldErrors.actualStart ?? fieldErrors.actualFinish}
        {...startProps}
      />
    );
  }
  return (
    <>
      <DateRow
        title="Actual start"
        icon="play-outline"
        placeholder="Not started"
        value={fields.actualStart}
        error={fieldErrors.actualStart}
        {...startProps}
      />
      <DateRow
        title="Actual finish"
        icon="checkmark-done-outline"
        placeholder="Not finished"
        value={fields.actualFinish}
        initialDate={referenceDate}
        workingTime={workingTime}
        error={fieldErrors.actualFinish}
        onChange={(date) => onChange({ kind: 'actual-finish', date })}
        onClear={() => onChange({ kind: 'actual-finish', date: null })}
      />
    </>
  );
}

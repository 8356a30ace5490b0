import type { ReactNode } from 'react';

import type { FieldErrors } from '@/lib/edits/edit-error';
import type { ProgressChange, ProgressFields } from '@/lib/edits/progress';
import type { IsoDate } from '@/lib/model/types';

import { DateRow } from '../common/DateRow';

interface ActualDateRowsProps {
  fields: ProgressFields;
  fieldErrors: FieldErrors;
  isMilestone: boolean;
  /** The date that a picker opens on while its field is empty. */
  initialDate: IsoDate;
  onChange(change: ProgressChange): void;
}

/** The actual start and finish of a task, or the one actual date of a milestone. */
export function ActualDateRows({
  fields,
  fieldErrors,
  isMilestone,
  initialDate,
  onChange,
}: ActualDateRowsProps): ReactNode {
  return (
    <>
      {!isMilestone && (
        <DateRow
          title="Actual start"
          icon="play-outline"
          placeholder="Not started"
          value={fields.actualStart}
          initialDate={initialDate}
          error={fieldErrors.actualStart}
          onChange={(date) => onChange({ kind: 'actual-start', date })}
          onClear={() => onChange({ kind: 'actual-start', date: null })}
        />
      )}
      <DateRow
        title={isMilestone ? 'Actual date' : 'Actual finish'}
        icon="checkmark-done-outline"
        placeholder={isMilestone ? 'Not reached' : 'Not finished'}
        value={fields.actualFinish}
        initialDate={initialDate}
        error={fieldErrors.actualFinish}
        onChange={(date) => onChange({ kind: 'actual-finish', date })}
        onClear={() => onChange({ kind: 'actual-finish', date: null })}
      />
    </>
  );
}

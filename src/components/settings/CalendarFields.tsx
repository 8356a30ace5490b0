import type { ReactNode } from 'react';

import type { FieldErrors } from '@/lib/edits/edit-error';
import { addExceptions } from '@/lib/settings/calendar-exceptions';
import type { CalendarForm } from '@/lib/settings/calendar-form';

import { ExceptionsSection } from './ExceptionsSection';
import { PublicHolidaysRow } from './PublicHolidaysRow';
import { WeekFields } from './WeekFields';

interface CalendarFieldsProps {
  calendar: CalendarForm;
  hoursPerDay: number;
  fieldErrors: FieldErrors;
  onChange(calendar: CalendarForm): void;
  /** Rows between the working days and their hours. */
  children?: ReactNode;
}

/** A calendar's week, holidays and extra working days. */
export function CalendarFields({
  calendar,
  hoursPerDay,
  fieldErrors,
  onChange,
  children,
}: CalendarFieldsProps): ReactNode {
  const { week, exceptions } = calendar;
  const changeExceptions = (newExceptions: CalendarForm['exceptions']): void =>
    onChange({ ...calendar, exceptions: newExceptions });
  return (
    <>
      <WeekFields
        week={week}
        hoursPerDay={hoursPerDay}
        fieldErrors={fieldErrors}
        onChange={(newWeek) => onChange({ ...calendar, week: newWeek })}
      >
        {children}
      </WeekFields>
      <ExceptionsSection kind="holidays" exceptions={exceptions} onChange={changeExceptions}>
        <PublicHolidaysRow onAdd={(holidays) => changeExceptions(addExceptions(exceptions, holidays))} />
      </ExceptionsSection>
      <ExceptionsSection kind="workingDays" exceptions={exceptions} onChange={changeExceptions} />
    </>
  );
}

import { useState, type ReactNode } from 'react';

import type { FieldErrors } from '@/lib/edits/edit-error';
import { createDayIntervals, WEEKDAYS } from '@/lib/model/calendars';
import { COMMON_TEXT_FIELD, getWeekdayField, WORKING_DAYS_FIELD, type WeekForm } from '@/lib/settings/week-form';
import { getSampleDay, listWeekdays } from '@/lib/settings/working-week';
import { formatShifts } from '@/lib/text/labels';
import { useDisplayFormat, useSettings } from '@/state/hooks';

import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { WeekdayPicker } from './WeekdayPicker';

/** Shifts need digits, colons and dashes. Android has no such keypad, and shows its letter keyboard. */
export const SHIFT_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

interface WeekFieldsProps {
  week: WeekForm;
  hoursPerDay: number;
  fieldErrors: FieldErrors;
  onChange(week: WeekForm): void;
  /** Rows between the working days and their hours. */
  children?: ReactNode;
}

/** The working days of a calendar and, once switched on, their hours or shifts. */
export function WeekFields({ week, hoursPerDay, fieldErrors, onChange, children }: WeekFieldsProps): ReactNode {
  const format = useDisplayFormat();
  const { weekStart } = useSettings();
  const { workingDays, commonText, dayTexts } = week;
  const [isSwitchedOn, setIsSwitchedOn] = useState({ shifts: false, days: false });
  const hasShifts = isSwitchedOn.shifts || commonText !== '';
  const hasDayTexts = isSwitchedOn.days || workingDays.some((weekday) => dayTexts[weekday] !== '');
  const standardShifts = formatShifts(createDayIntervals(hoursPerDay));

  function changeText(kind: keyof typeof isSwitchedOn, isOn: boolean, changes: Partial<WeekForm>): void {
    setIsSwitchedOn({ ...isSwitchedOn, [kind]: isOn });
    onChange({ ...week, ...changes });
  }

  return (
    <>
      <WeekdayPicker
        workingDays={workingDays}
        error={fieldErrors[WORKING_DAYS_FIELD]}
        onChange={(newWorkingDays) => onChange({ ...week, workingDays: newWorkingDays })}
      />
      {children}
      <SwitchRow
        icon="moon-outline"
        title="Own hours or shifts"
        isOn={hasShifts}
        onChange={(isOn) => changeText('shifts', isOn, isOn ? {} : { commonText: '' })}
      />
      {hasShifts && (
        <TextField
          {...SHIFT_INPUT_PROPS}
          label="Hours or shifts of a working day"
          placeholder={standardShifts}
          value={commonText}
          error={fieldErrors[COMMON_TEXT_FIELD]}
          onChangeText={(text) => changeText('shifts', true, { commonText: text })}
        />
      )}
      <SwitchRow
        icon="options-outline"
        title="Hours differ by day"
        isOn={hasDayTexts}
        onChange={(isOn) => changeText('days', isOn, isOn ? {} : { dayTexts: WEEKDAYS.map(() => '') })}
      />
      {listWeekdays(weekStart)
        .filter((weekday) => hasDayTexts && workingDays.includes(weekday))
        .map((weekday) => (
          <TextField
            {...SHIFT_INPUT_PROPS}
            key={weekday}
            label={`${format.formatLongWeekday(getSampleDay(weekday))} hours`}
            placeholder={commonText || standardShifts}
            value={dayTexts[weekday]}
            error={fieldErrors[getWeekdayField(weekday)]}
            onChangeText={(text) =>
              changeText('days', true, { dayTexts: dayTexts.map((other, index) => (index === weekday ? text : other)) })
            }
          />
        ))}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import type { FieldErrors } from '@/lib/edits/edit-error';
import { getWeekdayField, type ProjectSettingsForm } from '@/lib/settings/project-settings-form';
import { getSampleDay, listWeekdays } from '@/lib/settings/working-week';
import { useDisplayFormat, useSettings } from '@/state/hooks';

import { InputRow } from '../common/InputRow';
import { SwitchRow } from '../common/SwitchRow';

interface WorkingHoursFieldsProps {
  form: ProjectSettingsForm;
  fieldErrors: FieldErrors;
  onChange(changes: Partial<ProjectSettingsForm>): void;
}

export function WorkingHoursFields({ form, fieldErrors, onChange }: WorkingHoursFieldsProps): ReactNode {
  const { workingDays, hoursPerDayText, weekdayHoursTexts } = form;
  const { formatLongWeekday } = useDisplayFormat();
  const { weekStart } = useSettings();
  const [hasWeekdayHours, setHasWeekdayHours] = useState(weekdayHoursTexts.some((text) => text !== ''));

  function toggleWeekdayHours(isOn: boolean): void {
    setHasWeekdayHours(isOn);
    if (!isOn) onChange({ weekdayHoursTexts: weekdayHoursTexts.map(() => '') });
  }

  function changeWeekdayHours(weekday: number, text: string): void {
    onChange({ weekdayHoursTexts: weekdayHoursTexts.map((oldText, index) => (index === weekday ? text : oldText)) });
  }

  const shownWeekdays = hasWeekdayHours ? listWeekdays(weekStart).filter((day) => workingDays.includes(day)) : [];
  return (
    <>
      <InputRow
        icon="time-outline"
        label="Hours per day"
        subtitle="Durations stay in days"
        unit="h"
        inputMode="decimal"
        value={hoursPerDayText}
        error={fieldErrors.hoursPerDay}
        onChangeText={(text) => onChange({ hoursPerDayText: text })}
      />
      <SwitchRow
        icon="options-outline"
        title="Hours differ by day"
        subtitle="Such as a short Friday"
        isOn={hasWeekdayHours}
        onChange={toggleWeekdayHours}
      />
      {shownWeekdays.map((weekday) => (
        <InputRow
          key={weekday}
          label={`${formatLongWeekday(getSampleDay(weekday))} hours`}
          unit="h"
          inputMode="decimal"
          placeholder={hoursPerDayText}
          value={weekdayHoursTexts[weekday]}
          error={fieldErrors[getWeekdayField(weekday)]}
          onChangeText={(text) => changeWeekdayHours(weekday, text)}
        />
      ))}
    </>
  );
}

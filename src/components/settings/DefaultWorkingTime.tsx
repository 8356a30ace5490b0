import { useState, type ReactNode } from 'react';

import { settingsSchema } from '@/lib/model/settings';
import { formatWorkingHours, parseWorkingHours } from '@/lib/settings/working-week';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

import { InputRow } from '../common/InputRow';
import { WeekdayPicker } from './WeekdayPicker';

/** The working days and hours of new projects. Settings has no Save button, so each valid change applies at once. */
export function DefaultWorkingTime(): ReactNode {
  const { workingDays, hoursPerDay } = useSettings();
  const { update } = useStores().settings.getState();
  const { decimalSeparator } = useServices().locale;
  const [workingDaysError, setWorkingDaysError] = useState<string>();
  const [hoursText, setHoursText] = useState(() => formatWorkingHours(hoursPerDay, decimalSeparator));
  const [hoursBeforeTyping, setHoursBeforeTyping] = useState(hoursPerDay);

  function changeWorkingDays(newWorkingDays: number[]): void {
    const { error } = settingsSchema.shape.workingDays.safeParse(newWorkingDays);
    setWorkingDaysError(error?.issues[0].message);
    if (error === undefined) update({ workingDays: newWorkingDays });
  }

  function changeHours(text: string): void {
    setHoursText(text);
    // Typing the invalid "25" passes through the valid "2", which must not stay saved.
    update({ hoursPerDay: parseWorkingHours(text).hours ?? hoursBeforeTyping });
  }

  return (
    <>
      <WeekdayPicker workingDays={workingDays} error={workingDaysError} onChange={changeWorkingDays} />
      <InputRow
        icon="time-outline"
        label="Hours per day"
        unit="h"
        inputMode="decimal"
        value={hoursText}
        error={parseWorkingHours(hoursText).error}
        onFocus={() => setHoursBeforeTyping(hoursPerDay)}
        onChangeText={changeHours}
      />
    </>
  );
}

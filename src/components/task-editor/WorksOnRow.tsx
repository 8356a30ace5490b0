import type { ReactNode } from 'react';

import { getCalendarTime } from '@/lib/calendar/project-calendars';
import { WEEKDAYS } from '@/lib/model/calendars';
import { describeWorkingDays } from '@/lib/settings/working-week';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ChoiceRow, type Choice } from '../common/ChoiceRow';
import type { ScheduleForm } from './use-schedule-form';

/** Its value is no calendar's ID. */
const ELAPSED_CHOICE: Choice<string> = {
  value: '',
  label: 'Calendar days',
  subtitle: 'Every day and hour counts, as for curing or delivery',
};

/** The calendar that a task's duration counts on, or none for an elapsed duration. */
export function WorksOnRow({ form: { values, changeSchedule } }: { form: ScheduleForm }): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const choices = project.calendars.map(({ id, name }): Choice<string> => {
    const { week } = getCalendarTime(project, id).pattern;
    const days = describeWorkingDays(
      WEEKDAYS.filter((weekday) => week[weekday].length > 0),
      format,
    );
    return { value: id, label: name, subtitle: id === project.calendarId ? `${days} · the project’s calendar` : days };
  });

  function selectChoice(value: string): void {
    if (value === ELAPSED_CHOICE.value) changeSchedule({ isElapsed: true });
    else changeSchedule({ isElapsed: false, calendarId: value === project.calendarId ? null : value });
  }

  return (
    <ChoiceRow
      title="Works on"
      icon="calendar-number-outline"
      choices={values.type === 'task' || values.isElapsed ? [...choices, ELAPSED_CHOICE] : choices}
      value={values.isElapsed ? ELAPSED_CHOICE.value : (values.calendarId ?? project.calendarId)}
      onChange={selectChoice}
    />
  );
}

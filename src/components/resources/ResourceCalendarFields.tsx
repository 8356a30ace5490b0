import { useState, type ReactNode } from 'react';

import type { FieldErrors } from '@/lib/edits/edit-error';
import { createDerivedRules } from '@/lib/model/calendars';
import type { RulesForm } from '@/lib/settings/calendar-form';
import { createResourceCalendarForm } from '@/lib/settings/resource-calendar-form';
import { describeWorkingDays } from '@/lib/settings/working-week';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ChoiceRow } from '../common/ChoiceRow';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { ExceptionsSection } from '../settings/ExceptionsSection';
import { WeekFields } from '../settings/WeekFields';

interface ResourceCalendarFieldsProps {
  calendar: RulesForm;
  managesOwnLabor: boolean;
  fieldErrors: FieldErrors;
  onChangeCalendar(calendar: RulesForm): void;
  onChangeManagesOwnLabor(managesOwnLabor: boolean): void;
}

/** When a work resource is available. It is one closed row until the resource has days off, or the row is opened. */
export function ResourceCalendarFields(props: ResourceCalendarFieldsProps): ReactNode {
  const { calendar, managesOwnLabor, fieldErrors, onChangeCalendar, onChangeManagesOwnLabor } = props;
  const project = useProject();
  const format = useDisplayFormat();
  const { decimalSeparator } = useServices().locale;
  const { week, exceptions, baseId, externalId } = calendar;
  const [isExpanded, setIsExpanded] = useState(exceptions.length > 0 || managesOwnLabor);
  if (!isExpanded) {
    return (
      <ListRow
        title="Working week and days off"
        subtitle={describeWorkingDays(week.workingDays, format)}
        icon="calendar-number-outline"
        accessory={<Icon name="chevron-down" size={17} color="textSecondary" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  function changeBase(calendarId: string): void {
    const rules = createDerivedRules({
      baseId: calendarId === project.calendarId ? null : calendarId,
      exceptions,
      externalId,
    });
    onChangeCalendar(createResourceCalendarForm(project, rules, decimalSeparator));
  }
  const changeExceptions = (newExceptions: RulesForm['exceptions']): void =>
    onChangeCalendar({ ...calendar, exceptions: newExceptions });

  return (
    <>
      <SwitchRow
        title="Manages own labour"
        subtitle="Never overloaded, like a subcontractor"
        icon="business-outline"
        isOn={managesOwnLabor}
        onChange={onChangeManagesOwnLabor}
      />
      {project.calendars.length > 1 && (
        <ChoiceRow
          title="Works on"
          icon="calendar-number-outline"
          choices={project.calendars.map(({ id, name }) => ({ value: id, label: name }))}
          value={baseId ?? project.calendarId}
          onChange={changeBase}
        />
      )}
      <WeekFields
        week={week}
        hoursPerDay={project.hoursPerDay}
        fieldErrors={fieldErrors}
        onChange={(newWeek) => onChangeCalendar({ ...calendar, week: newWeek })}
      />
      <ExceptionsSection kind="daysOff" exceptions={exceptions} onChange={changeExceptions} />
      <ExceptionsSection kind="workingDays" hidesEmptyTitle exceptions={exceptions} onChange={changeExceptions} />
    </>
  );
}

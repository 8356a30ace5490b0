import { useState, type ReactNode } from 'react';

import { CALENDAR_PRESETS, createPresetForm, type CalendarForm } from '@/lib/settings/calendar-form';
import type { ProjectSettingsForm } from '@/lib/settings/project-settings-form';
import { describeWorkingDays } from '@/lib/settings/working-week';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';

import { ListRow } from '../common/ListRow';
import { MenuSheet } from '../common/MenuSheet';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';

interface CalendarListProps {
  form: ProjectSettingsForm;
  onAdd(calendar: CalendarForm): void;
  onOpen(calendarId: string): void;
}

/** The calendars that a task or resource can work on. A plan with one calendar has only the row that adds another. */
export function CalendarList({ form: { calendars, calendarId }, onAdd, onOpen }: CalendarListProps): ReactNode {
  const format = useDisplayFormat();
  const { createId } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SectionHeader title={calendars.length > 1 ? 'Calendars' : 'More'} />
      <PagedRows
        items={calendars.length > 1 ? calendars : []}
        renderRow={({ id, name, week }) => (
          <ListRow
            key={id}
            icon="calendar-number-outline"
            title={name}
            subtitle={describeWorkingDays(week.workingDays, format)}
            value={id === calendarId ? 'Project’s' : undefined}
            hasChevron
            onPress={() => onOpen(id)}
          />
        )}
      />
      <ListRow
        title="Add a calendar"
        subtitle="For tasks or crews that work other days"
        titleColor="accent"
        icon="add"
        iconColor="accent"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <MenuSheet
          title="Add a calendar"
          items={CALENDAR_PRESETS.map((preset) => ({
            label: preset.name,
            subtitle: preset.hasHolidays
              ? `${describeWorkingDays(preset.week.workingDays, format)}, with the project’s holidays`
              : 'Day and night, with no holidays',
            onPress: () => onAdd(createPresetForm(preset, createId(), calendars, calendarId)),
          }))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

import { useMemo, useState, type ReactNode } from 'react';

import { DateRow } from '@/components/common/DateRow';
import { Header } from '@/components/common/Header';
import { InputRow } from '@/components/common/InputRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextField } from '@/components/common/TextField';
import { useApplyEdit } from '@/components/feedback/use-apply-edit';
import { useFormFields } from '@/components/navigation/use-form-fields';
import { useRecordEditor } from '@/components/navigation/use-record-editor';
import { CalendarFields } from '@/components/settings/CalendarFields';
import { CalendarList } from '@/components/settings/CalendarList';
import { CalendarPage } from '@/components/settings/CalendarPage';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { ScheduleOptionRows } from '@/components/settings/ScheduleOptionRows';
import { SettingsPreview } from '@/components/settings/SettingsPreview';
import { toIsoDate } from '@/lib/calendar/epoch-day';
import { describeCurrencyChange } from '@/lib/edits/change-currency';
import type { Edit } from '@/lib/edits/try-edit';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import {
  applyProjectSettings,
  createProjectSettingsForm,
  type ProjectSettingsForm,
} from '@/lib/settings/project-settings-form';
import { parseWorkingHours } from '@/lib/settings/working-week';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

export function ProjectSettingsScreen(): ReactNode {
  const project = useProject();
  const applyEdit = useApplyEdit();
  const { decimalSeparator } = useServices().locale;
  const savedForm = useMemo(() => createProjectSettingsForm(project, decimalSeparator), [project, decimalSeparator]);
  const { values: form, hasChanges, changeFields } = useFormFields(savedForm);
  const { fieldErrors, clearErrors, saveAndClose } = useRecordEditor(hasChanges);
  const [openCalendarId, setOpenCalendarId] = useState<string | null>(null);
  const { currency, calendars, calendarId } = form;
  const hoursPerDay = parseWorkingHours(form.hoursPerDayText).hours ?? project.hoursPerDay;

  function updateForm(changes: Partial<ProjectSettingsForm>): void {
    // The two are saved together, so that an undo cannot remove the calendar that the form names.
    changeFields('calendarId' in changes || 'calendars' in changes ? { calendars, calendarId, ...changes } : changes);
    clearErrors();
  }

  function saveSettings(): void {
    const edit: Edit = (current) => (hasChanges ? applyProjectSettings(current, form) : current);
    // A refusal also shows as a toast, because its field may be scrolled out of view.
    saveAndClose(() => applyEdit('change project settings', edit, { successMessage: 'Project settings changed' }));
  }

  const openCalendar = calendars.find(({ id }) => id === openCalendarId);
  if (openCalendar !== undefined) {
    return (
      <CalendarPage
        form={form}
        calendar={openCalendar}
        hoursPerDay={hoursPerDay}
        onChange={updateForm}
        onClose={() => setOpenCalendarId(null)}
      />
    );
  }
  return (
    <Screen
      header={<Header title="Project settings" leaveButton="close" onSave={saveSettings} />}
      footer={<SettingsPreview form={form} />}
    >
      <ScreenScrollView>
        <TextField
          label="Project name"
          returnKeyType="done"
          value={form.name}
          error={fieldErrors.name}
          onChangeText={(name) => updateForm({ name })}
        />
        <DateRow
          icon="flag-outline"
          title="Start date"
          value={form.start}
          error={fieldErrors.start}
          onChange={(start) => updateForm({ start })}
        />
        <DateRow
          icon="alarm-outline"
          title="Finish by"
          placeholder="No date"
          initialDate={toIsoDate(getSchedule(project).finishDay)}
          value={form.finishBy}
          error={fieldErrors.finishBy}
          onChange={(finishBy) => updateForm({ finishBy })}
          onClear={() => updateForm({ finishBy: null })}
        />
        <CurrencyRow
          value={currency}
          subtitle={describeCurrencyChange(project, currency)}
          error={fieldErrors.currency}
          onChange={(newCurrency) => updateForm({ currency: newCurrency })}
        />

        <SectionHeader title="Working time" />
        <CalendarFields
          key={calendarId}
          calendar={calendars.find(({ id }) => id === calendarId)!}
          hoursPerDay={hoursPerDay}
          fieldErrors={fieldErrors}
          onChange={(changed) =>
            updateForm({ calendars: calendars.map((other) => (other.id === calendarId ? changed : other)) })
          }
        >
          <InputRow
            icon="time-outline"
            label="Hours per day"
            unit="h"
            inputMode="decimal"
            value={form.hoursPerDayText}
            error={fieldErrors.hoursPerDay}
            onChangeText={(hoursPerDayText) => updateForm({ hoursPerDayText })}
          />
        </CalendarFields>
        <CalendarList
          form={form}
          onAdd={(calendar) => {
            updateForm({ calendars: [...calendars, calendar] });
            setOpenCalendarId(calendar.id);
          }}
          onOpen={setOpenCalendarId}
        />
        <ScheduleOptionRows options={form.options} onChange={(options) => updateForm({ options })} />
      </ScreenScrollView>
    </Screen>
  );
}

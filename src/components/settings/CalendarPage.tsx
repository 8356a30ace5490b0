import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditError, type FieldErrors } from '@/lib/edits/edit-error';
import type { CalendarForm } from '@/lib/settings/calendar-form';
import { findCalendarUse, parseCalendarForm, type ProjectSettingsForm } from '@/lib/settings/project-settings-form';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { TextField } from '../common/TextField';
import { useBackHandler } from '../common/use-back-handler';
import { CalendarFields } from './CalendarFields';
import { SettingsPreview } from './SettingsPreview';

interface CalendarPageProps {
  form: ProjectSettingsForm;
  calendar: CalendarForm;
  hoursPerDay: number;
  onChange(changes: Partial<ProjectSettingsForm>): void;
  onClose(): void;
}

/** One calendar of the unsaved project settings. It closes only while the calendar is valid. */
export function CalendarPage({ form, calendar, hoursPerDay, onChange, onClose }: CalendarPageProps): ReactNode {
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const use = findCalendarUse(useProject(), form, calendar.id);
  const otherCalendars = form.calendars.filter(({ id }) => id !== calendar.id);
  // A calendar that others are based on stays a root, so that no choice can form a loop.
  const canHaveBase = calendar.baseId !== null || otherCalendars.every(({ baseId }) => baseId !== calendar.id);
  const baseChoices = otherCalendars
    .filter(({ id, baseId }) => baseId === null || id === calendar.baseId)
    .map(({ id, name }) => ({ value: id, label: name }));

  function changeCalendar(changed: CalendarForm): void {
    setFieldErrors({});
    onChange({ calendars: form.calendars.map((other) => (other.id === calendar.id ? changed : other)) });
  }

  function closeIfValid(): void {
    try {
      parseCalendarForm(calendar, hoursPerDay);
      onClose();
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
      setFieldErrors(error.fieldErrors);
    }
  }
  useBackHandler(closeIfValid);

  function deleteCalendar(): void {
    onChange({ calendars: otherCalendars });
    onClose();
  }

  return (
    <Screen header={<Header title="Calendar" onLeave={closeIfValid} />} footer={<SettingsPreview form={form} />}>
      <ScreenScrollView>
        <TextField
          label="Calendar name"
          returnKeyType="done"
          value={calendar.name}
          error={fieldErrors.name}
          onChangeText={(name) => changeCalendar({ ...calendar, name })}
        />
        {canHaveBase && baseChoices.length > 0 && (
          <ChoiceRow
            title="Also has the holidays of"
            icon="git-branch-outline"
            choices={[{ value: null, label: 'No other' }, ...baseChoices]}
            value={calendar.baseId}
            onChange={(baseId) => changeCalendar({ ...calendar, baseId, inheritedWeek: null })}
          />
        )}
        <CalendarFields
          calendar={calendar}
          hoursPerDay={hoursPerDay}
          fieldErrors={fieldErrors}
          onChange={changeCalendar}
        />
        <View style={styles.actions}>
          {calendar.id !== form.calendarId && (
            <Button
              label="Use for the whole project"
              variant="secondary"
              onPress={() => onChange({ calendarId: calendar.id })}
            />
          )}
          <Button
            label="Delete calendar"
            icon="trash-outline"
            variant="destructive"
            isDisabled={use !== null}
            onPress={deleteCalendar}
          />
          {use !== null && (
            <AppText variant="caption" color="textSecondary" style={styles.note}>
              {use}
            </AppText>
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginHorizontal: spacing.lg, marginTop: spacing.xl },
  note: { textAlign: 'center' },
});

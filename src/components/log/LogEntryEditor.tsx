import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getEntrySubject } from '@/lib/analysis/delay-log';
import { deleteLogEntry, saveLogEntry } from '@/lib/edits/log-entries';
import type { LogEntry } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DateRow } from '../common/DateRow';
import { DaysRow } from '../common/DaysRow';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { useFormFields } from '../navigation/use-form-fields';
import { useRecordEditor } from '../navigation/use-record-editor';
import { ReasonChips } from './ReasonChips';

interface LogEntryEditorProps {
  entry: LogEntry;
  isNew: boolean;
}

export function LogEntryEditor({ entry, isNew }: LogEntryEditorProps): ReactNode {
  const subject = getEntrySubject(useProject(), entry);
  const { clock } = useServices();
  const { values, hasChanges, changeFields } = useFormFields(entry);
  const { fieldErrors, clearErrors, applyAndClose } = useRecordEditor(hasChanges);

  function changeEntry(changes: Partial<LogEntry>): void {
    clearErrors();
    changeFields(changes);
  }

  function saveEntry(): void {
    applyAndClose(isNew ? 'add a log entry' : 'edit a log entry', (project) =>
      isNew || hasChanges ? saveLogEntry(project, { ...values, updatedAt: clock.getTimestamp() }) : project,
    );
  }

  function renderDaysRow(field: 'taskLostDays' | 'projectLostDays', title: string): ReactNode {
    return (
      <DaysRow
        title={title}
        days={values[field]}
        isElapsed={false}
        error={fieldErrors[field]}
        getSteppedDays={(days, direction) => Math.max(0, days + direction)}
        onChange={(days) => changeEntry({ [field]: days })}
      />
    );
  }

  return (
    <Screen header={<Header title={isNew ? 'New log entry' : 'Log entry'} leaveButton="close" onSave={saveEntry} />}>
      <ScreenScrollView>
        <AppText variant="heading" style={styles.subject}>
          {subject}
        </AppText>
        <TextField
          label="Note"
          placeholder="What happened"
          multiline
          value={values.note}
          error={fieldErrors.note}
          onChangeText={(note) => changeEntry({ note })}
        />
        <DateRow
          title="Date"
          icon="calendar-outline"
          value={values.date}
          error={fieldErrors.date}
          onChange={(date) => changeEntry({ date })}
        />
        <SectionHeader title="Delay" detail="a record, which moves no dates" />
        <ReasonChips reason={values.reason} onChange={(reason) => changeEntry({ reason })} />
        {entry.taskId !== null && renderDaysRow('taskLostDays', 'The task lost')}
        {renderDaysRow('projectLostDays', 'The finish lost')}
        {!isNew && (
          <Button
            label="Delete entry"
            icon="trash-outline"
            variant="destructive"
            onPress={() =>
              applyAndClose('delete a log entry', (project) => deleteLogEntry(project, entry.id), 'Entry deleted')
            }
            style={styles.deleteButton}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  deleteButton: { marginHorizontal: spacing.lg, marginTop: spacing.xl },
});

import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ProgressChange } from '@/lib/edits/progress';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { ActualCostFields } from './ActualCostFields';
import { MilestoneProgressFields } from './MilestoneProgressFields';
import { ProgressHeading } from './ProgressHeading';
import { TaskProgressFields } from './TaskProgressFields';
import { useProgressForm } from './use-progress-form';

export const PROGRESS_TITLE = 'Update progress';

interface ProgressEditorProps {
  /** A task or milestone. */
  node: ScheduledTask;
  /** Called after a save, when the editor starts to close. */
  onClosing(): void;
}

export function ProgressEditor({ node, onClosing }: ProgressEditorProps): ReactNode {
  const { task } = node;
  const { haptics } = useServices();
  const form = useProgressForm(task);
  const leaveEditor = useDiscardGuard(form.hasChanges);
  const isSavedRef = useRef(false);

  function saveAndClose(finalChange?: ProgressChange): void {
    Keyboard.dismiss();
    if (isSavedRef.current || !form.save(finalChange)) return;
    isSavedRef.current = true;
    haptics.playSuccess();
    onClosing();
    leaveEditor();
  }

  // Save is repeated down here, where the thumb of the hand that holds the phone reaches it.
  const canMarkDone = form.fields.percentComplete < 100;
  const footer = (canMarkDone || form.hasChanges) && (
    <View style={styles.buttons}>
      {canMarkDone && (
        <Button
          label="Mark done"
          icon={form.hasChanges ? undefined : 'checkmark-circle'}
          variant={form.hasChanges ? 'secondary' : 'primary'}
          onPress={() => saveAndClose({ kind: 'done' })}
          style={styles.button}
        />
      )}
      {form.hasChanges && <Button label="Save update" onPress={saveAndClose} style={styles.button} />}
    </View>
  );

  return (
    <Screen header={<Header title={PROGRESS_TITLE} leaveButton="close" onSave={saveAndClose} />} footer={footer}>
      <ScreenScrollView>
        <ProgressHeading node={node} />
        {task.durationDays === 0 ? <MilestoneProgressFields form={form} /> : <TaskProgressFields form={form} />}
        <ActualCostFields taskId={task.id} form={form} />
        <SectionHeader title="Notes" />
        <TextField
          label="Notes"
          isLabelHidden
          multiline
          placeholder="What was done, and what is in the way"
          value={form.notes}
          onChangeText={form.changeNotes}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

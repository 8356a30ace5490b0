import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { ScheduledTask } from '@/lib/schedule/types';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { NotesSection } from '../common/NotesSection';
import { Screen, ScreenScrollView } from '../common/Screen';
import { TaskLogSection } from '../log/TaskLogSection';
import { ActualCostFields } from './ActualCostFields';
import { MilestoneProgressFields } from './MilestoneProgressFields';
import { ProgressHeading } from './ProgressHeading';
import { TaskProgressFields } from './TaskProgressFields';
import { useProgressForm, type ProgressReceiver } from './use-progress-form';

export const PROGRESS_TITLE = 'Update progress';

interface ProgressEditorProps {
  /** A task or milestone. */
  node: ScheduledTask;
  receiver?: ProgressReceiver;
}

export function ProgressEditor({ node, receiver }: ProgressEditorProps): ReactNode {
  const { task } = node;
  const form = useProgressForm(task, receiver);
  const saveProgress = (): void => form.saveProgress();

  const scrollRef = useRef<ScrollView>(null);
  const costsTopRef = useRef(0);
  const revealRefusedCost = useEffectEvent(() => {
    const isCostRefused = Object.keys(form.fieldErrors).some((key) => key in form.costTexts);
    if (isCostRefused) scrollRef.current?.scrollTo({ y: costsTopRef.current });
  });
  useEffect(() => revealRefusedCost(), [form.refusal]);

  // The footer repeats Save for one-handed use.
  const canMarkDone = form.fields.percentComplete < 100;
  const footer = (canMarkDone || form.hasChanges) && (
    <View style={styles.buttons}>
      {canMarkDone && (
        <Button
          label="Mark done"
          icon={form.hasChanges ? undefined : 'checkmark-circle'}
          variant={form.hasChanges ? 'secondary' : 'primary'}
          onPress={() => form.saveProgress({ kind: 'done' })}
          style={styles.button}
        />
      )}
      {form.hasChanges && (
        <Button
          label={receiver === undefined ? 'Save update' : 'Use this answer'}
          onPress={saveProgress}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <Screen header={<Header title={PROGRESS_TITLE} leaveButton="close" onSave={saveProgress} />} footer={footer}>
      <ScreenScrollView ref={scrollRef}>
        <ProgressHeading node={node} />
        {task.durationDays === 0 ? <MilestoneProgressFields form={form} /> : <TaskProgressFields form={form} />}
        <View onLayout={({ nativeEvent }) => (costsTopRef.current = nativeEvent.layout.y)}>
          <ActualCostFields task={task} form={form} />
        </View>
        <NotesSection
          notes={form.notes}
          placeholder="What was done, and what is in the way"
          onChange={form.changeNotes}
        />
        {receiver === undefined && <TaskLogSection taskId={task.id} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

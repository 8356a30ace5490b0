import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clamp } from '@/lib/clamp';
import {
  countOccurrencesToFinish,
  MAX_OCCURRENCE_COUNT,
  MIN_OCCURRENCE_COUNT,
  repeatTask,
  type Frequency,
} from '@/lib/edits/repeat-task';
import { tryEdit } from '@/lib/edits/try-edit';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useOpenProject } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Segments } from '../common/Segments';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';
import { ImpactPreview } from '../impact/ImpactPreview';
import { useTaskActions } from './use-task-actions';

const CONTENT_HEIGHT = 236;
const FREQUENCY_OPTIONS: { value: Frequency; label: string }[] = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'fortnightly', label: '2 weeks' },
  { value: 'monthly', label: 'Monthly' },
];

interface RepeatSheetProps {
  node: ScheduledTask;
  onRepeated(summaryId: string): void;
  onClose(): void;
}

/** Chooses how often a task repeats. Until the user sets a count, it repeats to the end of its phase or the project. */
export function RepeatSheet({ node, onRepeated, onClose }: RepeatSheetProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const { createId } = useServices();
  const actions = useTaskActions();
  const collapsedTaskIds = useOpenProject((state) => state.view.collapsedTaskIds);
  const updateView = useOpenProject((state) => state.updateView);
  const [frequency, setFrequency] = useState<Frequency>('weekly');
  const [typedCount, setTypedCount] = useState<string | null>(null);
  const countText = typedCount ?? String(countOccurrencesToFinish(project, node, frequency));
  const recurrence = useMemo(() => ({ frequency, occurrenceCount: Number(countText) }), [frequency, countText]);
  const { id, name } = node.task;

  const previewedRecurrence = useDeferredValue(recurrence);
  const preview = useMemo(
    () => tryEdit(project, () => repeatTask(project, id, previewedRecurrence, createId(), createId)),
    [project, id, previewedRecurrence, createId],
  );
  // The new summary takes the task's index.
  const lastOccurrence = preview.ok ? preview.schedule.tasks[node.index].children.at(-1) : undefined;

  function stepCount(direction: -1 | 1): void {
    const count = Math.trunc(recurrence.occurrenceCount || 0) + direction;
    setTypedCount(String(clamp(count, MIN_OCCURRENCE_COUNT, MAX_OCCURRENCE_COUNT)));
  }

  function addOccurrences(): void {
    onClose();
    const summaryId = actions.repeatTask(id, recurrence);
    if (summaryId === null) return;
    updateView({ collapsedTaskIds: [...collapsedTaskIds, summaryId] });
    onRepeated(summaryId);
  }

  return (
    <Sheet
      title={`Repeat ${name}`}
      subtitle={`From ${format.formatDay(node.startDay)}`}
      contentHeight={CONTENT_HEIGHT}
      footer={<Button label="Repeat" isDisabled={!preview.ok} onPress={addOccurrences} />}
      onClose={onClose}
    >
      <Segments
        label="How often"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={setFrequency}
        style={styles.inset}
      />
      <ListRow
        title="Times"
        icon="repeat"
        error={preview.ok ? undefined : preview.error.message}
        isTitleOnControl
        trailingControl={
          <Stepper
            label="Times"
            keyboardType="number-pad"
            value={countText}
            onChangeText={setTypedCount}
            onStep={stepCount}
          />
        }
      />
      {lastOccurrence && (
        <ListRow title="Last one" icon="calendar-outline" value={format.formatDay(lastOccurrence.startDay)} />
      )}
      {preview.ok && <ImpactPreview project={project} editedProject={preview.project} style={styles.inset} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

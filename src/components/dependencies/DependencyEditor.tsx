import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addDependency, removeDependency, updateDependency } from '@/lib/edits/dependencies';
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import { getTask } from '@/lib/model/outline';
import type { Dependency } from '@/lib/model/types';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { useFormFields } from '../navigation/use-form-fields';
import { useRecordEditor } from '../navigation/use-record-editor';
import { DependencyForm } from './DependencyForm';
import { getOppositeEnd, LINK_END_FIELDS, type LinkEnd } from './link-text';
import { TaskPickerPage } from './TaskPickerPage';

interface DependencyEditorProps {
  /** A saved link, or a new one whose ends have just been chosen. */
  initialDependency: Dependency;
  isNew: boolean;
}

function createSaveEdit(dependency: Dependency, isNew: boolean): Edit {
  return (project) =>
    isNew ? addDependency(project, dependency) : updateDependency(project, dependency.id, dependency);
}

export function DependencyEditor({ initialDependency, isNew }: DependencyEditorProps): ReactNode {
  const project = useProject();
  const { values: dependency, hasChanges: hasEditedFields, changeFields } = useFormFields(initialDependency);
  const [pickedEnd, setPickedEnd] = useState<LinkEnd | null>(null);

  const result = useMemo(() => tryEdit(project, createSaveEdit(dependency, isNew)), [project, dependency, isNew]);
  // A new link that is invalid before any edit needs no discard confirmation.
  const hasChanges = result.ok ? result.project !== project : hasEditedFields;
  const { applyAndClose } = useRecordEditor(hasChanges);

  function describeEnds({ predecessorId, successorId }: Dependency): string {
    return `${getTask(project, predecessorId).name} to ${getTask(project, successorId).name}`;
  }

  function saveLink(): void {
    const label = `${isNew ? 'link' : 'edit link'} ${describeEnds(dependency)}`;
    applyAndClose(label, createSaveEdit(dependency, isNew));
  }

  function removeLink(): void {
    const names = describeEnds(initialDependency);
    applyAndClose(
      `unlink ${names}`,
      (savedProject) => removeDependency(savedProject, dependency.id),
      `Removed the link from ${names}`,
    );
  }

  if (pickedEnd !== null) {
    return (
      <TaskPickerPage
        end={pickedEnd}
        fixedTaskId={dependency[LINK_END_FIELDS[getOppositeEnd(pickedEnd)]]}
        dependencyId={dependency.id}
        onCancel={() => setPickedEnd(null)}
        onPick={(taskId) => {
          const pickedField = LINK_END_FIELDS[pickedEnd];
          changeFields({ [pickedField]: taskId });
          setPickedEnd(null);
        }}
      />
    );
  }
  return (
    <Screen header={<Header title={isNew ? 'New link' : 'Link'} leaveButton="close" onSave={saveLink} />}>
      <ScreenScrollView>
        <DependencyForm fields={dependency} result={result} onChange={changeFields} onChooseTask={setPickedEnd} />
        {!isNew && (
          <Button
            label="Remove link"
            icon="unlink-outline"
            variant="destructive"
            onPress={removeLink}
            style={styles.removeButton}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginHorizontal: spacing.lg, marginTop: spacing.xl },
});

import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeResource } from '@/lib/analysis/resource-text';
import { createAssignmentForm, parseAssignmentForm, type AssignmentForm } from '@/lib/edits/assignment-form';
import { deleteAssignment, saveAssignment } from '@/lib/edits/assignments';
import { createResourceForm, parseResourceForm, type ResourceForm } from '@/lib/edits/resource-form';
import { saveResource } from '@/lib/edits/resources';
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import { findResource } from '@/lib/model/assignment-index';
import { getTask } from '@/lib/model/outline';
import type { Assignment, Resource } from '@/lib/model/types';
import { useAmountNotation, useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { usePendingProject } from '../navigation/pending-edits';
import { useFormFields } from '../navigation/use-form-fields';
import { useRecordEditor } from '../navigation/use-record-editor';
import { AssignmentFields } from './AssignmentFields';
import { AssignmentOutcome } from './AssignmentOutcome';
import { ResourceFields } from './ResourceFields';

interface AssignmentEditorProps {
  assignment: Assignment;
  /** One that is not in the project yet is edited here too, and saved in the same undo step. */
  resource: Resource;
}

export function AssignmentEditor({ assignment, resource }: AssignmentEditorProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const notation = useAmountNotation();
  const isNew = !project.assignments.includes(assignment);
  const isNewResource = findResource(project, resource.id) === undefined;
  const taskName = getTask(project, assignment.taskId).name;

  const savedForm = useMemo<AssignmentForm & ResourceForm>(
    () => ({
      ...createAssignmentForm(assignment, notation),
      ...createResourceForm(resource, notation),
    }),
    [assignment, resource, notation],
  );
  const { values: form, hasChanges, changeFields } = useFormFields(savedForm);
  const { fieldErrors, clearErrors, applyAndClose } = useRecordEditor(hasChanges);

  const saveEdit = useMemo<Edit>(
    () => (savedProject) =>
      saveAssignment(
        isNewResource ? saveResource(savedProject, parseResourceForm(resource, form, notation)) : savedProject,
        parseAssignmentForm(assignment, form.type, form, notation),
      ),
    [assignment, resource, isNewResource, form, notation],
  );
  const previewEdit = useDeferredValue(saveEdit);
  const preview = useMemo(() => tryEdit(project, previewEdit), [project, previewEdit]);
  const previewProject = usePendingProject(preview.ok ? preview.project : project);

  function changeForm(changes: Partial<typeof form>): void {
    changeFields(changes);
    clearErrors(Object.keys(changes));
  }

  function saveForm(): void {
    const name = form.name.trim();
    applyAndClose(isNew ? `assign ${name} to ${taskName}` : `edit ${name} on ${taskName}`, saveEdit);
  }

  function removeAssignment(): void {
    const names = `${resource.name} from ${taskName}`;
    applyAndClose(
      `remove ${names}`,
      (savedProject) => deleteAssignment(savedProject, assignment.id),
      `Removed ${names}`,
    );
  }

  const title = isNew ? 'New assignment' : 'Assignment';
  return (
    <Screen header={<Header title={isNewResource ? 'New resource' : title} leaveButton="close" onSave={saveForm} />}>
      <ScreenScrollView>
        {isNewResource ? (
          <ResourceFields form={form} errors={fieldErrors} onChange={changeForm} />
        ) : (
          <View accessible style={styles.heading}>
            <AppText variant="heading">{resource.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {describeResource(findResource(previewProject, resource.id) ?? resource, project.currency, format)}
            </AppText>
          </View>
        )}
        <SectionHeader title={`On ${taskName}`} />
        <AssignmentFields form={form} errors={fieldErrors} onChange={changeForm} />
        {preview.ok && <AssignmentOutcome project={previewProject} assignmentId={assignment.id} />}
        {!isNew && (
          <Button
            label="Remove from task"
            icon="person-remove-outline"
            variant="destructive"
            onPress={removeAssignment}
            style={styles.removeButton}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  removeButton: { marginHorizontal: spacing.lg, marginTop: spacing.xl },
});

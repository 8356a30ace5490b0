import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasChangedFields } from '@/lib/edits/changed-fields';
import { createResourceForm, parseResourceForm, type ResourceForm } from '@/lib/edits/resource-form';
import { deleteResource, saveResource } from '@/lib/edits/resources';
import type { Edit } from '@/lib/edits/try-edit';
import { getResourceAssignments } from '@/lib/model/assignment-index';
import type { Resource, ResourceType } from '@/lib/model/types';
import type { RulesForm } from '@/lib/settings/calendar-form';
import { createResourceCalendarForm, parseResourceCalendarForm } from '@/lib/settings/resource-calendar-form';
import { formatCount } from '@/lib/text/quantities';
import { useAmountNotation, useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen, ScreenScrollView } from '../common/Screen';
import { useConfirmEdit } from '../impact/ImpactSheetProvider';
import { useSharePendingEdit } from '../navigation/pending-edits';
import { openProjectScreen } from '../navigation/routes';
import { useFormFields } from '../navigation/use-form-fields';
import { useRecordEditor } from '../navigation/use-record-editor';
import { getDeleteResourceConfirmation } from './delete-confirmation';
import { ResourceCalendarFields } from './ResourceCalendarFields';
import { ResourceFields } from './ResourceFields';
import { ResourceTasks } from './ResourceTasks';

const COST_BASIS_LABELS: Record<ResourceType, string> = { work: 'units', material: 'quantity', cost: 'amount' };

interface ResourceEditorProps {
  resource: Resource;
  isNew: boolean;
}

export function ResourceEditor({ resource, isNew }: ResourceEditorProps): ReactNode {
  const project = useProject();
  const confirm = useConfirmEdit();
  const format = useDisplayFormat();
  const notation = useAmountNotation();
  const savedForm = useMemo(() => createResourceForm(resource, notation), [resource, notation]);
  const { values: form, hasChanges: hasFieldChanges, changeFields } = useFormFields(savedForm);
  const [calendarForm, setCalendarForm] = useState<RulesForm | null>(null);
  const savedCalendarForm = createResourceCalendarForm(project, resource.calendar, notation.decimalSeparator);
  const hasChanges = hasFieldChanges || (calendarForm !== null && hasChangedFields(savedCalendarForm, calendarForm));
  const saveEdit = useMemo<Edit>(
    () => (savedProject) => {
      const calendar =
        calendarForm === null ? resource.calendar : parseResourceCalendarForm(savedProject, calendarForm);
      return saveResource(savedProject, { ...parseResourceForm(resource, form, notation), calendar });
    },
    [resource, form, calendarForm, notation],
  );
  useSharePendingEdit(hasChanges && !isNew ? saveEdit : null);
  const { fieldErrors, clearErrors, applyAndClose } = useRecordEditor(hasChanges);
  const assignmentCount = getResourceAssignments(project, resource.id).length;

  function changeForm(changes: Partial<ResourceForm>): void {
    changeFields(changes);
    clearErrors(Object.keys(changes));
  }

  function saveForm(): void {
    applyAndClose(`${isNew ? 'add' : 'edit'} ${form.name.trim()}`, saveEdit);
  }

  async function confirmDelete(): Promise<void> {
    if (!(await confirm(getDeleteResourceConfirmation(project, resource, format)))) return;
    const { id, name } = resource;
    applyAndClose(`delete ${name}`, (savedProject) => deleteResource(savedProject, id), `Deleted ${name}`);
  }

  return (
    <Screen header={<Header title={isNew ? 'New resource' : 'Resource'} leaveButton="close" onSave={saveForm} />}>
      <ScreenScrollView>
        <ResourceFields form={form} errors={fieldErrors} onChange={changeForm} />
        {form.type === 'work' && (
          <ResourceCalendarFields
            calendar={calendarForm ?? savedCalendarForm}
            managesOwnLabor={form.managesOwnLabor}
            fieldErrors={fieldErrors}
            onChangeCalendar={(calendar) => {
              setCalendarForm(calendar);
              clearErrors();
            }}
            onChangeManagesOwnLabor={(managesOwnLabor) => changeForm({ managesOwnLabor })}
          />
        )}
        {form.type !== resource.type && assignmentCount > 0 && (
          <Notice
            tone="amber"
            icon="warning"
            title="This changes its cost"
            message={`After saving, check the ${COST_BASIS_LABELS[form.type]} on its ${formatCount(assignmentCount, 'task')}.`}
          />
        )}
        {!isNew && (
          <>
            {assignmentCount > 0 && resource.type !== 'cost' && (
              <ListRow
                icon="calendar-outline"
                title="Look-ahead"
                subtitle="The coming weeks, ready to send"
                hasChevron
                onPress={() => openProjectScreen(project.id, 'look-ahead', { resourceId: resource.id })}
              />
            )}
            <ResourceTasks resourceId={resource.id} />
            <Button
              label="Delete resource"
              icon="trash-outline"
              variant="destructive"
              onPress={confirmDelete}
              style={styles.deleteButton}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: spacing.lg, marginTop: spacing.xl },
});

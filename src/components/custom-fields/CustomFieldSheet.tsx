import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countCustomValues, deleteCustomField, saveCustomField } from '@/lib/edits/custom-fields';
import type { CustomField } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { useConfirm } from '../feedback/ConfirmProvider';
import { useApplyEdit } from '../feedback/use-apply-edit';

const NAME_HEIGHT = 112;
const DELETE_BUTTON_HEIGHT = 56;

interface CustomFieldSheetProps {
  /** A saved field, or a new one with no name. */
  field: CustomField;
  onClose(): void;
}

/** Adds, renames or deletes the definition of a custom field, which every task shares. */
export function CustomFieldSheet({ field, onClose }: CustomFieldSheetProps): ReactNode {
  const project = useProject();
  const applyEdit = useApplyEdit();
  const confirm = useConfirm();
  const [name, setName] = useState(field.name);
  const [error, setError] = useState<string>();
  const isNew = field.name === '';

  function saveField(): void {
    const label = `${isNew ? 'add' : 'rename'} field ${name.trim()}`;
    const result = applyEdit(label, (current) => saveCustomField(current, { ...field, name }), {
      isErrorShownInline: true,
    });
    if (result.ok) onClose();
    else setError(result.error.message);
  }

  async function deleteField(): Promise<void> {
    const valueCount = countCustomValues(project, field.id);
    const message = `This also removes its value from ${formatCount(valueCount, 'task')}.`;
    const title = `Delete ${field.name}?`;
    if (valueCount > 0 && !(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    onClose();
    applyEdit(`delete field ${field.name}`, (current) => deleteCustomField(current, field.id), {
      successMessage: `Deleted ${field.name}`,
    });
  }

  return (
    <Sheet
      title={isNew ? 'New custom field' : 'Custom field'}
      subtitle="Every task can have a value for it"
      contentHeight={NAME_HEIGHT + (isNew ? 0 : DELETE_BUTTON_HEIGHT)}
      footer={<Button label={isNew ? 'Add field' : 'Rename field'} onPress={saveField} />}
      onClose={onClose}
    >
      <TextField
        label="Field name"
        placeholder="Such as Area or Contractor"
        autoFocus={isNew}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={saveField}
      />
      {!isNew && (
        <Button
          label="Delete field"
          icon="trash-outline"
          variant="destructive"
          onPress={deleteField}
          style={styles.deleteButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

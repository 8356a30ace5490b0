import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CustomField, Task } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { CustomFieldSheet } from './CustomFieldSheet';

/** An imported task can have dozens of values, which would move its notes out of the viewport. */
const COLLAPSED_ROW_COUNT = 3;

interface CustomFieldsSectionProps {
  texts: Task['customValues'];
  /** Adds the fields with no value, and the controls that change the definitions. */
  isExpanded: boolean;
  onChange(changes: Task['customValues']): void;
}

export function CustomFieldsSection({ texts, isExpanded, onChange }: CustomFieldsSectionProps): ReactNode {
  const { customFields } = useProject();
  const { createId } = useServices();
  const [editedField, setEditedField] = useState<CustomField | null>(null);
  const shownFields = customFields.filter(({ id }) => isExpanded || texts[id] !== undefined);
  if (!isExpanded && shownFields.length === 0) return null;

  function renderField(field: CustomField): ReactNode {
    return (
      <View key={field.id} style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={field.name}
            placeholder="Not set"
            returnKeyType="done"
            value={texts[field.id] ?? ''}
            onChangeText={(text) => onChange({ [field.id]: text })}
          />
        </View>
        {isExpanded && (
          <View style={styles.button}>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Rename or delete ${field.name}`}
              color="textSecondary"
              onPress={() => setEditedField(field)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <SectionHeader title="Custom fields" />
      <PagedRows
        items={shownFields}
        initialRowCount={isExpanded ? undefined : COLLAPSED_ROW_COUNT}
        renderRow={renderField}
      />
      {isExpanded && (
        <ListRow
          title="Add a custom field"
          titleColor="accent"
          icon="add"
          onPress={() => setEditedField({ id: createId(), name: '', externalId: null })}
        />
      )}
      {editedField !== null && <CustomFieldSheet field={editedField} onClose={() => setEditedField(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  button: { marginLeft: -spacing.sm, marginRight: spacing.sm, marginBottom: 10 },
});

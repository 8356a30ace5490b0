import { useState, type ReactNode } from 'react';

import { listTaskFields, type FieldKey } from '@/lib/gantt/task-fields';
import type { Project } from '@/lib/model/types';

import { Chip } from '../../common/Chip';

/** An imported plan can have dozens of fields, which would move the rest of a sheet out of the viewport. */
const MAX_INITIAL_FIELD_COUNT = 3;

interface FieldChipsProps {
  project: Project;
  /** Precedes a field's name in its accessibility label, as in "Group by". */
  labelPrefix: string;
  selectedKey: string;
  onSelect(key: FieldKey): void;
}

/** A chip for the code and for each custom field that the plan uses. */
export function FieldChips({ project, labelPrefix, selectedKey, onSelect }: FieldChipsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = listTaskFields(project);
  const shownFields = fields.filter(
    ({ key }, index) => isExpanded || index < MAX_INITIAL_FIELD_COUNT || key === selectedKey,
  );
  return (
    <>
      {shownFields.map(({ key, name }) => (
        <Chip
          key={key}
          label={name}
          accessibilityLabel={`${labelPrefix} ${name}`}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
      {shownFields.length < fields.length && (
        <Chip
          label={`${fields.length - shownFields.length} more`}
          accessibilityLabel={`${labelPrefix} another field`}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { toggleItem } from '@/lib/collections';
import { listColumns, type ColumnKey } from '@/lib/gantt/columns';
import type { Project } from '@/lib/model/types';

import { ChecklistSheet } from './ChecklistSheet';

interface ColumnsSheetProps {
  project: Project;
  columnKeys: readonly ColumnKey[];
  /** The chosen columns that exceed the width of the list. */
  hiddenColumnKeys?: readonly ColumnKey[];
  onChange(columnKeys: ColumnKey[]): void;
  onClose(): void;
}

/** Chooses the columns of the list, or of a printed chart. */
export function ColumnsSheet({
  project,
  columnKeys,
  hiddenColumnKeys = [],
  onChange,
  onClose,
}: ColumnsSheetProps): ReactNode {
  const items = listColumns(project, columnKeys).map(({ key, label }) => ({
    id: key,
    name: label,
    subtitle: hiddenColumnKeys.includes(key) ? 'No room: turn the phone, or show fewer columns' : undefined,
  }));
  return (
    <ChecklistSheet
      title="Columns"
      items={items}
      checkedIds={columnKeys}
      onToggle={(key) => onChange(toggleItem(columnKeys, key))}
      onClose={onClose}
    />
  );
}

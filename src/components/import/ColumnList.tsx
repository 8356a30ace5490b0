import { useState, type ReactNode } from 'react';

import {
  LIST_FIELDS,
  TABLE_FIELD_LABELS,
  TABLE_FIELDS,
  type ColumnMapping,
  type TableColumn,
  type TableField,
} from '@/lib/formats/shared/table/table-fields';

import { ListRow } from '../common/ListRow';
import { MenuSheet } from '../common/MenuSheet';

interface ColumnListProps {
  columns: readonly TableColumn[];
  onChange(mapping: ColumnMapping): void;
}

const MAX_SAMPLE_LENGTH = 48;

function getFieldLabel(field: TableField | null): string {
  return field === null ? 'Not imported' : TABLE_FIELD_LABELS[field];
}

export function describeSamples({ samples }: TableColumn): string {
  const text = samples.join(' · ').replace(/\s+/g, ' ');
  return text.length > MAX_SAMPLE_LENGTH ? `${Array.from(text).slice(0, MAX_SAMPLE_LENGTH).join('')}…` : text;
}

/** Gives `field` to the column at `columnIndex` and, unless it is a list, takes it from any other; the rest stay as shown. */
function assignField(columns: readonly TableColumn[], columnIndex: number, field: TableField | null): ColumnMapping {
  const mapping: ColumnMapping = {};
  const isExclusive = field !== null && !LIST_FIELDS.includes(field);
  for (const column of columns) mapping[column.index] = isExclusive && column.field === field ? null : column.field;
  return { ...mapping, [columnIndex]: field };
}

/** The table's columns with the field that each is read as. A tap changes the field. */
export function ColumnList({ columns, onChange }: ColumnListProps): ReactNode {
  const [openColumn, setOpenColumn] = useState<TableColumn | null>(null);
  return (
    <>
      {columns.map((column) => (
        <ListRow
          key={column.index}
          title={column.header}
          titleColor={column.field === null ? 'textSecondary' : 'text'}
          subtitle={describeSamples(column)}
          value={getFieldLabel(column.field)}
          accessibilityLabel={`Column ${column.header}: ${getFieldLabel(column.field)}`}
          hasChevron
          onPress={() => setOpenColumn(column)}
        />
      ))}
      {openColumn !== null && (
        <MenuSheet
          title={`Read “${openColumn.header}” as`}
          subtitle={describeSamples(openColumn)}
          items={[null, ...TABLE_FIELDS].map((field) => ({
            label: getFieldLabel(field),
            isChecked: field === openColumn.field,
            onPress: () => onChange(assignField(columns, openColumn.index, field)),
          }))}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}

import type { CustomField, Task } from '../../../model/types';
import { createTermLookup } from '../../../text/term-index';
import { splitDate } from '../terms/parse-date';
import { taskHeaderMatcher } from './header-matchers';
import { CUSTOM_PREFIX, MAX_HEADER_LENGTH } from './match-headers';
import { isSubtaskHeader } from './select-task-rows';
import { isFilled, sampleColumn, type Row, type Table } from './sheet';
import type { TableColumn, TableField } from './table-fields';

const NUMBER_OR_LETTER = /^(?:[\d.,]*|[a-z])$/i;
const JIRA_FIELD = /^Custom field \((.+)\)$/;
const PLAIN_NAME = /^[a-z][\w ]*$/i;

const findGroupHeader = createTermLookup([
  [
    true,
    'Phase, Stage, Project phase, Group, Bauabschnitt, Étape, Fase, Etapa, Этап, Фаза, フェーズ, 大項目, 阶段, 階段',
  ],
]);

// A stored copy of these would contradict the plan after its first change.
const findDerivedHeader = createTermLookup([
  [
    true,
    `Critical, Total float, Total float (days), Total float (d), Free float, Total slack, Free slack, Float, Slack,
    Late start, Late finish, Subitems, Sub-item, Sub-items, Parent summary, Delete this row`,
  ],
]);

export function isGroupHeader(header: string): boolean {
  return findGroupHeader(header) ?? false;
}

/** Returns false for a calculated column, for instructions, and for a day of a chart that is drawn in cells. */
function isCustomHeader(header: string): boolean {
  const isChartHeader = NUMBER_OR_LETTER.test(header) || splitDate(header) !== null;
  // Templates keep sentences for screen readers in a hidden column.
  if (header.length > MAX_HEADER_LENGTH) return false;
  const { successors } = taskHeaderMatcher.matchHeaders([header]);
  return !isChartHeader && !findDerivedHeader(header) && !isSubtaskHeader(header) && successors === undefined;
}

/** Returns the columns that qualify as custom fields, when they have no other field. */
export function findCustomColumns({ headers, rows }: Table<TableField>): number[] {
  return headers.flatMap((header, index) =>
    header.startsWith(CUSTOM_PREFIX) || (isCustomHeader(header) && sampleColumn(rows, index, 1).length > 0)
      ? [index]
      : [],
  );
}

/** Returns a header for each of `fields`, from which an import gets that field back. */
export function listCustomHeaders(fields: readonly CustomField[], tasks: readonly Task[]): string[] {
  return fields.map(({ id, name }, index) => {
    const isRepeated = fields.some((other, otherIndex) => other.name === name && otherIndex !== index);
    const isUnambiguous =
      PLAIN_NAME.test(name) && isCustomHeader(name) && !isGroupHeader(name) && !taskHeaderMatcher.isKnownHeader(name);
    return isUnambiguous && !isRepeated && tasks.some(({ customValues }) => id in customValues)
      ? name
      : CUSTOM_PREFIX + name;
  });
}

interface CustomColumnReader {
  customFields: CustomField[];
  readCustomValues(row: Row): Record<string, string>;
}

/** Columns with one header, such as Jira's "Labels", share a field. Normalization reports fields past the limit. */
export function createCustomColumnReader(columns: readonly TableColumn[]): CustomColumnReader {
  const fieldsByKey = new Map<string, CustomField>();
  const customColumns = columns
    .filter(({ field }) => field === 'customField')
    .map(({ index, header }) => {
      const isExported = header.startsWith(CUSTOM_PREFIX);
      const name = isExported ? header.slice(CUSTOM_PREFIX.length) : header.replace(JIRA_FIELD, '$1');
      const key = isExported ? `${index} ${header}` : header;
      if (!fieldsByKey.has(key)) fieldsByKey.set(key, { id: `column-${index}`, name, externalId: null });
      return { index, fieldId: fieldsByKey.get(key)!.id };
    });
  return {
    customFields: [...fieldsByKey.values()],
    readCustomValues({ cells }) {
      const values: Record<string, string> = {};
      for (const { index, fieldId } of customColumns) {
        if (isFilled(cells[index]))
          values[fieldId] = fieldId in values ? `${values[fieldId]}, ${cells[index]}` : String(cells[index]);
      }
      return values;
    },
  };
}

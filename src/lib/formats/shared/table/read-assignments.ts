import { mapInBatches, type Job } from '../../../jobs/job';
import type { DraftAssignment, DraftResource } from '../draft';
import { isEmptyValue } from '../terms/keywords';
import {
  parseMoneyCell,
  parseNumberCell,
  parseRateCell,
  parseUnitsCell,
  parseWorkCell,
  type CellStyle,
} from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import { detectNameSeparators } from './detect-name-separators';
import type { AssignmentField } from './header-matchers';
import { toResourceNameKey, type ResourceRegistry } from './read-resources';
import { getTaskKey } from './read-tasks';
import { parseResourceList, splitMaterialAmount, type ResourceListItem } from './resource-list';
import type { TaskRow } from './select-task-rows';
import { getFieldText, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';
import type { TaskReferences } from './task-references';

type Amount = Pick<DraftAssignment, 'units' | 'quantity' | 'costAmount'>;

/** An amount in brackets, and the resource fields that its format implies. */
interface TypedAmount {
  amount: Amount;
  resourceFields: Pick<DraftResource, 'type' | 'materialLabel'>;
}

const WORK_AMOUNT = /^[\d.,\s]+%?$/;

/** A column that lists one detail of each resource, such as `Ann[40/h]; Bob[35/h]`. */
interface ResourceDetailColumn {
  field: TableField;
  /** The first value in the file sets it. */
  property: keyof DraftResource;
  parseDetails(text: string, style: CellStyle): Partial<DraftResource> | null;
}

const RESOURCE_DETAIL_COLUMNS: ResourceDetailColumn[] = [
  { field: 'resourceRates', property: 'stdRate', parseDetails: parseRateCell },
  {
    field: 'resourceCostsPerUse',
    property: 'costPerUse',
    parseDetails(text, style) {
      const costPerUse = parseMoneyCell(text, style);
      return costPerUse === null ? null : { costPerUse };
    },
  },
  {
    field: 'resourceMaxUnits',
    property: 'maxUnits',
    parseDetails(text, style) {
      const maxUnits = parseUnitsCell(text, style);
      return maxUnits === null ? null : { maxUnits };
    },
  },
];

/** Parses "50%" or "0.5" as work, "12 kg" as material and "$200" as a cost. */
function parseTypedAmount(text: string, style: CellStyle): TypedAmount | null {
  const material = splitMaterialAmount(text);
  if (material) {
    const quantity = parseNumberCell(material.quantityText, style);
    const resourceFields = { type: 'material', materialLabel: material.label } as const;
    return quantity === null ? null : { amount: { quantity }, resourceFields };
  }
  const isWork = WORK_AMOUNT.test(text);
  const value = isWork ? parseUnitsCell(text, style) : parseMoneyCell(text, style);
  if (value === null) return null;
  return {
    amount: isWork ? { units: value } : { costAmount: value },
    resourceFields: { type: isWork ? 'work' : 'cost' },
  };
}

/** Reads a sheet with one row for each assignment. */
export function* readAssignmentTable(
  table: Table<AssignmentField> | null,
  references: TaskReferences,
  registry: ResourceRegistry,
  context: ReadContext,
): Job<DraftAssignment[]> {
  if (table === null) return [];
  const { readValue, reportCell } = createCellReader(table, context);

  function findTaskRow(row: Row): number | undefined {
    const namedIndexes = references.name.findRows(getFieldText(table!, row, 'taskName'));
    // A unique name still finds its task after the rows were renumbered.
    if (namedIndexes?.length === 1) return namedIndexes[0];
    return (references.id.findRows(getFieldText(table!, row, 'taskId')) ?? namedIndexes)?.[0];
  }

  const assignments: DraftAssignment[] = [];
  yield* mapInBatches(table.rows, (row) => {
    const name = getFieldText(table, row, 'resourceName');
    const knownResource = registry.findById(getFieldText(table, row, 'resourceId')) ?? registry.findByName(name);
    if (knownResource === undefined && name === '') return;
    const rowIndex = findTaskRow(row);
    if (rowIndex === undefined) {
      const field = 'taskName' in table.columnIndexes ? 'taskName' : 'taskId';
      if (field in table.columnIndexes) reportCell('unknown-reference', row, field, getFieldText(table, row, field));
      return;
    }
    const { key, type } = knownResource ?? registry.addResource({ name });
    const units = readValue(row, 'units', (cell, style) => {
      return parseUnitsCell(cell, style) ?? parseTypedAmount(String(cell), style)?.amount.quantity;
    });
    assignments.push({
      taskKey: getTaskKey(rowIndex),
      resourceKey: key,
      units: type === 'material' ? undefined : units,
      workHours: (type ?? 'work') === 'work' ? readValue(row, 'work', parseWorkCell) : undefined,
      quantity: type === 'material' ? (readValue(row, 'quantity', parseNumberCell) ?? units) : undefined,
      costAmount: type === 'cost' ? readValue(row, 'cost', parseMoneyCell) : undefined,
      actualCost: readValue(row, 'actualCost', parseMoneyCell),
    });
  });
  return assignments;
}

/** Reads the resources that are named beside each task, except those that `knownAssignments` already give it. */
export function* readResourceColumns(
  table: Table<TableField>,
  rows: TaskRow[],
  registry: ResourceRegistry,
  knownAssignments: DraftAssignment[],
  context: ReadContext,
): Job<DraftAssignment[]> {
  const { style } = context;
  const { reportCell } = createCellReader(table, context);
  const texts = rows.map((row) => getFieldText(table, row, 'resources'));
  const separators = detectNameSeparators(
    texts.filter((text) => !registry.findByName(text)),
    context,
  );
  const toPairKey = (taskKey: string, name: string): string => `${taskKey} ${toResourceNameKey(name)}`;
  const knownPairs = new Set<string>();
  yield* mapInBatches(knownAssignments, ({ taskKey, resourceKey }) => {
    knownPairs.add(toPairKey(taskKey, registry.resources[Number(resourceKey)].name));
  });

  function readList(row: Row, field: TableField): ResourceListItem[] {
    const text = getFieldText(table, row, field);
    if (registry.findByName(text)) return [{ name: text }];
    return isEmptyValue(text) ? [] : parseResourceList(text, separators);
  }

  /** GanttProject lists `resource ID:load` pairs in the order of the names. */
  function readLoads(row: Row): (number | undefined)[] {
    const pairs = getFieldText(table, row, 'resourceLoads').split(';');
    return pairs.map((pair) =>
      pair.includes(':') ? (parseUnitsCell(`${pair.split(':')[1]}%`, style) ?? 1) : undefined,
    );
  }

  const assignments: DraftAssignment[] = [];
  yield* mapInBatches(rows, (row, rowIndex) => {
    const taskKey = getTaskKey(rowIndex);
    const loads = readLoads(row);
    const workItems = readList(row, 'resourceWork');
    readList(row, 'resources').forEach(({ name, amount: amountText }, itemIndex) => {
      if (knownPairs.has(toPairKey(taskKey, name))) return;
      const typedAmount = amountText === undefined ? undefined : parseTypedAmount(amountText, style);
      if (typedAmount === null) reportCell('invalid-cell', row, 'resources', amountText!);
      const { key } = registry.findByName(name) ?? registry.addResource({ name, ...typedAmount?.resourceFields });
      const workText = workItems.find((item) => item.name === name)?.amount;
      const workHours = workText === undefined ? undefined : parseWorkCell(workText, style);
      if (workHours === null) reportCell('invalid-cell', row, 'resourceWork', workText!);
      assignments.push({
        taskKey,
        resourceKey: key,
        units: loads[itemIndex],
        workHours: workHours ?? undefined,
        ...typedAmount?.amount,
      });
    });
    for (const { field, property, parseDetails } of RESOURCE_DETAIL_COLUMNS) {
      for (const { name, amount = '' } of readList(row, field)) {
        const resource = registry.findByName(name);
        const details = parseDetails(amount, style);
        if (resource === undefined || details === null) reportCell('invalid-cell', row, field, name);
        else if (resource[property] === undefined) {
          Object.assign(resource, details);
        }
      }
    }
  });
  return assignments;
}

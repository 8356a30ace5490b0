import { mapInBatches, type Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import type { CalendarRules, RateUnit, ResourceType } from '../../../model/types';
import type { DraftResource } from '../draft';
import { createTermLookup, normalizeCharacters } from '../../../text/term-index';
import { refuseViolation } from '../unreadable-file-error';
import { parseBooleanCell, parseMoneyCell, parseRateCell, parseUnitsCell } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import type { FileTables } from './select-tables';
import { getFieldText } from './sheet';

/** The resources of a file. It grows when an assignment names one that no table lists. */
export interface ResourceRegistry {
  resources: DraftResource[];
  findById(id: string): DraftResource | undefined;
  findByName(name: string): DraftResource | undefined;
  addResource(fields: Omit<DraftResource, 'key'>, id?: string): DraftResource;
}

const NAME_NOISE = /\s+|\.$/g;

const findResourceType = createTermLookup<ResourceType>([
  ['material', 'Material, Matériel, Matériau, Materiale'],
  ['cost', 'Cost, Kosten, Coût, Costo, Custo'],
]);

const findRateUnit = createTermLookup<RateUnit>([
  ['hour', 'Hour'],
  ['day', 'Day'],
]);

/** Two names with the same key are one resource. */
export function toResourceNameKey(name: string): string {
  return normalizeCharacters(name).trim().toLowerCase().replace(NAME_NOISE, '');
}

function createResourceRegistry(): ResourceRegistry {
  const resources: DraftResource[] = [];
  const resourcesById = new Map<string, DraftResource>();
  const resourcesByName = new Map<string, DraftResource>();
  const findByName: ResourceRegistry['findByName'] = (name) => resourcesByName.get(toResourceNameKey(name));
  return {
    resources,
    findById: (id) => resourcesById.get(id),
    findByName,
    addResource(fields, id) {
      const resource = { key: String(resources.length), ...fields };
      resources.push(resource);
      refuseViolation(findCountViolation({ resourceCount: resources.length }));
      if (id) resourcesById.set(id, resource);
      if (!findByName(resource.name)) resourcesByName.set(toResourceNameKey(resource.name), resource);
      return resource;
    },
  };
}

export function* readResources(
  { resources: table, tasks }: FileTables,
  rulesByResourceId: Map<string, CalendarRules>,
  context: ReadContext,
): Job<ResourceRegistry> {
  const registry = createResourceRegistry();
  if (table === null) return registry;
  const { readValue } = createCellReader(table, context);
  // GanttProject, which writes its resources below its tasks, states a rate per day.
  const defaultRateUnit: RateUnit = table.sheet.name === tasks.sheet.name ? 'day' : 'hour';

  yield* mapInBatches(table.rows, (row) => {
    const name = getFieldText(table, row, 'name');
    if (name === '') return;
    const id = getFieldText(table, row, 'id');
    const rate = readValue(row, 'rate', parseRateCell);
    const rateUnit = readValue(row, 'rateUnit', (cell) => findRateUnit(String(cell)));
    const fields = {
      name,
      type: findResourceType(getFieldText(table, row, 'type')) ?? 'work',
      maxUnits: readValue(row, 'maxUnits', parseUnitsCell),
      stdRate: rate?.stdRate,
      rateUnit: rate?.rateUnit ?? rateUnit ?? defaultRateUnit,
      costPerUse: readValue(row, 'costPerUse', parseMoneyCell),
      materialLabel: getFieldText(table, row, 'materialLabel'),
      calendar: rulesByResourceId.get(id),
      managesOwnLabor: readValue(row, 'managesOwnLabor', parseBooleanCell),
      externalId: getFieldText(table, row, 'externalId') || undefined,
    };
    registry.addResource(fields, id);
  });
  return registry;
}

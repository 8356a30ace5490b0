import { mapInBatches, type Job } from '../../jobs/job';
import { toMajorUnits } from '../../model/money';
import type { Project, Resource, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { listTaskLinks } from '../shared/file-values';
import type { ProjectWriter } from '../shared/format-types';
import { listFormatLosses } from '../shared/losses/list-losses';
import { encodeInChunks } from '../shared/text-codec';
import { buildRecords, buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';
import { buildNestedTasks } from '../shared/xml/nested-tasks';
import { calculateEffort, getPlannerRate, type Effort } from './planner-effort';
import { PLANNER_CAPABILITIES } from './planner-losses';
import { calculatePlannerTiming, getElapsedLagMinutes, type PlannerTiming } from './planner-timing';
import {
  CONSTRAINT_NAMES,
  formatPlannerTime,
  MATERIAL_RESOURCE,
  PRICE_PROPERTY,
  WORK_RESOURCE,
} from './planner-values';
import { buildPlannerCalendars } from './write-planner-calendars';

/** A property's name can hold only ASCII letters, digits and hyphens, so the field's name is its label. */
function getPropertyName(fieldIndex: number): string {
  return `field-${fieldIndex + 1}`;
}

function buildPropertyDefinitions({ customFields }: Project, hasPrices: boolean): XmlFields[] {
  const definitions = customFields.map(({ name }, index) => [getPropertyName(index), 'text', name]);
  if (hasPrices) definitions.push([PRICE_PROPERTY, 'float', 'Price']);
  return definitions.map(([name, type, label]) => ({
    '@name': name,
    '@type': type,
    '@owner': 'task',
    '@label': label,
    '@description': '',
  }));
}

function buildProperties({ customFields, currency }: Project, task: Task, price: number): XmlFields | undefined {
  const properties: XmlFields[] = customFields
    .map(({ id }, index) => ({ '@name': getPropertyName(index), '@value': task.customValues[id] }))
    .filter((property) => property['@value'] !== undefined);
  if (price !== 0) properties.push({ '@name': PRICE_PROPERTY, '@value': toMajorUnits(price, currency) });
  return properties.length > 0 ? { property: properties } : undefined;
}

function buildPredecessor(timing: PlannerTiming, link: Link): XmlFields {
  return {
    '@id': 1,
    '@predecessor-id': link.predecessorIndex + 1,
    '@type': link.dependency.type,
    '@lag': getElapsedLagMinutes(timing, link) * 60 || undefined,
  };
}

function buildTask(
  project: Project,
  timing: PlannerTiming,
  node: ScheduledTask,
  links: readonly Link[],
  effort: Effort,
): XmlFields {
  const { start, workStart, end, durationMinutes, constraint } = timing.tasks[node.index];
  // Planner adds links from the last to the first, and would keep a link to the finish that it adds first.
  const orderedLinks = [...links].sort((first, second) => Number(second.isToFinish) - Number(first.isToFinish));
  return {
    '@id': node.index + 1,
    '@name': node.task.name,
    '@note': node.task.notes,
    '@start': formatPlannerTime(start),
    '@end': formatPlannerTime(end),
    '@work-start': formatPlannerTime(workStart),
    '@percent-complete': node.percentComplete,
    '@priority': 0,
    '@type': durationMinutes === 0 && !node.isSummary ? 'milestone' : 'normal',
    '@work': effort.workSeconds,
    '@duration': durationMinutes * 60,
    '@scheduling': effort.isFixedDuration ? 'fixed-duration' : 'fixed-work',
    properties: buildProperties(project, node.task, effort.price),
    constraint: constraint && {
      '@type': CONSTRAINT_NAMES[constraint.type],
      '@time': formatPlannerTime(constraint.time),
    },
    predecessors:
      links.length > 0 ? { predecessor: orderedLinks.map((link) => buildPredecessor(timing, link)) } : undefined,
  };
}

function buildResource(project: Project, resource: Resource, id: number, calendarId?: number): XmlFields {
  const { name, type } = resource;
  return {
    '@id': id,
    '@name': name,
    '@short-name': '',
    '@type': type === 'material' ? MATERIAL_RESOURCE : WORK_RESOURCE,
    '@units': 0,
    '@email': '',
    '@note': '',
    '@std-rate': toMajorUnits(getPlannerRate(project, resource), project.currency),
    '@calendar': calendarId,
  };
}

function* writePlanner(project: Project): Job<Uint8Array> {
  const timing = yield* calculatePlannerTiming(project);
  const schedule = getSchedule(project);
  const links = listTaskLinks(schedule, 'successor');
  const efforts = yield* mapInBatches(schedule.tasks, (node) =>
    calculateEffort(project, node, timing.tasks[node.index].durationMinutes),
  );
  const tasks = yield* buildNestedTasks(schedule.tasks, (node) =>
    buildTask(project, timing, node, links[node.index], efforts[node.index]),
  );

  const calendars = buildPlannerCalendars(project);
  const writtenResources = project.resources.filter(({ type }) => type !== 'cost');
  const resourceIds = new Map(writtenResources.map(({ id }, index) => [id, index + 1]));
  const resources = yield* buildRecords('resource', writtenResources, (resource, index) =>
    buildResource(project, resource, index + 1, calendars.resourceCalendarIds.get(resource.id)),
  );
  const allocationFields = efforts.flatMap((effort, index) =>
    effort.allocations.map(({ assignment, percent }) => ({
      '@task-id': index + 1,
      '@resource-id': resourceIds.get(assignment.resourceId),
      '@units': percent,
    })),
  );
  const allocations = yield* buildRecords('allocation', allocationFields, (fields) => fields);

  const root: XmlFields = {
    '@name': project.name,
    '@company': '',
    '@manager': '',
    '@phase': '',
    '@project-start': formatPlannerTime(timing.projectStart),
    '@mrproject-version': 2,
    '@calendar': calendars.projectCalendarId,
    properties: {
      property: buildPropertyDefinitions(
        project,
        efforts.some(({ price }) => price !== 0),
      ),
    },
    phases: '',
    calendars: calendars.fields,
    tasks,
    'resource-groups': '',
    resources,
    allocations,
  };
  return yield* encodeInChunks(
    buildXmlDocument({ project: root }, ['project.tasks', 'project.resources', 'project.allocations']),
  );
}

export const plannerWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, PLANNER_CAPABILITIES),
  write: writePlanner,
};

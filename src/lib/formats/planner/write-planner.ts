import { mapInBatches, scaleProgress, type Job } from '../../jobs/job';
import { toMajorUnits } from '../../model/money';
import type { Project, Resource } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { listTaskLinks } from '../shared/file-links';
import { listFormatLosses } from '../shared/losses/list-losses';
import type { ProjectWriter } from '../shared/project-writer';
import { buildRecords, buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';
import { buildNestedTasks } from '../shared/xml/nested-tasks';
import { listAllocations, type Allocation } from './planner-allocations';
import { buildPlannerCalendars, PROJECT_CALENDAR_ID } from './planner-calendar';
import { CONSTRAINT_NAMES, MATERIAL_RESOURCE, WORK_RESOURCE } from './planner-keywords';
import { PLANNER_CAPABILITIES } from './planner-losses';
import { formatPlannerTime } from './planner-time';
import { calculatePlannerTiming, getElapsedLagMinutes, type PlannerTiming } from './planner-timing';

/**
 * Planner divides fixed work by the units of all allocations, and shares fixed-duration work equally among them.
 * Fixed work therefore keeps unequal units, but only a fixed duration can ignore materials and idle resources.
 */
function buildEffort(durationMinutes: number, allocations: Allocation[]): XmlFields {
  const seconds = durationMinutes * 60;
  const workPercent = allocations.reduce((sum, { isMaterial, percent }) => sum + (isMaterial ? 0 : percent), 0);
  const isFixedDuration = allocations.length > 0 && (workPercent === 0 || allocations.some((item) => item.isMaterial));
  return {
    '@work': Math.round((seconds * (workPercent || 100)) / 100),
    '@duration': seconds,
    '@scheduling': isFixedDuration ? 'fixed-duration' : 'fixed-work',
  };
}

function buildPredecessor(timing: PlannerTiming, link: Link): XmlFields {
  return {
    '@id': 1,
    '@predecessor-id': link.predecessor.index + 1,
    '@type': link.dependency.type,
    '@lag': getElapsedLagMinutes(timing, link) * 60 || undefined,
  };
}

function buildTask(timing: PlannerTiming, node: ScheduledTask, links: Link[], allocations: Allocation[]): XmlFields {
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
    ...buildEffort(durationMinutes, allocations),
    constraint: constraint && {
      '@type': CONSTRAINT_NAMES[constraint.type],
      '@time': formatPlannerTime(constraint.time),
    },
    predecessors:
      links.length > 0 ? { predecessor: orderedLinks.map((link) => buildPredecessor(timing, link)) } : undefined,
  };
}

function buildResource({ name, type, stdRate }: Resource, id: number, currency: string): XmlFields {
  return {
    '@id': id,
    '@name': name,
    '@short-name': '',
    '@type': type === 'material' ? MATERIAL_RESOURCE : WORK_RESOURCE,
    '@units': 0,
    '@email': '',
    '@note': '',
    '@std-rate': toMajorUnits(stdRate, currency),
  };
}

function* writePlanner(project: Project): Job<Uint8Array> {
  const timing = yield* scaleProgress(calculatePlannerTiming(project), 0, 0.1);
  const schedule = getSchedule(project);
  const links = listTaskLinks(schedule, 'successor');
  const allocationJob = mapInBatches(project.tasks, ({ id }) => listAllocations(project, id));
  const allocationsByTask = yield* scaleProgress(allocationJob, 0.1, 0.15);
  const taskJob = buildNestedTasks(schedule.tasks, (node) =>
    buildTask(timing, node, links[node.index], allocationsByTask[node.index]),
  );
  const tasks = yield* scaleProgress(taskJob, 0.15, 0.75);

  const writtenResources = project.resources.filter(({ type }) => type !== 'cost');
  const resourceIds = new Map(writtenResources.map(({ id }, index) => [id, index + 1]));
  const resourceJob = buildRecords('resource', writtenResources, (resource, index) =>
    buildResource(resource, index + 1, project.currency),
  );
  const resources = yield* scaleProgress(resourceJob, 0.75, 0.8);
  const allocationFields = allocationsByTask.flatMap((taskAllocations, index) =>
    taskAllocations.map(({ assignment, percent }) => ({
      '@task-id': index + 1,
      '@resource-id': resourceIds.get(assignment.resourceId),
      '@units': percent,
    })),
  );
  const allocations = yield* scaleProgress(
    buildRecords('allocation', allocationFields, (fields) => fields),
    0.8,
    1,
  );

  const root: XmlFields = {
    '@name': project.name,
    '@company': '',
    '@manager': '',
    '@phase': '',
    '@project-start': formatPlannerTime(timing.projectStart),
    '@mrproject-version': 2,
    '@calendar': PROJECT_CALENDAR_ID,
    properties: '',
    phases: '',
    calendars: buildPlannerCalendars(project.calendar),
    tasks,
    'resource-groups': '',
    resources,
    allocations,
  };
  return buildXmlDocument({ project: root }, ['project.tasks', 'project.resources', 'project.allocations']);
}

export const plannerWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, PLANNER_CAPABILITIES),
  write: writePlanner,
};

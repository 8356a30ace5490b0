import { getOwnCost } from '../../analysis/cost';
import { getWorkMinutes } from '../../analysis/work';
import { toDays } from '../../calendar/durations';
import { addDays, getEarlierDate, removeTime, toIsoDate } from '../../calendar/epoch-day';
import { mapJobs, type Job } from '../../jobs/job';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import { toMajorUnits } from '../../model/money';
import { getTaskIndex } from '../../model/outline';
import type { Assignment, Baseline, Project, Resource, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { assignFileIds } from '../shared/file-ids';
import { formatFileDecimal, getFileCosts, listTaskLinks } from '../shared/file-values';
import type { ProjectWriter } from '../shared/format-types';
import { listFormatLosses } from '../shared/losses/list-losses';
import { encodeInChunks } from '../shared/text-codec';
import { buildElement, buildRecords, buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';
import { buildNestedTasks } from '../shared/xml/nested-tasks';
import { listBaselineEntries } from './ganttproject-baseline';
import { buildGanttProjectCalendars } from './ganttproject-calendar';
import { EARLIEST_START, LINK_TYPES, MILESTONE_DATE, MIN_FILE_ID } from './ganttproject-keywords';
import { GANTTPROJECT_CAPABILITIES } from './ganttproject-losses';
import { listVacations } from './ganttproject-vacations';
import { getDaySpans, getFileTime, getWholeDayLink } from './whole-day-spans';

interface WriteContext {
  project: Project;
  /** The file's ID of each task, by task index. */
  taskIds: number[];
  /** The file's ID of each work resource, by resource ID. */
  resourceIds: Map<string, number>;
}

const FORMAT_VERSION = '3.2.3200';
const DEFAULT_ROLE = 'Default:0';
const MARKUP_PATHS = ['project.tasks', 'project.resources', 'project.allocations', 'project.previous'];

const BASELINE_END_TAG = '</previous-tasks>';

function buildLink({ project, taskIds }: WriteContext, link: Link): XmlFields {
  const { lagDays, isDriving } = getWholeDayLink(project, link);
  return {
    '@id': taskIds[link.successorIndex],
    '@type': LINK_TYPES.indexOf(link.dependency.type) + 1,
    '@difference': lagDays,
    // A strong link pulls its successor, and every task in a summary, to the earliest date that it allows.
    '@hardness': isDriving && project.tasks[link.successorIndex].type !== 'summary' ? 'Strong' : 'Rubber',
  };
}

/** An earliest start that something else overrides would move the task in GanttProject. */
function buildEarliestStart({ task, isSummary, startDay }: ScheduledTask): XmlFields {
  if (isSummary || task.constraintType !== 'SNET') return {};
  const date = getEarlierDate(removeTime(task.constraintDate!), toIsoDate(startDay));
  return { '@thirdDate': date, '@thirdDate-constraint': EARLIEST_START };
}

function countDays(project: Project, taskIndex: number): number {
  const { startIndex, endIndex } = getDaySpans(project)[taskIndex];
  return endIndex - startIndex;
}

/** In minor units. */
function getDailyRate({ hoursPerDay }: Project, { stdRate, rateUnit }: Resource): number {
  return rateUnit === 'day' ? stdRate : Math.round(stdRate * hoursPerDay);
}

/** Spreads the work over the whole days that the task is written with, so that its total and its cost stay the same. */
function getLoad(project: Project, assignment: Assignment): number {
  const dayCount = countDays(project, getTaskIndex(project, assignment.taskId));
  return dayCount === 0 ? assignment.units : toDays(project, getWorkMinutes(project, assignment)) / dayCount;
}

/** Writes a manual cost where daily rate × load × days would not give it. */
function buildCost(project: Project, { task, index }: ScheduledTask): XmlFields {
  const ratedCost = getTaskAssignments(project, task.id).reduce((cost, assignment) => {
    const resource = getResource(project, assignment.resourceId);
    const dailyCost = resource.type === 'work' ? getDailyRate(project, resource) * getLoad(project, assignment) : 0;
    return cost + Math.round(dailyCost * countDays(project, index));
  }, 0);
  if (ratedCost === getOwnCost(project, task)) return {};
  return {
    '@cost-manual-value': toMajorUnits(getFileCosts(project)[index], project.currency),
    '@cost-calculated': 'false',
  };
}

function getPropertyId(fieldIndex: number): string {
  return `tpc${fieldIndex}`;
}

function buildCustomProperties({ customFields }: Project, { customValues }: Task): XmlFields[] {
  return customFields
    .map(({ id }, index) => ({ '@taskproperty-id': getPropertyId(index), '@value': customValues[id] }))
    .filter((property) => property['@value'] !== undefined);
}

function buildPropertyDefinitions({ customFields }: Project): string {
  return buildElement('taskproperties', {
    taskproperty: customFields.map(({ name }, index) => ({
      '@id': getPropertyId(index),
      '@name': name,
      '@type': 'custom',
      '@valuetype': 'text',
    })),
  });
}

function buildTask(context: WriteContext, node: ScheduledTask, links: readonly Link[]): XmlFields {
  const { project, taskIds } = context;
  const { task, index } = node;
  const dayCount = countDays(project, index);
  const isMilestone = !node.isSummary && dayCount === 0;
  return {
    '@id': taskIds[index],
    '@name': task.name,
    '@meeting': String(isMilestone),
    '@start': toIsoDate(getDaySpans(project)[index].startDay),
    '@duration': dayCount,
    '@complete': node.percentComplete,
    ...buildEarliestStart(node),
    '@expand': 'true',
    ...buildCost(project, node),
    [MILESTONE_DATE]: isMilestone && !task.isStartMilestone ? toIsoDate(node.startDay) : undefined,
    notes: task.notes || undefined,
    depend: links.map((link) => buildLink(context, link)),
    customproperty: buildCustomProperties(project, task),
  };
}

function buildResource({ project, resourceIds }: WriteContext, resource: Resource): XmlFields {
  const dailyRate = toMajorUnits(getDailyRate(project, resource), project.currency);
  return {
    '@id': resourceIds.get(resource.id),
    '@name': resource.name,
    '@function': DEFAULT_ROLE,
    '@contacts': '',
    '@phone': '',
    rate: dailyRate > 0 ? { '@name': 'standard', '@value': dailyRate } : undefined,
  };
}

/** A vacation's `end` is the day after it. */
function buildVacations({ resourceIds }: WriteContext, resource: Resource): XmlFields[] {
  return listVacations(resource).map(({ start, finish }) => ({
    '@start': start,
    '@end': addDays(finish, 1),
    '@resourceid': resourceIds.get(resource.id),
  }));
}

function buildAllocations({ project, taskIds, resourceIds }: WriteContext): Job<string> {
  const assignments = project.assignments.filter(({ resourceId }) => resourceIds.has(resourceId));
  return buildRecords('allocation', assignments, (assignment) => ({
    '@task-id': taskIds[getTaskIndex(project, assignment.taskId)],
    '@resource-id': resourceIds.get(assignment.resourceId),
    '@function': DEFAULT_ROLE,
    '@responsible': 'false',
    '@load': formatFileDecimal(getLoad(project, assignment) * 100),
  }));
}

function* buildBaseline({ project, taskIds }: WriteContext, baseline: Baseline): Job<string> {
  const entries = yield* buildRecords('previous-task', listBaselineEntries(project, baseline), (entry) => ({
    '@id': taskIds[entry.taskIndex],
    '@start': removeTime(entry.saved.start),
    '@duration': entry.dayCount,
    '@meeting': String(entry.dayCount === 0),
    '@super': 'false',
  }));
  // The text makes the builder write an end tag, which moves after the entries.
  const element = buildElement('previous-tasks', { '@name': baseline.name, '#text': ' ' });
  return element.slice(0, -BASELINE_END_TAG.length) + entries + BASELINE_END_TAG;
}

/** The active baseline is written last, as the latest. */
function* buildBaselines(context: WriteContext): Job<string> {
  const { baselines, activeBaselineId } = context.project;
  const isActive = ({ id }: Baseline): boolean => id === activeBaselineId;
  const ordered = [...baselines].sort((first, second) => Number(isActive(first)) - Number(isActive(second)));
  const markups = yield* mapJobs(ordered, (baseline) => buildBaseline(context, baseline));
  return markups.join('');
}

function* writeGanttProject(project: Project): Job<Uint8Array> {
  const schedule = getSchedule(project);
  yield;
  const workResources = project.resources.filter(({ type }) => type === 'work');
  const resourceIds = assignFileIds(workResources, MIN_FILE_ID);
  const context: WriteContext = {
    project,
    taskIds: assignFileIds(project.tasks, MIN_FILE_ID),
    resourceIds: new Map(workResources.map(({ id }, index) => [id, resourceIds[index]])),
  };
  const links = listTaskLinks(schedule, 'predecessor');
  const tasks = yield* buildNestedTasks(schedule.tasks, (node) => buildTask(context, node, links[node.index]));
  const resources = yield* buildRecords('resource', workResources, (resource) => buildResource(context, resource));
  const allocations = yield* buildAllocations(context);
  const previous = yield* buildBaselines(context);
  const root: XmlFields = {
    '@name': project.name,
    '@company': '',
    '@webLink': '',
    '@view-date': toIsoDate(schedule.startDay),
    '@view-index': 0,
    '@gantt-divider-location': 400,
    '@resource-divider-location': 300,
    '@version': FORMAT_VERSION,
    '@locale': 'en',
    description: '',
    calendars: buildGanttProjectCalendars(project, getFileTime(project).pattern),
    tasks: { '@empty-milestones': 'true', '#text': `${buildPropertyDefinitions(project)}\n${tasks}` },
    resources,
    allocations,
    vacations: { vacation: workResources.flatMap((resource) => buildVacations(context, resource)) },
    previous,
    roles: { '@roleset-name': 'Default' },
  };
  return yield* encodeInChunks(buildXmlDocument({ project: root }, MARKUP_PATHS));
}

export const ganttProjectWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, GANTTPROJECT_CAPABILITIES),
  write: writeGanttProject,
};

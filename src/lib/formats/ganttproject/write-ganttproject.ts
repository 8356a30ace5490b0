import { getCosts } from '../../analysis/cost';
import { toIsoDate } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import { scaleProgress, type Job } from '../../jobs/job';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import { toMajorUnits } from '../../model/money';
import { getTaskIndex } from '../../model/outline';
import type { Assignment, Project, Resource } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { formatDecimal } from '../shared/format-decimal';
import { listTaskLinks } from '../shared/file-links';
import { listFormatLosses } from '../shared/losses/list-losses';
import type { ProjectWriter } from '../shared/project-writer';
import { buildRecords, buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';
import { buildNestedTasks } from '../shared/xml/nested-tasks';
import { listBaselineEntries } from './ganttproject-baseline';
import { buildGanttProjectCalendars } from './ganttproject-calendar';
import { EARLIEST_START, LINK_TYPES } from './ganttproject-keywords';
import { GANTTPROJECT_CAPABILITIES } from './ganttproject-losses';
import { getDaySpans, getWholeDayLink, isMilestoneDayAmbiguous, type DaySpan } from './whole-day-spans';

const FORMAT_VERSION = '3.2.3200';
const DEFAULT_ROLE = 'Default:0';
const MARKUP_PATHS = ['project.tasks', 'project.resources', 'project.allocations', 'project.previous'];

function buildLink(spans: DaySpan[], link: Link): XmlFields {
  const { lagDays, isDriving } = getWholeDayLink(spans, link);
  return {
    '@id': link.successor.index,
    '@type': LINK_TYPES.indexOf(link.dependency.type) + 1,
    '@difference': lagDays,
    // A strong link pulls its successor, and every task in a summary, to the earliest date that it allows.
    '@hardness': isDriving && !link.successor.isSummary ? 'Strong' : 'Rubber',
  };
}

function buildEarliestStart(project: Project, node: ScheduledTask): XmlFields {
  const ownDate = node.task.constraintType === 'SNET' && !node.isSummary ? node.task.constraintDate : null;
  const isOwnDateDriving = ownDate !== null && node.driver.kind === 'constraint' && node.driver.owner === node;
  const date = !isOwnDateDriving && isMilestoneDayAmbiguous(project, node) ? toIsoDate(node.startDay) : ownDate;
  return date === null ? {} : { '@thirdDate': date, '@thirdDate-constraint': EARLIEST_START };
}

/** Enters the cost by hand where daily rate × load × days would not give it. */
function buildCost(project: Project, node: ScheduledTask): XmlFields {
  const cost = getCosts(project).taskCosts[node.index];
  if (node.isSummary || cost === 0) return {};
  const hasOnlyRates = getTaskAssignments(project, node.task.id).every(({ resourceId }) => {
    const { type, costPerUse } = getResource(project, resourceId);
    return type === 'work' && costPerUse === 0;
  });
  if (hasOnlyRates) return {};
  return { '@cost-manual-value': toMajorUnits(cost, project.currency), '@cost-calculated': 'false' };
}

/** A summary is written up to the finish day that the app shows, which a milestone on that day does not cover. */
function countDays(project: Project, node: ScheduledTask): number {
  const { startIndex, endIndex } = getDaySpans(project)[node.index];
  if (!node.isSummary || endIndex === startIndex) return endIndex - startIndex;
  return Math.max(endIndex, getWorkingDays(project.calendar).getIndex(node.finishDay + 1)) - startIndex;
}

function buildTask(project: Project, node: ScheduledTask, links: Link[]): XmlFields {
  const spans = getDaySpans(project);
  const dayCount = countDays(project, node);
  return {
    '@id': node.index,
    '@name': node.task.name,
    '@meeting': String(!node.isSummary && dayCount === 0),
    '@start': toIsoDate(spans[node.index].startDay),
    '@duration': dayCount,
    '@complete': node.percentComplete,
    ...buildEarliestStart(project, node),
    '@expand': 'true',
    ...buildCost(project, node),
    notes: node.task.notes || undefined,
    depend: links.map((link) => buildLink(spans, link)),
  };
}

function buildResource({ calendar, currency }: Project, { name, stdRate }: Resource, id: number): XmlFields {
  const dailyRate = formatDecimal(toMajorUnits(stdRate, currency) * calendar.hoursPerDay);
  return {
    '@id': id,
    '@name': name,
    '@function': DEFAULT_ROLE,
    '@contacts': '',
    '@phone': '',
    rate: stdRate > 0 ? { '@name': 'standard', '@value': dailyRate } : undefined,
  };
}

/** Spreads the work over the whole days that the task is written with, so that its total and its cost stay the same. */
function getLoad(project: Project, { taskId, units }: Assignment): number {
  const { tasks, workingTime } = getSchedule(project);
  const node = tasks[getTaskIndex(project, taskId)];
  const writtenMinutes = workingTime.toMinutes(countDays(project, node));
  return writtenMinutes === 0 ? units : (units * node.durationMinutes) / writtenMinutes;
}

function buildAllocations(project: Project, resources: Resource[]): Job<string> {
  const resourceIds = new Map(resources.map(({ id }, index) => [id, index]));
  const assignments = project.assignments.filter(({ resourceId }) => resourceIds.has(resourceId));
  return buildRecords('allocation', assignments, (assignment) => ({
    '@task-id': getTaskIndex(project, assignment.taskId),
    '@resource-id': resourceIds.get(assignment.resourceId),
    '@function': DEFAULT_ROLE,
    '@responsible': 'false',
    '@load': formatDecimal(getLoad(project, assignment) * 100),
  }));
}

function* buildBaseline(project: Project): Job<string> {
  if (project.baseline === null) return '';
  const entries = yield* buildRecords('previous-task', listBaselineEntries(project), (entry) => ({
    '@id': entry.taskIndex,
    '@start': entry.saved.start,
    '@duration': entry.dayCount,
    '@meeting': String(entry.dayCount === 0),
    '@super': 'false',
  }));
  return `<previous-tasks name="Baseline">${entries}</previous-tasks>`;
}

function* writeGanttProject(project: Project): Job<Uint8Array> {
  const schedule = getSchedule(project);
  yield 0;
  const links = listTaskLinks(schedule, 'predecessor');
  const taskJob = buildNestedTasks(schedule.tasks, (node) => buildTask(project, node, links[node.index]));
  const tasks = yield* scaleProgress(taskJob, 0, 0.6);
  const workResources = project.resources.filter(({ type }) => type === 'work');
  const resourceJob = buildRecords('resource', workResources, (resource, id) => buildResource(project, resource, id));
  const resources = yield* scaleProgress(resourceJob, 0.6, 0.65);
  const allocations = yield* scaleProgress(buildAllocations(project, workResources), 0.65, 0.8);
  const previous = yield* scaleProgress(buildBaseline(project), 0.8, 1);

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
    calendars: buildGanttProjectCalendars(project.calendar),
    tasks: { '@empty-milestones': 'true', '#text': `<taskproperties/>\n${tasks}` },
    resources,
    allocations,
    vacations: '',
    previous,
    roles: { '@roleset-name': 'Default' },
  };
  return buildXmlDocument({ project: root }, MARKUP_PATHS);
}

export const ganttProjectWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, GANTTPROJECT_CAPABILITIES),
  write: writeGanttProject,
};

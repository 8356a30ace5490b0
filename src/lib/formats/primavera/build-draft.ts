import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { findCountViolation } from '../../model/project-limits';
import type { StoredDate } from '../../model/types';
import {
  joinNotes,
  type DraftAssignment,
  type DraftBaselineEntry,
  type DraftResource,
  type DraftTask,
  type ProjectDraft,
} from '../shared/draft';
import { refuseViolation } from '../shared/unreadable-file-error';
import { readActivity } from './p6-activities';
import { createNoteReader, createStepReader, readCustomValues } from './p6-annotations';
import { findMostUsedCalendarId, getHoursPerDay, readCalendars } from './p6-calendars';
import { getStoredDates } from './p6-dates';
import { isIgnoringExternalLinks, isLongestPath, isProgressOverride, parseLagCalendar } from './p6-keywords';
import { readLinks } from './p6-links';
import { listOutlineRows, type OutlineRow } from './p6-outline';
import { listPlans, selectBaselinePlans, selectOpenablePlans, type P6Plan } from './p6-projects';
import type { P6File } from './p6-records';
import { readResources, sumActivityCosts, type ActivityCost } from './p6-resources';
import type { P6Warnings } from './p6-warnings';

/** A baseline is a copy of the project, so its activities are matched by activity ID. */
function readBaselineEntries(
  baselinePlans: readonly P6Plan[],
  costs: Map<string | undefined, ActivityCost>,
  hoursPerDay: number,
): Map<string | undefined, DraftBaselineEntry[]> {
  const entriesByCode = new Map<string | undefined, DraftBaselineEntry[]>();
  for (const { key: baselineKey, activities } of baselinePlans) {
    for (const activity of activities) {
      const { id, code, plannedHours } = activity;
      const { start, finish } = getStoredDates(activity);
      const entries = entriesByCode.get(code) ?? [];
      if (code === undefined || !start || !finish || entries.at(-1)?.baselineKey === baselineKey) continue;
      const durationDays = plannedHours === undefined ? undefined : plannedHours / hoursPerDay;
      entriesByCode.set(code, [
        ...entries,
        { baselineKey, start, finish, durationDays, cost: costs.get(id)?.totalCost },
      ]);
    }
  }
  return entriesByCode;
}

/** P6 always has a data date. In a plan that has not begun, it reports on nothing. */
function getStatusDate({ project: { dataDate, start }, activities }: P6Plan): StoredDate | undefined {
  const hasProgress = activities.some(({ actualStart, actualFinish }) => (actualStart ?? actualFinish) !== undefined);
  return hasProgress || start === undefined || (dataDate !== undefined && dataDate > start) ? dataDate : undefined;
}

/** Returns the tasks on which a resource's calendar replaces the activity's, when the activity is resource dependent. */
function findTasksWithResourceCalendars(resources: DraftResource[], assignments: DraftAssignment[]): Set<string> {
  const resourceKeys = new Set(resources.filter(({ calendar }) => calendar !== undefined).map(({ key }) => key));
  return new Set(assignments.filter(({ resourceKey }) => resourceKeys.has(resourceKey)).map(({ taskKey }) => taskKey));
}

/** Maps the project `projectKey` of `file`, by default its largest, to a draft. */
export function* buildDraft(file: P6File, projectKey: string | undefined, warnings: P6Warnings): Job<ProjectDraft> {
  const allPlans = listPlans(file);
  const plans = selectOpenablePlans(allPlans);
  const plan = plans.find(({ key }) => key === projectKey) ?? plans[0];
  const { project, activities } = plan;
  refuseViolation(findCountViolation({ taskCount: activities.length }));
  const options = file.scheduleOptions.find(({ projectId }) => projectId === project.id);
  const lagCalendar = parseLagCalendar(options?.lagCalendar) ?? 'predecessor';
  const rows = listOutlineRows(file, plan);
  yield;

  const { resources, assignments } = readResources(file, plan, warnings);
  const costs = sumActivityCosts(file);
  const resourceCalendarTaskKeys = findTasksWithResourceCalendars(resources, assignments);
  yield;

  // P6's own default calendar is only for new activities, and for lags when `lagCalendar` is `project`.
  const mostUsedCalendarId = lagCalendar === 'project' ? undefined : findMostUsedCalendarId(file, activities);
  const calendars = readCalendars(file, [
    mostUsedCalendarId ?? project.calendarId,
    ...activities.map(({ calendarId }) => calendarId),
    ...resources.map(({ calendar }) => calendar?.baseId ?? undefined),
  ]);
  const hoursPerDay = getHoursPerDay(file, calendars[0]);
  const ignoresExternalLinks = isIgnoringExternalLinks(options?.externalLinkMode);
  const { dependencies, readExternalBounds } = readLinks(file, plan, { hoursPerDay, ignoresExternalLinks, warnings });
  yield;

  const { customFields, valuesByActivityId } = readCustomValues(file, plan);
  const baselinePlans = selectBaselinePlans(allPlans, project).slice(0, LIMITS.baselineCount);
  const baselineEntriesByCode = readBaselineEntries(baselinePlans, costs, hoursPerDay);
  const readActivityNotes = createNoteReader(file, file.activityNotes);
  const readWbsNotes = createNoteReader(file, file.wbsNotes);
  const readSteps = createStepReader(file);
  const activityContext = { hoursPerDay, dataDate: project.dataDate, warnings };

  function readRow(row: OutlineRow): DraftTask {
    const { outlineLevel } = row;
    if (row.kind === 'wbs') {
      const { node, code } = row;
      const externalId = `WBS ${code}`;
      return {
        key: `wbs-${node.id}`,
        name: node.name ?? code,
        outlineLevel,
        code,
        externalId,
        notes: readWbsNotes(node.id),
      };
    }
    const { id, code } = row.activity;
    const task = readActivity(row.activity, readExternalBounds(row.activity), activityContext);
    const usesResourceCalendars = !task.ignoresResourceCalendars && resourceCalendarTaskKeys.has(task.key);
    return Object.assign(task, {
      outlineLevel,
      calendarId: usesResourceCalendars ? undefined : task.calendarId,
      totalCost: costs.get(id)?.totalCost,
      actualFixedCost: costs.get(id)?.actualFixedCost || undefined,
      notes: joinNotes(readActivityNotes(id), readSteps(id)),
      customValues: valuesByActivityId.get(id),
      baselineEntries: baselineEntriesByCode.get(code),
    });
  }
  const tasks = yield* mapInBatches(rows, readRow);
  if (project.criticalFloatHours || isLongestPath(project.criticalPathType)) warnings.add('critical-definition');

  return {
    name: plan.name,
    start: project.start,
    finishBy: project.mustFinishBy,
    statusDate: getStatusDate(plan),
    currency: file.currency,
    hoursPerDay,
    calendars,
    options: {
      lagCalendar,
      retainsLogic: !isProgressOverride(options?.progressOverride),
      constraintsOverrideLinks: false,
      alapFloat: 'free',
      finishesAfterBreaks: true,
    },
    customFields,
    baselines: baselinePlans.map(({ key, name }) => ({ key, name })),
    tasks,
    dependencies,
    resources,
    assignments,
    warnings: warnings.list(),
    projectSelection: {
      key: plan.key,
      choices: plans.map(({ key, name, code, taskCount }) => ({ key, name, code, taskCount })),
    },
  };
}

import { getAssignmentCost } from '../../analysis/cost';
import { getWorkDurationMinutes, getWorkMinutes } from '../../analysis/work';
import type { Job } from '../../jobs/job';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import { toMajorUnits } from '../../model/money';
import type { Assignment, Project, Resource } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';
import { assignFileIds } from '../shared/file-ids';
import { formatFileDecimal, formatFileUnits } from '../shared/file-values';
import { RATE_FORMAT } from '../shared/microsoft-project/codes';
import { formatIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { XmlFields } from '../shared/xml/build-xml';
import { encodeRecords, type XmlChunks } from '../shared/xml/encode-xml';
import { FIRST_UID } from './assign-ids';
import { formatCost, formatFlag } from './mspdi-values';
import type { WriteContext } from './write-context';
import { formatTaskDates } from './write-dates';

const UNASSIGNED_RESOURCE_UID = -65535;

/** The rate of a work resource is stored per hour, whatever unit it is shown in. */
function getRateFields({ currency, hoursPerDay }: Project, { type, stdRate, rateUnit }: Resource): XmlFields {
  const rate = toMajorUnits(stdRate, currency);
  if (type === 'material') return { StandardRate: rate, StandardRateFormat: RATE_FORMAT.perUnit };
  return type === 'work' && rateUnit === 'day'
    ? { StandardRate: formatFileDecimal(rate / hoursPerDay), StandardRateFormat: RATE_FORMAT.perDay }
    : { StandardRate: rate, StandardRateFormat: RATE_FORMAT.perHour };
}

export function encodeResources({ project, resourceUids, resourceCalendarUids }: WriteContext): Job<XmlChunks> {
  return encodeRecords('Resource', project.resources, (resource, index) => ({
    UID: resourceUids.get(resource.id),
    ID: index + 1,
    Name: resource.name,
    Type: formatFlag(resource.type === 'work'),
    MaterialLabel: resource.materialLabel ?? undefined,
    MaxUnits: resource.type === 'work' ? formatFileDecimal(resource.maxUnits) : undefined,
    ...getRateFields(project, resource),
    CostPerUse: formatCost(resource.costPerUse, project.currency),
    CalendarUID: resourceCalendarUids.get(resource.id),
    IsCostResource: formatFlag(resource.type === 'cost'),
  }));
}

interface AssignmentRow {
  node: ScheduledTask;
  /** Null for the placeholder that carries the duration and progress of an unassigned task. */
  assignment: Assignment | null;
}

function getAmounts(project: Project, { node, assignment }: AssignmentRow): [units: number, workMinutes: number] {
  if (assignment === null) return [1, getWorkDurationMinutes(project, node.index)];
  const { type } = getResource(project, assignment.resourceId);
  if (type === 'material') return [assignment.quantity, assignment.quantity * 60];
  return [type === 'work' ? assignment.units : 1, getWorkMinutes(project, assignment)];
}

export function encodeAssignments({ project, schedule, taskUids, resourceUids }: WriteContext): Job<XmlChunks> {
  const { currency } = project;
  const rows = schedule.tasks.flatMap((node): AssignmentRow[] => {
    const assignments = getTaskAssignments(project, node.task.id);
    if (assignments.length > 0 || node.isSummary) return assignments.map((assignment) => ({ node, assignment }));
    return [{ node, assignment: null }];
  });
  const uids = assignFileIds(
    rows.map(({ assignment }) => assignment ?? { externalId: null }),
    FIRST_UID,
  );

  return encodeRecords('Assignment', rows, (row, index): XmlFields => {
    const { node, assignment } = row;
    const [units, workMinutes] = getAmounts(project, row);
    const actualMinutes = (workMinutes * node.percentComplete) / 100;
    const actualCost = assignment?.actualCost ?? null;
    const dates = formatTaskDates(node);
    return {
      UID: uids[index],
      TaskUID: taskUids[node.index],
      ResourceUID: assignment === null ? UNASSIGNED_RESOURCE_UID : resourceUids.get(assignment.resourceId),
      PercentWorkComplete: node.percentComplete,
      ActualCost: actualCost === null ? undefined : formatCost(actualCost, currency),
      ActualFinish: dates.actualFinish,
      ActualStart: dates.actualStart,
      ActualWork: formatIsoDuration(actualMinutes),
      Cost: formatCost(assignment === null ? 0 : getAssignmentCost(project, assignment), currency),
      Finish: dates.finish,
      RemainingWork: formatIsoDuration(workMinutes - actualMinutes),
      Start: dates.start,
      Units: formatFileUnits(units),
      Work: formatIsoDuration(workMinutes),
    };
  });
}

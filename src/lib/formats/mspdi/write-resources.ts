import { calculateAssignmentCost } from '../../analysis/cost';
import type { Job } from '../../jobs/job';
import { getTaskAssignments } from '../../model/assignment-index';
import { toMajorUnits } from '../../model/money';
import type { Assignment, ResourceType } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';
import { formatDecimal } from '../shared/format-decimal';
import { buildRecords, type XmlFields } from '../shared/xml/build-xml';
import { formatCost, formatDuration, formatFlag, UNASSIGNED_RESOURCE_UID } from './mspdi-values';
import { getUid, type WriteContext } from './write-context';
import { formatProgress, formatTaskDates } from './write-progress';

const RATE_FORMAT = { perHour: 2, perUnit: 8 };

export function buildResources({ project: { resources, currency } }: WriteContext): Job<string> {
  return buildRecords('Resource', resources, ({ name, type, materialLabel, maxUnits, stdRate, costPerUse }, index) => ({
    UID: getUid(index),
    ID: getUid(index),
    Name: name,
    Type: formatFlag(type === 'work'),
    MaterialLabel: materialLabel ?? undefined,
    MaxUnits: type === 'work' ? formatDecimal(maxUnits) : undefined,
    StandardRate: toMajorUnits(stdRate, currency),
    StandardRateFormat: type === 'material' ? RATE_FORMAT.perUnit : RATE_FORMAT.perHour,
    CostPerUse: formatCost(costPerUse, currency),
    IsCostResource: formatFlag(type === 'cost'),
  }));
}

interface AssignmentRow {
  node: ScheduledTask;
  /** Null for the placeholder that carries the duration and progress of an unassigned task. */
  assignment: Assignment | null;
}

function getAmounts(
  type: ResourceType,
  assignment: Assignment | null,
  node: ScheduledTask,
): [units: number, workMinutes: number] {
  if (assignment === null) return [1, node.durationMinutes];
  if (type === 'material') return [assignment.quantity, assignment.quantity * 60];
  return type === 'work' ? [assignment.units, assignment.units * node.durationMinutes] : [1, 0];
}

export function buildAssignments({ project, schedule, clock }: WriteContext): Job<string> {
  const { resources, currency } = project;
  const resourceIndexById = new Map(resources.map(({ id }, index) => [id, index]));
  const rows = schedule.tasks.flatMap((node): AssignmentRow[] => {
    const assignments = getTaskAssignments(project, node.task.id);
    if (assignments.length > 0 || node.isSummary) return assignments.map((assignment) => ({ node, assignment }));
    return [{ node, assignment: null }];
  });

  return buildRecords('Assignment', rows, ({ node, assignment }, index): XmlFields => {
    const resourceIndex = assignment === null ? -1 : resourceIndexById.get(assignment.resourceId)!;
    const resource = resources[resourceIndex];
    const [units, workMinutes] = getAmounts(assignment === null ? 'work' : resource.type, assignment, node);
    const cost = assignment === null ? 0 : calculateAssignmentCost(resource, assignment, node.durationMinutes);
    const actualCost = assignment?.actualCost ?? null;
    const dates = formatTaskDates(clock, node);
    const progress = formatProgress(workMinutes, node.percentComplete);
    return {
      UID: getUid(index),
      TaskUID: getUid(node.index),
      ResourceUID: assignment === null ? UNASSIGNED_RESOURCE_UID : getUid(resourceIndex),
      PercentWorkComplete: node.percentComplete,
      ActualCost: actualCost === null ? undefined : formatCost(actualCost, currency),
      ActualFinish: dates.actualFinish,
      ActualStart: dates.actualStart,
      ActualWork: progress.actual,
      Cost: formatCost(cost, currency),
      Finish: dates.finish,
      RemainingWork: progress.remaining,
      Start: dates.start,
      Units: formatDecimal(units),
      Work: formatDuration(workMinutes),
    };
  });
}

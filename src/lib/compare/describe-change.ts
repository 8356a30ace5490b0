import { describeAssignment, describeResource } from '../analysis/resource-text';
import { toEpochDay } from '../calendar/epoch-day';
import { getResource } from '../model/assignment-index';
import { getTask, getTaskIndex } from '../model/outline';
import { listDatedConstraints } from '../model/records';
import type { Assignment, Dependency, Project, Resource, StoredDate, Task } from '../model/types';
import { getGraph } from '../schedule/graph';
import type { DisplayFormat } from '../text/display-format';
import { formatDuration } from '../text/format-duration';
import { CONSTRAINT_LABELS, describeStatusTime } from '../text/labels';
import type { TaskFieldWithRole } from './field-roles';
import {
  getTaskCalendarName,
  hasEqualWorkingTime,
  type PlanChange,
  type RecordChange,
  type TaskEdit,
} from './plan-changes';

interface Plans {
  before: Project;
  after: Project;
}

const FIELD_LABELS: Record<Exclude<TaskFieldWithRole<'difference'>, 'fixedCost'>, string> = {
  parentId: 'Under another summary',
  type: 'Type changed',
  durationRange: 'Best and worst case changed',
  isStartMilestone: 'Time of day changed',
  ignoresResourceCalendars: 'Use of resource calendars changed',
  spanKind: 'Level of effort changed',
  isActive: 'Made active or inactive',
  levelingDelayDays: 'Leveling delay changed',
  code: 'Code changed',
  customValues: 'Custom fields changed',
};
const CALENDAR_LABEL = 'Working days or hours changed';

export function describeTaskDuration(project: Project, { type, durationDays, isElapsed }: Task): string {
  if (type === 'task') return formatDuration(project, durationDays, isElapsed);
  return type === 'summary' ? 'Summary' : 'Milestone';
}

export function getChangeTitle(change: PlanChange): string {
  if ('subject' in change) return change.subject;
  return change.kind === 'removed' ? change.before.name : change.after.name;
}

function describePosition(project: Project, task: Task): string[] {
  const [link] = getGraph(project).incomingLinks[getTaskIndex(project, task.id)];
  if (link !== undefined) return [`after ${project.tasks[link.predecessorIndex].name}`];
  return task.parentId === null ? [] : [`in ${getTask(project, task.parentId).name}`];
}

function formatDate(date: StoredDate, format: DisplayFormat): string {
  return `${format.formatShortDay(toEpochDay(date))} ${date.slice(11)}`.trim();
}

function describeConstraints(task: Task, format: DisplayFormat): string {
  const texts = listDatedConstraints(task).map(
    ({ type, date }) => `${CONSTRAINT_LABELS[type]} ${formatDate(date, format)}`,
  );
  if (task.constraintType === 'ALAP') texts.push(CONSTRAINT_LABELS.ALAP);
  if (task.deadline !== null) texts.push(`Deadline ${formatDate(task.deadline, format)}`);
  if (task.pinnedDates !== null)
    texts.push(
      `Pinned ${formatDate(task.pinnedDates.start, format)} to ${formatDate(task.pinnedDates.finish, format)}`,
    );
  return texts.join(', ') || 'None';
}

function describeLink(project: Project, { type, lagDays, isElapsed }: Dependency): string {
  return lagDays === 0 ? type : `${type} ${lagDays > 0 ? '+' : ''}${formatDuration(project, lagDays, isElapsed)}`;
}

function describeTaskEdit(plans: Plans, { kind, before, after, fields }: TaskEdit, format: DisplayFormat): string {
  const describeBoth = (describe: (project: Project, task: Task) => string): string =>
    `${describe(plans.before, before)} → ${describe(plans.after, after)}`;
  switch (kind) {
    case 'duration':
      return describeBoth(describeTaskDuration).replace(/^(\S+) days? (→ \S+ days?)$/, '$1 $2');
    case 'renamed':
      return `Was ${before.name}`;
    case 'constraint':
      return describeBoth((_project, task) => describeConstraints(task, format));
    case 'task-calendar':
      return describeBoth((project, task) => getTaskCalendarName(project, task) ?? 'Project calendar');
    case 'task':
      return fields
        .map((field) =>
          field === 'fixedCost'
            ? `Price ${describeBoth(({ currency }, task) => format.formatMoney(task.fixedCost, currency))}`
            : FIELD_LABELS[field as keyof typeof FIELD_LABELS],
        )
        .join(' · ');
  }
}

/** Returns "Added · FS", "Removed · FS" or "FS → SS". */
function describeRecordChange<Item>(
  plans: Plans,
  { before, after }: RecordChange<string, Item>,
  describe: (project: Project, item: Item) => string,
): string {
  if (before === null) return `Added · ${describe(plans.after, after!)}`;
  if (after === null) return `Removed · ${describe(plans.before, before)}`;
  const texts = [describe(plans.before, before), describe(plans.after, after)];
  return texts[0] === texts[1] ? `Changed · ${texts[1]}` : texts.join(' → ');
}

function describeResourceEdit(plans: Plans, before: Resource, after: Resource, format: DisplayFormat): string {
  const describeDifference = (describe: (resource: Resource, currency: string) => string): string | false => {
    const texts = [describe(before, plans.before.currency), describe(after, plans.after.currency)];
    return texts[0] !== texts[1] && texts.join(' → ');
  };
  const texts = [
    before.name !== after.name && `Was ${before.name}`,
    describeDifference((resource, currency) => describeResource(resource, currency, format)),
    describeDifference(({ costPerUse }, currency) => `${format.formatMoney(costPerUse, currency)} per use`),
    describeDifference(({ managesOwnLabor }) => (managesOwnLabor ? 'Manages own labour' : 'Limited by its units')),
    !hasEqualWorkingTime(plans.before, before, plans.after, after) && CALENDAR_LABEL,
  ];
  return texts.filter(Boolean).join('; ') || 'Changed';
}

function describeAssignmentAmount(project: Project, assignment: Assignment, format: DisplayFormat): string {
  return getResource(project, assignment.resourceId).type === 'cost'
    ? format.formatMoney(assignment.costAmount, project.currency)
    : describeAssignment(project, assignment, format);
}

function describeSetting({ before, after }: Plans, field: keyof Project, format: DisplayFormat): string {
  switch (field) {
    case 'start':
    case 'finishBy':
    case 'statusDate':
      return [before[field], after[field]]
        .map((date) => (date === null ? 'None' : formatDate(date, format)))
        .join(' → ');
    case 'statusTime':
      return `At ${describeStatusTime(before.statusTime)} → ${describeStatusTime(after.statusTime)}`;
    case 'currency':
    case 'hoursPerDay':
      return `${before[field]} → ${after[field]}`;
    default:
      return 'Changed';
  }
}

/** Returns the line under the title of `change`, such as "60 → 75 days". */
export function describeChange(plans: Plans, change: PlanChange, format: DisplayFormat): string {
  switch (change.kind) {
    case 'added':
      return [describeTaskDuration(plans.after, change.after), ...describePosition(plans.after, change.after)].join(
        ' · ',
      );
    case 'removed':
      return describeTaskDuration(plans.before, change.before);
    case 'link':
      return describeRecordChange(plans, change, describeLink);
    case 'resource':
      return change.before !== null && change.after !== null
        ? describeResourceEdit(plans, change.before, change.after, format)
        : describeRecordChange(plans, change, ({ currency }, resource) => describeResource(resource, currency, format));
    case 'assignment':
      return describeRecordChange(plans, change, (project, item) => describeAssignmentAmount(project, item, format));
    case 'calendar':
      return CALENDAR_LABEL;
    case 'setting':
      return describeSetting(plans, change.field, format);
    default:
      return describeTaskEdit(plans, change, format);
  }
}

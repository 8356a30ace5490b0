import { toEpochDay } from '../calendar/epoch-day';
import { getTask, getTaskIndex } from '../model/outline';
import { listDatedConstraints } from '../model/records';
import type { Dependency, Project, StoredDate, Task } from '../model/types';
import { getGraph } from '../schedule/graph';
import type { DisplayFormat } from '../text/display-format';
import { formatDuration } from '../text/format-duration';
import { CONSTRAINT_LABELS } from '../text/labels';
import type { TaskFieldWithRole } from './field-roles';
import { getTaskCalendarName, type PlanChange, type TaskEdit } from './plan-changes';

interface Plans {
  before: Project;
  after: Project;
}

const FIELD_LABELS: Record<TaskFieldWithRole<'difference'>, string> = {
  parentId: 'Under another summary',
  type: 'Type changed',
  durationRange: 'Best and worst case changed',
  isStartMilestone: 'Time of day changed',
  ignoresResourceCalendars: 'Use of resource calendars changed',
  spanKind: 'Level of effort changed',
  isActive: 'Made active or inactive',
  levelingDelayDays: 'Leveling delay changed',
  fixedCost: 'Price changed',
  code: 'Code changed',
  customValues: 'Custom fields changed',
};
const STATE_LABELS = { added: 'Added', removed: 'Removed', changed: 'Changed' };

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

function describeConstraints(task: Task, format: DisplayFormat): string {
  const formatDate = (date: StoredDate): string =>
    `${format.formatShortDay(toEpochDay(date))} ${date.slice(11)}`.trim();
  const texts = listDatedConstraints(task).map(({ type, date }) => `${CONSTRAINT_LABELS[type]} ${formatDate(date)}`);
  if (task.constraintType === 'ALAP') texts.push(CONSTRAINT_LABELS.ALAP);
  if (task.deadline !== null) texts.push(`Deadline ${formatDate(task.deadline)}`);
  if (task.pinnedDates !== null)
    texts.push(`Pinned ${formatDate(task.pinnedDates.start)} to ${formatDate(task.pinnedDates.finish)}`);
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
      return fields.map((field) => FIELD_LABELS[field as keyof typeof FIELD_LABELS]).join(' · ');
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
    case 'link': {
      const texts = [
        change.before && describeLink(plans.before, change.before),
        change.after && describeLink(plans.after, change.after),
      ];
      if (change.before === null) return `Added · ${texts[1]}`;
      return change.after === null ? `Removed · ${texts[0]}` : texts.join(' → ');
    }
    case 'calendar':
      return 'Working days or hours changed';
    default:
      return 'state' in change ? STATE_LABELS[change.state] : describeTaskEdit(plans, change, format);
  }
}

import { toEpochDay } from '../../calendar/epoch-day';
import { getResource } from '../../model/assignment-index';
import { findTaskIndex, getTask } from '../../model/outline';
import type { ConstraintType, Project, StoredDate } from '../../model/types';
import type { DisplayFormat } from '../../text/display-format';
import { formatDuration } from '../../text/format-duration';
import { CONSTRAINT_LABELS } from '../../text/labels';
import { formatCount, formatNameList } from '../../text/quantities';
import type { EditLosses, Loss } from './losses';

/** The noun of each kind, in the order in which kinds are named. */
const LOSS_NOUNS: Record<Loss['kind'], string> = {
  task: 'task',
  duration: 'duration',
  milestone: 'milestone',
  progress: 'progress',
  spending: 'money spent',
  price: 'price',
  assignment: 'assignment',
  link: 'link',
  constraint: 'constraint',
  'second-constraint': 'second constraint',
  pin: 'pinned dates',
  deadline: 'deadline',
  leveling: 'leveling delay',
  span: 'link-spanning setting',
  range: 'best and worst case',
  calendar: 'calendar',
  baseline: 'baseline dates',
  code: 'code',
  'custom-values': 'custom fields',
  notes: 'notes',
};

/** Several of these read as "2 links", and not as "the link of 2 tasks". */
const COUNTED_KINDS: Loss['kind'][] = ['task', 'milestone', 'assignment', 'link'];

/** Returns "Must start on Mon 8 Mar" or "As late as possible". */
function describeConstraint(type: ConstraintType, date: StoredDate | null, format: DisplayFormat): string {
  return date === null ? CONSTRAINT_LABELS[type] : `${CONSTRAINT_LABELS[type]} ${format.formatDay(toEpochDay(date))}`;
}

function describeLoss(project: Project, loss: Loss, format: DisplayFormat): string {
  const { task } = loss;
  switch (loss.kind) {
    case 'task':
      return task.name;
    case 'duration':
      return `the duration of ${formatDuration(project, task.durationDays, task.isElapsed)}`;
    case 'progress':
      return `the progress (${task.percentComplete}%)`;
    case 'price':
      return `the price of ${format.formatMoney(task.fixedCost, project.currency)}`;
    case 'assignment':
      return `the assignment of ${getResource(project, loss.assignment.resourceId).name}`;
    case 'link':
      return `the link from ${getTask(project, loss.dependency.predecessorId).name} to ${task.name}`;
    case 'constraint':
      return `“${describeConstraint(task.constraintType, task.constraintDate, format)}”`;
    default:
      return `the ${LOSS_NOUNS[loss.kind]}`;
  }
}

/** `losses` is not empty, and has one kind. */
function describeLossGroup(project: Project, losses: Loss[], format: DisplayFormat): string {
  const { kind } = losses[0];
  if (kind === 'spending') {
    const amount = losses.reduce((total, loss) => total + (loss.kind === 'spending' ? loss.amount : 0), 0);
    return `${format.formatMoney(amount, project.currency)} spent`;
  }
  if (losses.length === 1) return describeLoss(project, losses[0], format);
  if (COUNTED_KINDS.includes(kind)) return formatCount(losses.length, LOSS_NOUNS[kind]);
  return `the ${LOSS_NOUNS[kind]} of ${formatCount(losses.length, 'task')}`;
}

/** Returns one phrase for each kind of loss: "the duration of 5 days", "£120 spent", "2 links". */
function listLossPhrases({ before, losses }: Pick<EditLosses, 'before' | 'losses'>, format: DisplayFormat): string[] {
  return Object.keys(LOSS_NOUNS).flatMap((kind) => {
    const group = losses.filter((loss) => loss.kind === kind);
    return group.length === 0 ? [] : [describeLossGroup(before, group, format)];
  });
}

/** Names every kind of loss, as in "the duration of 5 days, £120 spent and 2 links". Null when there is none. */
export function describeLosses(impact: Pick<EditLosses, 'before' | 'losses'>, format: DisplayFormat): string | null {
  const phrases = listLossPhrases(impact, format);
  return phrases.length === 0 ? null : formatNameList(phrases, phrases.length);
}

/** Returns a sentence on the actual cost of removed assignments whose tasks remain; null when there is none. */
export function describeRetainedActualCost({ after, losses }: EditLosses, format: DisplayFormat): string | null {
  const keptAmounts = losses.flatMap((loss) =>
    loss.kind === 'assignment' && findTaskIndex(after, loss.task.id) !== undefined
      ? [loss.assignment.actualCost ?? 0]
      : [],
  );
  const amount = keptAmounts.reduce((total, keptAmount) => total + keptAmount, 0);
  return amount === 0 ? null : `The ${format.formatMoney(amount, after.currency)} spent stays as actual cost`;
}

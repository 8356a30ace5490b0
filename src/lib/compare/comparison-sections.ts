import { getSlipDays } from '../analysis/baseline-variance';
import { describeShift } from '../analysis/impact/describe-impact';
import type { FinishCause } from '../analysis/slip-causes';
import { toDays, toMinutes } from '../calendar/durations';
import { getTaskIndex } from '../model/outline';
import { getSchedule } from '../schedule/calculate-schedule';
import type { DisplayFormat } from '../text/display-format';
import { getDistinctName } from '../text/distinct-name';
import { formatLength } from '../text/format-duration';
import { formatCount, formatDays, formatShortDays } from '../text/quantities';
import type { Comparison } from './comparison';
import { describeChange, getChangeTitle } from './describe-change';
import type { PlanChange } from './plan-changes';

/** One line of a comparison, as the screen and the PDF show it. */
export interface ComparisonRow {
  title: string;
  detail: string;
  /** Such as "+15d". */
  shift?: { text: string; isLater: boolean };
  change?: PlanChange;
}

export interface ComparisonSection {
  title: string;
  rowCount: number;
  /** Rows are described on demand, because thousands of tasks can move. */
  getRow(index: number): ComparisonRow;
}

export type ComparisonView = 'changes' | 'moves' | 'milestones';

const SECTION_TITLES: Record<PlanChange['kind'], string> = {
  duration: 'Longer or shorter',
  added: 'Added',
  removed: 'Removed',
  renamed: 'Renamed',
  link: 'Links',
  constraint: 'Constraints and deadlines',
  calendar: 'Calendars',
  'task-calendar': 'Calendars',
  task: 'Other task changes',
  resource: 'Resources',
  assignment: 'Assignments',
  setting: 'Project settings',
};
const MAX_NAMED_CAUSE_COUNT = 3;

function createSection<Item>(
  title: string,
  items: readonly Item[],
  describeItem: (item: Item) => ComparisonRow,
): ComparisonSection {
  return { title, rowCount: items.length, getRow: (index) => describeItem(items[index]) };
}

function createShift(text: string, isLater: boolean): ComparisonRow['shift'] {
  return { text: isLater ? `+${text}` : text, isLater };
}

function getDurationShift({ after: project }: Comparison, change: PlanChange): ComparisonRow['shift'] {
  if (change.kind !== 'duration') return undefined;
  const { before, after } = change;
  if (before.isElapsed !== after.isElapsed || before.type === 'summary' || after.type === 'summary') return undefined;
  const days = toDays(
    project,
    toMinutes(project, after.durationDays - before.durationDays, after.isElapsed),
    after.isElapsed,
  );
  return createShift(formatLength(project, days, after.isElapsed).replace(/ (d|h)(ay|our)s?$/, '$1'), days > 0);
}

function listChangeSections(comparison: Comparison, format: DisplayFormat): ComparisonSection[] {
  const { changes, newCriticalTasks } = comparison;
  const criticalIds = new Set(newCriticalTasks.map(({ id }) => id));
  function describeRow(change: PlanChange): ComparisonRow {
    const suffix = change.kind === 'duration' && criticalIds.has(change.after.id) ? ' · now critical' : '';
    const detail = describeChange(comparison, change, format) + suffix;
    return { title: getChangeTitle(change), detail, shift: getDurationShift(comparison, change), change };
  }
  return [...new Set(Object.values(SECTION_TITLES))].map((title) =>
    createSection(
      title,
      changes.filter(({ kind }) => SECTION_TITLES[kind] === title),
      describeRow,
    ),
  );
}

function createMoveSection(
  title: string,
  comparison: Comparison,
  moves: Comparison['moves'],
  format: DisplayFormat,
): ComparisonSection {
  const { workingTime } = getSchedule(comparison.before);
  return createSection(title, moves, ({ before, after }) => {
    const days = getSlipDays(workingTime, before.finishDay, after.finishDay);
    return {
      title: getDistinctName(comparison.after, after.index),
      detail: [before, after]
        .map(({ startDay, finishDay }) => format.formatShortDayRange(startDay, finishDay))
        .join(' → '),
      shift: days === 0 ? undefined : createShift(formatShortDays(days), days > 0),
    };
  });
}

function createCriticalSection({ after, newCriticalTasks }: Comparison, format: DisplayFormat): ComparisonSection {
  return createSection('Now critical', newCriticalTasks, ({ id }) => {
    const { index, startDay, finishDay } = getSchedule(after).tasks[getTaskIndex(after, id)];
    return { title: getDistinctName(after, index), detail: format.formatShortDayRange(startDay, finishDay) };
  });
}

/** Returns the sections of each view that have rows. */
export function listComparisonSections(
  comparison: Comparison,
  format: DisplayFormat,
): Record<ComparisonView, ComparisonSection[]> {
  const hasRows = ({ rowCount }: ComparisonSection): boolean => rowCount > 0;
  const milestoneMoves = comparison.moves.filter(({ after }) => after.task.type === 'milestone');
  const taskMoves = comparison.moves.filter(({ after }) => after.task.type !== 'milestone');
  return {
    changes: [...listChangeSections(comparison, format), createCriticalSection(comparison, format)].filter(hasRows),
    moves: [createMoveSection('Tasks moved', comparison, taskMoves, format)].filter(hasRows),
    milestones: [createMoveSection('Milestones moved', comparison, milestoneMoves, format)].filter(hasRows),
  };
}

/** Returns the cause in the user's words. A task that did not change itself is delayed by a changed calendar, if any. */
function describeCause({ changes }: Comparison, { source }: FinishCause): string {
  if (source.kind !== 'task') return source.kind === 'status-date' ? 'the status date' : 'the project start';
  const kinds = changes.flatMap((change) => (getChangedTaskId(change) === source.taskId ? [change.kind] : []));
  if (kinds.includes('added')) return `adding ${source.name}`;
  if (kinds.includes('removed')) return `removing ${source.name}`;
  if (kinds.includes('duration')) return source.name;
  if (kinds.includes('link')) return `the links of ${source.name}`;
  if (kinds.includes('constraint')) return `the constraint on ${source.name}`;
  return changes.some(({ kind }) => kind === 'calendar') ? 'the calendar' : source.name;
}

function getChangedTaskId(change: PlanChange): string | null {
  if (change.kind === 'link') return (change.after ?? change.before)!.successorId;
  if ('subject' in change) return null;
  return change.kind === 'removed' ? change.before.id : change.after.id;
}

/** Returns "8 days from Fabricate steel, 2 from adding Propping"; empty when the finish stays. */
export function describeCauses(comparison: Comparison): string {
  const daysByCause = new Map<string, number>();
  for (const cause of comparison.causes) {
    const text = describeCause(comparison, cause);
    daysByCause.set(text, cause.days + (daysByCause.get(text) ?? 0));
  }
  const causes = [...daysByCause].sort((first, second) => second[1] - first[1]);
  if (causes.length > MAX_NAMED_CAUSE_COUNT + 1) {
    const others = causes.splice(MAX_NAMED_CAUSE_COUNT);
    causes.push([formatCount(others.length, 'other task'), others.reduce((total, [, days]) => total + days, 0)]);
  }
  return causes.map(([text, days], index) => `${index === 0 ? formatDays(days) : days} from ${text}`).join(', ');
}

/** Returns "10 days later" or "No change". */
export function describeFinishShift({ finishDelayDays }: Comparison): string {
  return finishDelayDays === 0 ? 'No change' : describeShift(finishDelayDays);
}

/** Returns "26 Apr → 10 May", or one date when the finish stays. */
export function describeFinishDays({ previousFinishDay, finishDay }: Comparison, format: DisplayFormat): string {
  return [...new Set([previousFinishDay, finishDay])].map(format.formatShortDay).join(' → ');
}

import { describeWorkers } from '../../analysis/agenda-text';
import type { ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { formatCount, formatNameList } from '../../text/quantities';
import { getDistinctName } from '../../text/distinct-name';
import { joinDetails, joinParagraphs } from '../plain-text';
import { isOverdue, listUpcomingNodes } from '../upcoming-work';
import { getWorkRange, listDaysOff, type LookAhead } from './look-ahead';
import { getReadiness, type Readiness } from './readiness';

/** Messaging apps truncate or reject much longer texts. */
const MAX_MESSAGE_TASK_COUNT = 100;
const DEFAULT_MAX_NAME_COUNT = 4;

export interface RowDescription {
  name: string;
  dates: string;
  /** Empty in a worker's own look-ahead. */
  workers: string;
  isOverdue: boolean;
  readiness: Readiness;
}

export function describeRow(
  lookAhead: LookAhead,
  node: ScheduledTask,
  format: DisplayFormat,
  maxNameCount = DEFAULT_MAX_NAME_COUNT,
): RowDescription {
  const { project, worker, cutoffInstant } = lookAhead;
  const { firstDay, lastDay } = getWorkRange(lookAhead, node);
  return {
    name: getDistinctName(project, node.index),
    dates: format.formatDayRange(firstDay, lastDay),
    workers: worker === null ? describeWorkers(project, node.task.id) : '',
    isOverdue: isOverdue(project, node, cutoffInstant),
    readiness: getReadiness(lookAhead, node, maxNameCount),
  };
}

export function describeStatus({ isOverdue: isRowOverdue, readiness }: RowDescription): string {
  return joinDetails([isRowOverdue ? 'Overdue' : null, readiness.text]);
}

/** Returns "22 Mar–11 Apr · 5 tasks · away 5–6 Apr". */
export function describeLookAhead(lookAhead: LookAhead, format: DisplayFormat): string {
  const { range, nodes, worker } = lookAhead;
  const daysOff = listDaysOff(lookAhead).map(({ startDay, endDay }) =>
    format.formatDayRangeWithoutYear(startDay, endDay - 1),
  );
  return joinDetails([
    format.formatShortDayRange(range.firstDay, range.lastDay),
    formatCount(nodes.length, 'task'),
    daysOff.length === 0 ? null : `${worker === null ? 'no work' : 'away'} ${formatNameList(daysOff, Infinity)}`,
  ]);
}

/** Describes the first task after `range`, for a look-ahead with no tasks. */
export function describeNextWork({ project, range, isInScope }: LookAhead, format: DisplayFormat): string {
  const laterRange = { firstDay: range.lastDay + 1, lastDay: Infinity };
  const node = listUpcomingNodes(project, laterRange).find(({ task }) => isInScope(task));
  return node === undefined
    ? 'There is nothing left to do.'
    : `Next is ${node.task.name}, on ${format.formatDay(node.startDay)}.`;
}

/** Starts with the scope, because a long file name is truncated. */
export function getLookAheadTitle({ project, scope, name }: LookAhead): string {
  return scope.kind === 'all' ? `Look-ahead – ${project.name}` : `Look-ahead – ${name} – ${project.name}`;
}

export function writeLookAheadText(lookAhead: LookAhead, format: DisplayFormat): string {
  const { nodes } = lookAhead;
  const paragraphs = nodes.slice(0, MAX_MESSAGE_TASK_COUNT).map((node) => {
    const row = describeRow(lookAhead, node, format);
    return [row.name, joinDetails([row.dates, row.workers]), describeStatus(row)];
  });
  const omittedCount = nodes.length - paragraphs.length;
  if (omittedCount > 0) paragraphs.push([`And ${formatCount(omittedCount, 'more task')}, which the PDF lists.`]);
  return joinParagraphs([[getLookAheadTitle(lookAhead), describeLookAhead(lookAhead, format)], ...paragraphs]);
}

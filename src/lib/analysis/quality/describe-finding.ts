import { toEpochDay } from '../../calendar/epoch-day';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { describeFloat } from '../../explain/float-sentences';
import type { Link, ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { formatDuration } from '../../text/format-duration';
import { CONSTRAINT_LABELS, DEPENDENCY_LABELS } from '../../text/labels';
import { formatNameList } from '../../text/quantities';
import { getBaselineSpans } from '../baseline-variance';
import { getLinkCoverage } from '../link-coverage';
import { findHardConstraint } from './task-measures';

function describeMissingLinks(project: Project, { index }: ScheduledTask): string {
  const { hasPredecessor, hasSuccessor } = getLinkCoverage(getSchedule(project));
  if (hasPredecessor[index]) return 'No successor';
  return hasSuccessor[index] ? 'No predecessor' : 'No links';
}

function describeLags(project: Project, links: Link[]): string {
  return formatNameList(
    links.map(
      ({ dependency, predecessorIndex }) =>
        `${formatDuration(project, dependency.lagDays, dependency.isElapsed)} after ${project.tasks[predecessorIndex].name}`,
    ),
  );
}

function describeLinkTypes({ tasks }: Project, links: Link[]): string {
  return formatNameList(
    links.map(
      ({ dependency, predecessorIndex }) =>
        `${DEPENDENCY_LABELS[dependency.type]} from ${tasks[predecessorIndex].name}`,
    ),
  );
}

function describeHardConstraint({ task, startDay, finishDay }: ScheduledTask, format: DisplayFormat): string {
  if (task.pinnedDates !== null) return `Pinned to ${format.formatShortDayRange(startDay, finishDay)}`;
  const { type, date } = findHardConstraint(task)!;
  return `${CONSTRAINT_LABELS[type]} ${format.formatShortDay(toEpochDay(date))}`;
}

/** Returns the reason that the quality check `checkId` flags `node`, or else its dates. */
export function describeFinding(project: Project, checkId: string, node: ScheduledTask, format: DisplayFormat): string {
  const { task, index, incomingLinks, startDay, finishDay } = node;
  switch (checkId) {
    case 'missing-links':
      return describeMissingLinks(project, node);
    case 'leads':
      return describeLags(
        project,
        incomingLinks.filter(({ lagMinutes }) => lagMinutes < 0),
      );
    case 'lags':
      return describeLags(
        project,
        incomingLinks.filter(({ lagMinutes }) => lagMinutes > 0),
      );
    case 'finish-to-start-links':
      return describeLinkTypes(
        project,
        incomingLinks.filter(({ dependency }) => dependency.type !== 'FS'),
      );
    case 'hard-constraints':
      return describeHardConstraint(node, format);
    case 'high-float':
    case 'negative-float':
      return describeFloat(project, node)!;
    case 'long-durations':
      return formatDuration(project, task.durationDays, task.isElapsed);
    case 'missed-finishes':
    case 'baseline-execution': {
      const outcome = task.actualFinish === null ? 'not finished' : `finished ${format.formatShortDay(finishDay)}`;
      return `Due ${format.formatShortDay(getBaselineSpans(project)[index]!.finishDay)}, ${outcome}`;
    }
    default:
      return format.formatShortDayRange(startDay, finishDay);
  }
}

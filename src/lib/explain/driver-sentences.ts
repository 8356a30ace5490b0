import { toDays } from '../calendar/durations';
import { toEpochDay } from '../calendar/epoch-day';
import { getStartDay } from '../calendar/instant';
import { END_OF_DAY } from '../model/calendars';
import { getTask } from '../model/outline';
import type { ConstraintType, DatedConstraint, Project } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import { formatDuration } from '../text/format-duration';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../schedule/types';
import type { DriverStep } from './driver-chain';

const CONSTRAINT_PHRASES: Record<ConstraintType, string> = {
  ASAP: 'starts as soon as possible',
  ALAP: 'starts as late as possible',
  SNET: 'is set to start no earlier than',
  SNLT: 'is set to start no later than',
  FNET: 'is set to finish no earlier than',
  FNLT: 'is set to finish no later than',
  MSO: 'must start on',
  MFO: 'must finish on',
};

/** Starts a sentence with `phrase`, whose subject is the step's task or the summary that `owner` names. */
function formatSentence(node: ScheduledTask, owner: ScheduledTask, phrase: string): string {
  if (owner !== node) return `Its summary ${owner.task.name} ${phrase}`;
  const sentence = phrase.startsWith('is ') ? phrase.slice('is '.length) : phrase;
  return sentence[0].toUpperCase() + sentence.slice(1);
}

function getConstraintPhrase({ type, date }: DatedConstraint, format: DisplayFormat): string {
  return `${CONSTRAINT_PHRASES[type]} ${format.formatDay(toEpochDay(date))}`;
}

function getPinPhrase(node: ScheduledTask, owner: ScheduledTask, format: DisplayFormat): string {
  if (owner !== node) return `is pinned to start ${format.formatDay(owner.startDay)}`;
  return `is pinned to ${format.formatDayRange(node.startDay, node.finishDay)}, so links do not move it`;
}

/** Returns the lag that `link` applies: none where it bypasses an inactive task. */
function getLagDays({ lagMinutes, dependency }: Link): number {
  return lagMinutes === 0 ? 0 : dependency.lagDays;
}

function getLinkPhrase(project: Project, link: Link, format: DisplayFormat): string {
  const { dependency, isFromFinish, isToFinish, isElapsed } = link;
  const { task, startDay, finishDay } = getSchedule(project).tasks[link.predecessorIndex];
  const lagDays = getLagDays(link);
  const isDone = (isFromFinish ? task.actualFinish : task.actualStart) !== null;
  const predecessorVerb = (isFromFinish ? 'end' : 'start') + (isDone ? 'ed' : 's');
  const subject = `${task.name}, which ${predecessorVerb} ${format.formatDay(isFromFinish ? finishDay : startDay)}`;
  const lag =
    lagDays === 0 ? '' : `, ${lagDays > 0 ? 'plus' : 'less'} ${formatDuration(project, Math.abs(lagDays), isElapsed)}`;
  const linkedTask = getTask(project, dependency.predecessorId);
  const bypass = linkedTask.id === task.id ? '' : `, because ${linkedTask.name} is inactive`;
  return `${isToFinish ? 'cannot end before' : 'waits for'} ${subject}${lag}${bypass}`;
}

function formatLinkLabel(project: Project, link: Link): string {
  const { isFromFinish, isToFinish } = link;
  const { name } = project.tasks[link.predecessorIndex];
  const verb = isToFinish ? 'Ends' : 'Starts';
  const event = `${name} ${isFromFinish ? 'ends' : 'starts'}`;
  const lagDays = getLagDays(link);
  const lag = formatDuration(project, Math.abs(lagDays), link.isElapsed);
  const isFinishToStart = isFromFinish && !isToFinish;
  if (lagDays < 0) return `${verb} ${lag} before ${event}`;
  if (lagDays > 0) return `${verb} ${lag} after ${isFinishToStart ? name : event}`;
  if (isFinishToStart) return `Starts after ${name}`;
  return isFromFinish === isToFinish ? `${verb} with ${name}` : `Ends when ${event}`;
}

function describeRemainingWork(
  project: Project,
  { task, resumeInstant }: ScheduledTask,
  format: DisplayFormat,
): string {
  const days = formatDuration(project, task.remainingWork!.days, task.isElapsed);
  return `Has ${days} left, from ${format.formatDay(getStartDay(resumeInstant))}`;
}

function describeSpan({ task, parent }: ScheduledTask): string {
  if (task.spanKind === 'links') return 'Spans the tasks that it is linked to';
  return parent === null ? 'Spans the whole project' : `Spans its summary ${parent.task.name}`;
}

function describeActualDates(project: Project, { node, isFinish }: DriverStep, format: DisplayFormat): string {
  const finishText = format.formatDay(node.finishDay);
  if (node.task.actualFinish !== null && (isFinish || node.durationMinutes === 0)) return `Finished ${finishText}`;
  const startSentence = `Started ${format.formatDay(node.startDay)}`;
  if (node.task.actualFinish !== null) return `${startSentence} and finished ${finishText}`;
  return isFinish
    ? `${startSentence} and takes ${formatDuration(project, node.task.durationDays, node.task.isElapsed)}`
    : startSentence;
}

/** Returns a sentence such as "Waits for Inspection, which ends Fri 12 Mar". */
export function describeDriverStep(project: Project, step: DriverStep, format: DisplayFormat): string {
  const { node, isFinish, driver } = step;
  switch (driver.kind) {
    case 'link':
      return formatSentence(
        node,
        getSchedule(project).tasks[driver.successorIndex],
        getLinkPhrase(project, driver, format),
      );
    case 'constraint':
      return formatSentence(node, driver.owner, getConstraintPhrase(driver.constraint, format));
    case 'pinned':
      return formatSentence(node, driver.owner, getPinPhrase(node, driver.owner, format));
    case 'remaining-work':
      return describeRemainingWork(project, node, format);
    case 'span':
      return describeSpan(node);
    case 'child':
      return `${isFinish ? 'Ends with its last' : 'Starts with its first'} task, ${driver.child.task.name}`;
    case 'project-start':
      return `Starts with the project, ${format.formatDay(toEpochDay(project.start))}`;
    case 'status-date': {
      const statusText = `${project.statusTime === END_OF_DAY ? 'the end of ' : ''}the status date, ${format.formatDay(toEpochDay(project.statusDate!))}`;
      return node.task.actualStart === null
        ? `Has not started, so it waits for ${statusText}`
        : `Its remaining work continues from ${statusText}`;
    }
    case 'leveling':
      return `Delayed ${formatDuration(project, toDays(project, node.levelingDelayMinutes))} by leveling`;
    case 'alap':
      return formatSentence(node, node, CONSTRAINT_PHRASES.ALAP);
    case 'actual':
      return describeActualDates(project, step, format);
  }
}

/** Returns a few words such as "Starts after Clear partitions". */
export function formatDriverStepLabel(project: Project, step: DriverStep, format: DisplayFormat): string {
  const { node, isFinish, driver } = step;
  switch (driver.kind) {
    case 'link':
      return formatLinkLabel(project, driver);
    case 'child':
      return `${isFinish ? 'Ends' : 'Starts'} with ${driver.child.task.name}`;
    case 'pinned':
      return driver.owner === node ? 'Pinned to its dates' : `Starts with ${driver.owner.task.name}`;
    case 'project-start':
      return 'Starts with the project';
    case 'status-date':
      return node.task.actualStart === null ? 'Waits for the status date' : 'Continues from the status date';
    case 'actual':
      return describeActualDates(project, { ...step, isFinish: node.task.actualFinish !== null }, format);
    default:
      return describeDriverStep(project, step, format);
  }
}

import { toEpochDay } from '../calendar/epoch-day';
import type { ConstraintType, Project, Task } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import { formatDays } from '../text/quantities';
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

function getConstraintPhrase({ constraintType, constraintDate }: Task, format: DisplayFormat): string {
  const phrase = CONSTRAINT_PHRASES[constraintType];
  return constraintDate === null ? phrase : `${phrase} ${format.formatDay(toEpochDay(constraintDate))}`;
}

function getLinkPhrase({ dependency, predecessor, isFromFinish, isToFinish }: Link, format: DisplayFormat): string {
  const { lagDays } = dependency;
  const isDone = (isFromFinish ? predecessor.task.actualFinish : predecessor.task.actualStart) !== null;
  const predecessorVerb = (isFromFinish ? 'end' : 'start') + (isDone ? 'ed' : 's');
  const day = format.formatDay(isFromFinish ? predecessor.finishDay : predecessor.startDay);
  const subject = `${predecessor.task.name}, which ${predecessorVerb} ${day}`;
  const lag = lagDays === 0 ? '' : `, ${lagDays > 0 ? 'plus' : 'less'} ${formatDays(Math.abs(lagDays))}`;
  return `${isToFinish ? 'cannot end before' : 'waits for'} ${subject}${lag}`;
}

function describeLinkBriefly({ dependency, predecessor, isFromFinish, isToFinish }: Link): string {
  const { name } = predecessor.task;
  const verb = isToFinish ? 'Ends' : 'Starts';
  const event = `${name} ${isFromFinish ? 'ends' : 'starts'}`;
  const { lagDays, type } = dependency;
  if (lagDays < 0) return `${verb} ${formatDays(-lagDays)} before ${event}`;
  if (lagDays > 0) return `${verb} ${formatDays(lagDays)} after ${type === 'FS' ? name : event}`;
  if (type === 'FS') return `Starts after ${name}`;
  return type === 'SF' ? `Ends when ${event}` : `${verb} with ${name}`;
}

function describeActualDates({ node, isFinish }: DriverStep, format: DisplayFormat): string {
  const finishText = format.formatDay(node.finishDay);
  if (node.task.actualFinish !== null && (isFinish || node.durationMinutes === 0)) return `Finished ${finishText}`;
  const startSentence = `Started ${format.formatDay(node.startDay)}`;
  if (node.task.actualFinish !== null) return `${startSentence} and finished ${finishText}`;
  return isFinish ? `${startSentence} and takes ${formatDays(node.task.durationDays)}` : startSentence;
}

/** Returns a sentence such as "Waits for Inspection, which ends Fri 12 Mar". */
export function describeDriverStep(project: Project, step: DriverStep, format: DisplayFormat): string {
  const { node, isFinish, driver } = step;
  switch (driver.kind) {
    case 'link':
      return formatSentence(node, driver.successor, getLinkPhrase(driver, format));
    case 'constraint':
      return formatSentence(node, driver.owner, getConstraintPhrase(driver.owner.task, format));
    case 'child':
      return `${isFinish ? 'Ends with its last' : 'Starts with its first'} task, ${driver.child.task.name}`;
    case 'project-start':
      return `Starts with the project, ${format.formatDay(toEpochDay(project.start))}`;
    case 'status-date': {
      const statusText = `the status date, ${format.formatDay(toEpochDay(project.statusDate!))}`;
      return node.task.actualStart === null
        ? `Has not started, so it waits for ${statusText}`
        : `Its remaining work continues from ${statusText}`;
    }
    case 'leveling':
      return `Delayed ${formatDays(getSchedule(project).workingTime.toDays(node.levelingDelayMinutes))} by leveling`;
    case 'alap':
      return formatSentence(node, node, CONSTRAINT_PHRASES.ALAP);
    case 'actual':
      return describeActualDates(step, format);
  }
}

/** Returns a few words such as "Starts after Clear partitions". */
export function describeDriverStepBriefly(project: Project, step: DriverStep, format: DisplayFormat): string {
  const { node, isFinish, driver } = step;
  switch (driver.kind) {
    case 'link':
      return describeLinkBriefly(driver);
    case 'child':
      return `${isFinish ? 'Ends' : 'Starts'} with ${driver.child.task.name}`;
    case 'project-start':
      return 'Starts with the project';
    case 'status-date':
      return node.task.actualStart === null ? 'Waits for the status date' : 'Continues from the status date';
    case 'actual':
      return describeActualDates({ ...step, isFinish: node.task.actualFinish !== null }, format);
    default:
      return describeDriverStep(project, step, format);
  }
}

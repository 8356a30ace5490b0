import type { Instant } from '../calendar/instant';
import type { Schedule, ScheduledTask } from '../schedule/types';
import { isDue } from './due-tasks';
import type { Answer } from './update-draft';

export interface ResolvedAnswer {
  answer: Answer;
  /** For a default answer other than "As planned", the delayed task that this one waits for. */
  blocker: ScheduledTask | null;
}

/** The delayed tasks that keep one task from starting, and from finishing, by the cutoff as it was planned to. */
interface Blockers {
  start: ScheduledTask | null;
  finish: ScheduledTask | null;
}

const NO_BLOCKERS: Blockers = { start: null, finish: null };
const AS_PLANNED: ResolvedAnswer = { answer: { kind: 'as-planned' }, blocker: null };

/** Returns `node` as the blocker of its start and finish, where `answer` does not record them. */
function getOwnBlockers(node: ScheduledTask, answer: Answer, cutoff: Instant): Blockers {
  if (answer.kind === 'as-planned') return NO_BLOCKERS;
  const { actualStart, actualFinish } = answer.kind === 'form' ? answer.fields : node.task;
  const isStarted = answer.kind === 'days-left' || actualStart !== null;
  const isFinished = answer.kind === 'days-left' ? answer.daysLeft === 0 : actualFinish !== null;
  return { start: isStarted ? null : node, finish: isFinished || node.finishInstant > cutoff ? null : node };
}

function getLinkBlockers({ graph }: Schedule, node: ScheduledTask, blockersByIndex: Blockers[]): Blockers {
  const blockers: Blockers = { start: node.parent && blockersByIndex[node.parent.index].start, finish: null };
  for (const { predecessorIndex, isFromFinish, isToFinish } of graph.drivingLinks[node.index]) {
    blockers[isToFinish ? 'finish' : 'start'] ??= blockersByIndex[predecessorIndex][isFromFinish ? 'finish' : 'start'];
  }
  return blockers;
}

function getDefaultAnswer(node: ScheduledTask, { start, finish }: Blockers, cutoff: Instant): ResolvedAnswer {
  const { actualStart, durationDays, pinnedDates } = node.task;
  if (pinnedDates !== null) return AS_PLANNED;
  if (start !== null && actualStart === null) return { answer: { kind: 'no-progress' }, blocker: start };
  if (finish === null || node.finishInstant > cutoff) return AS_PLANNED;
  if (durationDays === 0) return { answer: { kind: 'no-progress' }, blocker: finish };
  // Any remaining work keeps the task unfinished, and its link then sets the finish.
  return { answer: { kind: 'days-left', daysLeft: Math.min(1, durationDays) }, blocker: finish };
}

/**
 * Returns the answer of each due task, by task index. The default is "As planned", except for work that waits for a
 * delayed task: recording that as finished would override the link.
 */
export function resolveAnswers(
  schedule: Schedule,
  answers: Partial<Record<string, Answer>>,
  cutoff: Instant,
): Map<number, ResolvedAnswer> {
  const resolvedAnswers = new Map<number, ResolvedAnswer>();
  const blockersByIndex = new Array<Blockers>(schedule.tasks.length).fill(NO_BLOCKERS);
  for (const { kind, taskIndex } of schedule.graph.steps) {
    const node = schedule.tasks[taskIndex];
    if (kind === 'bound') {
      blockersByIndex[taskIndex] = getLinkBlockers(schedule, node, blockersByIndex);
    } else if (kind === 'roll-up') {
      const blockedChild = node.children.find(({ index }) => blockersByIndex[index].finish !== null);
      blockersByIndex[taskIndex] = {
        start: node.driver.kind === 'child' ? blockersByIndex[node.driver.child.index].start : null,
        finish: blockedChild === undefined ? null : blockersByIndex[blockedChild.index].finish,
      };
    } else if (isDue(node, cutoff)) {
      const answer = answers[node.task.id];
      const resolved =
        answer === undefined
          ? getDefaultAnswer(node, getLinkBlockers(schedule, node, blockersByIndex), cutoff)
          : { answer, blocker: null };
      resolvedAnswers.set(taskIndex, resolved);
      blockersByIndex[taskIndex] = getOwnBlockers(node, resolved.answer, cutoff);
    }
  }
  return resolvedAnswers;
}

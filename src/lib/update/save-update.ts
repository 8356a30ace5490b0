import { getSlipDays } from '../analysis/baseline-variance';
import { listFinishDrivers } from '../analysis/finish-cause';
import { listFinishCauses } from '../analysis/slip-causes';
import { getTaskIndex } from '../model/outline';
import type { IdGenerator, LogEntry, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Schedule, ScheduledTask } from '../schedule/types';
import { applyAnswers } from './apply-answers';
import { resolveAnswers } from './default-answers';
import { isDue } from './due-tasks';
import { recordHistory } from './record-history';
import { getDraftCutoff, NO_EXPLANATION, type Answer, type UpdateDraft } from './update-draft';

export interface UpdateStamp {
  createId: IdGenerator;
  timestamp: string;
}

/** Returns `project` with the progress and status date of `draft`, and without its log entries and history record. */
export function previewUpdate(project: Project, draft: UpdateDraft): Project {
  return applyAnswers(project, resolveAnswers(getSchedule(project), draft.answers, getDraftCutoff(draft)), draft);
}

/** Returns the working days, on its own calendar, by which `node` finishes later in `updatedSchedule`. */
export function getTaskSlipDays(node: ScheduledTask, updatedSchedule: Schedule): number {
  return getSlipDays(node.timing.workingTime, node.finishDay, updatedSchedule.tasks[node.index].finishDay);
}

/** Returns whether the user's `answer` reports a delay, for which the log gets an entry. */
export function isDelayAnswer(answer: Answer | undefined, slipDays: number): boolean {
  return answer !== undefined && answer.kind !== 'as-planned' && slipDays > 0;
}

/** Returns the first of `delayedNodes` on the path that sets the new finish or else the one that slipped most. */
function findFinishDelayTask(delayedNodes: ScheduledTask[], after: Schedule): ScheduledTask {
  const nodesByIndex = new Map(delayedNodes.map((node) => [node.index, node]));
  const driver = listFinishDrivers(after).find(({ index }) => nodesByIndex.has(index));
  if (driver !== undefined) return nodesByIndex.get(driver.index)!;
  return delayedNodes.reduce((worst, node) =>
    getTaskSlipDays(node, after) > getTaskSlipDays(worst, after) ? node : worst,
  );
}

/**
 * Divides the days that the finish lost among `delayedNodes`, by task ID. Each task on the driving path gets what it
 * adds to the delay that reaches it, so parallel delays do not add up. The rest goes to the task with the most days.
 */
function divideLostDays(project: Project, updatedProject: Project, delayedNodes: ScheduledTask[]): Map<string, number> {
  const before = getSchedule(project);
  const after = getSchedule(updatedProject);
  const totalDays = Math.max(0, getSlipDays(before.workingTime, before.finishDay, after.finishDay));
  const delayedIds = new Set(delayedNodes.map(({ task }) => task.id));
  const getPreviousSpan = (taskId: string): ScheduledTask => before.tasks[getTaskIndex(project, taskId)];
  const daysById = new Map<string, number>();
  let remainingDays = totalDays;
  for (const { source, days } of listFinishCauses(updatedProject, getPreviousSpan, totalDays, 1)) {
    if (source.kind !== 'task' || !delayedIds.has(source.taskId)) continue;
    daysById.set(source.taskId, days);
    remainingDays -= days;
  }
  const [largestCauseId = findFinishDelayTask(delayedNodes, after).task.id] = daysById.keys();
  return daysById.set(largestCauseId, (daysById.get(largestCauseId) ?? 0) + remainingDays);
}

function createDelayEntries(
  project: Project,
  updatedProject: Project,
  draft: UpdateDraft,
  stamp: UpdateStamp,
): LogEntry[] {
  const before = getSchedule(project);
  const after = getSchedule(updatedProject);
  const cutoff = getDraftCutoff(draft);
  const delayedNodes = before.tasks
    .filter((node) => node.task.id in draft.answers && isDue(node, cutoff))
    .filter((node) => isDelayAnswer(draft.answers[node.task.id], getTaskSlipDays(node, after)));
  if (delayedNodes.length === 0) return [];
  const lostDaysById = divideLostDays(project, updatedProject, delayedNodes);
  return delayedNodes.map((node) => {
    const { reason, note } = draft.explanations[node.task.id] ?? NO_EXPLANATION;
    return {
      id: stamp.createId(),
      date: draft.statusDate,
      taskId: node.task.id,
      taskName: node.task.name,
      reason,
      note: note.trim(),
      taskLostDays: getTaskSlipDays(node, after),
      projectLostDays: lostDaysById.get(node.task.id) ?? 0,
      updatedAt: stamp.timestamp,
    };
  });
}

/** Records the progress of `draft`, moves the status date, logs the delays and adds a history record. */
export function saveUpdate(project: Project, draft: UpdateDraft, stamp: UpdateStamp): Project {
  const updatedProject = previewUpdate(project, draft);
  const entries = createDelayEntries(project, updatedProject, draft, stamp);
  return recordHistory(updatedProject, draft.statusDate, [...project.log, ...entries]);
}

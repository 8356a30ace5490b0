import type { EpochDay } from '../../calendar/epoch-day';
import { addToGroup } from '../../collections';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import type { Project, Resource } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../schedule/types';
import { getSlipDays } from '../baseline-variance';
import { listLosses, type EditLosses } from './losses';
import { matchRecords, NO_MATCH } from './match-records';

/** An active task or milestone whose shown start or finish day changes. */
export interface TaskMove {
  before: ScheduledTask;
  after: ScheduledTask;
}

export interface AffectedResource {
  resource: Resource;
  moves: TaskMove[];
}

/** What an edit loses and moves. Every confirmation, toast and preview takes its facts from this. */
export interface EditImpact extends EditLosses {
  /** In outline order, milestones included. */
  moves: TaskMove[];
  previousFinishDay: EpochDay;
  finishDay: EpochDay;
  /** In working days of the project before the edit; negative when it finishes earlier. */
  finishDelayDays: number;
}

function listMoves(before: Project, after: Project): TaskMove[] {
  const previousNodes = getSchedule(before).tasks;
  const nodes = getSchedule(after).tasks;
  const moves: TaskMove[] = [];
  matchRecords(after.tasks, before.tasks, 'id').forEach((previousIndex, index) => {
    const node = nodes[index];
    if (previousIndex === NO_MATCH || node.isSummary || !node.isActive) return;
    const previous = previousNodes[previousIndex];
    if (previous.startDay !== node.startDay || previous.finishDay !== node.finishDay) {
      moves.push({ before: previous, after: node });
    }
  });
  return moves;
}

/** Compares a project before and after an edit. Records are matched by ID. */
export function getEditImpact(before: Project, after: Project): EditImpact {
  const { workingTime, finishDay: previousFinishDay } = getSchedule(before);
  const { finishDay } = getSchedule(after);
  return {
    before,
    after,
    losses: listLosses(before, after),
    moves: listMoves(before, after),
    previousFinishDay,
    finishDay,
    finishDelayDays: getSlipDays(workingTime, previousFinishDay, finishDay),
  };
}

/** Returns the resources assigned to the tasks that move, in the order of their first such task. */
export function listAffectedResources({ after, moves }: EditImpact): AffectedResource[] {
  const movesByResourceId = new Map<string, TaskMove[]>();
  for (const move of moves) {
    for (const { resourceId } of getTaskAssignments(after, move.after.task.id)) {
      addToGroup(movesByResourceId, resourceId, move);
    }
  }
  return [...movesByResourceId].map(([id, resourceMoves]) => ({
    resource: getResource(after, id),
    moves: resourceMoves,
  }));
}

import { toDays } from '../calendar/durations';
import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { getFinishDay, toStoredDate, type Instant } from '../calendar/instant';
import { getWorkingDays } from '../calendar/working-days';
import { validateRecord } from '../edits/edit-error';
import { getUnfinishedProgress, suggestPercent } from '../edits/progress';
import { recordTaskAsPlanned } from '../edits/record-as-planned';
import { setStatusDate } from '../edits/status-date';
import { getTaskAssignments } from '../model/assignment-index';
import { getTask } from '../model/outline';
import { taskSchema } from '../model/task-schema';
import type { Assignment, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countTaskMinutes } from '../schedule/days-left';
import { isFinishSpanned } from '../schedule/spanning-tasks';
import type { ScheduledTask } from '../schedule/types';
import type { ResolvedAnswer } from './default-answers';
import { getDraftCutoff, type Answer, type UpdateDate } from './update-draft';

/** Returns the days that the plan leaves after `cutoff`, or 1 for a task that should have finished. */
export function getInitialDaysLeft(project: Project, node: ScheduledTask, cutoff: Instant): number {
  const minutes = countTaskMinutes(node, Math.max(cutoff, node.resumeInstant), node.finishInstant);
  return toDays(project, minutes, node.task.isElapsed) || 1;
}

/** With no days left, the task finished on its last working day before `cutoff`. */
function recordDaysLeft(project: Project, node: ScheduledTask, daysLeft: number, cutoff: Instant): Task {
  const { task, startInstant, startDay } = node;
  const actualStart = task.actualStart ?? toStoredDate(startInstant, startDay);
  if (daysLeft === 0) {
    const workingDays = getWorkingDays(node.timing.workingTime);
    const lastDay = workingDays.getDay(workingDays.getIndex(getFinishDay(cutoff) + 1) - 1);
    const actualFinish = toIsoDate(Math.max(startDay, lastDay));
    const progressBeforeDone = getUnfinishedProgress(task);
    return { ...task, percentComplete: 100, actualStart, actualFinish, remainingWork: null, progressBeforeDone };
  }
  const workedMinutes = countTaskMinutes(node, startInstant, cutoff);
  return {
    ...task,
    actualStart,
    percentComplete: suggestPercent(project, node, { daysLeft, workedMinutes, cutoff }),
    remainingWork: { days: daysLeft, from: toStoredDate(cutoff) },
  };
}

function applyAnswer(project: Project, node: ScheduledTask, answer: Answer, cutoff: Instant): Task {
  switch (answer.kind) {
    case 'as-planned':
      return recordTaskAsPlanned(project, node, cutoff);
    case 'no-progress':
      return node.task;
    case 'days-left':
      return validateRecord(taskSchema, recordDaysLeft(project, node, answer.daysLeft, cutoff));
    case 'form':
      return validateRecord(taskSchema, { ...node.task, ...answer.fields });
  }
}

function applyActualCosts(assignments: Assignment[], answers: Map<number, ResolvedAnswer>): Assignment[] {
  const costsById = new Map<string, number | null>();
  for (const { answer } of answers.values()) {
    if (answer.kind === 'form') Object.entries(answer.actualCosts).forEach(([id, cost]) => costsById.set(id, cost));
  }
  if (costsById.size === 0) return assignments;
  return assignments.map((assignment) => {
    const actualCost = costsById.get(assignment.id);
    return actualCost === undefined ? assignment : { ...assignment, actualCost };
  });
}

/** Records each spanning task as planned, with the later start or finish that the work around it now gives it. */
function recordSpanningTasks(project: Project, updatedProject: Project, cutoff: Instant): Project {
  const { tasks: nodes, graph } = getSchedule(project);
  const updatedSchedule = getSchedule(updatedProject);
  const tasks = updatedProject.tasks.slice();
  for (const index of graph.spanningIndexes) {
    const node = nodes[index];
    const updatedNode = updatedSchedule.tasks[index];
    const isStartDelayed = countTaskMinutes(node, cutoff, updatedNode.startInstant) > 0;
    if (isStartDelayed) continue;
    const isExtended =
      isFinishSpanned(updatedSchedule, updatedNode) &&
      node.timing.workingTime.countMinutes(cutoff, updatedNode.finishInstant) > 0;
    const { finishInstant, finishDay } = isExtended ? updatedNode : node;
    tasks[index] = recordTaskAsPlanned(project, { ...node, finishInstant, finishDay }, cutoff);
  }
  // An unchanged project keeps the schedule that was just calculated.
  const isChanged = graph.spanningIndexes.some((index) => tasks[index] !== updatedProject.tasks[index]);
  return isChanged ? { ...updatedProject, tasks } : updatedProject;
}

/** Returns the task of `node` with the actual dates of `answeredTask`, or null when none of them is after its schedule. */
function findLateActuals({ task, startDay, finishDay }: ScheduledTask, answeredTask: Task): Task | null {
  const { actualStart, actualFinish } = answeredTask;
  const isLateStart = actualStart !== null && toEpochDay(actualStart) > startDay;
  if (actualFinish === null) return isLateStart ? { ...task, actualStart } : null;
  return isLateStart || toEpochDay(actualFinish) > finishDay ? answeredTask : null;
}

/** Returns the tasks with `answers` recorded. Work that follows a late actual date is recorded on its later dates. */
function recordAnswers(project: Project, answers: Map<number, ResolvedAnswer>, cutoff: Instant): Task[] {
  const nodes = getSchedule(project).tasks;
  const tasks = project.tasks.slice();
  const lateTasks = new Map<number, Task>();
  for (const [index, { answer }] of answers) {
    tasks[index] = applyAnswer(project, nodes[index], answer, cutoff);
    const lateTask = answer.kind === 'as-planned' ? null : findLateActuals(nodes[index], tasks[index]);
    if (lateTask !== null) lateTasks.set(index, lateTask);
  }
  if (lateTasks.size === 0) return tasks;

  const delayedProject = { ...project, tasks: project.tasks.map((task, index) => lateTasks.get(index) ?? task) };
  const delayedNodes = getSchedule(delayedProject).tasks;
  for (const [index, { answer }] of answers) {
    const node = delayedNodes[index];
    // Days left say that the task started by the cutoff, even where its links now put it later.
    const isDelayed = answer.kind === 'as-planned' || (answer.kind === 'days-left' && node.startInstant < cutoff);
    if (isDelayed && !lateTasks.has(index)) tasks[index] = applyAnswer(project, node, answer, cutoff);
  }
  return tasks;
}

/** Records `answers`, which are by task index, and moves the status date to `date`. */
export function applyAnswers(project: Project, answers: Map<number, ResolvedAnswer>, date: UpdateDate): Project {
  const cutoff = getDraftCutoff(date);
  const { graph } = getSchedule(project);
  const tasks = recordAnswers(project, answers, cutoff);
  const assignments = applyActualCosts(project.assignments, answers);
  const updatedProject = setStatusDate({ ...project, tasks, assignments }, date.statusDate, date.statusTime);
  return graph.spanningIndexes.length === 0 ? updatedProject : recordSpanningTasks(project, updatedProject, cutoff);
}

/** Returns the answer that gives a task of `project` the progress, costs and notes that it has in `editedProject`. */
export function createFormAnswer(project: Project, editedProject: Project, taskId: string): Answer {
  const savedTask = getTask(project, taskId);
  const { percentComplete, actualStart, actualFinish, remainingWork, progressBeforeDone, actualFixedCost, notes } =
    getTask(editedProject, taskId);
  const savedCosts = new Map(getTaskAssignments(project, taskId).map(({ id, actualCost }) => [id, actualCost]));
  const changedAssignments = getTaskAssignments(editedProject, taskId).filter(
    ({ id, actualCost }) => actualCost !== savedCosts.get(id),
  );
  return {
    kind: 'form',
    fields: {
      percentComplete,
      actualStart,
      actualFinish,
      remainingWork,
      progressBeforeDone,
      ...(actualFixedCost !== savedTask.actualFixedCost && { actualFixedCost }),
      ...(notes !== savedTask.notes && { notes }),
    },
    actualCosts: Object.fromEntries(changedAssignments.map(({ id, actualCost }) => [id, actualCost])),
  };
}

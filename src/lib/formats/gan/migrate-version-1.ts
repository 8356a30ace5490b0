import { toDays, toMinutes } from '../../calendar/durations';
import { createCalendar, createRulesFromDayLengths } from '../../model/calendars';
import { findIntegrityViolation } from '../../model/project-integrity';
import { findLimitViolation } from '../../model/project-limits';
import {
  createAssignment,
  createDependency,
  createProject,
  createResource,
  createTask,
  isUnstartedAlap,
} from '../../model/records';
import type { Project } from '../../model/types';
import { calculateSchedule } from '../../schedule/calculate-schedule';
import { createScenario } from '../../schedule/scenario';
import type { Schedule } from '../../schedule/types';
import { describeSchemaIssue } from '../shared/json-document';
import { refuseViolation, UnreadableFileError } from '../shared/unreadable-file-error';
import { version1Schema } from './version-1-schema';

/**
 * Version 1 added a leveling delay after the status date, and ignored it on started work. Version 2 counts it from the
 * links and constraints, so it grows by the time that the status date added.
 */
function rebaseLevelingDelays(project: Project, alapSchedule?: Schedule): Project {
  const scenario = createScenario(project);
  const { tasks, graph, workingTime, cutoffInstant } = scenario.network;
  for (const step of graph.steps) {
    const node = tasks[step.taskIndex];
    const { levelingDelayDays, actualStart } = node.task;
    const alapStart = isUnstartedAlap(node.task) ? alapSchedule?.tasks[node.index].startInstant : undefined;
    scenario.calculateStep(step, alapStart);
    if (levelingDelayDays === 0) continue;
    const boundInstant = node.timing.axis.getStartInstant(node.boundOffset);
    const addedMinutes = Math.max(0, workingTime.countMinutes(boundInstant, cutoffInstant));
    if (actualStart === null && addedMinutes === 0) continue;
    const delayMinutes = actualStart === null ? toMinutes(project, levelingDelayDays) + addedMinutes : 0;
    scenario.updateTask(node.index, { levelingDelayDays: toDays(project, delayMinutes) });
    scenario.calculateStep(step, alapStart);
  }
  return scenario.toProject();
}

export function migrateVersion1(content: unknown): Project {
  const result = version1Schema.safeParse(content);
  if (!result.success) throw new UnreadableFileError(describeSchemaIssue(result.error));
  const { calendar, tasks, dependencies, resources, assignments, baseline, ...fields } = result.data;
  const project = createProject({
    ...fields,
    hoursPerDay: calendar.hoursPerDay,
    calendars: [createCalendar(createRulesFromDayLengths(calendar))],
    tasks: tasks.map(createTask),
    dependencies: dependencies.map(createDependency),
    resources: resources.map(createResource),
    assignments: assignments.map(createAssignment),
    baselines: baseline === null ? [] : [{ id: 'baseline', name: 'Baseline', externalId: null, ...baseline }],
  });
  refuseViolation(findLimitViolation(project) ?? findIntegrityViolation(project));
  if (project.tasks.every(({ levelingDelayDays }) => levelingDelayDays === 0)) return project;
  // The first call gives the starts of the ALAP tasks, from which their successors' delays are counted.
  return rebaseLevelingDelays(project, calculateSchedule(rebaseLevelingDelays(project)));
}

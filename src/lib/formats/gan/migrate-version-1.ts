import { z } from 'zod';

import { toDays, toMinutes } from '../../calendar/durations';
import { createCalendar, createRulesFromDayLengths } from '../../model/calendars';
import { findIntegrityViolation } from '../../model/project-integrity';
import { findLimitViolation } from '../../model/project-limits';
import { projectFieldsSchema } from '../../model/project-schema';
import { hoursPerDaySchema, workingDaysSchema } from '../../model/calendar-schemas';
import { assignmentSchema, baselineSchema, dependencySchema, resourceSchema } from '../../model/record-schemas';
import { taskSchema } from '../../model/task-schema';
import { dateSchema } from '../../model/value-schemas';
import { createProject, createResource, isUnstartedAlap } from '../../model/records';
import type { Project } from '../../model/types';
import { calculateSchedule } from '../../schedule/calculate-schedule';
import { createScenario } from '../../schedule/scenario';
import type { Schedule } from '../../schedule/types';
import { describeSchemaIssue } from '../shared/json-document';
import { refuseViolation, UnreadableFileError } from '../shared/unreadable-file-error';

/** Version 1's tasks, links and assignments are version 2's with the newer fields at their defaults. */
const version1Schema = projectFieldsSchema
  .pick({
    id: true,
    originId: true,
    name: true,
    start: true,
    statusDate: true,
    isStatusDateApplied: true,
    currency: true,
    createdAt: true,
    updatedAt: true,
  })
  .extend({
    calendar: z.object({
      workingDays: workingDaysSchema,
      hoursPerDay: hoursPerDaySchema,
      weekdayHours: z.array(z.object({ weekday: z.int(), hours: hoursPerDaySchema })),
      holidays: z.array(dateSchema),
      exceptions: z.array(z.object({ date: dateSchema, hours: hoursPerDaySchema })),
    }),
    tasks: z.array(taskSchema),
    dependencies: z.array(dependencySchema),
    resources: z.array(
      resourceSchema.omit({ rateUnit: true, calendar: true, managesOwnLabor: true, externalId: true }),
    ),
    assignments: z.array(assignmentSchema),
    baseline: baselineSchema.pick({ savedAt: true, tasks: true }).nullable(),
  });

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
  const { calendar, resources, baseline, ...fields } = result.data;
  const project = createProject({
    ...fields,
    hoursPerDay: calendar.hoursPerDay,
    calendars: [createCalendar(createRulesFromDayLengths(calendar))],
    resources: resources.map(createResource),
    baselines: baseline === null ? [] : [{ id: 'baseline', name: 'Baseline', externalId: null, ...baseline }],
  });
  refuseViolation(findLimitViolation(project) ?? findIntegrityViolation(project));
  if (project.tasks.every(({ levelingDelayDays }) => levelingDelayDays === 0)) return project;
  // The first round finds where the ALAP tasks end up, which the delays after them count from.
  return rebaseLevelingDelays(project, calculateSchedule(rebaseLevelingDelays(project)));
}

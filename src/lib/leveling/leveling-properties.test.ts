import { ALL_FEATURES, buildRandomProject, type RandomProjectFeatures } from '@test/builders/random-project';
import fc from 'fast-check';

import type { Overload } from '../analysis/resource-load';
import { toEpochDay } from '../calendar/epoch-day';
import { replaceTaskFields } from '../edits/replace-task';
import { runJobSync } from '../jobs/job';
import { createAssignment, createResource } from '../model/records';
import type { Project } from '../model/types';
import { createSeededRandom } from '../seeded-random';
import { getDeadlineOffset, getLinkStartOffset, getStartCapOffset } from '../schedule/bounds';
import { getSchedule } from '../schedule/calculate-schedule';
import { levelProject, type LevelingResult } from './level-project';
import type { LevelingMode, LevelingOptions } from './types';

interface LevelingCase {
  project: Project;
  options: LevelingOptions;
  result: LevelingResult;
}

const CASE_COUNT = 60;
const MODES: LevelingMode[] = ['within-float', 'finish-may-move'];

function buildStaffedProject(seed: number, features: RandomProjectFeatures): Project {
  const project = buildRandomProject(seed, { ...features, maxTaskCount: 16 });
  const getRandom = createSeededRandom(seed + 1);
  const resources = [1, 1.5].map((maxUnits, index) => createResource({ id: `R${index}`, name: `R${index}`, maxUnits }));
  const tasks = project.tasks.map((task) =>
    task.type === 'task' && getRandom() < 0.05 ? { ...task, levelingDelayDays: 2 } : task,
  );
  const assignments = tasks
    .filter(({ type }) => type !== 'summary')
    .flatMap(({ id: taskId }) =>
      resources
        .filter(() => getRandom() < 0.5)
        .map(({ id: resourceId }) =>
          createAssignment({ id: `${taskId}-${resourceId}`, taskId, resourceId, units: getRandom() < 0.5 ? 0.5 : 1 }),
        ),
    );
  return { ...project, tasks, resources, assignments };
}

function createCases(features: RandomProjectFeatures, modes: LevelingMode[]): LevelingCase[] {
  const inputs = fc.sample(fc.tuple(fc.noBias(fc.nat()), fc.constantFrom(...modes)), { seed: 4, numRuns: CASE_COUNT });
  return inputs.map(([seed, mode]) => {
    const project = buildStaffedProject(seed, features);
    const options = { mode, resourceId: null };
    return { project, options, result: runJobSync(levelProject(project, options)) };
  });
}

/** Adds up each day separately, which is independent of how the app finds overloads. */
function listOverloadedDays(project: Project): string[] {
  const { tasks, workingTime, startDay, finishDay } = getSchedule(project);
  const overloadedDays: string[] = [];
  for (let day = project.statusDate === null ? startDay : toEpochDay(project.statusDate); day <= finishDay; day++) {
    for (const { id, maxUnits } of project.resources) {
      let work = 0;
      for (const { taskId, units } of project.assignments.filter(({ resourceId }) => resourceId === id)) {
        const { startOffset, finishOffset } = tasks.find(({ task }) => task.id === taskId)!;
        const overlapEnd = Math.min(finishOffset, workingTime.getDayEndOffset(day));
        work += units * Math.max(0, overlapEnd - Math.max(startOffset, workingTime.getDayStartOffset(day)));
      }
      if (work > maxUnits * workingTime.getDayMinutes(day)) overloadedDays.push(`${id} ${day}`);
    }
  }
  return overloadedDays.sort();
}

function listReportedDays(project: Project, overloads: Overload[]): string[] {
  const { workingTime } = getSchedule(project);
  return overloads
    .flatMap(({ resource, startDay, finishDay }) =>
      Array.from({ length: finishDay - startDay + 1 }, (_, index) => startDay + index)
        .filter((day) => workingTime.getDayMinutes(day) > 0)
        .map((day) => `${resource.id} ${day}`),
    )
    .sort();
}

/** Returns by how many minutes each unstarted task breaks each of its links, its constraint and its deadline. */
function measureViolations(project: Project): number[] {
  const { tasks, workingTime } = getSchedule(project);
  return tasks
    .filter(({ task }) => task.actualStart === null)
    .flatMap(({ task, startOffset, finishOffset, durationMinutes, incomingLinks, isSummary }) => [
      ...(isSummary ? [] : incomingLinks.map((link) => getLinkStartOffset(link, durationMinutes) - startOffset)),
      startOffset - getStartCapOffset(workingTime, task, durationMinutes),
      finishOffset - getDeadlineOffset(workingTime, task),
    ])
    .map((minutes) => Math.max(0, minutes));
}

describe('any leveled plan', () => {
  const cases = createCases(ALL_FEATURES, MODES);

  test('has no overload except those that it reports', () => {
    for (const { result } of cases) {
      expect(listOverloadedDays(result.project)).toEqual(listReportedDays(result.project, result.remainingOverloads));
    }
  });

  test('breaks no link, constraint or deadline further than it was broken', () => {
    for (const { project, result } of cases) {
      const violationsBefore = measureViolations(project);
      expect(measureViolations(result.project).filter((minutes, index) => minutes > violationsBefore[index])).toEqual(
        [],
      );
    }
  });

  test('leaves started work on its dates', () => {
    const getStartedDays = (project: Project) =>
      getSchedule(project).tasks.flatMap(({ task, startDay, finishDay }) =>
        task.actualStart ? [startDay, finishDay] : [],
      );

    for (const { project, result } of cases) expect(getStartedDays(result.project)).toEqual(getStartedDays(project));
  });

  test('keeps its finish when leveled within float', () => {
    for (const { project, result } of cases.filter(({ options }) => options.mode === 'within-float')) {
      expect(getSchedule(result.project).finishDay).toBeLessThanOrEqual(getSchedule(project).finishDay);
    }
  });

  test('is the same on a second run', () => {
    for (const { project, options, result } of cases.slice(0, 10)) {
      expect(runJobSync(levelProject({ ...project }, options)).project).toEqual(result.project);
    }
  });
});

describe('a plan with no constraints or progress, whose finish may move', () => {
  const cases = createCases({ ...ALL_FEATURES, hasConstraints: false, hasProgress: false }, ['finish-may-move']);

  test('has no overload left', () => {
    for (const { result } of cases) expect(listOverloadedDays(result.project)).toEqual([]);
  });

  test('is overloaded again without any one of its new delays', () => {
    for (const { result } of cases) {
      const delayedMoves = result.moves.filter(
        ({ before, after }) => before.task.levelingDelayDays === 0 && after.task.levelingDelayDays > 0,
      );
      for (const { after } of delayedMoves) {
        const undelayedProject = replaceTaskFields(result.project, after.task.id, { levelingDelayDays: 0 });
        expect(listOverloadedDays(undelayedProject)).not.toEqual([]);
      }
    }
  });
});

import {
  ALL_FEATURES,
  buildRandomProject,
  FULL_MODEL_FEATURES,
  type RandomProjectFeatures,
} from '@test/builders/random-project';
import fc from 'fast-check';

import { countOverloadedDays, getOverloads } from '../analysis/resource-load';
import { addDays, toEpochDay } from '../calendar/epoch-day';
import { replaceTaskFields } from '../edits/save-record';
import { runJobSync } from '../jobs/job';
import {
  createAssignment,
  createResource,
  isFinishConstraint,
  isLowerBoundConstraint,
  listDatedConstraints,
} from '../model/records';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getLinkOffset } from '../schedule/link-bounds';
import { getCutoffInstant } from '../schedule/reference-date';
import { createSeededRandom } from '../seeded-random';
import { levelProject, removeObsoleteDelays, type LevelingResult } from './level-project';
import type { LevelingMode, LevelingOptions } from './types';

interface LevelingCase {
  seed: number;
  project: Project;
  today: IsoDate;
  options: LevelingOptions;
  result: LevelingResult;
}

const CASE_COUNT = 60;
const MODES: LevelingMode[] = ['within-float', 'finish-may-move'];
const MOVABLE_FEATURES: RandomProjectFeatures = { ...ALL_FEATURES, hasConstraints: false, hasProgress: false };

/** Adds earlier delays, and two resources that no assignment exceeds alone. They take the calendars of the plan's own. */
function buildStaffedProject(seed: number, features: RandomProjectFeatures): Project {
  const project = buildRandomProject(seed, { ...features, maxTaskCount: 16 });
  const getRandom = createSeededRandom(seed + 1);
  const resources = [1, 1.5].map((maxUnits, index) =>
    createResource({
      id: `R${index}`,
      name: `R${index}`,
      maxUnits,
      calendar: project.resources[index]?.calendar ?? null,
    }),
  );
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
  const inputArbitrary = fc.tuple(fc.noBias(fc.nat()), fc.constantFrom(...modes), fc.constantFrom(0, 0, 3, 9));
  return fc.sample(inputArbitrary, { seed: 4, numRuns: CASE_COUNT }).map(([seed, mode, elapsedDays]) => {
    const project = buildStaffedProject(seed, features);
    const today = addDays(project.start, elapsedDays);
    const options = { mode, resourceId: null };
    return { seed, project, today, options, result: runJobSync(levelProject(project, today, options)) };
  });
}

function listFailingSeeds(cases: LevelingCase[], holds: (levelingCase: LevelingCase) => boolean): number[] {
  return cases.filter((levelingCase) => !holds(levelingCase)).map(({ seed }) => seed);
}

/** Returns by how much each unstarted task breaks each of its links, its constraints and its deadline. */
function measureViolations(project: Project): number[] {
  const schedule = getSchedule(project);
  const { drivingFlags, drivingLinks } = schedule.graph;
  return schedule.tasks
    .filter(({ task, index, isSummary }) => task.actualStart === null && drivingFlags[index] && !isSummary)
    .flatMap((node) => [
      ...drivingLinks[node.index].map(
        (link) => getLinkOffset(schedule, link, node) - (link.isToFinish ? node.finishOffset : node.startOffset),
      ),
      ...listDatedConstraints(node.task)
        .filter(({ type }) => !isLowerBoundConstraint(type))
        .map(({ type, date }) => (isFinishConstraint(type) ? node.finishDay : node.startDay) - toEpochDay(date)),
      node.task.deadline === null ? 0 : node.finishDay - toEpochDay(node.task.deadline),
    ])
    .map((amount) => Math.max(0, amount));
}

function listFixedDays(project: Project): number[] {
  const { tasks, graph } = getSchedule(project);
  return tasks
    .filter(({ task, index }) => graph.drivingFlags[index] && (task.actualStart !== null || task.pinnedDates !== null))
    .flatMap(({ startDay, finishDay }) => [startDay, finishDay]);
}

function listOverloadMeasures(project: Project, today: IsoDate): number[] {
  return project.resources.flatMap(({ id }) => {
    const overloads = getOverloads(project, today).filter(({ resource }) => resource.id === id);
    return [countOverloadedDays(overloads), Math.max(0, ...overloads.map(({ peakUnits }) => peakUnits))];
  });
}

function isNoGreater(values: number[], limits: number[]): boolean {
  return values.every((value, index) => value <= limits[index] + 1e-6);
}

describe.each([
  ['one calendar', ALL_FEATURES],
  ['the full model', FULL_MODEL_FEATURES],
])('a leveled plan with %s', (_, features) => {
  const cases = createCases(features, MODES);

  test.each<[string, (levelingCase: LevelingCase) => boolean]>([
    [
      'breaks no link, constraint or deadline further than it was broken',
      ({ project, result }) => isNoGreater(measureViolations(result.project), measureViolations(project)),
    ],
    [
      'keeps the dates of started and pinned work',
      ({ project, result }) => listFixedDays(result.project).join() === listFixedDays(project).join(),
    ],
    [
      'gives no resource more overloaded days or a higher peak',
      ({ project, today, result }) =>
        isNoGreater(listOverloadMeasures(result.project, today), listOverloadMeasures(project, today)),
    ],
    [
      'has no work moved to before the cutoff',
      ({ project, today, result }) =>
        result.moves.every(
          ({ before, after }) => after.startInstant >= Math.min(before.startInstant, getCutoffInstant(project, today)),
        ),
    ],
    [
      'keeps its finish when leveled within float',
      ({ project, options, result }) =>
        options.mode !== 'within-float' || getSchedule(result.project).finishDay <= getSchedule(project).finishDay,
    ],
    [
      'gains no overload when its obsolete delays are removed',
      ({ today, result: { project } }) =>
        isNoGreater(
          listOverloadMeasures(runJobSync(removeObsoleteDelays(project, today)), today),
          listOverloadMeasures(project, today),
        ),
    ],
  ])('%s', (_title, holds) => {
    expect(listFailingSeeds(cases, holds)).toEqual([]);
  });

  test('is the same on a second run', () => {
    for (const { project, today, options, result } of cases.slice(0, 10)) {
      expect(runJobSync(levelProject({ ...project }, today, options)).project).toEqual(result.project);
    }
  });
});

describe.each([
  ['one calendar', MOVABLE_FEATURES],
  [
    'several calendars',
    { ...MOVABLE_FEATURES, hasTaskCalendars: true, hasResources: true, hasElapsedTime: true, hasInactiveTasks: true },
  ],
])('a plan on %s with no constraints or progress, whose finish may move', (_, features) => {
  const cases = createCases(features, ['finish-may-move']);

  test('has no overload left', () => {
    expect(listFailingSeeds(cases, ({ result }) => result.remainingOverloads.length === 0)).toEqual([]);
  });

  test('is overloaded again without any one of its new delays', () => {
    const needsEachDelay = ({ today, result }: LevelingCase): boolean =>
      result.moves
        .filter(({ before, after }) => before.task.levelingDelayDays === 0 && after.task.levelingDelayDays > 0)
        .map(({ after }) => replaceTaskFields(result.project, after.task.id, { levelingDelayDays: 0 }))
        .every((undelayedProject) => getOverloads(undelayedProject, today).length > 0);

    expect(listFailingSeeds(cases, needsEachDelay)).toEqual([]);
  });
});

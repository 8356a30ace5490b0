import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { getDates, getScheduledTask } from '@test/builders/schedule-queries';

import { clearLeveling } from '../edits/leveling';
import { runJobSync } from '../jobs/job';
import type { Project } from '../model/types';
import { DEFAULT_LEVELING_OPTIONS, levelProject } from './level-project';
import { describeOverloadCause } from './overload-cause';
import type { LevelingOptions } from './types';

const WITHIN_FLOAT = { mode: 'within-float' } as const;
const STARTED = { actualStart: '2027-01-04', percentComplete: 10 };

/** By default, tasks A and B both need all of the resource R. */
function buildSharedProject(spec: ProjectSpec): Project {
  const assignments: ProjectSpec['assignments'] = [
    ['A', 'R'],
    ['B', 'R'],
  ];
  return buildProject({ resources: { R: {} }, assignments, ...spec });
}

function runLeveling(project: Project, changes: Partial<LevelingOptions> = {}) {
  const options = { ...DEFAULT_LEVELING_OPTIONS, ...changes };
  const result = runJobSync(levelProject(project, options));
  const delayedTasks = result.project.tasks.filter(({ levelingDelayDays }) => levelingDelayDays > 0);
  return {
    ...result,
    delays: Object.fromEntries(delayedTasks.map(({ id, levelingDelayDays }) => [id, levelingDelayDays])),
    causes: result.remainingOverloads.map((overload) => describeOverloadCause(result.project, overload, options)),
  };
}

describe('the task that is delayed', () => {
  test.each<[string, ProjectSpec, Record<string, number>]>([
    ['has float', { tasks: { A: 2, B: 3, C: 4 }, dependencies: [['B', 'C']] }, { A: 3 }],
    ['has not started', { tasks: { A: 2, B: { durationDays: 3, ...STARTED } } }, { A: 3 }],
    [
      'has no fixed date',
      { tasks: { A: 2, B: { durationDays: 3, constraintType: 'MSO', constraintDate: '2027-01-05' } } },
      { A: 4 },
    ],
    ['has no deadline', { tasks: { A: 2, B: { durationDays: 3, deadline: '2027-01-07' } } }, { A: 3 }],
    [
      'is not under a summary that must finish',
      { tasks: { A: 2, S: { constraintType: 'FNLT', constraintDate: '2027-01-06', children: { B: 3 } } } },
      { A: 3 },
    ],
    [
      'does not stretch started work through an FF link',
      { tasks: { A: 2, B: 3, C: { durationDays: 3, ...STARTED } }, dependencies: [['B', 'C', 'FF']] },
      { A: 3 },
    ],
    ['waits for the end of a part-day task', { tasks: { A: { durationDays: 1.5, ...STARTED }, B: 2 } }, { B: 1.5 }],
    [
      'counts a short weekday by its hours',
      { tasks: { A: { durationDays: 4.5, ...STARTED }, B: 1 }, calendar: { weekdayHours: [{ weekday: 5, hours: 4 }] } },
      { B: 4.5 },
    ],
    [
      'is delayed from the status date',
      { tasks: { A: { durationDays: 10, ...STARTED }, B: 2 }, statusDate: '2027-01-06' },
      { B: 9 },
    ],
  ])('%s', (_, spec, expectedDelays) => {
    const { delays, remainingOverloads } = runLeveling(buildSharedProject(spec));

    expect(delays).toEqual(expectedDelays);
    expect(remainingOverloads).toEqual([]);
  });
});

describe('nothing moves', () => {
  test.each<[string, ProjectSpec]>([
    ['without an overload', { tasks: { A: 2, B: 2 }, dependencies: [['A', 'B']] }],
    ['when two half-day tasks share a day', { tasks: { A: 0.5, B: 0.5 } }],
    [
      'for an overload before the status date',
      { tasks: { A: 2, B: 2 }, statusDate: '2027-01-11', isStatusDateApplied: false },
    ],
    ['for a resource with no capacity', { tasks: { A: 2, B: 2 }, resources: { R: { maxUnits: 0 } } }],
  ])('%s', (_, spec) => {
    const project = buildSharedProject(spec);

    expect(runLeveling(project).project).toBe(project);
  });
});

describe('a remaining overload is named', () => {
  const FIXED = { durationDays: 2, constraintType: 'MSO', constraintDate: '2027-01-04' } as const;
  const DUE = { durationDays: 2, deadline: '2027-01-05' };
  const LATE = { durationDays: 2, constraintType: 'ALAP' } as const;

  test.each<[ProjectSpec['tasks'], Partial<LevelingOptions>, string]>([
    [{ A: 2, B: 2 }, WITHIN_FLOAT, 'Not enough float to move A and B'],
    [{ A: STARTED, B: STARTED }, {}, 'Work has started on A and B'],
    [{ A: FIXED, B: FIXED }, {}, 'A constraint fixes the dates of A and B'],
    [{ A: DUE, B: DUE }, {}, 'Moving A and B would run into a constraint, a deadline or started work'],
    [{ A: LATE, B: LATE }, {}, 'A is set to run as late as possible'],
  ])('case %#', (tasks, options, expectedCause) => {
    expect(runLeveling(buildSharedProject({ tasks }), options)).toMatchObject({ moves: [], causes: [expectedCause] });
  });
});

test('an assignment that alone exceeds the resource gets it to itself', () => {
  const assignments: ProjectSpec['assignments'] = [
    ['A', 'R', { units: 2 }],
    ['B', 'R'],
  ];

  const { moves, causes } = runLeveling(buildSharedProject({ tasks: { A: 2, B: 3 }, assignments }));

  expect(moves).toHaveLength(1);
  expect(causes).toEqual(['A alone needs more than is available']);
});

test('within float, a task uses its float and the finish stays', () => {
  const { project, remainingOverloads } = runLeveling(
    buildSharedProject({ tasks: { A: 2, B: 3, C: 5 } }),
    WITHIN_FLOAT,
  );

  expect(remainingOverloads).toEqual([]);
  expect(getScheduledTask(project, 'C').isCritical).toBe(true);
});

test('a successor of a linked summary moves without a delay of its own', () => {
  const tasks = { A: { durationDays: 3, ...STARTED }, S: { children: { B: 2 } }, C: 1 };

  const { project, delays } = runLeveling(buildSharedProject({ tasks, dependencies: [['S', 'C', 'FS', 1]] }));

  expect(delays).toEqual({ B: 3 });
  expect(getDates(project, 'C')).toEqual(['2027-01-12', '2027-01-12']);
});

test('an SS successor of a summary stays while another child keeps the start', () => {
  const tasks = { A: { durationDays: 3, ...STARTED }, S: { children: { B: 2, D: 2 } }, C: 1 };

  const { moves } = runLeveling(buildSharedProject({ tasks, dependencies: [['S', 'C', 'SS']] }));

  expect(moves.map(({ after }) => after.task.id)).toEqual(['B']);
});

test('an ALAP task ends up after the tasks that it competes with', () => {
  const tasks = { A: 5, B: 5, C: { durationDays: 2, constraintType: 'ALAP' } } as const;
  const assignments = Object.keys(tasks).map((taskId): [string, string] => [taskId, 'R']);

  const { project, remainingOverloads } = runLeveling(buildSharedProject({ tasks, assignments }));

  expect(remainingOverloads).toEqual([]);
  expect(getDates(project, 'C')).toEqual(['2027-01-18', '2027-01-19']);
});

describe('earlier delays', () => {
  test('shrink when a predecessor is delayed', () => {
    const tasks = { A: { durationDays: 2, ...STARTED }, B: 1, C: { durationDays: 1, levelingDelayDays: 5 } };

    expect(runLeveling(buildSharedProject({ tasks, dependencies: [['B', 'C']] })).delays).toEqual({ B: 2, C: 3 });
  });

  test('are replaced when that gives a shorter plan', () => {
    const delayed = { durationDays: 2, levelingDelayDays: 10 };

    expect(Object.values(runLeveling(buildSharedProject({ tasks: { A: delayed, B: delayed } })).delays)).toEqual([2]);
  });

  test('can be cleared', () => {
    const project = buildSharedProject({ tasks: { A: 2, B: 2 } });

    expect(clearLeveling(runLeveling(project).project)).toEqual(project);
  });
});

describe('leveling one resource', () => {
  function buildTwoResourceProject(spec: ProjectSpec, otherTaskIds: string[]): Project {
    const assignments = [['A', 'R'], ['B', 'R'], ...otherTaskIds.map((taskId) => [taskId, 'Other'])];
    return buildProject({ ...spec, resources: { R: {}, Other: {} }, assignments: assignments as [string, string][] });
  }

  test('leaves the overloads of another', () => {
    const project = buildTwoResourceProject({ tasks: { A: 2, B: 2, C: 2, D: 2 } }, ['C', 'D']);

    const { moves, causes } = runLeveling(project, { resourceId: 'R' });

    expect(moves).toHaveLength(1);
    expect(causes).toEqual(['Not included in this leveling']);
  });

  test('does not overload another', () => {
    const C = { durationDays: 2, constraintType: 'SNET', constraintDate: '2027-01-06' } as const;
    const project = buildTwoResourceProject({ tasks: { A: { durationDays: 2, ...STARTED }, B: 2, C } }, ['B', 'C']);

    expect(runLeveling(project, { resourceId: 'R' }).remainingOverloads).toEqual([]);
  });
});

test('progress only rises, from 0 to 1', () => {
  const tasks = { A: 2, B: { durationDays: 2, levelingDelayDays: 1 }, C: { constraintType: 'ALAP' } } as const;

  const progressValues = [0, ...levelProject(buildSharedProject({ tasks })), 1].map((value) =>
    Number(value.toFixed(9)),
  );

  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
});

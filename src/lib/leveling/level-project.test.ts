import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { getDates, getScheduledTask } from '@test/builders/schedule-queries';

import { toStartInstant } from '../calendar/instant';
import { clearLeveling } from '../edits/leveling';
import { recordAsPlanned } from '../edits/record-as-planned';
import { runJobSync } from '../jobs/job';
import { createDerivedRules, START_OF_DAY } from '../model/calendars';
import type { Project } from '../model/types';
import { DEFAULT_LEVELING_OPTIONS, levelProject, removeObsoleteDelays } from './level-project';
import { describeOverloadCause } from './overload-cause';
import type { LevelingOptions } from './types';

const START = '2027-01-04';
const WITHIN_FLOAT = { mode: 'within-float' } as const;
const STARTED = { actualStart: START, percentComplete: 10 };
const PINNED = { start: START, finish: '2027-01-06' };
const DAYS_OFF = createDerivedRules({
  exceptions: [{ name: 'Leave', start: '2027-01-05', finish: '2027-01-08', intervals: [] }],
});

/** By default, tasks A and B both need all of the resource R. */
function buildSharedProject(spec: ProjectSpec): Project {
  const assignments: ProjectSpec['assignments'] = [
    ['A', 'R'],
    ['B', 'R'],
  ];
  return buildProject({ resources: { R: {} }, assignments, ...spec });
}

function runLeveling(project: Project, changes: Partial<LevelingOptions> = {}, today = START) {
  const options = { ...DEFAULT_LEVELING_OPTIONS, ...changes };
  const result = runJobSync(levelProject(project, today, options));
  const delayedTasks = result.project.tasks.filter(({ levelingDelayDays }) => levelingDelayDays > 0);
  return {
    ...result,
    delays: Object.fromEntries(delayedTasks.map(({ id, levelingDelayDays }) => [id, levelingDelayDays])),
    causes: result.remainingOverloads.map((overload) =>
      describeOverloadCause(result.project, today, overload, options),
    ),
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
      'counts its delay from its links, not from the status date',
      { tasks: { A: { durationDays: 10, ...STARTED }, B: 2 }, statusDate: '2027-01-06', statusTime: START_OF_DAY },
      { B: 11 },
    ],
    ['is not pinned', { tasks: { A: 2, B: { durationDays: 3, pinnedDates: PINNED } } }, { A: 3 }],
    [
      'does not break a link into a pinned task',
      {
        tasks: { A: 2, B: 3, C: { pinnedDates: { start: '2027-01-07', finish: '2027-01-07' } } },
        dependencies: [['B', 'C']],
      },
      { A: 3 },
    ],
    ['is not under a pinned summary', { tasks: { A: 2, S: { pinnedDates: PINNED, children: { B: 3 } } } }, { A: 3 }],
    [
      'has no successor with a deadline behind an inactive task',
      {
        tasks: { A: 2, B: 3, C: { isActive: false }, D: { deadline: '2027-01-07' }, E: 9 },
        dependencies: [
          ['B', 'C'],
          ['C', 'D'],
        ],
      },
      { A: 3 },
    ],
    [
      'waits for stored remaining work',
      { tasks: { A: { durationDays: 2, ...STARTED, remainingWork: { days: 4, from: START } }, B: 2 } },
      { B: 4 },
    ],
    [
      'waits for an elapsed duration, which runs through the weekend',
      { tasks: { A: { durationDays: 7, isElapsed: true, ...STARTED }, B: 2 } },
      { B: 5 },
    ],
    [
      'counts its delay on the calendar of its resource',
      { tasks: { A: { durationDays: 3, ...STARTED }, B: 2 }, resources: { R: { calendar: DAYS_OFF } } },
      { B: 3 },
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
    [
      'for a resource that manages its own labour',
      { tasks: { A: 2, B: 2 }, resources: { R: { managesOwnLabor: true } } },
    ],
    ['for an inactive task', { tasks: { A: 2, B: { durationDays: 2, isActive: false } } }],
    [
      'for completed work',
      { tasks: { A: 2, B: { durationDays: 2, actualStart: START, actualFinish: '2027-01-05', percentComplete: 100 } } },
    ],
    [
      'for a task that fits in a pause',
      { tasks: { A: { durationDays: 5, ...STARTED, remainingWork: { days: 4, from: '2027-01-11' } }, B: 3 } },
    ],
    [
      'for assignments whose hours fit',
      {
        tasks: { A: 2, B: 2 },
        assignments: [
          ['A', 'R', { workHours: 4 }],
          ['B', 'R', { workHours: 12 }],
        ],
      },
    ],
    ['when a delay would miss "Finish by"', { tasks: { A: 2, B: 2 }, finishBy: '2027-01-06' }],
  ])('%s', (_, spec) => {
    const project = buildSharedProject(spec);

    expect(runLeveling(project).project).toBe(project);
  });
});

describe('a remaining overload is reported', () => {
  const FIXED = { durationDays: 2, constraintType: 'MSO', constraintDate: '2027-01-04' } as const;
  const DUE = { durationDays: 2, deadline: '2027-01-05' };
  const LATE = { durationDays: 2, constraintType: 'ALAP' } as const;

  test.each<[ProjectSpec['tasks'], Partial<LevelingOptions>, string]>([
    [{ A: 2, B: 2 }, WITHIN_FLOAT, 'Not enough float to move A and B'],
    [{ A: STARTED, B: STARTED }, {}, 'Work has started on A and B'],
    [{ A: FIXED, B: FIXED }, {}, 'A constraint fixes the dates of A and B'],
    [{ A: DUE, B: DUE }, {}, 'Moving A and B would run into a constraint, a deadline or started work'],
    [{ A: { pinnedDates: PINNED }, B: { pinnedDates: PINNED } }, {}, 'The dates of A and B are pinned'],
    [{ A: { spanKind: 'parent' }, B: 2 }, {}, 'A runs for as long as the tasks that it spans'],
    [{ A: LATE, B: LATE }, {}, 'A is set to run as late as possible'],
  ])('with the cause of case %#', (tasks, options, expectedCause) => {
    expect(runLeveling(buildSharedProject({ tasks }), options)).toMatchObject({ moves: [], causes: [expectedCause] });
  });
});

test('an assignment that alone exceeds the capacity gets exclusive use of the resource', () => {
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

test('an ALAP task is scheduled after the other tasks of its resource', () => {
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

function assignAll(...taskIds: string[]): ProjectSpec['assignments'] {
  return taskIds.map((taskId) => [taskId, 'R']);
}

describe('within float', () => {
  const tasks = { Roof: 5, A: 4, B: 3, C: 2 };

  test('a resource does not get more overloaded days', () => {
    const project = buildSharedProject({ tasks, assignments: assignAll('A', 'B', 'C') });

    expect(runLeveling(project, WITHIN_FLOAT).project).toBe(project);
  });

  test('a resource that cannot be improved does not stop the leveling of another', () => {
    const project = buildProject({
      tasks: { ...tasks, D: 2, E: 2 },
      resources: { R: {}, Other: {} },
      assignments: [...assignAll('A', 'B', 'C')!, ['D', 'Other'], ['E', 'Other']],
    });

    const { remainingOverloads } = runLeveling(project, WITHIN_FLOAT);

    expect(remainingOverloads).toMatchObject([{ resource: { id: 'R' }, dayCount: 3 }]);
  });
});

describe('on several calendars', () => {
  const calendars = {
    weekends: { workingDays: [0, 6] },
    daily: { workingDays: [0, 1, 2, 3, 4, 5, 6] },
  } as ProjectSpec['calendars'];

  test('a task on an every-day calendar starts on the Saturday after a weekday task', () => {
    const tasks = { A: { durationDays: 5, ...STARTED }, B: { durationDays: 2, calendarId: 'daily' } };

    const { project } = runLeveling(buildSharedProject({ tasks, calendars }));

    expect(getDates(project, 'B')).toEqual(['2027-01-09', '2027-01-10']);
  });

  test('weekend work stays in the middle of weekday work', () => {
    const tasks = { A: { durationDays: 10, ...STARTED }, B: { durationDays: 2, calendarId: 'weekends' }, C: 1 };

    const { delays } = runLeveling(buildSharedProject({ tasks, calendars, assignments: assignAll('A', 'B', 'C') }));

    expect(delays).toEqual({ C: 10 });
  });

  test('weekend work avoids weekday work on a Saturday that is made a working day', () => {
    const tasks = { A: { durationDays: 6, ...STARTED }, B: { durationDays: 1, calendarId: 'weekends' } };
    const calendar = { exceptions: [{ date: '2027-01-09', hours: 8 }] };

    const { project } = runLeveling(buildSharedProject({ tasks, calendar, calendars }));

    expect(getDates(project, 'B')).toEqual(['2027-01-10', '2027-01-10']);
  });

  test('a resource is free once its own assignment ends, though the task waits for another’s days off', () => {
    const project = buildProject({
      tasks: { A: { durationDays: 2, ...STARTED }, B: 2 },
      resources: { R: {}, Away: { calendar: DAYS_OFF } },
      assignments: [...assignAll('A', 'B')!, ['A', 'Away']],
    });

    expect(getDates(runLeveling(project).project, 'B')).toEqual(['2027-01-06', '2027-01-07']);
  });

  test('an elapsed lag leaves its predecessor the float of the weekend', () => {
    const tasks = { A: { durationDays: 2, ...STARTED }, B: 3, C: { deadline: '2027-01-11' } };
    const project = buildSharedProject({ tasks, dependencies: [['B', 'C', 'FS', 2, { isElapsed: true }]] });

    expect(runLeveling(project).delays).toEqual({ B: 2 });
  });
});

describe('a spanning task', () => {
  const dependencies: ProjectSpec['dependencies'] = [
    ['A', 'Supervise', 'SS'],
    ['A', 'Supervise', 'FF'],
  ];

  test('is avoided by a task that it does not span', () => {
    const tasks = { A: 3, Supervise: { spanKind: 'links' }, B: 2 } as const;

    const { delays } = runLeveling(
      buildSharedProject({ tasks, dependencies, assignments: assignAll('Supervise', 'B') }),
    );

    expect(delays).toEqual({ B: 3 });
  });

  test('leaves the tasks that it spans the rest of the capacity', () => {
    const project = buildSharedProject({
      tasks: { A: 3, B: 2, Supervise: { spanKind: 'parent' } },
      resources: { R: { maxUnits: 2 } },
      assignments: assignAll('A', 'B', 'Supervise'),
    });

    expect(runLeveling(project).remainingOverloads).toEqual([]);
  });
});

describe('the cutoff', () => {
  test.each(['2027-01-18', '2027-01-19', '2027-01-20'])('on %s does not add a delay again', (statusDate) => {
    const plan = buildSharedProject({
      start: '2027-01-11',
      tasks: { Wiring: 5, Test: 2, Alarms: 3 },
      dependencies: [['Wiring', 'Test']],
      assignments: assignAll('Wiring', 'Test', 'Alarms'),
    });
    const { project } = runLeveling(plan, {}, '2027-01-11');

    const updated = { ...recordAsPlanned(project, toStartInstant(statusDate)), statusDate, statusTime: START_OF_DAY };

    expect(getDates(updated, 'Alarms')).toEqual(['2027-01-20', '2027-01-22']);
  });

  test('is today when no status date is set', () => {
    const project = buildSharedProject({ tasks: { A: 2, B: 2 } });

    expect(runLeveling(project, {}, '2027-01-06').project).toBe(project);
  });

  test('stops replaced delays from moving work into the past', () => {
    const delayed = { durationDays: 2, levelingDelayDays: 10 };

    const { project } = runLeveling(buildSharedProject({ tasks: { A: delayed, B: delayed } }), {}, '2027-01-13');

    expect([getDates(project, 'A')[0], getDates(project, 'B')[0]].sort()).toEqual(['2027-01-13', '2027-01-15']);
  });
});

describe('obsolete delays', () => {
  const tasks = { A: 2, B: { durationDays: 2, levelingDelayDays: 2 }, C: { durationDays: 2, levelingDelayDays: 4 } };
  const assignments = assignAll('A', 'B', 'C');
  const listDelays = (project: Project, today = START) =>
    runJobSync(removeObsoleteDelays(project, today)).tasks.map(({ levelingDelayDays }) => levelingDelayDays);

  test('are none while each prevents an overload', () => {
    const project = buildSharedProject({ tasks, assignments });

    expect(runJobSync(removeObsoleteDelays(project, START))).toBe(project);
  });

  test('are all delays once the resource is deleted', () => {
    expect(listDelays(buildProject({ tasks }))).toEqual([0, 0, 0]);
  });

  test('are the part that a higher maxUnits makes redundant', () => {
    expect(listDelays(buildSharedProject({ tasks, assignments, resources: { R: { maxUnits: 2 } } }))).toEqual([
      0, 0, 2,
    ]);
  });

  test('exclude the part that keeps work out of the past', () => {
    expect(listDelays(buildProject({ tasks }), '2027-01-07')).toEqual([0, 2, 3]);
  });
});

test('progress is near 1 at the last step', () => {
  const progressValues = [...levelProject(buildSharedProject({ tasks: { A: 2, B: 2, C: 1 } }), START)];

  expect(progressValues.at(-1)).toBeCloseTo(0.9, 1);
});

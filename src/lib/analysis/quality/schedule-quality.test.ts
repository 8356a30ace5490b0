import { buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec, type TaskSpec } from '@test/builders/build-project';

import { END_OF_DAY } from '../../model/calendars';
import { createDisplayFormat } from '../../text/display-format';
import { formatQualityValue, getScheduleQuality } from './schedule-quality';

const TODAY = '2027-01-04';

const createDoneTask = (actualStart, actualFinish) => ({
  durationDays: 2,
  percentComplete: 100,
  actualStart,
  actualFinish,
});

/** Returns the chain A → B → C → D of 2-day tasks, with `tasks` replacing or adding tasks. */
function createChain(tasks: Record<string, TaskSpec> = {}, spec: ProjectSpec = {}): ProjectSpec {
  return {
    tasks: { A: 2, B: 2, C: 2, D: 2, ...tasks },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
      ['C', 'D'],
    ],
    ...spec,
  };
}

function getResult(project, checkId) {
  const { status, value, nodes, reason } = getScheduleQuality(project, TODAY).find(({ check }) => check.id === checkId);
  return status === 'not-applicable' ? reason : [status, value, nodes.map(({ task }) => task.id).join('')];
}

test('a plain chain fails none of the 14 checks', () => {
  const statuses = getScheduleQuality(buildProject(createChain()), TODAY).map(({ status }) => status);

  expect(statuses).toHaveLength(14);
  expect(statuses).not.toContain('failed');
});

test('a finished plan has no results', () => {
  expect(getScheduleQuality(buildProject({ tasks: { A: createDoneTask(TODAY, TODAY) } }), TODAY)).toEqual([]);
});

test.each<[string, ProjectSpec, number, string]>([
  ['missing-links', createChain({ E: 1 }), 20, 'E'],
  [
    'leads',
    createChain(
      {},
      {
        dependencies: [
          ['A', 'B', 'FS', -1],
          ['B', 'C'],
        ],
      },
    ),
    1,
    'B',
  ],
  [
    'lags',
    createChain(
      {},
      {
        dependencies: [
          ['A', 'B'],
          ['B', 'C', 'FS', 1],
        ],
      },
    ),
    50,
    'C',
  ],
  [
    'finish-to-start-links',
    createChain(
      {},
      {
        dependencies: [
          ['A', 'B'],
          ['B', 'C', 'SS'],
        ],
      },
    ),
    50,
    'C',
  ],
  [
    'hard-constraints',
    createChain({
      B: { constraintType: 'SNET', constraintDate: TODAY },
      D: { constraintType: 'MSO', constraintDate: '2027-02-01' },
    }),
    25,
    'D',
  ],
  ['high-float', { tasks: { A: 46, B: 2, C: 1, D: 3 } }, 25, 'C'],
  ['negative-float', createChain({ B: { durationDays: 2, deadline: '2027-01-06' } }), 2, 'AB'],
  ['long-durations', createChain({ A: 44, B: 45 }), 25, 'B'],
  [
    'invalid-dates',
    { start: '2026-12-31', tasks: { A: 5, B: createDoneTask(TODAY, '2027-01-05'), C: { actualStart: '2026-12-31' } } },
    3,
    'ABC',
  ],
  ['unassigned-tasks', { tasks: { A: 1, B: 1, M: 0 }, resources: { Crew: {} }, assignments: [['A', 'Crew']] }, 1, 'B'],
  [
    'critical-path-test',
    createChain({ C: { durationDays: 2, constraintType: 'MSO', constraintDate: '2027-01-08' } }),
    0,
    'A',
  ],
  ['critical-path-length', createChain({ D: { durationDays: 2, deadline: '2027-01-11' } }), 0.75, 'ABCD'],
])('%s fails with its value and tasks', (checkId, spec, expectedValue, expectedTaskIds) => {
  expect(getResult(buildProject(spec), checkId)).toEqual(['failed', expectedValue, expectedTaskIds]);
});

test('a value exactly at its limit passes', () => {
  const tasks = Object.fromEntries(Array.from({ length: 20 }, (_item, index) => [`T${index}`, index === 0 ? 45 : 1]));

  expect(getResult(buildProject({ tasks }), 'long-durations')).toEqual(['passed', 5, 'T0']);
});

test('finished tasks are not counted', () => {
  const project = buildProject({ tasks: { A: { ...createDoneTask(TODAY, TODAY), durationDays: 60 }, B: 1 } });

  expect(getResult(project, 'long-durations')).toEqual(['passed', 0, '']);
});

test('an inactive task counts for no check', () => {
  const project = buildProject(createChain({ E: { durationDays: 60, isActive: false } }));

  expect(getScheduleQuality(project, TODAY).map(({ status }) => status)).not.toContain('failed');
});

test('a pinned task counts as a hard constraint', () => {
  const project = buildProject(createChain({ D: { pinnedDates: { start: '2027-02-01', finish: '2027-02-01' } } }));

  expect(getResult(project, 'hard-constraints')).toEqual(['failed', 25, 'D']);
});

test.each<[string, ProjectSpec]>([
  ['stored remaining work', createChain({ A: { actualStart: TODAY, remainingWork: { days: 3, from: TODAY } } })],
  [
    'a second calendar',
    createChain(
      { B: { durationDays: 2, calendarId: 'Six' } },
      { calendars: { Six: { workingDays: [1, 2, 3, 4, 5, 6] } } },
    ),
  ],
])('the critical path test passes on a chain with %s', (_description, spec) => {
  expect(getResult(buildProject(spec), 'critical-path-test')).toEqual(['passed', 1, '']);
});

describe('against a baseline', () => {
  const project = buildBaselinedProject(
    createChain(
      { A: createDoneTask(TODAY, '2027-01-05'), B: createDoneTask('2027-01-06', '2027-01-08') },
      { statusDate: '2027-01-13', statusTime: END_OF_DAY },
    ),
    createChain(),
  );

  test.each([
    ['missed-finishes', 75, 'BCD'],
    ['baseline-execution', 0.5, 'CD'],
    ['critical-path-length', 0, 'CD'],
  ])('%s fails with its value and tasks', (checkId, expectedValue, expectedTaskIds) => {
    expect(getResult(project, checkId)).toEqual(['failed', expectedValue, expectedTaskIds]);
  });
});

test.each([
  ['lags', buildProject({ tasks: { A: 1 } }), 'No unfinished task has a predecessor'],
  ['unassigned-tasks', buildProject(createChain()), 'This plan has no resources'],
  ['missed-finishes', buildProject(createChain()), 'Save a baseline to run this check'],
  ['baseline-execution', buildBaselinedProject(createChain()), 'No task in the baseline is due yet'],
  ['critical-path-test', buildProject({ tasks: { M: 0 } }), 'There is no critical task to extend'],
])('%s gives the reason that it does not apply', (checkId, project, expectedReason) => {
  expect(getResult(project, checkId)).toBe(expectedReason);
});

test('a value slightly over its limit is not rounded to the limit', () => {
  const limit = { unit: 'percent', bound: 'max', value: 5 } as const;

  expect(formatQualityValue(5.01, limit, createDisplayFormat('en-GB', TODAY))).toBe('5.1%');
});

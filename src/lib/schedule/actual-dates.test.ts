import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';

import { toIsoDate } from '../calendar/epoch-day';
import { END_OF_DAY } from '../model/calendars';
import { DEFAULT_SCHEDULE_OPTIONS } from '../model/records';
import { getPlannedSchedule } from './calculate-schedule';

const createStarted = (durationDays, actualStart, percentComplete = 50) => ({
  durationDays,
  actualStart,
  percentComplete,
});
const createDone = (durationDays, actualStart, actualFinish) => ({
  durationDays,
  actualStart,
  actualFinish,
  percentComplete: 100,
});

test('unstarted work starts no earlier than the status date', () => {
  const project = buildProject({ statusDate: '2027-01-07', tasks: { A: 2 } });

  expect(getDates(project, 'A')).toEqual(['2027-01-07', '2027-01-08']);
});

test('a status date that is not applied moves nothing', () => {
  const project = buildProject({ statusDate: '2027-01-07', isStatusDateApplied: false, tasks: { A: 2 } });

  expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-05']);
});

test('planned dates ignore the status date', () => {
  const project = buildProject({ statusDate: '2027-01-07', tasks: { A: 2 } });

  expect(toIsoDate(getPlannedSchedule(project).tasks[0].startDay)).toBe('2027-01-04');
});

test('an actual start overrides a link to the start', () => {
  const project = buildProject({ tasks: { A: 5, B: createStarted(2, '2027-01-05') }, dependencies: [['A', 'B']] });

  expect(getDates(project, 'B')).toEqual(['2027-01-05', '2027-01-06']);
});

test('an FF link still bounds the finish of started work', () => {
  const project = buildProject({
    tasks: { A: 5, B: createStarted(2, '2027-01-05') },
    dependencies: [['A', 'B', 'FF']],
  });

  expect(getDates(project, 'B')).toEqual(['2027-01-05', '2027-01-08']);
});

test.each([
  ['FNLT', true, '2027-01-07'],
  ['FNLT', false, '2027-01-08'],
  ['MFO', false, '2027-01-07'],
])(
  'started work with an FF link beyond its %s (constraintsOverrideLinks %s) ends on %s',
  (constraintType, constraintsOverrideLinks, expectedFinish) => {
    const project = buildProject({
      options: { ...DEFAULT_SCHEDULE_OPTIONS, constraintsOverrideLinks },
      tasks: { A: 5, B: { ...createStarted(2, '2027-01-05'), constraintType, constraintDate: '2027-01-07' } },
      dependencies: [['A', 'B', 'FF']],
    });

    expect(getDates(project, 'B')[1]).toBe(expectedFinish);
  },
);

test('FNLT does not shorten the remaining work', () => {
  const task = { ...createStarted(5, '2027-01-04'), constraintType: 'FNLT', constraintDate: '2027-01-05' };

  expect(getDates(buildProject({ tasks: { A: task } }), 'A')[1]).toBe('2027-01-08');
});

test('a pinned task that starts after its pinned finish takes its duration', () => {
  const task = { ...createStarted(3, '2027-01-11'), pinnedDates: { start: '2027-01-04', finish: '2027-01-06' } };

  expect(getDates(buildProject({ tasks: { A: task } }), 'A')).toEqual(['2027-01-11', '2027-01-13']);
});

test('an actual start on a Saturday shows as that day', () => {
  const project = buildProject({ tasks: { A: createStarted(2, '2027-01-09') } });

  expect(getDates(project, 'A')).toEqual(['2027-01-09', '2027-01-12']);
});

test('an actual start keeps the time of day that its link gives', () => {
  const project = buildProject({ tasks: { A: 0.5, B: createStarted(1, '2027-01-04') }, dependencies: [['A', 'B']] });

  expect(getDates(project, 'B')).toEqual(['2027-01-04', '2027-01-05']);
});

test('remaining work continues from the status date', () => {
  const project = buildProject({ statusDate: '2027-01-11', tasks: { A: createStarted(4, '2027-01-04') } });

  expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-12']);
});

test('an early actual finish moves the successor earlier', () => {
  const project = buildProject({
    tasks: { A: createDone(5, '2027-01-04', '2027-01-05'), B: 1 },
    dependencies: [['A', 'B']],
  });

  expect(getDates(project, 'B')).toEqual(['2027-01-06', '2027-01-06']);
});

test.each([
  ['at its calculated instant', '2027-01-04', '2027-01-04'],
  ['on another day', '2027-01-06', '2027-01-07'],
])('a milestone reached %s lets its successor start on the right day', (_case, actualDate, expectedStart) => {
  const project = buildProject({
    tasks: { M: createDone(0, actualDate, actualDate), B: 1 },
    dependencies: [['M', 'B']],
  });

  expect(getDates(project, 'B')[0]).toBe(expectedStart);
});

test('a status date at the end of its day starts unstarted work on the next', () => {
  const project = buildProject({ statusDate: '2027-01-07', statusTime: END_OF_DAY, tasks: { A: 1 } });

  expect(getDates(project, 'A')[0]).toBe('2027-01-08');
});

test.each([
  ['2027-01-06', '2027-01-08'],
  ['2027-01-13', '2027-01-15'],
  ['2027-01-04', '2027-01-07'],
])('with the status date on 5 January, 3 days left from %s end on %s', (from, expectedFinish) => {
  const task = { ...createStarted(10, '2027-01-04'), remainingWork: { days: 3, from } };

  expect(getDates(buildProject({ statusDate: '2027-01-05', tasks: { A: task } }), 'A')[1]).toBe(expectedFinish);
});

test.each([null, '2027-01-06', '2027-01-11'])(
  'a leveling delay counts from the links with status date %s',
  (statusDate) => {
    const project = buildProject({ statusDate, tasks: { A: { levelingDelayDays: 7 } } });

    expect(getDates(project, 'A')[0]).toBe('2027-01-13');
  },
);

describe('under retained logic', () => {
  const spec = { options: { ...DEFAULT_SCHEDULE_OPTIONS, retainsLogic: true }, statusDate: '2027-01-06' };

  test('the remainder of work started out of sequence waits for its predecessor', () => {
    const tasks = { A: 3, B: createStarted(2, '2027-01-04') };

    expect(getDates(buildProject({ ...spec, tasks, dependencies: [['A', 'B']] }), 'B')[1]).toBe('2027-01-11');
  });

  test('an unfinished predecessor delays work through a completed one', () => {
    const tasks = { A: 3, B: createDone(1, '2027-01-04', '2027-01-04'), C: 1 };
    const dependencies = [
      ['A', 'B'],
      ['B', 'C'],
    ];

    expect(getDates(buildProject({ ...spec, tasks, dependencies }), 'C')[0]).toBe('2027-01-11');
  });

  test('an overriding FNLT limits the wait for a predecessor', () => {
    const tasks = {
      A: 9,
      B: { ...createStarted(2, '2027-01-04'), constraintType: 'FNLT', constraintDate: '2027-01-08' },
    };

    expect(getDates(buildProject({ ...spec, tasks, dependencies: [['A', 'B']] }), 'B')[1]).toBe('2027-01-08');
  });

  test('a completed pinned task does not propagate its predecessor’s link', () => {
    const pinnedDates = { start: '2027-01-04', finish: '2027-01-04' };
    const tasks = { A: 3, B: { ...createDone(1, '2027-01-04', '2027-01-04'), pinnedDates }, C: 1 };
    const dependencies = [
      ['A', 'B'],
      ['B', 'C'],
    ];

    expect(getDates(buildProject({ ...spec, tasks, dependencies }), 'C')[0]).toBe('2027-01-06');
  });

  test('an SS successor continues on the days off of its running predecessor', () => {
    const project = buildProject({
      ...spec,
      statusDate: '2027-01-09',
      calendars: { Daily: { workingDays: [0, 1, 2, 3, 4, 5, 6] } },
      tasks: { A: createStarted(10, '2027-01-04'), B: { ...createStarted(4, '2027-01-07'), calendarId: 'Daily' } },
      dependencies: [['A', 'B', 'SS']],
    });

    expect(getDates(project, 'B')[1]).toBe('2027-01-10');
  });

  test('a spanning task starts with the actual start of its predecessor', () => {
    const tasks = { A: createStarted(4, '2027-01-04'), B: { spanKind: 'links' } };

    expect(getDates(buildProject({ ...spec, tasks, dependencies: [['A', 'B', 'SS']] }), 'B')[0]).toBe('2027-01-04');
  });

  test('the unexpired part of an SS lag runs from the predecessor’s restart', () => {
    const tasks = { A: { ...createStarted(9, '2027-01-04'), remainingWork: { days: 5, from: '2027-01-11' } }, B: 1 };

    expect(getDates(buildProject({ ...spec, tasks, dependencies: [['A', 'B', 'SS', 3]] }), 'B')[0]).toBe('2027-01-12');
  });
});

test('stored remaining work that fills a pin keeps its finish on a non-working day', () => {
  const pinnedDates = { start: '2027-01-04', finish: '2027-01-09' };
  const remainingWork = { days: 3, from: '2027-01-06' };

  const project = buildProject({
    tasks: { A: { durationDays: 5, pinnedDates, actualStart: '2027-01-04', remainingWork } },
  });

  expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-09']);
});

import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';

import { toIsoDate } from '../calendar/epoch-day';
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

test('an FF link still holds the finish of started work', () => {
  const project = buildProject({
    tasks: { A: 5, B: createStarted(2, '2027-01-05') },
    dependencies: [['A', 'B', 'FF']],
  });

  expect(getDates(project, 'B')).toEqual(['2027-01-05', '2027-01-08']);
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

test('an early actual finish pulls the successor forward', () => {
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

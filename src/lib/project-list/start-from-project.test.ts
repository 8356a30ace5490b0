import { addBaseline } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { buildLogEntry } from '@test/builders/log-entry';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { addDays, removeTime } from '../calendar/epoch-day';
import { projectSchema } from '../model/project-schema';
import { startFromProject } from './start-from-project';

const createCopy = (source, start = '2027-02-03') =>
  startFromProject(source, { id: 'new', name: 'Yard', start, createdAt: '2027-02-01T09:00:00.000Z' });

test('the copy has its own ID and origin', () => {
  expect(createCopy(buildProject({}))).toMatchObject({ id: 'new', originId: 'new', name: 'Yard', start: '2027-02-03' });
});

test('progress and actual costs are cleared', () => {
  const source = buildProject({
    statusDate: '2027-01-05',
    tasks: { A: { percentComplete: 40, actualStart: '2027-01-04', fixedCost: 900, actualFixedCost: 500 } },
    resources: { Crew: {} },
    assignments: [['A', 'Crew', { actualCost: 100 }]],
  });

  expect(createCopy(source)).toMatchObject({
    statusDate: null,
    tasks: [{ percentComplete: 0, actualStart: null, fixedCost: 900, actualFixedCost: null }],
    assignments: [{ actualCost: null }],
  });
});

test('baselines, log and history are cleared', () => {
  const record = { statusDate: '2027-01-05', finish: '2027-01-06', milestoneDates: {}, percentComplete: 0 };
  const history = [{ ...record, pv: 0, ev: 0, ac: 0 }];
  const source = addBaseline(buildProject({ tasks: { A: 3 }, log: [buildLogEntry({})], history }));

  expect(createCopy(source)).toMatchObject({ baselines: [], activeBaselineId: null, log: [], history: [] });
});

test('every planned date keeps its distance from the start in working days', () => {
  const source = buildProject({
    finishBy: '2027-01-15',
    tasks: {
      A: {
        constraintType: 'SNET',
        constraintDate: '2027-01-07T13:00',
        secondConstraint: { type: 'FNLT', date: '2027-01-12' },
        deadline: '2027-01-08',
      },
      B: { pinnedDates: { start: '2027-01-05', finish: '2027-01-11' } },
    },
  });

  expect(createCopy(source)).toMatchObject({
    finishBy: '2027-02-16',
    tasks: [
      { constraintDate: '2027-02-08T13:00', secondConstraint: { date: '2027-02-11' }, deadline: '2027-02-09' },
      { pinnedDates: { start: '2027-02-04', finish: '2027-02-10' } },
    ],
  });
});

test('a Saturday stays a Saturday when the start moves by whole weeks', () => {
  const source = buildProject({ tasks: { A: { deadline: '2027-01-09' } } });

  expect(createCopy(source, '2027-02-01').tasks[0].deadline).toBe('2027-02-06');
});

test('holidays keep their dates', () => {
  const source = buildProject({ calendar: { holidays: ['2027-12-24'] } });

  expect(createCopy(source).calendars).toEqual(source.calendars);
});

test('the copy of any project is valid', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: -400, max: 400 }), (seed, dayOffset) => {
      const source = buildRandomProject(seed, FULL_MODEL_FEATURES);
      const copy = createCopy(source, addDays(removeTime(source.start), dayOffset));
      expect(projectSchema.safeParse(copy).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 200 },
  );
});

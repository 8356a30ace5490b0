import { buildProject } from '@test/builders/build-project';
import fc from 'fast-check';

import { addDays } from '../calendar/epoch-day';
import { mergeCopy } from './apply-updates';
import { projectSchema } from '../model/project-schema';
import { listStructuralDifferences } from './structural-differences';
import { listUpdates } from './updates';

const buildCopy = (fields = {}, actualCost = null) =>
  buildProject({
    tasks: { A: { durationDays: 5, ...fields } },
    resources: { Crew: {} },
    assignments: [['A', 'Crew', { actualCost }]],
  });
const createStarted = (percentComplete, actualStart = '2027-01-04') => ({ percentComplete, actualStart });
const createDone = (actualFinish) => ({ ...createStarted(100), actualFinish });

test('identical copies have no updates', () => {
  expect(listUpdates(buildCopy(createStarted(20)), buildCopy(createStarted(20)))).toEqual([]);
});

test.each([
  ['starting a task', {}, createStarted(40), true],
  ['raising percent', createStarted(20), createStarted(40), true],
  ['finishing a task', createStarted(20), createDone('2027-01-08'), true],
  ['adding a note', {}, { notes: 'Waiting for parts' }, true],
  ['lowering percent', createStarted(40), createStarted(20), false],
  ['replacing an actual start', createStarted(20), createStarted(20, '2027-01-05'), false],
  ['replacing an actual finish', createDone('2027-01-07'), createDone('2027-01-08'), false],
  ['clearing an actual start', createStarted(0), {}, false],
  ['replacing a note', { notes: 'Mine' }, { notes: 'Theirs' }, false],
  ['clearing a note', { notes: 'Mine' }, {}, false],
])('%s is one update, safe only when it overwrites nothing', (_change, localFields, returnedFields, isSafe) => {
  expect(listUpdates(buildCopy(localFields), buildCopy(returnedFields))).toMatchObject([{ isSafe }]);
});

test.each([
  [null, 500, true],
  [0, 500, false],
  [500, null, false],
])('an actual cost from %s to %s is safe: %s', (localCost, returnedCost, isSafe) => {
  expect(listUpdates(buildCopy({}, localCost), buildCopy({}, returnedCost))).toMatchObject([
    { kind: 'actual-cost', isSafe },
  ]);
});

test('costs in another currency are not offered', () => {
  expect(listUpdates(buildCopy(), { ...buildCopy({}, 500), currency: 'JPY' })).toEqual([]);
});

test('a higher percent can be taken without the other actual start', () => {
  const local = buildCopy(createStarted(20));
  const returned = buildCopy(createStarted(60, '2027-01-05'));
  const safeUpdates = listUpdates(local, returned).filter(({ isSafe }) => isSafe);

  expect(mergeCopy(local, returned, safeUpdates).tasks[0]).toMatchObject(createStarted(60));
});

describe('for any two copies', () => {
  const copyArbitrary = fc
    .tuple(
      fc.constantFrom(null, 0, 40, 100),
      fc.nat(6),
      fc.nat(4),
      fc.constantFrom('', 'a', 'b'),
      fc.constantFrom(null, 0, 9),
    )
    .map(([percent, startDelay, dayCount, notes, actualCost]) => {
      const actualStart = addDays('2027-01-04', startDelay);
      const actualFinish = percent === 100 ? addDays(actualStart, dayCount) : null;
      return buildCopy(
        percent === null ? { notes } : { percentComplete: percent, actualStart, actualFinish, notes },
        actualCost,
      );
    });

  test('any selection of updates gives a valid project', () => {
    fc.assert(
      fc.property(copyArbitrary, copyArbitrary, fc.nat(15), (local, returned, mask) => {
        const updates = listUpdates(local, returned).filter((_update, index) => mask & (1 << index));
        return projectSchema.safeParse(mergeCopy(local, returned, updates)).success;
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  test('all updates together give the returned copy', () => {
    fc.assert(
      fc.property(copyArbitrary, copyArbitrary, (local, returned) => {
        expect(mergeCopy(local, returned, listUpdates(local, returned))).toEqual(returned);
      }),
      { seed: 5 },
    );
  });
});

test('structural differences are listed by kind, with their subjects', () => {
  const local = buildProject({ tasks: { A: 3, B: 1, Mine: 1 }, dependencies: [['A', 'B']] });
  const returned = buildProject({
    tasks: { A: 5, B: 1, Theirs: 1 },
    dependencies: [['A', 'B', 'FS', 2]],
    statusDate: '2027-01-08',
  });

  expect(listStructuralDifferences(local, returned).map(({ code, subjects }) => [code, ...subjects])).toEqual([
    ['task-added', 'Theirs'],
    ['duration', 'A: 3 days here, 5 days in the file'],
    ['task-removed', 'Mine'],
    ['link', 'A → B'],
    ['setting', 'Status date'],
  ]);
});

test('progress is not a structural difference', () => {
  expect(listStructuralDifferences(buildCopy(), buildCopy(createStarted(50), 100))).toEqual([]);
});

test('remaining work and the actual cost of a price are merged', () => {
  const task = { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04' };
  const news = { remainingWork: { days: 6, from: '2027-01-06' }, actualFixedCost: 900 };
  const local = buildProject({ tasks: { A: task } });
  const returned = buildProject({ tasks: { A: { ...task, ...news } } });

  const merged = mergeCopy(local, returned, listUpdates(local, returned));

  expect(merged.tasks[0]).toMatchObject(news);
});

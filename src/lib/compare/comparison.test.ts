import { addBaseline } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import { buildRandomRevision, describeEdit } from '@test/builders/random-revision';
import fc from 'fast-check';

import { deleteTasks } from '../edits/delete-tasks';
import { createCalendar, createRulesFromDayLengths, END_OF_DAY } from '../model/calendars';
import { createDisplayFormat } from '../text/display-format';
import { compareProjects, compareWithBaseline } from './comparison';
import { describeCauses, listComparisonSections } from './comparison-sections';

const format = createDisplayFormat('en-GB', '2027-01-04');
const tasks = { Steel: 3, Walls: 10, Roof: 2 };
const dependencies: ProjectSpec['dependencies'] = [
  ['Steel', 'Roof'],
  ['Walls', 'Roof'],
];
const plan = buildProject({ tasks, dependencies });
const buildEdited = (spec: ProjectSpec) => buildProject({ dependencies, ...spec, tasks: { ...tasks, ...spec.tasks } });
const holidayCalendar = createCalendar(createRulesFromDayLengths({ holidays: ['2027-01-06'] }));
const snet = { durationDays: 2, constraintType: 'SNET', constraintDate: '2027-01-20' } as const;

test.each<[ProjectSpec, string]>([
  [
    { tasks: { Steel: 18, Seal: 2 }, dependencies: [...dependencies, ['Roof', 'Seal']] },
    '8 days from Steel, 2 from adding Seal',
  ],
  [{ tasks: { Walls: 1 } }, '7 days from Walls'],
  [{ dependencies: [['Walls', 'Roof', 'FS', 4]] }, '4 days from the links of Roof'],
  [{ tasks: { Roof: snet } }, '2 days from the constraint on Roof'],
  [{ start: '2027-01-06' }, '2 days from the project start'],
  [{ tasks: { Steel: 5 } }, ''],
])('the finish of edit %# moves by its causes', (spec, expected) => {
  expect(describeCauses(compareProjects(plan, buildEdited(spec)))).toBe(expected);
});

test('a new holiday is the cause of its delay', () => {
  expect(describeCauses(compareProjects(plan, { ...plan, calendars: [holidayCalendar] }))).toBe(
    '1 day from the calendar',
  );
});

test('the time that a file adds to a date is no change', () => {
  const [before, after] = ['2027-01-29', '2027-01-29T17:00'].map((deadline) =>
    buildProject({ tasks: { Roof: { deadline } } }),
  );

  expect(compareProjects(before, after).changes).toEqual([]);
});

test('the causes add up to the movement of the finish', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const before = buildRandomProject(seed, FULL_MODEL_FEATURES);

      const { causes, finishDelayDays } = compareProjects(before, buildRandomRevision(before, seed).project);

      expect(causes.reduce((total, { days }) => total + days, 0)).toBe(Math.abs(finishDelayDays));
    }),
    { seed: 16, numRuns: 300, endOnFailure: true },
  );
});

test.each<[ProjectSpec, string, string]>([
  [{ tasks: { Steel: 18 } }, 'Longer or shorter', '3 → 18 days · now critical'],
  [{ tasks: { Steel: 0.25 } }, 'Longer or shorter', '3 days → 2 hours'],
  [{ tasks: { Seal: 2 }, dependencies: [...dependencies, ['Roof', 'Seal']] }, 'Added', '2 days · after Roof'],
  [{ dependencies: [dependencies[0], ['Walls', 'Roof', 'SS', 2]] }, 'Links', 'FS → SS +2 days'],
  [{ tasks: { Roof: snet } }, 'Constraints and deadlines', 'None → Start no earlier than 20 Jan'],
])('edit %# is described under its section', (spec, title, detail) => {
  const [section] = listComparisonSections(compareProjects(plan, buildEdited(spec)), format).changes;

  expect(section.title).toEqual(title);
  expect(section.getRow(0).detail).toEqual(detail);
});

test('a delay of finished work stays a cause after its successor has started', () => {
  const { baselines, activeBaselineId } = addBaseline(plan);
  const project = buildEdited({
    statusDate: '2027-01-20',
    statusTime: END_OF_DAY,
    tasks: {
      Steel: { durationDays: 3, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-06' },
      Walls: { durationDays: 10, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-19' },
      Roof: {
        durationDays: 2,
        percentComplete: 30,
        actualStart: '2027-01-20',
        remainingWork: { days: 2, from: '2027-01-21' },
      },
    },
  });

  const comparison = compareWithBaseline({ ...project, baselines, activeBaselineId }, baselines[0]);

  expect(describeCauses(comparison)).toBe('2 days from Walls, 1 from Roof');
});

describe('against a baseline', () => {
  const { baselines, activeBaselineId } = addBaseline(plan);
  const project = deleteTasks({ ...buildEdited({ tasks: { Walls: 14, Seal: 1 } }), baselines, activeBaselineId }, [
    'Steel',
  ]);
  const comparison = compareWithBaseline(project, project.baselines[0]);

  test('added, removed and longer tasks are listed', () => {
    expect(comparison.changes.map(describeEdit)).toEqual(['duration Walls', 'added Seal', 'removed Steel']);
  });

  test('the finish moves by its causes', () => {
    expect(describeCauses(comparison)).toBe('4 days from Walls');
  });
});

import { buildBaselinedProject, buildEarnedValueProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { toIsoDate } from '../calendar/epoch-day';
import { END_OF_DAY } from '../model/calendars';
import { getEarnedValue, listSummaryValues } from './earned-value';
import { getPlannedValueCurve } from './planned-value';

const TODAY = '2027-01-08';
const HALF_DONE = { durationDays: 10, percentComplete: 50, actualStart: '2027-01-04' };

/** Gives each task in `taskIds` a cost of 1,000 minor units. */
function assignFees(...taskIds: string[]): ProjectSpec {
  return {
    resources: { Fee: { type: 'cost' } },
    assignments: taskIds.map((taskId) => [taskId, 'Fee', { costAmount: 1000 }]),
  };
}

test('a task 40% done at day 5 of 10, with half its budget spent, has an SPI and CPI of 0.8', () => {
  expect(getEarnedValue(buildEarnedValueProject(40, 50_000), TODAY).project).toEqual({
    bac: 100_000,
    pv: 50_000,
    ev: 40_000,
    ac: 50_000,
    spi: 0.8,
    cpi: 0.8,
    forecastCost: 125_000,
  });
});

test('a rounded percent with no cost entered has a CPI of 1', () => {
  const task = { durationDays: 70, fixedCost: 700_000, percentComplete: 1, actualStart: '2027-01-04' };
  const project = buildBaselinedProject({ tasks: { A: task } });

  expect(getEarnedValue(project, '2027-01-05').project).toMatchObject({ ev: 10_000, ac: 10_000, cpi: 1 });
});

test('there is no earned value without a baseline', () => {
  expect(getEarnedValue(buildProject({ tasks: { A: 1 } }), TODAY)).toBeNull();
});

test('SPI and CPI are null when their denominators are 0', () => {
  const project = buildBaselinedProject({ tasks: { A: 10 }, ...assignFees('A') });

  expect(getEarnedValue(project, '2027-01-01').project).toMatchObject({ spi: null, cpi: null, forecastCost: 1000 });
});

describe('planned value', () => {
  test.each([
    ['through the end of the status date', '2027-01-06', 300],
    ['over working time only', '2027-01-10', 500],
    ['through yesterday when there is no status date', null, 400],
    ['up to the baseline cost', '2027-03-01', 1000],
  ])('accrues %s', (_description, statusDate, expectedValue) => {
    const project = buildBaselinedProject({ statusDate, statusTime: END_OF_DAY, tasks: { A: 10 }, ...assignFees('A') });

    expect(getEarnedValue(project, TODAY).project.pv).toBe(expectedValue);
  });

  test.each([
    ['2027-01-07', 0],
    ['2027-01-08', 1000],
  ])('of a milestone on Friday is, on %s, %d', (statusDate, expectedValue) => {
    const project = buildBaselinedProject({
      statusDate,
      statusTime: END_OF_DAY,
      tasks: { A: 5, M: 0 },
      dependencies: [['A', 'M']],
      ...assignFees('M'),
    });

    expect(getEarnedValue(project, TODAY).project.pv).toBe(expectedValue);
  });

  test('of a deleted task stays in the project row only', () => {
    const project = buildBaselinedProject(
      { statusDate: TODAY, statusTime: END_OF_DAY, tasks: { S: { children: { A: 10 } } }, ...assignFees('A') },
      { tasks: { S: { children: { A: 10, B: 10 } } }, ...assignFees('A', 'B') },
    );

    const report = getEarnedValue(project, TODAY);

    expect(report.project.pv).toBe(1000);
    expect(listSummaryValues(project, TODAY)[0].earnedValue.pv).toBe(500);
  });

  test('accrues over the hours of part-day work', () => {
    const project = buildBaselinedProject({
      statusDate: '2027-01-04',
      statusTime: END_OF_DAY,
      tasks: { Inspect: 0.5, Pour: 2 },
      dependencies: [['Inspect', 'Pour']],
      resources: { Crew: { stdRate: 100 } },
      assignments: [
        ['Inspect', 'Crew'],
        ['Pour', 'Crew'],
      ],
    });

    expect(getEarnedValue(project, TODAY).project.pv).toBe(800);
  });

  test('accrues on the task’s own calendar', () => {
    const project = buildBaselinedProject({
      calendars: { Daily: { workingDays: [0, 1, 2, 3, 4, 5, 6] } },
      tasks: { A: { durationDays: 10, calendarId: 'Daily' } },
      ...assignFees('A'),
    });

    expect(getEarnedValue(project, '2027-01-11').project.pv).toBe(700);
  });

  test('of a summary’s price follows its tasks across a gap', () => {
    const project = buildBaselinedProject({
      tasks: { S: { fixedCost: 1000, children: { A: 1, B: 3 } } },
      dependencies: [['A', 'B', 'FS', 10]],
    });

    expect(getEarnedValue(project, TODAY).project).toMatchObject({ bac: 1000, pv: 250 });
  });

  test('excludes an unstarted task that became inactive', () => {
    const project = buildBaselinedProject(
      { tasks: { A: { isActive: false } }, ...assignFees('A') },
      { tasks: { A: 1 } },
    );

    expect(getEarnedValue(project, TODAY).project).toMatchObject({ bac: 0, pv: 0 });
  });

  test('of each deleted task is listed', () => {
    const project = buildBaselinedProject({ tasks: { A: 1 } }, { tasks: { A: 1, B: 10 }, ...assignFees('B') });

    expect(getEarnedValue(project, TODAY).deletedTasks).toMatchObject([{ entry: { taskId: 'B' }, pv: 400 }]);
  });

  test('on the curve equals the table’s at every sampled day of a long plan', () => {
    const project = buildBaselinedProject({
      tasks: { A: 100, B: 1, M: 0, C: 250 },
      dependencies: [
        ['A', 'B'],
        ['B', 'M'],
        ['A', 'C', 'SS', 7],
      ],
      ...assignFees('A', 'B', 'M', 'C'),
    });

    const curve = getPlannedValueCurve(project);

    const tableValues = curve.map(({ day }) => getEarnedValue(project, toIsoDate(day + 1)).project.pv);
    expect(curve.map(({ plannedValue }) => plannedValue)).toEqual(tableValues);
  });

  test('on the curve runs from 0 to the budget', () => {
    const curve = getPlannedValueCurve(buildBaselinedProject({ tasks: { A: 250 }, ...assignFees('A') }));

    expect(curve[0].plannedValue).toBe(0);
    expect(curve.at(-1).plannedValue).toBe(1000);
  });
});

describe('actual cost', () => {
  test('falls back to percent × cost for each task that has none entered', () => {
    const project = buildBaselinedProject({
      tasks: { A: HALF_DONE, B: HALF_DONE },
      resources: { Fee: { type: 'cost' } },
      assignments: [
        ['A', 'Fee', { costAmount: 1000, actualCost: 700 }],
        ['B', 'Fee', { costAmount: 1000 }],
      ],
    });

    expect(getEarnedValue(project, TODAY).project.ac).toBe(1200);
  });

  test('includes the money spent on a summary’s price', () => {
    const project = buildBaselinedProject({
      tasks: { S: { fixedCost: 900, actualFixedCost: 300, children: { A: 1 } } },
    });

    expect(getEarnedValue(project, TODAY).project.ac).toBe(300);
  });

  test('of 0 is an entered value', () => {
    expect(getEarnedValue(buildEarnedValueProject(40, 0), TODAY).project.ac).toBe(0);
  });

  test('is the only value of a task added after the baseline', () => {
    const project = buildBaselinedProject(
      { tasks: { A: 1, B: HALF_DONE }, ...assignFees('B') },
      { tasks: { A: 1 }, assignments: [] },
    );

    expect(getEarnedValue(project, TODAY).project).toMatchObject({ pv: 0, ev: 0, ac: 500 });
  });
});

describe('a half-done task that became inactive', () => {
  function buildInactive(fields = {}) {
    return buildBaselinedProject(
      { tasks: { A: { ...HALF_DONE, isActive: false, ...fields } }, ...assignFees('A') },
      { tasks: { A: 10 } },
    );
  }

  test('keeps its entered actual cost', () => {
    expect(getEarnedValue(buildInactive({ actualFixedCost: 700 }), TODAY).project.ac).toBe(700);
  });

  test('keeps the cost of its work done when none is entered', () => {
    expect(getEarnedValue(buildInactive(), TODAY).project.ac).toBe(500);
  });

  test('keeps only the earned part of its budget', () => {
    expect(getEarnedValue(buildInactive(), '2027-02-01').project).toMatchObject({ bac: 500, pv: 500, ev: 500 });
  });
});

test('each summary totals its descendants, in outline order', () => {
  const project = buildBaselinedProject({
    tasks: { S: { children: { A: HALF_DONE, T: { children: { B: HALF_DONE } } } } },
    ...assignFees('A', 'B'),
  });

  expect(listSummaryValues(project, TODAY)).toMatchObject([
    { taskIndex: 0, earnedValue: { ev: 1000 } },
    { taskIndex: 2, earnedValue: { ev: 500 } },
  ]);
});

test('the rounding of a whole percent does not lower SPI', () => {
  const tasks = { A: { durationDays: 3, percentComplete: 33, actualStart: '2027-01-04' } };

  expect(getEarnedValue(buildBaselinedProject({ tasks, ...assignFees('A') }), '2027-01-05').project.spi).toBe(1);
});

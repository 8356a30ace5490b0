import { getJanuaryDate, getJanuarySpan, importDraftSpec, type DraftSpec } from '@test/builders/build-draft';

import { getCosts } from '../../analysis/cost';
import { toEpochDay } from '../../calendar/epoch-day';
import { projectSchema } from '../../model/project-schema';

const getPoint = (dayOfMonth: number, time?: string) => {
  const date = getJanuaryDate(dayOfMonth, time);
  return { durationDays: 0, start: date, finish: date };
};

test('a plan whose calculated dates match gets no constraint', () => {
  const result = importDraftSpec({
    tasks: { A: getJanuarySpan(4, 6), B: getJanuarySpan(7, 8) },
    dependencies: [['A', 'B']],
  });

  expect(result).toMatchObject({ doModesDiffer: false, warnings: [], dateReport: { matchCount: 2, adjustedCount: 0 } });
});

test('a duration that contradicts the dates is taken from them', () => {
  const { tasks, warningCodes } = importDraftSpec({ tasks: { A: { ...getJanuarySpan(4, 8), durationDays: 2 } } });

  expect(tasks.A.durationDays).toBe(5);
  expect(warningCodes).toEqual(['duration-adjusted']);
});

test('a later start adds SNET without changing a part-day duration', () => {
  const { tasks } = importDraftSpec({ tasks: { A: { ...getJanuarySpan(12, 12), durationDays: 0.5 } } });

  expect(tasks.A).toMatchObject({ constraintType: 'SNET', constraintDate: '2027-01-12', durationDays: 0.5 });
});

test('only the first task of a late chain is adjusted', () => {
  const { tasks, dateReport } = importDraftSpec({
    tasks: { B: getJanuarySpan(13, 14), A: getJanuarySpan(11, 12) },
    dependencies: [['A', 'B']],
  });

  expect(tasks.B.constraintType).toBe('ASAP');
  expect(dateReport).toEqual({ matchCount: 1, adjustedCount: 1, differences: [], uncertainTaskNames: [] });
});

test('a start earlier than a link allows reduces that lag', () => {
  const { project, tasks } = importDraftSpec({
    tasks: { A: getJanuarySpan(4, 8), B: getJanuarySpan(7, 12) },
    dependencies: [['A', 'B']],
  });

  expect(project.dependencies[0].lagDays).toBe(-2);
  expect(tasks.B.constraintType).toBe('ASAP');
});

test('a link into a summary is reduced for the earliest descendant', () => {
  const { project, dates } = importDraftSpec({
    tasks: { A: getJanuarySpan(4, 8), S: {}, B: { ...getJanuarySpan(7, 7), outlineLevel: 2 } },
    dependencies: [['A', 'S']],
  });

  expect(project.dependencies[0].lagDays).toBe(-2);
  expect(dates.B[0]).toBe('2027-01-07');
});

test('a start before the project start uses MSO', () => {
  const { tasks, warningCodes } = importDraftSpec({
    start: '2027-01-11',
    tasks: { A: getJanuarySpan(6, 7), B: getJanuarySpan(11, 11) },
  });

  expect(tasks.A.constraintType).toBe('MSO');
  expect(warningCodes).toEqual(['fixed-date-added']);
});

test('a task driven by its finish is extended without changing its start day', () => {
  const { dateReport } = importDraftSpec({
    tasks: {
      A: getJanuarySpan(4, 6),
      B: { durationDays: 1, start: getJanuaryDate(6, '13:00'), finish: getJanuaryDate(7, '13:00') },
    },
    dependencies: [['A', 'B', 'FF']],
  });

  expect(dateReport.differences).toEqual([]);
});

test('a replaced FNLT becomes the deadline', () => {
  const { tasks, warningCodes } = importDraftSpec({
    tasks: { A: { ...getJanuarySpan(11, 12), constraintType: 'FNLT', constraintDate: getJanuaryDate(20) } },
  });

  expect(tasks.A).toMatchObject({ constraintType: 'SNET', deadline: '2027-01-20' });
  expect(warningCodes).toEqual(['constraint-replaced']);
});

test('a milestone on the morning after its predecessor becomes a start milestone, with no constraint', () => {
  const result = importDraftSpec({ tasks: { A: getJanuarySpan(4, 8), M: getPoint(11) }, dependencies: [['A', 'M']] });

  expect(result).toMatchObject({ doModesDiffer: false, dateReport: { matchCount: 2 } });
  expect(result.tasks.M).toMatchObject({ isStartMilestone: true, constraintType: 'ASAP' });
});

test('a late milestone is constrained to its time of day', () => {
  expect(importDraftSpec({ tasks: { M: getPoint(8, '17:00') } }).tasks.M).toMatchObject({
    constraintType: 'SNET',
    constraintDate: '2027-01-08T17:00',
  });
});

test('an extended task keeps its work and cost', () => {
  const { project } = importDraftSpec({
    tasks: { A: { ...getJanuarySpan(4, 8), durationDays: 2 } },
    resources: [{ key: 'R', name: 'R', stdRate: 10 }],
    assignments: [{ taskKey: 'A', resourceKey: 'R' }],
  });

  expect(project.assignments[0].workHours).toBe(16);
  expect(getCosts(project).projectCost).toBe(16000);
});

test('a started task reaches a later finish through remainingWork, not durationDays', () => {
  const { tasks, dates } = importDraftSpec({
    tasks: { A: { ...getJanuarySpan(4, 15), durationDays: 4, percentComplete: 50 } },
  });

  expect(tasks.A).toMatchObject({ durationDays: 4, remainingWork: { days: 2, from: '2027-01-14T08:00' } });
  expect(dates.A).toEqual(['2027-01-04', '2027-01-15']);
});

test('a task that starts on a non-working day is pinned, with no other change', () => {
  const { project, tasks, warningCodes } = importDraftSpec({
    tasks: { A: getJanuarySpan(4, 12), B: getJanuarySpan(9, 12) },
    dependencies: [['A', 'B']],
  });

  expect(tasks.B).toMatchObject({ pinnedDates: { start: '2027-01-09', finish: '2027-01-12' }, constraintType: 'ASAP' });
  expect(project.dependencies[0].lagDays).toBe(0);
  expect(warningCodes).toEqual(['task-pinned']);
});

describe('an ALAP task', () => {
  const buildSpec = (startDay: number): DraftSpec => ({
    tasks: {
      A: { ...getJanuarySpan(4, 8), durationDays: 1 },
      B: { ...getJanuarySpan(startDay, startDay), constraintType: 'ALAP' },
    },
  });

  test('stays ALAP when that gives its date after the other adjustments', () => {
    expect(importDraftSpec(buildSpec(8)).tasks.B.constraintType).toBe('ALAP');
  });

  test('gets SNET when its late start is another date', () => {
    expect(importDraftSpec(buildSpec(6)).tasks.B).toMatchObject({
      constraintType: 'SNET',
      constraintDate: '2027-01-06',
    });
  });
});

describe('the status date', () => {
  test('is kept but not applied when it would move the stored dates', () => {
    const { project, dates } = importDraftSpec({ statusDate: '2027-01-13', tasks: { A: getJanuarySpan(4, 5) } });

    expect(project).toMatchObject({ statusDate: '2027-01-13', isStatusDateApplied: false });
    expect(dates.A).toEqual(['2027-01-04', '2027-01-05']);
  });

  test('is applied when it explains the stored dates', () => {
    const { project, tasks } = importDraftSpec({ statusDate: '2027-01-13', tasks: { A: getJanuarySpan(13, 14) } });

    expect(project.isStatusDateApplied).toBe(true);
    expect(tasks.A.constraintType).toBe('ASAP');
  });
});

test('a task that cannot show its dates is listed with both', () => {
  const { dateReport } = importDraftSpec({ tasks: { A: { ...getJanuarySpan(9, 12), actualStart: '2027-01-11' } } });

  expect(dateReport.differences).toMatchObject([
    { name: 'A', storedStartDay: toEpochDay('2027-01-09'), startDay: toEpochDay('2027-01-11') },
  ]);
});

test('recalculating uses only links, durations and the file’s constraints', () => {
  const result = importDraftSpec({ tasks: { A: getJanuarySpan(11, 12) } }, 'recalculate');

  expect(result).toMatchObject({ doModesDiffer: true, dates: { A: ['2027-01-04', '2027-01-05'] }, warnings: [] });
});

test('recalculating preserves the file’s pins', () => {
  const { dates } = importDraftSpec({ tasks: { A: { ...getJanuarySpan(10, 12), isPinned: true } } }, 'recalculate');

  expect(dates.A).toEqual(['2027-01-10', '2027-01-12']);
});

test('an actual start at the end of the stored finish day gives a valid project', () => {
  const { project } = importDraftSpec({ tasks: { A: { finish: '2027-01-24', actualStart: '2027-01-24T24:00' } } });

  expect(projectSchema.safeParse(project).error).toBeUndefined();
});

import {
  buildDraft,
  getJanuaryDate,
  getJanuarySpan,
  importDraftSpec,
  type DraftSpec,
} from '@test/builders/build-draft';
import { createImportOptions, listTaskRows, matchReason } from '@test/builders/file-exchange';

import { getCosts } from '../../analysis/cost';
import { runJobSync } from '../../jobs/job';
import { createCalendar, createDerivedRules, createRulesFromDayLengths } from '../../model/calendars';
import type { ProjectDraft } from '../shared/draft';
import { importDraft } from './import-draft';

describe('repairs', () => {
  test.each<[string, DraftSpec]>([
    ['missing-name', { tasks: { A: { name: ' ' } } }],
    ['long-name', { tasks: { A: { name: 'a'.repeat(300) } } }],
    ['duplicate-id', { tasks: { A: {}, B: { key: 'A' } } }],
    ['outline-gap', { tasks: { A: {}, B: { outlineLevel: 3 } } }],
    ['invalid-date', { tasks: { A: { start: '2027-02-30' } } }],
    ['finish-before-start', { tasks: { A: getJanuarySpan(6, 4) } }],
    ['finish-before-start', { tasks: { A: { actualStart: getJanuaryDate(6), actualFinish: getJanuaryDate(4) } } }],
    ['duration-out-of-range', { tasks: { A: { durationDays: 4000 } } }],
    ['number-out-of-range', { tasks: { A: { percentComplete: 140 } } }],
    ['number-out-of-range', { resources: [{ key: 'R', name: 'R', stdRate: -5 }] }],
    ['milestone-with-duration', { tasks: { A: { isMilestone: true, durationDays: 2 } } }],
    ['constraint-without-date', { tasks: { A: { constraintType: 'MSO' } } }],
    ['summary-constraint', { tasks: { S: { constraintType: 'ALAP' }, A: { outlineLevel: 2 } } }],
    ['finished-below-100', { tasks: { A: { percentComplete: 50, actualFinish: getJanuaryDate(4) } } }],
    ['missing-link-target', { tasks: { A: {} }, dependencies: [['X', 'A']] }],
    ['self-link', { tasks: { A: {} }, dependencies: [['A', 'A']] }],
    ['summary-finish-link', { tasks: { A: {}, S: {}, B: { outlineLevel: 2 } }, dependencies: [['A', 'S', 'FF']] }],
    ['lag-out-of-range', { tasks: { A: {}, B: {} }, dependencies: [['A', 'B', 'FS', { unit: 'days', value: 999 }]] }],
    ['missing-assignment-target', { tasks: { A: {} }, assignments: [{ taskKey: 'A', resourceKey: 'X' }] }],
    ['no-working-days', { calendars: [createCalendar(createRulesFromDayLengths({ workingDays: [] }))] }],
    ['missing-calendar', { tasks: { A: { calendarId: 'X' } } }],
    ['invalid-currency', { currency: '$' }],
  ])('gives a valid project and the warning %s', (code, spec) => {
    expect(importDraftSpec(spec).warningCodes).toContain(code);
  });

  test('keeps tasks that skip the same level as siblings', () => {
    const { project } = importDraftSpec({ tasks: { S: {}, A: { outlineLevel: 3 }, B: { outlineLevel: 3 } } });

    expect(listTaskRows(project).map(({ level }) => level)).toEqual([1, 2, 2]);
  });

  test('moves a link to the finish of a summary to the task that finishes last', () => {
    const { project } = importDraftSpec({
      tasks: {
        A: getJanuarySpan(4, 5),
        S: {},
        B: { outlineLevel: 2, ...getJanuarySpan(4, 8) },
        C: { outlineLevel: 2, ...getJanuarySpan(4, 6) },
      },
      dependencies: [['A', 'S', 'FF']],
    });

    expect(project.dependencies).toMatchObject([{ successorId: project.tasks[2].id, type: 'FF' }]);
  });

  test('keeps one of two identical links', () => {
    const link: [string, string] = ['A', 'B'];
    const { project, warningCodes } = importDraftSpec({ tasks: { A: {}, B: {} }, dependencies: [link, link] });

    expect(project.dependencies.length).toBe(1);
    expect(warningCodes).toEqual(['duplicate-link']);
  });

  test('keeps a cycle with a warning', () => {
    const { project, warningCodes } = importDraftSpec({
      tasks: { A: {}, B: {} },
      dependencies: [
        ['A', 'B'],
        ['B', 'A'],
      ],
    });

    expect(project.dependencies.length).toBe(2);
    expect(warningCodes).toEqual(['dependency-cycle']);
  });
});

describe('missing values', () => {
  test('the duration comes from the dates', () => {
    expect(importDraftSpec({ tasks: { A: getJanuarySpan(7, 12) } }).tasks.A.durationDays).toBe(4);
  });

  test('the project starts with its earliest task', () => {
    const spec = { start: undefined, tasks: { A: getJanuarySpan(12, 13), B: getJanuarySpan(6, 7) } };

    expect(importDraftSpec(spec).project.start).toBe('2027-01-06');
  });

  test('a project start after most tasks moves to the first of them', () => {
    const { project, warningCodes } = importDraftSpec({ start: '2027-01-11', tasks: { A: getJanuarySpan(6, 7) } });

    expect(project.start).toBe('2027-01-06');
    expect(warningCodes).toEqual(['project-start-moved']);
  });

  test('actual dates come from the stored dates', () => {
    const { tasks } = importDraftSpec({ tasks: { A: { ...getJanuarySpan(6, 8), percentComplete: 100 } } });

    expect(tasks.A).toMatchObject({ actualStart: '2027-01-06', actualFinish: '2027-01-08' });
  });

  test('without stored dates, actual dates come from the schedule', () => {
    const { tasks } = importDraftSpec({
      start: '2026-12-07',
      tasks: { A: { durationDays: 2, percentComplete: 100 }, B: { durationDays: 2, percentComplete: 50 } },
      dependencies: [['A', 'B']],
    });

    expect(tasks.A.actualFinish).toBe('2026-12-08');
    expect(tasks.B.actualStart).toBe('2026-12-09');
  });
});

describe('times of day', () => {
  test('a constraint keeps its time', () => {
    const constraintDate = getJanuaryDate(8, '13:00');

    expect(importDraftSpec({ tasks: { A: { constraintType: 'SNET', constraintDate } } }).tasks.A).toMatchObject({
      constraintDate,
    });
  });

  test('a finish at midnight is the end of the day before', () => {
    const { tasks } = importDraftSpec({
      tasks: { A: { actualStart: getJanuaryDate(4), actualFinish: getJanuaryDate(9, '00:00') } },
    });

    expect(tasks.A.actualFinish).toBe('2027-01-08T24:00');
  });

  test('the time of the status date becomes the cutoff', () => {
    const { project } = importDraftSpec({ statusDate: getJanuaryDate(8, '17:00') });

    expect(project).toMatchObject({ statusDate: '2027-01-08', statusTime: 17 * 60 });
  });
});

describe('calendars', () => {
  test('a loop of bases is broken', () => {
    const calendars = [
      createCalendar({ id: 'a', baseId: 'b' }),
      createCalendar({ id: 'b', ...createDerivedRules({ baseId: 'a' }) }),
    ];

    const [first, second] = importDraftSpec({ calendars }).project.calendars;

    expect(first.baseId).toBeNull();
    expect(second.baseId).toEqual(first.id);
  });

  test('the longest day gives the hours per day that a file does not state', () => {
    const calendars = [
      createCalendar(createRulesFromDayLengths({ hoursPerDay: 10, weekdayHours: [{ weekday: 5, hours: 4 }] })),
    ];

    expect(importDraftSpec({ calendars }).project.hoursPerDay).toBe(10);
  });
});

describe('lags', () => {
  test.each([
    ['percent', 50, { lagDays: 2.5, isElapsed: false }],
    ['percent', -20, { lagDays: -1, isElapsed: false }],
    ['elapsed-days', 2, { lagDays: 2, isElapsed: true }],
  ] as const)('a lag in %s of %d after a five-day task becomes %j', (unit, value, expected) => {
    const { project } = importDraftSpec({
      tasks: { A: { durationDays: 5 }, B: {} },
      dependencies: [['A', 'B', 'FS', { unit, value }]],
    });

    expect(project.dependencies[0]).toMatchObject(expected);
  });
});

describe('remaining work', () => {
  const importStartedTask = (days: number, from: string) =>
    importDraftSpec({
      tasks: { A: { durationDays: 4, percentComplete: 50, actualStart: '2027-01-04', remainingWork: { days, from } } },
    }).tasks.A;

  test('is dropped when the percent implies it', () => {
    expect(importStartedTask(2, '2027-01-06').remainingWork).toBeNull();
  });

  test('is kept after a pause', () => {
    expect(importStartedTask(2, '2027-01-11').remainingWork).toEqual({ days: 2, from: '2027-01-11' });
  });
});

describe('costs', () => {
  const CREW = { resources: [{ key: 'R', name: 'R', stdRate: 10 }] };

  test('a fixed cost becomes the price', () => {
    const { tasks } = importDraftSpec({ tasks: { A: { fixedCost: 120.5, actualFixedCost: 20 } } });

    expect(tasks.A).toMatchObject({ fixedCost: 12050, actualFixedCost: 2000 });
  });

  test('an assignment on a summary is added to its price', () => {
    const { project, tasks } = importDraftSpec({
      ...CREW,
      tasks: { S: { ...getJanuarySpan(4, 4), fixedCost: 100 }, A: { outlineLevel: 2 } },
      assignments: [{ taskKey: 'S', resourceKey: 'R' }],
    });

    expect(project.assignments).toEqual([]);
    expect(tasks.S.fixedCost).toBe(18000);
  });

  test('the totals that rates do not explain become prices', () => {
    const { project } = importDraftSpec({
      ...CREW,
      tasks: { S: { totalCost: 250 }, A: { outlineLevel: 2, totalCost: 100 }, B: { outlineLevel: 2, fixedCost: 30 } },
      assignments: [{ taskKey: 'A', resourceKey: 'R' }],
    });

    expect(project.tasks.map(({ fixedCost }) => fixedCost)).toEqual([12000, 2000, 3000]);
    expect(getCosts(project).projectCost).toBe(25000);
  });

  test('the actual cost that no assignment explains becomes the actual price', () => {
    const { tasks } = importDraftSpec({
      ...CREW,
      tasks: { A: { totalActualCost: 70 } },
      assignments: [{ taskKey: 'A', resourceKey: 'R', actualCost: 50 }],
    });

    expect(tasks.A.actualFixedCost).toBe(2000);
  });

  test.each([
    [8, null],
    [3, 3],
  ])('%d hours of work on a one-day task are stored as %j', (workHours, expected) => {
    const { project } = importDraftSpec({
      ...CREW,
      tasks: { A: {} },
      assignments: [{ taskKey: 'A', resourceKey: 'R', workHours }],
    });

    expect(project.assignments[0].workHours).toBe(expected);
  });

  test('the baseline of a summary holds only its own cost', () => {
    const getEntries = (cost: number) => [{ baselineKey: 'b', start: '2027-01-04', finish: '2027-01-04', cost }];

    const { project } = importDraftSpec({
      baselines: [{ key: 'b', name: 'Tender' }],
      tasks: { S: { baselineEntries: getEntries(100) }, A: { outlineLevel: 2, baselineEntries: getEntries(80) } },
    });

    expect(project.baselines[0].tasks.map(({ cost }) => cost)).toEqual([2000, 8000]);
  });

  test('a repeated assignment is added to the first', () => {
    const assignment = { taskKey: 'A', resourceKey: 'R', units: 0.25 };
    const { project } = importDraftSpec({
      tasks: { A: {} },
      resources: [{ key: 'R', name: 'R' }],
      assignments: [assignment, assignment],
    });

    expect(project.assignments).toMatchObject([{ units: 0.5 }]);
  });
});

describe('limits', () => {
  const listTasks = (count: number, getLevel = (_: number) => 1) =>
    Array.from({ length: count }, (_, index) => ({ key: `${index}`, name: 'A', outlineLevel: getLevel(index) }));
  const createLink = (from: number, to: number) => ({
    predecessorKey: `${from}`,
    successorKey: `${to}`,
    type: 'FS' as const,
  });
  const loopLinks = listTasks(101).flatMap((_, index) => [createLink(index, index + 1), createLink(index + 1, index)]);

  test.each<[RegExp, Partial<ProjectDraft>]>([
    [/20,000 tasks/, { tasks: listTasks(20_001) }],
    [/100,000 links/, { dependencies: new Array(100_001).fill(createLink(0, 1)) }],
    [/2,000 resources/, { resources: listTasks(2001) }],
    [/100 levels/, { tasks: listTasks(101, (index) => index + 1) }],
    [/100 loops/, { tasks: listTasks(102), dependencies: loopLinks }],
    [/1970 to 2199/, { start: '1969-12-30' }],
    [/1970 to 2199/, { start: '2199-12-01', tasks: [{ ...listTasks(1)[0], durationDays: 100 }] }],
  ])('refuses input past %s', (reason, fields) => {
    const draft = { ...buildDraft({}), ...fields };

    expect(() => runJobSync(importDraft(draft, createImportOptions()))).toThrow(matchReason(reason));
  });
});

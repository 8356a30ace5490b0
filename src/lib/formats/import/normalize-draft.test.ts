import {
  buildDraft,
  getJanuaryDate,
  getJanuarySpan,
  importDraftSpec,
  type DraftSpec,
} from '@test/builders/build-draft';
import { createImportOptions, listTaskRows, matchReason } from '@test/builders/file-exchange';

import { runJobSync } from '../../jobs/job';
import { createCalendar } from '../../model/records';
import type { ProjectDraft } from '../shared/draft';
import { importDraft } from './import-draft';

const DAY_END = 480;

describe('repairs', () => {
  test.each<[string, DraftSpec]>([
    ['missing-name', { tasks: { A: { name: ' ' } } }],
    ['long-name', { tasks: { A: { name: 'a'.repeat(300) } } }],
    ['duplicate-id', { tasks: { A: {}, B: { key: 'A' } } }],
    ['outline-gap', { tasks: { A: {}, B: { outlineLevel: 3 } } }],
    ['invalid-date', { tasks: { A: { start: { date: '2027-02-30' } } } }],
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
    ['no-working-days', { calendar: createCalendar({ workingDays: [] }) }],
    ['invalid-currency', { currency: '$' }],
  ])('gives a valid project and the warning %s', (code, spec) => {
    expect(importDraftSpec(spec).warningCodes).toContain(code);
  });

  test('keeps tasks that skip the same level as siblings', () => {
    const { project } = importDraftSpec({ tasks: { S: {}, A: { outlineLevel: 3 }, B: { outlineLevel: 3 } } });

    expect(listTaskRows(project).map(({ level }) => level)).toEqual([1, 2, 2]);
  });

  test('keeps one of two identical links', () => {
    const link: [string, string] = ['A', 'B'];
    const { project, warningCodes } = importDraftSpec({ tasks: { A: {}, B: {} }, dependencies: [link, link] });

    expect([project.dependencies.length, warningCodes]).toEqual([1, ['duplicate-link']]);
  });

  test('keeps a cycle and reports it', () => {
    const { project, warningCodes } = importDraftSpec({
      tasks: { A: {}, B: {} },
      dependencies: [
        ['A', 'B'],
        ['B', 'A'],
      ],
    });

    expect([project.dependencies.length, warningCodes]).toEqual([2, ['dependency-cycle']]);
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

    expect([project.start, warningCodes]).toEqual(['2027-01-06', ['project-start-moved']]);
  });

  test('actual dates come from the stored dates', () => {
    const { tasks } = importDraftSpec({ tasks: { A: { ...getJanuarySpan(6, 8), percentComplete: 100 } } });

    expect(tasks.A).toMatchObject({ actualStart: '2027-01-06', actualFinish: '2027-01-08' });
  });

  test('without stored dates, actual dates come from the schedule', () => {
    const { tasks } = importDraftSpec({
      tasks: { A: { durationDays: 2, percentComplete: 100 }, B: { durationDays: 2, percentComplete: 50 } },
      dependencies: [['A', 'B']],
    });

    expect([tasks.A.actualFinish, tasks.B.actualStart]).toEqual(['2027-01-05', '2027-01-06']);
  });
});

describe('times of day', () => {
  test('a start constraint at the end of Friday belongs to Monday', () => {
    const { tasks } = importDraftSpec({
      tasks: { A: { constraintType: 'SNET', constraintDate: getJanuaryDate(8, DAY_END) } },
    });

    expect(tasks.A.constraintDate).toBe('2027-01-11');
  });

  test('a milestone takes the finish-type constraint at the end of a day', () => {
    const { tasks } = importDraftSpec({
      tasks: { M: { durationDays: 0, constraintType: 'MSO', constraintDate: getJanuaryDate(8, DAY_END) } },
    });

    expect(tasks.M).toMatchObject({ constraintType: 'MFO', constraintDate: '2027-01-08' });
  });

  test('an actual finish at the start of Monday belongs to Friday', () => {
    const { tasks } = importDraftSpec({
      tasks: { A: { actualStart: getJanuaryDate(4), actualFinish: getJanuaryDate(11, 0) } },
    });

    expect(tasks.A.actualFinish).toBe('2027-01-08');
  });
});

describe('lags', () => {
  test.each([
    ['percent', 50, 2.5],
    ['percent', -20, -1],
    ['elapsed-days', 2, 0],
    ['elapsed-days', 7, 5],
    ['elapsed-days', -1, -1],
  ] as const)('a lag in %s of %d after a five-day task becomes %d working days', (unit, value, expected) => {
    const { project } = importDraftSpec({
      tasks: { A: { durationDays: 5 }, B: {} },
      dependencies: [['A', 'B', 'FS', { unit, value }]],
    });

    expect(project.dependencies[0].lagDays).toBe(expected);
  });
});

describe('costs', () => {
  test('a fixed cost becomes an assignment of a cost resource', () => {
    const { project } = importDraftSpec({ tasks: { A: { fixedCost: 120.5, actualFixedCost: 20 } } });

    expect(project.resources).toMatchObject([{ name: 'Fixed cost', type: 'cost' }]);
    expect(project.assignments).toMatchObject([{ costAmount: 12050, actualCost: 2000 }]);
  });

  test('costs on a summary are dropped with their amount', () => {
    const { project, warnings } = importDraftSpec({
      tasks: { S: { ...getJanuarySpan(4, 4), fixedCost: 100 }, A: { outlineLevel: 2 } },
      resources: [{ key: 'R', name: 'R', stdRate: 10 }],
      assignments: [{ taskKey: 'S', resourceKey: 'R' }],
    });

    expect(project.assignments).toEqual([]);
    expect(warnings[0].detail).toContain('180.00 USD');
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

import { buildProject } from '@test/builders/build-project';

import { toEpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { DEFAULT_ROW_QUERY, removeStaleConditions, type RowQuery } from './row-query';
import { buildRows, findRowIndex, NO_ROW } from './rows';

const PROJECT = buildProject({
  statusDate: '2027-01-07',
  tasks: {
    Site: {
      children: {
        Survey: { durationDays: 1, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-04' },
        Dig: { durationDays: 10, notes: 'Hire a digger' },
        Fence: 2,
      },
    },
    Prüfung: 3,
    Handover: 0,
  },
  dependencies: [
    ['Dig', 'Prüfung'],
    ['Prüfung', 'Handover'],
  ],
  resources: { Crew: {}, Engineer: {}, Idle: {} },
  assignments: [
    ['Dig', 'Crew'],
    ['Dig', 'Engineer'],
    ['Prüfung', 'Engineer'],
  ],
});

function buildRowList(query: Partial<RowQuery>, collapsedTaskIds: string[] = [], project: Project = PROJECT) {
  return buildRows(project, { query: { ...DEFAULT_ROW_QUERY, ...query }, collapsedTaskIds, today: '2027-01-07' });
}

function listRows(...parameters: Parameters<typeof buildRowList>) {
  const { rows } = buildRowList(...parameters);
  return rows.map((row) => (row.kind === 'group' ? `[${row.title}]` : row.node.task.name)).join(' ');
}

describe('the outline', () => {
  test('lists every task in order with its depth', () => {
    const { rows } = buildRowList({});

    expect(rows).toMatchObject([0, 1, 1, 1, 0, 0].map((depth, index) => ({ depth, node: { index } })));
  });

  test('hides the descendants of a collapsed summary', () => {
    expect(listRows({}, ['Site'])).toBe('Site Prüfung Handover');
  });

  test('maps a hidden task to the row of its collapsed summary', () => {
    expect([...buildRowList({}, ['Site']).rowIndexes]).toEqual([0, 0, 0, 0, 1, 2]);
  });

  test('finds no row of its own for a hidden task', () => {
    expect(findRowIndex(buildRowList({}, ['Site']), 2)).toBe(NO_ROW);
  });
});

describe('search', () => {
  test.each([
    ['PRUFUNG', 'Prüfung'],
    ['  prüf ', 'Prüfung'],
    ['digger hire', 'Site Dig'],
    ['1.3', 'Site Fence'],
    ['1', 'Site Survey Dig Fence'],
    ['scaffold', ''],
  ])('for "%s" shows "%s"', (searchText, expectedRows) => {
    expect(listRows({ searchText })).toBe(expectedRows);
  });

  test('shows a match inside a collapsed summary', () => {
    expect(listRows({ searchText: 'fence' }, ['Site'])).toBe('Site Fence');
  });

  test('marks an ancestor that does not match as context', () => {
    expect(buildRowList({ searchText: 'fence' }).rows).toMatchObject([{ isContext: true }, { isContext: false }]);
  });
});

test.each<[Partial<RowQuery>, string]>([
  [{ filters: ['critical'] }, 'Site Dig Prüfung Handover'],
  [{ filters: ['late'] }, 'Site Fence'],
  [{ filters: ['milestone'] }, 'Handover'],
  [{ filters: ['incomplete'] }, 'Site Dig Fence Prüfung Handover'],
  [{ resourceIds: ['Crew', 'Idle'] }, 'Site Dig'],
  [{ filters: ['critical'], resourceIds: ['Engineer'], searchText: 'pru' }, 'Prüfung'],
  [{ chainTaskId: 'Prüfung' }, 'Site Dig Prüfung'],
  [{ sortKey: 'finish' }, 'Site Survey Fence Dig Prüfung Handover'],
  [{ sortKey: 'float' }, 'Site Dig Fence Survey Prüfung Handover'],
  [{ grouping: 'resource' }, '[Crew] Dig [Engineer] Dig Prüfung [Unassigned] Survey Fence Handover'],
  [{ grouping: 'summary', sortKey: 'finish' }, '[Site] Survey Fence Dig [No summary] Prüfung Handover'],
  [{ grouping: 'status' }, '[Late] Fence [Not started] Dig Prüfung Handover [Done] Survey'],
  [{ grouping: 'summary', collapsedGroupKeys: ['summary:Site'] }, '[Site] [No summary] Prüfung Handover'],
])('the query %j shows "%s"', (query, expectedRows) => {
  expect(listRows(query)).toBe(expectedRows);
});

test('sorting by start orders top-level tasks too', () => {
  const project = buildProject({ tasks: { A: 1, B: 1 }, dependencies: [['B', 'A']] });

  expect(listRows({ sortKey: 'start' }, [], project)).toBe('B A');
});

test.each([
  ['a phase shows its tasks', 'site', 'Site Survey Dig Fence'],
  ['a task hides its siblings', 'fence', 'Site Fence'],
])('a search for the name of %s', (_name, searchText, expectedRows) => {
  expect(listRows({ searchText })).toBe(expectedRows);
});

test('a word in the single root summary does not match every task', () => {
  const project = buildProject({ tasks: { 'New office': { children: { 'Site office': 1, Dig: 1 } } } });

  expect(listRows({ searchText: 'office' }, [], project)).toBe('New office Site office');
});

describe('a focus on a phase', () => {
  test('shows that phase alone', () => {
    expect(listRows({ focusTaskId: 'Site' })).toBe('Site Survey Dig Fence');
  });

  test('limits the groups too', () => {
    expect(listRows({ focusTaskId: 'Site', grouping: 'resource' })).not.toContain('Prüfung');
  });

  test('is cleared when the phase is no longer a summary', () => {
    expect(removeStaleConditions({ ...DEFAULT_ROW_QUERY, focusTaskId: 'Fence' }, PROJECT).focusTaskId).toBeNull();
  });
});

test.each([
  ['the next week', { weekCount: 1 }, 'Site Dig Fence'],
  ['fixed days', { firstDay: toEpochDay('2027-01-22'), lastDay: toEpochDay('2027-01-22') }, 'Prüfung'],
])('a date window of %s shows the work in it', (_name, dateWindow, expectedRows) => {
  expect(listRows({ dateWindow })).toBe(expectedRows);
});

test('sorting by duration puts the longest sibling first', () => {
  expect(listRows({ sortKey: 'duration', focusTaskId: 'Site' })).toBe('Site Dig Fence Survey');
});

test('a task under two resources has two row keys', () => {
  const { rows } = buildRowList({ grouping: 'resource' });

  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
});

test('a query loses its references to a deleted resource and a deleted chain task', () => {
  const query = { ...DEFAULT_ROW_QUERY, resourceIds: ['Crew', 'Deleted'], chainTaskId: 'Deleted' };

  expect(removeStaleConditions(query, PROJECT)).toMatchObject({ resourceIds: ['Crew'], chainTaskId: null });
});

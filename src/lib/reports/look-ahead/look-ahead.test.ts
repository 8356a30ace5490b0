import { addBaseline } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { lightColors } from '@/theme';

import { toIsoDate } from '../../calendar/epoch-day';
import { toFinishInstant } from '../../calendar/instant';
import { recordAsPlanned } from '../../edits/record-as-planned';
import { replaceTaskFields } from '../../edits/save-record';
import { setStatusDate } from '../../edits/status-date';
import { runJobSync } from '../../jobs/job';
import { createDayIntervals, createDerivedRules } from '../../model/calendars';
import type { Project } from '../../model/types';
import { buildPrintHtml } from '../../print/build-html';
import { createDisplayFormat } from '../../text/display-format';
import { describeLookAhead, describeRow, describeStatus, writeLookAheadText } from './describe-look-ahead';
import { buildLookAhead, getWorkRange, listDayKinds, type DayKind, type LookAhead } from './look-ahead';
import { buildLookAheadDocument } from './look-ahead-document';
import { ALL_WORK, listScopeChoices, resolveScope, type Scope } from './scopes';
import { writeLookAheadCalendar } from './write-calendar';

const TODAY = '2027-01-04';
const FORMAT = createDisplayFormat('en-GB', TODAY);
const CARPENTERS: Scope = { kind: 'resource', resourceId: 'Carpenters' };
const CELL_SYMBOLS: Record<DayKind, string> = { work: '#', milestone: '*', idle: '.', 'day-off': 'x', weekend: ' ' };
const DONE = { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-05' };

/** The carpenters also work Saturdays, and are away on 12 and 13 January. */
const SITE_SPEC: ProjectSpec = {
  tasks: { Walls: 3, Joists: 6, Deck: 2, Tiles: 5 },
  dependencies: [
    ['Walls', 'Joists'],
    ['Joists', 'Deck'],
    ['Deck', 'Tiles'],
  ],
  resources: {
    Bricklayers: {},
    Carpenters: {
      calendar: createDerivedRules({
        week: [null, null, null, null, null, null, createDayIntervals(8)],
        exceptions: [{ name: 'Away', start: '2027-01-12', finish: '2027-01-13', intervals: [] }],
      }),
    },
  },
  assignments: [
    ['Walls', 'Bricklayers'],
    ['Joists', 'Carpenters'],
    ['Deck', 'Carpenters'],
  ],
};
const SITE = buildProject(SITE_SPEC);

function listNames({ nodes }: LookAhead): string[] {
  return nodes.map(({ task }) => task.name);
}

function drawRows(lookAhead: LookAhead): string[] {
  return lookAhead.nodes.map((node) =>
    listDayKinds(lookAhead, node)
      .map((kind) => CELL_SYMBOLS[kind])
      .join(''),
  );
}

function getStatus(project: Project, taskId: string, scope = ALL_WORK, today = TODAY): string {
  const lookAhead = buildLookAhead(project, scope, 6, today);
  const node = lookAhead.nodes.find(({ task }) => task.id === taskId)!;
  return describeStatus(describeRow(lookAhead, node, FORMAT));
}

function writeEvents(project: Project, timestamp = '2027-01-04T09:00:00.000Z'): InstanceType<typeof ICAL.Event>[] {
  const text = runJobSync(writeLookAheadCalendar(buildLookAhead(project, ALL_WORK, 3, TODAY), timestamp, FORMAT));
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

describe('rows', () => {
  test('one week has only the tasks that run in it', () => {
    expect(listNames(buildLookAhead(SITE, ALL_WORK, 1, TODAY))).toEqual(['Walls', 'Joists']);
  });

  test("a resource's cells follow its six-day week and its leave", () => {
    expect(drawRows(buildLookAhead(SITE, CARPENTERS, 3, TODAY))).toEqual([
      '...### #xx##. ...... ',
      '...... .xx..# #..... ',
    ]);
  });

  test('the caption names the leave', () => {
    expect(describeLookAhead(buildLookAhead(SITE, CARPENTERS, 3, TODAY), FORMAT)).toBe(
      '4–24 Jan · 2 tasks · away 12–13 Jan',
    );
  });

  test("a shared task shows the resource's own dates", () => {
    const assignments: ProjectSpec['assignments'] = [
      ['Frame', 'Bricklayers'],
      ['Frame', 'Carpenters'],
    ];
    const project = buildProject({ resources: SITE_SPEC.resources, tasks: { Frame: 6 }, assignments });
    const lookAhead = buildLookAhead(project, CARPENTERS, 1, TODAY);

    expect(describeRow(lookAhead, lookAhead.nodes[0], FORMAT).dates).toBe('Mon 4 – Sat 9 Jan');
  });

  test.each([
    ['Monday', buildProject({ tasks: { Walls: 9 } }), '2027-01-11'],
    ['Saturday when someone works it', SITE, '2027-01-09'],
  ])('after a Friday update the weeks start on %s', (_title, project, expectedDate) => {
    const updatedProject = setStatusDate(recordAsPlanned(project, toFinishInstant('2027-01-08')), '2027-01-08');

    expect(toIsoDate(buildLookAhead(updatedProject, ALL_WORK, 1, TODAY).range.firstDay)).toBe(expectedDate);
  });

  test('before the project starts, the weeks start with it', () => {
    expect(toIsoDate(buildLookAhead(SITE, ALL_WORK, 1, '2026-10-01').range.firstDay)).toBe('2027-01-04');
  });

  test('finished and inactive tasks are excluded', () => {
    const project = buildProject({
      tasks: { Done: { durationDays: 2, ...DONE }, Dropped: { isActive: false }, Open: 1 },
    });

    expect(listNames(buildLookAhead(project, ALL_WORK, 1, TODAY))).toEqual(['Open']);
  });

  test("a field's value selects its tasks", () => {
    const project = buildProject({
      customFields: [{ id: 'zone', name: 'Zone', externalId: null }],
      tasks: { A: { customValues: { zone: 'East' } }, B: { customValues: { zone: 'West' } } },
    });
    const { scope } = listScopeChoices(project).find(({ label }) => label === 'West')!;

    expect(listNames(buildLookAhead(project, scope, 1, TODAY))).toEqual(['B']);
  });

  test('the scope of a deleted resource becomes all work', () => {
    expect(resolveScope(buildProject(), CARPENTERS)).toEqual(ALL_WORK);
  });

  test("work cells lie within the row's dates on random plans", () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const project = buildRandomProject(seed, FULL_MODEL_FEATURES);
        for (const { scope } of listScopeChoices(project)) {
          const lookAhead = buildLookAhead(project, scope, 6, TODAY);
          for (const node of lookAhead.nodes) {
            const { firstDay, lastDay } = getWorkRange(lookAhead, node);
            const kinds = listDayKinds(lookAhead, node);
            const workDays = lookAhead.days.filter((_day, index) => kinds[index] === 'work');
            expect(workDays.filter((day) => day < firstDay || day > lastDay)).toEqual([]);
          }
        }
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('status', () => {
  test.each([
    ['Walls', ALL_WORK, 'Ready'],
    ['Joists', CARPENTERS, 'Waits for Walls (Bricklayers)'],
    ['Deck', CARPENTERS, 'After your Joists'],
    ['Deck', ALL_WORK, 'Waits for Joists (Carpenters)'],
  ])('%s in %j is "%s"', (taskId, scope, expectedStatus) => {
    expect(getStatus(SITE, taskId, scope)).toBe(expectedStatus);
  });

  test.each<[string, ProjectSpec, string]>([
    [
      'a finished predecessor',
      { tasks: { A: { durationDays: 2, ...DONE }, B: 1 }, dependencies: [['A', 'B']] },
      'Ready',
    ],
    ['a start-to-start link', { tasks: { A: 2, B: 1 }, dependencies: [['A', 'B', 'SS']] }, 'Waits for the start of A'],
    ['a finish-to-finish link', { tasks: { A: 2, B: 1 }, dependencies: [['A', 'B', 'FF']] }, 'Ready, finishes after A'],
    [
      'a link into its summary',
      { tasks: { A: 2, S: { children: { B: 1 } } }, dependencies: [['A', 'S']] },
      'Waits for A',
    ],
    [
      'a lag after finished work',
      { tasks: { A: { durationDays: 2, ...DONE }, B: 1 }, dependencies: [['A', 'B', 'FS', 7, { isElapsed: true }]] },
      'Waits 7 calendar days after A',
    ],
    [
      'two predecessors',
      {
        tasks: { A: 1, C: 3, B: 1 },
        dependencies: [
          ['A', 'B'],
          ['C', 'B'],
        ],
      },
      'Waits for C and A',
    ],
  ])('describes %s', (_title, spec, expectedStatus) => {
    expect(getStatus(buildProject(spec), 'B')).toBe(expectedStatus);
  });

  test('unfinished work from before today is overdue', () => {
    expect(getStatus(SITE, 'Walls', ALL_WORK, '2027-01-11')).toBe('Overdue · Ready');
  });

  test('work that is only behind the baseline is not overdue', () => {
    const project = replaceTaskFields(addBaseline(SITE), 'Walls', {
      constraintType: 'SNET',
      constraintDate: '2027-01-12',
    });

    expect(getStatus(project, 'Walls', ALL_WORK, '2027-01-11')).toBe('Ready');
  });
});

describe('sharing', () => {
  const HOSTILE_NAME = '</text><b>壁; a, b\\n\r\nEND:VEVENT\u202e';
  const HOSTILE_PLAN = buildProject({ tasks: { A: { name: HOSTILE_NAME } } });

  test('the text has a paragraph for each task', () => {
    expect(writeLookAheadText(buildLookAhead(SITE, CARPENTERS, 3, TODAY), FORMAT).split('\n\n')).toEqual([
      'Look-ahead – Carpenters – Test plan\n4–24 Jan · 2 tasks · away 12–13 Jan',
      'Joists\nThu 7 – Fri 15 Jan\nWaits for Walls (Bricklayers)',
      'Deck\nSat 16 – Mon 18 Jan\nAfter your Joists',
    ]);
  });

  test('a truncated text has the count of omitted tasks', () => {
    const tasks = Object.fromEntries(Array.from({ length: 103 }, (_value, index) => [`Task ${index}`, 1]));

    expect(writeLookAheadText(buildLookAhead(buildProject({ tasks }), ALL_WORK, 1, TODAY), FORMAT)).toMatch(
      /And 3 more tasks, which the PDF lists\.$/,
    );
  });

  test('a name is one line of the text', () => {
    const lines = writeLookAheadText(buildLookAhead(HOSTILE_PLAN, ALL_WORK, 1, TODAY), FORMAT).split('\n');

    expect(lines).toContain('</text><b>壁; a, b\\n END:VEVENT');
  });

  test('a name is escaped in the PDF', () => {
    const document = buildLookAheadDocument(buildLookAhead(HOSTILE_PLAN, ALL_WORK, 1, TODAY), 'A4', FORMAT);

    expect(runJobSync(buildPrintHtml(document, lightColors))).toContain('&lt;/text&gt;&lt;b&gt;壁');
  });

  test('a name round-trips through the calendar file', () => {
    expect(writeEvents(HOSTILE_PLAN).map(({ summary }) => summary)).toEqual(['</text><b>壁; a, b\\n END:VEVENT']);
  });

  test('an event lasts whole days, up to the day after the finish', () => {
    const [{ startDate, endDate }] = writeEvents(SITE);

    expect(startDate.toString()).toBe('2027-01-04');
    expect(endDate.toString()).toBe('2027-01-07');
  });

  test('an event keeps its ID after a rename and a delay, in another copy of the plan', () => {
    const editedCopy = { ...replaceTaskFields(SITE, 'Walls', { name: 'Blockwork', durationDays: 4 }), id: 'copy' };

    expect(writeEvents(editedCopy).map(({ uid }) => uid)).toEqual(writeEvents(SITE).map(({ uid }) => uid));
  });

  test('a later file has a higher sequence number', () => {
    expect(writeEvents(SITE, '2027-01-11T09:00:00.000Z')[0].sequence).toBeGreaterThan(writeEvents(SITE)[0].sequence);
  });
});

import fc from 'fast-check';

import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { FULL_MODEL_FEATURES, createProjectArbitrary } from '@test/builders/random-project';

import { toEpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getStatusLineDay, getTaskSpan } from './bar-spans';
import { buildChartGeometry, getRowLinkPath, getRowShapes } from './chart-geometry';
import { isNearbyRoute } from './link-routes';
import { DEFAULT_ROW_QUERY } from './row-query';
import { buildRows } from './rows';
import { getNonWorkingSpans } from './time-scale';

const MONDAY = toEpochDay('2027-01-04');
const TIME_WINDOW = { startDay: MONDAY - 7, endDay: MONDAY + 63, dayWidth: 10 };
const MONDAY_X = 70;
const ROW_HEIGHT = 44;
const ROW_FRAME = { rowHeight: ROW_HEIGHT, centerY: 30, barHeight: 18 };

function buildGeometry(project: Project, collapsedTaskIds: string[] = []) {
  const rowList = buildRows(project, { query: DEFAULT_ROW_QUERY, collapsedTaskIds, today: '2027-01-04' });
  return buildChartGeometry(project, rowList, {
    dayWidth: TIME_WINDOW.dayWidth,
    rowFrame: ROW_FRAME,
    today: '2027-01-04',
  });
}

function getDrawnKinds(spec: ProjectSpec, rowIndex: number) {
  const shapes = getRowShapes(buildGeometry(buildProject(spec)), rowIndex, TIME_WINDOW);
  return shapes.map(({ kind }) => kind);
}

function getSpan(spec: ProjectSpec, taskIndex: number) {
  const { startDay, endDay } = getTaskSpan(getSchedule(buildProject(spec)), taskIndex);
  return [startDay - MONDAY, endDay - MONDAY];
}

/** Returns the x of each line of `path` that touches the height `y`. */
function getCrossings(path: string, y: number) {
  const lines = [...path.matchAll(/M([-\d.]+) ([-\d.]+)L\1 ([-\d.]+)(?=M|$)/g)];
  return new Set(lines.filter((line) => line.slice(2).map(Number).includes(y)).map((line) => Number(line[1])));
}

describe('bars', () => {
  test('three days from a Friday cover five columns, across a clock change', () => {
    const [startDay, endDay] = getSpan({ start: '2027-03-12', tasks: { A: 3 } }, 0);

    expect(endDay - startDay).toBe(5);
  });

  test('a part of a day covers that part of its column', () => {
    expect(getSpan({ tasks: { A: 0.5, B: 1 }, dependencies: [['A', 'B']] }, 1)).toEqual([0.5, 1.5]);
  });

  test('a milestone is positioned at the end of the task that it follows', () => {
    expect(getSpan({ tasks: { A: 5, M: 0 }, dependencies: [['A', 'M']] }, 1)).toEqual([5, 5]);
  });

  test.each<[string, ProjectSpec['tasks'], string[]]>([
    ['a task with float', { A: 1, B: 2 }, ['task']],
    ['a critical task', { A: 1 }, ['criticalTask']],
    ['a summary', { S: { children: { A: 1 } } }, ['summary']],
    ['a milestone', { M: 0, B: 2 }, ['milestone']],
    [
      'progress',
      { A: { durationDays: 2, percentComplete: 50, actualStart: '2027-01-04' }, B: 5 },
      ['task', 'progress'],
    ],
    ['a deadline', { A: { deadline: '2027-01-08' }, B: 5 }, ['task', 'deadline']],
    ['a missed deadline', { A: { durationDays: 5, deadline: '2027-01-05' } }, ['criticalTask', 'missedDeadline']],
    ['an inactive task as an outline', { A: { isActive: false }, B: 1 }, ['inactive']],
    [
      'posts on a pinned task',
      { A: { pinnedDates: { start: '2027-01-05', finish: '2027-01-05' } }, B: 5 },
      ['task', 'pin'],
    ],
    ['nothing outside the window', { A: { constraintType: 'SNET', constraintDate: '2028-01-03' } }, []],
  ])('a row draws %s', (_name, tasks, expectedKinds) => {
    expect(getDrawnKinds({ tasks }, 0)).toEqual(expectedKinds);
  });

  test('a row draws its baseline behind its bar', () => {
    const tasks = [{ taskId: 'A', start: '2027-01-04', finish: '2027-01-05', durationDays: 2, cost: 0 }];
    const baseline = { savedAt: '2027-01-01T09:00:00.000Z', tasks };

    expect(getDrawnKinds({ tasks: { A: 1 }, baseline }, 0)).toEqual(['baseline', 'criticalTask']);
  });

  test('a ten-year bar is clipped to the window', () => {
    const shapes = getRowShapes(buildGeometry(buildProject({ tasks: { A: 2600 } })), 0, TIME_WINDOW);

    const coordinates = shapes.flatMap(({ path }) => path.match(/[\d.]+/g) ?? []).map(Number);
    expect(Math.max(...coordinates)).toBeLessThan(720);
  });
});

describe('calendars and progress on a bar', () => {
  /** Returns the days from Monday that each subpath of a shape covers, in the first row. */
  function listDayRanges(spec: ProjectSpec, kind: string) {
    const shape = getRowShapes(buildGeometry(buildProject(spec)), 0, TIME_WINDOW).find((item) => item.kind === kind);
    return (shape?.path.split('Z').filter(Boolean) ?? []).map((subpath) => {
      const xs = [...subpath.matchAll(/[MHQ]([-\d.]+)/g)].map((match) => (Number(match[1]) - MONDAY_X) / 10);
      return [Math.min(...xs), Math.max(...xs)];
    });
  }
  const createLeave = (start: string, finish: string) => ({
    baseId: null,
    week: Array(7).fill(null),
    exceptions: [{ name: '', start, finish, intervals: [] }],
    externalId: null,
  });

  test.each([
    ['before a weekend', '2027-01-06', 5, 60, 5],
    ['after a weekend', '2027-01-08', 5, 40, 8],
    ['at a percentage that was rounded up', '2027-01-07', 3, 67, 5],
  ])(
    'the fill ends with the working time done, %s',
    (_name, actualStart, durationDays, percentComplete, expectedDay) => {
      const tasks = { A: { durationDays, percentComplete, actualStart } };

      expect(listDayRanges({ tasks }, 'criticalProgress')[0][1]).toBeCloseTo(expectedDay, 1);
    },
  );

  test('a pause is a gap from the cutoff to the day on which work resumes', () => {
    const remainingWork = { days: 2, from: '2027-01-12' };
    const tasks = { A: { durationDays: 4, percentComplete: 50, actualStart: '2027-01-04', remainingWork } };

    expect(listDayRanges({ tasks, statusDate: '2027-01-05', statusTime: 1440 }, 'criticalTask')).toEqual([
      [0, 2],
      [8, 10],
    ]);
  });

  test('work that resumes on the next working day has no gap', () => {
    const remainingWork = { days: 2, from: '2027-01-11' };
    const tasks = { A: { durationDays: 7, percentComplete: 70, actualStart: '2027-01-04', remainingWork } };

    expect(listDayRanges({ tasks, statusDate: '2027-01-08', statusTime: 1440 }, 'criticalTask')).toEqual([[0, 9]]);
  });

  test('only a holiday of the task’s own calendar is hollow', () => {
    const spec = {
      calendars: { Site: { holidays: ['2027-01-06'] } },
      tasks: { A: { durationDays: 7, calendarId: 'Site' } },
    };

    expect(listDayRanges(spec, 'daysOff')).toEqual([[2, 3]]);
  });

  test.each([
    ['its only resource', ['Ann']],
    ['one of two resources', ['Ann', 'Bo']],
  ])('the days off of %s are hollow', (_name, resourceIds) => {
    const resources = { Ann: { calendar: createLeave('2027-01-05', '2027-01-06') }, Bo: {} };
    const assignments = resourceIds.map((resourceId): [string, string] => ['A', resourceId]);

    expect(listDayRanges({ tasks: { A: 3 }, resources, assignments }, 'daysOff')).toEqual([[1, 3]]);
  });

  test('a task that spans its links has a lower bar', () => {
    const getHeight = (spanKind: 'links' | null): number => {
      const geometry = buildGeometry(buildProject({ tasks: { A: { spanKind }, B: 5 } }));
      const [{ path }] = getRowShapes(geometry, 0, TIME_WINDOW);
      return 2 * (ROW_FRAME.centerY - Number(/^M[\d.]+ ([\d.]+)/.exec(path)![1]));
    };

    expect(getHeight('links')).toBeLessThan(getHeight(null) / 2);
  });

  test('an elapsed duration runs through the weekend', () => {
    expect(getSpan({ start: '2027-01-08', tasks: { A: { durationDays: 3, isElapsed: true } } }, 0)).toEqual([4, 7]);
  });

  test.each([
    ['the end of the status date', { statusDate: '2027-01-05', statusTime: 1440 }, 2],
    ['the start of the status date', { statusDate: '2027-01-05', statusTime: 0 }, 1],
    ['an imported time', { statusDate: '2027-01-05', statusTime: 720 }, 1.5],
    ['the start of today with no status date', {}, 3],
  ])('the status line is at %s', (_name, spec, expectedDay) => {
    expect(getStatusLineDay(buildProject(spec), '2027-01-07') - MONDAY).toBe(expectedDay);
  });

  test('the baseline bar is that of the active baseline', () => {
    const createBaseline = (id: string, day: string) => ({
      id,
      name: id,
      savedAt: '2027-01-01T09:00:00.000Z',
      externalId: null,
      tasks: [{ taskId: 'A', start: day, finish: day, durationDays: 1, cost: 0 }],
    });
    const baselines = [createBaseline('Tender', '2027-01-04'), createBaseline('Contract', '2027-01-07')];

    expect(listDayRanges({ tasks: { A: 1 }, baselines, activeBaselineId: 'Contract' }, 'baseline')).toEqual([[3, 4]]);
  });

  test('no shape of a random plan has an invalid coordinate', () => {
    fc.assert(
      fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), (project) => {
        const geometry = buildGeometry(project);
        const shapes = geometry.rows.flatMap((_, index) => getRowShapes(geometry, index, TIME_WINDOW));

        expect(shapes.map(({ path }) => path).join('')).not.toMatch(/NaN|Infinity/);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('links', () => {
  function getRoute(spec: ProjectSpec, collapsedTaskIds?: string[]) {
    const [{ fromRow, toRow, ...route }] = buildGeometry(buildProject(spec), collapsedTaskIds).routes;
    const xs = [route.fromX, route.trunkX, route.approachX, route.toX];
    return { rows: [fromRow, toRow], xs: xs.map((x) => x - MONDAY * TIME_WINDOW.dayWidth) };
  }

  test.each([
    ['FS', 0, 'turns from under its predecessor', [30, 20.5, 20.5, 30]],
    ['FS', 2, 'turns just after its predecessor', [30, 35, 35, 70]],
    ['FS', -2, 'doubles back to an overlapping successor', [30, 35, 0.5, 10]],
    ['SS', 1, 'runs left of both starts', [0, -5, -5, 10]],
    ['FF', 1, 'runs right of both finishes', [30, 49.5, 49.5, 40]],
    ['SF', 2, 'doubles back to the finish', [0, -5, 29.5, 20]],
  ] as const)('%s with lag %d %s', (type, lagDays, _name, expectedXs) => {
    expect(getRoute({ tasks: { A: 3, B: 1 }, dependencies: [['A', 'B', type, lagDays]] }).xs).toEqual(expectedXs);
  });

  test('an FS link from a bar too short for a bend is one vertical segment', () => {
    expect(getRoute({ tasks: { A: 0.5, B: 3 }, dependencies: [['A', 'B']] }).xs).toEqual([5, 10, 10, 10]);
  });

  test.each([
    ['the next row', 'T1', 0, true],
    ['a distant row', 'T9', 0, false],
    ['a date more than a screen later', 'T1', 30, false],
  ] as const)('whether a link to %s is nearby', (_name, successorId, lagDays, isNearby) => {
    const tasks = Object.fromEntries(Array.from({ length: 10 }, (_, index) => [`T${index}`, 2]));
    const { routes, rows } = buildGeometry(buildProject({ tasks, dependencies: [['T0', successorId, 'FS', lagDays]] }));

    expect(isNearbyRoute(routes[0], rows, 226)).toBe(isNearby);
  });

  test('a link from a collapsed task is not nearby', () => {
    const project = buildProject({ tasks: { S: { children: { A: 1 } }, B: 1 }, dependencies: [['A', 'B']] });
    const { routes, rows } = buildGeometry(project, ['S']);

    expect(isNearbyRoute(routes[0], rows, 226)).toBe(false);
  });

  test('a link from a collapsed task leaves its summary at the date of the task', () => {
    const spec: ProjectSpec = { tasks: { S: { children: { A: 1, B: 4 } }, C: 2 }, dependencies: [['A', 'C']] };

    expect(getRoute(spec, ['S'])).toEqual({ rows: [0, 1], xs: [10, 0.5, 0.5, 10] });
  });

  test('a link inside a collapsed summary is not drawn', () => {
    const project = buildProject({ tasks: { S: { children: { A: 1, B: 1 } } }, dependencies: [['A', 'B']] });

    expect(buildGeometry(project, ['S']).routes).toEqual([]);
  });

  test('only a driving link between critical tasks is critical', () => {
    const dependencies: ProjectSpec['dependencies'] = [
      ['A', 'B'],
      ['A', 'C'],
      ['B', 'C'],
    ];
    const { routes } = buildGeometry(buildProject({ tasks: { A: 1, B: 1, C: 1 }, dependencies }));

    expect(routes.map(({ isCritical }) => isCritical)).toEqual([true, false, true]);
  });

  test.each([
    ['downward', 'T0', 'T199'],
    ['upward', 'T199', 'T0'],
  ])('a row far from both ends draws a %s link through it', (_name, predecessorId, successorId) => {
    const tasks = Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`T${index}`, 2]));
    const geometry = buildGeometry(buildProject({ tasks, dependencies: [[predecessorId, successorId]] }));

    const x = MONDAY_X + 10.5;
    expect(getRowShapes(geometry, 100, TIME_WINDOW)).toContainEqual({
      kind: 'criticalLink',
      path: `M${x} 0L${x} ${ROW_HEIGHT}`,
    });
  });

  test('every line that leaves the bottom of a row enters the top of the next', () => {
    fc.assert(
      fc.property(createProjectArbitrary({ ...FULL_MODEL_FEATURES, maxTaskCount: 80 }), (project) => {
        const geometry = buildGeometry(project);
        const paths = geometry.rows.map((_, index) => getRowLinkPath(geometry, geometry.routes, index, TIME_WINDOW));

        const exits = paths.slice(0, -1).map((path) => getCrossings(path, ROW_HEIGHT));
        expect(paths.slice(1).map((path) => getCrossings(path, 0))).toEqual(exits);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

test('a holiday joins the weekend next to it', () => {
  const workingTime = getSchedule(buildProject({ calendar: { holidays: ['2027-01-08'] } })).workingTime;

  const spans = getNonWorkingSpans(workingTime, { startDay: MONDAY, endDay: MONDAY + 8, dayWidth: 8 });

  expect(spans).toEqual([{ startDay: MONDAY + 4, endDay: MONDAY + 7 }]);
});

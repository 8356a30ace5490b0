import { lightColors } from '@/theme';
import { buildProject } from '@test/builders/build-project';

import { toEpochDay } from '../calendar/epoch-day';
import { DEFAULT_CHART_DISPLAY } from '../gantt/chart-display';
import { COLUMN_KEYS } from '../gantt/columns';
import { DEFAULT_ROW_QUERY } from '../gantt/row-query';
import { getRowName } from '../gantt/rows';
import { runJobSync } from '../jobs/job';
import { getSchedule } from '../schedule/calculate-schedule';
import { createDisplayFormat } from '../text/display-format';
import { buildPrintHtml } from './build-html';
import { buildPage, createChartDocument } from './build-page';
import { buildPrintLayout, getImageScale, PAPER_SIZES, ROW_HEIGHT } from './print-layout';

function buildChain(taskCount, lastName = `T${taskCount}`) {
  const ids = Array.from({ length: taskCount }, (_value, index) => `T${index + 1}`);
  return buildProject({
    tasks: Object.fromEntries(ids.map((id) => [id, { name: id === ids.at(-1) ? lastName : id }])),
    dependencies: ids.slice(1).map((id, index) => [ids[index], id]),
  });
}

function buildLayout(project, options = {}) {
  const { startDay, finishDay } = getSchedule(project);
  return buildPrintLayout(project, {
    paper: 'A4',
    zoom: 'fit',
    range: { firstDay: startDay, lastDay: finishDay },
    isLimitedToRange: true,
    query: DEFAULT_ROW_QUERY,
    collapsedTaskIds: [],
    today: '2027-01-06',
    weekStart: 1,
    colorMode: 'critical',
    columnKeys: DEFAULT_CHART_DISPLAY.printColumnKeys,
    format: createDisplayFormat('en-GB', '2027-01-06'),
    ...options,
  });
}

const buildPages = (layout) => Array.from({ length: layout.pageCount }, (_value, index) => buildPage(layout, index));
const listTexts = (page) => page.layers.flatMap((layer) => layer.texts.map(({ text }) => text));
const listRowNames = (layout) => layout.geometry.rows.map(getRowName);
const createRange = (first, last) => ({ firstDay: toEpochDay(first), lastDay: toEpochDay(last) });

describe('60 chained tasks, the last with a Chinese name', () => {
  const project = buildChain(60, '基础施工');

  test('every row is printed once', () => {
    const texts = buildPages(buildLayout(project)).flatMap(listTexts);

    expect(texts.filter((text) => /^T\d+$|基础施工/.test(text))).toEqual(project.tasks.map(({ name }) => name));
  });

  test('every bar is printed once', () => {
    const barPaths = buildPages(buildLayout(project)).flatMap((page) => page.layers[1].paths);

    expect(barPaths.filter(({ fill }) => fill === 'criticalRemaining')).toHaveLength(60);
  });

  test('each page has the title, columns, date header, legend and page number', () => {
    const pages = buildPages(buildLayout(project));

    expect(pages).toHaveLength(3);
    pages.forEach((page, index) => {
      const expectedTexts = ['Test plan', 'WBS', 'Finish', 'January 2027', 'Critical', `Page ${index + 1} of 3`];
      expect(listTexts(page)).toEqual(expect.arrayContaining(expectedTexts));
    });
  });

  test('at day zoom the pages also run across, with no day omitted or repeated', () => {
    const { timeWindows, pageCount } = buildLayout(project, { zoom: 'day' });

    expect(timeWindows.length).toBeGreaterThan(1);
    expect(pageCount).toBe(3 * timeWindows.length);
    expect(timeWindows.slice(1).map(({ startDay }) => startDay)).toEqual(
      timeWindows.slice(0, -1).map(({ endDay }) => endDay),
    );
    expect(timeWindows.at(-1).endDay).toBeGreaterThan(getSchedule(project).finishDay);
  });

  test('a three-week look-ahead is one page of the tasks in it', () => {
    const layout = buildLayout(project, { range: createRange('2027-01-11', '2027-01-31') });

    expect(layout.pageCount).toBe(1);
    expect(listRowNames(layout)).toEqual(project.tasks.slice(5, 20).map(({ name }) => name));
  });

  test('the tasks outside the range can be kept', () => {
    const layout = buildLayout(project, { range: createRange('2027-01-11', '2027-01-31'), isLimitedToRange: false });

    expect(listRowNames(layout)).toHaveLength(60);
  });
});

test('a summary is omitted when none of its tasks is in the range', () => {
  const project = buildProject({
    tasks: { Gap: { children: { Before: 1, After: 1 } }, Outer: { children: { Inner: { children: { Long: 20 } } } } },
    dependencies: [['Before', 'After', 'FS', 15]],
  });

  const layout = buildLayout(project, { range: createRange('2027-01-11', '2027-01-15') });

  expect(listRowNames(layout)).toEqual(['Outer', 'Inner', 'Long']);
});

test('the view’s filter selects the rows and is named on the page', () => {
  const project = buildProject({ tasks: { Long: 5, Short: 1 } });

  const layout = buildLayout(project, { query: { ...DEFAULT_ROW_QUERY, filters: ['critical'] } });

  expect(listRowNames(layout)).toEqual(['Long']);
  expect(listTexts(buildPage(layout, 0))).toContain('4 Jan 2027 – 8 Jan 2027 · Critical');
});

test.each(Object.keys(PAPER_SIZES))('a page has the width of %s paper and is shorter than it', (paper) => {
  const { pageWidth, pageHeight } = buildLayout(buildChain(3), { paper });

  expect(pageWidth).toBe(PAPER_SIZES[paper].width);
  expect(pageHeight).toBeLessThan(PAPER_SIZES[paper].height);
});

test('markup in a name is escaped in the HTML', () => {
  const project = { ...buildChain(1, '<b>&\u0001'), name: '</title><script>' };

  const html = runJobSync(buildPrintHtml(createChartDocument(buildLayout(project), 'A4'), lightColors));

  expect(html).toContain('&lt;b&gt;&amp;');
  expect(html).not.toMatch(/<b>|<script>|\u0001/);
});

test('an image holds every row on one page of at most 4,096 pixels a side', () => {
  const layout = buildLayout(buildChain(120), { paper: 'image' });

  expect(layout.pageCount).toBe(1);
  expect(layout.pageHeight * getImageScale(layout)).toBeLessThanOrEqual(4096);
});

test('an image whose text would be too small has no scale', () => {
  expect(getImageScale(buildLayout(buildChain(300), { paper: 'image' }))).toBeNull();
});

describe('a name of 255 characters', () => {
  const name = 'Submit shop drawings and order long lead items '.repeat(6).slice(0, 255).trim();

  test.each([
    ['the default columns', DEFAULT_CHART_DISPLAY.printColumnKeys],
    ['every column', COLUMN_KEYS],
  ])('is printed without truncation beside %s', (_name, columnKeys) => {
    const texts = listTexts(buildPage(buildLayout(buildChain(1, name), { columnKeys }), 0));

    expect(texts.join(' ')).toContain(name);
  });

  test('makes only its own row taller', () => {
    const [[firstRow, secondRow]] = buildLayout(buildChain(2, name)).rowPages;

    expect(firstRow.height).toBe(ROW_HEIGHT);
    expect(secondRow.height).toBeGreaterThan(2 * ROW_HEIGHT);
  });
});

describe('a plan with resources', () => {
  const project = buildProject({
    tasks: { Dig: 5, Fence: 1 },
    resources: { Crew: {} },
    assignments: [['Fence', 'Crew']],
  });

  test('has the chosen columns', () => {
    const { columns } = buildLayout(project, { columnKeys: ['resources', 'cost'] });

    expect(columns.map(({ title }) => title)).toEqual(['Task', 'Cost', 'Resources']);
  });

  test('labels a bar with its resource', () => {
    expect(listTexts(buildPage(buildLayout(project), 0))).toContain('Crew');
  });

  test('has the colours and legend of "Colour by"', () => {
    const page = buildPage(buildLayout(project, { colorMode: 'resource' }), 0);

    expect(page.layers[1].paths.map(({ fill }) => fill)).toContain('blueSeriesRemaining');
    expect(listTexts(page)).toContain('Unassigned');
  });
});

test('an inactive task is struck through in the HTML', () => {
  const project = buildProject({ tasks: { Dig: { isActive: false }, Pour: 1 } });

  const html = runJobSync(buildPrintHtml(createChartDocument(buildLayout(project), 'A4'), lightColors));

  expect([...html.matchAll(/line-through[^>]*>(\w+)/g)].map(([, name]) => name)).toEqual(['Dig']);
});

test('the legend’s bar of done work is as wide as that of a task', () => {
  const [task, , done] = buildPage(buildLayout(buildProject({ tasks: { Dig: 1 } })), 0).layers.at(-1)!.paths;

  expect(done.path).toBe(task.path);
});

test('the legend names the active baseline', () => {
  const project = buildProject({ tasks: { Dig: 1 }, baseline: { name: 'Contract' } });

  expect(listTexts(buildPage(buildLayout(project), 0))).toContain('Contract');
});

describe('a look-ahead from today', () => {
  const done = { durationDays: 1, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-04' };
  const project = buildProject({ tasks: { Done: done, Overdue: 2, Current: 30 } });
  const options = { today: '2027-02-01', range: createRange('2027-02-01', '2027-02-21') };

  test('includes overdue unfinished work', () => {
    expect(listRowNames(buildLayout(project, options))).toEqual(['Overdue', 'Current']);
  });

  test('gives the date of overdue work in place of its bar', () => {
    expect(listTexts(buildPage(buildLayout(project, options), 0))).toContain('‹ Overdue since 5 Jan 2027');
  });
});

import { buildProject } from '@test/builders/build-project';

import { lightColors } from '@/theme';

import { toEpochDay } from '../calendar/epoch-day';
import { DEFAULT_ROW_QUERY } from '../gantt/row-query';
import { runJobSync } from '../jobs/job';
import { getSchedule } from '../schedule/calculate-schedule';
import { createDisplayFormat } from '../text/display-format';
import { buildPrintHtml } from './build-html';
import { buildPage } from './build-page';
import { fitText } from './fit-text';
import { buildPrintLayout, PAPER_SIZES } from './print-layout';
import { getImageScale } from './print-limits';
import { getRowName } from './table-columns';

function buildChain(taskCount, lastName = `T${taskCount}`) {
  const ids = Array.from({ length: taskCount }, (_value, index) => `T${index + 1}`);
  return buildProject({
    tasks: Object.fromEntries(ids.map((id) => [id, { name: id === ids.at(-1) ? lastName : id }])),
    dependencies: ids.slice(1).map((id, index) => [ids[index], id]),
  });
}

function layOut(project, options = {}) {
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
    const texts = buildPages(layOut(project)).flatMap(listTexts);

    expect(texts.filter((text) => /^T\d+$|基础施工/.test(text))).toEqual(project.tasks.map(({ name }) => name));
  });

  test('every bar is printed once', () => {
    const barPaths = buildPages(layOut(project)).flatMap((page) => page.layers[1].paths);

    expect(barPaths.filter(({ fill }) => fill === 'criticalRemaining')).toHaveLength(60);
  });

  test('each page repeats the title, columns, date header and legend, and has its number', () => {
    const pages = buildPages(layOut(project));

    expect(pages).toHaveLength(3);
    pages.forEach((page, index) => {
      const expectedTexts = ['Test plan', 'WBS', 'Finish', 'January 2027', 'Critical', `Page ${index + 1} of 3`];
      expect(listTexts(page)).toEqual(expect.arrayContaining(expectedTexts));
    });
  });

  test('at day zoom the pages also run across, with no day left out or repeated', () => {
    const { timeWindows, pageCount } = layOut(project, { zoom: 'day' });

    expect(timeWindows.length).toBeGreaterThan(1);
    expect(pageCount).toBe(3 * timeWindows.length);
    expect(timeWindows.slice(1).map(({ startDay }) => startDay)).toEqual(
      timeWindows.slice(0, -1).map(({ endDay }) => endDay),
    );
    expect(timeWindows.at(-1).endDay).toBeGreaterThan(getSchedule(project).finishDay);
  });

  test('a three-week look-ahead is one page of the tasks in it', () => {
    const layout = layOut(project, { range: createRange('2027-01-11', '2027-01-31') });

    expect(layout.pageCount).toBe(1);
    expect(listRowNames(layout)).toEqual(project.tasks.slice(5, 20).map(({ name }) => name));
  });

  test('the tasks outside the range can be kept', () => {
    const layout = layOut(project, { range: createRange('2027-01-11', '2027-01-31'), isLimitedToRange: false });

    expect(listRowNames(layout)).toHaveLength(60);
  });
});

test('a summary is left out when none of its tasks is in the range', () => {
  const project = buildProject({
    tasks: { Gap: { children: { Before: 1, After: 1 } }, Outer: { children: { Inner: { children: { Long: 20 } } } } },
    dependencies: [['Before', 'After', 'FS', 15]],
  });

  const layout = layOut(project, { range: createRange('2027-01-11', '2027-01-15') });

  expect(listRowNames(layout)).toEqual(['Outer', 'Inner', 'Long']);
});

test('the view’s filter selects the rows and is named on the page', () => {
  const project = buildProject({ tasks: { Long: 5, Short: 1 } });

  const layout = layOut(project, { query: { ...DEFAULT_ROW_QUERY, filters: ['critical'] } });

  expect(listRowNames(layout)).toEqual(['Long']);
  expect(listTexts(buildPage(layout, 0))).toContain('4 Jan 2027 – 8 Jan 2027 · Critical');
});

test.each(Object.keys(PAPER_SIZES))('a page has the width of %s paper and is shorter than it', (paper) => {
  const { pageWidth, pageHeight } = layOut(buildChain(3), { paper });

  expect(pageWidth).toBe(PAPER_SIZES[paper].width);
  expect(pageHeight).toBeLessThan(PAPER_SIZES[paper].height);
});

test('markup in a name stays text in the HTML', () => {
  const project = { ...buildChain(1, '<b>&\u0001'), name: '</title><script>' };

  const html = runJobSync(buildPrintHtml(layOut(project), lightColors));

  expect(html).toContain('&lt;b&gt;&amp;');
  expect(html).not.toMatch(/<b>|<script>|\u0001/);
});

test('an image holds every row on one page of at most 4,096 pixels a side', () => {
  const layout = layOut(buildChain(120), { paper: 'image' });

  expect(layout.pageCount).toBe(1);
  expect(layout.pageHeight * getImageScale(layout)).toBeLessThanOrEqual(4096);
});

test('an image whose text would be too small has no scale', () => {
  expect(getImageScale(layOut(buildChain(300), { paper: 'image' }))).toBeNull();
});

test('a long name is cut between characters, never inside one', () => {
  expect(fitText('🏗'.repeat(50), 10, 75)).toMatch(/^(🏗)+…$/u);
});

import { buildProject } from '@test/builders/build-project';
import { buildExample } from '@test/builders/example-project';

import { getSchedule } from '../schedule/calculate-schedule';
import { getThumbnailBars, MAX_THUMBNAIL_BAR_COUNT } from './thumbnail';

test('a small plan has one bar per task, without its summaries', () => {
  const project = buildProject({ tasks: { S: { children: { A: 1, B: 3, C: 2 } } }, dependencies: [['A', 'B']] });

  expect(getThumbnailBars(getSchedule(project))).toEqual([
    { left: 0, right: 0.25, isCritical: true },
    { left: 0.25, right: 1, isCritical: true },
    { left: 0, right: 0.5, isCritical: false },
  ]);
});

test('a large plan is reduced to bars that span its whole length', () => {
  const bars = getThumbnailBars(getSchedule(buildExample('2027-03-10')));

  expect(bars.length).toEqual(MAX_THUMBNAIL_BAR_COUNT);
  expect(bars[0].left).toBe(0);
  expect(bars.at(-1).right).toBe(1);
});

test('an empty plan has no bars', () => {
  expect(getThumbnailBars(getSchedule(buildProject()))).toEqual([]);
});

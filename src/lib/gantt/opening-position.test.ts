import fc from 'fast-check';

import { buildProject, type TaskSpec } from '@test/builders/build-project';
import { ALL_FEATURES, createProjectArbitrary } from '@test/builders/random-project';

import { toEpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getOpeningPosition } from './opening-position';
import { DEFAULT_ROW_QUERY } from './row-query';
import { buildRows, getRowName } from './rows';
import { getScheduleSpan, getVisibleSpan } from './viewport';

const VIEWPORT = { width: 226, dayWidth: 8 };
const VISIBLE_ROW_COUNT = 8;

function openChart(project: Project, referenceDay: number) {
  const rowList = buildRows(project, { query: DEFAULT_ROW_QUERY, collapsedTaskIds: [], today: '2027-01-04' });
  const planSpan = getScheduleSpan(getSchedule(project));
  const options = { planSpan, referenceDay, viewport: VIEWPORT, visibleRowCount: VISIBLE_ROW_COUNT };
  const { topRowIndex, scrollDay } = getOpeningPosition(rowList, options);
  return {
    rows: rowList.rows.slice(topRowIndex, topRowIndex + VISIBLE_ROW_COUNT),
    span: getVisibleSpan(scrollDay, VIEWPORT),
  };
}

const buildTasks = (prefix: string, spec: TaskSpec) =>
  Object.fromEntries(Array.from({ length: 10 }, (_value, index) => [`${prefix}${index}`, spec]));

test('the chart opens on the phase in progress rather than on one long task among finished ones', () => {
  const current = { durationDays: 5, constraintType: 'SNET', constraintDate: '2027-06-07' } as const;
  const project = buildProject({ tasks: { Supervise: 200, ...buildTasks('Early', 1), ...buildTasks('Now', current) } });

  const { rows } = openChart(project, toEpochDay('2027-06-08'));

  expect(getRowName(rows[0])).toBe('Now0');
});

test('the opening view of any plan, on any day, shows a bar', () => {
  const projects = createProjectArbitrary({ ...ALL_FEATURES, maxTaskCount: 60 });
  fc.assert(
    fc.property(projects, fc.integer({ min: -50, max: 300 }), (project, dayOffset) => {
      fc.pre(project.tasks.length > 0);

      const { rows, span } = openChart(project, getSchedule(project).startDay + dayOffset);

      const nodes = rows.flatMap((row) => (row.kind === 'task' ? row.node : []));
      expect(nodes.some(({ startDay, finishDay }) => startDay < span.endDay && finishDay + 1 > span.startDay)).toBe(
        true,
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

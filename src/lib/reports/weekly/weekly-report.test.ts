import { addBaseline } from '@test/builders/baselined-project';
import { buildProject, type TaskSpec } from '@test/builders/build-project';
import { buildLogEntry } from '@test/builders/log-entry';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { lightColors } from '@/theme';

import { addDays, toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { toFinishInstant } from '../../calendar/instant';
import { saveLogEntry } from '../../edits/log-entries';
import { changeProgress } from '../../edits/progress';
import { recordAsPlanned } from '../../edits/record-as-planned';
import { replaceTaskFields } from '../../edits/save-record';
import { setStatusDate } from '../../edits/status-date';
import { runJobSync } from '../../jobs/job';
import { END_OF_DAY, START_OF_DAY } from '../../model/calendars';
import { LIMITS } from '../../model/limits';
import type { HistoryRecord, Project } from '../../model/types';
import { buildPrintHtml } from '../../print/build-html';
import { getSchedule } from '../../schedule/calculate-schedule';
import { createDisplayFormat } from '../../text/display-format';
import { saveUpdate } from '../../update/save-update';
import { createUpdateDraft } from '../../update/update-draft';
import { selectPhases } from './phases';
import { buildReportDocument } from './report-document';
import { getReportPeriod } from './report-period';
import { writeReportText } from './report-text';
import {
  addComment,
  buildWeeklyReport,
  MAX_COMMENT_LENGTH,
  type ReportOptions,
  type WeeklyReport,
} from './weekly-report';

const TODAY = '2027-01-15';
const FORMAT = createDisplayFormat('en-GB', TODAY);

function createUpdate(statusDate: string, fields: Partial<HistoryRecord> = {}): HistoryRecord {
  return {
    statusDate,
    statusTime: END_OF_DAY,
    finish: '2027-01-29',
    milestoneDates: {},
    percentComplete: 0,
    pv: 0,
    ev: 0,
    ac: 0,
    recordedIds: null,
    ...fields,
  };
}

const PLAN = buildProject({
  tasks: { Dig: 5, Footings: { durationDays: 2, fixedCost: 120_000 }, Walls: 13, Handover: 0 },
  dependencies: [
    ['Dig', 'Footings'],
    ['Footings', 'Walls'],
    ['Walls', 'Handover'],
  ],
});
/** Planned to finish on 29 January. In the second week the footings took two days longer. */
const UPDATED_PLAN: Project = {
  ...setStatusDate(
    recordAsPlanned(replaceTaskFields(addBaseline(PLAN), 'Footings', { durationDays: 4 }), toFinishInstant(TODAY)),
    TODAY,
  ),
  history: [
    createUpdate('2027-01-08', { milestoneDates: { Handover: '2027-01-29' } }),
    createUpdate(TODAY, { finish: '2027-02-02' }),
  ],
  log: [
    buildLogEntry({ id: 'old', date: '2027-01-08', taskId: 'Dig', reason: 'design', taskLostDays: 1 }),
    buildLogEntry({
      id: 'frost',
      date: TODAY,
      taskId: 'Footings',
      reason: 'weather',
      note: 'Frost',
      taskLostDays: 2,
      projectLostDays: 2,
    }),
    buildLogEntry({ id: 'note', date: TODAY, note: 'Chase the invoice' }),
  ],
};

function buildReport(project: Project, options: Partial<ReportOptions> = {}): WeeklyReport {
  return buildWeeklyReport(project, {
    today: TODAY,
    weekStart: 1,
    sinceDate: null,
    hasMoney: false,
    simulation: null,
    ...options,
  });
}

function writeText(project: Project, options?: Partial<ReportOptions>): string {
  return writeReportText(buildReport(project, options), FORMAT);
}

function writeHtml(report: WeeklyReport): string {
  return runJobSync(buildPrintHtml(buildReportDocument(report, 'A4', FORMAT), lightColors));
}

function createTaskSpecs(prefix: string, count: number, spec: TaskSpec): Record<string, TaskSpec> {
  return Object.fromEntries(Array.from({ length: count }, (_value, index) => [`${prefix} ${index}`, spec]));
}

describe('period', () => {
  test.each([
    ['no update', [], '2027-01-09'],
    ['a fortnightly update', ['2027-01-01', TODAY], '2027-01-02'],
    ['daily updates', ['2027-01-07', '2027-01-08', '2027-01-11', '2027-01-14'], '2027-01-09'],
  ])('with %s', (_title, statusDates, expectedDate) => {
    const project = { ...PLAN, history: statusDates.map((statusDate) => createUpdate(statusDate)) };

    expect(toIsoDate(getReportPeriod(project, TODAY, null).firstDay)).toBe(expectedDate);
  });

  describe('between two Monday morning updates', () => {
    const stamp = { createId: () => 'id', timestamp: '2027-01-11T09:00:00.000Z' };
    const project = ['2027-01-11', '2027-01-18'].reduce(
      (updated, date) => saveUpdate(updated, createUpdateDraft(updated, date), stamp),
      buildProject({ tasks: { Dig: 6 } }),
    );
    const { period, nextPeriod, doneNodes } = buildReport(project, { today: '2027-01-18' });

    test('runs from Monday to Sunday', () => {
      expect([period.firstDay, period.lastDay, nextPeriod.firstDay].map(toIsoDate)).toEqual([
        '2027-01-11',
        '2027-01-17',
        '2027-01-18',
      ]);
    });

    test('includes the work of the first Monday', () => {
      expect(doneNodes.map(({ task }) => task.name)).toEqual(['Dig']);
    });
  });

  test('follows the chosen update', () => {
    const project = { ...PLAN, history: [createUpdate('2027-01-05'), createUpdate('2027-01-08')] };

    expect(toIsoDate(getReportPeriod(project, TODAY, '2027-01-05').firstDay)).toBe('2027-01-06');
  });
});

describe('a record that is dated before the period', () => {
  function saveEmptyUpdate(project: Project, statusDate: string, statusTime = END_OF_DAY): Project {
    const draft = { ...createUpdateDraft(project, statusDate), statusTime };
    return saveUpdate(project, draft, { createId: () => 'id', timestamp: `${statusDate}T17:00:00.000Z` });
  }

  function logDelay(project: Project, date: string): Project {
    return saveLogEntry(project, buildLogEntry({ id: 'rain', date, reason: 'weather' }));
  }

  const plan = buildProject({ tasks: { Dig: 30 } });

  test.each([
    ['2027-01-08', END_OF_DAY],
    ['2027-01-08', START_OF_DAY],
    ['2027-01-05', END_OF_DAY],
  ])('is reported when it was logged for %s after an update at minute %d of 8 January', (date, statusTime) => {
    const project = saveEmptyUpdate(logDelay(saveEmptyUpdate(plan, '2027-01-08', statusTime), date), TODAY, statusTime);

    expect(buildReport(project).delays).toMatchObject([{ id: 'rain' }]);
  });

  test('is not reported again when it was logged before the previous update', () => {
    const project = saveEmptyUpdate(saveEmptyUpdate(logDelay(plan, '2027-01-08'), '2027-01-08'), TODAY);

    expect(buildReport(project).delays).toEqual([]);
  });

  test('is not reported again after the history drops the update that recorded it', () => {
    let project = logDelay(saveEmptyUpdate(plan, '2027-01-04'), '2027-01-04');
    for (let day = 1; day <= LIMITS.historyRecordCount; day++) {
      project = saveEmptyUpdate(project, addDays('2027-01-04', day));
    }

    expect(buildReport(project).delays).toEqual([]);
  });

  test('is reported when it is a task that was marked done after the previous update', () => {
    const completed = changeProgress(saveEmptyUpdate(plan, '2027-01-08'), 'Dig', { kind: 'done' }, TODAY);

    expect(buildReport(saveEmptyUpdate(completed, TODAY)).doneNodes).toMatchObject([{ task: { id: 'Dig' } }]);
  });
});

describe('content', () => {
  test('the text of a delayed week has each figure', () => {
    expect(writeText(UPDATED_PLAN).split('\n\n')).toEqual([
      'Test plan\nProgress report, 9 Jan 2027 to 15 Jan 2027',
      'Forecast finish: Tue 2 Feb 2027\n2 working days later than forecast on 8 Jan (29 Jan)\n2 working days later than the baseline (29 Jan)',
      'At risk: The finish is 2 days behind the baseline\n46% done, 55% planned by now',
      'Milestones\n• Handover · Tue 2 Feb · 2 days behind · Moved 2 days later',
      'Delays\n• Footings · Weather: Frost · 2 days on the finish\nLost from the finish so far: Weather 2 days.',
      'Done in this period\n• Footings · Thu 14 Jan',
      'Next period, 16–22 Jan\n• Walls · 15 Jan–2 Feb · 8% done',
      'The forecast finish at each update\n• On 8 Jan: 29 Jan\n• On 15 Jan: 2 Feb',
    ]);
  });

  test('a plan with no baseline mentions none', () => {
    expect(writeHtml(buildReport(PLAN))).not.toMatch(/baseline|planned by now/i);
  });

  test('the PDF has no money by default', () => {
    expect(writeHtml(buildReport(UPDATED_PLAN))).not.toMatch(/\$|1,200/);
  });

  test('hasMoney adds the budget', () => {
    expect(writeText(UPDATED_PLAN, { hasMoney: true })).toContain('• Budget · US$1,200');
  });

  test('a missed "Finish by" is stated', () => {
    expect(writeText({ ...UPDATED_PLAN, finishBy: '2027-02-01' })).toContain('Misses the due date, 1 Feb');
  });

  test('a simulation adds its quantiles and the probability of the forecast', () => {
    const finishDays = ['02-02', '02-03', '02-04', '02-05', '02-09'].map((date) => toEpochDay(`2027-${date}`));

    expect(writeText(UPDATED_PLAN, { simulation: { finishDays, criticalCounts: [] } })).toContain(
      'an even chance of finishing by 4 Feb, and an 80% chance by 5 Feb. The chance of 2 Feb is 20%.',
    );
  });

  test('the text counts the phases that it omits', () => {
    const tasks = Object.fromEntries(
      Array.from({ length: 16 }, (_value, index) => [`Phase ${index}`, { children: { [`Task ${index}`]: 1 } }]),
    );

    expect(writeText(buildProject({ tasks }))).toContain('And 2 more phases.');
  });

  test('the phases are the children of a single root summary', () => {
    const project = buildProject({ tasks: { Job: { children: { Shell: { children: { Walls: 1 } }, Fit: 2 } } } });

    expect(selectPhases(getSchedule(project)).nodes.map(({ task }) => task.name)).toEqual(['Shell', 'Fit']);
  });
});

describe('PDF', () => {
  test('the comment is escaped', () => {
    expect(writeHtml(addComment(buildReport(PLAN), '</svg><img src=x> & more'))).toContain(
      '&lt;/svg&gt;&lt;img src=x&gt; &amp; more',
    );
  });

  test('long lists of long names with a full comment fit two pages', () => {
    const name = 'Reinforced concrete '.repeat(10);
    const done = { name, percentComplete: 100, actualStart: '2027-01-11', actualFinish: '2027-01-12' };
    const tasks = {
      ...createTaskSpecs('Done', 30, done),
      ...createTaskSpecs('Open', 30, { name, durationDays: 20 }),
      ...createTaskSpecs('Milestone', 30, { name, durationDays: 0 }),
    };
    const log = Array.from({ length: 30 }, (_value, index) =>
      buildLogEntry({ id: `${index}`, date: TODAY, reason: 'other', note: name }),
    );
    const project = addBaseline(buildProject({ name, tasks, log, history: [createUpdate('2027-01-08')] }));
    const report = addComment(buildReport(project, { hasMoney: true }), 'word '.repeat(MAX_COMMENT_LENGTH / 5));

    expect(buildReportDocument(report, 'Letter', FORMAT).pageCount).toBe(2);
  });

  test('random plans draw only finite coordinates', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const plan = buildRandomProject(seed, FULL_MODEL_FEATURES);
        const hasActiveTask = getSchedule(plan).tasks.some(({ isActive }) => isActive);
        const project = { ...(hasActiveTask ? addBaseline(plan) : plan), history: [createUpdate('2026-12-01')] };

        expect(writeHtml(buildReport(project, { hasMoney: true }))).not.toMatch(/NaN|Infinity|undefined/);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

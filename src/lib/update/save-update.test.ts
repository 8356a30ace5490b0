import { addBaseline } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { buildSiteProject } from '@test/builders/site-project';

import { findFinishCause } from '../analysis/finish-cause';
import { listTrendSeries } from '../analysis/finish-trend';
import { addDays } from '../calendar/epoch-day';
import { replaceTaskFields } from '../edits/save-record';
import { setStatusDate } from '../edits/status-date';
import { LIMITS } from '../model/limits';
import { getTask } from '../model/outline';
import type { Project, Task } from '../model/types';
import { createFormAnswer } from './apply-answers';
import { saveUpdate } from './save-update';
import {
  createUpdateDraft,
  resolveUpdateDraft,
  updateDraftSchema,
  type Answer,
  type UpdateDraft,
} from './update-draft';

function updateProject(project: Project, today: string, answers: UpdateDraft['answers'] = {}): Project {
  let idCount = project.log.length;
  const stamp = { createId: () => `entry-${idCount++}`, timestamp: `${today}T09:00:00.000Z` };
  return saveUpdate(project, { ...createUpdateDraft(project, today), answers }, stamp);
}

test('no days left finishes a task on its last working day', () => {
  const project = updateProject(buildSiteProject(), '2027-01-18', { Walls: { kind: 'days-left', daysLeft: 0 } });

  expect(getTask(project, 'Walls').actualFinish).toBe('2027-01-16');
});

test('parallel delays log the project’s lost days once, on the task that drives the finish', () => {
  const project = buildProject({ tasks: { Short: 5, Long: 5 } });

  const { log } = updateProject(project, '2027-01-11', {
    Short: { kind: 'days-left', daysLeft: 1 },
    Long: { kind: 'days-left', daysLeft: 3 },
  });

  expect(log).toMatchObject([
    { taskId: 'Short', taskLostDays: 1, projectLostDays: 0 },
    { taskId: 'Long', taskLostDays: 3, projectLostDays: 3 },
  ]);
});

test.each([
  ['only inherits the delay', 1, [2, 0]],
  ['adds a delay of its own', 4, [2, 3]],
])('a late predecessor keeps its share of the lost days when its successor %s', (_title, daysLeft, expectedDays) => {
  const project = buildProject({ tasks: { Dig: 2, Pour: 2 }, dependencies: [['Dig', 'Pour']] });
  const createAnswer = (fields: Partial<Task>): Answer =>
    createFormAnswer(project, replaceTaskFields(project, 'Dig', fields), 'Dig');

  const { log } = updateProject(project, '2027-01-11', {
    Dig: createAnswer({ percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-07' }),
    Pour: createAnswer({ actualStart: '2027-01-08', remainingWork: { days: daysLeft, from: '2027-01-11' } }),
  });

  expect(log.map(({ projectLostDays }) => projectLostDays)).toEqual(expectedDays);
});

test('an FF successor of a delayed task stays unfinished', () => {
  const project = buildProject({ tasks: { Lay: 4, Test: 4 }, dependencies: [['Lay', 'Test', 'FF']] });

  const updated = updateProject(project, '2027-01-11', { Lay: { kind: 'days-left', daysLeft: 3 } });

  expect(getDates(updated, 'Test')).toEqual(['2027-01-04', '2027-01-13']);
});

test('a delay blocks work through links between summaries', () => {
  const project = buildProject({
    tasks: { First: { children: { Dig: 2 } }, Second: { children: { Pour: 2 } } },
    dependencies: [['First', 'Second']],
  });

  const updated = updateProject(project, '2027-01-11', { Dig: { kind: 'no-progress' } });

  expect(getDates(updated, 'Pour')).toEqual(['2027-01-13', '2027-01-14']);
});

test.each([
  ['finishes with the work that it spans', {}, '2027-01-07T17:00'],
  ['stays unfinished while that work is delayed', { Dig: { kind: 'days-left', daysLeft: 2 } }, null],
] as const)('a started level of effort %s', (_description, answers, expectedFinish) => {
  const project = buildProject({ tasks: { Dig: 4, Supervise: { spanKind: 'parent', actualStart: '2027-01-04' } } });

  expect(getTask(updateProject(project, '2027-01-11', answers), 'Supervise').actualFinish).toBe(expectedFinish);
});

describe('work as planned after a predecessor that was late', () => {
  const project = buildProject({
    tasks: { Dig: 5, Pour: 2, Cure: 5 },
    dependencies: [
      ['Dig', 'Pour'],
      ['Pour', 'Cure'],
    ],
  });
  const createAnswer = (fields: Partial<Task>): Answer =>
    createFormAnswer(project, replaceTaskFields(project, 'Dig', fields), 'Dig');
  const lateFinish = createAnswer({ percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-11' });

  test('is recorded on its later dates', () => {
    expect(getDates(updateProject(project, '2027-01-18', { Dig: lateFinish }), 'Pour')).toEqual([
      '2027-01-12',
      '2027-01-13',
    ]);
  });

  test('logs the days that the finish lost', () => {
    expect(updateProject(project, '2027-01-18', { Dig: lateFinish }).log).toMatchObject([{ projectLostDays: 1 }]);
  });

  test('stays unstarted when that predecessor finished just before the cutoff', () => {
    const updated = updateProject(project, '2027-01-18', { Dig: { kind: 'days-left', daysLeft: 0 } });

    expect(getDates(updated, 'Pour')).toEqual(['2027-01-18', '2027-01-19']);
  });

  test('follows a late start through an SS link', () => {
    const parallelProject = { ...project, dependencies: [{ ...project.dependencies[0], type: 'SS' as const }] };

    const updated = updateProject(parallelProject, '2027-01-08', { Dig: createAnswer({ actualStart: '2027-01-05' }) });

    expect(getDates(updated, 'Pour')).toEqual(['2027-01-05', '2027-01-06']);
  });
});

describe('work with all of its 20 days left after four idle weeks', () => {
  const remainingWork = { days: 20, from: '2027-02-01' };
  const tasks = { Dig: { durationDays: 20, actualStart: '2027-01-04', remainingWork } };
  const project = buildProject({ statusDate: '2027-02-01', tasks });

  test.each([
    [{ kind: 'as-planned' }, 25],
    [{ kind: 'days-left', daysLeft: 18 }, 10],
    [{ kind: 'days-left', daysLeft: 22 }, 0],
  ] as const)('with the answer %o for the next week is %d%% complete', (answer, expectedPercent) => {
    expect(getTask(updateProject(project, '2027-02-08', { Dig: answer }), 'Dig').percentComplete).toBe(expectedPercent);
  });
});

test('a second update to one date replaces its history record', () => {
  const project = updateProject(buildSiteProject(), '2027-01-11');

  const { history } = updateProject(project, '2027-01-11', { Walls: { kind: 'days-left', daysLeft: 17 } });

  expect(history).toMatchObject([{ finish: '2027-02-05', milestoneDates: { Handover: '2027-02-05' } }]);
});

describe('a full history', () => {
  let project = buildSiteProject();
  for (let day = 0; day <= LIMITS.historyRecordCount; day++)
    project = updateProject(project, addDays('2027-01-05', day));

  test('stays at the record limit', () => {
    expect(project.history).toHaveLength(LIMITS.historyRecordCount);
  });

  test('keeps its first and latest records', () => {
    expect(project.history[0].statusDate).toBe('2027-01-05');
    expect(project.history.at(-1)!.statusDate).toBe('2027-07-24');
  });
});

test('the trend measures the finish and each milestone against the baseline', () => {
  const project = updateProject(buildSiteProject(), '2027-01-11', { Dig: { kind: 'no-progress' } });

  expect(listTrendSeries(project)).toMatchObject([
    { name: 'Project finish', slipDays: 5 },
    { name: 'Handover', slipDays: 5 },
  ]);
});

test('log entries before the active baseline are not causes of the variance', () => {
  const project = updateProject(buildSiteProject(), '2027-01-11', { Dig: { kind: 'no-progress' } });

  expect(findFinishCause(addBaseline(project, 'second'))).toBeNull();
});

test('with no log, the cause is the first driving task that slipped', () => {
  const project = updateProject(buildSiteProject(), '2027-01-11', { Dig: { kind: 'days-left', daysLeft: 2 } });

  expect(findFinishCause({ ...project, log: [] })).toEqual({ text: 'Dig slipped 2 days', taskId: 'Dig' });
});

describe('a stored draft', () => {
  const project = updateProject(buildSiteProject(), '2027-01-11');
  const answers = { Walls: { kind: 'days-left', daysLeft: 9 } };
  const draft = { ...createUpdateDraft(project, '2027-01-18'), answers };

  test('is empty once it is saved', () => {
    expect(resolveUpdateDraft(updateProject(project, '2027-01-18', answers), draft, '2027-01-18').answers).toEqual({});
  });

  test.each([
    [null, '2027-01-18'],
    ['2027-01-12', '2027-01-18'],
    ['2027-01-20', '2027-01-20'],
  ])('keeps its answers when the status date is set to %s, as an update to %s', (statusDate, expectedDate) => {
    const resolvedDraft = resolveUpdateDraft(setStatusDate(project, statusDate), draft, '2027-01-18');

    expect(resolvedDraft).toMatchObject({ answers, statusDate: expectedDate });
  });
});

test('a draft round-trips through JSON', () => {
  const answers = { Dig: { kind: 'days-left', daysLeft: 2 }, Walls: { kind: 'no-progress' } };
  const draft = { ...createUpdateDraft(buildSiteProject(), '2027-01-11'), answers };

  expect(updateDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
});

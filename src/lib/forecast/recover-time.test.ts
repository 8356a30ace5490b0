import { buildProject } from '@test/builders/build-project';
import { buildRandomProject, createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { getSlipDays } from '../analysis/baseline-variance';
import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import { setStatusDate } from '../edits/status-date';
import { runJobSync } from '../jobs/job';
import { getTask, getTaskIndex } from '../model/outline';
import { previewUpdate } from '../update/save-update';
import { createUpdateDraft } from '../update/update-draft';
import { applyCuts, getMaxCutDays, getUncutDays } from './duration-cuts';
import { listRecoveryOptions } from './recovery-options';
import { suggestCuts } from './suggest-cuts';
import { getFinishDay, listOpenMilestones } from './target-dates';

const TODAY = '2027-01-04';
const RUN_OPTIONS = { seed: 16, numRuns: 300 };

const listOptions = (project, query = {}) =>
  runJobSync(
    listRecoveryOptions(project, { milestoneIndex: null, cuts: [], today: TODAY, maxOptionCount: 99, ...query }),
  );
const getSuggestedCuts = (project, date) => runJobSync(suggestCuts(project, null, toEpochDay(date), TODAY));

/** Tries every cut of the task, and reschedules the whole project for each. */
function getBruteForceGain(project, taskIndex, milestoneIndex) {
  const uncutDay = getFinishDay(project, milestoneIndex);
  let earliestDay = uncutDay;
  for (let days = 1; days <= getMaxCutDays(project, taskIndex, TODAY); days++) {
    const cutProject = applyCuts(project, [{ taskId: project.tasks[taskIndex].id, days }], TODAY);
    earliestDay = Math.min(earliestDay, getFinishDay(cutProject, milestoneIndex));
  }
  return getSlipDays(getCalendarTime(project), earliestDay, uncutDay);
}

const PARALLEL_PATHS = {
  tasks: { Steel: 10, Roof: 10, Fit: 4 },
  dependencies: [
    ['Steel', 'Fit'],
    ['Roof', 'Fit'],
  ],
};

test('the gain of a task ends when another path becomes driving', () => {
  const project = buildProject({ tasks: { Steel: 10, Roof: 7 } });

  expect(listOptions(project).gainingOptions).toEqual([{ taskIndex: 0, gainDays: 3, nextTaskIndex: 1 }]);
});

test('a task with an equally long parallel path names that path', () => {
  expect(listOptions(buildProject(PARALLEL_PATHS)).parallelOptions).toEqual([
    { taskIndex: 0, gainDays: 0, nextTaskIndex: 1 },
  ]);
});

test('the second of two parallel cuts gets the gain', () => {
  const cuts = [
    { taskId: 'Steel', days: 2 },
    { taskId: 'Roof', days: 2 },
  ];

  expect(listOptions(buildProject(PARALLEL_PATHS), { cuts }).cutGainDays).toEqual([0, 2]);
});

test('a cut of started work changes its days left and not its duration', () => {
  const tasks = { Dig: { durationDays: 10, actualStart: '2027-01-04', percentComplete: 50 } };

  const project = applyCuts(buildProject({ tasks, statusDate: '2027-01-11' }), [{ taskId: 'Dig', days: 2 }], TODAY);

  expect(getTask(project, 'Dig')).toMatchObject({ durationDays: 10, remainingWork: { days: 3 } });
});

test('a smaller cut counts when the deepest moves a milestone to a later working day', () => {
  const project = buildProject({
    tasks: {
      Cure: { durationDays: 6, isElapsed: true },
      Ready: { durationDays: 0, constraintType: 'SNET', constraintDate: '2027-01-09' },
    },
    dependencies: [['Cure', 'Ready']],
  });

  expect(listOptions(project, { milestoneIndex: 1 }).gainingOptions).toMatchObject([{ taskIndex: 0, gainDays: 1 }]);
});

describe('after an update that delays started work', () => {
  // From Monday 11 January: Steel has 8 days left, to the 20th. Roof has 5, to the 15th. Fit runs from the 21st to the 26th.
  const plan = buildProject(PARALLEL_PATHS);
  const answers = { Steel: { kind: 'days-left', daysLeft: 8 } };
  const project = previewUpdate(plan, { ...createUpdateDraft(plan, '2027-01-11'), answers });

  test('each gain is limited by the work left', () => {
    expect(listOptions(project).gainingOptions).toEqual([
      { taskIndex: 0, gainDays: 3, nextTaskIndex: 1 },
      { taskIndex: 2, gainDays: 3, nextTaskIndex: null },
    ]);
  });

  test('a later status date with no progress adds its days to the finish of a cut', () => {
    const cutProject = applyCuts(setStatusDate(project, '2027-01-12'), [{ taskId: 'Steel', days: 3 }], TODAY);

    expect(toIsoDate(getFinishDay(cutProject, null))).toBe('2027-01-25');
  });

  test('Suggest takes 30% of the days left', () => {
    expect(getSuggestedCuts(project, '2027-01-21')).toEqual([
      { taskId: 'Steel', days: 2 },
      { taskId: 'Fit', days: 1 },
    ]);
  });
});

function expectBruteForceGains(project, isMilestone) {
  const milestoneIndex = isMilestone ? (listOpenMilestones(project).at(-1)?.index ?? null) : null;

  const { gainingOptions } = listOptions(project, { milestoneIndex });

  const gains = project.tasks.map(
    (_task, index) => gainingOptions.find(({ taskIndex }) => taskIndex === index)?.gainDays ?? 0,
  );
  expect(gains).toEqual(project.tasks.map((_task, index) => getBruteForceGain(project, index, milestoneIndex)));
}

test('every task’s gain equals that of a brute-force reschedule', () => {
  const projects = createProjectArbitrary({ ...FULL_MODEL_FEATURES, maxTaskCount: 15 });

  fc.assert(fc.property(projects, fc.boolean(), expectBruteForceGains), RUN_OPTIONS);
});

test.each([
  ['an FF link holds a finish into a break', 10498, 8],
  ['an FF link ends where an overriding constraint does', 59215, 8],
  ['SNLT can override a finish link', 15006, 15],
  ['a task has two constraints', 7303, 8],
  ['SNLT rounds to the working day of a resource', 43203, 15],
  ['a cut delays a restart under retained logic', 56070, 15],
])('the gains equal those of brute force where %s', (_description, seed, maxTaskCount) => {
  expectBruteForceGains(buildRandomProject(seed, { ...FULL_MODEL_FEATURES, maxTaskCount }), false);
});

describe('Suggest', () => {
  test('cuts parallel paths together', () => {
    const project = buildProject(PARALLEL_PATHS);

    const finishDay = getFinishDay(applyCuts(project, getSuggestedCuts(project, '2027-01-18'), TODAY), null);

    expect(toIsoDate(finishDay)).toBe('2027-01-18');
  });

  test('returns one cut when that reaches the target', () => {
    const project = buildProject({ tasks: { A: 4, B: 20 }, dependencies: [['A', 'B']] });

    expect(getSuggestedCuts(project, '2027-02-01')).toEqual([{ taskId: 'B', days: 3 }]);
  });

  test('stops at 30% of a task', () => {
    expect(getSuggestedCuts(buildProject({ tasks: { A: 10 } }), '2027-01-05')).toEqual([{ taskId: 'A', days: 3 }]);
  });

  test('does not shorten an elapsed duration', () => {
    expect(
      getSuggestedCuts(buildProject({ tasks: { Cure: { durationDays: 28, isElapsed: true } } }), '2027-01-20'),
    ).toEqual([]);
  });

  const suggestions = fc.sample(createProjectArbitrary(FULL_MODEL_FEATURES), RUN_OPTIONS).map((project) => ({
    project,
    cuts: getSuggestedCuts(project, toIsoDate(getFinishDay(project, null) - 4)),
  }));

  test('gives cuts only when they gain time', () => {
    for (const { project, cuts } of suggestions) {
      expect(getFinishDay(applyCuts(project, cuts, TODAY), null) < getFinishDay(project, null)).toBe(cuts.length > 0);
    }
  });

  test('gives cuts whose gain the list shows', () => {
    for (const { project, cuts } of suggestions) {
      expect(listOptions(project, { cuts }).cutGainDays.some((days) => days > 0)).toBe(cuts.length > 0);
    }
  });

  test('takes at most 30% of any task', () => {
    for (const { project, cuts } of suggestions) {
      for (const { taskId, days } of cuts) {
        expect(days).toBeLessThanOrEqual(0.3 * getUncutDays(project, getTaskIndex(project, taskId), TODAY) + 1e-9);
      }
    }
  });
});

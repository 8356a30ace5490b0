import { buildProject } from '@test/builders/build-project';
import { createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { getSlipDays } from '../analysis/baseline-variance';
import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import { runJobSync } from '../jobs/job';
import { getTask } from '../model/outline';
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

test('every task’s gain equals that of a brute-force reschedule', () => {
  fc.assert(
    fc.property(
      createProjectArbitrary({ ...FULL_MODEL_FEATURES, maxTaskCount: 15 }),
      fc.boolean(),
      (project, isMilestone) => {
        const milestoneIndex = isMilestone ? (listOpenMilestones(project).at(-1)?.index ?? null) : null;

        const { gainingOptions } = listOptions(project, { milestoneIndex });

        const gains = project.tasks.map(
          (_task, index) => gainingOptions.find(({ taskIndex }) => taskIndex === index)?.gainDays ?? 0,
        );
        expect(gains).toEqual(project.tasks.map((_task, index) => getBruteForceGain(project, index, milestoneIndex)));
      },
    ),
    RUN_OPTIONS,
  );
});

describe('Suggest', () => {
  test('cuts parallel paths together', () => {
    const project = buildProject(PARALLEL_PATHS);

    const finishDay = getFinishDay(applyCuts(project, getSuggestedCuts(project, '2027-01-18'), TODAY), null);

    expect(toIsoDate(finishDay)).toBe('2027-01-18');
  });

  test('takes one cut when one is enough', () => {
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

  test('gives only cuts that gain time and stay within the limit', () => {
    fc.assert(
      fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), (project) => {
        const uncutDay = getFinishDay(project, null);
        const cuts = getSuggestedCuts(project, toIsoDate(uncutDay - 4));

        const finishDay = getFinishDay(applyCuts(project, cuts, TODAY), null);

        const gainDays = listOptions(project, { cuts }).cutGainDays;
        expect([finishDay < uncutDay, gainDays.some((days) => days > 0)]).toEqual([cuts.length > 0, cuts.length > 0]);
        for (const { taskId, days } of cuts) {
          const taskIndex = project.tasks.findIndex(({ id }) => id === taskId);
          expect(days).toBeLessThanOrEqual(0.3 * getUncutDays(project, taskIndex, TODAY) + 1e-9);
        }
      }),
      RUN_OPTIONS,
    );
  });
});

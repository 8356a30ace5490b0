import { addBaseline } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { buildRandomProject, FULL_MODEL_FEATURES, type RandomProjectFeatures } from '@test/builders/random-project';
import { getDates } from '@test/builders/schedule-queries';
import fc from 'fast-check';

import { getDiagnostics } from '../analysis/diagnostics/diagnostics';
import { getEarnedValue } from '../analysis/earned-value';
import { getProjectProgress } from '../analysis/planned-progress';
import { addDays, toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { parseProject, serializeProject } from '../formats/gan/gan-document';
import { createDerivedRules, END_OF_DAY, START_OF_DAY } from '../model/calendars';
import { getTask } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { previewUpdate } from './save-update';
import { createUpdateDraft, type UpdateDraft } from './update-draft';

const TODAY = '2026-12-01';

function applyUpdate(project: Project, statusDate: IsoDate, fields: Partial<UpdateDraft> = {}): Project {
  return previewUpdate(project, { ...createUpdateDraft(project, statusDate), ...fields });
}

/** Returns `plan` with a baseline, then at each status date to past its finish, each updated from the one before. */
function listUpdates(plan: Project, stepDays: number, statusTime: number): Project[] {
  const { startDay, finishDay } = getSchedule(plan);
  const firstDay = plan.statusDate === null ? startDay : toEpochDay(addDays(plan.statusDate, 1));
  const updates = [addBaseline(plan)];
  for (let day = firstDay; day <= finishDay + stepDays; day += stepDays) {
    updates.push(applyUpdate(updates.at(-1)!, toIsoDate(day), { statusTime }));
  }
  return updates;
}

function sampleUpdateLists(features: RandomProjectFeatures, isIncluded: (plan: Project) => boolean): Project[][] {
  const plans = fc
    .noBias(fc.nat())
    .map((seed) => buildRandomProject(seed, { ...FULL_MODEL_FEATURES, maxTaskCount: 8, ...features }))
    .filter((plan) => getSchedule(plan).tasks.some(({ isActive }) => isActive) && isIncluded(plan));
  return fc
    .sample(fc.tuple(plans, fc.integer({ min: 1, max: 5 }), fc.constantFrom(START_OF_DAY, END_OF_DAY)), {
      seed: 1,
      numRuns: 400,
    })
    .map((parameters) => listUpdates(...parameters));
}

/** Work cannot be as planned where a constraint or a pin contradicts its links. */
const isConsistent = (plan: Project) =>
  getDiagnostics(plan, TODAY).every(({ severity, code }) => severity !== 'error' && code !== 'pin-breaks-link');
const listDistinctFinishCounts = (updateLists: Project[][]) => [
  ...new Set(updateLists.map((list) => new Set(list.map((update) => getSchedule(update).finishDay)).size)),
];

describe('a random plan with no progress, updated as planned', () => {
  const updateLists = sampleUpdateLists({ hasProgress: false }, isConsistent);
  const updates = updateLists.flat();

  test('keeps its finish at every status date', () => {
    expect(listDistinctFinishCounts(updateLists)).toEqual([1]);
  });

  test('has an SPI of 1 once it has planned value', () => {
    expect(new Set(updates.map((update) => getEarnedValue(update, TODAY)!.project.spi))).toEqual(new Set([null, 1]));
  });

  test('has done the planned percent', () => {
    const figures = updates.map((update) => getProjectProgress(update, TODAY));

    expect(figures.filter(({ donePercent, plannedPercent }) => donePercent !== plannedPercent)).toEqual([]);
  });

  test('round-trips through a .gan file', () => {
    const projects = updateLists.map((list) => list[list.length >> 1]);

    expect(projects.map((project) => parseProject(serializeProject(project)))).toEqual(projects);
  });
});

test('a random plan with random progress keeps its finish when updated as planned', () => {
  // Random progress is out of sequence. Under retained logic its lags expire while it waits, which gains time.
  const updateLists = sampleUpdateLists({}, (plan) => isConsistent(plan) && !plan.options.retainsLogic);

  expect(listDistinctFinishCounts(updateLists)).toEqual([1]);
});

describe('a task whose two resources have different days off', () => {
  const createLeave = (start: IsoDate, finish: IsoDate) => ({
    stdRate: 1000,
    calendar: createDerivedRules({ exceptions: [{ name: 'Leave', start, finish, intervals: [] }] }),
  });
  // Ann works from 7 to 20 January. Bob works from 4 to 19 January, without the 13th and 14th.
  const project = addBaseline(
    buildProject({
      tasks: { Walls: 10 },
      resources: { Ann: createLeave('2027-01-04', '2027-01-06'), Bob: createLeave('2027-01-13', '2027-01-14') },
      assignments: [
        ['Walls', 'Ann'],
        ['Walls', 'Bob'],
      ],
    }),
  );
  const updatedProject = applyUpdate(project, '2027-01-11');

  test('keeps its finish', () => {
    expect(getDates(updatedProject, 'Walls')).toEqual(['2027-01-04', '2027-01-20']);
  });

  test('has an SPI of 1', () => {
    expect(getEarnedValue(updatedProject, TODAY)!.project.spi).toBe(1);
  });

  test('follows days left that are entered later', () => {
    const answers = { Walls: { kind: 'days-left', daysLeft: 1 } } as const;

    expect(getDates(applyUpdate(updatedProject, '2027-01-12', { answers }), 'Walls')[1]).toBe('2027-01-12');
  });
});

test('a milestone at the midnight that starts the status date is not reached', () => {
  const project = buildProject({
    calendar: { hoursPerDay: 24 },
    tasks: { Gate: { durationDays: 0, constraintType: 'SNET', constraintDate: '2027-01-06' } },
  });

  expect(getTask(applyUpdate(project, '2027-01-06'), 'Gate').actualFinish).toBeNull();
});
